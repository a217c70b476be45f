"""Settings, read from the environment or from `.env` in the working directory."""

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class WorkerSettings(DatabaseSettings):
    redis_url: str = "redis://127.0.0.1:6379/0"
    smtp_url: SecretStr | None = None
    mail_from: str | None = None


class Settings(WorkerSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    web_build_directory: DirectoryPath | None = None
