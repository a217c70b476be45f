"""Logs as one JSON object per line on stderr."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from time import monotonic

import psycopg
from sqlalchemy import exc

OUTAGE_LOG_INTERVAL_S = 60
# Connection exceptions, shutdown or startup in progress, and too many connections.
OUTAGE_SQLSTATE_PREFIXES = ("08", "57P", "53300")

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omits the message: PostgreSQL's quotes the failing row and pydantic's the input, customer notes included."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Adds the items of `extra={"fields": {...}}` to the object."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "message": record.getMessage().strip(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def get_outage_summary(error: BaseException | None) -> str | None:
    if isinstance(error, exc.TimeoutError):
        return "No database connection became free"
    if isinstance(error, psycopg.OperationalError) and (
        error.sqlstate is None or error.sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)
    ):
        return "PostgreSQL is unavailable"
    return None


class DatabaseOutageFilter(logging.Filter):
    """While PostgreSQL is down or the pool is exhausted, most requests and jobs fail. Reduces their records to one
    line per cause and interval."""

    def __init__(self) -> None:
        super().__init__()
        self.next_log_times: dict[str, float] = {}

    def filter(self, record: logging.LogRecord) -> bool:
        error = record.exc_info[1] if record.exc_info else None
        error = error.orig if isinstance(error, exc.DBAPIError) else error
        summary = get_outage_summary(error)
        if summary is None:
            return True
        if monotonic() < self.next_log_times.get(summary, 0):
            return False
        self.next_log_times[summary] = monotonic() + OUTAGE_LOG_INTERVAL_S
        record.msg, record.args = "%s: %s", (summary, str(error).partition("\n")[0])
        record.exc_info = None
        return True


def is_not_socket_access_record(record: logging.LogRecord) -> bool:
    """uvicorn logs each WebSocket's opening, with its query string, and its closing to the error logger."""
    return not str(record.msg).startswith(('%s - "WebSocket', "connection open", "connection closed"))


def create_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    handler.addFilter(DatabaseOutageFilter())
    return handler


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, handlers=[create_log_handler()], force=True)
    logging.captureWarnings(True)
    # APScheduler logs every run, and warns of each run that it skips while the previous one is still going.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)

    server_logger = logging.getLogger("uvicorn")
    server_logger.handlers.clear()
    server_logger.propagate = True
    logging.getLogger("uvicorn.error").addFilter(is_not_socket_access_record)
    # uvicorn's access log has query strings, and so search text. RequestContextMiddleware replaces it.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers.clear()
    access_logger.propagate = False
