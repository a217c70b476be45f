from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from floorturn.reports import delivery, email_message
from floorturn.reports.email_sections import format_seconds
from tests.support.reports import (
    build_report_params,
    build_visits,
    parse_csv,
    request_store_email,
    set_store_recipients,
)


@pytest.fixture
def send_email(smtp_sink, queue_consumer):
    async def send_store_email(floor, **settings):
        await set_store_recipients(floor, "owner@summit.example", **settings)
        await request_store_email(floor)
        await queue_consumer.drain_queue()
        return smtp_sink.messages[-1]

    return send_store_email


def get_body_text(message, subtype):
    return message.get_body((subtype,)).get_content()


def list_attachment_contents(message):
    return [attachment.get_payload(decode=True) for attachment in message.iter_attachments()]


async def test_subject_names_the_period_and_the_scope(floor, send_email):
    assert (await send_email(floor))["Subject"] == "Daily report: Northgate Motors, Wed, Jan 13, 2027"


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_summary_shows_the_median_time_to_accept(factory, floor, clock, send_email, subtype):
    await factory.insert_rows(
        *build_visits(floor, assigned_at=clock.now, accepted_at=clock.now + timedelta(seconds=29))
    )

    assert "Median time to accept: 29 s." in get_body_text(await send_email(floor), subtype)


async def test_both_parts_show_the_closing_percentage(factory, floor, send_email):
    await factory.insert_rows(*build_visits(floor, count=16, sold_count=1))

    message = await send_email(floor)

    assert "A: 6.3% (16 customers · 1 of 16 sold)" in get_body_text(message, "plain")
    assert ">6.3%<" in get_body_text(message, "html")


async def test_attachments_equal_the_downloads(floor, send_email):
    await floor.check_in("A")
    await floor.complete_visit(result="Sold", customer_label="Müller")
    params = build_report_params("store", floor.store_id)

    message = await send_email(floor)

    assert list_attachment_contents(message) == [
        (await floor.manager.get("/reports/export", params={**params, "content": content})).content
        for content in ("tables", "visits")
    ]


async def test_email_has_only_the_chosen_sections(factory, floor, send_email):
    await factory.insert_rows(*build_visits(floor))

    message = await send_email(floor, report_sections=["fairness"])

    [tables] = list_attachment_contents(message)
    assert [row[0] for row in parse_csv(tables) if len(row) == 1] == ["Northgate Motors", "Fairness"]
    assert get_body_text(message, "html").count("<h2") == 1


async def test_names_stay_text_in_html(factory, send_email):
    floor = await factory.create_floor(name="<b>Sale</b> & Co")

    html = get_body_text(await send_email(floor), "html")

    assert "&lt;b&gt;Sale&lt;/b&gt; &amp; Co" in html
    assert "<b>" not in html


async def test_period_without_customers_says_so(floor, send_email):
    assert "No customers were logged in this period." in get_body_text(await send_email(floor), "plain")


async def test_large_attachment_is_compressed(floor, send_email, monkeypatch):
    monkeypatch.setattr(email_message, "MAX_UNCOMPRESSED_ATTACHMENT_BYTES", 10)

    archive = ZipFile(BytesIO(list_attachment_contents(await send_email(floor))[1]))

    assert archive.namelist() == ["northgate-motors-visits-2027-01-13-2027-01-13.csv"]


async def test_too_many_visits_are_left_out_with_an_explanation(factory, floor, send_email, monkeypatch):
    monkeypatch.setattr(delivery, "MAX_VISIT_COUNT", 1)
    await factory.insert_rows(*build_visits(floor, count=2))

    message = await send_email(floor)

    assert len(list_attachment_contents(message)) == 1
    assert "too many visits to attach" in get_body_text(message, "plain")


async def test_name_that_looks_like_an_encoded_word_adds_no_header(factory, send_email):
    floor = await factory.create_floor(name="=?utf-8?q?North=0D=0AReply-To:_x@summit.example?=")

    message = await send_email(floor)

    assert message["Reply-To"] is None
    assert message["Subject"].endswith("Wed, Jan 13, 2027")


@pytest.mark.parametrize(
    ("seconds", "expected_text"), [(0, "0 s"), (59, "59 s"), (119, "1 min"), (3600, "1 h"), (5400, "1 h 30 min")]
)
def test_duration_has_the_units_that_the_app_shows(seconds, expected_text):
    assert format_seconds(seconds) == expected_text
