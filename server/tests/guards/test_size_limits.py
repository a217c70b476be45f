import json

import pytest
from starlette.testclient import TestClient

from floorturn.main import create_app

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_TOO_LARGE = {"code": "content_too_large", "message": "This request is over 256 KB, which is the limit."}


def build_logout_body(byte_count):
    return json.dumps({"refresh_token": "unknown"}).ljust(byte_count).encode()


async def test_body_of_256_kb_is_accepted(client):
    response = await client.post("/auth/logout", content=build_logout_body(256 * 1024), headers=JSON_HEADERS)

    assert response.status_code == 204


async def test_body_over_256_kb_gets_413(client):
    response = await client.post("/auth/logout", content=build_logout_body(256 * 1024 + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()) == (413, BODY_TOO_LARGE)


async def test_chunked_body_is_refused_as_soon_as_it_passes_the_limit(client):
    chunks = iter([b" " * 64 * 1024] * 100)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.post("/auth/logout", content=stream_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()) == (413, BODY_TOO_LARGE)
    assert len(list(chunks)) == 95


@pytest.mark.parametrize(("byte_count", "is_refused"), [(2 * 1024 * 1024, False), (3 * 1024 * 1024, True)])
async def test_roster_upload_may_have_2_mb(floor, byte_count, is_refused):
    response = await floor.manager.post("/roster/preview", files={"file": ("roster.csv", b"x" * byte_count)})

    assert (response.json().get("message") == "This file is over 2 MB, which is the limit.") == is_refused


def test_socket_message_over_4_kb_closes_the_socket_with_1009(settings):
    with TestClient(create_app(settings)).websocket_connect("/board/updates") as websocket:
        websocket.send_text(" " * 4097)

        assert websocket.receive()["code"] == 1009
