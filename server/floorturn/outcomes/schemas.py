from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from floorturn.board.schemas import UpRead
from floorturn.models import UpState
from floorturn.results import ResultCounts
from floorturn.schema_types import BusinessDate, Line, Page, Reason, RequestSchema, ResponseSchema, SearchText


class Answer(RequestSchema):
    question_id: UUID
    value: Annotated[Line, StringConstraints(max_length=80)] = Field(
        description='"yes", "no", one of the options, or a decimal number.'
    )


class OutcomeCreate(RequestSchema):
    answers: list[Answer] = Field(max_length=50)


class OutcomeCorrection(OutcomeCreate):
    reason: Reason


class AnswerRead(ResponseSchema):
    question_id: UUID
    value: str


class UpDetailRead(UpRead):
    assigned_rep_name: str | None
    answers: list[AnswerRead]


class UpPage(Page[UpDetailRead]):
    pass


class UpFilter(RequestSchema):
    store: UUID
    rep_id: UUID | None = None
    date: BusinessDate | None = None
    state: UpState | None = None
    accepted_only: bool = Field(False, description="Only the visits that a be-back can be linked to.")
    search: SearchText = Field("", description="Words to find in the customer label or the notes.")
    cursor: UUID | None = None


class RepResultsRead(ResponseSchema):
    rep_id: UUID
    display_name: str
    day: ResultCounts
    week: ResultCounts
    month: ResultCounts
