"""Nests a query in another as one JSON column, which saves a round trip and shares the outer snapshot."""

from typing import Any

from sqlalchemy import ScalarSelect, Select, func, select

from floorturn.models import Base

# Any: the nested query may have any columns, and pydantic validates the resulting JSON.
AnySelect = Select[*tuple[Any, ...]]


def select_json_rows(query: AnySelect, outer_model: type[Base]) -> ScalarSelect[Any]:
    rows = query.correlate(outer_model).subquery()
    return select(func.coalesce(func.json_agg(rows.table_valued()), func.json_build_array())).scalar_subquery()


def select_json_row(query: AnySelect, outer_model: type[Base]) -> ScalarSelect[Any]:
    return select(func.to_json(query.correlate(outer_model).subquery().table_valued())).scalar_subquery()
