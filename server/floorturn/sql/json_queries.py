"""Combines queries into one statement through JSON columns, which saves round trips and shares the snapshot."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ScalarSelect, Select, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import Base

# Any: the nested query may have any columns, and pydantic validates the resulting JSON.
AnySelect = Select[*tuple[Any, ...]]
JsonRow = Mapping[str, Any]


def aggregate_json_rows(query: AnySelect) -> AnySelect:
    return select(func.coalesce(func.json_agg(query.subquery().table_valued()), func.json_build_array()))


def select_json_rows(query: AnySelect, outer_model: type[Base]) -> ScalarSelect[Any]:
    return aggregate_json_rows(query.correlate(outer_model)).scalar_subquery()


def select_json_row(query: AnySelect, outer_model: type[Base]) -> ScalarSelect[Any]:
    return select(func.to_json(query.correlate(outer_model).subquery().table_valued())).scalar_subquery()


async def fetch_in_parallel(session: AsyncSession, *queries: AnySelect) -> list[list[JsonRow]]:
    """Returns the rows of each query, in the order of `queries`. PostgreSQL gives the branches of a UNION ALL to its
    parallel workers when they are large enough to gain from it, and they finish in any order."""
    branches = (aggregate_json_rows(query).add_columns(literal(index)) for index, query in enumerate(queries))
    rows_by_index = {index: rows for rows, index in await session.execute(union_all(*branches))}
    return [rows_by_index[index] for index in range(len(queries))]
