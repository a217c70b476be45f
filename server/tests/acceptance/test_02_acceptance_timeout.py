from floorturn.board.jobs import expire_deadlines


async def test_timeout_skips_the_rep_and_offers_the_up_to_the_next(floor, clock, context):
    await floor.update_rules(accept_timeout_s=15)
    await floor.check_in("A", "B", "C")
    await floor.log_customer()

    clock.advance(seconds=15)
    await expire_deadlines(context)

    assert (await floor.get_rep("B"))["state"] == "pending_accept"
    assert await floor.get_queue() == ["B", "C", "A"]
    assert (await floor.find_event("skip"))["rep_name"] == "A"
