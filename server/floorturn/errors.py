"""Errors that services raise. `message` and the values of `fields` are shown to users."""

from collections.abc import Mapping
from typing import Any

# Keyed by pydantic's error type; the placeholders come from the error's context.
VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "uuid_parsing": "This link or id is incomplete.",
    "string_too_short": "Use {min_length} or more characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "string_pattern_mismatch": "This contains a character that can't be saved.",
    "string_unicode": "This contains a character that can't be saved.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "too_short": "Add at least {min_length}.",
    "too_long": "The limit is {max_length}.",
}


def format_validation_message(detail: Mapping[str, Any]) -> str:
    if template := VALIDATION_MESSAGES.get(detail["type"]):
        return template.format(**detail.get("ctx", {}))
    return str(detail["msg"]).removeprefix("Value error, ")


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthenticatedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthenticated", "Your session has ended. Sign in again.")


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, code: str = "forbidden", message: str = "Your role doesn't allow this.") -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, entity_name: str) -> None:
        super().__init__("not_found", f"That {entity_name} wasn't found.")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("invalid_input", next(iter(fields.values())), fields)


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, retry_after_s: int) -> None:
        super().__init__(code, message)
        self.retry_after_s = retry_after_s
