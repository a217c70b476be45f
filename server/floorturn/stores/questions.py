"""A store's outcome questions. Exactly one active question decides a sale, and it is required.

Every write holds the board's lock, so two edits cannot each remove the other's deciding question, and a visit that
finishes meanwhile copies a consistent set.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import get_accessible_store
from floorturn.board.lock import REFRESH_OPTIONS, lock_board
from floorturn.context import UnitOfWork
from floorturn.errors import ConflictError, InvalidInputError, NotFoundError
from floorturn.models import OutcomeQuestion, QuestionType, User
from floorturn.outcomes.answers import YES_NO_VALUES
from floorturn.stores.schemas import MAX_ACTIVE_QUESTION_COUNT, MAX_QUESTION_COUNT, QuestionCreate, QuestionUpdate


async def list_store_questions(session: AsyncSession, store_id: UUID) -> list[OutcomeQuestion]:
    query = select(OutcomeQuestion).where(OutcomeQuestion.store_id == store_id)
    ordered_query = query.order_by(OutcomeQuestion.sort, OutcomeQuestion.id)
    return list(await session.scalars(ordered_query, execution_options=REFRESH_OPTIONS))


async def list_questions(session: AsyncSession, manager: User, store_id: UUID) -> list[OutcomeQuestion]:
    await get_accessible_store(session, manager, store_id)
    return await list_store_questions(session, store_id)


def validate_options(question: OutcomeQuestion) -> None:
    if question.type != QuestionType.SINGLE_CHOICE:
        if question.options:
            raise InvalidInputError({"options": "Only a single-choice question has a list of answers."})
    elif len(question.options) < 2:
        raise InvalidInputError({"options": "Add at least two answers."})
    elif len({option.casefold() for option in question.options}) < len(question.options):
        raise InvalidInputError({"options": "Each answer must be different."})


def validate_sold_question(question: OutcomeQuestion) -> None:
    answer_values = YES_NO_VALUES if question.type == QuestionType.YES_NO else question.options
    if question.counts_as_sold_value not in answer_values:
        raise InvalidInputError({"counts_as_sold_value": "Choose one of this question's answers to count as sold."})
    if not question.active:
        raise InvalidInputError({"active": "This question decides what counts as sold. Choose another one first."})
    if not question.required:
        raise InvalidInputError({"required": "The question that decides what counts as sold must be required."})


def apply_question_rules(question: OutcomeQuestion, other_questions: list[OutcomeQuestion]) -> None:
    """Validates a new or edited question. If it has a sold value, it replaces the previous deciding question."""
    validate_options(question)
    if question.counts_as_sold_value is not None:
        validate_sold_question(question)
        for other_question in other_questions:
            other_question.counts_as_sold_value = None
    elif all(other_question.counts_as_sold_value is None for other_question in other_questions):
        message = "One answer must count as sold. To use another question, choose the sold answer there."
        raise InvalidInputError({"counts_as_sold_value": message})
    if sum(other.active for other in [question, *other_questions]) > MAX_ACTIVE_QUESTION_COUNT:
        message = f"A store can have {MAX_ACTIVE_QUESTION_COUNT} active questions. Deactivate one first."
        raise ConflictError("too_many_questions", message)


def get_next_sort(questions: list[OutcomeQuestion]) -> int:
    return max(question.sort for question in questions) + 1


async def create_question(unit: UnitOfWork, manager: User, store_id: UUID, request: QuestionCreate) -> OutcomeQuestion:
    async with lock_board(unit, store_id, manager) as board:
        questions = await list_store_questions(unit.session, store_id)
        if len(questions) >= MAX_QUESTION_COUNT:
            message = f"A store can have {MAX_QUESTION_COUNT} questions. Edit an inactive one instead."
            raise ConflictError("too_many_questions", message)
        question = OutcomeQuestion(store_id=store_id, sort=get_next_sort(questions), **request.model_dump())
        apply_question_rules(question, questions)
        unit.session.add(question)
        board.has_settings_change = True
    return question


async def update_question(
    unit: UnitOfWork, manager: User, question_id: UUID, request: QuestionUpdate
) -> OutcomeQuestion:
    question = await unit.session.get(OutcomeQuestion, question_id)
    if question is None:
        raise NotFoundError("question")
    async with lock_board(unit, question.store_id, manager) as board:
        questions = await list_store_questions(unit.session, question.store_id)
        if request.active and not question.active:
            question.sort = get_next_sort(questions)
        if request.type not in (None, question.type):
            question.options = []
        for name, value in request.model_dump(exclude_none=True).items():
            setattr(question, name, value)
        if "counts_as_sold_value" in request.model_fields_set:
            question.counts_as_sold_value = request.counts_as_sold_value
        apply_question_rules(question, [other for other in questions if other is not question])
        board.has_settings_change = True
    return question


async def reorder_questions(unit: UnitOfWork, manager: User, store_id: UUID, question_ids: list[UUID]) -> None:
    async with lock_board(unit, store_id, manager) as board:
        if sorted(question_ids) != sorted(question.id for question in board.questions):
            raise ConflictError("questions_changed", "The questions have just changed. Check them and try again.")
        for question in board.questions:
            question.sort = question_ids.index(question.id)
        board.has_settings_change = True


async def replace_questions(session: AsyncSession, store_id: UUID, source_questions: list[OutcomeQuestion]) -> None:
    """Makes `source_questions` the store's active set. The caller holds the board's lock.

    A question with the same label and type is reused, so that its answers stay together and a repeat adds no rows.
    """
    existing_questions = await list_store_questions(session, store_id)
    reusable_questions = {(question.label, question.type): question for question in existing_questions}
    for question in existing_questions:
        question.active = False
        question.counts_as_sold_value = None
    for sort, source in enumerate(source_questions):
        new_question = OutcomeQuestion(store_id=store_id, label=source.label, type=source.type, sort=sort)
        question = reusable_questions.pop((source.label, source.type), new_question)
        question.options = list(source.options)
        question.required = source.required
        question.counts_as_sold_value = source.counts_as_sold_value
        question.sort = sort
        question.active = True
        session.add(question)
