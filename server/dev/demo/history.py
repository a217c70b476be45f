"""Simulates one demo store from its first day until now, without a database."""

from collections.abc import Iterable
from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID

from dev.demo.bulk_insert import Rows, convert_to_rows
from dev.demo.content import DEMO_STORES, DemoStore
from dev.demo.showcase import simulate_showcase_day
from dev.demo.simulation import FloorSimulation
from floorturn.board.rotation.closing import apply_midnight_reset
from floorturn.board.state import BoardState
from floorturn.clock import get_day_end, to_instant, to_local_date
from floorturn.models import (
    Base,
    BoardRules,
    OutcomeAnswer,
    OutcomeQuestion,
    QueueEvent,
    Region,
    RepStatus,
    Role,
    Store,
    Up,
    User,
)
from floorturn.stores.defaults import build_default_questions

WEEKDAY_TRAFFIC_FACTORS = [0.9, 0.8, 0.9, 0.9, 1.2, 1.8, 1.2]
ELAPSED_SHIFT_TODAY = timedelta(hours=5)


def simulate_history(board: BoardState, demo_store: DemoStore, manager_id: UUID) -> FloorSimulation:
    now, store, random = board.now, board.store, Random(demo_store.name)
    today = to_local_date(now, store.timezone)
    simulation = FloorSimulation(board, manager_id, random)
    reps = list(board.reps.values())
    todays_reps, off_reps = reps[:-2], reps[-2:]
    while store.business_date < today:
        factor = WEEKDAY_TRAFFIC_FACTORS[store.business_date.weekday()] * random.uniform(0.8, 1.2)
        opening_time = to_instant(store.business_date, time(9), store.timezone)
        next_date = store.business_date + timedelta(days=1)
        midnight = get_day_end(store.business_date, store.timezone)
        shift_reps = random.sample(reps, len(reps) - 3)
        if next_date == today:
            # A pending outcome blocks its rep, so only the reps who have today off leave any.
            shift_reps = reps[3:]
            simulation.pending_outcome_rep_ids = {rep.user_id for rep in off_reps}
        simulation.simulate_day(opening_time, midnight, round(demo_store.weekday_up_count * factor), shift_reps)
        board.now = midnight
        apply_midnight_reset(board)
        board.ups.clear()

    # Today's shift began a fixed time ago, whatever the hour, so that the floor is busy when the demo starts.
    opening_time = max(now - ELAPSED_SHIFT_TODAY, to_instant(today, time(0, 15), store.timezone))
    if demo_store == DEMO_STORES[0]:
        simulate_showcase_day(simulation, opening_time, now, demo_store.weekday_up_count * 3 // 2, todays_reps)
    else:
        simulation.simulate_day(opening_time, now, demo_store.weekday_up_count * 2, todays_reps)
    return simulation


def build_store_rows(
    demo_store: DemoStore, region: Region, staff: list[User], now: datetime, day_count: int
) -> dict[type[Base], Rows]:
    """The last two reps of `staff` have today off."""
    start = now - timedelta(days=day_count)
    store = Store(
        org_id=region.org_id,
        region_id=region.id,
        name=demo_store.name,
        timezone=demo_store.timezone,
        business_date=to_local_date(start, demo_store.timezone),
    )
    for user in staff:
        user.store_ids = [store.id]
    board = BoardState(
        store=store,
        rules=BoardRules(store_id=store.id),
        questions=build_default_questions(store.id),
        reps={
            user.id: RepStatus(store_id=store.id, user_id=user.id, state_changed_at=start)
            for user in staff
            if user.role == Role.REP
        },
        ups={},
        now=now,
        actor_id=None,
    )
    simulation = simulate_history(board, demo_store, next(user.id for user in staff if user.role == Role.STORE_MANAGER))
    instances: dict[type[Base], Iterable[Base]] = {
        Store: [store],
        BoardRules: [board.rules],
        OutcomeQuestion: board.questions,
        User: staff,
        RepStatus: board.reps.values(),
        Up: simulation.ups,
        OutcomeAnswer: simulation.answers,
        QueueEvent: board.events,
    }
    return {model: convert_to_rows(model, model_instances) for model, model_instances in instances.items()}
