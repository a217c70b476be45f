"""Authenticates a board's viewer and loads the store in one query: all that an unchanged poll needs."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.auth.access import ALL_ROLES, authorize_user, require_store_access
from floorturn.auth.service import SESSION_USER_QUERY
from floorturn.auth.tokens import AccessClaims
from floorturn.errors import UnauthenticatedError
from floorturn.models import Store, User

VIEWER_QUERY = SESSION_USER_QUERY.add_columns(Store).outerjoin(Store, Store.id == bindparam("store_id"))


async def get_board_viewer(session: AsyncSession, claims: AccessClaims, store_id: UUID) -> tuple[User, Store]:
    parameters = {"auth_session_id": claims.auth_session_id, "store_id": store_id}
    row = (await session.execute(VIEWER_QUERY, parameters)).one_or_none()
    if row is None:
        raise UnauthenticatedError
    user, store = row
    authorize_user(user, ALL_ROLES)
    return user, require_store_access(user, store)
