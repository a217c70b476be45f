"""Lists, creates and edits accounts."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import get_accessible_store
from floorturn.auth.passwords import generate_temporary_password, hash_temporary_password
from floorturn.auth.schemas import UserRead
from floorturn.auth.service import end_user_sessions
from floorturn.board.lock import REFRESH_OPTIONS, lock_board
from floorturn.board.roster import add_rep_statuses, delete_rep_status
from floorturn.context import UnitOfWork
from floorturn.database import is_unique_violation
from floorturn.errors import ConflictError, InvalidInputError, NotFoundError
from floorturn.models import Role, User
from floorturn.sql.lists import contains_all_words, select_page
from floorturn.sql.notifications import Channel, publish_notification
from floorturn.users import permissions
from floorturn.users.schemas import UserCreate, UserCredentialsRead, UserFilter, UserPage, UserUpdate

LOGIN_TAKEN_MESSAGE = "This login is already in use. Choose another."


async def list_users(session: AsyncSession, manager: User, filters: UserFilter) -> UserPage:
    query = select(User).where(permissions.is_managed_by(manager))
    if filters.store is not None:
        store = await get_accessible_store(session, manager, filters.store)
        query = query.where(User.store_ids.contains([store.id]))
    if filters.role is not None:
        query = query.where(User.role == filters.role)
    query = query.where(contains_all_words(filters.search, User.display_name, User.auth_subject, User.email))
    is_cursor_row = (User.id == filters.cursor) & (User.org_id == manager.org_id) if filters.cursor else None
    users = await session.scalars(select_page(query, (func.lower(User.display_name), User.id), is_cursor_row))
    return UserPage.from_overfetch([UserRead.model_validate(user) for user in users])


def build_user(org_id: UUID, request: UserCreate) -> User:
    """The user has no password yet: pass it to `issue_temporary_password` before saving."""
    user = User(org_id=org_id, password_hash="", **request.model_dump())
    permissions.normalize_scope(user)
    permissions.validate_scope(user)
    return user


def issue_temporary_password(user: User) -> str:
    temporary_password = generate_temporary_password()
    user.password_hash = hash_temporary_password(temporary_password)
    user.must_change_password = True
    return temporary_password


def build_credentials_read(user: User, temporary_password: str) -> UserCredentialsRead:
    return UserCredentialsRead(**dict(UserRead.model_validate(user)), temporary_password=temporary_password)


async def flush_users(session: AsyncSession) -> None:
    """The unique constraint decides whether a login is free, because another organization may take it at any time."""
    try:
        await session.flush()
    except IntegrityError as error:
        if is_unique_violation(error, "uq_users_auth_subject"):
            raise InvalidInputError({"auth_subject": LOGIN_TAKEN_MESSAGE}) from error
        raise


def get_floor_store_ids(user: User) -> set[UUID]:
    """The stores in which the user has a RepStatus."""
    return set(user.store_ids) if user.role == Role.REP and not user.disabled else set()


async def update_rep_boards(unit: UnitOfWork, manager: User, user: User, store_ids: set[UUID]) -> None:
    """Makes the user's RepStatus in each of `store_ids` match the account, and increments the boards' versions."""
    floor_store_ids = get_floor_store_ids(user)
    reason = "Account disabled" if user.disabled else "No longer a rep at this store"
    for store_id in sorted(store_ids):
        # Access was checked before the edit, which may have changed the manager's own role.
        async with lock_board(unit, store_id, manager, check_access=False) as board:
            if store_id not in floor_store_ids:
                await delete_rep_status(unit.session, board, user.id, reason)
            elif user.id not in board.reps:
                await add_rep_statuses(unit.session, board, [user.id])
            board.has_settings_change = True


async def create_user(unit: UnitOfWork, manager: User, request: UserCreate) -> UserCredentialsRead:
    permissions.require_assignable_role(manager, request.role)
    await permissions.require_accessible_scope(unit.session, manager, request.store_ids, request.region_ids)
    user = build_user(manager.org_id, request)
    temporary_password = issue_temporary_password(user)
    await permissions.lock_organization(unit.session, manager.org_id)
    unit.session.add(user)
    await flush_users(unit.session)
    await update_rep_boards(unit, manager, user, get_floor_store_ids(user))
    return build_credentials_read(user, temporary_password)


async def lock_managed_user(session: AsyncSession, manager: User, user_id: UUID) -> User:
    await permissions.lock_organization(session, manager.org_id)
    query = select(User).where(User.id == user_id, permissions.is_managed_by(manager))
    user = await session.scalar(query, execution_options=REFRESH_OPTIONS)
    if user is None:
        raise NotFoundError("user")
    return user


async def require_active_admin(session: AsyncSession, org_id: UUID) -> None:
    if not await session.scalar(
        select(exists().where(User.org_id == org_id, User.role == Role.CORPORATE, ~User.disabled))
    ):
        raise ConflictError("last_admin", "This is the only active corporate admin. Add another one first.")


async def update_user(unit: UnitOfWork, manager: User, user_id: UUID, request: UserUpdate) -> UserRead:
    user = await lock_managed_user(unit.session, manager, user_id)
    permissions.require_assignable_role(manager, request.role or user.role)
    await permissions.require_accessible_scope(unit.session, manager, request.store_ids or [], request.region_ids or [])
    previous = UserRead.model_validate(user)
    previous_store_ids = get_floor_store_ids(user)
    # A store manager would lose access to a rep who has no store.
    allow_empty_scope = manager.role == Role.CORPORATE and request.role in (None, user.role)

    for name, value in request.model_dump(exclude_none=True, exclude={"auth_subject"}).items():
        setattr(user, name, value)
    if "email" in request.model_fields_set:
        user.email = request.email
    permissions.normalize_scope(user)
    permissions.validate_scope(user, allow_empty=allow_empty_scope)
    await unit.session.flush()
    if previous.role == Role.CORPORATE:
        await require_active_admin(unit.session, user.org_id)

    await update_rep_boards(unit, manager, user, previous_store_ids | get_floor_store_ids(user))
    if request.auth_subject is not None:
        # After the board locks: updating a unique column blocks the foreign key checks of a board's transaction.
        user.auth_subject = request.auth_subject
        await flush_users(unit.session)
    if user.disabled:
        await end_user_sessions(unit.session, user.id)
    elif (user.role, user.store_ids, user.region_ids) != (previous.role, previous.store_ids, previous.region_ids):
        await publish_notification(unit.session, Channel.ACCESS_CHANGED, user.id)
    return UserRead.model_validate(user)


async def reset_password(session: AsyncSession, manager: User, user_id: UUID) -> UserCredentialsRead:
    user = await lock_managed_user(session, manager, user_id)
    if user.id == manager.id:
        # The reset would end the session in which the temporary password is to be shown.
        raise ConflictError("own_password", "Change your own password under Account.")
    temporary_password = issue_temporary_password(user)
    # Locks the user's row first, so that a sign-in with the old password cannot add a session afterwards.
    await session.flush()
    await end_user_sessions(session, user.id)
    return build_credentials_read(user, temporary_password)
