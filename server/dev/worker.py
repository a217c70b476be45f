"""The dev worker's entry point: `celery -A dev.worker worker`."""

from dev.settings import DevSettings
from floorturn.reports.tasks import create_worker

app = create_worker(DevSettings())
