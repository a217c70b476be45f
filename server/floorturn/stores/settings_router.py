from uuid import UUID

from fastapi import APIRouter

from floorturn.auth.dependencies import Manager
from floorturn.context import RequestUnit
from floorturn.stores import questions, rules
from floorturn.stores.schemas import (
    QuestionCreate,
    QuestionOrder,
    QuestionRead,
    QuestionUpdate,
    RulesRead,
    RulesUpdate,
    SettingsCopy,
)

router = APIRouter()


@router.get("/stores/{store_id}/rules", tags=["rules"])
async def get_rules(store_id: UUID, manager: Manager, unit: RequestUnit) -> RulesRead:
    return await rules.get_rules(unit.session, manager, store_id)


@router.patch("/stores/{store_id}/rules", tags=["rules", "stores", "board"])
async def update_rules(store_id: UUID, body: RulesUpdate, manager: Manager, unit: RequestUnit) -> RulesRead:
    rules_read = await rules.update_rules(unit, manager, store_id, body)
    await unit.commit()
    return rules_read


@router.post("/stores/{store_id}/copy-settings", status_code=204, tags=["rules", "questions", "board"])
async def copy_settings(store_id: UUID, body: SettingsCopy, manager: Manager, unit: RequestUnit) -> None:
    await rules.copy_settings(unit, manager, store_id, body.store_ids)
    await unit.commit()


@router.get("/stores/{store_id}/questions", tags=["questions"])
async def list_questions(store_id: UUID, manager: Manager, unit: RequestUnit) -> list[QuestionRead]:
    store_questions = await questions.list_questions(unit.session, manager, store_id)
    return [QuestionRead.model_validate(question) for question in store_questions]


@router.post("/stores/{store_id}/questions", tags=["questions"])
async def create_question(store_id: UUID, body: QuestionCreate, manager: Manager, unit: RequestUnit) -> QuestionRead:
    question = await questions.create_question(unit, manager, store_id, body)
    await unit.commit()
    return QuestionRead.model_validate(question)


@router.put("/stores/{store_id}/questions/order", status_code=204, tags=["questions"])
async def reorder_questions(store_id: UUID, body: QuestionOrder, manager: Manager, unit: RequestUnit) -> None:
    await questions.reorder_questions(unit, manager, store_id, body.question_ids)
    await unit.commit()


@router.patch("/questions/{question_id}", tags=["questions"])
async def update_question(question_id: UUID, body: QuestionUpdate, manager: Manager, unit: RequestUnit) -> QuestionRead:
    question = await questions.update_question(unit, manager, question_id, body)
    await unit.commit()
    return QuestionRead.model_validate(question)
