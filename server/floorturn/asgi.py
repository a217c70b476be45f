"""The production entry point: `uvicorn floorturn.asgi:app`."""

import gc

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from floorturn.config import Settings, load_settings
from floorturn.logging_config import configure_logging
from floorturn.main import create_app

configure_logging()
app = create_app(load_settings(Settings), scheduler=AsyncIOScheduler(timezone="UTC"))

# A full garbage collection stops the event loop for as long as it takes to visit every tracked object. Exempt those
# that the imports created, and collect less often than Python's default of every 700 allocations.
gc.freeze()
gc.set_threshold(50_000)
