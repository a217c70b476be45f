"""Calls the PushGateway in the background, so that a call that fails or stalls delays and undoes nothing."""

import asyncio
import logging
from collections.abc import Awaitable
from uuid import UUID

from floorturn.push.gateway import PushGateway, PushPayload

logger = logging.getLogger(__name__)

GATEWAY_TIMEOUT_S = 10


class PushDispatcher:
    def __init__(self, gateway: PushGateway | None) -> None:
        self.gateway = gateway
        # The event loop keeps only weak references to tasks.
        self.tasks: set[asyncio.Task[None]] = set()

    def send_push(self, user_id: UUID, payload: PushPayload) -> None:
        if self.gateway is not None:
            self.start_call(self.gateway.send(user_id, payload))

    def register_token(self, user_id: UUID, token: str | None) -> None:
        if self.gateway is not None:
            self.start_call(self.gateway.register(user_id, token))

    def start_call(self, call: Awaitable[None]) -> None:
        task = asyncio.create_task(asyncio.wait_for(call, GATEWAY_TIMEOUT_S))
        self.tasks.add(task)
        task.add_done_callback(self.handle_completion)

    def handle_completion(self, task: asyncio.Task[None]) -> None:
        self.tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            # The vendor's message may contain a device token.
            logger.warning("PushGateway call failed: %s", type(error).__name__)
