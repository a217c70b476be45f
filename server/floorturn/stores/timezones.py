"""The IANA time zones that a store can use."""

import csv
from importlib.resources import files
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from floorturn.schema_types import ResponseSchema

TZDATA = files("tzdata")

# Includes former names such as Asia/Calcutta, which some devices still report.
VALID_TIMEZONES = {name for name in TZDATA.joinpath("zones").read_text("utf-8").split() if "/" in name} | {"UTC"}


class TimezoneRead(ResponseSchema):
    name: str
    country: str
    area: str


def read_table(file_name: str) -> list[list[str]]:
    lines = TZDATA.joinpath("zoneinfo", file_name).read_text("utf-8").splitlines()
    return list(csv.reader((line for line in lines if not line.startswith("#")), delimiter="\t"))


def read_timezones() -> list[TimezoneRead]:
    country_names = {row[0]: row[1] for row in read_table("iso3166.tab")}
    timezones = [
        TimezoneRead(name=name, country=country_names[country_code], area="".join(comments))
        for country_code, _coordinates, name, *comments in read_table("zone.tab")
    ]
    timezones.append(TimezoneRead(name="UTC", country="", area="Coordinated Universal Time"))
    return sorted(timezones, key=lambda timezone: timezone.name)


TIMEZONES = read_timezones()


def validate_timezone(name: str) -> str:
    if name not in VALID_TIMEZONES:
        raise ValueError("Choose a time zone from the list, such as America/Chicago.")
    return name


Timezone = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_timezone)]
