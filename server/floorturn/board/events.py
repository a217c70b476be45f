"""Reads a store's events."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from floorturn.board.schemas import QueueEventPage, QueueEventRead
from floorturn.board.state import find_position
from floorturn.models import EventKind, QueueEvent, Role, Store, Up, User
from floorturn.sql.lists import select_page

Actor = aliased(User)
Rep = aliased(User)

EVENTS_QUERY = (
    select(QueueEvent, Actor.display_name, Rep.display_name, Up)
    .outerjoin(Actor, Actor.id == QueueEvent.actor_id)
    .outerjoin(Rep, Rep.id == QueueEvent.rep_id)
    .outerjoin(Up, Up.id == QueueEvent.up_id)
    # Notes save as the rep types: their events belong in the audit log, but are too many for this list.
    .where(QueueEvent.kind != EventKind.EDIT_DETAILS)
)


def affects_rep(rep_id: UUID) -> ColumnElement[bool]:
    position_before = func.array_position(QueueEvent.queue_before, rep_id)
    position_after = func.array_position(QueueEvent.queue_after, rep_id)
    return (QueueEvent.rep_id == rep_id) | position_before.is_distinct_from(position_after)


def build_event_read(
    viewer: User, event: QueueEvent, actor_name: str | None, rep_name: str | None, up: Up | None
) -> QueueEventRead:
    event_read = QueueEventRead(
        id=event.id,
        store_id=event.store_id,
        kind=event.kind,
        at=event.at,
        business_date=event.business_date,
        actor_id=event.actor_id,
        actor_name=actor_name,
        rep_id=event.rep_id,
        rep_name=rep_name,
        reason=event.reason,
        position_before=event.position_before,
        position_after=event.position_after,
        viewer_position_before=find_position(event.queue_before, viewer.id),
        viewer_position_after=find_position(event.queue_after, viewer.id),
        visit_type=up.visit_type if up else None,
    )
    if up is not None and (viewer.role != Role.REP or up.assigned_rep_id == viewer.id):
        event_read.up_id = up.id
        event_read.customer_label = up.customer_label
        event_read.is_sold = up.is_sold
    return event_read


async def list_events(
    session: AsyncSession,
    viewer: User,
    store: Store,
    *,
    business_date: date | None,
    rep_id: UUID | None,
    cursor: UUID | None,
) -> QueueEventPage:
    query = EVENTS_QUERY.where(QueueEvent.store_id == store.id)
    if viewer.role == Role.REP:
        query = query.where(affects_rep(viewer.id))
    if rep_id is not None:
        query = query.where(QueueEvent.rep_id == rep_id)
    if business_date is not None:
        query = query.where(QueueEvent.business_date == business_date)
    is_cursor_row = QueueEvent.id == cursor if cursor else None
    query = select_page(query, (QueueEvent.business_date, QueueEvent.sequence), is_cursor_row, descending=True)
    return QueueEventPage.from_overfetch([build_event_read(viewer, *row) for row in await session.execute(query)])
