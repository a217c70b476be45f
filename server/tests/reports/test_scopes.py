import pytest

from floorturn.models import Role
from tests.support.api_user import read_json
from tests.support.reports import build_report_params, update_report_settings


@pytest.fixture
async def region(factory, floor):
    region = await factory.create_region(floor.organization)
    await factory.create_store(floor.organization, "Valley Auto", "America/Los_Angeles", region)
    return region


@pytest.fixture
async def regional_manager(factory, floor, region):
    await factory.create_region(floor.organization, "East")
    return await factory.create_user(floor.organization, Role.REGIONAL, regions=[region])


async def list_scope_names(user):
    return [scope["name"] for scope in read_json(await user.get("/reports/scopes"))]


async def test_admin_has_every_scope_of_their_organization(factory, admin, region):
    await factory.create_floor(name="Another organization's store")

    assert await list_scope_names(admin) == ["Summit Auto Group", "West", "Northgate Motors", "Valley Auto"]


async def test_regional_manager_has_their_region_and_its_stores(regional_manager):
    assert await list_scope_names(regional_manager) == ["West", "Valley Auto"]


async def test_store_manager_has_only_their_store(floor, region):
    assert await list_scope_names(floor.manager) == ["Northgate Motors"]


async def test_organization_report_of_a_regional_manager_returns_404(floor, regional_manager):
    response = await regional_manager.get("/reports", params=build_report_params("org", floor.organization.id))

    assert response.status_code == 404


async def test_settings_of_a_region_are_saved(regional_manager, region):
    changes = {
        "report_recipients": ["owner@summit.example"],
        "daily_send_time": "06:30:00",
        "report_periods": ["month"],
        "report_sections": ["stores", "reps"],
    }

    await update_report_settings(regional_manager, "region", region.id, **changes)

    assert changes.items() <= read_json(await update_report_settings(regional_manager, "region", region.id)).items()


async def test_send_time_of_the_organization_is_in_its_westernmost_zone(floor, admin, region):
    settings = read_json(await update_report_settings(admin, "org", floor.organization.id))

    assert settings["timezone"] == "America/Los_Angeles"


async def test_invalid_recipient_returns_422_with_its_index(floor):
    recipients = ["owner@summit.example", "owner@summit.example\r\nBcc: other@summit.example"]

    response = await update_report_settings(floor.manager, "store", floor.store_id, report_recipients=recipients)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["report_recipients.1"])
