"""The interval jobs. Every API process runs all of them; row locks and unique keys make that safe."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from floorturn.auth.throttle import delete_expired_attempts
from floorturn.board.jobs import expire_deadlines, reset_boards_at_midnight
from floorturn.context import AppContext
from floorturn.reports.jobs import queue_due_reports

# Intervals, not cron triggers: a cron trigger skips or repeats a local time on DST days.
JOB_INTERVALS_S = {
    expire_deadlines: 1,
    reset_boards_at_midnight: 60,
    queue_due_reports: 60,
    delete_expired_attempts: 900,
}


def add_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    for job, interval_s in JOB_INTERVALS_S.items():
        scheduler.add_job(
            job, "interval", [context], seconds=interval_s, next_run_time=context.clock(), misfire_grace_time=None
        )
