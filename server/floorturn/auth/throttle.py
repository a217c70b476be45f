"""Limits password guesses, in PostgreSQL so that the limits hold across processes.

The limits are per account, never per address alone: a store's devices share one address. One source cannot reach the
account's limit, so it cannot block the owner's sign-in from elsewhere. Existing sessions are not affected.
"""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import Address

from floorturn.context import AppContext, UnitOfWork
from floorturn.errors import RateLimitError
from floorturn.models import PasswordAttempt, User

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_SOURCE = 10
MAX_ATTEMPTS_PER_ACCOUNT = 50

# The source of every password change.
SIGNED_IN_SOURCE = "signed_in"


def get_attempt_source(client: Address | None) -> str:
    try:
        address = ip_address(client.host if client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        # One subscriber has a whole /64.
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)


def build_account_key(auth_subject: str, user: User | None) -> str:
    """Covers the password hash, so that a password reset lifts the limit. An unknown login is limited like a known
    one. Hashed, because people type their password into the login field."""
    return hashlib.sha256(f"{auth_subject}\0{user.password_hash if user else ''}".encode()).hexdigest()


def require_below_limit(attempts: list[PasswordAttempt], max_attempt_count: int, now: datetime) -> None:
    if len(attempts) < max_attempt_count:
        return
    retry_after_s = math.ceil((min(attempt.expires_at for attempt in attempts) - now).total_seconds())
    delay = f"{math.ceil(retry_after_s / 60)} minutes" if retry_after_s > 60 else "a minute"
    message = f"Too many wrong passwords. Try again in {delay}, or ask your manager to reset your password."
    raise RateLimitError("too_many_attempts", message, retry_after_s)


async def record_attempt(unit: UnitOfWork, auth_subject: str, user: User | None, source: str) -> PasswordAttempt:
    """Commits the attempt before the password is verified, so that parallel attempts count each other, and releases
    the connection for the duration of the hashing. A refused attempt is not recorded."""
    account_key = build_account_key(auth_subject, user)
    await unit.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(account_key, 0))))
    now = unit.context.clock()
    query = select(PasswordAttempt).where(PasswordAttempt.account_key == account_key, PasswordAttempt.expires_at > now)
    attempts = list(await unit.session.scalars(query))
    require_below_limit([attempt for attempt in attempts if attempt.source == source], MAX_ATTEMPTS_PER_SOURCE, now)
    require_below_limit(attempts, MAX_ATTEMPTS_PER_ACCOUNT, now)

    attempt = PasswordAttempt(account_key=account_key, source=source, expires_at=now + ATTEMPT_WINDOW)
    unit.session.add(attempt)
    await unit.commit()
    await unit.session.close()
    return attempt


@asynccontextmanager
async def throttle_attempt(
    unit: UnitOfWork, auth_subject: str, user: User | None, source: str
) -> AsyncIterator[PasswordAttempt]:
    """Verify the password inside this block. The attempt counts as a wrong guess until `clear_attempts`."""
    with unit.context.password_hasher.source_queues.join_queue(source) as source_lock:
        attempt = await record_attempt(unit, auth_subject, user, source)
        async with source_lock:
            yield attempt


async def clear_attempts(session: AsyncSession, successful_attempt: PasswordAttempt) -> None:
    await session.execute(
        delete(PasswordAttempt).where(
            PasswordAttempt.account_key == successful_attempt.account_key,
            PasswordAttempt.source == successful_attempt.source,
        )
    )


async def delete_expired_attempts(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(PasswordAttempt).where(PasswordAttempt.expires_at <= context.clock()))
