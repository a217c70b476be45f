async def test_be_back_goes_to_the_original_rep_whose_position_is_unchanged(floor):
    await floor.check_in("B", "A")
    original_up = await floor.complete_visit(customer_label="X")
    await floor.check_in("C")

    up = await floor.accept_up(await floor.log_customer("be_back", original_up_id=original_up["id"]))

    assert up["assigned_rep_id"] == floor.reps["B"].id
    assert await floor.get_queue() == ["A", "B", "C"]
