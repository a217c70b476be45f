"""A store's outcome questions, and the answers given for each up."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict  # pydantic rejects typing.TypedDict before Python 3.12.

from floorturn.models.base import Base, StoreId, UpId, build_foreign_key


class QuestionType(StrEnum):
    YES_NO = "yes_no"
    SINGLE_CHOICE = "single_choice"
    NUMBER = "number"


class QuestionSnapshot(TypedDict):
    """A question as it was when the visit finished."""

    id: str
    label: str
    type: QuestionType
    options: list[str]
    required: bool
    counts_as_sold_value: str | None


class OutcomeQuestion(Base, kw_only=True):
    __tablename__ = "outcome_questions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    store_id: Mapped[StoreId] = mapped_column(index=True)
    label: Mapped[str]
    type: Mapped[QuestionType]
    options: Mapped[list[str]] = mapped_column(default_factory=list)
    required: Mapped[bool] = mapped_column(default=False)
    counts_as_sold_value: Mapped[str | None] = mapped_column(default=None)
    sort: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)

    def to_snapshot(self) -> QuestionSnapshot:
        return QuestionSnapshot(
            id=str(self.id),
            label=self.label,
            type=self.type,
            options=self.options,
            required=self.required,
            counts_as_sold_value=self.counts_as_sold_value,
        )


class OutcomeAnswer(Base, kw_only=True):
    __tablename__ = "outcome_answers"

    up_id: Mapped[UpId] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(build_foreign_key("outcome_questions.id"), primary_key=True)
    value: Mapped[str]
    answered_at: Mapped[datetime]
