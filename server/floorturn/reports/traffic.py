"""Traffic over time, in each store's own calendar."""

from collections import Counter, defaultdict
from itertools import groupby

from sqlalchemy import Integer, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import ReportPeriod, Store, Up
from floorturn.reports.periods import DateRange, get_period_range
from floorturn.reports.queries import is_up_in_report
from floorturn.reports.schemas import BucketUnit, Traffic, TrafficBucket, WeekdayHourTraffic
from floorturn.results import IS_TRAFFIC, RESULT_COUNT_COLUMNS
from floorturn.sql.json_queries import AnySelect, JsonRow, aggregate_json_rows

MAX_DAY_BUCKET_COUNT = 62


def get_bucket_unit(dates: DateRange) -> BucketUnit:
    if dates.day_count == 1:
        return "hour"
    return "day" if dates.day_count <= MAX_DAY_BUCKET_COUNT else "week"


def split_date_range(dates: DateRange, period: ReportPeriod) -> list[DateRange]:
    periods = [list(days) for _, days in groupby(dates.list_dates(), lambda day: get_period_range(period, day))]
    return [DateRange(days[0], days[-1]) for days in periods]


def build_bucket(dates: DateRange, counts: Counter[str], hour: int | None = None) -> TrafficBucket:
    return TrafficBucket(start_date=dates.start, end_date=dates.end, hour=hour, traffic_count=counts.total(), **counts)


def select_time_counts(stores: list[Store], dates: DateRange) -> AnySelect:
    """A row for each visit type and `time_key`: the hour in a report on one day, and otherwise the date."""
    time_column = Up.arrival_hour if get_bucket_unit(dates) == "hour" else Up.business_date
    return (
        select(time_column.label("time_key"), Up.visit_type, *RESULT_COUNT_COLUMNS)
        .where(is_up_in_report(stores, dates))
        .group_by(time_column, Up.visit_type)
    )


def build_traffic(dates: DateRange, time_rows: list[JsonRow]) -> Traffic:
    counts: dict[int | str, Counter[str]] = defaultdict(Counter)
    for row in time_rows:
        counts[row["time_key"]][f"{row['visit_type']}_count"] = row["traffic_count"]

    unit = get_bucket_unit(dates)
    if unit == "hour":
        buckets = [build_bucket(dates, counts[hour], hour) for hour in range(24)]
    else:
        buckets = [
            build_bucket(bucket_dates, sum((counts[day.isoformat()] for day in bucket_dates.list_dates()), Counter()))
            for bucket_dates in split_date_range(dates, ReportPeriod(unit))
        ]
    return Traffic(bucket_unit=unit, traffic_buckets=buckets)


async def get_traffic(session: AsyncSession, stores: list[Store], dates: DateRange) -> Traffic:
    result = await session.execute(aggregate_json_rows(select_time_counts(stores, dates)))
    return build_traffic(dates, result.scalar_one())


def get_hour_range(hours: list[int]) -> range:
    """From the lowest to the highest of `hours`, inclusive."""
    return range(min(hours), max(hours) + 1) if hours else range(0)


async def list_weekday_hours(session: AsyncSession, store: Store, dates: DateRange) -> list[WeekdayHourTraffic]:
    """Every weekday of `dates`, by every hour from the earliest to the latest arrival."""
    weekday = (cast(func.extract("isodow", Up.business_date), Integer) - 1).label("weekday")
    query = (
        select(weekday, Up.arrival_hour, func.count())
        .where(is_up_in_report([store], dates), IS_TRAFFIC)
        .group_by(weekday, Up.arrival_hour)
    )
    counts = {(day, hour): up_count for day, hour, up_count in await session.execute(query)}
    hours = get_hour_range([hour for _, hour in counts])
    return [
        WeekdayHourTraffic(weekday=day, hour=hour, traffic_count=counts.get((day, hour), 0))
        for day in sorted({day.weekday() for day in dates.list_dates()})
        for hour in hours
    ]
