"""Engines, sessions and migrations."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from psycopg.errors import UniqueViolation
from sqlalchemy import URL, NullPool, create_engine, exc, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_S = 2
POOL_TIMEOUT_S = 5
POLL_POOL_SIZE = 5

# With the keepalives each side detects a lost peer within 10 s, so that a dead API host releases its store locks.
SERVER_SETTINGS = {
    "timezone": "UTC",
    "jit": "off",  # JIT compilation takes longer than it saves on the report queries.
    "tcp_keepalives_idle": 5,
    "tcp_keepalives_interval": 2,
    "tcp_keepalives_count": 2,
    "tcp_user_timeout": 8000,
}
CONNECTION_PARAMETERS: dict[str, str | int] = {
    "connect_timeout": CONNECT_TIMEOUT_S,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 2,
    "tcp_user_timeout": 8000,
    "options": " ".join(f"-c {name}={value}" for name, value in SERVER_SETTINGS.items()),
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, pool_size: int = 10, is_autocommit: bool = False) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        # Statement parameters include password hashes and customer notes, which must not reach the logs.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


class PollPool:
    """For board polls, which are most requests. Without a transaction a poll is one round trip instead of three, and
    keeps its prepared statements, which psycopg discards at every rollback. Reports cannot exhaust this pool."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url, pool_size=POLL_POOL_SIZE, is_autocommit=True)
        # Admits polls in arrival order. In SQLAlchemy's pool a new request overtakes the waiting ones.
        self.semaphore = asyncio.Semaphore(POLL_POOL_SIZE)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_S):
                await self.semaphore.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"No poll connection was free within {POOL_TIMEOUT_S} s") from error
        try:
            async with self.engine.connect() as connection:
                yield connection
        finally:
            self.semaphore.release()


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False, autoflush=False)


def is_unique_violation(error: exc.IntegrityError, constraint_name: str) -> bool:
    return isinstance(error.orig, UniqueViolation) and error.orig.diag.constraint_name == constraint_name


def apply_migrations(database_url: str) -> None:
    config = Config()
    config.set_main_option("script_location", "floorturn:migrations")
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
