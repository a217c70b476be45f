import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import exc

from floorturn import database


async def hold_connections(stack, poll_pool, connection_count):
    for _ in range(connection_count):
        await stack.enter_async_context(poll_pool.connect())


async def test_new_poll_does_not_overtake_a_waiting_one(context):
    served_names = []

    async def poll_board(name):
        async with context.poll_pool.connect():
            served_names.append(name)

    async with AsyncExitStack() as stack:
        await hold_connections(stack, context.poll_pool, database.POLL_POOL_SIZE - 1)
        async with context.poll_pool.connect() as connection:
            waiting_task = asyncio.create_task(poll_board("waiting"))
            await connection.exec_driver_sql("SELECT 1")  # Yields to the task, which starts to wait.
        await poll_board("new")
        await waiting_task

    assert served_names == ["waiting", "new"]


async def test_poll_times_out_when_no_connection_becomes_free(context, monkeypatch):
    async with AsyncExitStack() as stack:
        await hold_connections(stack, context.poll_pool, database.POLL_POOL_SIZE)
        monkeypatch.setattr(database, "POOL_TIMEOUT_S", 0.01)

        with pytest.raises(exc.TimeoutError):
            await hold_connections(stack, context.poll_pool, 1)
