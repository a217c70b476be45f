from datetime import datetime

import pytest

from floorturn.results import calculate_percentage


@pytest.mark.parametrize(
    ("sold_count", "outcome_count", "expected_percentage"),
    [(1, 16, 6.3), (5, 16, 31.3), (1, 3, 33.3), (2, 3, 66.7), (1, 2000, 0.1), (0, 4, 0.0), (4, 4, 100.0), (0, 0, None)],
)
def test_percentage_rounds_half_up_to_one_decimal(sold_count, outcome_count, expected_percentage):
    assert calculate_percentage(sold_count, outcome_count) == expected_percentage


async def complete_visit_at(floor, clock, instant, result="Lost"):
    clock.now = datetime.fromisoformat(instant)
    await floor.check_in("A")
    await floor.complete_visit(result=result)


async def list_outcome_counts(floor):
    results = await floor.get_results("A")
    return [results[period]["outcome_count"] for period in ("day", "week", "month")]


async def test_pending_outcome_is_counted_but_gives_no_percentage(floor):
    await floor.check_in("A")
    await floor.create_finished_up()

    assert (await floor.get_results("A"))["day"] == {
        "traffic_count": 1,
        "outcome_count": 0,
        "sold_count": 0,
        "pending_outcome_count": 1,
        "closing_percentage": None,
    }


async def test_up_that_is_only_offered_is_not_the_reps_customer(floor):
    await floor.check_in("A")
    await floor.log_customer()

    assert (await floor.get_results("A"))["day"]["traffic_count"] == 0


async def test_reassigned_visit_counts_for_the_rep_who_finished_it(floor):
    await floor.check_in("A", "B")
    up = await floor.reassign_up(await floor.accept_up(await floor.log_customer()), "B")

    await floor.submit_outcome(await floor.finish_up(await floor.accept_up(up)), "Sold")

    assert [(await floor.get_results(name))["day"]["sold_count"] for name in "AB"] == [0, 1]


async def test_week_starts_on_monday_in_store_time(floor, clock):
    await complete_visit_at(floor, clock, "2027-01-17T23:59-06:00")
    await complete_visit_at(floor, clock, "2027-01-18T00:00-06:00")
    await complete_visit_at(floor, clock, "2027-01-24T23:59-06:00")

    assert await list_outcome_counts(floor) == [1, 2, 3]


async def test_week_includes_days_of_the_previous_month(floor, clock):
    await complete_visit_at(floor, clock, "2027-03-31T12:00-05:00")
    await complete_visit_at(floor, clock, "2027-04-01T12:00-05:00")

    assert await list_outcome_counts(floor) == [1, 2, 1]


async def test_late_outcome_counts_on_the_date_of_arrival(floor, clock):
    await floor.check_in("A")
    up = await floor.create_finished_up()
    clock.advance(days=1)

    await floor.submit_outcome(up)

    assert await list_outcome_counts(floor) == [0, 1, 1]


async def test_week_divides_summed_counts(floor, clock):
    await complete_visit_at(floor, clock, "2027-01-13T12:00-06:00", "Sold")
    for _ in range(3):
        await complete_visit_at(floor, clock, "2027-01-14T12:00-06:00")

    assert (await floor.get_results("A"))["week"]["closing_percentage"] == 25.0
