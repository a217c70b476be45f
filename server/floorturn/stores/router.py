from uuid import UUID

from fastapi import APIRouter

from floorturn.auth.dependencies import AnyUser, CorporateAdmin, Manager
from floorturn.context import RequestUnit
from floorturn.stores import regions, service
from floorturn.stores.schemas import RegionRead, RegionWrite, StoreCreate, StoreRead, StoreUpdate
from floorturn.stores.timezones import TIMEZONES, TimezoneRead

router = APIRouter()


@router.get("/stores", tags=["stores"])
async def list_stores(user: AnyUser, unit: RequestUnit) -> list[StoreRead]:
    return await service.list_stores(unit.session, user)


@router.post("/stores", tags=["stores"])
async def create_store(body: StoreCreate, admin: CorporateAdmin, unit: RequestUnit) -> StoreRead:
    store = await service.create_store(unit, admin, body)
    await unit.commit()
    return store


@router.patch("/stores/{store_id}", tags=["stores", "rules", "board"])
async def update_store(store_id: UUID, body: StoreUpdate, admin: CorporateAdmin, unit: RequestUnit) -> StoreRead:
    store = await service.update_store(unit, admin, store_id, body)
    await unit.commit()
    return store


@router.get("/regions", tags=["stores"])
async def list_regions(manager: Manager, unit: RequestUnit) -> list[RegionRead]:
    accessible_regions = await regions.list_accessible_regions(unit.session, manager)
    return [RegionRead.model_validate(region) for region in accessible_regions]


@router.post("/regions", tags=["stores"])
async def create_region(body: RegionWrite, admin: CorporateAdmin, unit: RequestUnit) -> RegionRead:
    region = regions.create_region(unit.session, admin, body.name)
    await unit.commit()
    return RegionRead.model_validate(region)


@router.patch("/regions/{region_id}", tags=["stores"])
async def rename_region(region_id: UUID, body: RegionWrite, admin: CorporateAdmin, unit: RequestUnit) -> RegionRead:
    region = await regions.rename_region(unit.session, admin, region_id, body.name)
    await unit.commit()
    return RegionRead.model_validate(region)


@router.get("/timezones", tags=["timezones"])
async def list_timezones(_manager: Manager) -> list[TimezoneRead]:
    return TIMEZONES
