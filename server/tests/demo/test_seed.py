from collections import Counter
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dev.demo.seed import ACCOUNTS, add_demo_organization
from floorturn.context import open_unit_of_work
from floorturn.models import OutcomeAnswer, RepState, RepStatus, Up, UpState
from tests.support.api_user import read_json

BUSY_REP_STATES = {
    UpState.PENDING: RepState.PENDING_ACCEPT,
    UpState.ACCEPTED: RepState.WITH_CUSTOMER,
    UpState.FINISHED: RepState.AWAITING_OUTCOME,
}


async def seed_demo(context):
    async with open_unit_of_work(context) as unit:
        await add_demo_organization(unit, day_count=5)
        await unit.commit()


async def get_first_store_board(client):
    credentials = {"auth_subject": "jordan.lee", "password": ACCOUNTS["password"]}
    session = read_json(await client.post("/auth/login", json=credentials))
    headers = {"Authorization": f"Bearer {session['access_token']}"}
    return read_json(await client.get("/board", params={"store": session["user"]["store_ids"][0]}, headers=headers))


@pytest.mark.parametrize("utc_hour", [8, 20], ids=["just_after_midnight", "noon"])
async def test_rep_statuses_agree_with_ups_and_answers(context, clock, utc_hour):
    clock.now = datetime(2027, 1, 13, utc_hour, 1, tzinfo=UTC)

    await seed_demo(context)

    async with context.session_factory() as session:
        reps = (await session.scalars(select(RepStatus))).all()
        ups = {up.id: up for up in await session.scalars(select(Up))}
        answered_up_ids = set(await session.scalars(select(OutcomeAnswer.up_id)))
    pending_outcome_counts = Counter(up.assigned_rep_id for up in ups.values() if up.state == UpState.FINISHED)
    assert answered_up_ids == {up.id for up in ups.values() if up.state == UpState.OUTCOME_LOGGED}
    assert max(up.finished_at or up.created_at for up in ups.values()) <= clock.now
    for rep in reps:
        assert rep.pending_outcome_count == pending_outcome_counts[rep.user_id]
        if rep.current_up_id is not None:
            up = ups[rep.current_up_id]
            assert (rep.user_id, rep.state) == (up.assigned_rep_id, BUSY_REP_STATES[up.state])


@pytest.fixture
async def first_store_reps(context, client):
    await seed_demo(context)
    return (await get_first_store_board(client))["reps"]


async def test_demo_accounts_are_first_in_the_first_stores_queue(first_store_reps):
    eligible_names = [rep["display_name"] for rep in first_store_reps if rep["is_eligible"]]

    assert eligible_names[:3] == ["Maya Chen", "Luis Ortega", "Dana Brooks"]


async def test_first_store_shows_every_rep_group_of_the_dashboard(first_store_reps, clock):
    states = {rep["state"] for rep in first_store_reps}

    assert states == {"available", "with_customer", "awaiting_outcome", "break", "off"}
    assert datetime.fromisoformat(first_store_reps[4]["idle_threshold_at"]) <= clock.now
