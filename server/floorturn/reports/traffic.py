"""Traffic over time, in each store's own calendar."""

from collections import Counter
from itertools import groupby

from sqlalchemy import Integer, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import ReportPeriod, Store, Up
from floorturn.reports.periods import DateRange, get_period_range
from floorturn.reports.queries import is_up_in_report
from floorturn.reports.schemas import BucketUnit, Traffic, TrafficBucket, WeekdayHourTraffic
from floorturn.results import IS_TRAFFIC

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


async def get_traffic(session: AsyncSession, stores: list[Store], dates: DateRange) -> Traffic:
    unit = get_bucket_unit(dates)
    key_column = Up.arrival_hour if unit == "hour" else Up.business_date
    query = (
        select(key_column, Up.visit_type, func.count())
        .where(is_up_in_report(stores, dates), IS_TRAFFIC)
        .group_by(key_column, Up.visit_type)
    )
    counts: dict[object, Counter[str]] = {key: Counter() for key in [*range(24), *dates.list_dates()]}
    for key, visit_type, up_count in await session.execute(query):
        counts[key][f"{visit_type}_count"] = up_count

    if unit == "hour":
        buckets = [build_bucket(dates, counts[hour], hour) for hour in range(24)]
    else:
        buckets = [
            build_bucket(bucket_dates, sum((counts[day] for day in bucket_dates.list_dates()), Counter()))
            for bucket_dates in split_date_range(dates, ReportPeriod(unit))
        ]
    return Traffic(bucket_unit=unit, traffic_buckets=buckets)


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
