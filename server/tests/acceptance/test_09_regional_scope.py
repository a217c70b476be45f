from floorturn.models import Role
from tests.support.api_user import read_json


async def test_regional_manager_lists_only_their_regions_stores(factory):
    organization = await factory.create_organization()
    region = await factory.create_region(organization, "R")
    await factory.create_store(organization, "R1", region=region)
    await factory.create_store(organization, "R2", region=region)
    await factory.create_store(organization, "S1", region=await factory.create_region(organization, "S"))
    await factory.create_store(organization, "No region")
    regional = await factory.create_user(organization, Role.REGIONAL, regions=[region])

    stores = read_json(await regional.get("/stores"))

    assert [store["name"] for store in stores] == ["R1", "R2"]
