from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from floorturn.models import QuestionType
from floorturn.schema_types import (
    EmptyAsNone,
    EntityRead,
    Line,
    Name,
    RequestSchema,
    ResponseSchema,
)
from floorturn.stores.report_setting_types import ReportRecipients, SendTime
from floorturn.stores.timezones import Timezone

MAX_OPTION_COUNT = 12
MAX_ACTIVE_QUESTION_COUNT = 20
MAX_QUESTION_COUNT = 100

ScopeIds = Annotated[list[UUID], Field(max_length=500)]
Options = Annotated[list[Name], Field(max_length=MAX_OPTION_COUNT)]
SoldValue = Annotated[Annotated[Line, StringConstraints(max_length=80)] | None, EmptyAsNone]


class RegionWrite(RequestSchema):
    name: Name


class RegionRead(EntityRead):
    name: str


class StoreCreate(RequestSchema):
    name: Name
    timezone: Timezone
    region_id: UUID | None = None


class StoreUpdate(RequestSchema):
    name: Name | None = None
    timezone: Timezone | None = None
    region_id: UUID | None = Field(None, description="Null takes the store out of its region.")
    active: bool | None = None


class StoreRead(EntityRead):
    name: str
    timezone: str
    region_id: UUID | None
    region_name: str | None = None
    active: bool


class RotationRules(ResponseSchema):
    """The rules that are copied to other stores."""

    accept_timeout_s: int
    beback_to_original: bool
    appointment_consumes_turn: bool
    block_on_pending_outcome: bool
    idle_alert_min: int


class RulesRead(RotationRules):
    store_id: UUID
    timezone: str
    report_recipients: list[str]
    daily_send_time: time


class RulesUpdate(RequestSchema):
    accept_timeout_s: int | None = Field(None, ge=15, le=300)
    beback_to_original: bool | None = None
    appointment_consumes_turn: bool | None = None
    block_on_pending_outcome: bool | None = None
    idle_alert_min: int | None = Field(None, ge=1, le=720)
    timezone: Timezone | None = None
    report_recipients: ReportRecipients | None = None
    daily_send_time: SendTime | None = None


class SettingsCopy(RequestSchema):
    store_ids: ScopeIds = Field(min_length=1, description="The stores that receive the settings.")


class QuestionCreate(RequestSchema):
    label: Name
    type: QuestionType
    options: Options = Field(default_factory=list)
    required: bool = False
    counts_as_sold_value: SoldValue = Field(None, description="A value makes this the question that decides a sale.")
    active: bool = True


class QuestionUpdate(RequestSchema):
    label: Name | None = None
    type: QuestionType | None = None
    options: Options | None = None
    required: bool | None = None
    counts_as_sold_value: SoldValue = Field(None, description="A value makes this the question that decides a sale.")
    active: bool | None = None


class QuestionOrder(RequestSchema):
    question_ids: list[UUID] = Field(max_length=MAX_ACTIVE_QUESTION_COUNT, description="Every active question.")


class QuestionRead(EntityRead):
    store_id: UUID
    label: str
    type: QuestionType
    options: list[str]
    required: bool
    counts_as_sold_value: str | None
    sort: int
    active: bool
