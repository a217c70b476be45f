"""Previews and applies a roster."""

from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, select

from floorturn.auth.access import list_accessible_stores
from floorturn.board.lock import REFRESH_OPTIONS, lock_board
from floorturn.board.roster import add_rep_statuses
from floorturn.context import UnitOfWork
from floorturn.errors import InvalidInputError
from floorturn.models import AuthSession, Region, RepStatus, Role, Store, User
from floorturn.spreadsheets import format_csv
from floorturn.stores.defaults import build_default_settings, build_store
from floorturn.stores.regions import list_accessible_regions
from floorturn.users.permissions import is_managed_by, lock_organization
from floorturn.users.roster.names import NameResolver
from floorturn.users.roster.parser import RosterRow, parse_roster
from floorturn.users.roster.planner import RosterPlan
from floorturn.users.roster.schemas import (
    RosterImport,
    RosterPreviewRead,
    RosterResultRead,
    RosterStoreRead,
    RosterUpload,
    TextFileRead,
)
from floorturn.users.roster.tables import MAX_FILE_BYTES, RosterFileError
from floorturn.users.service import flush_users, get_floor_store_ids, issue_temporary_password

TEMPLATE = TextFileRead(
    file_name="floorturn-users-template.csv",
    content=format_csv([["Name", "Login or e-mail", "Role", "Stores", "Region"]]),
)


async def read_upload(unit: UnitOfWork, upload: RosterUpload) -> list[RosterRow]:
    await unit.session.close()  # Releases the connection during parsing.
    return await to_thread.run_sync(parse_roster, await upload.file.read(MAX_FILE_BYTES + 1))


async def load_users_by_login(unit: UnitOfWork, importer: User, rows: list[RosterRow]) -> dict[str, User | None]:
    logins = [row.login.casefold() for row in rows if "\x00" not in row.login]
    query = select(User, is_managed_by(importer)).where(User.auth_subject.in_(logins))
    return {user.auth_subject: user if is_managed else None for user, is_managed in await unit.session.execute(query)}


async def plan_roster(unit: UnitOfWork, importer: User, rows: list[RosterRow], timezone: str) -> RosterPlan:
    def build_new_store(name: str) -> Store:
        return build_store(importer.org_id, name, timezone, unit.context.clock())

    def build_new_region(name: str) -> Region:
        return Region(org_id=importer.org_id, name=name)

    stores = await list_accessible_stores(unit.session, importer)
    regions = await list_accessible_regions(unit.session, importer)
    is_admin = importer.role == Role.CORPORATE
    plan = RosterPlan(
        importer=importer,
        stores=NameResolver("store", stores, (row.stores for row in rows), build_new_store if is_admin else None),
        regions=NameResolver("region", regions, (row.region for row in rows), build_new_region if is_admin else None),
        users_by_login=await load_users_by_login(unit, importer, rows),
        store_names={store.id: store.name for store in stores},
        region_names={region.id: region.name for region in regions},
    )
    await to_thread.run_sync(plan.add_rows, rows)
    return plan


async def preview_roster(unit: UnitOfWork, importer: User, upload: RosterUpload) -> RosterPreviewRead:
    plan = await plan_roster(unit, importer, await read_upload(unit, upload), timezone="UTC")
    region_names = {store: region.name for store, region in plan.regions_by_store.items()}
    new_stores = plan.stores.new_entities
    return RosterPreviewRead(
        rows=plan.rows,
        stores=[
            RosterStoreRead(name=store.name, region_name=region_names.get(store), is_new=store in new_stores)
            for store in dict.fromkeys([*new_stores, *region_names])
        ],
        new_region_names=[region.name for region in plan.regions.new_entities],
        reissuable_count=len(plan.list_reissuable_users()),
    )


async def revoke_temporary_passwords(unit: UnitOfWork, users: list[User]) -> list[User]:
    """Locks and returns those of `users` who still have not chosen a password, and ends their sessions."""
    query = select(User).where(User.id.in_([user.id for user in users]), User.must_change_password)
    locked_query = query.order_by(User.display_name).with_for_update(key_share=True)
    locked_users = list(await unit.session.scalars(locked_query, execution_options=REFRESH_OPTIONS))
    await unit.session.execute(delete(AuthSession).where(AuthSession.user_id.in_([user.id for user in locked_users])))
    return locked_users


def issue_passwords(plan: RosterPlan, users: list[User]) -> TextFileRead:
    rows = [
        [
            user.display_name,
            user.auth_subject,
            issue_temporary_password(user),
            "; ".join(plan.list_assignment_names(user)),
        ]
        for user in users
    ]
    header = ["Name", "Login", "Temporary password", "Stores or regions"]
    return TextFileRead(file_name="floorturn-temporary-passwords.csv", content=format_csv([header, *rows]))


async def save_plan(unit: UnitOfWork, plan: RosterPlan) -> None:
    region_ids = {store.id: region.id for store, region in plan.regions_by_store.items()}
    rep_ids_by_store: dict[UUID, list[UUID]] = {store_id: [] for store_id in region_ids}
    for user in plan.new_users:
        for store_id in get_floor_store_ids(user):
            rep_ids_by_store.setdefault(store_id, []).append(user.id)

    unit.session.add_all([*plan.regions.new_entities, *plan.new_users])
    now = unit.context.clock()
    # No other transaction sees a new store before the commit, so its board needs no lock and is inserted in bulk.
    for store in plan.stores.new_entities:
        store.region_id = region_ids.get(store.id)
        rep_ids = rep_ids_by_store.pop(store.id, [])
        rep_statuses = [RepStatus(store_id=store.id, user_id=rep_id, state_changed_at=now) for rep_id in rep_ids]
        unit.session.add_all([store, *build_default_settings(store.id), *rep_statuses])
    await flush_users(unit.session)

    for store_id, rep_ids in sorted(rep_ids_by_store.items()):
        async with lock_board(unit, store_id, plan.importer) as board:
            board.store.region_id = board.store.region_id or region_ids.get(store_id)
            await add_rep_statuses(unit.session, board, rep_ids)


async def import_roster(unit: UnitOfWork, importer: User, request: RosterImport) -> RosterResultRead:
    rows = await read_upload(unit, request)
    await lock_organization(unit.session, importer.org_id)
    plan = await plan_roster(unit, importer, rows, request.timezone or "UTC")
    if failed_row := next((row for row in plan.rows if row.error), None):
        raise RosterFileError(f"Nothing was imported. Row {failed_row.row_number}: {failed_row.error}")
    new_stores = plan.stores.new_entities
    if new_stores and request.timezone is None:
        raise InvalidInputError({"timezone": "Choose a time zone for the new stores."})

    password_users = list(plan.new_users)
    if request.reissue_passwords:
        password_users += await revoke_temporary_passwords(unit, plan.list_reissuable_users())
    passwords_file = await to_thread.run_sync(issue_passwords, plan, password_users)
    await save_plan(unit, plan)
    return RosterResultRead(
        created_user_count=len(plan.new_users),
        created_store_count=len(new_stores),
        password_count=len(password_users),
        passwords_file=passwords_file if password_users else None,
    )
