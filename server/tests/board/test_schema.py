import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from floorturn.models import QueueEvent, RepState, RepStatus, Role, Up
from tests.support.databases import list_differences_from_models


async def commit_statement(context, statement):
    async with context.session_factory.begin() as session:
        await session.execute(statement)


def test_models_match_the_migrations(database_url):
    assert list_differences_from_models(database_url) == []


async def test_database_refuses_two_reps_at_one_position(floor, context):
    with pytest.raises(IntegrityError, match="uq_rep_statuses_store_id_queue_position"):
        await commit_statement(context, update(RepStatus).values(queue_position=1))


async def test_database_refuses_two_active_ups_for_one_rep(floor, context):
    await floor.check_in("A", "B")
    await floor.accept_up(await floor.log_customer())
    await floor.log_customer()

    with pytest.raises(IntegrityError, match="ex_ups_one_active_up_per_rep"):
        await commit_statement(context, update(Up).values(assigned_rep_id=floor.reps["A"].user.id))


async def test_database_refuses_a_rep_on_two_floors(floor, factory, context):
    other_store = await factory.create_store(floor.organization, "Southgate")
    await factory.create_user(floor.organization, Role.REP, stores=[floor.store, other_store])

    with pytest.raises(IntegrityError, match="uq_rep_statuses_checked_in_user_id"):
        await commit_statement(context, update(RepStatus).values(state=RepState.BREAK))


async def test_database_refuses_an_update_of_an_event(floor, context):
    await floor.check_in("A")

    with pytest.raises(IntegrityError, match="queue_events is append-only"):
        await commit_statement(context, update(QueueEvent).values(reason="Edited"))
