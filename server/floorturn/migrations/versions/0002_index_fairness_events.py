"""Index fairness events"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_queue_events_fairness",
        "queue_events",
        ["store_id", "business_date"],
        postgresql_include=["rep_id", "kind", "actor_id", "at", "sequence"],
        postgresql_where=sa.text(
            "kind IN ('check_in', 'break', 'check_out', 'remove', 'midnight_reset', 'skip')"
            " OR kind IN ('reorder', 'remove', 'reassign', 'cancel', 'assign') AND actor_id IS NOT NULL"
        ),
    )
