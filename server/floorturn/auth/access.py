"""Which roles may do what, and which stores a user may see. A role that lacks an action gets 403; an id outside
the user's scope gets 404."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.errors import ForbiddenError, NotFoundError
from floorturn.models import Role, Store, User

FLOOR_MANAGER_ROLES = frozenset({Role.STORE_MANAGER, Role.CORPORATE})
FLOOR_ROLES = FLOOR_MANAGER_ROLES | {Role.REP}
MANAGER_ROLES = FLOOR_MANAGER_ROLES | {Role.REGIONAL}
STAFF_ROLES = MANAGER_ROLES | {Role.REP}
ALL_ROLES = frozenset(Role)


class UserScope(NamedTuple):
    """The columns that the access checks read. A board poll loads only these."""

    id: UUID
    org_id: UUID
    role: Role
    store_ids: list[UUID]
    region_ids: list[UUID]
    must_change_password: bool


class StoreScope(NamedTuple):
    id: UUID
    org_id: UUID
    region_id: UUID | None


def authorize_user(user: User | UserScope, roles: Collection[Role]) -> None:
    if user.must_change_password:
        raise ForbiddenError("password_change_required", "Choose a new password first.")
    if user.role not in roles:
        raise ForbiddenError


def can_access_store(user: User | UserScope, store: Store | StoreScope) -> bool:
    if store.org_id != user.org_id:
        return False
    if user.role == Role.CORPORATE:
        return True
    if user.role == Role.REGIONAL:
        return store.region_id in user.region_ids
    return store.id in user.store_ids


def require_store_access(user: User, store: Store | None) -> Store:
    if store is None or not can_access_store(user, store):
        raise NotFoundError("store")
    return store


async def get_accessible_store(session: AsyncSession, user: User, store_id: UUID) -> Store:
    return require_store_access(user, await session.get(Store, store_id))


async def list_accessible_stores(session: AsyncSession, user: User) -> list[Store]:
    query = select(Store).where(Store.org_id == user.org_id).order_by(Store.name, Store.id)
    if user.store_ids:
        # Every open app lists its stores periodically, and most users have one store of hundreds.
        query = query.where(Store.id.in_(user.store_ids))
    return [store for store in await session.scalars(query) if can_access_store(user, store)]
