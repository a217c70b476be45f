"""ASGI middleware."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from floorturn.clock import Clock


class ServerTimeMiddleware:
    """Adds `X-Server-Time`, from which the app corrects its timers. A header, because a 304 has no body."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_server_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("X-Server-Time", self.clock().isoformat(timespec="milliseconds"))
            await send(message)

        await self.app(scope, receive, send_with_server_time)
