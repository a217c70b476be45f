"""PostgreSQL NOTIFY channels. A notification is delivered to every API process when its transaction commits."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


class Channel(StrEnum):
    BOARD_CHANGED = "board_changed"  # The payload is a store id.
    ACCESS_CHANGED = "access_changed"  # The payload is a user id.


async def publish_notification(session: AsyncSession, channel: Channel, entity_id: UUID) -> None:
    await session.execute(select(func.pg_notify(channel.value, str(entity_id))))
