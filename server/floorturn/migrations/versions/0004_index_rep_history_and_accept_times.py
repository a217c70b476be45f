"""Index rep history and accept times"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    result_columns = ["assigned_rep_id", "visit_type", "state", "is_sold", "arrival_hour", "assigned_at", "accepted_at"]
    op.drop_index("ix_ups_results", table_name="ups")
    op.create_index("ix_ups_results", "ups", ["store_id", "business_date"], postgresql_include=result_columns)
    op.create_index("ix_ups_rep_history", "ups", ["store_id", "assigned_rep_id", "business_date", "created_at", "id"])
    op.create_index(
        "ix_queue_events_store_id_rep_id_business_date_sequence",
        "queue_events",
        ["store_id", "rep_id", "business_date", "sequence"],
    )
