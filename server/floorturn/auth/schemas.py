from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from floorturn.models import Role
from floorturn.schema_types import EntityRead, Line, RequestSchema, ResponseSchema

AuthSubject = Annotated[Line, StringConstraints(min_length=1, max_length=254), AfterValidator(str.casefold)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
Token = Annotated[str, StringConstraints(min_length=1, max_length=512)]


def parse_email_address(auth_subject: str) -> str | None:
    """Returns None for a username, which may contain "@" without being an address."""
    try:
        return validate_email(auth_subject, check_deliverability=False).normalized
    except EmailNotValidError:
        return None


class LoginRequest(RequestSchema):
    auth_subject: AuthSubject
    password: Password


class PasswordChangeRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class RefreshTokenRequest(RequestSchema):
    refresh_token: Token


class UserRead(EntityRead):
    org_id: UUID
    auth_subject: str
    display_name: str
    email: str | None
    role: Role
    store_ids: list[UUID]
    region_ids: list[UUID]
    disabled: bool
    must_change_password: bool


class SessionRead(ResponseSchema):
    access_token: str
    refresh_token: str
    user: UserRead
