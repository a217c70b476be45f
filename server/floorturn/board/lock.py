"""`lock_board`: the one way to change a store's board."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, bindparam, cast, func, select, update
from sqlalchemy.orm.attributes import set_committed_value

from floorturn.auth.access import can_access_store, require_store_access
from floorturn.board.pushes import queue_board_pushes
from floorturn.board.rotation.changes import change_board
from floorturn.board.state import BoardState
from floorturn.context import UnitOfWork
from floorturn.errors import NotFoundError
from floorturn.models import (
    OPEN_UP_STATES,
    BoardRules,
    OutcomeQuestion,
    RepStatus,
    Role,
    Store,
    Up,
    User,
    has_up_state,
)
from floorturn.sql.notifications import Channel

STORE_ID = bindparam("store_id", type_=Store.id.type)
UP_ID = bindparam("up_id", type_=Up.id.type)

# The store row serializes the board even when the queue is empty. FOR NO KEY UPDATE (`key_share`) does not block
# inserts that reference the store. The other rows are read by later statements, whose snapshots follow the lock.
LOCKED_STORES = select(Store).with_for_update(key_share=True)
STORE_QUERY = LOCKED_STORES.where(Store.id == STORE_ID)
UP_STORE_QUERY = LOCKED_STORES.where(Store.id == select(Up.store_id).where(Up.id == UP_ID).scalar_subquery())
REPS_QUERY = select(RepStatus).where(RepStatus.store_id == STORE_ID).with_for_update()
SETTINGS_QUERY = (
    select(BoardRules, OutcomeQuestion)
    .join(OutcomeQuestion, OutcomeQuestion.store_id == BoardRules.store_id)
    .where(BoardRules.store_id == STORE_ID, OutcomeQuestion.active)
    .order_by(OutcomeQuestion.sort)
)
UPS_QUERY = (
    select(Up)
    .where((has_up_state(*OPEN_UP_STATES) & (Up.store_id == STORE_ID)) | (Up.id == UP_ID))
    .order_by(Up.created_at, Up.id)
)

# One round trip renumbers the queue, increments the version and notifies. A flush would update one rep at a time.
CHANGED_STORE_ID = bindparam("changed_store_id", type_=Store.id.type)
NEW_POSITION = func.array_position(bindparam("queue", type_=ARRAY(Uuid)), RepStatus.user_id)
RENUMBER_QUEUE = (
    update(RepStatus)
    .where(RepStatus.store_id == CHANGED_STORE_ID, RepStatus.queue_position.is_distinct_from(NEW_POSITION))
    .values(queue_position=NEW_POSITION)
)
PUBLISH_CHANGE = (
    update(Store)
    .add_cte(RENUMBER_QUEUE.cte())
    .where(Store.id == CHANGED_STORE_ID)
    .values(board_version=Store.board_version + 1)
    .returning(func.pg_notify(Channel.BOARD_CHANGED.value, cast(Store.id, Text)))
)

# Objects that the session loaded before the lock was granted may be stale.
REFRESH_OPTIONS = {"populate_existing": True}


async def load_board(unit: UnitOfWork, store: Store, actor_id: UUID | None, up_id: UUID | None) -> BoardState:
    parameters = {"store_id": store.id, "up_id": up_id}
    reps = await unit.session.scalars(REPS_QUERY, parameters, execution_options=REFRESH_OPTIONS)
    settings = (await unit.session.execute(SETTINGS_QUERY, parameters, execution_options=REFRESH_OPTIONS)).all()
    ups = await unit.session.scalars(UPS_QUERY, parameters, execution_options=REFRESH_OPTIONS)
    return BoardState(
        store=store,
        rules=settings[0].BoardRules,  # A store always has an active question: the one that decides "sold".
        questions=[row.OutcomeQuestion for row in settings],
        reps={rep.user_id: rep for rep in reps},
        ups={up.id: up for up in ups if up.store_id == store.id},
        now=unit.context.clock(),
        actor_id=actor_id,
    )


async def save_board(unit: UnitOfWork, board: BoardState) -> None:
    if not board.events and not board.has_settings_change:
        return
    rows = [*board.reps.values(), *board.ups.values(), *board.events]
    unit.session.add_all(row for row in rows if row not in unit.session)
    for rep in board.reps.values():
        set_committed_value(rep, "queue_position", rep.queue_position)  # Leaves the positions to PUBLISH_CHANGE.
    await unit.session.flush()
    connection = await unit.session.connection()
    await connection.execute(PUBLISH_CHANGE, {"changed_store_id": board.store.id, "queue": board.list_queue_ids()})
    await queue_board_pushes(unit, board)


@asynccontextmanager
async def edit_locked_board(
    unit: UnitOfWork, store: Store, actor: User | None, up_id: UUID | None
) -> AsyncIterator[BoardState]:
    board = await load_board(unit, store, actor.id if actor else None, up_id)
    with change_board(board):
        yield board
    await save_board(unit, board)


@asynccontextmanager
async def lock_board(
    unit: UnitOfWork, store_id: UUID, actor: User | None, *, up_id: UUID | None = None, check_access: bool = True
) -> AsyncIterator[BoardState]:
    """Locks the store, applies what is overdue, yields the board, then assigns waiting ups and saves.

    The lock lasts until the caller commits. Lock several stores in id order. `actor` is None for a job. `up_id`
    names an up to load even if it is no longer open.
    """
    store = await unit.session.scalar(STORE_QUERY, {"store_id": store_id}, execution_options=REFRESH_OPTIONS)
    if store is None:
        raise NotFoundError("store")
    if actor is not None and check_access:
        require_store_access(actor, store)
    async with edit_locked_board(unit, store, actor, up_id) as board:
        yield board


@asynccontextmanager
async def lock_up(unit: UnitOfWork, up_id: UUID, actor: User) -> AsyncIterator[tuple[BoardState, Up]]:
    """A rep reaches every up that was offered to them: a late accept then gets its 409, and an outcome that was
    queued offline is saved even after the rep has moved to another store."""
    store = await unit.session.scalar(UP_STORE_QUERY, {"up_id": up_id}, execution_options=REFRESH_OPTIONS)
    if store is None:
        raise NotFoundError("visit")
    async with edit_locked_board(unit, store, actor, up_id) as board:
        up = board.ups[up_id]
        if not (actor.id in up.offered_rep_ids if actor.role == Role.REP else can_access_store(actor, store)):
            raise NotFoundError("visit")
        yield board, up
