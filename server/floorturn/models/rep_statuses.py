"""A rep's state and queue position in one store."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from floorturn.models.base import Base, StoreId, UserId

ONE_STORE_PER_REP_INDEX = "uq_rep_statuses_checked_in_user_id"


class RepState(StrEnum):
    OFF = "off"
    AVAILABLE = "available"
    PENDING_ACCEPT = "pending_accept"
    WITH_CUSTOMER = "with_customer"
    AWAITING_OUTCOME = "awaiting_outcome"
    BREAK = "break"


class RepStatus(Base, kw_only=True):
    """Exists exactly while the user is an enabled rep of the store."""

    __tablename__ = "rep_statuses"
    __table_args__ = (
        # Deferred, so that a renumbering can flush one row at a time.
        UniqueConstraint("store_id", "queue_position", deferrable=True, initially="DEFERRED"),
        Index(ONE_STORE_PER_REP_INDEX, "user_id", unique=True, postgresql_where=text("state <> 'off'")),
    )

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    state: Mapped[RepState] = mapped_column(default=RepState.OFF)
    state_changed_at: Mapped[datetime]
    queue_position: Mapped[int | None] = mapped_column(default=None)
    checked_in_at: Mapped[datetime | None] = mapped_column(default=None)
    last_up_at: Mapped[datetime | None] = mapped_column(default=None)
    # The up that the states pending_accept, with_customer and awaiting_outcome refer to.
    current_up_id: Mapped[UUID | None] = mapped_column(default=None)
    # The number of the rep's finished ups in this store, stored so that a board change loads no history.
    pending_outcome_count: Mapped[int] = mapped_column(default=0)
    # The latest event in which a timeout or a manager changed the rep's turn.
    notice_event_id: Mapped[UUID | None] = mapped_column(default=None)
