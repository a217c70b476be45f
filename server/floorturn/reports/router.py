from typing import Annotated

from fastapi import APIRouter, Query, Response

from floorturn.auth.dependencies import Manager
from floorturn.context import RequestUnit
from floorturn.reports import settings
from floorturn.reports.schemas import ExportFilter, Report, ReportFilter, ReportScopeRead, Traffic
from floorturn.reports.scopes import get_accessible_scope, list_accessible_scopes
from floorturn.reports.service import begin_snapshot, build_report
from floorturn.reports.table_export import export_tables
from floorturn.reports.traffic import get_traffic
from floorturn.reports.visit_export import export_visits, require_exportable_visit_count

router = APIRouter(prefix="/reports", tags=["reports"])

ReportQuery = Annotated[ReportFilter, Query()]


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("")
async def get_report(filters: ReportQuery, user: Manager, unit: RequestUnit) -> Report:
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    return await build_report(unit.session, scope, filters.dates, unit.context.clock())


@router.get("/traffic")
async def get_report_traffic(filters: ReportQuery, user: Manager, unit: RequestUnit) -> Traffic:
    """The report's chart alone, cheap enough to reload on every arrival."""
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    return await get_traffic(unit.session, scope.stores, filters.dates)


@router.get("/export", response_class=CsvResponse)
async def export_report(filters: Annotated[ExportFilter, Query()], user: Manager, unit: RequestUnit) -> CsvResponse:
    scope = await get_accessible_scope(unit.session, user, filters.scope, filters.scope_id)
    if filters.content == "visits":
        await begin_snapshot(unit.session)
        await require_exportable_visit_count(unit.session, scope, filters.dates)
        file = await export_visits(unit.session, scope, filters.dates)
    else:
        report = await build_report(unit.session, scope, filters.dates, unit.context.clock())
        file = export_tables(report, settings.list_available_sections(scope.type))
    return CsvResponse(file.content, headers={"Content-Disposition": f'attachment; filename="{file.name}"'})


@router.get("/scopes")
async def list_report_scopes(user: Manager, unit: RequestUnit) -> list[ReportScopeRead]:
    """What the caller may report on: the organization, then regions, then stores."""
    now = unit.context.clock()
    return [
        ReportScopeRead(
            scope=scope.type,
            scope_id=scope.id,
            name=scope.name,
            store_count=len(scope.stores),
            timezone=scope.get_last_timezone(now),
        )
        for scope in await list_accessible_scopes(unit.session, user)
    ]
