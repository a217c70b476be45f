"""The production worker's entry point: `celery -A floorturn.worker worker`."""

from floorturn.config import WorkerSettings
from floorturn.reports.tasks import create_worker

app = create_worker(WorkerSettings())
