"""The append-only audit log of a store's board. A trigger refuses updates."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from floorturn.models.base import Base, StoreId, UpId, UserId


class EventKind(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    BREAK = "break"
    REORDER = "reorder"
    REMOVE = "remove"
    MIDNIGHT_RESET = "midnight_reset"
    ARRIVE = "arrive"
    ASSIGN = "assign"
    SKIP = "skip"
    ACCEPT = "accept"
    EDIT_DETAILS = "edit_details"
    FINISH = "finish"
    DEFER_OUTCOME = "defer_outcome"
    OUTCOME = "outcome"
    CORRECT_OUTCOME = "correct_outcome"
    OFFER_AGAIN = "offer_again"
    SEND_TO_ROTATION = "send_to_rotation"
    REASSIGN = "reassign"
    CANCEL = "cancel"
    UNSERVED = "unserved"


class QueueEvent(Base, kw_only=True):
    __tablename__ = "queue_events"
    __table_args__ = (
        Index(None, "store_id", "business_date", "sequence"),
        Index(None, "store_id", "rep_id", "business_date", "sequence"),
        # Covers the event queries of the fairness report. Without it, they read a table page for nearly every event.
        Index(
            "ix_queue_events_fairness",
            "store_id",
            "business_date",
            postgresql_include=["rep_id", "kind", "actor_id", "at", "sequence"],
            postgresql_where=text(
                "kind IN ('check_in', 'break', 'check_out', 'remove', 'midnight_reset', 'skip')"
                " OR kind IN ('reorder', 'remove', 'reassign', 'cancel', 'assign') AND actor_id IS NOT NULL"
            ),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    # Orders the events of one transaction, which share `at`.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), init=False)
    store_id: Mapped[StoreId]
    kind: Mapped[EventKind]
    at: Mapped[datetime]
    business_date: Mapped[date]
    # Null when the server acted: an assignment, a timeout, the midnight reset.
    actor_id: Mapped[UserId | None] = mapped_column(default=None)
    rep_id: Mapped[UserId | None] = mapped_column(default=None)
    up_id: Mapped[UpId | None] = mapped_column(default=None)
    reason: Mapped[str | None] = mapped_column(default=None)
    # The positions of `rep_id`.
    position_before: Mapped[int | None] = mapped_column(default=None)
    position_after: Mapped[int | None] = mapped_column(default=None)
    # The whole queue as rep ids. Both are empty when the event left the order unchanged.
    queue_before: Mapped[list[UUID]] = mapped_column(default_factory=list)
    queue_after: Mapped[list[UUID]] = mapped_column(default_factory=list)
