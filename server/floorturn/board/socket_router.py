"""The WebSocket that tells a client when to fetch its board.

The client's first message is `{"access_token", "store_id"}`. The server sends `{"type": "board_changed"}` at once and
after every change. A refusal closes the socket with 4000 + the HTTP status. An open socket closes with 4401 when the
token expires or the user's access changes; the client then authenticates again.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from floorturn.auth.access import UserScope
from floorturn.auth.schemas import Token
from floorturn.auth.tokens import AccessClaims, decode_access_token
from floorturn.board.listener import BoardListener, Subscription
from floorturn.board.viewer import get_board_viewer
from floorturn.context import AppContext, get_app_context
from floorturn.errors import ApiError, UnauthenticatedError
from floorturn.schema_types import RequestSchema

router = APIRouter()

AUTHENTICATION_TIMEOUT_S = 10
CLOSE_CODE_OFFSET = 4000


class SubscribeMessage(RequestSchema):
    access_token: Token
    store_id: UUID


async def send_board_changes(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"type": "board_changed"})
            await subscription.board_changed.wait()
            subscription.board_changed.clear()


async def authorize_viewer(context: AppContext, claims: AccessClaims, store_id: UUID) -> UserScope:
    # A connection held for the socket's lifetime would exhaust the pool.
    async with context.poll_pool.connect() as connection:
        viewer, _ = await get_board_viewer(connection, claims, store_id)
    return viewer


async def reauthorize_on_reconnect(
    context: AppContext, claims: AccessClaims, store_id: UUID, subscription: Subscription
) -> None:
    """An access change that commits while the listener has no connection is never notified."""
    while True:
        await subscription.listener_reconnected.wait()
        subscription.listener_reconnected.clear()
        await authorize_viewer(context, claims, store_id)


async def serve_subscription(websocket: WebSocket) -> None:
    context = get_app_context(websocket)
    first_message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_S)
    if first_message["type"] == "websocket.disconnect":
        return
    message = SubscribeMessage.model_validate_json(first_message.get("text") or "")
    claims = decode_access_token(context, message.access_token)
    viewer = await authorize_viewer(context, claims, message.store_id)

    listener: BoardListener = websocket.app.state.board_listener
    with listener.subscribe(message.store_id, viewer.id) as subscription:
        # The client sends nothing more, so `receive` returns when it disconnects.
        tasks = [
            asyncio.create_task(websocket.receive()),
            asyncio.create_task(send_board_changes(websocket, subscription)),
            asyncio.create_task(reauthorize_on_reconnect(context, claims, message.store_id, subscription)),
            access_task := asyncio.create_task(subscription.access_changed.wait()),
        ]
        try:
            token_lifetime_s = (claims.expires_at - context.clock()).total_seconds()
            done, _ = await asyncio.wait(tasks, timeout=token_lifetime_s, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
    for task in done:
        task.result()  # Raises the task's exception, which decides the close code.
    if not done or access_task in done:
        raise UnauthenticatedError


@router.websocket("/board/updates")
async def stream_board_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_subscription(websocket)
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
