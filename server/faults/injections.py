"""The faults. Each one returns after the installation has recovered from it."""

import asyncio
from time import perf_counter

from faults.checks import Checklist
from faults.client import ApiUser
from faults.floor import ACCEPT_TIMEOUT_S, Floor
from faults.installation import Installation
from faults.processes import wait_until

MAX_RESPONSE_TIME_S = 3

BLOCKED_WRITES_QUERY = """
    SELECT 1 FROM pg_stat_activity
    WHERE application_name = %s AND wait_event = 'relation' AND query LIKE '%%INSERT INTO queue_events%%'
"""


async def kill_api_during_write(installation: Installation, api_index: int) -> None:
    """A table lock holds a write inside its transaction, with the store locked, until the process is dead."""
    api = installation.apis[api_index]
    blocked_write_count = 0
    # The other process may take every store's lock first.
    while blocked_write_count == 0:
        async with await installation.connect_to_database() as connection:
            await connection.execute("LOCK TABLE queue_events IN SHARE MODE")
            await asyncio.sleep(1)
            blocked_write_count = len(await installation.fetch_rows(BLOCKED_WRITES_QUERY, [f"api{api_index}"]))
            if blocked_write_count > 0:
                await api.kill()
    await api.start()
    await wait_until("the API process has restarted", installation.are_apis_ready)


async def crash_postgresql(installation: Installation, unattended_floor: Floor, checklist: Checklist) -> None:
    """The outage outlasts the deadline of an up in a store where nobody has the app open."""
    await unattended_floor.change_status(unattended_floor.reps[0], "check_in")
    await unattended_floor.log_customer()
    await installation.postgresql.kill()

    manager = unattended_floor.manager
    status_codes, durations_s = set(), []
    for _ in range(ACCEPT_TIMEOUT_S + 1):
        start_time = perf_counter()
        path = f"/board?store={unattended_floor.store_id}"
        status_codes.add((await manager.network.send_once("GET", path, None, manager.access_token)).status_code)
        durations_s.append(perf_counter() - start_time)
        await asyncio.sleep(1)
    checklist.record_check(
        f"With PostgreSQL down, requests get 503 within {MAX_RESPONSE_TIME_S} s (slowest: {max(durations_s):.2f} s)",
        [*(status_codes - {503}), *(duration_s for duration_s in durations_s if duration_s > MAX_RESPONSE_TIME_S)],
    )

    await installation.postgresql.start()
    await wait_until("the API processes have reconnected", installation.are_apis_ready)

    async def has_deadline_expired() -> bool:
        query = "SELECT 1 FROM rep_statuses WHERE store_id = %s AND state = 'available'"
        return bool(await installation.fetch_rows(query, [unattended_floor.store_id]))

    await wait_until("the scheduler has expired the overdue deadline", has_deadline_expired)


async def request_report(admin: ApiUser, floor: Floor) -> str:
    today = (await floor.get_board(admin))["business_date"]
    body = {"scope": "store", "scope_id": floor.store_id, "period": "day", "from": today, "to": today}
    return str((await admin.request("POST", "/reports/send", body))["id"])


async def wait_until_sent(installation: Installation, run_id: str) -> None:
    async def is_sent() -> bool:
        return bool(
            await installation.fetch_rows("SELECT 1 FROM report_runs WHERE id = %s AND status = 'sent'", [run_id])
        )

    await wait_until(f"run_id={run_id} is sent", is_sent)


async def restart_redis(installation: Installation, admin: ApiUser, floor: Floor, checklist: Checklist) -> None:
    await installation.redis.kill()
    start_time = perf_counter()
    run_id = await request_report(admin, floor)
    duration_s = perf_counter() - start_time
    checklist.record_check(
        f"With Redis down, a report is queued within {MAX_RESPONSE_TIME_S} s ({duration_s:.2f} s)",
        [duration_s] if duration_s > MAX_RESPONSE_TIME_S else [],
    )
    await installation.redis.start()
    await wait_until_sent(installation, run_id)


async def kill_worker_during_send(installation: Installation, admin: ApiUser, floor: Floor) -> None:
    installation.mail_sink.should_stall = True
    run_id = await request_report(admin, floor)
    await installation.mail_sink.has_stalled.wait()
    await installation.worker.kill()
    installation.mail_sink.should_stall = False
    await installation.worker.start()
    await wait_until_sent(installation, run_id)
