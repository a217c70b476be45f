from floorturn.models import Role
from tests.support.api_user import read_json


async def list_names(viewer, **params):
    return [user["display_name"] for user in read_json(await viewer.get("/users", params=params))["items"]]


async def test_admin_lists_only_their_organization_by_name(factory, admin):
    await factory.create_floor(rep_names="XY")

    assert await list_names(admin) == ["A", "Admin", "B", "C", "Manager"]


async def test_store_manager_lists_only_the_users_whose_stores_are_all_theirs(floor, factory):
    other_store = await factory.create_store(floor.organization, "Lakeside")
    await factory.create_user(floor.organization, Role.REP, "Shared", stores=[floor.store, other_store])
    await factory.create_user(floor.organization, Role.REP, "Unassigned")
    await factory.create_user(floor.organization, Role.DISPLAY, "TV", stores=[floor.store])

    assert await list_names(floor.manager) == ["A", "B", "C", "TV"]


async def test_search_matches_every_word_across_name_and_login(floor, factory, admin):
    await factory.create_user(floor.organization, Role.REP, "Maya Chen", auth_subject="north.7")
    await factory.create_user(floor.organization, Role.REP, "Maya Diaz", auth_subject="south.7")

    assert await list_names(admin, search="MAYA north") == ["Maya Chen"]


async def test_search_treats_a_percent_sign_as_text(admin):
    assert await list_names(admin, search="%") == []


async def test_role_and_store_filters_combine(floor, factory, admin):
    await factory.create_floor(floor.organization, name="Lakeside")

    assert await list_names(admin, role="store_manager", store=floor.store_id) == ["Manager"]


async def test_pages_cover_users_with_equal_names_once(floor, factory, admin):
    for _ in range(50):
        await factory.create_user(floor.organization, Role.REP, "Same Name")

    first_page = read_json(await admin.get("/users"))
    second_page = read_json(await admin.get("/users", params={"cursor": first_page["next_cursor"]}))

    assert len({user["id"] for user in first_page["items"] + second_page["items"]}) == 55
    assert (len(second_page["items"]), second_page["next_cursor"]) == (5, None)
