"""A report's totals beside those of the previous period."""

from collections import defaultdict
from datetime import datetime

from sqlalchemy import select, union_all

from floorturn.clock import to_local_date
from floorturn.models import Store
from floorturn.reports.periods import DateRange, get_previous_range
from floorturn.reports.queries import is_up_in_report
from floorturn.reports.schemas import PeriodComparison
from floorturn.results import RESULT_COUNT_COLUMNS, ResultCounts, calculate_percentage
from floorturn.sql.json_queries import AnySelect, JsonRow

StoresByRange = dict[DateRange, list[Store]]


def group_stores_by_previous_range(stores: list[Store], dates: DateRange, now: datetime) -> StoresByRange:
    """Around midnight, stores in different time zones are a different number of days into the period. A scope
    without stores gets the range of UTC."""
    stores_by_range: StoresByRange = defaultdict(list)
    for store in stores:
        stores_by_range[get_previous_range(dates, to_local_date(now, store.timezone))].append(store)
    return stores_by_range or {get_previous_range(dates, now.date()): []}


def select_previous_counts(stores_by_range: StoresByRange) -> AnySelect:
    """A row for each range."""
    queries = (
        select(*RESULT_COUNT_COLUMNS).where(is_up_in_report(stores, dates)) for dates, stores in stores_by_range.items()
    )
    return select(union_all(*queries).subquery())


def calculate_change_percentage(count: int, previous_count: int) -> float | None:
    """Rounds the magnitude, so that a rise and a fall of the same size show the same digits."""
    magnitude = calculate_percentage(abs(count - previous_count), previous_count)
    return -magnitude if magnitude and count < previous_count else magnitude


def calculate_change_points(percentage: float | None, previous_percentage: float | None) -> float | None:
    return None if percentage is None or previous_percentage is None else round(percentage - previous_percentage, 1)


def compare_with_previous_period(
    totals: ResultCounts, stores_by_range: StoresByRange, previous_rows: list[JsonRow]
) -> PeriodComparison:
    previous = ResultCounts.from_sum(previous_rows)
    longest_range = max(stores_by_range, key=lambda dates: dates.end)
    return PeriodComparison(
        from_date=longest_range.start,
        to_date=longest_range.end,
        totals=previous,
        traffic_change_percentage=calculate_change_percentage(totals.traffic_count, previous.traffic_count),
        sold_change_percentage=calculate_change_percentage(totals.sold_count, previous.sold_count),
        closing_change_points=calculate_change_points(totals.closing_percentage, previous.closing_percentage),
    )
