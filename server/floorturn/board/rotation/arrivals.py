"""Logging a customer."""

from uuid import UUID

from floorturn.board.state import BoardState
from floorturn.clock import to_local_time
from floorturn.errors import ConflictError
from floorturn.models import EventKind, RepState, Up, UpState, VisitType


def require_active_store(board: BoardState) -> None:
    if not board.store.active:
        raise ConflictError("store_inactive", "This store has been deactivated.")


def find_be_back_rep_id(board: BoardState, original_up: Up | None) -> UUID | None:
    if not board.rules.beback_to_original or original_up is None or original_up.state == UpState.CANCELLED:
        return None
    rep = board.reps.get(original_up.last_accepted_rep_id) if original_up.last_accepted_rep_id else None
    return rep.user_id if rep and rep.state != RepState.OFF else None


def reserve_appointment(board: BoardState, up: Up, rep_id: UUID) -> None:
    up.requested_rep_id = up.reserved_rep_id = board.get_rep(rep_id).user_id
    up.consumed_turn = board.rules.appointment_consumes_turn


def add_up(
    board: BoardState,
    up_id: UUID,
    visit_type: VisitType,
    *,
    customer_label: str | None = None,
    note: str | None = None,
    original_up: Up | None = None,
    requested_rep_id: UUID | None = None,
) -> Up:
    """`original_up` is given only for a be-back, and `requested_rep_id` only for an appointment."""
    require_active_store(board)
    assert board.actor_id is not None
    up = Up(
        id=up_id,
        store_id=board.store.id,
        visit_type=visit_type,
        logged_by=board.actor_id,
        customer_label=customer_label or (original_up.customer_label if original_up else None),
        note=note,
        original_up_id=original_up.id if original_up else None,
        created_at=board.now,
        business_date=board.store.business_date,
        arrival_hour=to_local_time(board.now, board.store.timezone).hour,
    )
    if requested_rep_id is not None:
        reserve_appointment(board, up, requested_rep_id)
    elif rep_id := find_be_back_rep_id(board, original_up):
        up.reserved_rep_id = rep_id
        up.consumed_turn = False
    with board.record_event(EventKind.ARRIVE, up.reserved_rep_id, up):
        board.ups[up.id] = up
    return up
