from floorturn.board.jobs import expire_deadlines
from floorturn.models import EventKind, QueueEvent
from tests.support.api_user import read_json


def select_fields(event, *names):
    return tuple(event[name] for name in names)


async def test_every_step_of_a_visit_writes_an_event_with_its_actor_and_up(floor):
    await floor.check_in("A")
    up = await floor.complete_visit()

    events = reversed(await floor.list_events())

    assert [select_fields(event, "kind", "actor_name", "rep_name", "up_id") for event in events] == [
        ("check_in", "A", "A", None),
        ("arrive", "Manager", None, up["id"]),
        ("assign", None, "A", up["id"]),
        ("accept", "A", "A", up["id"]),
        ("finish", "A", "A", up["id"]),
        ("outcome", "A", "A", up["id"]),
    ]


async def test_reorder_event_has_the_reason_and_the_positions(floor):
    await floor.check_in("A", "B", "C")

    read_json(await floor.request_reorder("CAB", "  Was here first "))

    event = await floor.find_event("reorder")
    assert select_fields(event, "actor_name", "reason") == ("Manager", "Was here first")
    assert select_fields(event, "rep_name", "position_before", "position_after") == ("C", 3, 1)


async def test_removal_event_has_the_reason_and_the_positions(floor):
    await floor.check_in("A", "B")

    await floor.remove_rep("B", "Went home")

    event = await floor.find_event("remove")
    assert select_fields(event, "reason", "position_before", "position_after") == ("Went home", 2, None)


async def test_timeout_has_no_actor_even_when_a_request_applies_it(floor, clock):
    await floor.check_in("A", "B")
    await floor.log_customer()
    clock.advance(seconds=60)

    await floor.check_in("C")

    event = await floor.find_event("skip")
    assert select_fields(event, "actor_id", "position_before", "position_after") == (None, 1, 2)


async def test_steps_that_a_manager_takes_for_a_rep_name_the_manager(floor):
    await floor.check_in("A")
    up = await floor.log_customer()

    for step in ("accept", "finish"):
        read_json(await floor.manager.post(f"/ups/{up['id']}/{step}", {"rep_id": floor.reps["A"].id}))

    events = (await floor.list_events())[:2]
    assert [select_fields(event, "actor_name", "rep_name") for event in events] == [("Manager", "A")] * 2


async def test_refused_request_writes_no_event(floor):
    await floor.reps["A"].post("/queue/break", {"store_id": floor.store_id})

    assert await floor.list_events() == []


async def test_later_changes_leave_earlier_events_unchanged(floor, clock, context):
    await floor.check_in("A", "B")
    up = await floor.log_customer()
    earlier_events = await floor.list_events()
    clock.advance(seconds=60)

    await expire_deadlines(context)
    await floor.cancel_up(up)

    assert (await floor.list_events())[-len(earlier_events) :] == earlier_events


async def test_events_are_filtered_by_rep(floor):
    await floor.check_in("A", "B")
    await floor.take_break("A")

    assert await floor.list_event_kinds(rep_id=floor.reps["A"].id) == ["check_in", "break"]


async def test_midnight_reset_is_listed_under_the_date_that_it_ends(floor, clock):
    await floor.check_in("A")
    clock.advance(days=1)
    await floor.check_in("B")

    assert await floor.list_event_kinds(date="2027-01-13") == ["check_in", "midnight_reset"]


async def test_pages_list_every_event_once_while_new_events_arrive(floor, factory, clock):
    columns = {"store_id": floor.store.id, "at": clock.now, "business_date": floor.store.business_date}
    await factory.insert_rows(
        *(QueueEvent(kind=EventKind.REORDER, reason=str(index), **columns) for index in range(60))
    )

    first_page = await floor.get_page("/queue/events")
    await floor.check_in("A")
    last_page = await floor.get_page("/queue/events", cursor=first_page["next_cursor"])

    assert [int(event["reason"]) for event in first_page["items"] + last_page["items"]] == list(range(59, -1, -1))
    assert (len(first_page["items"]), last_page["next_cursor"]) == (50, None)
