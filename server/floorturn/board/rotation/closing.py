"""Clearing the floor: at local midnight, and when a store is deactivated."""

from dataclasses import replace

from floorturn.board.rotation.overrides import close_up_as_unserved
from floorturn.board.rotation.queue import remove_rep
from floorturn.board.state import BoardState
from floorturn.clock import get_day_end, to_local_date
from floorturn.models import EventKind, UpState


def close_floor(board: BoardState, kind: EventKind, reason: str | None = None) -> None:
    for up in board.list_ups(UpState.UNASSIGNED, UpState.PENDING):
        close_up_as_unserved(board, up)
    # From the end of the queue, so that no event moves another rep.
    for rep in sorted(board.reps.values(), key=lambda rep: rep.queue_position or 0, reverse=True):
        remove_rep(board, rep, reason, kind)


def apply_midnight_reset(board: BoardState) -> None:
    store = board.store
    local_date = to_local_date(board.now, store.timezone)
    if local_date <= store.business_date:
        return
    # Dated at the midnight that ended the business date, so that downtime does not lengthen visits and shifts.
    midnight = get_day_end(store.business_date, store.timezone)
    close_floor(replace(board, now=midnight, actor_id=None), EventKind.MIDNIGHT_RESET)
    store.business_date = local_date
    board.has_settings_change = True


def change_timezone(board: BoardState, timezone: str) -> None:
    """Adopts the new zone's current date, so that the edit itself triggers no midnight reset."""
    board.store.timezone = timezone
    board.store.business_date = to_local_date(board.now, timezone)
    board.has_settings_change = True
