from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import list_accessible_stores
from floorturn.models import Region, User
from floorturn.stores.schemas import StoreRead


async def list_stores(session: AsyncSession, user: User) -> list[StoreRead]:
    regions = await session.scalars(select(Region).where(Region.org_id == user.org_id))
    region_names = {region.id: region.name for region in regions}
    stores = [StoreRead.model_validate(store) for store in await list_accessible_stores(session, user)]
    for store in stores:
        store.region_name = region_names[store.region_id] if store.region_id else None
    return stores
