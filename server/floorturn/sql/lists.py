"""Paging and searching of lists."""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true, tuple_

from floorturn.schema_types import PAGE_SIZE
from floorturn.sql.json_queries import AnySelect

SelectT = TypeVar("SelectT", bound=AnySelect)
# Any: a sort key may have columns of any types.
SortKey = Sequence[SQLColumnExpression[Any]]


def select_page(
    query: SelectT, sort_key: SortKey, is_cursor_row: ColumnElement[bool] | None, *, descending: bool = False
) -> SelectT:
    """Selects the rows after the cursor's row, for `Page.from_overfetch`. `sort_key` must be unique, and
    `is_cursor_row` is None for the first page."""
    if is_cursor_row is not None:
        row_key = tuple_(*sort_key)
        cursor_key = select(*sort_key).where(is_cursor_row).correlate(None).scalar_subquery()
        query = query.where(row_key < cursor_key if descending else row_key > cursor_key)
    return query.order_by(*(column.desc() if descending else column for column in sort_key)).limit(PAGE_SIZE + 1)


def contains_all_words(search: str, *columns: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Ignores case and accents. `unaccent` also maps the curly apostrophe that iPhones type to the straight one."""
    searched_text = func.lower(func.unaccent(func.concat_ws(" ", *columns)))
    return and_(true(), *(func.strpos(searched_text, func.lower(func.unaccent(word))) > 0 for word in search.split()))
