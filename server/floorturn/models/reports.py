"""Report settings."""

from datetime import time

from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column


class ReportSettingsColumns(MappedAsDataclass, kw_only=True, eq=False):
    """Columns of each report scope: a store's rules, a region and an organization."""

    report_recipients: Mapped[list[str]] = mapped_column(default_factory=list)
    daily_send_time: Mapped[time] = mapped_column(default=time(7))
