import asyncio
import socket

import pytest
from pydantic import SecretStr

from floorturn.models import Role
from floorturn.reports import runs
from floorturn.reports.jobs import publish_due_runs
from tests.support.api_user import read_json
from tests.support.reports import (
    build_scope_params,
    deliver_run,
    get_latest_run,
    request_store_email,
    set_store_recipients,
)
from tests.support.smtp_sink import find_unused_port

OWNER = "owner@summit.example"
PARTNER = "partner@summit.example"

pytestmark = pytest.mark.usefixtures("queue_consumer")


@pytest.fixture
async def queued_run(floor):
    await set_store_recipients(floor, OWNER, PARTNER)
    return read_json(await request_store_email(floor))


async def test_email_now_goes_to_the_listed_requester_and_recipients(factory, floor, smtp_sink, queue_consumer):
    await set_store_recipients(floor, OWNER, PARTNER)
    requester = await factory.create_user(floor.organization, Role.CORPORATE, email=PARTNER)

    listed = read_json(await requester.get("/reports/recipients", params=build_scope_params("store", floor.store_id)))
    await request_store_email(floor, requester)
    await queue_consumer.drain_queue()

    assert listed == smtp_sink.list_recipients() == [PARTNER, OWNER]


async def test_requester_without_email_gets_it_at_their_sign_in_address(factory, floor):
    requester = await factory.create_user(floor.organization, Role.CORPORATE, auth_subject=OWNER)

    assert read_json(await request_store_email(floor, requester))["recipients"] == [OWNER]


async def test_email_now_without_any_address_returns_409(floor):
    response = await request_store_email(floor)

    assert (response.status_code, response.json()["code"]) == (409, "no_recipients")


async def test_email_now_past_the_hourly_limit_returns_429(floor, queued_run, monkeypatch):
    monkeypatch.setattr(runs, "MAX_HOURLY_RUN_COUNT", 1)

    assert (await request_store_email(floor)).status_code == 429


async def test_task_delivered_twice_sends_once(context, smtp_sink, queued_run):
    await deliver_run(context, queued_run)
    await deliver_run(context, queued_run)

    assert smtp_sink.list_recipients() == [OWNER, PARTNER]


async def test_task_delivered_to_two_workers_at_once_sends_once(context, smtp_sink, queued_run):
    await asyncio.gather(deliver_run(context, queued_run), deliver_run(context, queued_run))

    assert smtp_sink.list_recipients() == [OWNER, PARTNER]


async def test_duplicate_task_does_not_use_up_a_retry(floor, context, smtp_sink, queued_run):
    smtp_sink.sender_refusal = "451 Try again later"

    await deliver_run(context, queued_run)
    await deliver_run(context, queued_run)

    assert (await get_latest_run(floor))["attempt_count"] == 1


async def test_unknown_recipient_does_not_stop_the_others(floor, context, smtp_sink, queued_run):
    smtp_sink.recipient_refusals[OWNER] = "550 No such user"

    await deliver_run(context, queued_run)

    run = await get_latest_run(floor)
    assert (run["status"], smtp_sink.list_recipients()) == ("sent", [PARTNER])
    assert run["error_message"] == "The mail server refused owner@summit.example (550 No such user)."


async def test_next_attempt_omits_recipients_who_have_the_email(context, smtp_sink, queued_run, clock):
    smtp_sink.recipient_refusals[OWNER] = "452 Mailbox busy"
    clock.now = await deliver_run(context, queued_run)
    smtp_sink.recipient_refusals.clear()

    await deliver_run(context, queued_run)

    assert smtp_sink.list_recipients() == [PARTNER, OWNER]


@pytest.mark.parametrize(
    ("smtp_url", "message"),
    [
        (None, "E-mail isn't set up on this server. Ask your administrator."),
        ("smtp://127.0.0.1:{closed_port}", "The mail server couldn't be reached."),
    ],
)
async def test_failed_run_names_its_cause(floor, settings, queued_run, queue_consumer, smtp_url, message):
    settings.smtp_url = smtp_url and SecretStr(smtp_url.format(closed_port=find_unused_port()))

    await queue_consumer.drain_queue()

    run = await get_latest_run(floor)
    assert (run["status"], run["error_message"]) == ("failed", message)


async def test_retry_of_a_failed_run_uses_the_corrected_recipients(floor, smtp_sink, queue_consumer):
    await set_store_recipients(floor, "onwer@summit.example")
    smtp_sink.recipient_refusals["onwer@summit.example"] = "550 No such user"
    run = read_json(await request_store_email(floor))
    await queue_consumer.drain_queue()
    await set_store_recipients(floor, OWNER)

    read_json(await floor.manager.post(f"/reports/runs/{run['id']}/retry"))
    await queue_consumer.drain_queue()

    assert ((await get_latest_run(floor))["status"], smtp_sink.list_recipients()) == ("sent", [OWNER])


async def test_retry_of_a_sent_run_returns_409(floor, context, smtp_sink, queued_run):
    await deliver_run(context, queued_run)

    assert (await floor.manager.post(f"/reports/runs/{queued_run['id']}/retry")).status_code == 409


async def test_email_now_with_redis_unresponsive_is_sent_later(floor, context, settings, smtp_sink, queue_consumer):
    await set_store_recipients(floor, OWNER)
    redis_url = settings.redis_url
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        settings.redis_url = f"redis://127.0.0.1:{unresponsive_server.getsockname()[1]}/0"
        run = read_json(await request_store_email(floor))
    settings.redis_url = redis_url

    await publish_due_runs(context)
    await queue_consumer.drain_queue()

    assert (run["status"], smtp_sink.list_recipients()) == ("queued", [OWNER])


@pytest.fixture
async def requester(factory, floor):
    return await factory.create_user(floor.organization, Role.STORE_MANAGER, stores=[floor.store], email=PARTNER)


@pytest.fixture
async def retry_url(floor, requester, smtp_sink, queue_consumer):
    """Of a failed run that `requester` requested."""
    await set_store_recipients(floor, OWNER)
    smtp_sink.sender_refusal = "451 Try again later"
    run = read_json(await request_store_email(floor, requester))
    await queue_consumer.drain_queue()
    return f"/reports/runs/{run['id']}/retry"


async def test_retry_by_another_manager_still_goes_to_the_requester(floor, retry_url):
    assert read_json(await floor.manager.post(retry_url))["recipients"] == [PARTNER, OWNER]


@pytest.mark.parametrize("changes", [{"disabled": True}, {"role": "rep"}, {"store_ids": []}])
async def test_retry_omits_a_requester_who_has_lost_access(floor, admin, requester, retry_url, changes):
    read_json(await admin.patch(f"/users/{requester.id}", changes))

    assert read_json(await floor.manager.post(retry_url))["recipients"] == [OWNER]
