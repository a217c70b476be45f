"""An in-memory PushGateway."""

import asyncio
from collections import deque
from typing import Literal
from uuid import UUID

from floorturn.push.gateway import PushPayload


class FakePushGateway:
    def __init__(self) -> None:
        self.mode: Literal["deliver", "fail", "stall"] = "deliver"
        self.tokens: dict[UUID, str | None] = {}
        self.sent_pushes: deque[tuple[UUID, PushPayload]] = deque(maxlen=1000)

    async def register(self, user_id: UUID, token: str | None) -> None:
        self.tokens[user_id] = token

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        if self.mode == "fail":
            raise ConnectionError("FakePushGateway.mode is 'fail'")
        if self.mode == "stall":
            await asyncio.Event().wait()
        self.sent_pushes.append((user_id, payload))
