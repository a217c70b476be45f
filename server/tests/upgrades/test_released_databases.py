from pathlib import Path

import psycopg
import pytest
from sqlalchemy import MetaData

from floorturn.database import apply_migrations
from tests.support.databases import connect_to_database, list_differences_from_models


@pytest.fixture(params=sorted(Path(__file__).parent.glob("*.sql")), ids=lambda path: path.stem)
def released_database_url(request, empty_database_url):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute(request.param.read_bytes())
    return empty_database_url


def read_all_rows(database_url):
    metadata = MetaData()
    with connect_to_database(database_url) as connection:
        metadata.reflect(connection, only=lambda name, _: name != "alembic_version")
        return {
            name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for name, table in metadata.tables.items()
        }


def test_upgrade_keeps_every_row(released_database_url):
    released_rows = read_all_rows(released_database_url)

    apply_migrations(released_database_url)

    assert released_rows["ups"]
    assert read_all_rows(released_database_url) == released_rows


def test_upgrade_gives_the_schema_of_the_models(released_database_url):
    apply_migrations(released_database_url)

    assert list_differences_from_models(released_database_url) == []
