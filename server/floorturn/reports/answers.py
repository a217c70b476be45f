"""The answers to a store's outcome questions, under the wording that each visit's form had."""

from collections import Counter, defaultdict
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, Uuid, column, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import OutcomeAnswer, OutcomeQuestion, QuestionType, Store, Up, UpState, has_up_state
from floorturn.outcomes.answers import YES_NO_VALUES
from floorturn.reports.periods import DateRange
from floorturn.reports.queries import is_up_in_report
from floorturn.reports.schemas import ChoiceCount, QuestionResults
from floorturn.results import calculate_percentage

AVERAGE_PRECISION = Decimal("0.01")


class QuestionWording(NamedTuple):
    question_id: UUID
    label: str
    type: QuestionType


async def count_answers(session: AsyncSession, store: Store, dates: DateRange) -> dict[QuestionWording, Counter[str]]:
    snapshot = (
        func.jsonb_to_recordset(Up.question_snapshot)
        .table_valued(column("id", Uuid), column("label", Text), column("type", Text))
        .render_derived(with_types=True)
    )
    keys = (snapshot.c.id, snapshot.c.label, snapshot.c.type, OutcomeAnswer.value)
    query = (
        select(*keys, func.count())
        .select_from(Up)
        .join(snapshot, true())
        .join(OutcomeAnswer, (OutcomeAnswer.up_id == Up.id) & (OutcomeAnswer.question_id == snapshot.c.id))
        .where(is_up_in_report([store], dates), has_up_state(UpState.OUTCOME_LOGGED))
        .group_by(*keys)
        .order_by(*keys)
    )
    counts: dict[QuestionWording, Counter[str]] = defaultdict(Counter)
    for question_id, label, question_type, value, answer_count in await session.execute(query):
        counts[QuestionWording(question_id, label, QuestionType(question_type))][value] = answer_count
    return counts


def summarize_answers(wording: QuestionWording, counts: Counter[str], question: OutcomeQuestion) -> QuestionResults:
    is_current = (wording.label, wording.type) == (question.label, question.type)
    answer_count = counts.total()
    results = QuestionResults(**wording._asdict(), is_current=is_current, answer_count=answer_count)
    if wording.type != QuestionType.NUMBER:
        current_options = question.options if is_current else []
        options = YES_NO_VALUES if wording.type == QuestionType.YES_NO else current_options
        results.choices = [
            ChoiceCount(value=value, count=counts[value], percentage=calculate_percentage(counts[value], answer_count))
            for value in dict.fromkeys([*options, *counts])
        ]
    elif answer_count:
        total = sum((Decimal(value) * count for value, count in counts.items()), Decimal())
        results.sum = f"{total:f}"
        results.average = f"{(total / answer_count).quantize(AVERAGE_PRECISION, ROUND_HALF_UP):f}"
    return results


async def list_question_results(session: AsyncSession, store: Store, dates: DateRange) -> list[QuestionResults]:
    """In the form's order. A deactivated question or an earlier wording is listed only if it has answers."""
    counts = await count_answers(session, store, dates)
    query = select(OutcomeQuestion).where(OutcomeQuestion.store_id == store.id).order_by(OutcomeQuestion.sort)
    results = []
    for question in await session.scalars(query):
        current_wordings = [QuestionWording(question.id, question.label, question.type)] if question.active else []
        answered_wordings = [wording for wording in counts if wording.question_id == question.id]
        for wording in dict.fromkeys(current_wordings + answered_wordings):
            results.append(summarize_answers(wording, counts.get(wording, Counter()), question))
    return results
