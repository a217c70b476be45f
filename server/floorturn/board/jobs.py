"""Scheduled board jobs. They only find the stores that are due: `lock_board` applies what is overdue, so any
number of processes can run them at once."""

import logging
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from floorturn.board.lock import lock_board
from floorturn.clock import to_local_date
from floorturn.context import AppContext, open_unit_of_work
from floorturn.models import Store, Up, UpState, has_up_state

logger = logging.getLogger(__name__)


async def apply_overdue_changes(context: AppContext, store_ids: Iterable[UUID]) -> None:
    for store_id in store_ids:
        try:
            async with open_unit_of_work(context) as unit:
                async with lock_board(unit, store_id, None):
                    pass
                await unit.commit()
        except Exception:  # One store's failure must not stop the deadlines of the others.
            logger.exception("Applying overdue changes failed for store_id=%s", store_id)


async def expire_deadlines(context: AppContext) -> None:
    query = select(Up.store_id).where(has_up_state(UpState.PENDING), Up.accept_deadline_at <= context.clock())
    # Commits, because a rollback would discard the connection's prepared statements every second.
    async with context.session_factory.begin() as session:
        store_ids = set(await session.scalars(query))
    await apply_overdue_changes(context, store_ids)


async def reset_boards_at_midnight(context: AppContext) -> None:
    async with context.session_factory() as session:
        stores = await session.execute(select(Store.id, Store.timezone, Store.business_date))
    now = context.clock()
    due_store_ids = [store.id for store in stores if to_local_date(now, store.timezone) > store.business_date]
    await apply_overdue_changes(context, due_store_ids)
