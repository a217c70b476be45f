"""An organization's regions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.errors import NotFoundError
from floorturn.models import Region, Role, User


async def list_organization_regions(session: AsyncSession, org_id: UUID) -> list[Region]:
    return list(await session.scalars(select(Region).where(Region.org_id == org_id).order_by(Region.name, Region.id)))


async def list_accessible_regions(session: AsyncSession, user: User) -> list[Region]:
    regions = await list_organization_regions(session, user.org_id)
    return [region for region in regions if user.role == Role.CORPORATE or region.id in user.region_ids]


async def get_region(session: AsyncSession, admin: User, region_id: UUID) -> Region:
    region = await session.get(Region, region_id)
    if region is None or region.org_id != admin.org_id:
        raise NotFoundError("region")
    return region


def create_region(session: AsyncSession, admin: User, name: str) -> Region:
    region = Region(org_id=admin.org_id, name=name)
    session.add(region)
    return region


async def rename_region(session: AsyncSession, admin: User, region_id: UUID, name: str) -> Region:
    region = await get_region(session, admin, region_id)
    region.name = name
    return region
