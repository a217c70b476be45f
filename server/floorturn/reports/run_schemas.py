"""Requests and responses of report delivery."""

from datetime import date, datetime, time
from typing import Literal
from uuid import UUID

from pydantic import Field

from floorturn.models import SCHEDULED_PERIODS, ReportPeriod, ReportSection, RunStatus, ScopeType
from floorturn.reports.schemas import ReportFilter, ScopeFilter
from floorturn.schema_types import EntityRead, Page, RequestSchema, ResponseSchema
from floorturn.stores.report_setting_types import ReportRecipients, SendTime

ScheduledPeriod = Literal["day", "week", "month"]


class ReportSettingsRead(ResponseSchema):
    report_recipients: list[str]
    daily_send_time: time
    timezone: str = Field(description="The time zone of `daily_send_time`.")
    report_periods: list[ScheduledPeriod]
    report_sections: list[ReportSection]
    available_sections: list[ReportSection]


class ReportSettingsUpdate(RequestSchema):
    report_recipients: ReportRecipients
    daily_send_time: SendTime
    report_periods: list[ScheduledPeriod] = Field(max_length=len(SCHEDULED_PERIODS))
    report_sections: list[ReportSection] = Field(max_length=len(ReportSection))


class ReportRunCreate(ReportFilter):
    period: ReportPeriod


class ReportRunFilter(ScopeFilter):
    cursor: UUID | None = None


class ReportRunRead(EntityRead):
    scope: ScopeType
    scope_id: UUID
    period: ReportPeriod
    from_date: date = Field(serialization_alias="from")
    to_date: date = Field(serialization_alias="to")
    requested_by: UUID | None = Field(description="Null for a scheduled run.")
    created_at: datetime
    status: RunStatus
    recipients: list[str]
    delivered_recipients: list[str]
    attempt_count: int
    sent_at: datetime | None
    error_message: str | None = Field(description="A sent run has one when the mail server refused some addresses.")


class ReportRunPage(Page[ReportRunRead]):
    pass
