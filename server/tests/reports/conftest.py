import pytest

from floorturn.models import Role
from tests.support.report_fixtures import queue_consumer, smtp_sink

__all__ = ["queue_consumer", "smtp_sink"]


@pytest.fixture
async def admin(factory, floor):
    return await factory.create_user(floor.organization, Role.CORPORATE)
