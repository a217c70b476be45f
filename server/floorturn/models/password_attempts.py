"""Recent password attempts that failed or are still being verified."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from floorturn.models.base import Base


class PasswordAttempt(Base, kw_only=True):
    __tablename__ = "password_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    account_key: Mapped[str] = mapped_column(index=True)
    source: Mapped[str]
    expires_at: Mapped[datetime]
