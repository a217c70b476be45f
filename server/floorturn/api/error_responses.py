"""The API's one error format."""

import json

from fastapi import Response
from pydantic import BaseModel


class ErrorRead(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ErrorResponse(Response):
    media_type = "application/json"

    def render(self, content: ErrorRead) -> bytes:
        # Escapes non-ASCII text: an error may quote a lone surrogate from the request, which UTF-8 cannot encode.
        return json.dumps({name: value for name, value in content if value is not None}).encode()
