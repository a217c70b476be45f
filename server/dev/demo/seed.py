"""Creates the demo organization: its people, 90 days of history, and floors that are mid-shift now."""

import asyncio
import json
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from dev.demo.bulk_insert import copy_rows
from dev.demo.content import DEMO_STORES, ORGANIZATION_NAME, DemoStore
from dev.demo.history import build_store_rows
from floorturn.auth.passwords import LOW_COST
from floorturn.context import UnitOfWork
from floorturn.models import Organization, Region, Role, User

ACCOUNTS = json.loads((Path(__file__).parents[3] / "dev" / "accounts.json").read_text())
HISTORY_DAY_COUNT = 90
ROLES_WITHOUT_STORE = (Role.REGIONAL, Role.CORPORATE)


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


def build_staff(organization: Organization, demo_store: DemoStore, accounts: list[User]) -> list[User]:
    reps = [build_user(organization, name, Role.REP) for name in demo_store.rep_names]
    if demo_store.manager_name is None:
        return [user for user in accounts if user.role not in ROLES_WITHOUT_STORE] + reps
    return [build_user(organization, demo_store.manager_name, Role.STORE_MANAGER), *reps]


async def add_demo_organization(unit: UnitOfWork, day_count: int = HISTORY_DAY_COUNT) -> None:
    organization = Organization(name=ORGANIZATION_NAME, created_at=unit.context.clock())
    regions = {store.region_name: Region(org_id=organization.id, name=store.region_name) for store in DEMO_STORES}
    accounts = [
        build_user(organization, account["display_name"], Role(account["role"]), account["auth_subject"])
        for account in ACCOUNTS["accounts"]
    ]
    for user in accounts:
        if user.role == Role.REGIONAL:
            user.region_ids = [regions[DEMO_STORES[0].region_name].id]
    unit.session.add_all([organization, *regions.values()])
    unit.session.add_all(user for user in accounts if user.role in ROLES_WITHOUT_STORE)

    # The simulations are CPU-bound and independent of each other.
    with ProcessPoolExecutor(len(DEMO_STORES)) as executor:
        futures = [
            executor.submit(
                build_store_rows,
                demo_store,
                regions[demo_store.region_name],
                build_staff(organization, demo_store, accounts),
                organization.created_at,
                day_count,
            )
            for demo_store in DEMO_STORES
        ]
        for future in futures:
            for model, rows in (await asyncio.wrap_future(future)).items():
                await copy_rows(unit.session, model, rows)
