"""The interface that a push vendor's adapter implements."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushPayload:
    """Carries no customer label or note: a push passes through a vendor and appears on a locked screen."""

    kind: Literal["up_assigned", "up_needs_manager"]
    store_id: UUID
    up_id: UUID
    title: str
    body: str


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str | None) -> None:
        """Replaces the user's device token. None unregisters it."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...
