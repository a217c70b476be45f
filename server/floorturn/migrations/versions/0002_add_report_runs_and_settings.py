"""Add report runs and settings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "report_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope", sa.Enum("store", "region", "org", name="scopetype", native_enum=False, length=32), nullable=False
        ),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "week", "month", "custom", name="reportperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="runstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("delivered_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["requested_by"],
            ["users.id"],
            name=op.f("fk_report_runs_requested_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_runs")),
    )
    op.create_index(
        "ix_report_runs_due",
        "report_runs",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_report_runs_requested_by_created_at"), "report_runs", ["requested_by", "created_at"], unique=False
    )
    op.create_index(op.f("ix_report_runs_scope_id_created_at"), "report_runs", ["scope_id", "created_at"], unique=False)
    op.create_index(
        "uq_report_runs_scheduled",
        "report_runs",
        ["scope", "scope_id", "period", "from_date"],
        unique=True,
        postgresql_where=sa.text("requested_by IS NULL"),
    )
    op.add_column(
        "board_rules",
        sa.Column("report_periods", postgresql.ARRAY(sa.Text()), server_default="{day,week,month}", nullable=False),
    )
    op.add_column(
        "board_rules",
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column("board_rules", sa.Column("reports_scheduled_through", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "organizations",
        sa.Column("report_periods", postgresql.ARRAY(sa.Text()), server_default="{day,week,month}", nullable=False),
    )
    op.add_column(
        "organizations",
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column("organizations", sa.Column("reports_scheduled_through", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "regions",
        sa.Column("report_periods", postgresql.ARRAY(sa.Text()), server_default="{day,week,month}", nullable=False),
    )
    op.add_column(
        "regions",
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column("regions", sa.Column("reports_scheduled_through", sa.DateTime(timezone=True), nullable=True))
