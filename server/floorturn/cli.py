"""The `floorturn` command."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.schemas import AuthSubject, parse_email_address
from floorturn.auth.service import end_user_sessions
from floorturn.clock import get_utc_now
from floorturn.config import DatabaseSettings, load_settings
from floorturn.database import apply_migrations, create_database_engine, create_session_factory
from floorturn.models import Organization, Role, User
from floorturn.schema_types import Name, RequestSchema
from floorturn.users.service import issue_temporary_password

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

OptionsT = TypeVar("OptionsT", bound=RequestSchema)


class OrganizationOptions(RequestSchema):
    name: Name
    admin_subject: AuthSubject
    admin_name: Name


class ResetOptions(RequestSchema):
    subject: AuthSubject


def parse_options(schema: type[OptionsT], **values: str) -> OptionsT:
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        raise typer.BadParameter(detail["msg"], param_hint=f"--{detail['loc'][0]}".replace("_", "-")) from error


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (OperationalError, ProgrammingError) as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database in DATABASE_URL lacks tables. Run: floorturn migrate") from error
        reason = str(error.orig).partition("\n")[0]
        raise SystemExit(f"Cannot use the database in DATABASE_URL: {reason}") from error


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


async def insert_organization(options: OrganizationOptions) -> str:
    async with open_transaction() as session:
        if await session.scalar(select(User.id).where(User.auth_subject == options.admin_subject)):
            raise typer.BadParameter(f"{options.admin_subject} is already in use.", param_hint="--admin-subject")
        organization = Organization(name=options.name, created_at=get_utc_now())
        admin = User(
            org_id=organization.id,
            auth_subject=options.admin_subject,
            display_name=options.admin_name,
            email=parse_email_address(options.admin_subject),
            role=Role.CORPORATE,
            password_hash="",
        )
        session.add_all([organization, admin])
        return issue_temporary_password(admin)


async def replace_password(auth_subject: str) -> str:
    async with open_transaction() as session:
        query = select(User).where(User.auth_subject == auth_subject, ~User.disabled)
        user = await session.scalar(query.with_for_update(key_share=True))
        if user is None:
            raise typer.BadParameter(f"No enabled account has the login {auth_subject}.", param_hint="--subject")
        await end_user_sessions(session, user.id)
        return issue_temporary_password(user)


@cli.command()
def migrate() -> None:
    """Apply the database migrations."""
    with exit_on_database_error():
        apply_migrations(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@cli.command()
def create_organization(
    name: Annotated[str, typer.Option(help="The organization's name.")],
    admin_subject: Annotated[str, typer.Option(help="The admin's e-mail address or username.")],
    admin_name: Annotated[str, typer.Option(help="The admin's display name.")],
) -> None:
    """Create an organization and its first corporate admin. The last line printed is the temporary password."""
    options = parse_options(OrganizationOptions, name=name, admin_subject=admin_subject, admin_name=admin_name)
    with exit_on_database_error():
        temporary_password = asyncio.run(insert_organization(options))
    typer.echo(f"Created {options.name}. Temporary password for {options.admin_subject}:\n{temporary_password}")


@cli.command()
def reset_password(subject: Annotated[str, typer.Option(help="The account's e-mail address or username.")]) -> None:
    """Give a locked-out account a temporary password, which is the last line printed, and end its sessions."""
    options = parse_options(ResetOptions, subject=subject)
    with exit_on_database_error():
        temporary_password = asyncio.run(replace_password(options.subject))
    typer.echo(f"Temporary password for {options.subject}:\n{temporary_password}")
