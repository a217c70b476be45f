"""Organizations, regions, stores and their rules."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from floorturn.models.base import Base, OrganizationId, StoreId, build_foreign_key
from floorturn.models.reports import ReportSettingsColumns


class Organization(ReportSettingsColumns, Base, kw_only=True):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    name: Mapped[str]
    created_at: Mapped[datetime]


class Region(ReportSettingsColumns, Base, kw_only=True):
    __tablename__ = "regions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    name: Mapped[str]


class Store(Base, kw_only=True):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    region_id: Mapped[UUID | None] = mapped_column(build_foreign_key("regions.id"), default=None)
    name: Mapped[str]
    timezone: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    # The local date that the board belongs to. The midnight reset is due when the local date has passed it.
    business_date: Mapped[date]
    board_version: Mapped[int] = mapped_column(default=0)


class BoardRules(ReportSettingsColumns, Base, kw_only=True):
    __tablename__ = "board_rules"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    accept_timeout_s: Mapped[int] = mapped_column(default=60)
    beback_to_original: Mapped[bool] = mapped_column(default=True)
    appointment_consumes_turn: Mapped[bool] = mapped_column(default=False)
    block_on_pending_outcome: Mapped[bool] = mapped_column(default=True)
    idle_alert_min: Mapped[int] = mapped_column(default=120)
