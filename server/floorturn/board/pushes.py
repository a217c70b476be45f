"""Derives the pushes of a board change from its events."""

from sqlalchemy import select

from floorturn.board.state import BoardState, is_manager_needed
from floorturn.context import UnitOfWork
from floorturn.models import EventKind, Role, Up, User, VisitType
from floorturn.push.gateway import PushPayload

VISIT_TYPE_LABELS = {VisitType.WALK_IN: "Walk-in", VisitType.BE_BACK: "Be-back", VisitType.APPOINTMENT: "Appointment"}

# The events that can take a pending up from its rep without offering it to another.
UNASSIGNING_EVENT_KINDS = (EventKind.SKIP, EventKind.REMOVE, EventKind.BREAK, EventKind.CHECK_OUT)


def list_event_ups(board: BoardState, *kinds: EventKind) -> list[Up]:
    up_ids = {event.up_id for event in board.events if event.kind in kinds}
    return [up for up in board.ups.values() if up.id in up_ids]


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
    managers_query = select(User.id).where(
        User.org_id == store.org_id,
        User.role == Role.STORE_MANAGER,
        User.store_ids.contains([store.id]),
        ~User.disabled,
    )
    for manager_id in await unit.session.scalars(managers_query):
        for up in alert_ups:
            body = f"{VISIT_TYPE_LABELS[up.visit_type]} at {store.name}: no rep has accepted."
            payload = PushPayload("up_needs_manager", store.id, up.id, "A customer is waiting", body)
            unit.pending_pushes.append((manager_id, payload))
