"""Queues a process's password attempts by source, so that a flood from one address delays only that address."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from floorturn.errors import RateLimitError

# A longer queue would outlast the app's request timeout.
MAX_QUEUE_LENGTH = 60
FULL_QUEUE_RETRY_AFTER_S = 10


@dataclass
class SourceQueue:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    length: int = 0


class SourceQueues:
    def __init__(self) -> None:
        self.queues: dict[str, SourceQueue] = {}

    @contextmanager
    def join_queue(self, source: str) -> Iterator[asyncio.Lock]:
        """Yields the lock to hold while hashing."""
        queue = self.queues.setdefault(source, SourceQueue())
        if queue.length >= MAX_QUEUE_LENGTH:
            message = "Many people are signing in right now. Try again in a few seconds."
            raise RateLimitError("sign_in_busy", message, FULL_QUEUE_RETRY_AFTER_S)
        queue.length += 1
        try:
            yield queue.lock
        finally:
            queue.length -= 1
            if queue.length == 0:
                del self.queues[source]
