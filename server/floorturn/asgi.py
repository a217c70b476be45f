"""The production entry point: `uvicorn floorturn.asgi:app`."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from floorturn.config import Settings
from floorturn.main import create_app

app = create_app(Settings(), scheduler=AsyncIOScheduler(timezone="UTC"))
