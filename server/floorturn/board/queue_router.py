from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from floorturn.auth.access import get_accessible_store
from floorturn.auth.dependencies import FloorManager, FloorUser, StaffUser
from floorturn.board.events import list_events
from floorturn.board.lock import lock_board
from floorturn.board.rotation import queue
from floorturn.board.schemas import QueueEventPage, QueueOrderUpdate, QueueRemoveRequest, QueueRequest, RepStatusRead
from floorturn.board.service import change_rep_status
from floorturn.context import RequestUnit

router = APIRouter(prefix="/queue", tags=["board"])


@router.post("/check-in")
async def check_in(body: QueueRequest, user: FloorUser, unit: RequestUnit) -> RepStatusRead:
    rep = await change_rep_status(unit, user, body, queue.check_in)
    await unit.commit()
    return RepStatusRead.model_validate(rep)


@router.post("/check-out")
async def check_out(body: QueueRequest, user: FloorUser, unit: RequestUnit) -> RepStatusRead:
    rep = await change_rep_status(unit, user, body, queue.check_out)
    await unit.commit()
    return RepStatusRead.model_validate(rep)


@router.post("/break")
async def take_break(body: QueueRequest, user: FloorUser, unit: RequestUnit) -> RepStatusRead:
    rep = await change_rep_status(unit, user, body, queue.take_break)
    await unit.commit()
    return RepStatusRead.model_validate(rep)


@router.post("/remove")
async def remove_rep(body: QueueRemoveRequest, user: FloorManager, unit: RequestUnit) -> RepStatusRead:
    async with lock_board(unit, body.store_id, user) as board:
        rep = board.get_rep(body.rep_id)
        queue.remove_rep(board, rep, body.reason)
    await unit.commit()
    return RepStatusRead.model_validate(rep)


@router.patch("/order")
async def reorder_queue(body: QueueOrderUpdate, user: FloorManager, unit: RequestUnit) -> list[RepStatusRead]:
    async with lock_board(unit, body.store_id, user) as board:
        queue.reorder_queue(board, body.rep_ids, body.reason)
    await unit.commit()
    return [RepStatusRead.model_validate(rep) for rep in board.list_queue()]


@router.get("/events")
async def list_queue_events(
    store_id: Annotated[UUID, Query(alias="store")],
    user: StaffUser,
    unit: RequestUnit,
    business_date: Annotated[date | None, Query(alias="date")] = None,
    rep_id: UUID | None = None,
    cursor: UUID | None = None,
) -> QueueEventPage:
    store = await get_accessible_store(unit.session, user, store_id)
    return await list_events(unit.session, user, store, business_date=business_date, rep_id=rep_id, cursor=cursor)
