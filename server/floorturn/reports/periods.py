"""Calendar arithmetic of report periods. Ranges are inclusive, and weeks start on Monday."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta

from floorturn.models import SCHEDULED_PERIODS, ReportPeriod

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DateRange:
    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def list_dates(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range(self.day_count)]


def get_period_range(period: ReportPeriod, day: date) -> DateRange:
    """Returns the day, week or month that contains `day`."""
    if period == ReportPeriod.WEEK:
        monday = day - timedelta(days=day.weekday())
        return DateRange(monday, monday + timedelta(days=6))
    if period == ReportPeriod.MONTH:
        return DateRange(day.replace(day=1), day.replace(day=monthrange(day.year, day.month)[1]))
    return DateRange(day, day)


def detect_period(dates: DateRange) -> ReportPeriod:
    matches = (period for period in SCHEDULED_PERIODS if get_period_range(period, dates.start) == dates)
    return next(matches, ReportPeriod.CUSTOM)


def get_previous_range(dates: DateRange, today: date) -> DateRange:
    """While `dates` is in progress, the previous period is cut to the number of days that have begun."""
    end = dates.start - ONE_DAY
    is_month = detect_period(dates) == ReportPeriod.MONTH
    start = end.replace(day=1) if is_month else dates.start - timedelta(days=dates.day_count)
    if today <= dates.end:
        end = min(end, start + max(today - dates.start, timedelta()))
    return DateRange(start, end)


def format_date_range(dates: DateRange) -> str:
    start, end = dates.start, dates.end
    period = detect_period(dates)
    if period == ReportPeriod.DAY:
        return f"{start:%a, %b} {start.day}, {start.year}"
    if period == ReportPeriod.MONTH:
        return f"{start:%B %Y}"
    start_year = "" if start.year == end.year else f", {start.year}"
    return f"{start:%b} {start.day}{start_year} – {end:%b} {end.day}, {end.year}"
