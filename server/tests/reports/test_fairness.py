from floorturn.board.jobs import expire_deadlines, reset_boards_at_midnight
from tests.support.api_user import read_json
from tests.support.reports import get_store_report


async def get_fairness(floor, rep_name):
    fairness = (await get_store_report(floor))["store_details"]["fairness"]
    return next(rep for rep in fairness if rep["display_name"] == rep_name)


async def test_floor_time_omits_breaks(floor, clock):
    await floor.check_in("A")
    clock.advance(hours=2)
    await floor.take_break("A")
    clock.advance(hours=1)
    await floor.check_in("A")
    clock.advance(minutes=30)
    await floor.check_out("A")
    clock.advance(hours=1)

    assert (await get_fairness(floor, "A"))["floor_hours"] == 2.5


async def test_floor_time_of_a_rep_who_never_checks_out_ends_at_midnight(floor, clock, context):
    await floor.check_in("A")
    clock.advance(days=2)

    before_reset = await get_fairness(floor, "A")
    await reset_boards_at_midnight(context)

    assert before_reset["floor_hours"] == (await get_fairness(floor, "A"))["floor_hours"] == 14.0


async def test_walk_ins_per_hour_counts_an_open_shift_until_now(floor, clock):
    await floor.check_in("A")
    await floor.complete_visit()
    await floor.complete_visit("appointment", requested_rep_id=floor.reps["A"].id)
    clock.advance(hours=4)

    rep = await get_fairness(floor, "A")

    assert (rep["walk_ins_per_hour"], rep["appointment_count"]) == (0.25, 1)


async def test_timeout_counts_as_a_skip_and_not_as_a_walk_in(floor, clock, context):
    await floor.check_in("A", "B")
    await floor.log_customer()
    clock.advance(seconds=60)
    await expire_deadlines(context)

    rep = await get_fairness(floor, "A")

    assert (rep["skip_count"], rep["walk_in_count"], rep["manager_move_count"]) == (1, 0, 0)


async def test_times_are_medians(floor, clock):
    await floor.check_in("A")
    for accept_s, visit_min in ((2, 10), (5, 20), (50, 180)):
        up = await floor.log_customer()
        clock.advance(seconds=accept_s)
        await floor.accept_up(up)
        clock.advance(minutes=visit_min)
        await floor.submit_outcome(await floor.finish_up(up))

    rep = await get_fairness(floor, "A")

    assert (rep["median_accept_s"], rep["median_visit_s"]) == (5, 1200)
    assert (await get_store_report(floor))["median_accept_s"] == 5


async def test_reassignment_is_a_manager_move_for_both_reps(floor):
    await floor.check_in("A", "B", "C")
    up = await floor.log_customer()

    read_json(await floor.manager.post(f"/ups/{up['id']}/reassign", {"rep_id": floor.reps["C"].id, "reason": "Asked"}))

    assert [(await get_fairness(floor, name))["manager_move_count"] for name in "ABC"] == [1, 0, 1]


async def test_reassignment_to_the_same_rep_is_one_manager_move(floor, clock, context):
    await floor.check_in("A")
    up = await floor.log_appointment("A")
    clock.advance(seconds=60)
    await expire_deadlines(context)

    await floor.reassign_up(up, "A")

    assert (await get_fairness(floor, "A"))["manager_move_count"] == 1


async def test_floor_time_is_unchanged_by_a_timezone_edit_to_a_later_date(floor, clock):
    await floor.check_in("A")
    await floor.update_rules(timezone="Asia/Tokyo")
    clock.advance(hours=2)
    await floor.check_out("A")
    clock.advance(hours=1)

    assert (await get_fairness(floor, "A"))["floor_hours"] == 2.0
