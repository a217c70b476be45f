from tests.support.api_user import read_json
from tests.support.reports import get_latest_run, request_store_email, set_store_recipients


async def test_email_now_creates_a_run_that_becomes_sent(floor, smtp_sink, queue_consumer):
    await set_store_recipients(floor, "owner@summit.example")

    run = read_json(await request_store_email(floor))
    await queue_consumer.drain_queue()

    assert run["status"] == "queued"
    assert (await get_latest_run(floor))["status"] == "sent"
    assert smtp_sink.list_recipients() == ["owner@summit.example"]


async def test_run_becomes_failed_after_exactly_four_attempts(floor, smtp_sink, queue_consumer):
    await set_store_recipients(floor, "owner@summit.example")
    smtp_sink.sender_refusal = "451 Try again later"

    await request_store_email(floor)
    await queue_consumer.drain_queue()

    run = await get_latest_run(floor)
    assert (run["status"], run["attempt_count"], smtp_sink.transaction_count) == ("failed", 4, 4)
    assert run["error_message"] == "The mail server refused the message (451 Try again later)."
