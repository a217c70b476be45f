import json
from pathlib import Path

import pytest

from tests.permissions.scenario import CALLER_NAMES, create_caller, create_scenario
from tests.permissions.table import PERMISSION_TABLE

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["paths"]
ROUTES = [f"{method.upper()} {path}" for path, operations in OPENAPI_PATHS.items() for method in operations]


def test_table_has_exactly_one_row_for_each_route():
    assert sorted(PERMISSION_TABLE) == sorted(ROUTES)


@pytest.mark.parametrize("route", ROUTES)
async def test_each_caller_gets_the_status_in_the_table(route, factory):
    row = PERMISSION_TABLE[route]
    method, path = route.split()
    statuses = {}
    scenario = None

    for caller_name in CALLER_NAMES:
        scenario = scenario or await create_scenario(factory, row.up_state)
        caller = await create_caller(caller_name, factory, scenario.floor, scenario.region)
        options = scenario.fill_placeholders({"json": row.json, "params": row.params, "files": row.files})
        response = await caller.request(method, scenario.fill_placeholders(path), **options)
        statuses[caller_name] = response.status_code
        if response.is_success and method != "GET":
            scenario = None  # The request may have changed the state that the next caller needs.

    assert statuses == dict(zip(CALLER_NAMES, row.statuses, strict=True))
