"""Adds and deletes the rep statuses of a locked board when a store's reps change."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.board.rotation.queue import remove_rep_from_store
from floorturn.board.state import BoardState
from floorturn.models import RepStatus, Up, UpState, has_up_state


async def add_rep_statuses(session: AsyncSession, board: BoardState, rep_ids: Collection[UUID]) -> None:
    """A rep who returns to a store finds their pending outcomes still there."""
    query = (
        select(Up.assigned_rep_id, func.count())
        .where(Up.store_id == board.store.id, Up.assigned_rep_id.in_(rep_ids), has_up_state(UpState.FINISHED))
        .group_by(Up.assigned_rep_id)
    )
    pending_outcome_counts = dict((await session.execute(query)).all())
    for rep_id in rep_ids:
        board.reps[rep_id] = RepStatus(
            store_id=board.store.id,
            user_id=rep_id,
            state_changed_at=board.now,
            pending_outcome_count=pending_outcome_counts.get(rep_id, 0),
        )
    board.has_settings_change = True


async def delete_rep_status(session: AsyncSession, board: BoardState, rep_id: UUID, reason: str) -> None:
    rep = board.get_rep(rep_id)
    remove_rep_from_store(board, rep, reason)
    await session.delete(rep)
