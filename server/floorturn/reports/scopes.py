"""A scope is what a report covers: one store, a region's stores, or all stores of an organization."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import can_access_store
from floorturn.clock import to_local_time
from floorturn.errors import NotFoundError
from floorturn.models import BoardRules, Organization, Region, ReportSettingsColumns, Role, ScopeType, Store, User

SCOPE_NOUNS = {ScopeType.STORE: "store", ScopeType.REGION: "region", ScopeType.ORG: "organization"}
STORES_QUERY = select(Store).order_by(Store.name, Store.id)


@dataclass(frozen=True)
class Scope:
    type: ScopeType
    id: UUID
    org_id: UUID
    name: str
    stores: list[Store]
    settings: ReportSettingsColumns

    def list_timezones(self) -> set[str]:
        stores = [store for store in self.stores if store.active] or self.stores
        return {store.timezone for store in stores} or {"UTC"}

    def get_last_timezone(self, now: datetime) -> str:
        """Returns the time zone in which a day ends last."""
        return min(sorted(self.list_timezones()), key=lambda name: to_local_time(now, name).replace(tzinfo=None))


def build_store_scope(store: Store, rules: BoardRules) -> Scope:
    return Scope(ScopeType.STORE, store.id, store.org_id, store.name, [store], rules)


def build_group_scope(group: Organization | Region, stores: Iterable[Store]) -> Scope:
    if isinstance(group, Region):
        return Scope(ScopeType.REGION, group.id, group.org_id, group.name, list(stores), group)
    return Scope(ScopeType.ORG, group.id, group.id, group.name, list(stores), group)


async def find_scope(session: AsyncSession, scope_type: ScopeType, scope_id: UUID) -> Scope | None:
    if scope_type == ScopeType.STORE:
        row = (await session.execute(select(Store, BoardRules).join(BoardRules).where(Store.id == scope_id))).first()
        return build_store_scope(*row) if row else None
    group: Organization | Region | None
    if scope_type == ScopeType.REGION:
        group, is_member = await session.get(Region, scope_id), Store.region_id == scope_id
    else:
        group, is_member = await session.get(Organization, scope_id), Store.org_id == scope_id
    return build_group_scope(group, await session.scalars(STORES_QUERY.where(is_member))) if group else None


async def list_scopes(session: AsyncSession, org_id: UUID | None = None) -> list[Scope]:
    """Organizations, then regions, then stores. Without `org_id`, the scopes of every organization."""
    organizations_query = select(Organization)
    regions_query = select(Region).order_by(Region.name, Region.id)
    stores_query = STORES_QUERY.add_columns(BoardRules).join(BoardRules)
    if org_id is not None:
        organizations_query = organizations_query.where(Organization.id == org_id)
        regions_query = regions_query.where(Region.org_id == org_id)
        stores_query = stores_query.where(Store.org_id == org_id)

    store_rows = (await session.execute(stores_query)).all()
    stores_by_group_id: dict[UUID | None, list[Store]] = defaultdict(list)
    for store, _rules in store_rows:
        stores_by_group_id[store.org_id].append(store)
        stores_by_group_id[store.region_id].append(store)
    groups: list[Organization | Region] = [
        *await session.scalars(organizations_query),
        *await session.scalars(regions_query),
    ]
    group_scopes = [build_group_scope(group, stores_by_group_id[group.id]) for group in groups]
    return group_scopes + [build_store_scope(store, rules) for store, rules in store_rows]


def can_access_scope(user: User, scope: Scope) -> bool:
    if scope.type == ScopeType.STORE:
        return can_access_store(user, scope.stores[0])
    is_own_region = user.role == Role.REGIONAL and scope.id in user.region_ids
    return scope.org_id == user.org_id and (user.role == Role.CORPORATE or is_own_region)


async def get_accessible_scope(session: AsyncSession, user: User, scope_type: ScopeType, scope_id: UUID) -> Scope:
    scope = await find_scope(session, scope_type, scope_id)
    if scope is None or not can_access_scope(user, scope):
        raise NotFoundError(SCOPE_NOUNS[scope_type])
    return scope


async def list_accessible_scopes(session: AsyncSession, user: User) -> list[Scope]:
    return [scope for scope in await list_scopes(session, user.org_id) if can_access_scope(user, scope)]
