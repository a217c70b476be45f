import pytest

from floorturn.models import Role
from tests.support.api_user import read_error, read_json
from tests.support.factory import PASSWORD


async def test_signing_in_and_out_keeps_the_position(floor, client):
    await floor.check_in("A", "B")
    credentials = {"auth_subject": floor.reps["A"].user.auth_subject, "password": PASSWORD}

    session = read_json(await client.post("/auth/login", json=credentials))
    response = await client.post("/auth/logout", json={"refresh_token": session["refresh_token"]})

    assert response.status_code == 204
    assert await floor.get_queue() == ["A", "B"]


@pytest.mark.parametrize(
    ("path", "expected_result"),
    [
        ("check-in", (409, "checked_in_elsewhere")),
        ("break", (409, "checked_in_elsewhere")),
        ("check-out", (200, None)),
    ],
)
async def test_rep_is_checked_in_at_one_store_at_a_time(floor, factory, path, expected_result):
    other_store = await factory.create_store(floor.organization, "Southgate")
    rep = await factory.create_user(floor.organization, Role.REP, stores=[floor.store, other_store])
    read_json(await rep.post("/queue/check-in", {"store_id": floor.store_id}))
    read_json(await rep.post(f"/queue/{path}", {"store_id": floor.store_id}))

    response = await rep.post("/queue/check-in", {"store_id": str(other_store.id)})

    assert read_error(response) == expected_result


async def test_manager_checks_in_a_rep_and_the_event_names_the_manager(floor):
    read_json(await floor.manager.post("/queue/check-in", {"store_id": floor.store_id, "rep_id": floor.reps["B"].id}))

    event = await floor.find_event("check_in")

    assert (event["actor_name"], event["rep_name"]) == ("Manager", "B")


async def test_manager_cannot_join_the_queue(floor):
    response = await floor.manager.post("/queue/check-in", {"store_id": floor.store_id})

    assert response.status_code == 403


async def test_rep_cannot_check_out_another_rep(floor):
    await floor.check_in("A", "B")
    body = {"store_id": floor.store_id, "rep_id": floor.reps["A"].id}

    response = await floor.reps["B"].post("/queue/check-out", body)

    assert response.status_code == 403


async def test_reorder_is_saved(floor):
    await floor.check_in("A", "B", "C")

    read_json(await floor.request_reorder("CBA"))

    assert await floor.get_queue() == ["C", "B", "A"]


async def test_reorder_after_the_members_changed_returns_409(floor):
    await floor.check_in("A", "B", "C")

    assert read_error(await floor.request_reorder("BA")) == (409, "queue_changed")


@pytest.mark.parametrize(
    ("reason", "expected_status"),
    [("ab", 422), ("  ab  ", 422), ("abc", 200), (f" {'x' * 200} ", 200), ("x" * 201, 422), (None, 422)],
    ids=["2", "2 after trimming", "3", "200 after trimming", "201", "null"],
)
async def test_reorder_reason_has_3_to_200_characters_after_trimming(floor, reason, expected_status):
    await floor.check_in("A", "B")

    assert (await floor.request_reorder("BA", reason)).status_code == expected_status


async def test_removal_requires_a_reason(floor):
    body = {"store_id": floor.store_id, "rep_id": floor.reps["A"].id, "reason": " x "}

    response = await floor.manager.post("/queue/remove", body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["reason"])
