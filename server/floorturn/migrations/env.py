"""Alembic environment. `apply_migrations` hands in a connection; the `alembic` command reads DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection, create_engine

from floorturn.config import DatabaseSettings
from floorturn.database import build_driver_url
from floorturn.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(build_driver_url(DatabaseSettings().database_url)).begin() as new_connection:
        run_migrations(new_connection)
