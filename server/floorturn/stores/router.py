from fastapi import APIRouter

from floorturn.auth.dependencies import AnyUser
from floorturn.context import RequestUnit
from floorturn.stores import service
from floorturn.stores.schemas import StoreRead

router = APIRouter(tags=["stores"])


@router.get("/stores")
async def list_stores(user: AnyUser, unit: RequestUnit) -> list[StoreRead]:
    return await service.list_stores(unit.session, user)
