"""Creates, migrates and seeds the dev database: `python -m dev.prepare_database`."""

import asyncio

import psycopg
import typer
from sqlalchemy import select, text

from dev.databases import create_database_if_missing, drop_database
from dev.demo.seed import add_demo_organization
from dev.settings import DevSettings
from floorturn.context import open_unit_of_work
from floorturn.database import apply_migrations
from floorturn.main import create_app
from floorturn.models import Organization


async def seed_empty_database(settings: DevSettings) -> None:
    async with open_unit_of_work(create_app(settings).state.context) as unit:
        if await unit.session.scalar(select(Organization.id).limit(1)) is None:
            typer.echo("Creating the demo organization...")
            await add_demo_organization(unit)
            await unit.session.flush()
            await unit.session.execute(text("ANALYZE"))
            await unit.commit()


def prepare_database(reset: bool = False, demo_data: bool = True) -> None:
    settings = DevSettings()
    try:
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        raise SystemExit(f"Cannot reach PostgreSQL. Check DATABASE_URL ({str(error).splitlines()[0]})") from error
    apply_migrations(settings.database_url)
    if demo_data:
        asyncio.run(seed_empty_database(settings))


if __name__ == "__main__":
    typer.run(prepare_database)
