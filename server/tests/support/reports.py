import asyncio
import csv
from contextlib import contextmanager, suppress
from datetime import date, datetime, time
from io import StringIO
from queue import Empty
from uuid import UUID, uuid4

from floorturn.clock import to_instant
from floorturn.models import ReportPeriod, ReportRun, RunStatus, ScopeType, Up, UpState, VisitType
from floorturn.reports.broker import get_queue_name
from floorturn.reports.delivery import attempt_delivery
from floorturn.reports.tasks import create_worker
from tests.support.api_user import read_json

TODAY = "2027-01-13"


def build_scope_params(scope, scope_id):
    return {"scope": scope, "scope_id": str(scope_id)}


def build_report_params(scope, scope_id, first_day=TODAY, last_day=None):
    return {**build_scope_params(scope, scope_id), "from": first_day, "to": last_day or first_day}


async def get_report(user, *report_params):
    return read_json(await user.get("/reports", params=build_report_params(*report_params)))


async def get_store_report(floor, *days):
    return await get_report(floor.manager, "store", floor.store_id, *days)


def build_visits(floor, day=TODAY, *, count=1, sold_count=0, rep="A", **columns):
    """Rows of visits at noon with a logged outcome, of which the first `sold_count` are sold."""
    business_date = date.fromisoformat(day)
    columns = {"visit_type": VisitType.WALK_IN, "state": UpState.OUTCOME_LOGGED, **columns}
    return [
        Up(
            id=uuid4(),
            store_id=floor.store.id,
            logged_by=floor.manager.user.id,
            assigned_rep_id=floor.reps[rep].user.id,
            created_at=to_instant(business_date, time(12), floor.store.timezone),
            business_date=business_date,
            arrival_hour=12,
            is_sold=index < sold_count if columns["state"] == UpState.OUTCOME_LOGGED else None,
            **columns,
        )
        for index in range(count)
    ]


def build_failed_run(floor, now):
    return ReportRun(
        scope=ScopeType.STORE,
        scope_id=floor.store.id,
        period=ReportPeriod.DAY,
        from_date=now.date(),
        to_date=now.date(),
        created_at=now,
        status=RunStatus.FAILED,
        recipients=["owner@summit.example"],
        next_attempt_at=None,
    )


def set_time(clock, timestamp):
    clock.now = datetime.fromisoformat(timestamp)


def parse_csv(content):
    return list(csv.reader(StringIO(content.decode("utf-8-sig"), newline="")))


async def update_report_settings(user, scope, scope_id, **changes):
    params = build_scope_params(scope, scope_id)
    current = read_json(await user.get("/reports/settings", params=params))
    names = ("report_recipients", "daily_send_time", "report_periods", "report_sections")
    body = {name: current[name] for name in names} | changes
    return await user.put("/reports/settings", body, params=params)


async def set_store_recipients(floor, *addresses, **changes):
    changes["report_recipients"] = addresses
    read_json(await update_report_settings(floor.manager, "store", floor.store_id, **changes))


async def request_store_email(floor, user=None):
    body = {**build_report_params("store", floor.store_id), "period": "day"}
    return await (user or floor.manager).post("/reports/send", body)


async def list_runs(user, scope, scope_id):
    return read_json(await user.get("/reports/runs", params=build_scope_params(scope, scope_id)))["items"]


async def get_latest_run(floor):
    return (await list_runs(floor.manager, "store", floor.store_id))[0]


async def deliver_run(context, run):
    return await attempt_delivery(context.session_factory, context.settings, context.clock, UUID(run["id"]))


class QueueConsumer:
    """Takes messages from the test database's queue in Redis, and runs the worker's task on each."""

    def __init__(self, settings, clock):
        self.worker = create_worker(settings, clock)
        self.queue_name = get_queue_name(settings)
        self.clock = clock

    @contextmanager
    def open_queue(self):
        with self.worker.connection() as connection, connection.SimpleQueue(self.queue_name, no_ack=True) as queue:
            yield queue

    def run_tasks(self):
        with self.open_queue() as queue, suppress(Empty):
            while True:
                message = queue.get_nowait()
                if eta := message.headers["eta"]:
                    self.clock.now = max(self.clock.now, datetime.fromisoformat(eta))
                args, _kwargs, _workflow = message.payload
                self.worker.tasks[message.headers["task"]](*args)

    async def drain_queue(self):
        """Moves the clock forward to each delayed message."""
        await asyncio.to_thread(self.run_tasks)

    def delete_queue(self):
        with self.open_queue() as queue:
            queue.queue.delete()
