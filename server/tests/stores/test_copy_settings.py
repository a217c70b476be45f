import pytest

from tests.support.api_user import read_json
from tests.support.questions import create_question, list_active_labels, list_questions, update_question


@pytest.fixture
async def target(factory, floor):
    return await factory.create_floor(floor.organization, name="Lakeside", timezone="America/Denver")


async def copy_settings(actor, source, target):
    return await actor.post(f"/stores/{source.store_id}/copy-settings", {"store_ids": [target.store_id]})


async def test_copy_applies_the_rotation_rules_and_keeps_timezone_and_recipients(floor, target, admin, factory):
    await factory.update_rules(floor.store, accept_timeout_s=30, report_recipients=["north@example.com"])
    await factory.update_rules(target.store, report_recipients=["lake@example.com"])

    await copy_settings(admin, floor, target)

    rules = read_json(await admin.get(f"/stores/{target.store_id}/rules"))
    assert rules["accept_timeout_s"] == 30
    assert (rules["timezone"], rules["report_recipients"]) == ("America/Denver", ["lake@example.com"])


async def test_copy_replaces_the_active_questions(floor, target, admin):
    read_json(await update_question(floor, "Write-up?", active=False))
    read_json(await create_question(floor, label="Signed?", type="yes_no", required=True, counts_as_sold_value="yes"))

    await copy_settings(admin, floor, target)

    assert await list_active_labels(target) == ["Quote given?", "Test drive or demo?", "Result", "Signed?"]
    assert [each["label"] for each in await list_questions(target) if each["counts_as_sold_value"]] == ["Signed?"]


async def test_repeated_copy_changes_nothing(floor, target, admin):
    read_json(await create_question(floor, label="Signed?", type="yes_no"))
    await copy_settings(admin, floor, target)
    questions = await list_questions(target)

    await copy_settings(admin, floor, target)

    assert (len(questions), await list_questions(target)) == (5, questions)


async def test_copy_keeps_the_targets_history(floor, target, admin):
    await target.check_in("A")
    up = await target.get_up(await target.complete_visit(result="Sold"))
    read_json(await update_question(floor, "Result", options=["Won", "Lost"], counts_as_sold_value="Won"))

    await copy_settings(admin, floor, target)

    assert await target.get_up(up) == up


async def test_target_outside_the_managers_scope_returns_404(floor, target):
    assert (await copy_settings(floor.manager, floor, target)).status_code == 404
