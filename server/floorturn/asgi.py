"""The production entry point: `uvicorn floorturn.asgi:app`."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from floorturn.config import Settings, load_settings
from floorturn.logging_config import configure_logging
from floorturn.main import create_app

configure_logging()
app = create_app(load_settings(Settings), scheduler=AsyncIOScheduler(timezone="UTC"))
