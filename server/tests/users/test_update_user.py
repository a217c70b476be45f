import asyncio

import pytest
from psycopg import AsyncConnection

from floorturn.models import Role
from tests.support.api_user import read_json
from tests.support.factory import PASSWORD


async def update_user(actor, user, **fields):
    return await actor.patch(f"/users/{user.id}", fields)


async def list_rep_names(floor):
    return [rep["display_name"] for rep in (await floor.get_board())["reps"]]


async def test_disabling_a_rep_with_a_pending_up_moves_the_up_to_the_next_rep(floor):
    await floor.check_in("A", "B")
    up = await floor.log_customer()

    read_json(await update_user(floor.manager, floor.reps["A"], disabled=True))

    assert (await floor.get_up(up))["assigned_rep_id"] == floor.reps["B"].id
    assert await floor.get_queue() == ["B"]


async def test_disabling_that_races_a_check_in_leaves_the_rep_out_of_the_queue(floor):
    rep = floor.reps["A"]

    _, response = await asyncio.gather(
        rep.post("/queue/check-in", {"store_id": floor.store_id}), update_user(floor.manager, rep, disabled=True)
    )

    assert (response.status_code, await floor.get_queue()) == (200, [])


@pytest.mark.parametrize("fields", [{"disabled": True}, {"role": "display"}, {"store_ids": []}])
async def test_access_change_is_published_to_every_process(floor, admin, database_url, fields):
    async with await AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute("LISTEN access_changed")

        read_json(await update_user(admin, floor.reps["A"], **fields))

        payloads = [notification.payload async for notification in connection.notifies(timeout=10, stop_after=1)]
    assert payloads == [floor.reps["A"].id]


async def test_disabled_users_next_request_returns_401(floor):
    read_json(await update_user(floor.manager, floor.reps["A"], disabled=True))

    assert (await floor.reps["A"].get("/users/me")).status_code == 401


async def test_enabling_a_user_again_does_not_restore_their_sessions(floor):
    read_json(await update_user(floor.manager, floor.reps["A"], disabled=True))

    read_json(await update_user(floor.manager, floor.reps["A"], disabled=False))

    assert (await floor.reps["A"].get("/users/me")).status_code == 401


async def test_rep_disabled_with_a_customer_returns_off_with_the_outcome_pending(floor):
    await floor.check_in("A")
    await floor.accept_up(await floor.log_customer())
    read_json(await update_user(floor.manager, floor.reps["A"], disabled=True))

    read_json(await update_user(floor.manager, floor.reps["A"], disabled=False))

    rep = await floor.get_rep("A")
    assert (rep["state"], rep["pending_outcome_count"]) == ("off", 1)


async def test_moving_a_rep_to_another_store_updates_both_boards(floor, factory, admin):
    other_floor = await factory.create_floor(floor.organization, rep_names="", name="Lakeside")
    await floor.check_in("A")

    read_json(await update_user(admin, floor.reps["A"], store_ids=[other_floor.store_id]))

    assert (await list_rep_names(floor), await list_rep_names(other_floor)) == (["B", "C"], ["A"])


async def test_adding_a_store_keeps_the_reps_position(floor, factory, admin):
    other_store = await factory.create_store(floor.organization, "Lakeside")
    await floor.check_in("A", "B")

    read_json(await update_user(admin, floor.reps["A"], store_ids=[floor.store_id, str(other_store.id)]))

    assert await floor.get_queue() == ["A", "B"]


async def test_promoting_a_rep_takes_them_off_the_board(floor, admin):
    await floor.check_in("A")

    read_json(await update_user(admin, floor.reps["A"], role="store_manager"))

    assert await list_rep_names(floor) == ["B", "C"]


async def test_role_change_drops_assignments_that_the_role_does_not_use(floor, admin):
    assert read_json(await update_user(admin, floor.reps["A"], role="corporate"))["store_ids"] == []


async def test_renaming_a_rep_increments_the_board_version(floor):
    version = (await floor.get_board())["version"]

    read_json(await update_user(floor.manager, floor.reps["A"], display_name="Ana"))

    assert (await floor.get_board())["version"] == version + 1


async def test_changing_the_login_to_one_in_use_is_a_field_error_and_saves_nothing(floor):
    taken_login = floor.reps["B"].user.auth_subject

    response = await update_user(floor.manager, floor.reps["A"], auth_subject=taken_login, display_name="Ana")

    assert list(response.json()["fields"]) == ["auth_subject"]
    assert await list_rep_names(floor) == ["A", "B", "C"]


async def test_null_email_removes_the_address(floor):
    read_json(await update_user(floor.manager, floor.reps["A"], email="ana@example.com"))

    assert read_json(await update_user(floor.manager, floor.reps["A"], email=None))["email"] is None


async def test_store_manager_cannot_edit_a_rep_shared_with_another_store(floor, factory):
    other_store = await factory.create_store(floor.organization, "Lakeside")
    shared_rep = await factory.create_user(floor.organization, Role.REP, stores=[floor.store, other_store])

    assert (await update_user(floor.manager, shared_rep, disabled=True)).status_code == 404


async def test_store_manager_cannot_edit_a_manager(floor):
    assert (await update_user(floor.manager, floor.manager, display_name="Boss")).status_code == 404


async def test_store_manager_cannot_promote_a_rep(floor):
    assert (await update_user(floor.manager, floor.reps["A"], role="store_manager")).status_code == 403


async def test_store_manager_cannot_move_a_rep_to_another_managers_store(factory, floor):
    other_store = await factory.create_store(floor.organization, "Southgate")

    assert (await update_user(floor.manager, floor.reps["A"], store_ids=[str(other_store.id)])).status_code == 404


async def test_admin_cannot_assign_another_organizations_region(factory, floor, admin):
    region = await factory.create_region(await factory.create_organization())

    assert (await update_user(admin, floor.manager, role="regional", region_ids=[str(region.id)])).status_code == 404


async def test_store_manager_cannot_leave_a_rep_without_a_store(floor):
    assert (await update_user(floor.manager, floor.reps["A"], store_ids=[])).status_code == 422


async def test_admin_removes_a_rep_from_their_only_store(floor, admin):
    read_json(await update_user(admin, floor.reps["A"], store_ids=[]))

    assert await list_rep_names(floor) == ["B", "C"]


@pytest.mark.parametrize("fields", [{"disabled": True}, {"role": "store_manager"}])
async def test_last_active_admin_cannot_be_disabled_or_demoted(floor, factory, admin, fields):
    await factory.create_user(floor.organization, Role.CORPORATE, disabled=True)

    response = await update_user(admin, admin, store_ids=[floor.store_id], **fields)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_admins_who_all_demote_themselves_at_once_leave_one_admin(floor, factory):
    admins = [await factory.create_user(floor.organization, Role.CORPORATE) for _ in range(4)]

    responses = await asyncio.gather(*(update_user(admin, admin, disabled=True) for admin in admins))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


async def test_password_reset_replaces_the_password_with_a_temporary_one(floor, client):
    user = read_json(await floor.manager.post(f"/users/{floor.reps['A'].id}/reset-password"))

    old_response = await client.post("/auth/login", json={"auth_subject": user["auth_subject"], "password": PASSWORD})
    new_credentials = {"auth_subject": user["auth_subject"], "password": user["temporary_password"]}
    session = read_json(await client.post("/auth/login", json=new_credentials))

    assert (old_response.status_code, session["user"]["must_change_password"]) == (403, True)


async def test_password_reset_ends_the_users_sessions(floor):
    read_json(await floor.manager.post(f"/users/{floor.reps['A'].id}/reset-password"))

    assert (await floor.reps["A"].get("/users/me")).status_code == 401


async def test_admin_cannot_reset_their_own_password(admin):
    assert (await admin.post(f"/users/{admin.id}/reset-password")).status_code == 409
