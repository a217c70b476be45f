import pytest

from floorturn.models import Role
from tests.support.api_user import read_error, read_json
from tests.support.floor import build_outcome


async def test_customer_is_saved_as_traffic_when_no_rep_is_on_the_floor(floor):
    await floor.log_customer()

    board = await floor.get_board()

    assert [(up["state"], up["created_at"]) for up in board["ups"]] == [("unassigned", "2027-01-13T16:00:00Z")]
    assert board["results"]["traffic_count"] == 1


async def test_waiting_ups_are_assigned_in_order_of_arrival(floor, clock):
    for label in ("first", "second", "third", "fourth"):
        await floor.log_customer(customer_label=label)
        clock.advance(seconds=1)

    await floor.check_in("A", "B", "C")

    ups = (await floor.get_board())["ups"]
    assignments = [(up["customer_label"], floor.get_rep_name(up["assigned_rep_id"])) for up in ups]
    assert assignments == [("first", "A"), ("second", "B"), ("third", "C"), ("fourth", None)]


async def test_retry_with_the_same_id_returns_the_same_up(floor):
    await floor.check_in("A", "B")
    up = await floor.log_customer()

    assert await floor.log_customer(id=up["id"]) == up
    assert (await floor.get_rep("B"))["state"] == "available"


async def test_retry_after_the_visit_has_ended_creates_no_up(floor):
    await floor.check_in("A")
    up = await floor.complete_visit()

    assert await floor.log_customer(id=up["id"]) == up


async def test_id_of_another_stores_up_returns_409(floor, factory):
    other_up = await (await factory.create_floor()).log_customer()

    response = await floor.manager.post("/ups", floor.build_up_request(id=other_up["id"]))

    assert read_error(response) == (409, "up_id_in_use")


@pytest.mark.parametrize(
    ("visit_type", "field_name"),
    [("appointment", None), ("walk_in", "requested_rep_id"), ("walk_in", "original_up_id")],
)
async def test_field_that_does_not_fit_the_visit_type_returns_422(floor, visit_type, field_name):
    fields = {field_name: floor.reps["A"].id} if field_name else {}

    response = await floor.manager.post("/ups", floor.build_up_request(visit_type, **fields))

    assert response.status_code == 422


@pytest.mark.parametrize(("role", "disabled"), [(Role.REP, True), (Role.STORE_MANAGER, False)])
async def test_appointment_requires_an_enabled_rep(floor, factory, role, disabled):
    user = await factory.create_user(floor.organization, role, stores=[floor.store], disabled=disabled)

    response = await floor.manager.post("/ups", floor.build_up_request("appointment", requested_rep_id=user.id))

    assert response.status_code == 404


async def test_response_to_a_waiting_appointment_names_its_rep(floor):
    up = await floor.log_appointment("B")

    assert (up["state"], up["reserved_rep_id"]) == ("unassigned", floor.reps["B"].id)


async def test_waiting_appointment_can_be_sent_to_rotation(floor):
    await floor.check_in("A")
    up = await floor.log_appointment("B")

    up = read_json(await floor.manager.post(f"/ups/{up['id']}/send-to-rotation"))

    assert up["assigned_rep_id"] == floor.reps["A"].id


async def test_appointment_of_a_disabled_rep_enters_rotation(floor):
    await floor.check_in("A")
    up = await floor.log_appointment("B")

    read_json(await floor.manager.patch(f"/users/{floor.reps['B'].id}", {"disabled": True}))

    assert (await floor.get_up(up))["assigned_rep_id"] == floor.reps["A"].id


async def test_be_back_inherits_the_customer_label(floor):
    await floor.check_in("A")
    original_up = await floor.complete_visit(customer_label="The Okafors")

    up = await floor.log_customer("be_back", original_up_id=original_up["id"])

    assert up["customer_label"] == "The Okafors"


async def test_accept_after_the_deadline_returns_409(floor, clock):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    clock.advance(seconds=60)

    assert read_error(await floor.reps["A"].post(f"/ups/{up['id']}/accept")) == (409, "up_not_assigned")


async def test_accept_of_a_cancelled_up_returns_409(floor):
    await floor.check_in("A")
    up = await floor.cancel_up(await floor.log_customer())

    assert read_error(await floor.reps["A"].post(f"/ups/{up['id']}/accept")) == (409, "up_cancelled")


async def test_accept_of_a_reassigned_up_returns_409(floor):
    await floor.check_in("A", "B")
    up = await floor.reassign_up(await floor.log_customer(), "B")

    assert read_error(await floor.reps["A"].post(f"/ups/{up['id']}/accept")) == (409, "up_not_assigned")


async def test_managers_accept_for_a_rep_who_no_longer_has_the_up_returns_409(floor):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    await floor.take_break("A")

    response = await floor.manager.post(f"/ups/{up['id']}/accept", {"rep_id": floor.reps["A"].id})

    assert read_error(response) == (409, "up_not_assigned")


@pytest.mark.parametrize("step", ["accept", "finish", "outcome"])
async def test_repeated_step_succeeds_and_changes_nothing(floor, clock, step):
    await floor.check_in("A")
    up = await floor.accept_up(await floor.log_customer())
    if step != "accept":
        up = await floor.finish_up(up)
    if step == "outcome":
        up = await floor.submit_outcome(up)
    board = await floor.get_board()
    clock.advance(seconds=5)

    response = await floor.reps["A"].post(f"/ups/{up['id']}/{step}", build_outcome(up) if step == "outcome" else None)

    assert read_json(response) == up
    assert await floor.get_board() == board


@pytest.mark.parametrize("action", ["cancel", "reassign"])
async def test_cancel_and_reassign_require_a_reason(floor, action):
    up = await floor.log_customer()

    response = await floor.manager.post(f"/ups/{up['id']}/{action}", {"reason": "no"})

    assert response.json()["fields"]["reason"] == "Use 3 or more characters."


async def test_unserved_up_counts_as_traffic_and_a_cancelled_up_does_not(floor):
    unserved_up = await floor.log_customer()
    read_json(await floor.manager.post(f"/ups/{unserved_up['id']}/mark-unserved"))
    await floor.cancel_up(await floor.log_customer("be_back"))

    board = await floor.get_board()

    assert board["visit_type_counts"] == {"walk_in": 1, "be_back": 0, "appointment": 0}
    assert board["ups"] == []


async def test_reps_note_is_saved_beside_the_managers(floor):
    await floor.check_in("A")
    up = await floor.accept_up(await floor.log_customer(customer_label="Dana", note="Red jacket"))

    read_json(await floor.reps["A"].patch(f"/ups/{up['id']}", {"rep_note": "Needs a tow hitch"}))

    up = await floor.get_up(up)
    assert (up["customer_label"], up["note"], up["rep_note"]) == ("Dana", "Red jacket", "Needs a tow hitch")
