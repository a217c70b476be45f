"""Whose accounts a manager may manage, and which stores or regions each role is assigned to."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import list_accessible_stores
from floorturn.errors import ForbiddenError, InvalidInputError, NotFoundError
from floorturn.models import Organization, Role, User
from floorturn.stores.regions import list_accessible_regions

STORE_ROLES = frozenset({Role.REP, Role.STORE_MANAGER, Role.DISPLAY})
ROLES_MANAGED_BY_STORE_MANAGERS = (Role.REP, Role.DISPLAY)


async def lock_organization(session: AsyncSession, org_id: UUID) -> None:
    """Serializes an organization's account changes until the commit. Take it before any board's lock."""
    await session.execute(select(Organization.id).where(Organization.id == org_id).with_for_update(key_share=True))


def is_managed_by(manager: User) -> ColumnElement[bool]:
    is_in_organization = User.org_id == manager.org_id
    if manager.role == Role.CORPORATE:
        return is_in_organization
    has_only_managed_stores = User.store_ids.contained_by(manager.store_ids) & (func.cardinality(User.store_ids) > 0)
    return and_(is_in_organization, User.role.in_(ROLES_MANAGED_BY_STORE_MANAGERS), has_only_managed_stores)


def require_assignable_role(manager: User, role: Role) -> None:
    if manager.role != Role.CORPORATE and role not in ROLES_MANAGED_BY_STORE_MANAGERS:
        raise ForbiddenError(message="Only a corporate admin can give someone this role.")


async def require_accessible_scope(
    session: AsyncSession, manager: User, store_ids: list[UUID], region_ids: list[UUID]
) -> None:
    if store_ids and not set(store_ids) <= {store.id for store in await list_accessible_stores(session, manager)}:
        raise NotFoundError("store")
    if region_ids and not set(region_ids) <= {region.id for region in await list_accessible_regions(session, manager)}:
        raise NotFoundError("region")


def normalize_scope(user: User) -> None:
    """Drops repeated ids and those that the role does not use, which would come back with a later role change."""
    user.store_ids = list(dict.fromkeys(user.store_ids)) if user.role in STORE_ROLES else []
    user.region_ids = list(dict.fromkeys(user.region_ids)) if user.role == Role.REGIONAL else []


def validate_scope(user: User, *, allow_empty: bool = False) -> None:
    if user.role == Role.DISPLAY and len(user.store_ids) > 1:
        raise InvalidInputError({"store_ids": "A floor display shows one store."})
    if allow_empty:
        return
    if user.role in STORE_ROLES and not user.store_ids:
        raise InvalidInputError({"store_ids": "This role needs at least one store."})
    if user.role == Role.REGIONAL and not user.region_ids:
        raise InvalidInputError({"region_ids": "A regional manager needs at least one region."})
