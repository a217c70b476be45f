import pytest

from floorturn.board.jobs import expire_deadlines
from floorturn.models import Role
from floorturn.push import dispatcher
from tests.support.api_user import read_json
from tests.support.pushes import list_push_recipient_ids, wait_for_gateway_calls


@pytest.fixture
def expire_offers(clock, context):
    async def advance_to_deadline():
        clock.advance(seconds=60)
        await expire_deadlines(context)

    return advance_to_deadline


async def test_push_names_the_up_without_its_label_or_note(floor, context, push_gateway):
    await floor.check_in("A")

    up = await floor.log_customer(customer_label="Dana", note="Red jacket")

    await wait_for_gateway_calls(context)
    [(_, payload)] = push_gateway.sent_pushes
    assert str(payload.up_id) == up["id"]
    assert (payload.title, payload.body) == ("You're up!", "Walk-in. Accept within 60 seconds.")


async def test_next_rep_gets_a_push_after_a_timeout_and_the_manager_does_not(floor, context, expire_offers):
    await floor.check_in("A", "B")
    await floor.log_customer()

    await expire_offers()

    assert await list_push_recipient_ids(context, "up_assigned") == [floor.reps["A"].id, floor.reps["B"].id]
    assert await list_push_recipient_ids(context, "up_needs_manager") == []


async def test_retried_arrival_sends_one_push(floor, context):
    await floor.check_in("A")
    up = await floor.log_customer()

    await floor.log_customer(id=up["id"])

    assert await list_push_recipient_ids(context, "up_assigned") == [floor.reps["A"].id]


async def test_stores_enabled_managers_are_alerted_when_every_rep_has_timed_out(floor, factory, context, expire_offers):
    second_manager = await factory.create_user(floor.organization, Role.STORE_MANAGER, stores=[floor.store])
    await factory.create_user(floor.organization, Role.STORE_MANAGER, stores=[floor.store], disabled=True)
    await factory.create_floor(floor.organization, name="Southgate")
    await floor.check_in("A")
    await floor.log_customer()

    await expire_offers()

    recipient_ids = await list_push_recipient_ids(context, "up_needs_manager")
    assert sorted(recipient_ids) == sorted([floor.manager.id, second_manager.id])


async def test_manager_is_alerted_when_a_reserved_up_times_out(floor, context, expire_offers):
    await floor.check_in("A", "B")
    await floor.log_appointment("A")

    await expire_offers()

    assert await list_push_recipient_ids(context, "up_needs_manager") == [floor.manager.id]


async def test_manager_is_alerted_when_the_last_rep_for_a_skipped_up_is_removed(floor, context, expire_offers):
    await floor.check_in("A", "B")
    await floor.log_customer()
    await expire_offers()

    await floor.remove_rep("B")

    assert await list_push_recipient_ids(context, "up_needs_manager") == [floor.manager.id]


async def test_manager_is_alerted_once_while_the_up_waits(floor, context):
    await floor.check_in("A")
    await floor.log_customer()

    await floor.take_break("A")
    await floor.check_in("A")
    await floor.check_out("A")

    assert await list_push_recipient_ids(context, "up_needs_manager") == [floor.manager.id]


async def test_up_that_waits_without_a_skip_alerts_no_manager(floor, context):
    await floor.log_customer()

    assert await list_push_recipient_ids(context, "up_needs_manager") == []


async def test_up_stands_when_the_push_fails(floor, context, push_gateway):
    push_gateway.mode = "fail"
    await floor.check_in("A")

    up = await floor.log_customer()

    assert await list_push_recipient_ids(context, "up_assigned") == []
    assert (await floor.get_board(floor.reps["A"]))["ups"] == [up]


async def test_up_can_be_accepted_while_its_push_stalls(floor, context, push_gateway):
    push_gateway.mode = "stall"
    await floor.check_in("A")

    up = await floor.accept_up(await floor.log_customer())

    [stalled_task] = context.push_dispatcher.tasks
    assert (up["state"], stalled_task.done()) == ("accepted", False)
    stalled_task.cancel()


async def test_stalled_push_is_abandoned_after_the_timeout(floor, context, push_gateway, monkeypatch):
    monkeypatch.setattr(dispatcher, "GATEWAY_TIMEOUT_S", 0.01)
    push_gateway.mode = "stall"
    await floor.check_in("A")
    await floor.log_customer()

    await wait_for_gateway_calls(context)

    assert context.push_dispatcher.tasks == set()


async def test_admin_is_alerted_for_a_store_without_an_enabled_manager(floor, admin, context, expire_offers):
    await floor.check_in("A")
    await floor.log_customer()
    read_json(await admin.patch(f"/users/{floor.manager.id}", {"disabled": True}))

    await expire_offers()

    assert await list_push_recipient_ids(context, "up_needs_manager") == [admin.id]


async def test_admin_is_not_alerted_for_a_store_with_a_manager(floor, admin, context, expire_offers):
    await floor.check_in("A")
    await floor.log_customer()

    await expire_offers()

    assert await list_push_recipient_ids(context, "up_needs_manager") == [floor.manager.id]
