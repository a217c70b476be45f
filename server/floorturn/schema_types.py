"""Schema base classes and the field types whose limits several features share."""

from datetime import date
from typing import Annotated, Generic, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

PAGE_SIZE = 50

# PostgreSQL's text type cannot store NUL.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Line = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f]*$")]

Name = Annotated[Line, StringConstraints(min_length=1, max_length=80)]
Reason = Annotated[Text, StringConstraints(min_length=3, max_length=200)]
SearchText = Annotated[Text, StringConstraints(max_length=80)]
BusinessDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


def replace_empty_with_none(value: str | None) -> str | None:
    return value or None


EmptyAsNone = AfterValidator(replace_empty_with_none)


class RequestSchema(BaseModel):
    # A misspelled field is an error: ignoring it would drop the caller's data silently.
    model_config = ConfigDict(extra="forbid")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)


class EntityRead(ResponseSchema):
    id: UUID


ItemT = TypeVar("ItemT", bound=EntityRead)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None = Field(description="Pass as `cursor` to get the next page. Null on the last page.")

    @classmethod
    def from_overfetch(cls, items: list[ItemT]) -> Self:
        """`items` comes from a query limited to PAGE_SIZE + 1; the extra item shows that a next page exists."""
        next_cursor = items[PAGE_SIZE - 1].id if len(items) > PAGE_SIZE else None
        return cls(items=items[:PAGE_SIZE], next_cursor=next_cursor)
