import pytest

from floorturn.models import Role
from tests.support.api_user import read_error, read_json
from tests.support.floor import build_outcome


@pytest.fixture
async def up(floor):
    """A's finished visit."""
    await floor.check_in("A")
    return await floor.create_finished_up()


async def update_result_question(floor, up, **fields):
    read_json(await floor.manager.patch(f"/questions/{up['question_snapshot'][-1]['id']}", fields))


async def request_correction(user, up, result, reason="Financing fell through"):
    return await user.post(f"/ups/{up['id']}/correct-outcome", {**build_outcome(up, result), "reason": reason})


async def list_answer_values(floor, up):
    return [answer["value"] for answer in (await floor.get_up(up))["answers"]]


async def test_new_store_has_the_default_rules(floor):
    expected_rules = {
        "accept_timeout_s": 60,
        "beback_to_original": True,
        "appointment_consumes_turn": False,
        "block_on_pending_outcome": True,
        "idle_alert_min": 120,
    }

    rules = read_json(await floor.manager.get(f"/stores/{floor.store_id}/rules"))

    assert {name: rules[name] for name in expected_rules} == expected_rules


async def test_finish_copies_the_default_questions(up):
    field_names = ("label", "type", "options", "required", "counts_as_sold_value")

    assert [tuple(question[name] for name in field_names) for question in up["question_snapshot"]] == [
        ("Quote given?", "yes_no", [], False, None),
        ("Test drive or demo?", "yes_no", [], False, None),
        ("Write-up?", "yes_no", [], False, None),
        ("Result", "single_choice", ["Sold", "Coming back", "Just looking", "Lost"], True, "Sold"),
    ]


async def test_finish_does_not_copy_a_deactivated_question(floor, up):
    read_json(await floor.manager.patch(f"/questions/{up['question_snapshot'][0]['id']}", {"active": False}))
    await floor.check_in("B")

    next_up = await floor.create_finished_up()

    assert next_up["question_snapshot"] == up["question_snapshot"][1:]


@pytest.mark.parametrize(("result", "is_sold"), [("Sold", True), ("Coming back", False)])
async def test_outcome_stores_the_answers_and_is_sold(floor, up, result, is_sold):
    logged_up = await floor.submit_outcome(up, result)

    assert logged_up["is_sold"] is is_sold
    assert await list_answer_values(floor, up) == [result]


async def test_refused_outcome_stays_pending(floor, up):
    response = await floor.reps["A"].post(f"/ups/{up['id']}/outcome", {"answers": []})

    assert response.status_code == 422
    assert (await floor.get_board(floor.reps["A"]))["pending_outcomes"] == [up]


async def test_refused_outcome_does_not_block_a_later_one(floor, up):
    await floor.update_rules(block_on_pending_outcome=False)
    read_json(await floor.reps["A"].post(f"/ups/{up['id']}/defer-outcome"))
    later_up = await floor.create_finished_up()
    await floor.reps["A"].post(f"/ups/{up['id']}/outcome", {"answers": []})

    assert (await floor.submit_outcome(later_up))["state"] == "outcome_logged"


async def test_outcome_before_finish_returns_409(floor):
    await floor.check_in("A")
    up = await floor.accept_up(await floor.log_customer())

    response = await floor.reps["A"].post(f"/ups/{up['id']}/outcome", {"answers": []})

    assert read_error(response) == (409, "up_not_finished")


async def test_outcome_of_a_cancelled_up_returns_409(floor, up):
    await floor.cancel_up(up)

    response = await floor.reps["A"].post(f"/ups/{up['id']}/outcome", build_outcome(up))

    assert read_error(response) == (409, "up_cancelled")


async def test_answers_are_validated_against_the_snapshot_after_a_question_edit(floor, up):
    await update_result_question(floor, up, options=["Won", "Not won"], counts_as_sold_value="Won")

    assert (await floor.submit_outcome(up, "Sold"))["is_sold"] is True


async def test_question_edit_leaves_a_logged_outcome_unchanged(floor, up):
    await floor.submit_outcome(up, "Sold")
    logged_up = await floor.get_up(up)

    await update_result_question(floor, up, label="Status", counts_as_sold_value="Lost")

    assert await floor.get_up(up) == logged_up


async def test_outcome_is_saved_after_the_rep_has_moved_to_another_store(floor, factory, up):
    admin = await factory.create_user(floor.organization, Role.CORPORATE)
    other_store = await factory.create_store(floor.organization, "Southgate")
    read_json(await admin.patch(f"/users/{floor.reps['A'].id}", {"store_ids": [str(other_store.id)]}))

    assert (await floor.submit_outcome(up))["state"] == "outcome_logged"


async def test_rep_who_is_enabled_again_still_has_the_pending_outcome(floor, up):
    for disabled in (True, False):
        read_json(await floor.manager.patch(f"/users/{floor.reps['A'].id}", {"disabled": disabled}))

    assert (await floor.get_rep("A"))["pending_outcome_count"] == 1


async def test_reps_second_submit_does_not_replace_the_answers(floor, up):
    await floor.submit_outcome(up, "Lost")

    resent_up = await floor.submit_outcome(up, "Sold")

    assert (resent_up["is_sold"], await list_answer_values(floor, up)) == (False, ["Lost"])


async def test_manager_submits_a_pending_outcome_for_the_rep(floor, up):
    read_json(await floor.manager.post(f"/ups/{up['id']}/outcome", build_outcome(up)))

    assert await floor.get_queue() == ["A"]
    assert (await floor.find_event("outcome"))["actor_name"] == "Manager"


async def test_managers_submit_after_other_answers_were_saved_returns_409(floor, up):
    await floor.submit_outcome(up, "Lost")

    response = await floor.manager.post(f"/ups/{up['id']}/outcome", build_outcome(up, "Sold"))

    assert read_error(response) == (409, "outcome_already_logged")


async def test_correction_replaces_the_answers_and_logs_the_reason(floor, up):
    await floor.submit_outcome(up, "Sold")

    corrected_up = read_json(await request_correction(floor.manager, up, "Lost"))

    assert (corrected_up["is_sold"], await list_answer_values(floor, up)) == (False, ["Lost"])
    assert (await floor.find_event("correct_outcome"))["reason"] == "Financing fell through"


async def test_correction_requires_a_reason(floor, up):
    await floor.submit_outcome(up, "Sold")

    assert (await request_correction(floor.manager, up, "Lost", reason="")).status_code == 422


async def test_rep_cannot_correct_an_outcome(floor, up):
    await floor.submit_outcome(up, "Lost")

    assert (await request_correction(floor.reps["A"], up, "Sold")).status_code == 403


async def test_correction_of_a_pending_outcome_returns_409(floor, up):
    assert read_error(await request_correction(floor.manager, up, "Sold")) == (409, "outcome_not_logged")
