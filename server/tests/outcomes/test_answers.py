from uuid import uuid4

import pytest

from floorturn.errors import InvalidInputError
from floorturn.outcomes.answers import is_sale, validate_answers
from floorturn.outcomes.schemas import Answer

QUESTION_ID = uuid4()


def build_question(question_type, *, required=False, sold_value=None):
    return {
        "id": str(QUESTION_ID),
        "label": "Deposit",
        "type": question_type,
        "options": ["Cash", "Card"] if question_type == "single_choice" else [],
        "required": required,
        "counts_as_sold_value": sold_value,
    }


def build_answers(*values, question_id=QUESTION_ID):
    return [Answer(question_id=question_id, value=value) for value in values]


@pytest.mark.parametrize(
    ("question_type", "value"),
    [("yes_no", "yes"), ("yes_no", "no"), ("single_choice", "Card"), ("number", "0"), ("number", "-1250.50")],
)
def test_valid_answer_is_accepted(question_type, value):
    assert validate_answers([build_question(question_type)], build_answers(value)) == {QUESTION_ID: value}


@pytest.mark.parametrize(
    ("question_type", "value"),
    [("yes_no", "maybe"), ("single_choice", "Cheque"), ("number", "NaN"), ("number", "1e9"), ("number", "1" * 13)],
)
def test_invalid_answer_is_refused_under_its_question_id(question_type, value):
    with pytest.raises(InvalidInputError) as error:
        validate_answers([build_question(question_type)], build_answers(value))

    assert list(error.value.fields) == [str(QUESTION_ID)]


@pytest.mark.parametrize("values", [[], [""], ["  "]])
def test_required_question_without_an_answer_is_refused(values):
    with pytest.raises(InvalidInputError) as error:
        validate_answers([build_question("number", required=True)], build_answers(*values))

    assert error.value.message == "Answer “Deposit”."


def test_empty_answer_to_an_optional_question_is_dropped():
    assert validate_answers([build_question("number")], build_answers("")) == {}


@pytest.mark.parametrize(
    "answers", [build_answers("yes", "no"), build_answers("yes", question_id=uuid4())], ids=["repeated", "unknown"]
)
def test_repeated_or_unknown_question_is_refused(answers):
    with pytest.raises(InvalidInputError) as error:
        validate_answers([build_question("yes_no")], answers)

    assert list(error.value.fields) == ["answers"]


@pytest.mark.parametrize(
    ("sold_value", "values", "is_expected_sale"),
    [("yes", {QUESTION_ID: "yes"}, True), ("yes", {QUESTION_ID: "no"}, False), (None, {}, False)],
)
def test_sale_is_an_answer_equal_to_counts_as_sold_value(sold_value, values, is_expected_sale):
    assert is_sale([build_question("yes_no", sold_value=sold_value)], values) is is_expected_sale
