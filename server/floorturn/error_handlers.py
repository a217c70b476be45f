"""Maps every exception to the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from floorturn.errors import ApiError, InvalidInputError

logger = logging.getLogger(__name__)

# Keyed by pydantic's error type; the placeholders come from the error's context.
VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "Use {min_length} or more characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "string_pattern_mismatch": "This contains a character that can't be saved.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "too_short": "Add at least {min_length}.",
    "too_long": "The limit is {max_length}.",
}


class ErrorRead(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(status_code: int, error: ErrorRead) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code)


def format_validation_message(detail: Mapping[str, Any]) -> str:
    if template := VALIDATION_MESSAGES.get(detail["type"]):
        return template.format(**detail.get("ctx", {}))
    return str(detail["msg"]).removeprefix("Value error, ")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorRead(code=error.code, message=error.message, fields=error.fields)
        return build_error_response(error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the request part: body, query or path.
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): format_validation_message(detail)
            for detail in error.errors()
        }
        return await handle_api_error(request, InvalidInputError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorRead(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(error.status_code, body)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.warning("PostgreSQL is unavailable: %s", type(error).__name__)
        body = ErrorRead(code="service_unavailable", message="Floorturn is unavailable right now. Try again shortly.")
        return build_error_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorRead(code="internal_error", message="Something went wrong on our side. Try again.")
        return build_error_response(500, body)
