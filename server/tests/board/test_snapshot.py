from floorturn.board.jobs import expire_deadlines
from tests.support.api_user import read_json


async def get_idle_threshold(floor, name):
    return (await floor.get_rep(name))["idle_threshold_at"]


async def test_customers_ahead_counts_only_eligible_reps(factory):
    floor = await factory.create_floor(rep_names="ABCDE")
    await floor.check_in("A")
    await floor.create_finished_up()
    await floor.take_break("A")
    await floor.check_in(*"ABCDE")
    await floor.accept_up(await floor.log_appointment("C"))

    board = await floor.get_board()

    assert [rep["customers_ahead_count"] for rep in board["reps"]] == [0, 0, 1, 1, 2]
    assert board["next_rep_id"] == floor.reps["B"].id


async def test_position_of_a_rep_with_an_appointment_is_shown_as_held(floor):
    await floor.check_in("A", "B")

    await floor.accept_up(await floor.log_appointment("A"))

    assert [rep["is_turn_held"] for rep in (await floor.get_board())["reps"]] == [True, False, False]


async def test_rep_who_checks_in_with_a_pending_outcome_is_shown_as_blocked(floor):
    await floor.check_in("A")
    up = await floor.create_finished_up()
    await floor.check_out("A")
    await floor.check_in("A")

    board = await floor.get_board(floor.reps["A"])

    assert (board["reps"][0]["queue_position"], board["reps"][0]["is_blocked"]) == (1, True)
    assert board["pending_outcomes"] == [up]


async def test_up_needs_a_manager_from_the_last_skip_until_it_is_offered_again(floor, clock, context):
    await floor.check_in("A")
    up = await floor.log_customer()
    clock.advance(seconds=60)
    await expire_deadlines(context)

    [waiting_up] = (await floor.get_board())["ups"]
    offered_up = read_json(await floor.manager.post(f"/ups/{up['id']}/offer-again"))

    assert (waiting_up["needs_manager"], offered_up["needs_manager"]) == (True, False)


async def test_idle_threshold_is_idle_alert_min_after_check_in(floor):
    await floor.update_rules(idle_alert_min=45)

    await floor.check_in("A")

    assert await get_idle_threshold(floor, "A") == "2027-01-13T16:45:00Z"


async def test_last_up_at_is_set_on_accept(floor, clock):
    await floor.check_in("A")
    up = await floor.log_customer()
    clock.advance(seconds=10)

    await floor.accept_up(up)

    assert (await floor.get_rep("A"))["last_up_at"] == "2027-01-13T16:00:10Z"


async def test_idle_time_counts_from_the_finish(floor, clock):
    await floor.check_in("A")
    up = await floor.accept_up(await floor.log_customer())
    clock.advance(minutes=30)
    up = await floor.finish_up(up)
    clock.advance(minutes=5)

    await floor.submit_outcome(up)

    assert await get_idle_threshold(floor, "A") == "2027-01-13T18:30:00Z"


async def test_check_in_from_off_resets_the_idle_time(floor, clock):
    await floor.check_in("A")
    await floor.complete_visit()
    await floor.check_out("A")
    clock.advance(hours=1)

    await floor.check_in("A")

    assert await get_idle_threshold(floor, "A") == "2027-01-13T19:00:00Z"


async def test_return_from_break_does_not_reset_the_idle_time(floor, clock):
    await floor.check_in("A")
    await floor.take_break("A")
    clock.advance(hours=1)

    await floor.check_in("A")

    assert await get_idle_threshold(floor, "A") == "2027-01-13T18:00:00Z"


async def test_skip_does_not_reset_the_idle_time(floor, clock, context):
    await floor.check_in("A")
    clock.advance(hours=1)
    await floor.log_customer()
    clock.advance(seconds=60)

    await expire_deadlines(context)

    assert await get_idle_threshold(floor, "A") == "2027-01-13T18:00:00Z"


async def test_rep_who_is_not_available_has_no_idle_threshold(floor):
    await floor.check_in("A", "B")
    await floor.take_break("A")
    await floor.accept_up(await floor.log_appointment("B"))

    assert [rep["idle_threshold_at"] for rep in (await floor.get_board())["reps"]] == [None, None, None]


async def test_notice_goes_to_the_reps_whom_a_reorder_moved(floor):
    await floor.check_in("A", "B", "C")
    read_json(await floor.request_reorder("BAC"))

    notice_ids = [(await floor.get_board(rep))["notice_event_id"] for rep in floor.reps.values()]

    event_id = (await floor.find_event("reorder"))["id"]
    assert notice_ids == [event_id, event_id, None]
