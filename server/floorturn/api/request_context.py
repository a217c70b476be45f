"""The request id, the headers of every response, and the access log."""

import logging
import secrets
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from floorturn.clock import Clock
from floorturn.logging_config import current_request_id

logger = logging.getLogger("floorturn.access")


def log_request(scope: Scope, status_code: int, duration_s: float) -> None:
    # Unchanged polls and health checks are nearly all requests, and say nothing.
    if status_code == 304 or (status_code == 200 and scope["path"].startswith("/health")):
        return
    fields = {
        "method": scope["method"],
        # Without the query string, which contains search text.
        "path": scope["path"],
        "status": status_code,
        "duration_ms": round(duration_s * 1000, 1),
        "client": scope["client"][0] if scope.get("client") else None,
    }
    logger.info("request", extra={"fields": fields})


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = perf_counter()
        request_id = secrets.token_hex(8)
        # Not reset afterwards: the task ends with the request, and uvicorn logs an unhandled exception after this call.
        current_request_id.set(request_id)

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = message["headers"] = [
                    *message["headers"],
                    (b"x-request-id", request_id.encode()),
                    # The app corrects its timers from this. A header, because a 304 has no body.
                    (b"x-server-time", self.clock().isoformat(timespec="milliseconds").encode()),
                    (b"x-content-type-options", b"nosniff"),
                ]
                if b"cache-control" not in dict(headers):
                    headers.append((b"cache-control", b"no-store"))
                log_request(scope, message["status"], perf_counter() - start_time)
            await send(message)

        await self.app(scope, receive, send_with_headers)
