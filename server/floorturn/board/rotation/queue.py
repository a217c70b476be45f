"""Joining, leaving and reordering the queue."""

from uuid import UUID

from floorturn.board.rotation.arrivals import require_active_store
from floorturn.board.rotation.assignment import clear_reservation, skip_rep, unassign_up
from floorturn.board.rotation.visits import finish_up
from floorturn.board.state import BoardState
from floorturn.errors import ConflictError
from floorturn.models import EventKind, RepState, RepStatus, Up, UpState, VisitType


def check_in(board: BoardState, rep: RepStatus) -> None:
    require_active_store(board)
    if rep.state not in (RepState.OFF, RepState.BREAK):
        return
    with board.record_event(EventKind.CHECK_IN, rep.user_id):
        if rep.state == RepState.OFF:
            rep.checked_in_at = board.now
        board.set_rep_state(rep, RepState.AVAILABLE)
        board.move_to_end(rep)


def take_break(board: BoardState, rep: RepStatus) -> None:
    if rep.state == RepState.OFF:
        raise ConflictError("rep_off", "Check in before taking a break.")
    leave_voluntarily(board, rep, RepState.BREAK, EventKind.BREAK)


def check_out(board: BoardState, rep: RepStatus) -> None:
    leave_voluntarily(board, rep, RepState.OFF, EventKind.CHECK_OUT)


def leave_voluntarily(board: BoardState, rep: RepStatus, state: RepState, kind: EventKind) -> None:
    if rep.state == state:
        return
    if rep.state == RepState.WITH_CUSTOMER:
        raise ConflictError("rep_with_customer", "Finish with the customer first.")
    if rep.state == RepState.PENDING_ACCEPT and board.get_current_up(rep).reserved_rep_id is None:
        skip_rep(board, rep, is_automatic=False)
    leave_queue(board, rep, state, kind)


def remove_rep(board: BoardState, rep: RepStatus, reason: str | None, kind: EventKind = EventKind.REMOVE) -> None:
    """Sets the rep off from any state, without a skip."""
    if rep.state == RepState.OFF:
        return
    if rep.state == RepState.WITH_CUSTOMER:
        finish_up(board, board.get_current_up(rep), rep.user_id)
    leave_queue(board, rep, RepState.OFF, kind, reason)


def leave_queue(board: BoardState, rep: RepStatus, state: RepState, kind: EventKind, reason: str | None = None) -> None:
    pending_up = board.get_current_up(rep) if rep.state == RepState.PENDING_ACCEPT else None
    with board.record_event(kind, rep.user_id, pending_up, reason):
        if pending_up:
            unassign_up(pending_up)
        board.set_rep_state(rep, state)
        board.remove_from_queue(rep)
    if state == RepState.OFF:
        # An appointment keeps waiting for a rep who is off; a be-back does not.
        for up in list_reserved_ups(board, rep):
            if up.visit_type == VisitType.BE_BACK:
                release_reserved_up(board, up)


def remove_rep_from_store(board: BoardState, rep: RepStatus, reason: str) -> None:
    """For a rep who is disabled or no longer works at the store: their appointments enter rotation too."""
    remove_rep(board, rep, reason)
    for up in list_reserved_ups(board, rep):
        release_reserved_up(board, up)
    del board.reps[rep.user_id]
    board.has_settings_change = True


def list_reserved_ups(board: BoardState, rep: RepStatus) -> list[Up]:
    return [up for up in board.list_ups(UpState.UNASSIGNED) if up.reserved_rep_id == rep.user_id]


def release_reserved_up(board: BoardState, up: Up) -> None:
    with board.record_event(EventKind.SEND_TO_ROTATION, up.reserved_rep_id, up, is_automatic=True):
        clear_reservation(up)


def reorder_queue(board: BoardState, rep_ids: list[UUID], reason: str) -> None:
    current_ids = board.list_queue_ids()
    if sorted(rep_ids) != sorted(current_ids):
        raise ConflictError("queue_changed", "The queue has just changed. Check it and try again.")
    if rep_ids == current_ids:
        return
    # The event names the rep who moved farthest; of two who swapped, the one who moved up.
    moved_rep_id = max(rep_ids, key=lambda rep_id: abs(rep_ids.index(rep_id) - current_ids.index(rep_id)))
    with board.record_event(EventKind.REORDER, moved_rep_id, reason=reason):
        board.set_queue([board.reps[rep_id] for rep_id in rep_ids])
