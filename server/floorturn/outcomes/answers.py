"""Validates answers against a visit's question snapshot."""

import re
from uuid import UUID

from floorturn.errors import InvalidInputError
from floorturn.models import QuestionSnapshot, QuestionType
from floorturn.outcomes.schemas import Answer

YES_NO_VALUES = ("yes", "no")
NUMBER_PATTERN = re.compile(r"-?[0-9]{1,12}(\.[0-9]{1,4})?")


def find_answer_error(question: QuestionSnapshot, value: str | None) -> str | None:
    label = question["label"]
    if value is None:
        return f"Answer “{label}”." if question["required"] else None
    if question["type"] == QuestionType.NUMBER:
        is_number = NUMBER_PATTERN.fullmatch(value)
        return None if is_number else f"“{label}” takes a number such as 1250.50, with up to 12 digits and 4 decimals."
    allowed_values = YES_NO_VALUES if question["type"] == QuestionType.YES_NO else question["options"]
    return None if value in allowed_values else f"Choose one of the answers to “{label}”."


def validate_answers(questions: list[QuestionSnapshot], answers: list[Answer]) -> dict[UUID, str]:
    """Returns the values by question id. An empty value is no answer. Error fields are keyed by question id."""
    values = {answer.question_id: answer.value for answer in answers if answer.value}
    if len({answer.question_id for answer in answers}) < len(answers):
        raise InvalidInputError({"answers": "A question was answered twice."})
    if not values.keys() <= {UUID(question["id"]) for question in questions}:
        raise InvalidInputError({"answers": "An answer belongs to a question that isn't on this visit's form."})
    errors = {
        question["id"]: error
        for question in questions
        if (error := find_answer_error(question, values.get(UUID(question["id"]))))
    }
    if errors:
        raise InvalidInputError(errors)
    return values


def is_sale(questions: list[QuestionSnapshot], values: dict[UUID, str]) -> bool:
    return any(
        values.get(UUID(question["id"])) == question["counts_as_sold_value"]
        for question in questions
        if question["counts_as_sold_value"] is not None
    )
