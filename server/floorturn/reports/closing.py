"""Counts and closing percentages by store, visit type and rep, and for the previous period."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.clock import to_local_date
from floorturn.models import Store, Up, User, VisitType
from floorturn.reports.periods import DateRange, get_previous_range
from floorturn.reports.queries import VISIT_TYPE_COUNT_COLUMNS, is_up_in_report
from floorturn.reports.schemas import PeriodComparison, ReportCounts, RepResults, StoreResults, VisitTypeResults
from floorturn.results import IS_ACCEPTED_VISIT, RESULT_COUNT_COLUMNS, ResultCounts, calculate_percentage

RESULT_COUNT_NAMES = [column.name for column in RESULT_COUNT_COLUMNS]


@dataclass(frozen=True)
class ClosingSummary:
    totals: ReportCounts
    visit_types: list[VisitTypeResults]
    stores: list[StoreResults]


def get_closing_rank(results: ResultCounts) -> tuple[float, int]:
    """Sorts the highest percentage first, then the most outcomes, which leaves null last."""
    return -(results.closing_percentage or 0), -results.outcome_count


def build_result_counts(values: Iterable[int]) -> dict[str, int]:
    return dict(zip(RESULT_COUNT_NAMES, values, strict=True))


async def get_closing_summary(session: AsyncSession, stores: list[Store], dates: DateRange) -> ClosingSummary:
    query = (
        select(Up.store_id, Up.visit_type, *RESULT_COUNT_COLUMNS)
        .where(is_up_in_report(stores, dates))
        .group_by(Up.store_id, Up.visit_type)
    )
    totals: Counter[str] = Counter()
    by_visit_type: dict[VisitType, Counter[str]] = {visit_type: Counter() for visit_type in VisitType}
    by_store: dict[UUID, Counter[str]] = defaultdict(Counter)
    for store_id, visit_type, *values in await session.execute(query):
        counts = build_result_counts(values)
        by_visit_type[visit_type].update(counts)
        counts[f"{visit_type}_count"] = counts["traffic_count"]
        by_store[store_id].update(counts)
        totals.update(counts)

    store_results = [
        StoreResults(store_id=store.id, name=store.name, **by_store[store.id])
        for store in stores
        if store.active or store.id in by_store
    ]
    return ClosingSummary(
        totals=ReportCounts(**totals),
        visit_types=[VisitTypeResults(visit_type=visit_type, **counts) for visit_type, counts in by_visit_type.items()],
        stores=sorted(store_results, key=get_closing_rank),
    )


async def list_rep_results(session: AsyncSession, stores: list[Store], dates: DateRange) -> list[RepResults]:
    counts = (
        select(Up.store_id, Up.assigned_rep_id.label("rep_id"), *RESULT_COUNT_COLUMNS, *VISIT_TYPE_COUNT_COLUMNS)
        .where(is_up_in_report(stores, dates), IS_ACCEPTED_VISIT)
        .group_by(Up.store_id, Up.assigned_rep_id)
        .subquery()
    )
    query = select(counts, User.display_name).join(User, User.id == counts.c.rep_id).order_by(User.display_name)
    rows = await session.execute(query)
    return sorted((RepResults.model_validate(row._asdict()) for row in rows), key=get_closing_rank)


def calculate_change_percentage(count: int, previous_count: int) -> float | None:
    """Rounds the magnitude, so that a rise and a fall of the same size show the same digits."""
    magnitude = calculate_percentage(abs(count - previous_count), previous_count)
    return -magnitude if magnitude and count < previous_count else magnitude


def calculate_change_points(percentage: float | None, previous_percentage: float | None) -> float | None:
    return None if percentage is None or previous_percentage is None else round(percentage - previous_percentage, 1)


async def compare_with_previous_period(
    session: AsyncSession, stores: list[Store], dates: DateRange, totals: ResultCounts, now: datetime
) -> PeriodComparison:
    # Around midnight, stores in different time zones are a different number of days into the period.
    stores_by_range: dict[DateRange, list[Store]] = defaultdict(list)
    for store in stores:
        stores_by_range[get_previous_range(dates, to_local_date(now, store.timezone))].append(store)
    counts: Counter[str] = Counter()
    for previous_dates, range_stores in stores_by_range.items():
        query = select(*RESULT_COUNT_COLUMNS).where(is_up_in_report(range_stores, previous_dates))
        counts.update(build_result_counts((await session.execute(query)).one()))

    previous = ResultCounts(**counts)
    longest_range = max(stores_by_range, key=lambda item: item.end, default=get_previous_range(dates, now.date()))
    return PeriodComparison(
        from_date=longest_range.start,
        to_date=longest_range.end,
        totals=previous,
        traffic_change_percentage=calculate_change_percentage(totals.traffic_count, previous.traffic_count),
        sold_change_percentage=calculate_change_percentage(totals.sold_count, previous.sold_count),
        closing_change_points=calculate_change_points(totals.closing_percentage, previous.closing_percentage),
    )
