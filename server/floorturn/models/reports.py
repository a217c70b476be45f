"""Report settings, and the record of each e-mailed report."""

from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column

from floorturn.models.base import Base, UserId


class ScopeType(StrEnum):
    STORE = "store"
    REGION = "region"
    ORG = "org"


class ReportPeriod(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    CUSTOM = "custom"


class ReportSection(StrEnum):
    TRAFFIC = "traffic"
    VISIT_TYPES = "visit_types"
    STORES = "stores"
    REPS = "reps"
    ANSWERS = "answers"
    STAFFING = "staffing"
    FAIRNESS = "fairness"
    VISITS = "visits"


class RunStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


SCHEDULED_PERIODS = (ReportPeriod.DAY, ReportPeriod.WEEK, ReportPeriod.MONTH)


class ReportSettingsColumns(MappedAsDataclass, kw_only=True, eq=False):
    """Columns of each report scope: a store's rules, a region and an organization."""

    report_recipients: Mapped[list[str]] = mapped_column(default_factory=list)
    daily_send_time: Mapped[time] = mapped_column(default=time(7))
    report_periods: Mapped[list[str]] = mapped_column(default_factory=lambda: list(SCHEDULED_PERIODS))
    excluded_report_sections: Mapped[list[str]] = mapped_column(default_factory=list)
    # The latest send date that the scheduler has processed. After downtime it catches up from here.
    reports_scheduled_through: Mapped[date | None] = mapped_column(default=None)


class ReportRun(Base, kw_only=True):
    __tablename__ = "report_runs"
    __table_args__ = (
        Index(
            "uq_report_runs_scheduled",
            "scope",
            "scope_id",
            "period",
            "from_date",
            unique=True,
            postgresql_where=text("requested_by IS NULL"),
        ),
        Index(None, "scope_id", "created_at"),
        Index(None, "requested_by", "created_at"),
        Index("ix_report_runs_due", "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    scope: Mapped[ScopeType]
    scope_id: Mapped[UUID]
    period: Mapped[ReportPeriod]
    from_date: Mapped[date]
    to_date: Mapped[date]
    # Null for a scheduled run.
    requested_by: Mapped[UserId | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    status: Mapped[RunStatus] = mapped_column(default=RunStatus.QUEUED)
    recipients: Mapped[list[str]]
    # Later attempts omit these addresses.
    delivered_recipients: Mapped[list[str]] = mapped_column(default_factory=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set exactly while the status is queued.
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None] = mapped_column(default=None)
    error_message: Mapped[str | None] = mapped_column(default=None)
