from sqlalchemy import false, literal, select

from floorturn.reports.service import PLANNER_SETTINGS
from floorturn.sql.json_queries import fetch_in_parallel
from tests.support.reports import build_visits, get_store_report


async def test_each_query_gets_its_own_rows_even_when_it_has_none(context):
    first_query, last_query = select(literal(1).label("count")), select(literal("A").label("name"))

    async with context.session_factory() as session:
        results = await fetch_in_parallel(session, first_query, first_query.where(false()), last_query)

    assert results == [[{"count": 1}], [], [{"name": "A"}]]


async def test_parallel_plan_gives_the_report_of_the_serial_plan(factory, floor, monkeypatch):
    await factory.insert_rows(*build_visits(floor, count=3, sold_count=1))
    serial_report = await get_store_report(floor)
    # At no cost, the planner uses workers for any number of rows.
    monkeypatch.setitem(PLANNER_SETTINGS, "parallel_setup_cost", "0")
    monkeypatch.setitem(PLANNER_SETTINGS, "parallel_tuple_cost", "0")

    assert await get_store_report(floor) == serial_report
