"""The `floorturn` command."""

from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy import create_engine, select
from sqlalchemy.orm import Session

from floorturn.auth.passwords import generate_temporary_password, hash_temporary_password
from floorturn.auth.schemas import AuthSubject
from floorturn.clock import get_utc_now
from floorturn.config import DatabaseSettings
from floorturn.database import apply_migrations, build_driver_url
from floorturn.models import Organization, Role, User
from floorturn.schema_types import Name, RequestSchema

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


class OrganizationCreate(RequestSchema):
    name: Name
    admin_subject: AuthSubject
    admin_name: Name


def get_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError as error:
        raise SystemExit("DATABASE_URL must be set to a postgresql:// address.") from error


@cli.command()
def migrate() -> None:
    """Apply the database migrations."""
    apply_migrations(get_database_url())
    typer.echo("The database is up to date.")


@cli.command()
def create_organization(
    name: Annotated[str, typer.Option(help="The organization's name.")],
    admin_subject: Annotated[str, typer.Option(help="The admin's e-mail address or username.")],
    admin_name: Annotated[str, typer.Option(help="The admin's display name.")],
) -> None:
    """Create an organization and its first corporate admin. The last line printed is the temporary password."""
    try:
        request = OrganizationCreate(name=name, admin_subject=admin_subject, admin_name=admin_name)
    except ValidationError as error:
        detail = error.errors()[0]
        raise typer.BadParameter(detail["msg"], param_hint=f"--{detail['loc'][0]}".replace("_", "-")) from error

    temporary_password = generate_temporary_password()
    with Session(create_engine(build_driver_url(get_database_url()))) as session, session.begin():
        if session.scalar(select(User.id).where(User.auth_subject == request.admin_subject)):
            raise typer.BadParameter(f"{request.admin_subject} is already in use.", param_hint="--admin-subject")
        organization = Organization(name=request.name, created_at=get_utc_now())
        admin = User(
            org_id=organization.id,
            auth_subject=request.admin_subject,
            display_name=request.admin_name,
            email=request.admin_subject if "@" in request.admin_subject else None,
            role=Role.CORPORATE,
            password_hash=hash_temporary_password(temporary_password),
        )
        session.add_all([organization, admin])
    typer.echo(f"Created {request.name}. Temporary password for {request.admin_subject}:")
    typer.echo(temporary_password)
