"""Scheduled report jobs. A unique index keeps one run per scope, period and start date, so any number of processes
can run them at once."""

import asyncio
from dataclasses import asdict
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from floorturn.clock import to_instant
from floorturn.context import AppContext
from floorturn.models import ReportPeriod, ReportRun
from floorturn.reports.broker import publish_runs
from floorturn.reports.periods import ONE_DAY, get_period_range
from floorturn.reports.scopes import Scope, list_scopes

MAX_CATCH_UP_DAY_COUNT = 31


def get_send_instant(scope: Scope, send_date: date) -> datetime:
    """The send time in the zone that reaches it last, when the day before has ended in every store."""
    return max(to_instant(send_date, scope.settings.daily_send_time, timezone) for timezone in scope.list_timezones())


def list_due_send_dates(scope: Scope, now: datetime) -> list[date]:
    """Oldest first. For a scope that the scheduler has never processed, only the latest is due."""
    send_date = now.date() + ONE_DAY
    while get_send_instant(scope, send_date) > now:
        send_date -= ONE_DAY
    scheduled_through = scope.settings.reports_scheduled_through
    if scheduled_through is None:
        return [send_date]
    due_day_count = min((send_date - scheduled_through).days, MAX_CATCH_UP_DAY_COUNT)
    return [send_date - timedelta(days=age) for age in reversed(range(due_day_count))]


def build_scheduled_runs(scope: Scope, send_date: date, now: datetime) -> list[ReportRun]:
    """One run for each of the scope's periods that ended on the day before `send_date`."""
    if not scope.settings.report_recipients or not any(store.active for store in scope.stores):
        return []
    yesterday = send_date - ONE_DAY
    return [
        ReportRun(
            scope=scope.type,
            scope_id=scope.id,
            period=period,
            from_date=dates.start,
            to_date=dates.end,
            recipients=scope.settings.report_recipients,
            created_at=now,
            next_attempt_at=now,
        )
        for period in map(ReportPeriod, scope.settings.report_periods)
        if (dates := get_period_range(period, yesterday)).end == yesterday
    ]


async def create_due_runs(context: AppContext) -> None:
    now = context.clock()
    async with context.session_factory() as session:
        for scope in await list_scopes(session):
            if not (send_dates := list_due_send_dates(scope, now)):
                continue
            if runs := [asdict(run) for day in send_dates for run in build_scheduled_runs(scope, day, now)]:
                await session.execute(insert(ReportRun).values(runs).on_conflict_do_nothing())
            scope.settings.reports_scheduled_through = send_dates[-1]
            # One transaction per scope, so that the job never holds the row locks of several stores.
            await session.commit()


async def publish_due_runs(context: AppContext) -> None:
    """Includes the runs whose earlier message was lost with Redis or a worker. The worker ignores a duplicate."""
    query = select(ReportRun.id).where(ReportRun.next_attempt_at <= context.clock()).order_by(ReportRun.next_attempt_at)
    async with context.session_factory() as session:
        run_ids = list(await session.scalars(query))
    if run_ids:
        await asyncio.to_thread(publish_runs, context.settings, run_ids)


async def queue_due_reports(context: AppContext) -> None:
    await create_due_runs(context)
    await publish_due_runs(context)
