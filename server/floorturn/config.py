"""Settings, read from the environment or from `.env` in the working directory."""

import sys
from pathlib import Path
from typing import TypeVar

from pydantic import AnyUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8
# The exit code after which uvicorn's supervisor stops instead of restarting the worker.
STARTUP_FAILURE_EXIT_CODE = 3


def is_smtp_url(text: str) -> bool:
    try:
        url = AnyUrl(text)
    except ValidationError:
        return False
    return url.scheme in ("smtp", "smtps") and url.host is not None and url.path in (None, "/")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, database_url: str) -> str:
        try:
            scheme = make_url(database_url).drivername
        except (ArgumentError, ValueError):
            scheme = None
        if scheme not in ("postgresql", "postgres"):
            raise ValueError("must have the form postgresql://user:password@host:port/database")
        return database_url


class WorkerSettings(DatabaseSettings):
    redis_url: str = "redis://127.0.0.1:6379/0"
    smtp_url: SecretStr | None = None
    mail_from: str | None = None

    @field_validator("smtp_url")
    @classmethod
    def require_smtp_url(cls, smtp_url: SecretStr | None) -> SecretStr | None:
        if smtp_url is not None and not is_smtp_url(smtp_url.get_secret_value()):
            raise ValueError("must have the form smtp[s]://user:password@host:port, with the login percent-encoded")
        return smtp_url


class Settings(WorkerSettings):
    jwt_secret: SecretStr
    web_build_directory: Path | None = None

    @field_validator("jwt_secret")
    @classmethod
    def require_strong_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
            raise ValueError(f"must be {MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)")
        return secret

    @field_validator("web_build_directory")
    @classmethod
    def require_index_page(cls, directory: Path | None) -> Path | None:
        if directory is not None and not (directory / "index.html").is_file():
            raise ValueError(f"must contain the web build, but {directory} has no index.html")
        return directory


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """For entry points: exits with one line that names each missing or invalid setting."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else detail["msg"].removeprefix("Value error, "))
            for detail in error.errors()
        ]
        print(f"Invalid settings: {'; '.join(problems)}.", file=sys.stderr)
        raise SystemExit(STARTUP_FAILURE_EXIT_CODE) from None
