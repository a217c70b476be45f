"""Sign-in sessions and password changes."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.schemas import LoginRequest, PasswordChangeRequest, SessionRead, UserRead
from floorturn.auth.throttle import SIGNED_IN_SOURCE, clear_attempts, throttle_attempt
from floorturn.auth.tokens import AccessClaims, create_access_token, derive_next_refresh_token, hash_refresh_token
from floorturn.context import UnitOfWork
from floorturn.errors import ForbiddenError, InvalidInputError, UnauthenticatedError
from floorturn.models import AuthSession, User
from floorturn.sql.notifications import Channel, publish_notification

# Counted from the latest refresh.
AUTH_SESSION_LIFETIME = timedelta(days=30)

SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), ~User.disabled)
)


class AccountNotAuthorizedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("account_not_authorized", "Account not authorized")


async def get_session_user(session: AsyncSession, claims: AccessClaims) -> User:
    user = await session.scalar(SESSION_USER_QUERY, {"auth_session_id": claims.auth_session_id})
    if user is None:
        raise UnauthenticatedError
    return user


def build_session_read(unit: UnitOfWork, user: User, auth_session_id: UUID, refresh_token: str) -> SessionRead:
    access_token = create_access_token(unit.context, auth_session_id)
    return SessionRead(access_token=access_token, refresh_token=refresh_token, user=UserRead.model_validate(user))


def start_session(unit: UnitOfWork, user: User) -> SessionRead:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=unit.context.clock() + AUTH_SESSION_LIFETIME,
    )
    unit.session.add(auth_session)
    return build_session_read(unit, user, auth_session.id, refresh_token)


async def lock_unchanged_user(session: AsyncSession, user: User) -> User | None:
    """Returns None if the user was disabled or given another password while the password was being verified."""
    query = select(User).where(User.id == user.id, User.password_hash == user.password_hash, ~User.disabled)
    return await session.scalar(query.with_for_update(key_share=True))


async def sign_in(unit: UnitOfWork, request: LoginRequest, source: str) -> SessionRead:
    hasher = unit.context.password_hasher
    user = await unit.session.scalar(select(User).where(User.auth_subject == request.auth_subject, ~User.disabled))
    async with throttle_attempt(unit, request.auth_subject, user, source) as attempt:
        is_valid = user is not None and await hasher.verify_password(request.password, user.password_hash)
        # A temporary password's hash is cheap to verify.
        if user is None or (user.must_change_password and not is_valid):
            await hasher.simulate_verification()
    if user is None or not is_valid or (user := await lock_unchanged_user(unit.session, user)) is None:
        raise AccountNotAuthorizedError

    await clear_attempts(unit.session, attempt)
    await unit.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.expires_at <= unit.context.clock())
    )
    return start_session(unit, user)


async def change_password(unit: UnitOfWork, user: User, request: PasswordChangeRequest) -> SessionRead:
    hasher = unit.context.password_hasher
    if request.new_password == request.current_password:
        raise InvalidInputError({"new_password": "Choose a password that differs from the current one."})
    async with throttle_attempt(unit, user.auth_subject, user, SIGNED_IN_SOURCE):
        if not await hasher.verify_password(request.current_password, user.password_hash):
            raise InvalidInputError({"current_password": "That isn't your current password."})
        password_hash = await hasher.hash_password(request.new_password)

    locked_user = await lock_unchanged_user(unit.session, user)
    if locked_user is None:
        raise UnauthenticatedError
    locked_user.password_hash = password_hash
    locked_user.must_change_password = False
    await end_user_sessions(unit.session, user.id)
    return start_session(unit, locked_user)


def has_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    """The previous token stays valid until its successor is used, because the response may have been lost."""
    token_hash = hash_refresh_token(refresh_token)
    return or_(AuthSession.refresh_token_hash == token_hash, AuthSession.previous_refresh_token_hash == token_hash)


async def refresh_session(unit: UnitOfWork, refresh_token: str) -> SessionRead:
    now = unit.context.clock()
    query = (
        select(AuthSession, User)
        .join(User, User.id == AuthSession.user_id)
        .where(has_refresh_token(refresh_token), AuthSession.expires_at > now, ~User.disabled)
        .with_for_update(of=AuthSession)
    )
    row = (await unit.session.execute(query)).one_or_none()
    if row is None:
        raise UnauthenticatedError
    auth_session, user = row
    next_refresh_token = derive_next_refresh_token(unit.context, refresh_token)
    auth_session.previous_refresh_token_hash = hash_refresh_token(refresh_token)
    auth_session.refresh_token_hash = hash_refresh_token(next_refresh_token)
    auth_session.expires_at = now + AUTH_SESSION_LIFETIME
    return build_session_read(unit, user, auth_session.id, next_refresh_token)


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    statement = delete(AuthSession).where(has_refresh_token(refresh_token)).returning(AuthSession.user_id)
    if user_id := await session.scalar(statement):
        await publish_notification(session, Channel.ACCESS_CHANGED, user_id)


async def end_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    await publish_notification(session, Channel.ACCESS_CHANGED, user_id)
