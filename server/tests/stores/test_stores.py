import pytest

from floorturn.models import Role
from tests.support.api_user import read_json


async def test_new_store_is_listed_with_its_region(admin):
    region = read_json(await admin.post("/regions", {"name": "East"}))

    store = read_json(await admin.post("/stores", {"name": "Bay", "timezone": "UTC", "region_id": region["id"]}))

    assert store["region_name"] == "East"
    assert store in read_json(await admin.get("/stores"))


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "CST", "localtime", "../zones", ""])
async def test_unknown_timezone_is_a_field_error(admin, timezone):
    response = await admin.post("/stores", {"name": "Bay", "timezone": timezone})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["timezone"])


async def test_timezone_list_describes_each_zone(admin):
    timezones = read_json(await admin.get("/timezones"))

    assert {"name": "America/Chicago", "country": "United States", "area": "Central (most areas)"} in timezones


async def test_region_of_another_organization_returns_404(floor, factory, admin):
    region = await factory.create_region(await factory.create_organization())

    assert (await admin.patch(f"/stores/{floor.store_id}", {"region_id": str(region.id)})).status_code == 404


async def test_renaming_a_store_keeps_its_region(floor, factory, admin):
    region = await factory.create_region(floor.organization, "West")
    store = await factory.create_store(floor.organization, region=region)

    renamed_store = read_json(await admin.patch(f"/stores/{store.id}", {"name": "Bay"}))

    assert (renamed_store["name"], renamed_store["region_name"]) == ("Bay", "West")


async def test_store_taken_out_of_a_region_leaves_the_regional_managers_scope(floor, factory, admin):
    region = await factory.create_region(floor.organization)
    store = await factory.create_store(floor.organization, region=region)
    regional = await factory.create_user(floor.organization, Role.REGIONAL, regions=[region])

    read_json(await admin.patch(f"/stores/{store.id}", {"region_id": None}))

    assert read_json(await regional.get("/stores")) == []


async def test_deactivation_checks_everyone_out_and_closes_the_pending_up(floor, admin):
    await floor.check_in("A", "B")
    up = await floor.log_customer()

    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": False}))

    assert (await floor.get_queue(), (await floor.get_up(up))["state"]) == ([], "unserved")


async def test_deactivated_store_refuses_check_in(floor, admin):
    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": False}))

    assert (await floor.reps["A"].post("/queue/check-in", {"store_id": floor.store_id})).status_code == 409


async def test_reactivated_store_accepts_check_in(floor, admin):
    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": False}))
    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": True}))

    await floor.check_in("A")

    assert await floor.get_queue() == ["A"]


async def test_renamed_region_is_listed_under_its_new_name(floor, factory, admin):
    region = await factory.create_region(floor.organization, "West")

    read_json(await admin.patch(f"/regions/{region.id}", {"name": "Pacific"}))

    assert read_json(await admin.get("/regions")) == [{"id": str(region.id), "name": "Pacific"}]


async def test_regional_manager_lists_only_their_regions(floor, factory):
    region = await factory.create_region(floor.organization, "West")
    await factory.create_region(floor.organization, "East")
    regional = await factory.create_user(floor.organization, Role.REGIONAL, regions=[region])

    assert [region["name"] for region in read_json(await regional.get("/regions"))] == ["West"]
