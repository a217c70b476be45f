"""Reads all that the production server writes to stdout and stderr."""

from uuid import uuid4

import psycopg
import pytest
from websockets.asyncio.client import connect

from tests.support.api_user import read_json
from tests.support.factory import PASSWORD

NOTE = "Divorcing, must sell the boat"


@pytest.fixture
def failing_up_insert(database_url):
    """PostgreSQL's message for a violated check constraint quotes the whole row."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("ALTER TABLE ups ADD CONSTRAINT ck_test CHECK (false)")
        yield
        connection.execute("ALTER TABLE ups DROP CONSTRAINT ck_test")


async def sign_in(client, user):
    body = {"auth_subject": user.user.auth_subject, "password": PASSWORD}
    session = read_json(await client.post("/auth/login", json=body))
    client.headers["Authorization"] = f"Bearer {session['access_token']}"
    return session


async def test_log_has_no_password_token_note_or_search_text(floor, production_server, failing_up_insert):
    client = production_server.client
    await client.post("/auth/login", json={"auth_subject": "password-in-login-field", "password": "wrong-password"})
    session = await sign_in(client, floor.manager)
    await client.get("/users", params={"search": "Okonkwo"})
    async with connect(str(client.base_url.join("/board/updates?search=Okonkwo").copy_with(scheme="ws")), proxy=None):
        pass
    up = {"id": str(uuid4()), "store_id": floor.store_id, "visit_type": "walk_in", "note": NOTE}
    await client.post("/ups", json={**up, "customer_label": NOTE * 10})
    await client.post("/ups", json=up)

    log = await production_server.stop_and_read_log()

    tokens = [session["access_token"], session["refresh_token"]]
    secrets = [PASSWORD, "password-in-login-field", "wrong-password", *tokens, "Okonkwo", NOTE]
    assert [secret for secret in secrets if secret in log] == []
    assert '"constraint": "ck_test"' in log


async def test_failed_requests_id_finds_its_access_line_and_its_exception(floor, production_server, failing_up_insert):
    client = production_server.client
    await sign_in(client, floor.manager)

    response = await client.post("/ups", json={"id": str(uuid4()), "store_id": floor.store_id, "visit_type": "walk_in"})

    entries = await production_server.stop_and_parse_log()
    request, failure = [entry for entry in entries if entry["request_id"] == response.headers["X-Request-ID"]]
    assert (request["method"], request["path"], request["status"]) == ("POST", "/ups", 500)
    assert failure["exception"]["cause"]["sqlstate"] == "23514"


async def test_health_checks_and_scheduled_jobs_are_not_logged(production_server):
    await production_server.client.get("/health/ready")

    assert {entry["logger"] for entry in await production_server.stop_and_parse_log()} == {"uvicorn.error"}
