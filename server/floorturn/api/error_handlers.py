"""Maps every exception to the API's one error format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from floorturn.api.error_responses import ErrorRead, ErrorResponse
from floorturn.api.size_limits import build_body_limit_response
from floorturn.errors import ApiError, InvalidInputError, RateLimitError, format_validation_message

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 100
OUTAGE_RETRY_AFTER_S = 5


def format_field_name(detail: Mapping[str, Any]) -> str:
    # `loc` starts with the request part: body, query or path. For invalid JSON, a character offset follows.
    part, *path = detail["loc"]
    return ".".join(map(str, path)) if path and detail["type"] != "json_invalid" else str(part)


async def handle_unexpected_error(_request: Request, _error: Exception) -> ErrorResponse:
    return ErrorResponse(ErrorRead(code="internal_error", message="Something went wrong on our side. Try again."), 500)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> ErrorResponse:
        body = ErrorRead(code=error.code, message=error.message, fields=error.fields)
        headers = {"Retry-After": str(error.retry_after_s)} if isinstance(error, RateLimitError) else None
        return ErrorResponse(body, error.status_code, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> ErrorResponse:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        fields = {format_field_name(detail): format_validation_message(detail) for detail in details}
        return await handle_api_error(request, InvalidInputError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> ErrorResponse:
        if error.status_code == 413:
            return build_body_limit_response(request.scope)
        body = ErrorRead(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return ErrorResponse(body, error.status_code, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: exc.SQLAlchemyError) -> ErrorResponse:
        logger.warning("A database call failed", exc_info=error)
        body = ErrorRead(code="service_unavailable", message="Floorturn is unavailable right now. Try again shortly.")
        return ErrorResponse(body, 503, {"Retry-After": str(OUTAGE_RETRY_AFTER_S)})
