"""One delivery attempt of a report run. `attempt_count` and `next_attempt_at` are the only retry state."""

import logging
from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.clock import Clock
from floorturn.config import WorkerSettings
from floorturn.database import SessionFactory
from floorturn.models import ReportRun, ReportSection, RunStatus
from floorturn.reports.email_message import build_email
from floorturn.reports.mailer import SendResult, send_to_each_recipient
from floorturn.reports.periods import DateRange
from floorturn.reports.scopes import find_scope
from floorturn.reports.service import build_report
from floorturn.reports.settings import list_email_sections
from floorturn.reports.visit_export import MAX_VISIT_COUNT, export_visits

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=10), timedelta(seconds=30), timedelta(seconds=60))


async def build_run_email(session: AsyncSession, run: ReportRun, now: datetime) -> EmailMessage:
    scope = await find_scope(session, run.scope, run.scope_id)
    if scope is None:
        raise LookupError(f"No {run.scope} has scope_id={run.scope_id}")
    report = await build_report(session, scope, DateRange(run.from_date, run.to_date), now)
    sections = list_email_sections(scope)
    has_visits = ReportSection.VISITS in sections and report.totals.traffic_count <= MAX_VISIT_COUNT
    visits_file = await export_visits(session, scope, report.dates) if has_visits else None
    return build_email(report, sections, visits_file, now)


def record_attempt(run: ReportRun, result: SendResult, now: datetime) -> None:
    run.attempt_count += 1
    run.delivered_recipients = [*run.delivered_recipients, *result.delivered_recipients]
    run.error_message = " ".join(result.error_messages) or None
    run.next_attempt_at = None
    if run.delivered_recipients and not result.has_temporary_error:
        run.status = RunStatus.SENT
        run.sent_at = now
    elif run.attempt_count > len(RETRY_DELAYS):
        run.status = RunStatus.FAILED
    else:
        run.next_attempt_at = now + RETRY_DELAYS[run.attempt_count - 1]


async def send_run(
    session_factory: SessionFactory, settings: WorkerSettings, run: ReportRun, now: datetime
) -> SendResult:
    try:
        async with session_factory() as session:
            message = await build_run_email(session, run, now)
        recipients = [address for address in run.recipients if address not in run.delivered_recipients]
        return await send_to_each_recipient(settings, message, recipients, run.id)
    except Exception:  # Any failure must count as an attempt, or the run would be queued again without end.
        logger.exception("Sending the report failed for run_id=%s", run.id)
        return SendResult(error_messages=["The report couldn't be prepared."], has_temporary_error=True)


async def attempt_delivery(
    session_factory: SessionFactory, settings: WorkerSettings, clock: Clock, run_id: UUID
) -> datetime | None:
    """Returns the time of the next attempt, if this one failed and another is allowed.

    Does nothing for a run that is sent, failed, not yet due, or locked by another worker. If the worker dies, the
    lock ends with its connection and the run is due again.
    """
    query = select(ReportRun).where(ReportRun.id == run_id, ReportRun.next_attempt_at <= clock())
    async with session_factory.begin() as session:
        run = await session.scalar(query.with_for_update(skip_locked=True))
        if run is None:
            return None
        record_attempt(run, await send_run(session_factory, settings, run, clock()), clock())
        return run.next_attempt_at
