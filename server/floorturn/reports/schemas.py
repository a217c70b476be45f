"""The report's request and its figures."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from floorturn.models import QuestionType, ReportPeriod, ScopeType, VisitType
from floorturn.reports.periods import DateRange
from floorturn.results import ResultCounts
from floorturn.schema_types import BusinessDate, RequestSchema, ResponseSchema

MAX_DAY_COUNT = 366

BucketUnit = Literal["hour", "day", "week"]
ExportContent = Literal["tables", "visits"]


class ScopeFilter(RequestSchema):
    scope: ScopeType
    scope_id: UUID


class ReportFilter(ScopeFilter):
    from_date: BusinessDate = Field(alias="from")
    to_date: BusinessDate = Field(alias="to", description=f"Inclusive. A report covers up to {MAX_DAY_COUNT} days.")

    @field_validator("to_date")
    @classmethod
    def validate_day_count(cls, to_date: date, info: ValidationInfo) -> date:
        day_count = DateRange(info.data.get("from_date", to_date), to_date).day_count
        if day_count < 1:
            raise ValueError("The last day can't be before the first day.")
        if day_count > MAX_DAY_COUNT:
            raise ValueError(f"A report covers up to {MAX_DAY_COUNT} days.")
        return to_date

    @property
    def dates(self) -> DateRange:
        return DateRange(self.from_date, self.to_date)


class ExportFilter(ReportFilter):
    content: ExportContent = "tables"


class ReportScopeRead(ResponseSchema):
    scope: ScopeType
    scope_id: UUID
    name: str
    store_count: int
    timezone: str = Field(description="Of the scope's stores, the time zone in which a day ends last.")


class TrafficCounts(ResponseSchema):
    walk_in_count: int = 0
    be_back_count: int = 0
    appointment_count: int = 0


class ReportCounts(ResultCounts, TrafficCounts):
    pass


class VisitTypeResults(ResultCounts):
    visit_type: VisitType


class StoreResults(ReportCounts):
    store_id: UUID
    name: str


class RepResults(ReportCounts):
    """One rep in one store. Counts only the visits that the rep accepted."""

    rep_id: UUID
    display_name: str
    store_id: UUID


class TrafficBucket(TrafficCounts):
    start_date: date
    end_date: date
    hour: int | None = None
    traffic_count: int = 0


class Traffic(ResponseSchema):
    bucket_unit: BucketUnit
    traffic_buckets: list[TrafficBucket]


class PeriodComparison(ResponseSchema):
    from_date: date
    to_date: date
    totals: ResultCounts
    traffic_change_percentage: float | None
    sold_change_percentage: float | None
    closing_change_points: float | None


class ChoiceCount(ResponseSchema):
    value: str
    count: int
    percentage: float | None


class QuestionResults(ResponseSchema):
    """The answers to one wording of a question: an edit of its label or type starts a new entry."""

    question_id: UUID
    label: str
    type: QuestionType
    is_current: bool
    answer_count: int
    choices: list[ChoiceCount] = Field(default_factory=list)
    # Decimal text, because a float cannot hold every sum exactly.
    sum: str | None = None
    average: str | None = None


class WeekdayHourTraffic(ResponseSchema):
    weekday: int = Field(description="0 is Monday.")
    hour: int
    traffic_count: int


class RepFairness(TrafficCounts):
    rep_id: UUID
    display_name: str
    floor_hours: float
    walk_ins_per_hour: float | None
    skip_count: int = 0
    median_accept_s: int | None = None
    median_visit_s: int | None = None
    pending_outcome_count: int = 0
    manager_move_count: int = 0


class StoreDetails(ResponseSchema):
    questions: list[QuestionResults]
    weekday_hours: list[WeekdayHourTraffic]
    fairness: list[RepFairness]


class Report(Traffic):
    scope: ScopeType
    scope_id: UUID
    scope_name: str
    period: ReportPeriod
    from_date: date
    to_date: date
    totals: ReportCounts
    median_accept_s: int | None
    previous: PeriodComparison
    visit_types: list[VisitTypeResults]
    stores: list[StoreResults] = Field(description="Highest closing percentage first.")
    reps: list[RepResults] = Field(description="Highest closing percentage first.")
    store_details: StoreDetails | None = Field(description="Null unless the scope is one store.")

    @property
    def dates(self) -> DateRange:
        return DateRange(self.from_date, self.to_date)
