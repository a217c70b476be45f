"""Derives the pushes of a board change from its events."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.board.state import BoardState, is_manager_needed
from floorturn.context import UnitOfWork
from floorturn.models import VISIT_TYPE_LABELS, EventKind, Role, Store, Up, User
from floorturn.push.gateway import PushPayload

# The events that can take a pending up from its rep without offering it to another.
UNASSIGNING_EVENT_KINDS = (EventKind.SKIP, EventKind.REMOVE, EventKind.BREAK, EventKind.CHECK_OUT)


def list_event_ups(board: BoardState, *kinds: EventKind) -> list[Up]:
    up_ids = {event.up_id for event in board.events if event.kind in kinds}
    return [up for up in board.ups.values() if up.id in up_ids]


async def list_alerted_manager_ids(session: AsyncSession, store: Store) -> Sequence[UUID]:
    """The store's managers or, if it has none, the corporate admins, who can also operate its floor."""
    users = select(User.id).where(User.org_id == store.org_id, ~User.disabled)
    managers = users.where(User.role == Role.STORE_MANAGER, User.store_ids.contains([store.id]))
    admins = users.where(User.role == Role.CORPORATE)
    return (await session.scalars(managers)).all() or (await session.scalars(admins)).all()


async def queue_board_pushes(unit: UnitOfWork, board: BoardState) -> None:
    store = board.store
    for up in list_event_ups(board, EventKind.ASSIGN):
        if up.assigned_rep_id is not None:
            body = f"{VISIT_TYPE_LABELS[up.visit_type]}. Accept within {board.rules.accept_timeout_s} seconds."
            payload = PushPayload("up_assigned", store.id, up.id, "You're up!", body)
            unit.pending_pushes.append((up.assigned_rep_id, payload))

    unassigned_ups = list_event_ups(board, *UNASSIGNING_EVENT_KINDS)
    alert_ups = [up for up in unassigned_ups if is_manager_needed(up.state, up.skipped_rep_ids)]
    if not alert_ups:
        return
    for manager_id in await list_alerted_manager_ids(unit.session, store):
        for up in alert_ups:
            body = f"{VISIT_TYPE_LABELS[up.visit_type]} at {store.name}: no rep has accepted."
            payload = PushPayload("up_needs_manager", store.id, up.id, "A customer is waiting", body)
            unit.pending_pushes.append((manager_id, payload))
