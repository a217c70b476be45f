"""A report as lists of labeled bars, a layout that fits a phone and reads the same as plain text."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import groupby

from floorturn.models import VISIT_TYPE_LABELS, QuestionType, ReportSection
from floorturn.reports.labels import (
    SECTION_TITLES,
    WEEKDAY_NAMES,
    format_choice_label,
    format_hour,
    format_question_label,
)
from floorturn.reports.periods import DateRange, format_date_range
from floorturn.reports.schemas import QuestionResults, RepFairness, Report, TrafficBucket, WeekdayHourTraffic
from floorturn.reports.traffic import get_hour_range
from floorturn.results import ResultCounts

MISSING_VALUE = "—"
# Keeps the HTML under the 102 kB at which Gmail cuts a message off.
MAX_ROW_COUNT = 62


@dataclass(frozen=True)
class EmailRow:
    label: str
    value: str
    detail: str = ""
    # The bar's length relative to the other rows of the section. Null draws no bar.
    magnitude: float | None = None


@dataclass(frozen=True)
class EmailSection:
    title: str
    rows: list[EmailRow]
    omitted_row_count: int


def format_percentage(percentage: float | None) -> str:
    return MISSING_VALUE if percentage is None else f"{percentage:.1f}%"


def format_seconds(seconds: int | None) -> str:
    if seconds is None:
        return MISSING_VALUE
    hours, minutes = divmod(seconds // 60, 60)
    parts = [f"{count} {unit}" for count, unit in ((hours, "h"), (minutes, "min")) if count]
    return " ".join(parts) or f"{seconds} s"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def build_closing_row(label: str, results: ResultCounts, store_name: str | None = None) -> EmailRow:
    details = [
        store_name,
        format_count(results.traffic_count, "customer"),
        f"{results.sold_count:,} of {results.outcome_count:,} sold",
        f"{results.pending_outcome_count:,} pending" if results.pending_outcome_count else None,
    ]
    percentage = results.closing_percentage
    return EmailRow(label, format_percentage(percentage), " · ".join(filter(None, details)), percentage or 0)


def format_bucket_label(bucket: TrafficBucket) -> str:
    if bucket.hour is not None:
        return format_hour(bucket.hour)
    return format_date_range(DateRange(bucket.start_date, bucket.end_date)).removesuffix(f", {bucket.end_date.year}")


def build_traffic_rows(report: Report) -> list[EmailRow]:
    buckets = report.traffic_buckets
    hours = get_hour_range([bucket.hour for bucket in buckets if bucket.hour is not None and bucket.traffic_count])
    return [
        EmailRow(format_bucket_label(bucket), f"{bucket.traffic_count:,}", magnitude=bucket.traffic_count)
        for bucket in buckets
        if bucket.hour is None or bucket.hour in hours
    ]


def build_answer_row(question: QuestionResults) -> EmailRow:
    label, answers = format_question_label(question), format_count(question.answer_count, "answer")
    if question.sum and question.average:
        return EmailRow(label, f"{Decimal(question.average):,} average", f"Sum {Decimal(question.sum):,} · {answers}")
    choices = " · ".join(f"{format_choice_label(question, choice)}: {choice.count:,}" for choice in question.choices)
    if question.type == QuestionType.YES_NO and question.answer_count:
        return EmailRow(label, f"{format_percentage(question.choices[0].percentage)} yes", choices)
    return EmailRow(label, answers, choices)


def build_staffing_row(weekday: int, cells: list[WeekdayHourTraffic]) -> EmailRow:
    traffic_count = sum(cell.traffic_count for cell in cells)
    busiest = max(cells, key=lambda cell: cell.traffic_count)
    detail = f"Busiest at {format_hour(busiest.hour)}, with {busiest.traffic_count:,}" if traffic_count else ""
    return EmailRow(WEEKDAY_NAMES[weekday], f"{traffic_count:,}", detail, traffic_count)


def build_fairness_row(rep: RepFairness) -> EmailRow:
    details = [
        f"{format_count(rep.walk_in_count, 'walk-in')} in {rep.floor_hours:.1f} h",
        format_count(rep.be_back_count, "be-back"),
        format_count(rep.appointment_count, "appointment"),
        format_count(rep.skip_count, "skip"),
        f"to accept {format_seconds(rep.median_accept_s)}",
        f"visit {format_seconds(rep.median_visit_s)}",
        f"{rep.pending_outcome_count:,} pending",
        format_count(rep.manager_move_count, "manager move"),
    ]
    value = MISSING_VALUE if rep.walk_ins_per_hour is None else f"{rep.walk_ins_per_hour:.2f} walk-ins/h"
    return EmailRow(rep.display_name, value, " · ".join(details))


def build_email_sections(report: Report, sections: list[ReportSection]) -> list[EmailSection]:
    details = report.store_details
    store_names = {} if details else {store.store_id: store.name for store in report.stores}
    rows_by_section = {
        ReportSection.STORES: [build_closing_row(store.name, store) for store in report.stores],
        ReportSection.REPS: [
            build_closing_row(rep.display_name, rep, store_names.get(rep.store_id)) for rep in report.reps
        ],
        ReportSection.VISIT_TYPES: [
            build_closing_row(VISIT_TYPE_LABELS[results.visit_type], results) for results in report.visit_types
        ],
        ReportSection.TRAFFIC: build_traffic_rows(report),
    }
    if details:
        weekdays = groupby(details.weekday_hours, lambda cell: cell.weekday)
        rows_by_section[ReportSection.ANSWERS] = [build_answer_row(question) for question in details.questions]
        rows_by_section[ReportSection.STAFFING] = [build_staffing_row(day, list(cells)) for day, cells in weekdays]
        rows_by_section[ReportSection.FAIRNESS] = [build_fairness_row(rep) for rep in details.fairness]
    return [
        EmailSection(SECTION_TITLES[section], rows[:MAX_ROW_COUNT], len(rows[MAX_ROW_COUNT:]))
        for section, rows in rows_by_section.items()
        if rows and section in sections
    ]
