"""Builds the FastAPI application from the dependencies that an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.errors import ServerErrorMiddleware

from floorturn.api.error_handlers import handle_unexpected_error, register_error_handlers
from floorturn.api.error_responses import ErrorRead
from floorturn.api.request_context import RequestContextMiddleware
from floorturn.api.routes import ROUTERS
from floorturn.api.size_limits import SizeLimitMiddleware
from floorturn.api.web_build import mount_web_build
from floorturn.auth.passwords import PasswordHasher
from floorturn.board.listener import BoardListener
from floorturn.clock import Clock, get_utc_now
from floorturn.config import Settings
from floorturn.context import AppContext
from floorturn.database import PollPool, create_database_engine, create_session_factory
from floorturn.push.dispatcher import PushDispatcher
from floorturn.push.gateway import PushGateway
from floorturn.scheduler import add_jobs


def create_app(
    settings: Settings,
    *,
    clock: Clock = get_utc_now,
    push_gateway: PushGateway | None = None,
    password_hasher: PasswordHasher | None = None,
    scheduler: AsyncIOScheduler | None = None,
) -> FastAPI:
    """Without `scheduler` no job runs by itself; tests call the jobs."""
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        settings=settings,
        clock=clock,
        session_factory=create_session_factory(engine),
        poll_pool=PollPool(settings.database_url),
        password_hasher=password_hasher or PasswordHasher(),
        push_dispatcher=PushDispatcher(push_gateway),
    )
    board_listener = BoardListener(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(board_listener.run())
        if scheduler is not None:
            add_jobs(scheduler, context)
            scheduler.start()
        yield
        if scheduler is not None:
            scheduler.shutdown(wait=False)
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()
        await context.poll_pool.engine.dispose()

    app = FastAPI(
        title="Floorturn",
        version=version("floorturn"),
        lifespan=manage_lifespan,
        middleware=[
            Middleware(RequestContextMiddleware, clock=clock),
            # FastAPI's own instance is outermost, where a 500 would get no request id and no server time.
            Middleware(ServerErrorMiddleware, handler=handle_unexpected_error),
            Middleware(SizeLimitMiddleware),
        ],
        # The app's generated hooks are named after the operation ids.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorRead}},
        # The documentation pages load their scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
        # FastAPI's OpenTelemetry layer costs time on every request, and its logs include exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = context
    app.state.board_listener = board_listener
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    if settings.web_build_directory is not None:
        mount_web_build(app, settings.web_build_directory)
    return app
