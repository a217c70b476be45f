"""The production worker's entry point: `celery -A floorturn.worker worker`."""

from celery.signals import setup_logging

from floorturn.config import WorkerSettings, load_settings
from floorturn.logging_config import configure_logging
from floorturn.reports.tasks import create_worker

app = create_worker(load_settings(WorkerSettings))


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()
