from tests.support.api_user import read_json
from tests.support.floor import build_outcome
from tests.support.questions import create_question


async def test_new_required_question_is_on_the_form_and_must_be_answered(floor):
    fields = {"label": "Payment", "type": "single_choice", "options": ["Cash", "Loan"], "required": True}
    question = read_json(await create_question(floor, **fields))
    await floor.check_in("A")
    up = await floor.create_finished_up()

    response = await floor.reps["A"].post(f"/ups/{up['id']}/outcome", build_outcome(up))

    assert up["question_snapshot"][-1]["label"] == "Payment"
    assert (response.status_code, list(response.json()["fields"])) == (422, [question["id"]])
