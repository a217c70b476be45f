async def test_one_sale_in_four_outcomes_and_a_cancelled_up_is_25_percent(floor):
    await floor.check_in("A")
    for result in ("Sold", "Lost", "Coming back", "Just looking"):
        await floor.complete_visit(result=result)
    await floor.cancel_up(await floor.complete_visit(result="Sold"))

    results = await floor.get_results("A")

    assert [results[period]["closing_percentage"] for period in ("day", "week", "month")] == [25.0, 25.0, 25.0]
