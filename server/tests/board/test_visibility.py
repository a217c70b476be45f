"""What each role receives from the board, the events, the ups and the results."""

import pytest

from floorturn.board.jobs import expire_deadlines
from floorturn.models import Role
from tests.support.api_user import read_json
from tests.support.floor import build_outcome

PRIVATE_FIELDS = {"customer_label": "Private label", "note": "Private note"}


@pytest.fixture
async def sold_up(floor):
    """A's sale. A also has a pending outcome, a pending up and a waiting appointment. B is first in the queue."""
    await floor.update_rules(block_on_pending_outcome=False)
    await floor.check_in("A", "B")
    sold_up = await floor.complete_visit(result="Sold", **PRIVATE_FIELDS)
    finished_up = await floor.finish_up(await floor.accept_up(await floor.log_appointment("A", **PRIVATE_FIELDS)))
    read_json(await floor.reps["A"].post(f"/ups/{finished_up['id']}/defer-outcome"))
    await floor.log_appointment("A", **PRIVATE_FIELDS)
    await floor.log_appointment("A", **PRIVATE_FIELDS)
    return sold_up


@pytest.fixture
async def regional_floor(factory):
    """Returns a floor with one sale by A, and the manager of its region."""
    organization = await factory.create_organization()
    region = await factory.create_region(organization)
    floor = await factory.create_floor(organization, region=region)
    await floor.check_in("A")
    await floor.complete_visit(result="Sold", customer_label="Dana")
    return floor, await factory.create_user(organization, Role.REGIONAL, regions=[region])


def list_read_urls(floor, up):
    paths = ["/board", "/queue/events", "/ups", f"/reps/{floor.reps['A'].id}/results"]
    return [f"{path}?store={floor.store_id}" for path in paths] + [f"/ups/{up['id']}"]


async def list_statuses(viewer, urls):
    return [(await viewer.get(url)).status_code for url in urls]


async def test_reps_board_has_their_own_and_their_reserved_ups(floor, sold_up):
    board = await floor.get_board(floor.reps["A"])

    assert sorted(up["state"] for up in board["ups"]) == ["pending", "unassigned"]
    assert (len(board["pending_outcomes"]), board["results"]["sold_count"]) == (1, 1)


async def test_reps_board_has_the_queue_and_nothing_of_another_reps_customers(floor, sold_up):
    board = await floor.get_board(floor.reps["B"])

    assert [rep["display_name"] for rep in board["reps"]] == ["B", "A", "C"]
    assert (board["ups"], board["pending_outcomes"], board["results"]["sold_count"]) == ([], [], 0)


async def test_rep_lists_only_the_events_that_concern_or_moved_them(floor, sold_up):
    events = await floor.list_events(floor.reps["B"])

    assert [(event["kind"], event["rep_name"]) for event in events] == [("accept", "A"), ("check_in", "B")]


async def test_event_of_another_rep_has_no_label_or_result(floor, sold_up):
    event = await floor.find_event("accept", floor.reps["B"])

    assert (event["up_id"], event["customer_label"], event["is_sold"]) == (None, None, None)


async def test_rep_who_was_moved_back_reads_the_reason(floor):
    await floor.check_in("A", "B", "C")
    read_json(await floor.request_reorder("CAB", "Was here first"))

    event = await floor.find_event("reorder", floor.reps["A"])

    assert (event["reason"], event["viewer_position_before"], event["viewer_position_after"]) == (
        "Was here first",
        1,
        2,
    )


async def test_rep_cannot_list_another_reps_ups(floor, sold_up):
    assert await floor.list_ups(floor.reps["B"], rep_id=floor.reps["A"].id) == []


async def test_rep_cannot_read_another_reps_results_or_up(floor, sold_up):
    assert await list_statuses(floor.reps["B"], list_read_urls(floor, sold_up)[-2:]) == [404, 404]


async def test_rep_reads_their_own_results_and_up(floor, sold_up):
    assert await list_statuses(floor.reps["A"], list_read_urls(floor, sold_up)) == [200] * 5


async def test_rep_cannot_accept_an_up_that_was_never_offered_to_them(floor):
    await floor.check_in("A", "B")
    up = await floor.log_customer()

    assert (await floor.reps["B"].post(f"/ups/{up['id']}/accept")).status_code == 404


async def test_skipped_rep_cannot_read_or_change_the_next_reps_visit(floor, clock, context):
    await floor.check_in("A", "B")
    up = await floor.log_customer(**PRIVATE_FIELDS)
    clock.advance(seconds=60)
    await expire_deadlines(context)
    up = await floor.finish_up(await floor.accept_up(await floor.get_up(up)))
    skipped_rep, url = floor.reps["A"], f"/ups/{up['id']}"

    responses = [
        await skipped_rep.get(url),
        await skipped_rep.patch(url, {}),
        *[await skipped_rep.post(f"{url}/{step}") for step in ("accept", "finish", "defer-outcome")],
        await skipped_rep.post(f"{url}/outcome", build_outcome(up)),
    ]

    assert [response.status_code for response in responses] == [404, 409, 409, 409, 409, 409]
    assert (await floor.find_event("skip", skipped_rep))["customer_label"] is None


async def test_displays_board_has_the_queue_and_no_customers_or_results(floor, factory, sold_up):
    display = await factory.create_user(floor.organization, Role.DISPLAY, stores=[floor.store])

    board = await floor.get_board(display)

    assert (board["next_rep_id"], board["waiting_count"]) == (floor.reps["B"].id, 1)
    assert (board["ups"], board["pending_outcomes"], board["results"]) == ([], [], None)


async def test_display_reads_only_the_board(floor, factory):
    display = await factory.create_user(floor.organization, Role.DISPLAY, stores=[floor.store])

    assert await list_statuses(display, list_read_urls(floor, await floor.log_customer())) == [200, 403, 403, 403, 403]


async def test_regional_manager_reads_what_the_store_manager_reads(regional_floor):
    floor, regional_manager = regional_floor

    for url in list_read_urls(floor, await floor.log_customer(note="Red jacket")):
        assert read_json(await regional_manager.get(url)) == read_json(await floor.manager.get(url))


async def test_regional_manager_cannot_log_a_customer(regional_floor):
    floor, regional_manager = regional_floor

    assert (await regional_manager.post("/ups", floor.build_up_request())).status_code == 403


@pytest.mark.parametrize("role", [Role.REP, Role.STORE_MANAGER, Role.REGIONAL])
async def test_user_of_another_store_and_region_gets_404(floor, factory, role):
    region = await factory.create_region(floor.organization)
    store = await factory.create_store(floor.organization, "Southgate", region=region)
    viewer = await factory.create_user(floor.organization, role, stores=[store], regions=[region])

    assert await list_statuses(viewer, list_read_urls(floor, await floor.log_customer())) == [404] * 5


async def test_admin_of_another_organization_gets_404(floor, factory):
    admin = await factory.create_user(await factory.create_organization("Other"), Role.CORPORATE)

    assert await list_statuses(admin, list_read_urls(floor, await floor.log_customer())) == [404] * 5


async def test_manager_cannot_change_another_stores_board(floor, factory):
    other_manager = (await factory.create_floor(floor.organization, name="Southgate")).manager
    up = await floor.log_customer()

    responses = [
        await other_manager.post("/ups", floor.build_up_request()),
        await other_manager.post(f"/ups/{up['id']}/cancel", {"reason": "Not a customer"}),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_another_stores_id_in_a_body_gets_404(floor, factory):
    other_floor = await factory.create_floor(floor.organization, name="Southgate")
    await other_floor.check_in("A")
    other_rep_id, other_up = other_floor.reps["A"].id, await other_floor.log_customer()
    up = await floor.log_customer()
    requests = [
        ("/ups", floor.build_up_request("be_back", original_up_id=other_up["id"])),
        ("/ups", floor.build_up_request("appointment", requested_rep_id=other_rep_id)),
        (f"/ups/{up['id']}/reassign", {"rep_id": other_rep_id, "reason": "Is free"}),
        ("/queue/check-in", {"store_id": floor.store_id, "rep_id": other_rep_id}),
        ("/queue/remove", {"store_id": floor.store_id, "rep_id": other_rep_id, "reason": "Went home"}),
    ]

    assert [(await floor.manager.post(url, body)).status_code for url, body in requests] == [404] * 5
