from tests.support.pushes import list_push_recipient_ids


async def test_walk_in_makes_the_first_rep_pending_and_notifies_them(floor, context):
    await floor.check_in("A", "B", "C")

    await floor.log_customer()

    assert (await floor.get_rep("A"))["state"] == "pending_accept"
    assert await list_push_recipient_ids(context, "up_assigned") == [floor.reps["A"].id]


async def test_accepting_removes_the_rep_from_the_queue(floor):
    await floor.check_in("A", "B", "C")

    await floor.accept_up(await floor.log_customer())

    assert await floor.get_queue() == ["B", "C"]
