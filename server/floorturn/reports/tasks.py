"""Builds the Celery worker from the settings that an entry point hands in."""

import asyncio
from datetime import datetime
from uuid import UUID

from celery import Celery

from floorturn.clock import Clock, get_utc_now
from floorturn.config import WorkerSettings
from floorturn.database import create_database_engine, create_session_factory
from floorturn.reports.broker import SEND_REPORT_TASK, create_celery_app, get_queue_name, publish_runs
from floorturn.reports.delivery import attempt_delivery


def create_worker(settings: WorkerSettings, clock: Clock = get_utc_now) -> Celery:
    app = create_celery_app(settings.redis_url, get_queue_name(settings))
    app.conf.update(
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
    )

    async def attempt_with_new_engine(run_id: UUID) -> datetime | None:
        # An engine belongs to one event loop, and each task has its own loop.
        engine = create_database_engine(settings.database_url)
        try:
            return await attempt_delivery(create_session_factory(engine), settings, clock, run_id)
        finally:
            await engine.dispose()

    @app.task(name=SEND_REPORT_TASK, shared=False)
    def send_report(run_id: str) -> None:
        if next_attempt_at := asyncio.run(attempt_with_new_engine(UUID(run_id))):
            publish_runs(settings, [UUID(run_id)], next_attempt_at)

    return app
