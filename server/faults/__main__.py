"""Drives a simulated day over two API processes while it injects faults: `python -m faults`."""

import asyncio
import shutil
import signal
import tempfile
from collections.abc import Awaitable, Callable
from pathlib import Path
from random import Random
from typing import Annotated

import httpx2
import typer

from faults import checks, injections
from faults.client import ApiUser, Network, activate_user
from faults.floor import Floor, create_floor
from faults.installation import PORT_COUNT, Installation

RUN_TIMEOUT_S = 600
REQUEST_TIMEOUT_S = 10
FAULT_INTERVAL_S = 5
STORE_NAMES = ("northgate", "lakeside", "riverbend")
REP_COUNT = 5
ADMIN_SUBJECT = "avery@example.com"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def inject_faults(
    installation: Installation, admin: ApiUser, floor: Floor, unattended_floor: Floor, checklist: checks.Checklist
) -> None:
    faults: dict[str, Callable[[], Awaitable[None]]] = {
        "killing API process 0 mid-write": lambda: injections.kill_api_during_write(installation, 0),
        "a PostgreSQL crash": lambda: injections.crash_postgresql(installation, unattended_floor, checklist),
        "killing API process 1 mid-write": lambda: injections.kill_api_during_write(installation, 1),
        "a Redis restart": lambda: injections.restart_redis(installation, admin, floor, checklist),
        "killing the worker mid-send": lambda: injections.kill_worker_during_send(installation, admin, floor),
    }
    await asyncio.sleep(FAULT_INTERVAL_S)
    for name, inject_fault in faults.items():
        await inject_fault()
        await asyncio.sleep(FAULT_INTERVAL_S)
        await checks.check_invariants(installation, checklist, f"after {name}")


async def run_day(installation: Installation, seed: int, checklist: checks.Checklist) -> None:
    async with (
        asyncio.timeout(RUN_TIMEOUT_S),
        installation.run(),
        httpx2.AsyncClient(timeout=REQUEST_TIMEOUT_S, trust_env=False) as client,
    ):
        network = Network(client, installation.api_urls, Random(seed))
        admin = await activate_user(network, ADMIN_SUBJECT, await installation.create_organization(ADMIN_SUBJECT))
        floors = [await create_floor(admin, name, REP_COUNT) for name in STORE_NAMES]
        unattended_floor = await create_floor(admin, "unattended", 1)

        async with asyncio.TaskGroup() as tasks:
            for floor in floors:
                tasks.create_task(floor.run_day())
            await inject_faults(installation, admin, floors[0], unattended_floor, checklist)
            for floor in floors:
                floor.is_open = False

        await checks.check_invariants(installation, checklist, "at the end of the day")
        await checks.check_acknowledged_writes(installation, checklist, [*floors, unattended_floor])
        await checks.check_reports(installation, checklist)
        checks.check_api_logs(installation, checklist)
        print("Requests:", ", ".join(f"{result}: {count}" for result, count in sorted(network.result_counts.items())))


@cli.command()
def run_faults(
    port: Annotated[int, typer.Option(help=f"The first of {PORT_COUNT} free ports on 127.0.0.1.")] = 8940,
    seed: Annotated[int, typer.Option(help="Seeds the people's choices and the lost responses.")] = 1,
) -> None:
    directory = Path(tempfile.mkdtemp(prefix="floorturn-faults-"))
    print(f"The run takes about three minutes. If it fails, its logs and database stay in {directory}", flush=True)
    # Like Ctrl-C, SIGTERM must unwind the run, which stops the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    checklist = checks.Checklist()
    asyncio.run(run_day(Installation(directory, port), seed, checklist))
    if checklist.failure_count > 0:
        raise SystemExit(f"{checklist.failure_count} checks failed.")
    shutil.rmtree(directory)


if __name__ == "__main__":
    cli()
