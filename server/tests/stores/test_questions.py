import asyncio

import pytest

from tests.support.api_user import read_json
from tests.support.questions import create_question, list_active_labels, list_questions, update_question

FINANCING = {"label": "Financing?", "type": "yes_no"}


async def get_sold_values(floor):
    questions = await list_questions(floor)
    return {each["label"]: each["counts_as_sold_value"] for each in questions if each["counts_as_sold_value"]}


async def test_new_question_goes_last(floor):
    read_json(await create_question(floor, **FINANCING))

    assert await list_active_labels(floor) == [
        "Quote given?",
        "Test drive or demo?",
        "Write-up?",
        "Result",
        "Financing?",
    ]


@pytest.mark.parametrize(
    ("fields", "error_field"),
    [
        ({"label": "x" * 81}, "label"),
        ({"options": ["Cash", "Loan"]}, "options"),
        ({"type": "single_choice", "options": ["Cash"]}, "options"),
        ({"type": "single_choice", "options": ["Cash", " cash "]}, "options"),
        ({"type": "single_choice", "options": list("abcdefghijklm")}, "options"),
        ({"required": True, "counts_as_sold_value": "Yes"}, "counts_as_sold_value"),
        ({"type": "number", "required": True, "counts_as_sold_value": "1"}, "counts_as_sold_value"),
        ({"required": False, "counts_as_sold_value": "yes"}, "required"),
    ],
)
async def test_invalid_question_is_a_field_error(floor, fields, error_field):
    response = await create_question(floor, **{**FINANCING, **fields})

    assert (response.status_code, list(response.json()["fields"])) == (422, [error_field])


async def test_sold_value_moves_from_the_previous_deciding_question(floor):
    read_json(await update_question(floor, "Write-up?", required=True, counts_as_sold_value="yes"))

    assert await get_sold_values(floor) == {"Write-up?": "yes"}


async def test_two_questions_made_deciding_at_once_leave_one(floor):
    labels = ["Quote given?", "Write-up?"]

    await asyncio.gather(*(update_question(floor, each, required=True, counts_as_sold_value="yes") for each in labels))

    assert await get_sold_values(floor) in [{"Quote given?": "yes"}, {"Write-up?": "yes"}]


@pytest.mark.parametrize(
    "fields",
    [{"active": False}, {"required": False}, {"counts_as_sold_value": None}, {"options": ["Won", "Lost"]}],
)
async def test_edit_that_would_leave_no_valid_deciding_question_returns_422(floor, fields):
    response = await update_question(floor, "Result", **fields)

    assert (response.status_code, await get_sold_values(floor)) == (422, {"Result": "Sold"})


async def test_changing_the_sold_answer_leaves_past_results_unchanged(floor):
    await floor.check_in("A")
    up = await floor.complete_visit(result="Sold")

    read_json(await update_question(floor, "Result", counts_as_sold_value="Lost"))

    assert (await floor.get_up(up))["is_sold"] is True


async def test_deactivated_question_is_not_on_the_next_form(floor):
    read_json(await update_question(floor, "Write-up?", active=False))
    await floor.check_in("A")

    up = await floor.create_finished_up()

    assert [question["label"] for question in up["question_snapshot"]] == [
        "Quote given?",
        "Test drive or demo?",
        "Result",
    ]


async def test_reactivated_question_goes_last(floor):
    read_json(await update_question(floor, "Quote given?", active=False))

    read_json(await update_question(floor, "Quote given?", active=True))

    assert await list_active_labels(floor) == ["Test drive or demo?", "Write-up?", "Result", "Quote given?"]


async def test_reorder_saves_the_new_order(floor):
    question_ids = [question["id"] for question in reversed(await list_questions(floor))]

    await floor.manager.put(f"/stores/{floor.store_id}/questions/order", {"question_ids": question_ids})

    assert await list_active_labels(floor) == ["Result", "Write-up?", "Test drive or demo?", "Quote given?"]


async def test_reorder_that_misses_a_new_question_returns_409(floor):
    question_ids = [question["id"] for question in await list_questions(floor)]
    read_json(await create_question(floor, **FINANCING))

    response = await floor.manager.put(f"/stores/{floor.store_id}/questions/order", {"question_ids": question_ids})

    assert response.status_code == 409


async def test_21st_active_question_returns_409(floor):
    for _ in range(16):
        read_json(await create_question(floor, **FINANCING))

    response = await create_question(floor, **FINANCING)

    assert (response.status_code, response.json()["code"]) == (409, "too_many_questions")
