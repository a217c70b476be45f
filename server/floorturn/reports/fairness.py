"""How one store's customers were shared among its reps."""

from collections import defaultdict
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.clock import get_day_end
from floorturn.models import EventKind, QueueEvent, Store, Up, UpState, User, has_up_state
from floorturn.reports.periods import DateRange
from floorturn.reports.queries import (
    MEDIAN_ACCEPT_SECONDS,
    MEDIAN_VISIT_SECONDS,
    VISIT_TYPE_COUNT_COLUMNS,
    is_up_in_report,
)
from floorturn.reports.schemas import RepFairness
from floorturn.results import IS_ACCEPTED_VISIT
from floorturn.sql.json_queries import AnySelect

SECONDS_PER_HOUR = 3600
# A time zone edit between a check-in and its leaving event can give them different business dates.
MAX_TIMEZONE_DATE_SHIFT = timedelta(days=2)
# The predicate of ix_queue_events_fairness repeats these kinds: a new one needs a migration.
LEAVING_KINDS = (EventKind.BREAK, EventKind.CHECK_OUT, EventKind.REMOVE, EventKind.MIDNIGHT_RESET)
# An assignment has an actor only when a manager chose the rep.
MANAGER_MOVE_KINDS = (EventKind.REORDER, EventKind.REMOVE, EventKind.REASSIGN, EventKind.CANCEL, EventKind.ASSIGN)


def is_rep_event_in_report(store: Store, dates: DateRange) -> ColumnElement[bool]:
    is_in_range = QueueEvent.business_date.between(dates.start, dates.end)
    return (QueueEvent.store_id == store.id) & is_in_range & QueueEvent.rep_id.is_not(None)


def select_floor_seconds(store: Store, dates: DateRange, now: datetime) -> AnySelect:
    """A check-in lasts until the rep's next leaving event; one that is still open, until now or the midnight reset."""
    next_event_at = func.lead(QueueEvent.at).over(partition_by=QueueEvent.rep_id, order_by=QueueEvent.sequence)
    reset_at = get_day_end(store.business_date, store.timezone)
    duration = func.coalesce(next_event_at, min(now, reset_at)) - QueueEvent.at
    event_dates = DateRange(dates.start - MAX_TIMEZONE_DATE_SHIFT, dates.end + MAX_TIMEZONE_DATE_SHIFT)
    intervals = (
        select(QueueEvent.rep_id, QueueEvent.kind, QueueEvent.business_date, duration.label("duration"))
        .where(is_rep_event_in_report(store, event_dates), QueueEvent.kind.in_([EventKind.CHECK_IN, *LEAVING_KINDS]))
        .subquery()
    )
    return (
        select(intervals.c.rep_id, func.extract("epoch", func.sum(intervals.c.duration)).label("floor_s"))
        .where(intervals.c.kind == EventKind.CHECK_IN, intervals.c.business_date.between(dates.start, dates.end))
        .group_by(intervals.c.rep_id)
    )


def select_event_counts(store: Store, dates: DateRange) -> AnySelect:
    is_skip = QueueEvent.kind == EventKind.SKIP
    is_manager_move = QueueEvent.kind.in_(MANAGER_MOVE_KINDS) & QueueEvent.actor_id.is_not(None)
    return (
        select(
            QueueEvent.rep_id,
            func.count().filter(is_skip).label("skip_count"),
            func.count().filter(is_manager_move).label("manager_move_count"),
        )
        .where(is_rep_event_in_report(store, dates), is_skip | is_manager_move)
        .group_by(QueueEvent.rep_id)
    )


def select_visit_figures(store: Store, dates: DateRange) -> AnySelect:
    return (
        select(
            Up.assigned_rep_id.label("rep_id"),
            *VISIT_TYPE_COUNT_COLUMNS,
            func.count().filter(has_up_state(UpState.FINISHED)).label("pending_outcome_count"),
            MEDIAN_ACCEPT_SECONDS.label("median_accept_s"),
            MEDIAN_VISIT_SECONDS.label("median_visit_s"),
        )
        .where(is_up_in_report([store], dates), IS_ACCEPTED_VISIT)
        .group_by(Up.assigned_rep_id)
    )


def round_half_up(value: Decimal, precision: str) -> float:
    return float(value.quantize(Decimal(precision), ROUND_HALF_UP))


def build_rep_fairness(display_name: str, figures: dict[str, int]) -> RepFairness:
    floor_hours = Decimal(figures.get("floor_s", 0)) / SECONDS_PER_HOUR
    walk_in_count = figures.get("walk_in_count", 0)
    return RepFairness.model_validate(
        {
            **figures,
            "display_name": display_name,
            "floor_hours": round_half_up(floor_hours, "0.1"),
            "walk_ins_per_hour": round_half_up(walk_in_count / floor_hours, "0.01") if floor_hours else None,
        }
    )


async def list_rep_fairness(session: AsyncSession, store: Store, dates: DateRange, now: datetime) -> list[RepFairness]:
    queries = (
        select_floor_seconds(store, dates, now),
        select_event_counts(store, dates),
        select_visit_figures(store, dates),
    )
    figures: dict[UUID, dict[str, int]] = defaultdict(dict)
    for query in queries:
        for row in await session.execute(query):
            figures[row.rep_id].update(row._asdict())
    reps = select(User.id, User.display_name).where(User.id.in_(figures)).order_by(User.display_name, User.id)
    return [build_rep_fairness(name, figures[rep_id]) for rep_id, name in await session.execute(reps)]
