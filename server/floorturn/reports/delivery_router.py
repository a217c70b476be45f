from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from floorturn.auth.dependencies import Manager
from floorturn.context import RequestUnit, UnitOfWork
from floorturn.models import ReportRun
from floorturn.reports import runs, settings
from floorturn.reports.broker import publish_runs
from floorturn.reports.run_schemas import (
    ReportRunCreate,
    ReportRunFilter,
    ReportRunPage,
    ReportRunRead,
    ReportSettingsRead,
    ReportSettingsUpdate,
)
from floorturn.reports.schemas import ScopeFilter
from floorturn.reports.scopes import get_accessible_scope

router = APIRouter(prefix="/reports", tags=["report_delivery"])

ScopeQuery = Annotated[ScopeFilter, Query()]


@router.get("/settings")
async def get_report_settings(filters: ScopeQuery, user: Manager, unit: RequestUnit) -> ReportSettingsRead:
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    return settings.build_settings_read(scope, unit.context.clock())


@router.put("/settings", tags=["rules"])
async def update_report_settings(
    filters: ScopeQuery, body: ReportSettingsUpdate, user: Manager, unit: RequestUnit
) -> ReportSettingsRead:
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    settings.update_settings(scope, body)
    await unit.commit()
    return settings.build_settings_read(scope, unit.context.clock())


@router.get("/recipients")
async def list_report_recipients(filters: ScopeQuery, user: Manager, unit: RequestUnit) -> list[str]:
    """The addresses that `POST /reports/send` would send to."""
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    return settings.list_recipients(scope, user)


async def commit_run(unit: UnitOfWork, run: ReportRun, background_tasks: BackgroundTasks) -> ReportRunRead:
    """Publishes after the response, so that an unresponsive Redis delays only the e-mail."""
    await unit.commit()
    background_tasks.add_task(publish_runs, unit.context.settings, [run.id])
    return ReportRunRead.model_validate(run)


@router.post("/send")
async def send_report(
    body: ReportRunCreate, user: Manager, unit: RequestUnit, background_tasks: BackgroundTasks
) -> ReportRunRead:
    run = await runs.add_requested_run(unit.session, user, body, unit.context.clock())
    return await commit_run(unit, run, background_tasks)


@router.get("/runs")
async def list_report_runs(
    filters: Annotated[ReportRunFilter, Query()], user: Manager, unit: RequestUnit
) -> ReportRunPage:
    """Newest first."""
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    return await runs.list_runs(unit.session, scope, filters.cursor)


@router.post("/runs/{run_id}/retry")
async def retry_report_run(
    run_id: UUID, user: Manager, unit: RequestUnit, background_tasks: BackgroundTasks
) -> ReportRunRead:
    run = await runs.requeue_failed_run(unit.session, user, run_id, unit.context.clock())
    return await commit_run(unit, run, background_tasks)
