"""A visit's progress: accept, finish, outcome. Repeating a step changes nothing."""

from uuid import UUID

from floorturn.board.state import BoardState
from floorturn.errors import ConflictError
from floorturn.models import ACCEPTED_UP_STATES, EventKind, RepState, RepStatus, Up, UpState


def require_assigned_rep(up: Up, rep_id: UUID | None) -> UUID:
    """Returns the assigned rep's id. `rep_id` is the rep whom the caller expects, or None for any rep."""
    if up.state == UpState.CANCELLED:
        raise ConflictError("up_cancelled", "A manager cancelled this visit.")
    if up.assigned_rep_id is None:
        raise ConflictError("up_not_assigned", "This customer is no longer assigned.")
    if rep_id not in (None, up.assigned_rep_id):
        raise ConflictError("up_not_assigned", "This customer has gone to another rep.")
    return up.assigned_rep_id


def require_finished_up(up: Up) -> None:
    if up.state != UpState.FINISHED:
        raise ConflictError("up_not_finished", "Finish with the customer first.")


def accept_up(board: BoardState, up: Up, rep_id: UUID | None) -> None:
    rep_id = require_assigned_rep(up, rep_id)
    if up.state in ACCEPTED_UP_STATES:
        return
    rep = board.get_rep(rep_id)
    with board.record_event(EventKind.ACCEPT, rep_id, up):
        up.state = UpState.ACCEPTED
        up.accepted_at = rep.last_up_at = board.now
        up.accept_deadline_at = None
        up.last_accepted_rep_id = rep_id
        board.set_rep_state(rep, RepState.WITH_CUSTOMER, up)
        if up.consumed_turn:
            board.remove_from_queue(rep)


def finish_up(board: BoardState, up: Up, rep_id: UUID | None) -> None:
    rep_id = require_assigned_rep(up, rep_id)
    if up.state == UpState.PENDING:
        raise ConflictError("up_not_accepted", "Accept the customer first.")
    if up.state != UpState.ACCEPTED:
        return
    rep = board.get_rep(rep_id)
    with board.record_event(EventKind.FINISH, rep_id, up):
        up.state = UpState.FINISHED
        up.finished_at = rep.last_up_at = board.now
        up.question_snapshot = [question.to_snapshot() for question in board.questions]
        rep.pending_outcome_count += 1
        board.set_rep_state(rep, RepState.AWAITING_OUTCOME, up)


def return_to_queue(board: BoardState, rep: RepStatus) -> None:
    """A rep whose visit did not consume the turn still holds a position."""
    board.set_rep_state(rep, RepState.AVAILABLE)
    if rep.queue_position is None:
        board.move_to_end(rep)


def decrement_pending_outcome_count(board: BoardState, up: Up) -> None:
    # The rep has no status here after being disabled or moved to another store.
    if up.assigned_rep_id in board.reps:
        board.reps[up.assigned_rep_id].pending_outcome_count -= 1


def defer_outcome(board: BoardState, up: Up, rep_id: UUID | None) -> None:
    rep_id = require_assigned_rep(up, rep_id)
    if up.state == UpState.OUTCOME_LOGGED:
        return
    require_finished_up(up)
    rep = board.find_busy_rep(up)
    if rep is not None and not board.rules.block_on_pending_outcome:
        with board.record_event(EventKind.DEFER_OUTCOME, rep_id, up):
            return_to_queue(board, rep)


def log_outcome(board: BoardState, up: Up, *, is_sold: bool) -> None:
    """Only a rep who is still awaiting this outcome returns to the queue; a late outcome moves nobody."""
    require_finished_up(up)
    with board.record_event(EventKind.OUTCOME, up.assigned_rep_id, up):
        up.state = UpState.OUTCOME_LOGGED
        up.is_sold = is_sold
        decrement_pending_outcome_count(board, up)
        if rep := board.find_busy_rep(up):
            return_to_queue(board, rep)
