from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, EmailStr, Field

from floorturn.auth.schemas import AuthSubject, UserRead
from floorturn.models import Role
from floorturn.schema_types import Name, Page, RequestSchema, SearchText, replace_empty_with_none
from floorturn.stores.schemas import ScopeIds

OptionalEmailAddress = Annotated[EmailStr | None, BeforeValidator(replace_empty_with_none)]


class UserCreate(RequestSchema):
    auth_subject: AuthSubject
    display_name: Name
    email: OptionalEmailAddress = None
    role: Role
    store_ids: ScopeIds = Field(default_factory=list)
    region_ids: ScopeIds = Field(default_factory=list)


class UserUpdate(RequestSchema):
    auth_subject: AuthSubject | None = None
    display_name: Name | None = None
    email: OptionalEmailAddress = Field(None, description="Null removes the address.")
    role: Role | None = None
    store_ids: ScopeIds | None = None
    region_ids: ScopeIds | None = None
    disabled: bool | None = None


class UserCredentialsRead(UserRead):
    temporary_password: str


class UserFilter(RequestSchema):
    search: SearchText = Field("", description="Words to find in the name, the login or the e-mail address.")
    role: Role | None = None
    store: UUID | None = None
    cursor: UUID | None = None


class UserPage(Page[UserRead]):
    pass
