"""The steps that surround every change to a board."""

from collections.abc import Iterator
from contextlib import contextmanager

from floorturn.board.rotation.assignment import assign_unassigned_ups, expire_pending_ups
from floorturn.board.rotation.closing import apply_midnight_reset
from floorturn.board.state import BoardState


@contextmanager
def change_board(board: BoardState) -> Iterator[None]:
    """Applies what is overdue before the `with` block, and assigns the waiting ups after it."""
    # The reset goes first, so that an outage across midnight logs no skip.
    apply_midnight_reset(board)
    expire_pending_ups(board)
    yield
    assign_unassigned_ups(board)
