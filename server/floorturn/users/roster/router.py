from typing import Annotated

from fastapi import APIRouter, File

from floorturn.auth.dependencies import FloorManager
from floorturn.context import RequestUnit
from floorturn.users.roster import service
from floorturn.users.roster.schemas import RosterImport, RosterPreviewRead, RosterResultRead, RosterUpload, TextFileRead

router = APIRouter(prefix="/roster")


@router.get("/template", tags=["roster_template"])
async def get_roster_template(_importer: FloorManager) -> TextFileRead:
    return service.TEMPLATE


@router.post("/preview", tags=["roster"])
async def preview_roster(
    body: Annotated[RosterUpload, File()], importer: FloorManager, unit: RequestUnit
) -> RosterPreviewRead:
    return await service.preview_roster(unit, importer, body)


@router.post("/import", tags=["users", "stores", "board"])
async def import_roster(
    body: Annotated[RosterImport, File()], importer: FloorManager, unit: RequestUnit
) -> RosterResultRead:
    result = await service.import_roster(unit, importer, body)
    await unit.commit()
    return result
