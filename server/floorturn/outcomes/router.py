from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from floorturn.auth.dependencies import FloorManager, FloorUser, StaffUser
from floorturn.board.schemas import UpRead
from floorturn.board.ups_router import commit_up
from floorturn.context import RequestUnit
from floorturn.outcomes import history, service
from floorturn.outcomes.schemas import OutcomeCorrection, OutcomeCreate, RepResultsRead, UpDetailRead, UpFilter, UpPage

router = APIRouter(tags=["board"])


@router.post("/ups/{up_id}/outcome")
async def submit_outcome(up_id: UUID, body: OutcomeCreate, user: FloorUser, unit: RequestUnit) -> UpRead:
    return await commit_up(unit, await service.submit_outcome(unit, user, up_id, body))


@router.post("/ups/{up_id}/correct-outcome")
async def correct_outcome(up_id: UUID, body: OutcomeCorrection, user: FloorManager, unit: RequestUnit) -> UpRead:
    return await commit_up(unit, await service.correct_outcome(unit, user, up_id, body))


@router.get("/ups")
async def list_ups(filters: Annotated[UpFilter, Query()], user: StaffUser, unit: RequestUnit) -> UpPage:
    """Newest first. A rep gets only their own."""
    return await history.list_ups(unit.session, user, filters)


@router.get("/ups/{up_id}")
async def get_up(up_id: UUID, user: StaffUser, unit: RequestUnit) -> UpDetailRead:
    return await history.get_up_details(unit.session, user, up_id)


@router.get("/reps/{rep_id}/results")
async def get_rep_results(
    rep_id: UUID, store_id: Annotated[UUID, Query(alias="store")], user: StaffUser, unit: RequestUnit
) -> RepResultsRead:
    """The current day, week and month in the store's calendar."""
    return await history.get_rep_results(unit, user, store_id, rep_id)
