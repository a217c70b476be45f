from enum import StrEnum

from fastapi import UploadFile
from pydantic import Field

from floorturn.models import Role
from floorturn.schema_types import RequestSchema, ResponseSchema
from floorturn.stores.timezones import Timezone


class RosterUpload(RequestSchema):
    file: UploadFile


class RosterImport(RosterUpload):
    timezone: Timezone | None = Field(None, description="Of the stores that the import creates.")
    reissue_passwords: bool = Field(
        False, description="Also replace the temporary passwords of the file's users who have not chosen their own."
    )


class RosterRowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    ERROR = "error"


class RosterRowRead(ResponseSchema):
    row_number: int
    status: RosterRowStatus
    display_name: str
    auth_subject: str
    role: Role | None = None
    assignment_names: list[str] = Field(default_factory=list, description="The user's stores or regions.")
    error: str | None = None


class RosterStoreRead(ResponseSchema):
    name: str
    region_name: str | None
    is_new: bool = Field(description="False for an existing store that the import puts into a region.")


class RosterPreviewRead(ResponseSchema):
    rows: list[RosterRowRead]
    stores: list[RosterStoreRead]
    new_region_names: list[str]
    reissuable_count: int = Field(description="The existing users whom `reissue_passwords` would affect.")


class TextFileRead(ResponseSchema):
    file_name: str
    content: str


class RosterResultRead(ResponseSchema):
    created_user_count: int
    created_store_count: int
    password_count: int
    passwords_file: TextFileRead | None
