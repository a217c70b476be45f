"""A store's rules, and copying its rules and questions to other stores."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import get_accessible_store, list_accessible_stores
from floorturn.board.lock import lock_board
from floorturn.board.rotation.closing import change_timezone
from floorturn.context import UnitOfWork
from floorturn.errors import NotFoundError
from floorturn.models import BoardRules, Store, User
from floorturn.stores.questions import list_store_questions, replace_questions
from floorturn.stores.schemas import RotationRules, RulesRead, RulesUpdate


def build_rules_read(store: Store, rules: BoardRules) -> RulesRead:
    return RulesRead(
        **RotationRules.model_validate(rules).model_dump(),
        store_id=store.id,
        timezone=store.timezone,
        report_recipients=rules.report_recipients,
        daily_send_time=rules.daily_send_time,
    )


async def get_rules(session: AsyncSession, manager: User, store_id: UUID) -> RulesRead:
    store = await get_accessible_store(session, manager, store_id)
    return build_rules_read(store, await session.get_one(BoardRules, store_id))


async def update_rules(unit: UnitOfWork, manager: User, store_id: UUID, request: RulesUpdate) -> RulesRead:
    async with lock_board(unit, store_id, manager) as board:
        for name, value in request.model_dump(exclude_none=True, exclude={"timezone"}).items():
            setattr(board.rules, name, value)
        if request.timezone is not None:
            change_timezone(board, request.timezone)
        board.has_settings_change = True
    return build_rules_read(board.store, board.rules)


async def copy_settings(unit: UnitOfWork, manager: User, source_id: UUID, target_ids: list[UUID]) -> None:
    """The targets keep their time zones, report settings and history."""
    accessible_ids = {store.id for store in await list_accessible_stores(unit.session, manager)}
    if not accessible_ids >= {source_id, *target_ids}:
        raise NotFoundError("store")
    rotation_rules = RotationRules.model_validate(await unit.session.get_one(BoardRules, source_id))
    questions = [question for question in await list_store_questions(unit.session, source_id) if question.active]
    for target_id in sorted(set(target_ids) - {source_id}):
        async with lock_board(unit, target_id, manager) as board:
            for name, value in rotation_rules:
                setattr(board.rules, name, value)
            await replace_questions(unit.session, target_id, questions)
            board.has_settings_change = True
