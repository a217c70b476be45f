from sqlalchemy import false, literal, select

from floorturn.sql.json_queries import fetch_in_parallel


async def test_each_query_gets_its_own_rows_even_when_it_has_none(context):
    first_query, last_query = select(literal(1).label("count")), select(literal("A").label("name"))

    async with context.session_factory() as session:
        results = await fetch_in_parallel(session, first_query, first_query.where(false()), last_query)

    assert results == [[{"count": 1}], [], [{"name": "A"}]]
