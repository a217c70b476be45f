import asyncio

import pytest

from tests.support.api_user import read_json


def build_body(floor, **fields):
    return {"auth_subject": "maya", "display_name": "Maya Chen", "role": "rep", "store_ids": [floor.store_id], **fields}


async def test_new_user_signs_in_with_the_temporary_password_and_must_change_it(floor, client):
    user = read_json(await floor.manager.post("/users", build_body(floor, auth_subject=" Maya@Example.com ")))

    credentials = {"auth_subject": "maya@example.com", "password": user["temporary_password"]}
    session = read_json(await client.post("/auth/login", json=credentials))

    assert (session["user"]["id"], session["user"]["must_change_password"]) == (user["id"], True)


async def test_new_rep_is_on_the_board_and_off(floor):
    read_json(await floor.manager.post("/users", build_body(floor)))

    assert (await floor.get_rep("Maya Chen"))["state"] == "off"


async def test_store_manager_creates_a_display_that_is_not_on_the_board(floor):
    read_json(await floor.manager.post("/users", build_body(floor, role="display")))

    assert [rep["display_name"] for rep in (await floor.get_board())["reps"]] == ["A", "B", "C"]


@pytest.mark.parametrize("role", ["store_manager", "regional", "corporate"])
async def test_store_manager_cannot_create_a_manager(floor, role):
    response = await floor.manager.post("/users", build_body(floor, role=role))

    assert response.status_code == 403


async def test_store_outside_the_managers_scope_returns_404(floor, factory):
    other_store = await factory.create_store(floor.organization, "Lakeside")

    response = await floor.manager.post("/users", build_body(floor, store_ids=[floor.store_id, str(other_store.id)]))

    assert response.status_code == 404


async def test_region_of_another_organization_returns_404(floor, factory, admin):
    region = await factory.create_region(await factory.create_organization())

    response = await admin.post("/users", build_body(floor, role="regional", region_ids=[str(region.id)]))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("role", "field"), [("rep", "store_ids"), ("display", "store_ids"), ("regional", "region_ids")]
)
async def test_role_without_its_assignment_is_a_field_error(floor, admin, role, field):
    response = await admin.post("/users", build_body(floor, role=role, store_ids=[]))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_display_with_two_stores_is_a_field_error(floor, factory, admin):
    store_ids = [floor.store_id, str((await factory.create_store(floor.organization, "Lakeside")).id)]

    response = await admin.post("/users", build_body(floor, role="display", store_ids=store_ids))

    assert response.json()["fields"] == {"store_ids": "A floor display shows one store."}


async def test_empty_email_is_stored_as_null(floor):
    assert read_json(await floor.manager.post("/users", build_body(floor, email="")))["email"] is None


async def test_login_in_use_in_another_letter_case_is_a_field_error(floor):
    read_json(await floor.manager.post("/users", build_body(floor)))

    response = await floor.manager.post("/users", build_body(floor, auth_subject="MAYA"))

    assert response.status_code == 422
    assert response.json()["fields"] == {"auth_subject": "This login is already in use. Choose another."}


async def test_two_organizations_racing_for_one_login_get_one_user_and_one_field_error(floor, factory):
    floors = [floor, await factory.create_floor()]

    responses = await asyncio.gather(*(each.manager.post("/users", build_body(each)) for each in floors))

    assert sorted(response.status_code for response in responses) == [200, 422]
