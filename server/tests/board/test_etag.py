import pytest


async def request_board(floor, viewer, etag=""):
    return await viewer.get("/board", params={"store": floor.store_id}, headers={"If-None-Match": etag})


@pytest.fixture
async def etag(floor):
    """A's ETag while A is checked in."""
    await floor.check_in("A")
    return (await request_board(floor, floor.reps["A"])).headers["ETag"]


async def test_unchanged_board_returns_304_with_the_server_time(floor, clock, etag):
    clock.advance(minutes=5)

    response = await request_board(floor, floor.reps["A"], etag)

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)
    assert response.headers["X-Server-Time"].startswith("2027-01-13T16:05:00.000")


async def test_board_must_be_revalidated_and_is_private(floor):
    response = await request_board(floor, floor.manager)

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_board_change_invalidates_the_etag(floor, etag):
    await floor.check_in("B")

    assert (await request_board(floor, floor.reps["A"], etag)).status_code == 200


async def test_rule_edit_invalidates_the_etag(floor, etag):
    await floor.update_rules(idle_alert_min=30)

    assert (await request_board(floor, floor.reps["A"], etag)).status_code == 200


async def test_note_edit_invalidates_the_etag(floor):
    up = await floor.log_customer()
    etag = (await request_board(floor, floor.manager)).headers["ETag"]

    await floor.manager.patch(f"/ups/{up['id']}", {"customer_label": "Dana"})

    assert (await request_board(floor, floor.manager, etag)).status_code == 200


async def test_request_that_changes_nothing_keeps_the_etag_valid(floor, etag):
    await floor.check_in("A")

    assert (await request_board(floor, floor.reps["A"], etag)).status_code == 304


async def test_etag_is_not_valid_for_another_user(floor, etag):
    assert (await request_board(floor, floor.reps["B"], etag)).status_code == 200
