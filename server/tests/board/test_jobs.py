import asyncio

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from floorturn.board.jobs import expire_deadlines, reset_boards_at_midnight
from floorturn.main import create_app
from floorturn.models import BoardRules
from floorturn.scheduler import add_jobs
from tests.support.api_user import read_json


async def test_deadline_job_leaves_an_up_that_is_not_due(floor, clock, context):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    clock.advance(seconds=59)

    await expire_deadlines(context)

    assert (await floor.get_board())["ups"] == [up]


async def test_deadline_is_enforced_by_a_process_that_started_later(floor, clock, settings):
    await floor.check_in("A", "B")
    await floor.log_customer()
    clock.advance(seconds=60)

    restarted_app = create_app(settings, clock=clock)
    async with restarted_app.router.lifespan_context(restarted_app):
        await expire_deadlines(restarted_app.state.context)

    assert (await floor.get_rep("B"))["state"] == "pending_accept"


async def test_concurrent_deadline_jobs_log_one_skip(floor, clock, context):
    await floor.check_in("A", "B")
    await floor.log_customer()
    clock.advance(seconds=60)

    await asyncio.gather(*(expire_deadlines(context) for _ in range(3)))

    assert (await floor.list_event_kinds()).count("skip") == 1


async def test_failure_in_one_store_does_not_stop_the_deadlines_of_another(floor, factory, clock, context):
    broken_floor = await factory.create_floor()
    for store_floor in (broken_floor, floor):
        await store_floor.check_in("A", "B")
        await store_floor.log_customer()
    async with context.session_factory.begin() as session:
        await session.execute(delete(BoardRules).where(BoardRules.store_id == broken_floor.store.id))
    clock.advance(seconds=60)

    await expire_deadlines(context)

    assert await floor.get_queue() == ["B", "A"]


async def test_midnight_job_clears_the_floor(floor, clock, context):
    await floor.check_in("A", "B")
    ups = [await floor.accept_up(await floor.log_customer()), await floor.log_customer(), await floor.log_customer()]
    clock.advance(hours=14)

    await reset_boards_at_midnight(context)

    assert [(await floor.get_up(up))["state"] for up in ups] == ["finished", "unserved", "unserved"]
    assert [rep["state"] for rep in (await floor.get_board())["reps"]] == ["off", "off", "off"]


async def test_midnight_job_starts_the_new_dates_counts(floor, clock, context):
    await floor.log_customer()
    clock.advance(days=3)

    await reset_boards_at_midnight(context)

    board = await floor.get_board()
    assert (board["business_date"], board["visit_type_counts"]["walk_in"]) == ("2027-01-16", 0)


async def test_midnight_job_changes_the_version_of_an_empty_board(floor, clock, context):
    clock.advance(hours=14)

    await reset_boards_at_midnight(context)

    assert (await floor.get_board())["version"] == 1


async def test_midnight_job_uses_each_stores_timezone(floor, factory, clock, context):
    western_floor = await factory.create_floor(timezone="America/Los_Angeles")
    await floor.check_in("A")
    await western_floor.check_in("A")
    clock.advance(hours=14)

    await reset_boards_at_midnight(context)

    assert (await floor.get_queue(), await western_floor.get_queue()) == ([], ["A"])


async def test_concurrent_midnight_jobs_reset_once(floor, clock, context):
    await floor.check_in("A")
    clock.advance(hours=14)

    await asyncio.gather(*(reset_boards_at_midnight(context) for _ in range(3)))

    assert await floor.list_event_kinds() == ["check_in", "midnight_reset"]


async def test_check_in_before_the_midnight_job_has_run_survives_it(floor, clock, context):
    await floor.check_in("A")
    clock.advance(hours=14, seconds=10)
    await floor.check_in("B")

    await reset_boards_at_midnight(context)

    assert await floor.get_queue() == ["B"]


async def test_timezone_edit_to_a_later_date_checks_out_no_rep(floor, context):
    await floor.check_in("A")
    read_json(await floor.manager.patch(f"/stores/{floor.store_id}/rules", {"timezone": "Asia/Tokyo"}))

    await reset_boards_at_midnight(context)

    assert await floor.get_queue() == ["A"]


async def test_midnight_job_runs_at_the_start_of_a_minute(clock, context):
    scheduler = AsyncIOScheduler(timezone="UTC")
    clock.advance(seconds=45)
    add_jobs(scheduler, context)

    job = next(job for job in scheduler.get_jobs() if job.func is reset_boards_at_midnight)

    assert job.trigger.get_next_fire_time(job.next_run_time, clock()).isoformat() == "2027-01-13T16:01:00+00:00"
