"""Edits a floor's outcome questions as its manager, and names them by label."""

from tests.support.api_user import read_json


async def list_questions(floor):
    return read_json(await floor.manager.get(f"/stores/{floor.store_id}/questions"))


async def list_active_labels(floor):
    return [question["label"] for question in await list_questions(floor) if question["active"]]


async def create_question(floor, **fields):
    return await floor.manager.post(f"/stores/{floor.store_id}/questions", fields)


async def update_question(floor, label, **fields):
    question = next(question for question in await list_questions(floor) if question["label"] == label)
    return await floor.manager.patch(f"/questions/{question['id']}", fields)
