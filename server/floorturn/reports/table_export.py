"""A report's tables as one CSV file, one table below the other."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import groupby

from floorturn.models import VISIT_TYPE_LABELS, QuestionType, ReportSection
from floorturn.reports.csv_files import CsvFile, build_csv_file
from floorturn.reports.labels import (
    SECTION_TITLES,
    WEEKDAY_NAMES,
    format_choice_label,
    format_hour,
    format_question_label,
)
from floorturn.reports.schemas import Report, StoreDetails
from floorturn.spreadsheets import format_csv

CsvRow = Sequence[object]

# Column headers, and the schema attributes that fill them.
TYPE_COLUMNS = {"Walk-ins": "walk_in_count", "Be-backs": "be_back_count", "Appointments": "appointment_count"}
RESULT_COLUMNS = {
    "Traffic": "traffic_count",
    "Outcomes logged": "outcome_count",
    "Sold": "sold_count",
    "Closing %": "closing_percentage",
    "Outcomes pending": "pending_outcome_count",
}
FAIRNESS_COLUMNS = {
    "Rep": "display_name",
    "Floor hours": "floor_hours",
    "Walk-ins per hour": "walk_ins_per_hour",
    **TYPE_COLUMNS,
    "Skips": "skip_count",
    "Median seconds to accept": "median_accept_s",
    "Median visit seconds": "median_visit_s",
    "Outcomes pending": "pending_outcome_count",
    "Manager moves": "manager_move_count",
}


def get_cells(source: object, columns: dict[str, str]) -> list[object]:
    return [getattr(source, attribute) for attribute in columns.values()]


def build_total_rows(report: Report) -> Iterator[CsvRow]:
    yield ["Period", "From", "To", *RESULT_COLUMNS, "Median seconds to accept"]
    periods = (("This period", report, report.median_accept_s), ("Previous period", report.previous, None))
    for label, period, median_accept_s in periods:
        yield [label, period.from_date, period.to_date, *get_cells(period.totals, RESULT_COLUMNS), median_accept_s]


def build_traffic_rows(report: Report) -> Iterator[CsvRow]:
    is_hourly = report.bucket_unit == "hour"
    yield [*(["Date", "Hour"] if is_hourly else ["From", "To"]), *TYPE_COLUMNS, "Traffic"]
    for bucket in report.traffic_buckets:
        second_cell = bucket.end_date if bucket.hour is None else format_hour(bucket.hour)
        yield [bucket.start_date, second_cell, *get_cells(bucket, TYPE_COLUMNS), bucket.traffic_count]


def build_visit_type_rows(report: Report) -> Iterator[CsvRow]:
    yield ["Visit type", *RESULT_COLUMNS]
    for results in report.visit_types:
        yield [VISIT_TYPE_LABELS[results.visit_type], *get_cells(results, RESULT_COLUMNS)]


def build_store_rows(report: Report) -> Iterator[CsvRow]:
    yield ["Store", *TYPE_COLUMNS, *RESULT_COLUMNS]
    for store in report.stores:
        yield [store.name, *get_cells(store, TYPE_COLUMNS), *get_cells(store, RESULT_COLUMNS)]


def build_rep_rows(report: Report) -> Iterator[CsvRow]:
    store_names = {store.store_id: store.name for store in report.stores}
    columns = TYPE_COLUMNS | RESULT_COLUMNS
    yield ["Rep", "Store", *columns]
    for rep in report.reps:
        yield [rep.display_name, store_names[rep.store_id], *get_cells(rep, columns)]


def build_answer_rows(details: StoreDetails) -> Iterator[CsvRow]:
    yield ["Question", "Answer", "Count", "Share %", "Sum", "Average"]
    for question in details.questions:
        label = format_question_label(question)
        if question.type == QuestionType.NUMBER:
            figures = [Decimal(figure) if figure else None for figure in (question.sum, question.average)]
            yield [label, None, question.answer_count, None, *figures]
        for choice in question.choices:
            yield [label, format_choice_label(question, choice), choice.count, choice.percentage]


def build_staffing_rows(details: StoreDetails) -> Iterator[CsvRow]:
    yield ["Weekday", *map(format_hour, sorted({cell.hour for cell in details.weekday_hours}))]
    for weekday, cells in groupby(details.weekday_hours, lambda cell: cell.weekday):
        yield [WEEKDAY_NAMES[weekday], *(cell.traffic_count for cell in cells)]


def build_fairness_rows(details: StoreDetails) -> Iterator[CsvRow]:
    yield list(FAIRNESS_COLUMNS)
    for rep in details.fairness:
        yield get_cells(rep, FAIRNESS_COLUMNS)


def export_tables(report: Report, sections: list[ReportSection]) -> CsvFile:
    tables = {
        ReportSection.TRAFFIC: build_traffic_rows(report),
        ReportSection.VISIT_TYPES: build_visit_type_rows(report),
        ReportSection.STORES: build_store_rows(report),
        ReportSection.REPS: build_rep_rows(report),
    }
    if details := report.store_details:
        tables[ReportSection.ANSWERS] = build_answer_rows(details)
        tables[ReportSection.STAFFING] = build_staffing_rows(details)
        tables[ReportSection.FAIRNESS] = build_fairness_rows(details)

    rows: list[CsvRow] = [[report.scope_name], *build_total_rows(report)]
    for section, table_rows in tables.items():
        if section in sections:
            rows += [[], [SECTION_TITLES[section]], *table_rows]
    return build_csv_file(report.scope_name, "report", report.dates, format_csv(rows))
