from uuid import UUID

from fastapi import APIRouter

from floorturn.auth.dependencies import FloorManager, FloorUser
from floorturn.board import service
from floorturn.board.lock import lock_up
from floorturn.board.rotation import overrides, visits
from floorturn.board.schemas import UpCancelRequest, UpCreate, UpRead, UpReassignRequest, UpStepRequest, UpUpdate
from floorturn.context import RequestUnit, UnitOfWork
from floorturn.models import Up

router = APIRouter(prefix="/ups", tags=["board"])


async def commit_up(unit: UnitOfWork, up: Up) -> UpRead:
    await unit.commit()
    return UpRead.model_validate(up)


@router.post("")
async def create_up(body: UpCreate, user: FloorManager, unit: RequestUnit) -> UpRead:
    return await commit_up(unit, await service.create_up(unit, user, body))


@router.patch("/{up_id}")
async def update_up(up_id: UUID, body: UpUpdate, user: FloorUser, unit: RequestUnit) -> UpRead:
    return await commit_up(unit, await service.update_up_details(unit, user, up_id, body))


@router.post("/{up_id}/accept")
async def accept_up(up_id: UUID, user: FloorUser, unit: RequestUnit, body: UpStepRequest | None = None) -> UpRead:
    return await commit_up(unit, await service.advance_visit(unit, user, up_id, body, visits.accept_up))


@router.post("/{up_id}/finish")
async def finish_up(up_id: UUID, user: FloorUser, unit: RequestUnit, body: UpStepRequest | None = None) -> UpRead:
    return await commit_up(unit, await service.advance_visit(unit, user, up_id, body, visits.finish_up))


@router.post("/{up_id}/defer-outcome")
async def defer_outcome(up_id: UUID, user: FloorUser, unit: RequestUnit, body: UpStepRequest | None = None) -> UpRead:
    return await commit_up(unit, await service.advance_visit(unit, user, up_id, body, visits.defer_outcome))


@router.post("/{up_id}/cancel")
async def cancel_up(up_id: UUID, body: UpCancelRequest, user: FloorManager, unit: RequestUnit) -> UpRead:
    async with lock_up(unit, up_id, user) as (board, up):
        overrides.cancel_up(board, up, body.reason)
    return await commit_up(unit, up)


@router.post("/{up_id}/reassign")
async def reassign_up(up_id: UUID, body: UpReassignRequest, user: FloorManager, unit: RequestUnit) -> UpRead:
    async with lock_up(unit, up_id, user) as (board, up):
        overrides.reassign_up(board, up, board.get_rep(body.rep_id), body.reason)
    return await commit_up(unit, up)


@router.post("/{up_id}/offer-again")
async def offer_up_again(up_id: UUID, user: FloorManager, unit: RequestUnit) -> UpRead:
    async with lock_up(unit, up_id, user) as (board, up):
        overrides.offer_up_again(board, up)
    return await commit_up(unit, up)


@router.post("/{up_id}/send-to-rotation")
async def send_up_to_rotation(up_id: UUID, user: FloorManager, unit: RequestUnit) -> UpRead:
    async with lock_up(unit, up_id, user) as (board, up):
        overrides.send_up_to_rotation(board, up)
    return await commit_up(unit, up)


@router.post("/{up_id}/mark-unserved")
async def mark_up_unserved(up_id: UUID, user: FloorManager, unit: RequestUnit) -> UpRead:
    async with lock_up(unit, up_id, user) as (board, up):
        overrides.mark_up_unserved(board, up)
    return await commit_up(unit, up)
