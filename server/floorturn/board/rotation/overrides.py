"""A manager's interventions on one up."""

from floorturn.board.rotation.arrivals import reserve_appointment
from floorturn.board.rotation.assignment import clear_reservation, offer_up, unassign_up
from floorturn.board.rotation.visits import decrement_pending_outcome_count
from floorturn.board.state import BoardState
from floorturn.errors import ConflictError
from floorturn.models import OPEN_UP_STATES, EventKind, RepState, RepStatus, Up, UpState, VisitType


def require_waiting_up(up: Up) -> None:
    if up.state != UpState.UNASSIGNED:
        raise ConflictError("up_not_waiting", "This customer is no longer waiting.")


def restore_turn(board: BoardState, up: Up) -> None:
    """The rep who is busy with `up` becomes available: at the front if it had consumed their turn."""
    if rep := board.find_busy_rep(up):
        board.set_rep_state(rep, RepState.AVAILABLE)
        if rep.queue_position is None:
            board.move_to_front(rep)


def cancel_up(board: BoardState, up: Up, reason: str) -> None:
    if up.state == UpState.CANCELLED:
        return
    with board.record_event(EventKind.CANCEL, up.assigned_rep_id or up.reserved_rep_id, up, reason):
        if up.state == UpState.FINISHED:
            decrement_pending_outcome_count(board, up)
        restore_turn(board, up)
        up.state = UpState.CANCELLED
        up.accept_deadline_at = None


def reassign_up(board: BoardState, up: Up, rep: RepStatus, reason: str) -> None:
    if up.state not in OPEN_UP_STATES:
        raise ConflictError("up_closed", "This visit has ended, so it can't be reassigned.")
    if not board.is_eligible(rep):
        raise ConflictError("rep_not_eligible", "That rep can't take a customer right now.")
    previous_rep_id = up.assigned_rep_id or up.reserved_rep_id
    if previous_rep_id == rep.user_id:
        # The up is taken from nobody, and the ASSIGN event alone names the rep.
        previous_rep_id = None
    with board.record_event(EventKind.REASSIGN, previous_rep_id, up, reason):
        restore_turn(board, up)
        unassign_up(up)
        up.skipped_rep_ids = [rep_id for rep_id in up.skipped_rep_ids if rep_id != rep.user_id]
        up.excluded_rep_ids = [rep_id for rep_id in up.excluded_rep_ids if rep_id != rep.user_id]
        if up.visit_type == VisitType.APPOINTMENT:
            reserve_appointment(board, up, rep.user_id)
        else:
            clear_reservation(up)
            if previous_rep_id is not None:
                up.excluded_rep_ids = [*up.excluded_rep_ids, previous_rep_id]
    offer_up(board, up, rep, is_automatic=False)


def offer_up_again(board: BoardState, up: Up) -> None:
    require_waiting_up(up)
    if up.skipped_rep_ids:
        with board.record_event(EventKind.OFFER_AGAIN, up.reserved_rep_id, up):
            up.skipped_rep_ids = []


def send_up_to_rotation(board: BoardState, up: Up) -> None:
    require_waiting_up(up)
    if up.reserved_rep_id is not None:
        with board.record_event(EventKind.SEND_TO_ROTATION, up.reserved_rep_id, up):
            clear_reservation(up)


def mark_up_unserved(board: BoardState, up: Up) -> None:
    if up.state == UpState.UNSERVED:
        return
    require_waiting_up(up)
    close_up_as_unserved(board, up)


def close_up_as_unserved(board: BoardState, up: Up) -> None:
    """For an unassigned or pending up."""
    with board.record_event(EventKind.UNSERVED, up.assigned_rep_id or up.reserved_rep_id, up):
        restore_turn(board, up)
        unassign_up(up)
        up.state = UpState.UNSERVED
