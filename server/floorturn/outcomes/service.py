"""Submitting and correcting outcomes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.board.lock import lock_up
from floorturn.board.rotation.visits import log_outcome, require_assigned_rep, require_finished_up
from floorturn.board.service import resolve_rep_id
from floorturn.context import UnitOfWork
from floorturn.errors import ConflictError
from floorturn.models import EventKind, OutcomeAnswer, Role, Up, UpState, User
from floorturn.outcomes.answers import is_sale, validate_answers
from floorturn.outcomes.schemas import OutcomeCorrection, OutcomeCreate


def add_answers(session: AsyncSession, up: Up, values: dict[UUID, str], now: datetime) -> None:
    session.add_all(
        OutcomeAnswer(up_id=up.id, question_id=question_id, value=value, answered_at=now)
        for question_id, value in values.items()
    )


async def get_answer_values(session: AsyncSession, up: Up) -> dict[UUID, str]:
    answers = await session.scalars(select(OutcomeAnswer).where(OutcomeAnswer.up_id == up.id))
    return {answer.question_id: answer.value for answer in answers}


async def submit_outcome(unit: UnitOfWork, actor: User, up_id: UUID, request: OutcomeCreate) -> Up:
    async with lock_up(unit, up_id, actor) as (board, up):
        require_assigned_rep(up, resolve_rep_id(actor, None))
        if up.state == UpState.OUTCOME_LOGGED:
            # A rep's repeat is a resend from the outbox. A manager must learn that other answers were saved first.
            if actor.role != Role.REP:
                values = validate_answers(up.question_snapshot, request.answers)
                if values != await get_answer_values(unit.session, up):
                    raise ConflictError("outcome_already_logged", "This outcome has just been logged. Review it first.")
            return up
        require_finished_up(up)
        values = validate_answers(up.question_snapshot, request.answers)
        add_answers(unit.session, up, values, board.now)
        log_outcome(board, up, is_sold=is_sale(up.question_snapshot, values))
    return up


async def correct_outcome(unit: UnitOfWork, actor: User, up_id: UUID, request: OutcomeCorrection) -> Up:
    async with lock_up(unit, up_id, actor) as (board, up):
        if up.state != UpState.OUTCOME_LOGGED:
            raise ConflictError("outcome_not_logged", "This visit has no outcome to correct.")
        values = validate_answers(up.question_snapshot, request.answers)
        if values == await get_answer_values(unit.session, up):
            return up
        with board.record_event(EventKind.CORRECT_OUTCOME, up.assigned_rep_id, up, request.reason):
            await unit.session.execute(delete(OutcomeAnswer).where(OutcomeAnswer.up_id == up.id))
            add_answers(unit.session, up, values, board.now)
            up.is_sold = is_sale(up.question_snapshot, values)
    return up
