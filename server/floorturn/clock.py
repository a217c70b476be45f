"""The injected clock and store-local calendar arithmetic."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def to_local_time(instant: datetime, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone))


def to_local_date(instant: datetime, timezone: str) -> date:
    return to_local_time(instant, timezone).date()


def to_instant(local_date: date, local_time: time, timezone: str) -> datetime:
    """A time that DST repeats maps to its first occurrence; one that DST skips maps to just after the gap."""
    return datetime.combine(local_date, local_time, ZoneInfo(timezone)).astimezone(UTC)


def get_day_end(local_date: date, timezone: str) -> datetime:
    return to_instant(local_date + timedelta(days=1), time(0), timezone)
