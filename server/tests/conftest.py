import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.fake_push_gateway import FakePushGateway
from dev.settings import DevSettings
from floorturn.auth.passwords import LOW_COST, PasswordHasher
from floorturn.database import apply_migrations
from floorturn.main import create_app
from floorturn.models import Base, Role
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tests.support.factory import Factory

DELETE_ALL_ROWS = text("; ".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)))


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test process, on the server that DATABASE_URL names."""
    with create_temporary_database(DevSettings().database_url) as url:
        apply_migrations(url)
        yield url


@pytest.fixture
def empty_database_url(database_url):
    with create_temporary_database(database_url) as url:
        yield url


@pytest.fixture
def settings(database_url):
    return DevSettings(database_url=database_url)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
async def app(settings, clock, push_gateway):
    app = create_app(settings, clock=clock, push_gateway=push_gateway, password_hasher=PasswordHasher(LOW_COST))
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.context.session_factory.begin() as session:
            await session.execute(DELETE_ALL_ROWS)


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    """A client without a token."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
def factory(context, client):
    return Factory(context, client)


@pytest.fixture
async def floor(factory):
    """A store in America/Chicago with default rules, a manager, and the reps A, B and C, who are all off."""
    return await factory.create_floor()


@pytest.fixture
async def admin(factory, floor):
    """The corporate admin of `floor`'s organization."""
    return await factory.create_user(floor.organization, Role.CORPORATE, "Admin")
