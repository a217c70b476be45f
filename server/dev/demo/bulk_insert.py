"""Inserts rows with COPY, which is several times faster than a session's flush."""

from collections.abc import Iterable
from operator import attrgetter

from psycopg import AsyncConnection, sql
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import Base

Rows = list[tuple[object, ...]]


def list_copied_columns(model: type[Base]) -> list[ColumnElement[object]]:
    return [column for column in model.__table__.columns if column.identity is None]


def convert_to_rows(model: type[Base], instances: Iterable[Base]) -> Rows:
    return list(map(attrgetter(*(column.name for column in list_copied_columns(model))), instances))


async def copy_rows(session: AsyncSession, model: type[Base], rows: Rows) -> None:
    columns = list_copied_columns(model)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(sql.Identifier(column.name) for column in columns)
    )
    connection = await session.connection()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert isinstance(driver_connection, AsyncConnection)
    async with driver_connection.cursor().copy(statement) as copy:
        # psycopg's type names have no length: "VARCHAR(32)" becomes "varchar".
        copy.set_types([column.type.compile(connection.dialect).lower().partition("(")[0] for column in columns])
        for row in rows:
            await copy.write_row(row)
