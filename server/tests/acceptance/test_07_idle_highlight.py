from datetime import datetime


async def test_rep_available_for_121_minutes_has_passed_the_idle_threshold(floor, clock):
    await floor.check_in("A")
    clock.advance(minutes=2)
    await floor.check_in("B")

    clock.advance(minutes=119)

    reps = (await floor.get_board())["reps"][:2]
    assert [datetime.fromisoformat(rep["idle_threshold_at"]) <= clock.now for rep in reps] == [True, False]
