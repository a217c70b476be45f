import secrets
import subprocess
import sys

import pytest

from floorturn.config import Settings, load_settings

VALID_ENVIRONMENT = {"DATABASE_URL": "postgresql://localhost/floorturn", "JWT_SECRET": secrets.token_hex(32)}
WEAK_SECRET_PROBLEM = "JWT_SECRET must be 32 or more random characters (openssl rand -hex 32)"
DATABASE_URL_PROBLEM = "DATABASE_URL must have the form postgresql://user:password@host:port/database"
SMTP_URL_PROBLEM = "SMTP_URL must have the form smtp[s]://user:password@host:port, with the login percent-encoded"


@pytest.mark.parametrize(
    ("name", "value", "expected_problem"),
    [
        ("JWT_SECRET", "", "JWT_SECRET is not set"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcde", WEAK_SECRET_PROBLEM),
        ("JWT_SECRET", "changeme" * 5, WEAK_SECRET_PROBLEM),
        ("DATABASE_URL", "mysql://localhost/floorturn", DATABASE_URL_PROBLEM),
        ("DATABASE_URL", "postgresql://localhost:port/floorturn", DATABASE_URL_PROBLEM),
        ("SMTP_URL", "mail.summit.example:587", SMTP_URL_PROBLEM),
        ("SMTP_URL", "smtp://user:pass/word@mail.summit.example", SMTP_URL_PROBLEM),
        ("WEB_BUILD_DIRECTORY", "dist", "WEB_BUILD_DIRECTORY must contain the web build, but dist has no index.html"),
    ],
)
def test_invalid_setting_is_named(name, value, expected_problem, monkeypatch, tmp_path, capsys):
    monkeypatch.chdir(tmp_path)
    for variable_name, variable_value in {**VALID_ENVIRONMENT, name: value}.items():
        monkeypatch.setenv(variable_name, variable_value)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert capsys.readouterr().err == f"Invalid settings: {expected_problem}.\n"


def test_production_server_refuses_a_weak_secret_with_one_line(tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", "floorturn.asgi:app", "--port=0"],
        cwd=tmp_path,
        env={**VALID_ENVIRONMENT, "JWT_SECRET": "secret"},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert (result.returncode, result.stderr) == (3, f"Invalid settings: {WEAK_SECRET_PROBLEM}.\n")
