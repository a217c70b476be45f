"""Requesting, listing and retrying report runs."""

from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import MANAGER_ROLES
from floorturn.errors import ConflictError, NotFoundError, RateLimitError
from floorturn.models import ReportRun, RunStatus, User
from floorturn.reports.run_schemas import ReportRunCreate, ReportRunPage, ReportRunRead
from floorturn.reports.scopes import Scope, can_access_scope, find_scope, get_accessible_scope
from floorturn.reports.settings import list_recipients
from floorturn.sql.lists import select_page

MAX_HOURLY_RUN_COUNT = 30
RUN_LIMIT_WINDOW = timedelta(hours=1)


async def require_run_within_limit(session: AsyncSession, user: User, now: datetime) -> None:
    query = (
        select(ReportRun.created_at)
        .where(ReportRun.requested_by == user.id, ReportRun.created_at > now - RUN_LIMIT_WINDOW)
        .order_by(ReportRun.created_at.desc())
    )
    if oldest_created_at := await session.scalar(query.offset(MAX_HOURLY_RUN_COUNT - 1).limit(1)):
        message = f"You can e-mail {MAX_HOURLY_RUN_COUNT} reports an hour. Try again later."
        retry_after_s = ceil((oldest_created_at + RUN_LIMIT_WINDOW - now).total_seconds())
        raise RateLimitError("too_many_reports", message, retry_after_s)


def require_recipients(scope: Scope, requester: User | None) -> list[str]:
    if recipients := list_recipients(scope, requester):
        return recipients
    raise ConflictError("no_recipients", "There is no address to send to. Add a recipient in the report settings.")


async def add_requested_run(session: AsyncSession, user: User, request: ReportRunCreate, now: datetime) -> ReportRun:
    scope = await get_accessible_scope(session, user, request.scope, request.scope_id)
    await require_run_within_limit(session, user, now)
    run = ReportRun(
        scope=scope.type,
        scope_id=scope.id,
        period=request.period,
        from_date=request.from_date,
        to_date=request.to_date,
        requested_by=user.id,
        recipients=require_recipients(scope, user),
        created_at=now,
        next_attempt_at=now,
    )
    session.add(run)
    return run


async def find_authorized_requester(session: AsyncSession, run: ReportRun, scope: Scope) -> User | None:
    """None for a scheduled run, and for a requester who may no longer read the scope's reports."""
    requester = await session.get(User, run.requested_by) if run.requested_by else None
    if requester is None or requester.disabled or requester.role not in MANAGER_ROLES:
        return None
    return requester if can_access_scope(requester, scope) else None


async def requeue_failed_run(session: AsyncSession, user: User, run_id: UUID, now: datetime) -> ReportRun:
    """Uses today's recipients, so that a corrected address takes effect. A queued run is returned unchanged."""
    run = await session.get(ReportRun, run_id)
    scope = await find_scope(session, run.scope, run.scope_id) if run else None
    if run is None or scope is None or not can_access_scope(user, scope):
        raise NotFoundError("report e-mail")
    # Only a failed run is locked: the worker holds a queued run's lock for as long as it sends.
    if run.status == RunStatus.FAILED:
        await session.refresh(run, with_for_update=True)
    if run.status == RunStatus.SENT:
        raise ConflictError("run_sent", "This report has already been sent.")
    if run.status == RunStatus.FAILED:
        run.recipients = require_recipients(scope, await find_authorized_requester(session, run, scope))
        run.status = RunStatus.QUEUED
        run.attempt_count = 0
        run.next_attempt_at = now
        run.error_message = None
    return run


async def list_runs(session: AsyncSession, scope: Scope, cursor: UUID | None) -> ReportRunPage:
    query = select(ReportRun).where(ReportRun.scope_id == scope.id)
    is_cursor_row = ReportRun.id == cursor if cursor else None
    query = select_page(query, (ReportRun.created_at, ReportRun.id), is_cursor_row, descending=True)
    return ReportRunPage.from_overfetch([ReportRunRead.model_validate(run) for run in await session.scalars(query)])
