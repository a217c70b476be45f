"""Serves the web build under /app/, with its security, cache and compression headers."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from starlette.datastructures import MutableHeaders
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = [
    "default-src 'self'",
    # react-native-web and Reanimated create style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    # Vite inlines small assets.
    "img-src 'self' data:",
    "font-src 'self' data:",
    "media-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
]
SECURITY_HEADERS = {
    "Content-Security-Policy": "; ".join(CONTENT_SECURITY_POLICY),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
    "Referrer-Policy": "no-referrer",
    "X-Frame-Options": "DENY",
}
# Vite puts a hash of the content in the name of each file here.
HASHED_ASSET_PREFIX = "/app/assets/"
# Below the size of a file response's chunks, so that compression never runs on the event loop.
COMPRESSION_THREAD_MIN_BYTES = 16 * 1024


class WebHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                # A missing asset is answered with 404 or with index.html. Neither may be cached under its name.
                is_found = message["status"] < 400 and "text/html" not in headers.get("Content-Type", "")
                is_immutable = is_found and scope["path"].startswith(HASHED_ASSET_PREFIX)
                headers["Cache-Control"] = "public, max-age=31536000, immutable" if is_immutable else "no-cache"
            await send(message)

        await self.app(scope, receive, send_with_headers)


async def redirect_to_web_build() -> RedirectResponse:
    return RedirectResponse("/app/")


def mount_web_build(app: FastAPI, directory: Path) -> None:
    """A sub-application, so that API requests do not pass through its middleware."""
    web_app = FastAPI(openapi_url=None)
    web_app.frontend("/", directory=directory, fallback="index.html")
    web_app.add_middleware(GZipMiddleware, compresslevel=6, thread_minimum_size=COMPRESSION_THREAD_MIN_BYTES)
    web_app.add_middleware(WebHeadersMiddleware)
    app.mount("/app", web_app)
    for path in ("/", "/app"):
        app.add_api_route(path, redirect_to_web_build, methods=["GET", "HEAD"], include_in_schema=False)
