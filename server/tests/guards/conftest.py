import asyncio
import json
import os
import secrets
import socket
import sys
from contextlib import suppress

import pytest
from httpx2 import AsyncClient
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import connect_to_server

STARTUP_TIMEOUT_S = 90


class ProductionServer:
    def __init__(self, process, client):
        self.process = process
        self.client = client

    async def stop_and_read_log(self):
        await self.client.aclose()
        with suppress(ProcessLookupError):
            self.process.terminate()
        log, _ = await self.process.communicate()
        return log.decode()

    async def stop_and_parse_log(self):
        return [json.loads(line) for line in (await self.stop_and_read_log()).splitlines()]


@pytest.fixture
async def production_server(app, database_url, tmp_path):
    """`uvicorn floorturn.asgi:app` on the test database. It has the real clock and its own JWT_SECRET."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "floorturn.asgi:app", f"--fd={listener.fileno()}"),
            pass_fds=[listener.fileno()],
            cwd=tmp_path,
            env={**os.environ, "DATABASE_URL": database_url, "JWT_SECRET": secrets.token_hex(32)},
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = ProductionServer(process, AsyncClient(base_url=base_url, timeout=STARTUP_TIMEOUT_S, trust_env=False))
    yield server
    await server.stop_and_read_log()


@pytest.fixture
async def set_database_availability(client, database_url):
    """Closes the test database's connections and refuses new ones, or accepts them again."""
    database_name = make_url(database_url).database

    def set_availability(is_available):
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
            connection.execute(statement.format(sql.Identifier(database_name), is_available))
            if not is_available:
                query = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s"
                connection.execute(query, [database_name])

    yield set_availability
    set_availability(True)
    await client.get("/health/ready")  # Discards the pool's terminated connections.
