"""Runs a second app instance on a real uvicorn socket. The fixtures' requests go to the first instance."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn
from httpx2 import AsyncClient
from sqlalchemy import text, update
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from floorturn.board import listener
from floorturn.main import create_app
from floorturn.models import User
from tests.support.api_user import ApiUser, read_json

TIMEOUT_S = 10
CHANGE_SIGNAL = {"type": "board_changed"}
LISTEN_BACKENDS = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"


async def select_scalar(context, query):
    async with context.session_factory() as session:
        return await session.scalar(text(query))


async def terminate_listen_connections(context):
    await select_scalar(context, f"SELECT count(pg_terminate_backend(pid)) FROM {LISTEN_BACKENDS}")


@pytest.fixture
async def server_address(context, settings, clock):
    app = create_app(settings, clock=clock)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        async with asyncio.timeout(TIMEOUT_S):
            while await select_scalar(context, f"SELECT count(*) FROM {LISTEN_BACKENDS}") < 2:
                assert not task.done(), "uvicorn stopped during startup"
        yield f"127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await task


@asynccontextmanager
async def open_socket(server_address, first_message):
    async with asyncio.timeout(TIMEOUT_S), connect(f"ws://{server_address}/board/updates", proxy=None) as websocket:
        await websocket.send(first_message)
        yield websocket


def build_message(access_token, floor):
    return json.dumps({"access_token": access_token, "store_id": floor.store_id})


@asynccontextmanager
async def subscribe_rep(server_address, floor, access_token=None):
    """Yields A's socket after its first signal."""
    message = build_message(access_token or floor.reps["A"].create_access_token(), floor)
    async with open_socket(server_address, message) as websocket:
        assert json.loads(await websocket.recv()) == CHANGE_SIGNAL
        yield websocket


async def receive_close_code(websocket):
    """Fails if a message arrives first."""
    with pytest.raises(ConnectionClosed):
        await websocket.recv()
    return websocket.close_code


async def test_change_through_the_same_instance_is_signalled(server_address, floor, context):
    async with (
        subscribe_rep(server_address, floor) as websocket,
        AsyncClient(base_url=f"http://{server_address}", trust_env=False) as client,
    ):
        manager = ApiUser(context, client, floor.manager.user, floor.manager.auth_session_id)
        read_json(await manager.post("/ups", floor.build_up_request()))

        assert json.loads(await websocket.recv()) == CHANGE_SIGNAL


async def test_change_through_another_instance_is_signalled(server_address, floor):
    async with subscribe_rep(server_address, floor) as websocket:
        await floor.log_customer()

        assert json.loads(await websocket.recv()) == CHANGE_SIGNAL


async def test_change_in_another_store_is_not_signalled(server_address, floor, factory):
    other_floor = await factory.create_floor(floor.organization)
    async with (
        subscribe_rep(server_address, floor) as websocket,
        subscribe_rep(server_address, other_floor) as other_websocket,
    ):
        await other_floor.log_customer()
        await other_websocket.recv()
        await websocket.close()

        assert await receive_close_code(websocket) == 1000


async def test_invalid_token_closes_with_4401(server_address, floor):
    async with open_socket(server_address, build_message("not.a.token", floor)) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_another_stores_board_closes_with_4404(server_address, floor, factory):
    message = build_message(floor.manager.create_access_token(), await factory.create_floor(floor.organization))

    async with open_socket(server_address, message) as websocket:
        assert await receive_close_code(websocket) == 4404


@pytest.mark.parametrize("message", ["hello", "{}", b"\x00"])
async def test_malformed_first_message_closes_with_1008(server_address, message):
    async with open_socket(server_address, message) as websocket:
        assert await receive_close_code(websocket) == 1008


async def test_disabling_the_user_closes_with_4401(server_address, floor):
    async with subscribe_rep(server_address, floor) as websocket:
        read_json(await floor.manager.patch(f"/users/{floor.reps['A'].id}", {"disabled": True}))

        await websocket.wait_closed()

        assert websocket.close_code == 4401


async def test_token_expiry_closes_with_4401(server_address, floor, clock):
    access_token = floor.reps["A"].create_access_token()
    clock.advance(minutes=15, milliseconds=-50)

    async with subscribe_rep(server_address, floor, access_token) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_signals_resume_after_the_listen_connection_is_lost(server_address, floor, context, monkeypatch):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_S", 0)
    async with subscribe_rep(server_address, floor) as websocket:
        await terminate_listen_connections(context)
        reconnect_signal = await websocket.recv()

        await floor.log_customer()

        assert [json.loads(reconnect_signal), json.loads(await websocket.recv())] == [CHANGE_SIGNAL] * 2


async def test_user_disabled_while_the_listen_connection_was_lost_is_closed(
    server_address, floor, context, monkeypatch
):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_S", 0)
    async with subscribe_rep(server_address, floor) as websocket:
        # A direct update publishes no notification, like a change that commits while nothing listens.
        async with context.session_factory.begin() as session:
            await session.execute(update(User).where(User.id == floor.reps["A"].user.id).values(disabled=True))

        await terminate_listen_connections(context)
        await websocket.wait_closed()

        assert websocket.close_code == 4401
