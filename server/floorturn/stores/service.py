"""Lists, creates and edits stores."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import list_accessible_stores
from floorturn.board.lock import lock_board
from floorturn.board.rotation.closing import change_timezone, close_floor
from floorturn.context import UnitOfWork
from floorturn.models import EventKind, Region, Store, User
from floorturn.sql.notifications import Channel, publish_notification
from floorturn.stores.defaults import add_store_with_defaults
from floorturn.stores.regions import get_region, list_organization_regions
from floorturn.stores.schemas import StoreCreate, StoreRead, StoreUpdate


def build_store_read(store: Store, region: Region | None) -> StoreRead:
    store_read = StoreRead.model_validate(store)
    store_read.region_name = region.name if region else None
    return store_read


async def list_stores(session: AsyncSession, user: User) -> list[StoreRead]:
    regions = {region.id: region for region in await list_organization_regions(session, user.org_id)}
    return [
        build_store_read(store, regions.get(store.region_id) if store.region_id else None)
        for store in await list_accessible_stores(session, user)
    ]


async def create_store(unit: UnitOfWork, admin: User, request: StoreCreate) -> StoreRead:
    region = await get_region(unit.session, admin, request.region_id) if request.region_id else None
    store = add_store_with_defaults(
        unit.session,
        org_id=admin.org_id,
        region_id=request.region_id,
        name=request.name,
        timezone=request.timezone,
        now=unit.context.clock(),
    )
    return build_store_read(store, region)


async def notify_regional_managers(session: AsyncSession, store: Store) -> None:
    """Closes their board sockets, which check access only when they open."""
    query = select(User.id).where(User.org_id == store.org_id, User.region_ids.contains([store.region_id]))
    for user_id in (await session.scalars(query)).all():
        await publish_notification(session, Channel.ACCESS_CHANGED, user_id)


async def update_store(unit: UnitOfWork, admin: User, store_id: UUID, request: StoreUpdate) -> StoreRead:
    async with lock_board(unit, store_id, admin) as board:
        store = board.store
        region_id = request.region_id if "region_id" in request.model_fields_set else store.region_id
        region = await get_region(unit.session, admin, region_id) if region_id else None
        if store.region_id not in (None, region_id):
            await notify_regional_managers(unit.session, store)
        store.region_id = region_id
        if request.name is not None:
            store.name = request.name
        if request.timezone is not None:
            change_timezone(board, request.timezone)
        if request.active is False:
            close_floor(board, EventKind.REMOVE, "Store deactivated")
        if request.active is not None:
            store.active = request.active
        board.has_settings_change = True
    return build_store_read(store, region)
