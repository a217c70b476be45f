"""The report settings' field types, which a store's rules and the report settings both expose."""

from datetime import time
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

MAX_RECIPIENT_COUNT = 20


def remove_duplicate_addresses(addresses: list[str]) -> list[str]:
    return list({address.casefold(): address for address in addresses}.values())


def require_local_minute(send_time: time) -> time:
    if send_time.tzinfo is not None or send_time.second or send_time.microsecond:
        raise ValueError("Enter a time such as 07:00, without seconds or a time zone.")
    return send_time


ReportRecipients = Annotated[
    list[EmailStr], Field(max_length=MAX_RECIPIENT_COUNT), AfterValidator(remove_duplicate_addresses)
]
SendTime = Annotated[time, AfterValidator(require_local_minute)]
