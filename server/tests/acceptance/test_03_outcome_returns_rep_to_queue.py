async def test_submitting_the_outcome_logs_it_and_moves_the_rep_to_the_end(floor):
    await floor.check_in("A", "B", "C")
    up = await floor.accept_up(await floor.log_customer())

    await floor.submit_outcome(await floor.finish_up(up))

    assert (await floor.get_up(up))["state"] == "outcome_logged"
    assert await floor.get_queue() == ["B", "C", "A"]
