import json
import logging

from sqlalchemy import exc

from floorturn.board.jobs import expire_deadlines
from floorturn.logging_config import create_log_handler


async def test_request_gets_503_while_the_database_is_down(floor, set_database_availability):
    set_database_availability(False)

    response = await floor.manager.get("/board", params={"store": floor.store_id})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


async def test_only_readiness_depends_on_the_database(client, set_database_availability):
    set_database_availability(False)

    assert [(await client.get(url)).status_code for url in ("/health", "/health/ready")] == [200, 503]


async def test_server_recovers_without_a_restart(floor, client, set_database_availability):
    set_database_availability(False)
    await client.get("/health/ready")

    set_database_availability(True)

    await floor.check_in("A")
    assert await floor.get_queue() == ["A"]


async def test_repeated_job_failures_log_one_line_without_a_traceback(context, set_database_availability, capsys):
    logger = logging.Logger("scheduler")
    logger.addHandler(create_log_handler())
    set_database_availability(False)

    for _ in range(5):
        try:
            await expire_deadlines(context)
        except exc.OperationalError:
            logger.exception("The job raised an exception")

    [entry] = map(json.loads, capsys.readouterr().err.splitlines())
    assert entry["message"].startswith("PostgreSQL is unavailable: ")
    assert "exception" not in entry


def test_repeated_pool_timeouts_log_one_line(capsys):
    logger = logging.Logger("requests")
    logger.addHandler(create_log_handler())

    for _ in range(5):
        logger.warning("A database call failed", exc_info=exc.TimeoutError("QueuePool limit reached"))

    [entry] = map(json.loads, capsys.readouterr().err.splitlines())
    assert entry["message"] == "No database connection became free: QueuePool limit reached"
