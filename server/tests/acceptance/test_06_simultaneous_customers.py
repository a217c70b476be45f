import asyncio


async def test_two_simultaneous_walk_ins_go_to_two_reps(floor):
    await floor.check_in("A", "B")

    ups = await asyncio.gather(floor.log_customer(), floor.log_customer())

    assert sorted(floor.get_rep_name(up["assigned_rep_id"]) for up in ups) == ["A", "B"]
