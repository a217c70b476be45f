"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

REFUSE_EVENT_UPDATES = """
CREATE FUNCTION refuse_queue_event_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = 'queue_events is append-only';
END
$$;
CREATE TRIGGER refuse_update BEFORE UPDATE ON queue_events EXECUTE FUNCTION refuse_queue_event_update();
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report_recipients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("daily_send_time", sa.Time(), nullable=False),
        sa.Column("report_periods", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("reports_scheduled_through", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "password_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_key", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_attempts")),
    )
    op.create_index(op.f("ix_password_attempts_account_key"), "password_attempts", ["account_key"], unique=False)
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("report_recipients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("daily_send_time", sa.Time(), nullable=False),
        sa.Column("report_periods", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("reports_scheduled_through", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_regions_org_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
    )
    op.create_index(op.f("ix_regions_org_id"), "regions", ["org_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "rep", "store_manager", "regional", "corporate", "display", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("store_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("region_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("disabled", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_users_org_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_org_id"), "users", ["org_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("previous_refresh_token_hash", name=op.f("uq_auth_sessions_previous_refresh_token_hash")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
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
        sa.Column("recipients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("delivered_recipients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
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
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("board_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_stores_org_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_stores_region_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_org_id"), "stores", ["org_id"], unique=False)
    op.create_table(
        "board_rules",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("accept_timeout_s", sa.Integer(), nullable=False),
        sa.Column("beback_to_original", sa.Boolean(), nullable=False),
        sa.Column("appointment_consumes_turn", sa.Boolean(), nullable=False),
        sa.Column("block_on_pending_outcome", sa.Boolean(), nullable=False),
        sa.Column("idle_alert_min", sa.Integer(), nullable=False),
        sa.Column("report_recipients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("daily_send_time", sa.Time(), nullable=False),
        sa.Column("report_periods", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("excluded_report_sections", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("reports_scheduled_through", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_board_rules_store_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_board_rules")),
    )
    op.create_table(
        "outcome_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("yes_no", "single_choice", "number", name="questiontype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("options", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("counts_as_sold_value", sa.Text(), nullable=True),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_outcome_questions_store_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outcome_questions")),
    )
    op.create_index(op.f("ix_outcome_questions_store_id"), "outcome_questions", ["store_id"], unique=False)
    op.create_table(
        "rep_statuses",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "off",
                "available",
                "pending_accept",
                "with_customer",
                "awaiting_outcome",
                "break",
                name="repstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("queue_position", sa.Integer(), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("current_up_id", sa.Uuid(), nullable=True),
        sa.Column("pending_outcome_count", sa.Integer(), nullable=False),
        sa.Column("notice_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_rep_statuses_store_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rep_statuses_user_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("store_id", "user_id", name=op.f("pk_rep_statuses")),
        sa.UniqueConstraint(
            "store_id",
            "queue_position",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_rep_statuses_store_id_queue_position"),
        ),
    )
    op.create_index(
        "uq_rep_statuses_checked_in_user_id",
        "rep_statuses",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state <> 'off'"),
    )
    op.create_table(
        "ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "visit_type",
            sa.Enum("walk_in", "be_back", "appointment", name="visittype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "unassigned",
                "pending",
                "accepted",
                "finished",
                "outcome_logged",
                "cancelled",
                "unserved",
                name="upstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("logged_by", sa.Uuid(), nullable=False),
        sa.Column("customer_label", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("rep_note", sa.Text(), nullable=True),
        sa.Column("original_up_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_rep_id", sa.Uuid(), nullable=True),
        sa.Column("requested_rep_id", sa.Uuid(), nullable=True),
        sa.Column("reserved_rep_id", sa.Uuid(), nullable=True),
        sa.Column("last_accepted_rep_id", sa.Uuid(), nullable=True),
        sa.Column("consumed_turn", sa.Boolean(), nullable=False),
        sa.Column("offered_rep_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("skipped_rep_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("excluded_rep_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("arrival_hour", sa.SmallInteger(), nullable=False),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accept_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("question_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_sold", sa.Boolean(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("assigned_rep_id"), "="),
            where=sa.text("state IN ('pending', 'accepted')"),
            deferrable="True",
            initially="DEFERRED",
            using="btree",
            name="ex_ups_one_active_up_per_rep",
        ),
        sa.ForeignKeyConstraint(
            ["assigned_rep_id"],
            ["users.id"],
            name=op.f("fk_ups_assigned_rep_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["logged_by"], ["users.id"], name=op.f("fk_ups_logged_by"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["original_up_id"], ["ups.id"], name=op.f("fk_ups_original_up_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_ups_store_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ups")),
    )
    op.create_index(
        "ix_ups_open",
        "ups",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('unassigned', 'pending', 'accepted')"),
    )
    op.create_index(
        "ix_ups_pending_deadline",
        "ups",
        ["accept_deadline_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        "ix_ups_pending_outcome",
        "ups",
        ["store_id", "assigned_rep_id"],
        unique=False,
        postgresql_where=sa.text("state = 'finished'"),
    )
    op.create_index(
        "ix_ups_rep_history", "ups", ["store_id", "assigned_rep_id", "business_date", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_ups_results",
        "ups",
        ["store_id", "business_date"],
        unique=False,
        postgresql_include=[
            "assigned_rep_id",
            "visit_type",
            "state",
            "is_sold",
            "arrival_hour",
            "assigned_at",
            "accepted_at",
        ],
    )
    op.create_table(
        "outcome_answers",
        sa.Column("up_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["outcome_questions.id"],
            name=op.f("fk_outcome_answers_question_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["up_id"], ["ups.id"], name=op.f("fk_outcome_answers_up_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("up_id", "question_id", name=op.f("pk_outcome_answers")),
    )
    op.create_table(
        "queue_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "check_in",
                "check_out",
                "break",
                "reorder",
                "remove",
                "midnight_reset",
                "arrive",
                "assign",
                "skip",
                "accept",
                "edit_details",
                "finish",
                "defer_outcome",
                "outcome",
                "correct_outcome",
                "offer_again",
                "send_to_rotation",
                "reassign",
                "cancel",
                "unserved",
                name="eventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("rep_id", sa.Uuid(), nullable=True),
        sa.Column("up_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("position_before", sa.Integer(), nullable=True),
        sa.Column("position_after", sa.Integer(), nullable=True),
        sa.Column("queue_before", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("queue_after", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_queue_events_actor_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["rep_id"], ["users.id"], name=op.f("fk_queue_events_rep_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_queue_events_store_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["up_id"], ["ups.id"], name=op.f("fk_queue_events_up_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queue_events")),
    )
    op.create_index(
        op.f("ix_queue_events_store_id_business_date_sequence"),
        "queue_events",
        ["store_id", "business_date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_queue_events_store_id_rep_id_business_date_sequence"),
        "queue_events",
        ["store_id", "rep_id", "business_date", "sequence"],
        unique=False,
    )
    op.execute(REFUSE_EVENT_UPDATES)
