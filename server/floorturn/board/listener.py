"""Relays PostgreSQL notifications to this process's WebSocket subscriptions."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo

from floorturn.database import CONNECTION_PARAMETERS
from floorturn.sql.notifications import Channel

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1


@dataclass(eq=False)
class Subscription:
    # An Event merges a burst of changes into one message, so a slow client builds up no backlog.
    board_changed: asyncio.Event = field(default_factory=asyncio.Event)
    access_changed: asyncio.Event = field(default_factory=asyncio.Event)
    listener_reconnected: asyncio.Event = field(default_factory=asyncio.Event)


class BoardListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        # Keyed by store id and by user id, as they appear in a notification's payload.
        self.subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, store_id: UUID, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        groups = [self.subscriptions[str(store_id)], self.subscriptions[str(user_id)]]
        for group in groups:
            group.add(subscription)
        try:
            yield subscription
        finally:
            for group in groups:
                group.discard(subscription)

    async def run(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except psycopg.OperationalError:
                logger.warning(
                    "LISTEN connection is unavailable; reconnecting in %s s", RECONNECT_DELAY_S, exc_info=True
                )
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def relay_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            make_conninfo(self.database_url, **CONNECTION_PARAMETERS), autocommit=True
        )
        async with connection:
            await connection.execute(f"LISTEN {Channel.BOARD_CHANGED}; LISTEN {Channel.ACCESS_CHANGED}")
            # Notifications sent while there was no connection are lost.
            for group in self.subscriptions.values():
                for subscription in group:
                    subscription.board_changed.set()
                    subscription.listener_reconnected.set()
            async for notification in connection.notifies():
                for subscription in self.subscriptions.get(notification.payload, ()):
                    is_board_change = notification.channel == Channel.BOARD_CHANGED
                    (subscription.board_changed if is_board_change else subscription.access_changed).set()
