"""Size limits of request bodies and WebSocket messages."""

from dataclasses import dataclass

from starlette import status
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from floorturn.api.error_responses import ErrorRead, ErrorResponse

KILOBYTE = 1024
MAX_SOCKET_MESSAGE_LENGTH = 4 * KILOBYTE


@dataclass(frozen=True)
class BodyLimit:
    byte_count: int
    message: str


DEFAULT_LIMIT = BodyLimit(256 * KILOBYTE, "This request is over 256 KB, which is the limit.")
# A 2 MB file and the multipart form around it.
UPLOAD_LIMIT = BodyLimit(2048 * KILOBYTE + 64 * KILOBYTE, "This file is over 2 MB, which is the limit.")


def get_body_limit(scope: Scope) -> BodyLimit:
    return UPLOAD_LIMIT if scope["path"].startswith("/roster/") else DEFAULT_LIMIT


def build_body_limit_response(scope: Scope) -> ErrorResponse:
    return ErrorResponse(ErrorRead(code="content_too_large", message=get_body_limit(scope).message), 413)


class SizeLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            await self.limit_socket_messages(scope, receive, send)
        elif scope["type"] == "http" and scope["method"] != "GET":
            await self.limit_body(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    async def limit_body(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Starlette refuses a declared length in plain text, so that case is answered here. For a chunked body it
        raises an HTTPException, which reaches the error handlers."""
        byte_count = get_body_limit(scope).byte_count
        if int(Headers(scope=scope).get("content-length", 0)) > byte_count:
            await build_body_limit_response(scope)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, byte_count)(scope, receive, send)

    async def limit_socket_messages(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_within_limit() -> Message:
            message = await receive()
            if len(message.get("text") or message.get("bytes") or "") <= MAX_SOCKET_MESSAGE_LENGTH:
                return message
            await send({"type": "websocket.close", "code": status.WS_1009_MESSAGE_TOO_BIG})
            return {"type": "websocket.disconnect", "code": status.WS_1009_MESSAGE_TOO_BIG}

        await self.app(scope, receive_within_limit, send)
