"""The Celery queue. A message carries only a run's id, so losing Redis loses no report."""

import logging
from collections.abc import Iterable
from datetime import datetime
from functools import cache
from uuid import UUID

from celery import Celery
from celery.exceptions import OperationalError
from sqlalchemy import make_url

from floorturn.config import WorkerSettings

logger = logging.getLogger(__name__)

SEND_REPORT_TASK = "send_report"
PUBLISH_TIMEOUT_S = 1


def get_queue_name(settings: WorkerSettings) -> str:
    """A run id is meaningful in one database only, so installations that share a Redis get separate queues."""
    return f"reports.{make_url(settings.database_url).database}"


def create_celery_app(redis_url: str, queue_name: str) -> Celery:
    app = Celery("floorturn", broker=redis_url, set_as_current=False)
    app.conf.update(task_default_queue=queue_name, task_ignore_result=True)
    return app


@cache
def get_publisher(redis_url: str, queue_name: str) -> Celery:
    app = create_celery_app(redis_url, queue_name)
    app.conf.update(
        task_publish_retry=False,
        broker_transport_options={
            "socket_connect_timeout": PUBLISH_TIMEOUT_S,
            "socket_timeout": PUBLISH_TIMEOUT_S,
            "max_retries": 0,
        },
    )
    return app


def publish_runs(settings: WorkerSettings, run_ids: Iterable[UUID], not_before: datetime | None = None) -> None:
    """Blocks, so call it off the event loop. After a failure the scheduler publishes the runs again."""
    publisher = get_publisher(settings.redis_url, get_queue_name(settings))
    try:
        for run_id in run_ids:
            publisher.send_task(SEND_REPORT_TASK, args=[str(run_id)], eta=not_before)
    except OperationalError as error:
        logger.warning("Publishing report runs to Redis failed: %s", error)
