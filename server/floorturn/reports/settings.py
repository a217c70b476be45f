"""Who receives a scope's report e-mails, when, and what they contain."""

from datetime import datetime

from floorturn.auth.schemas import parse_email_address
from floorturn.models import SCHEDULED_PERIODS, ReportSection, ScopeType, User
from floorturn.reports.run_schemas import ReportSettingsRead, ReportSettingsUpdate
from floorturn.reports.scopes import Scope
from floorturn.stores.report_setting_types import remove_duplicate_addresses

ONE_STORE_SECTIONS = {ReportSection.ANSWERS, ReportSection.STAFFING, ReportSection.FAIRNESS}


def list_available_sections(scope_type: ScopeType) -> list[ReportSection]:
    unavailable = {ReportSection.STORES} if scope_type == ScopeType.STORE else ONE_STORE_SECTIONS
    return [section for section in ReportSection if section not in unavailable]


def list_email_sections(scope: Scope) -> list[ReportSection]:
    excluded = scope.settings.excluded_report_sections
    return [section for section in list_available_sections(scope.type) if section not in excluded]


def build_settings_read(scope: Scope, now: datetime) -> ReportSettingsRead:
    return ReportSettingsRead(
        report_recipients=scope.settings.report_recipients,
        daily_send_time=scope.settings.daily_send_time,
        timezone=scope.get_last_timezone(now),
        report_periods=scope.settings.report_periods,
        report_sections=list_email_sections(scope),
        available_sections=list_available_sections(scope.type),
    )


def update_settings(scope: Scope, request: ReportSettingsUpdate) -> None:
    settings = scope.settings
    settings.report_recipients = request.report_recipients
    settings.daily_send_time = request.daily_send_time
    settings.report_periods = [period for period in SCHEDULED_PERIODS if period in request.report_periods]
    settings.excluded_report_sections = [
        section for section in list_available_sections(scope.type) if section not in request.report_sections
    ]


def list_recipients(scope: Scope, requester: User | None) -> list[str]:
    requester_address = (requester.email or parse_email_address(requester.auth_subject)) if requester else None
    addresses = [requester_address, *scope.settings.report_recipients]
    return remove_duplicate_addresses([address for address in addresses if address])
