"""Each request runs on its own connection and commits."""

import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select, text

from floorturn.board.jobs import expire_deadlines
from floorturn.models import Role, Store
from tests.support.api_user import read_json

LOCK_WAITER_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_lock_waiters(context):
    async with context.session_factory() as session:
        return await session.scalar(LOCK_WAITER_COUNT)


async def run_contended(context, stores, *calls):
    """Holds the stores' locks until every call waits for one. On one store, the calls then proceed in order."""
    tasks = []
    async with asyncio.timeout(10), context.session_factory.begin() as session:
        await session.execute(select(Store).where(Store.id.in_([store.id for store in stores])).with_for_update())
        for call in calls:
            tasks.append(asyncio.create_task(call))
            while await count_lock_waiters(context) < len(tasks):
                assert not tasks[-1].done(), "the call did not wait for the store's lock"
    return await asyncio.gather(*tasks)


async def test_20_simultaneous_walk_ins_for_5_reps_give_5_pending_and_15_waiting(factory):
    floor = await factory.create_floor(rep_names="ABCDE")
    await floor.check_in(*"ABCDE")

    await asyncio.gather(*(floor.log_customer() for _ in range(20)))

    ups = (await floor.get_board())["ups"]
    assert Counter(up["state"] for up in ups) == {"pending": 5, "unassigned": 15}
    assert {floor.get_rep_name(up["assigned_rep_id"]) for up in ups} == {*"ABCDE", None}


async def test_two_first_check_ins_get_different_positions(floor, context):
    await run_contended(context, [floor.store], floor.check_in("A"), floor.check_in("B"))

    assert [rep["queue_position"] for rep in (await floor.get_board())["reps"]] == [1, 2, None]


async def test_simultaneous_check_ins_at_two_stores_succeed_at_one(floor, factory, context):
    stores = [floor.store, await factory.create_store(floor.organization, "Southgate")]
    rep = await factory.create_user(floor.organization, Role.REP, stores=stores)
    requests = [rep.post("/queue/check-in", {"store_id": str(store.id)}) for store in stores]

    responses = await run_contended(context, stores, *requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_accept_that_precedes_the_deadline_job_is_not_skipped(floor, clock, context):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    clock.advance(seconds=59)
    deadline = clock.now + timedelta(seconds=1)
    # The job's process has a clock that is one second ahead, so it finds the up due while the accept is in time.
    job_context = replace(context, clock=lambda: deadline)

    await run_contended(context, [floor.store], floor.accept_up(up), expire_deadlines(job_context))

    assert await floor.list_event_kinds() == ["check_in", "check_in", "arrive", "assign", "accept"]


async def test_accept_that_follows_the_deadline_job_returns_409(floor, clock, context):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    clock.advance(seconds=60)
    accept_request = floor.reps["A"].post(f"/ups/{up['id']}/accept")

    _, response = await run_contended(context, [floor.store], expire_deadlines(context), accept_request)

    assert response.status_code == 409
    assert await floor.list_event_kinds() == ["check_in", "check_in", "arrive", "assign", "skip", "assign"]


async def test_concurrent_retries_create_one_up(floor, context):
    await floor.check_in("A", "B")
    body = floor.build_up_request()

    ups = await run_contended(context, [floor.store], *(floor.log_customer(**body) for _ in range(3)))

    assert ups == (await floor.get_board())["ups"] * 3


async def test_concurrent_resends_store_one_outcome(floor, context):
    await floor.check_in("A")
    up = await floor.create_finished_up()

    await run_contended(context, [floor.store], floor.submit_outcome(up), floor.submit_outcome(up))

    assert (await floor.list_event_kinds()).count("outcome") == 1
    assert (await floor.get_rep("A"))["pending_outcome_count"] == 0


@pytest.mark.parametrize(("is_reorder_first", "expected_name"), [(True, "C"), (False, "A")])
async def test_arrival_that_races_a_reorder_uses_the_order_at_its_turn(floor, context, is_reorder_first, expected_name):
    await floor.check_in("A", "B", "C")
    calls = [floor.request_reorder("CBA"), floor.log_customer()]

    await run_contended(context, [floor.store], *(calls if is_reorder_first else reversed(calls)))

    [up] = (await floor.get_board())["ups"]
    assert floor.get_rep_name(up["assigned_rep_id"]) == expected_name
    assert await floor.get_queue() == ["C", "B", "A"]


async def test_locked_store_does_not_delay_another(floor, factory, context):
    other_floor = await factory.create_floor(floor.organization)

    async with asyncio.timeout(10), context.session_factory.begin() as session:
        await session.execute(select(Store).where(Store.id == floor.store.id).with_for_update())
        response = await other_floor.manager.post("/ups", other_floor.build_up_request())

    assert read_json(response)["state"] == "unassigned"
