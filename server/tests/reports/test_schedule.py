import asyncio

import pytest

from floorturn.reports.jobs import create_due_runs, queue_due_reports
from tests.support.api_user import read_json
from tests.support.reports import list_runs, set_store_recipients, set_time, update_report_settings

OWNER = "owner@summit.example"


@pytest.fixture
def run_scheduler_at(context, clock):
    async def run_scheduler(*timestamps):
        for timestamp in timestamps:
            set_time(clock, timestamp)
            await create_due_runs(context)

    return run_scheduler


async def list_run_periods(user, scope, scope_id):
    return sorted((run["period"], run["from"], run["to"]) for run in await list_runs(user, scope, scope_id))


async def list_store_runs(floor):
    return await list_run_periods(floor.manager, "store", floor.store_id)


async def test_daily_report_covers_yesterday_and_is_due_at_the_send_time(floor, run_scheduler_at):
    await run_scheduler_at("2027-01-13T10:00-06:00")
    await set_store_recipients(floor, OWNER)

    await run_scheduler_at("2027-01-14T06:59-06:00")
    runs_before = await list_store_runs(floor)
    await run_scheduler_at("2027-01-14T07:00-06:00")

    assert (runs_before, await list_store_runs(floor)) == ([], [("day", "2027-01-13", "2027-01-13")])


async def test_send_time_moved_before_the_last_send_skips_no_day(floor, run_scheduler_at):
    await set_store_recipients(floor, OWNER, daily_send_time="23:30")
    await run_scheduler_at("2027-01-13T23:30-06:00")
    changes = {"timezone": "America/New_York", "daily_send_time": "00:15"}
    read_json(await floor.manager.patch(f"/stores/{floor.store_id}/rules", changes))

    await run_scheduler_at("2027-01-14T00:31-05:00")

    assert await list_store_runs(floor) == [("day", "2027-01-12", "2027-01-12"), ("day", "2027-01-13", "2027-01-13")]


async def test_monday_the_first_sends_the_day_the_week_and_the_month(floor, run_scheduler_at):
    await set_store_recipients(floor, OWNER)

    await run_scheduler_at("2027-02-01T07:00-06:00")

    assert await list_store_runs(floor) == [
        ("day", "2027-01-31", "2027-01-31"),
        ("month", "2027-01-01", "2027-01-31"),
        ("week", "2027-01-25", "2027-01-31"),
    ]


async def test_period_that_is_switched_off_is_not_sent(floor, run_scheduler_at):
    await set_store_recipients(floor, OWNER, report_periods=["month"])

    await run_scheduler_at("2027-02-01T07:00-06:00")

    assert await list_store_runs(floor) == [("month", "2027-01-01", "2027-01-31")]


async def test_deactivated_store_sends_nothing(floor, admin, run_scheduler_at):
    await set_store_recipients(floor, OWNER)
    read_json(await admin.patch(f"/stores/{floor.store_id}", {"active": False}))

    await run_scheduler_at("2027-01-14T07:00-06:00")

    assert await list_run_periods(admin, "store", floor.store_id) == []


async def test_organization_report_waits_until_the_day_has_ended_in_every_store(
    factory, floor, admin, run_scheduler_at
):
    await factory.create_store(floor.organization, timezone="America/Los_Angeles")
    await run_scheduler_at("2027-01-13T10:00-06:00")
    await update_report_settings(
        admin, "org", floor.organization.id, report_recipients=[OWNER], daily_send_time="00:30"
    )

    await run_scheduler_at("2027-01-14T00:30-06:00")
    runs_before = await list_run_periods(admin, "org", floor.organization.id)
    await run_scheduler_at("2027-01-14T00:30-08:00")

    assert runs_before == []
    assert await list_run_periods(admin, "org", floor.organization.id) == [("day", "2027-01-13", "2027-01-13")]


@pytest.mark.parametrize(
    ("send_time", "day", "yesterday", "expected_time"),
    [
        ("01:30", "2027-03-14", "2027-03-13", "07:30"),
        ("02:30", "2027-03-14", "2027-03-13", "08:30"),
        ("01:30", "2027-11-07", "2027-11-06", "06:30"),
        ("02:30", "2027-11-07", "2027-11-06", "08:30"),
    ],
)
async def test_send_time_on_a_dst_day_sends_once(floor, run_scheduler_at, send_time, day, yesterday, expected_time):
    await run_scheduler_at(f"{yesterday}T18:00Z")
    await set_store_recipients(floor, OWNER, daily_send_time=send_time)

    await run_scheduler_at(*(f"{day}T{hour:02}:{minute}Z" for hour in range(6, 10) for minute in ("00", "30")))

    runs = await list_runs(floor.manager, "store", floor.store_id)
    assert [(run["from"], run["created_at"]) for run in runs] == [(yesterday, f"{day}T{expected_time}:00Z")]


async def test_moving_the_send_time_later_does_not_repeat_todays_report(floor, run_scheduler_at):
    await set_store_recipients(floor, OWNER)
    await run_scheduler_at("2027-01-14T07:00-06:00")

    await set_store_recipients(floor, OWNER, daily_send_time="09:00")
    await run_scheduler_at("2027-01-14T08:00-06:00", "2027-01-14T09:00-06:00")

    assert await list_store_runs(floor) == [("day", "2027-01-13", "2027-01-13")]


async def test_scheduler_that_was_down_catches_up_on_every_missed_report(floor, run_scheduler_at):
    await run_scheduler_at("2027-01-17T10:00-06:00")
    await set_store_recipients(floor, OWNER)

    await run_scheduler_at("2027-01-19T15:00-06:00")

    assert await list_store_runs(floor) == [
        ("day", "2027-01-17", "2027-01-17"),
        ("day", "2027-01-18", "2027-01-18"),
        ("week", "2027-01-11", "2027-01-17"),
    ]


async def test_two_schedulers_at_once_send_one_email(floor, context, smtp_sink, queue_consumer):
    await set_store_recipients(floor, OWNER)

    await asyncio.gather(queue_due_reports(context), queue_due_reports(context))
    await queue_consumer.drain_queue()

    assert await list_store_runs(floor) == [("day", "2027-01-12", "2027-01-12")]
    assert smtp_sink.list_recipients() == [OWNER]
