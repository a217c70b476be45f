"""The dependencies that an entry point hands in, and the unit of work that services receive."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.passwords import PasswordHasher
from floorturn.clock import Clock
from floorturn.config import Settings
from floorturn.database import PollPool, SessionFactory
from floorturn.push.dispatcher import PushDispatcher
from floorturn.push.gateway import PushPayload


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    poll_pool: PollPool
    password_hasher: PasswordHasher
    push_dispatcher: PushDispatcher


@dataclass
class UnitOfWork:
    """One database session, and the pushes to send once its transaction has committed."""

    context: AppContext
    session: AsyncSession
    pending_pushes: list[tuple[UUID, PushPayload]] = field(default_factory=list)

    async def commit(self) -> None:
        await self.session.commit()
        for user_id, payload in self.pending_pushes:
            self.context.push_dispatcher.send_push(user_id, payload)
        self.pending_pushes.clear()


@asynccontextmanager
async def open_unit_of_work(context: AppContext) -> AsyncIterator[UnitOfWork]:
    session = context.session_factory()
    try:
        yield UnitOfWork(context, session)
    finally:
        await session.close()


def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def provide_unit_of_work(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    async with open_unit_of_work(get_app_context(connection)) as unit:
        yield unit


# The function scope returns the connection to the pool before the response is sent to a possibly slow client.
RequestUnit = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]
