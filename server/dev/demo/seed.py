"""Creates the demo organization: its people, 90 days of history, and floors that are mid-shift now."""

import json
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import DEMO_STORES, ORGANIZATION_NAME, DemoStore
from dev.demo.simulation import FloorSimulation
from floorturn.auth.passwords import LOW_COST
from floorturn.board.lock import load_board
from floorturn.board.rotation.closing import apply_midnight_reset
from floorturn.board.state import BoardState
from floorturn.clock import to_instant, to_local_date
from floorturn.context import UnitOfWork
from floorturn.models import Organization, Region, RepStatus, Role, User
from floorturn.stores.defaults import add_store_with_defaults

ACCOUNTS = json.loads((Path(__file__).parents[3] / "dev" / "accounts.json").read_text())
HISTORY_DAY_COUNT = 90
WEEKDAY_TRAFFIC_FACTORS = [0.9, 0.8, 0.9, 0.9, 1.2, 1.8, 1.2]
ELAPSED_SHIFT_TODAY = timedelta(hours=5)


def build_user(organization: Organization, display_name: str, role: Role, auth_subject: str | None = None) -> User:
    auth_subject = auth_subject or display_name.lower().replace(" ", ".")
    return User(
        org_id=organization.id,
        auth_subject=auth_subject,
        display_name=display_name,
        email=None if role in (Role.REP, Role.DISPLAY) else f"{auth_subject}@summit-auto.example",
        role=role,
        password_hash=LOW_COST.hash(ACCOUNTS["password"]),
        must_change_password=False,
    )


def simulate_history(session: AsyncSession, board: BoardState, demo_store: DemoStore, manager: User) -> None:
    now, store, random = board.now, board.store, Random(demo_store.name)
    simulation = FloorSimulation(board, manager.id, random)
    reps = list(board.reps.values())
    while store.business_date < to_local_date(now, store.timezone):
        factor = WEEKDAY_TRAFFIC_FACTORS[store.business_date.weekday()] * random.uniform(0.8, 1.2)
        opening_time = to_instant(store.business_date, time(9), store.timezone)
        midnight = to_instant(store.business_date + timedelta(days=1), time(0), store.timezone)
        up_count = round(demo_store.weekday_up_count * factor)
        simulation.simulate_day(opening_time, midnight, up_count, random.sample(reps, len(reps) - 3))
        board.now = midnight
        apply_midnight_reset(board)
        session.add_all(board.ups.values())
        board.ups.clear()

    # Today's shift began a fixed time ago, whatever the hour, so that the floor is busy when the demo starts.
    earliest_opening_time = to_instant(store.business_date, time(0, 15), store.timezone)
    opening_time = max(now - ELAPSED_SHIFT_TODAY, earliest_opening_time)
    simulation.simulate_day(opening_time, now, demo_store.weekday_up_count * 2, reps[:-2])
    session.add_all([*board.ups.values(), *board.events, *simulation.answers])


async def add_demo_store(unit: UnitOfWork, demo_store: DemoStore, region: Region, staff: list[User]) -> None:
    start: datetime = unit.context.clock() - timedelta(days=HISTORY_DAY_COUNT)
    store = add_store_with_defaults(
        unit.session,
        org_id=region.org_id,
        region_id=region.id,
        name=demo_store.name,
        timezone=demo_store.timezone,
        now=start,
    )
    for user in staff:
        user.store_ids = [store.id]
    reps = [
        RepStatus(store_id=store.id, user_id=user.id, state_changed_at=start) for user in staff if user.role == Role.REP
    ]
    unit.session.add_all([*staff, *reps])
    await unit.session.flush()

    board = await load_board(unit, store, None, None)
    board.reps = {rep.user_id: rep for rep in reps}  # In the order of `staff`: the last two have today off.
    simulate_history(unit.session, board, demo_store, next(user for user in staff if user.role == Role.STORE_MANAGER))


async def add_demo_organization(unit: UnitOfWork) -> None:
    organization = Organization(name=ORGANIZATION_NAME, created_at=unit.context.clock())
    regions = {store.region_name: Region(org_id=organization.id, name=store.region_name) for store in DEMO_STORES}
    accounts = [
        build_user(organization, account["display_name"], Role(account["role"]), account["auth_subject"])
        for account in ACCOUNTS["accounts"]
    ]
    for user in accounts:
        if user.role == Role.REGIONAL:
            user.region_ids = [regions[DEMO_STORES[0].region_name].id]
    unit.session.add_all([organization, *regions.values(), *accounts])

    for demo_store in DEMO_STORES:
        if demo_store.manager_name is None:
            staff = [user for user in accounts if user.role not in (Role.REGIONAL, Role.CORPORATE)]
        else:
            staff = [build_user(organization, demo_store.manager_name, Role.STORE_MANAGER)]
        staff += [build_user(organization, name, Role.REP) for name in demo_store.rep_names]
        await add_demo_store(unit, demo_store, regions[demo_store.region_name], staff)
