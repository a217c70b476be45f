"""Local defaults. The environment and `.env` override them."""

from pydantic import SecretStr

from floorturn.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/floorturn_dev"
    jwt_secret: SecretStr = SecretStr("development-only-secret-development-only-secret")
    smtp_url: SecretStr | None = SecretStr("smtp://127.0.0.1:1025")
    mail_from: str | None = "Floorturn <reports@floorturn.example>"
