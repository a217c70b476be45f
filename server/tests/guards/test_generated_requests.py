"""Requests generated from openapi.json: valid ones that name real rows, and the same with one value replaced."""

import json
from copy import deepcopy
from random import Random
from urllib.parse import quote, urlencode
from uuid import uuid4

import hypothesis
import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from floorturn.models import Role
from tests.guards.openapi import OPERATIONS, iterate_subschemas
from tests.support.api_user import read_json

EDGE_VALUES = [
    *["", " ", "\x00", "a\x00b", "\ud800", "a\r\nb", "%_\\", "=1+1", "'\"<>", "\u0130\u00df" * 40, "x" * 5000, "../.."],
    *[-1, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf"), "NaN", "1e999999", "\u0663"],
    *["0001-01-01", "9999-12-31", "2000-01-01", "2100-01-01", "2027-02-30", "24:00", "07:00+23:59"],
    *[None, True, [], [None], {}, {"\ud800": "\ud800"}, "00000000-0000-0000-0000-000000000000"],
]
# Random values of these formats and fields would rarely get past validation.
VALUES_BY_FORMAT = {
    "date": ["2027-01-13", "2027-01-13", "2027-01-01", "2027-01-31", "2026-11-01"],
    "time": ["07:00", "23:59"],
    "email": ["dana@example.com", "Zoë@exämple.com"],
}
VALUES_BY_FIELD_NAME = {
    "timezone": ["America/Chicago", "Pacific/Kiritimati"],
    "value": ["Sold", "yes"],
    "file": ["Name,Login or e-mail,Role,Stores\nDana Cole,dana@example.com,rep,Northgate Motors\n"],
}


@pytest.fixture
def settings(settings):
    """No worker would take the requested reports off a Redis queue."""
    return settings.model_copy(update={"redis_url": "memory://"})


@pytest.fixture
async def scenario(factory):
    """Returns the callers, and real values by a word in the field's name. The first matching word decides."""
    organization = await factory.create_organization()
    region = await factory.create_region(organization)
    floor = await factory.create_floor(organization, "ABCD", region=region)
    admin = await factory.create_user(organization, Role.CORPORATE, email="avery@example.com")
    report = {"scope": "store", "scope_id": floor.store_id, "period": "day", "from": "2027-01-12", "to": "2027-01-12"}
    report_run = read_json(await admin.post("/reports/send", report))
    await floor.check_in(*"ABCD")
    ups = [
        await floor.create_finished_up(),
        await floor.accept_up(await floor.log_customer()),
        await floor.log_customer(),
        await floor.complete_visit(),
    ]
    rep_ids = [rep.id for rep in floor.reps.values()]
    up_ids = [up["id"] for up in ups]
    return [admin, floor.manager, floor.reps["A"]], {
        "store": [floor.store_id],
        "region": [str(region.id)],
        "scope_id": [floor.store_id, str(region.id), str(organization.id)],
        "rep": rep_ids,
        "user": rep_ids,
        "up_id": up_ids,
        "run_id": [report_run["id"]],
        "question": [question["id"] for question in reversed(ups[0]["question_snapshot"])],
        "": [str(uuid4()), *up_ids, *rep_ids],
    }


def build_request_strategy(operation, ids_by_word):
    schema = deepcopy(operation.schema)
    for name, subschema in iterate_subschemas(schema):
        if subschema.get("format") == "uuid":
            del subschema["format"]
            subschema["enum"] = next(ids for word, ids in ids_by_word.items() if word in name)
        elif subschema.get("format") in VALUES_BY_FORMAT:
            subschema["enum"] = VALUES_BY_FORMAT[subschema.pop("format")]
        elif name in VALUES_BY_FIELD_NAME and subschema.get("type") == "string":
            subschema["enum"] = VALUES_BY_FIELD_NAME[name]
        elif subschema.get("type") == "array":
            subschema["maxItems"] = 2
    return from_schema(schema)


def list_locations(container):
    """Returns (container, key) for each value at any depth."""
    locations = []
    for key in container if isinstance(container, dict) else range(len(container)):
        locations.append((container, key))
        if isinstance(container[key], dict | list):
            locations += list_locations(container[key])
    return locations


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


async def send_request(caller, operation, parts):
    url = operation.path.format(**{name: quote(encode_text(value), safe="") for name, value in parts["path"].items()})
    query = urlencode({name: encode_text(value) for name, value in parts["query"].items() if value is not None})
    options = {}
    if operation.media_type == "application/json":
        options = {"content": json.dumps(parts["body"]), "headers": {"Content-Type": "application/json"}}
    elif operation.media_type == "multipart/form-data":
        fields = parts["body"].items()
        options = {"files": {name: ("a.csv" if name == "file" else None, encode_text(value)) for name, value in fields}}
    return await caller.request(operation.method, f"{url}?{query}", **options)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_generated_request_gets_no_server_error(operation, scenario):
    callers, ids_by_word = scenario
    random = Random(str(operation))
    requests = []

    @hypothesis.settings(
        max_examples=12,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(build_request_strategy(operation, ids_by_word), st.sampled_from(callers))
    def generate_requests(parts, caller):
        for _ in range(3):
            edited_parts = deepcopy(parts)
            values = [part for part in edited_parts.values() if isinstance(part, dict | list)]
            if locations := [location for value in values for location in list_locations(value)]:
                container, key = random.choice(locations)
                container[key] = random.choice(EDGE_VALUES)
                requests.append((callers[0], edited_parts))
        requests.append((caller, parts))

    generate_requests()

    for caller, parts in requests:
        response = await send_request(caller, operation, parts)
        assert response.status_code < 500, ascii(parts)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b'{"a": ' + b"9" * 5000 + b"}", b'{"\\ud800": 1}'],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "5,000 digits", "lone surrogate in a name"],
)
async def test_malformed_json_gets_an_error_in_the_api_format(client, content):
    response = await client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})

    assert response.json()["code"] in ("invalid_input", "bad_request")
