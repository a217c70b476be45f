"""Offering ups to reps, and taking them back."""

from datetime import timedelta

from floorturn.board.state import BoardState
from floorturn.models import EventKind, RepState, RepStatus, Up, UpState


def can_offer_up(board: BoardState, up: Up, rep: RepStatus) -> bool:
    return (
        board.is_eligible(rep)
        and up.reserved_rep_id in (None, rep.user_id)
        and rep.user_id not in up.skipped_rep_ids
        and rep.user_id not in up.excluded_rep_ids
    )


def assign_unassigned_ups(board: BoardState) -> None:
    """Reserved ups go first, so that a rep's own customer is not left waiting while the rep takes a walk-in."""
    unassigned_ups = board.list_ups(UpState.UNASSIGNED)
    reserved_ups = [up for up in unassigned_ups if up.reserved_rep_id is not None]
    rotation_ups = [up for up in unassigned_ups if up.reserved_rep_id is None]
    for up in reserved_ups + rotation_ups:
        if rep := next((rep for rep in board.list_queue() if can_offer_up(board, up, rep)), None):
            offer_up(board, up, rep, is_automatic=True)


def offer_up(board: BoardState, up: Up, rep: RepStatus, *, is_automatic: bool) -> None:
    with board.record_event(EventKind.ASSIGN, rep.user_id, up, is_automatic=is_automatic):
        up.state = UpState.PENDING
        up.assigned_rep_id = rep.user_id
        up.assigned_at = board.now
        up.accept_deadline_at = board.now + timedelta(seconds=board.rules.accept_timeout_s)
        if rep.user_id not in up.offered_rep_ids:
            up.offered_rep_ids = [*up.offered_rep_ids, rep.user_id]
        board.set_rep_state(rep, RepState.PENDING_ACCEPT, up)


def unassign_up(up: Up) -> None:
    up.state = UpState.UNASSIGNED
    up.assigned_rep_id = None
    up.assigned_at = None
    up.accept_deadline_at = None
    up.accepted_at = None


def clear_reservation(up: Up) -> None:
    """The up enters rotation, where every up consumes the turn."""
    up.reserved_rep_id = None
    up.consumed_turn = True


def skip_rep(board: BoardState, rep: RepStatus, *, is_automatic: bool) -> None:
    up = board.get_current_up(rep)
    with board.record_event(EventKind.SKIP, rep.user_id, up, is_automatic=is_automatic):
        unassign_up(up)
        up.skipped_rep_ids = [*up.skipped_rep_ids, rep.user_id]
        board.set_rep_state(rep, RepState.AVAILABLE)
        if up.consumed_turn:
            board.move_to_end(rep)


def expire_pending_ups(board: BoardState) -> None:
    """Skips in queue order, so that reps who time out together keep their relative order."""
    for rep in board.list_queue():
        if rep.state == RepState.PENDING_ACCEPT:
            deadline = board.get_current_up(rep).accept_deadline_at
            if deadline is not None and deadline <= board.now:
                skip_rep(board, rep, is_automatic=True)
