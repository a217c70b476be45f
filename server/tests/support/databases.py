from contextlib import contextmanager
from uuid import uuid4

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from floorturn.database import build_driver_url
from floorturn.models import Base


@contextmanager
def create_temporary_database(server_url):
    url = replace_database_name(server_url, f"floorturn_test_{uuid4().hex}")
    create_database_if_missing(url)
    try:
        yield url
    finally:
        drop_database(url)


def connect_to_database(database_url):
    return create_engine(build_driver_url(database_url), poolclass=NullPool).connect()


def list_differences_from_models(database_url):
    with connect_to_database(database_url) as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)
