from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from floorturn.auth.access import UserScope
from floorturn.auth.dependencies import BearerCredentials, decode_credentials
from floorturn.board.schemas import BoardRead
from floorturn.board.snapshot import read_board
from floorturn.board.viewer import get_board_viewer
from floorturn.context import get_app_context

router = APIRouter(tags=["board"])


def build_cache_headers(viewer: UserScope, board_version: int) -> dict[str, str]:
    # Weak, so that a compressing proxy passes the value on unchanged.
    return {"ETag": f'W/"{viewer.id}-{viewer.role}-{board_version}"', "Cache-Control": "private, no-cache"}


@router.get("/board", response_model=BoardRead, responses={304: {"description": "If-None-Match is current"}})
async def get_board(
    store_id: Annotated[UUID, Query(alias="store")], credentials: BearerCredentials, request: Request
) -> Response:
    context = get_app_context(request)
    claims = decode_credentials(context, credentials)
    async with context.poll_pool.connect() as connection:
        viewer, board_version = await get_board_viewer(connection, claims, store_id)
        headers = build_cache_headers(viewer, board_version)
        if request.headers.get("If-None-Match") == headers["ETag"]:
            return Response(status_code=304, headers=headers)
        board = await read_board(connection, viewer, store_id)
    headers = build_cache_headers(viewer, board.version)
    return Response(board.model_dump_json(), headers=headers, media_type="application/json")
