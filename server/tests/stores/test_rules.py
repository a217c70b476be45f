import pytest

from tests.support.api_user import read_json


async def get_rules(floor):
    return read_json(await floor.manager.get(f"/stores/{floor.store_id}/rules"))


async def update_rules(floor, **fields):
    return await floor.manager.patch(f"/stores/{floor.store_id}/rules", fields)


async def test_new_store_has_the_default_rules(floor):
    assert await get_rules(floor) == {
        "store_id": floor.store_id,
        "accept_timeout_s": 60,
        "beback_to_original": True,
        "appointment_consumes_turn": False,
        "block_on_pending_outcome": True,
        "idle_alert_min": 120,
        "timezone": "America/Chicago",
        "report_recipients": [],
        "daily_send_time": "07:00:00",
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("accept_timeout_s", 15),
        ("beback_to_original", False),
        ("appointment_consumes_turn", True),
        ("block_on_pending_outcome", False),
        ("idle_alert_min", 45),
        ("timezone", "Europe/Paris"),
        ("report_recipients", ["owner@example.com"]),
        ("daily_send_time", "06:30:00"),
    ],
)
async def test_edit_changes_only_the_named_field(floor, field, value):
    previous_rules = await get_rules(floor)

    read_json(await update_rules(floor, **{field: value}))

    assert await get_rules(floor) == {**previous_rules, field: value}


@pytest.mark.parametrize(
    ("field", "value"),
    [("accept_timeout_s", 14), ("accept_timeout_s", 301), ("idle_alert_min", 0), ("idle_alert_min", 721)],
)
async def test_value_out_of_range_is_a_field_error(floor, field, value):
    response = await update_rules(floor, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_timezone_whose_date_is_already_tomorrow_checks_nobody_out(floor):
    await floor.check_in("A")

    read_json(await update_rules(floor, timezone="Pacific/Auckland"))
    await floor.check_in("B")

    assert await floor.get_queue() == ["A", "B"]


async def test_turning_off_the_outcome_block_assigns_the_waiting_customer(floor):
    await floor.check_in("A")
    await floor.create_finished_up()
    await floor.check_out("A")
    await floor.check_in("A")
    waiting_up = await floor.log_customer()

    read_json(await update_rules(floor, block_on_pending_outcome=False))

    assert (waiting_up["state"], (await floor.get_up(waiting_up))["state"]) == ("unassigned", "pending")
