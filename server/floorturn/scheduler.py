"""The scheduled jobs. Every API process runs all of them; row locks and unique keys make that safe."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from floorturn.auth.throttle import delete_expired_attempts
from floorturn.board.jobs import expire_deadlines, reset_boards_at_midnight
from floorturn.context import AppContext
from floorturn.reports.jobs import queue_due_reports

# Every local midnight and send time is the start of a minute. The jobs compare each store's local time with stored
# state, because a trigger in a store's time zone would skip or repeat a run on DST days.
START_OF_EACH_MINUTE = CronTrigger(second=0, timezone="UTC")

JOB_TRIGGERS = {
    expire_deadlines: IntervalTrigger(seconds=1, timezone="UTC"),
    reset_boards_at_midnight: START_OF_EACH_MINUTE,
    queue_due_reports: START_OF_EACH_MINUTE,
    delete_expired_attempts: IntervalTrigger(minutes=15, timezone="UTC"),
}


def add_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    """Each job also runs at startup, to catch up after downtime."""
    for job, trigger in JOB_TRIGGERS.items():
        scheduler.add_job(job, trigger, [context], next_run_time=context.clock(), misfire_grace_time=None)
