"""Users and their sign-in sessions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from floorturn.models.base import Base, OrganizationId, UserId


class Role(StrEnum):
    REP = "rep"
    STORE_MANAGER = "store_manager"
    REGIONAL = "regional"
    CORPORATE = "corporate"
    DISPLAY = "display"


class User(Base, kw_only=True):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    org_id: Mapped[OrganizationId] = mapped_column(index=True)
    # Stored trimmed and case-folded.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    email: Mapped[str | None] = mapped_column(default=None)
    role: Mapped[Role]
    store_ids: Mapped[list[UUID]] = mapped_column(default_factory=list)
    region_ids: Mapped[list[UUID]] = mapped_column(default_factory=list)
    disabled: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str] = mapped_column(repr=False)
    must_change_password: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(default=None, repr=False)


class AuthSession(Base, kw_only=True):
    """One signed-in device. Deleting the row revokes its access token and its refresh token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True, default=None)
    expires_at: Mapped[datetime]
