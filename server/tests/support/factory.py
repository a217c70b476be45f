from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from floorturn.auth.passwords import LOW_COST
from floorturn.models import AuthSession, BoardRules, Organization, Region, RepStatus, Role, User
from floorturn.stores.defaults import add_store_with_defaults
from tests.support.api_user import ApiUser
from tests.support.floor import Floor

PASSWORD = "a password for tests"
PASSWORD_HASH = LOW_COST.hash(PASSWORD)


class Factory:
    """Inserts committed rows."""

    def __init__(self, context, client):
        self.context = context
        self.client = client

    async def insert_rows(self, *rows):
        async with self.context.session_factory.begin() as session:
            session.add_all(rows)

    async def create_organization(self, name="Summit Auto Group"):
        organization = Organization(name=name, created_at=self.context.clock())
        await self.insert_rows(organization)
        return organization

    async def create_region(self, organization, name="West"):
        region = Region(org_id=organization.id, name=name)
        await self.insert_rows(region)
        return region

    async def create_store(self, organization, name="Northgate Motors", timezone="America/Chicago", region=None):
        async with self.context.session_factory.begin() as session:
            return add_store_with_defaults(
                session,
                org_id=organization.id,
                region_id=region.id if region else None,
                name=name,
                timezone=timezone,
                now=self.context.clock(),
            )

    async def update_rules(self, store, **rules):
        async with self.context.session_factory.begin() as session:
            await session.execute(update(BoardRules).where(BoardRules.store_id == store.id).values(**rules))

    async def create_user(self, organization, role, name="Alex Doe", *, stores=(), regions=(), **columns):
        now = self.context.clock()
        user = User(
            org_id=organization.id,
            display_name=name,
            role=role,
            store_ids=[store.id for store in stores],
            region_ids=[region.id for region in regions],
            **{"auth_subject": uuid4().hex, "password_hash": PASSWORD_HASH, "must_change_password": False, **columns},
        )
        auth_session = AuthSession(user_id=user.id, refresh_token_hash=uuid4().hex, expires_at=now + timedelta(days=30))
        rep_stores = stores if role == Role.REP and not user.disabled else []
        statuses = [RepStatus(store_id=store.id, user_id=user.id, state_changed_at=now) for store in rep_stores]
        await self.insert_rows(user, auth_session, *statuses)
        return ApiUser(self.context, self.client, user, auth_session.id)

    async def create_floor(self, organization=None, rep_names="ABC", **store_options):
        organization = organization or await self.create_organization()
        store = await self.create_store(organization, **store_options)
        manager = await self.create_user(organization, Role.STORE_MANAGER, "Manager", stores=[store])
        reps = {name: await self.create_user(organization, Role.REP, name, stores=[store]) for name in rep_names}
        return Floor(organization, store, manager, reps)
