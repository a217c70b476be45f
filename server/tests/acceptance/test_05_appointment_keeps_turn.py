async def test_appointment_goes_to_the_named_rep_whose_position_is_unchanged(floor):
    await floor.check_in("A", "C", "B")

    up = await floor.accept_up(await floor.log_appointment("C"))

    assert up["assigned_rep_id"] == floor.reps["C"].id
    assert await floor.get_queue() == ["A", "C", "B"]
