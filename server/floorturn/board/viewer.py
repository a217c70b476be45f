"""Authenticates a board's viewer and reads the board's version in one query: all that an unchanged poll needs."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from floorturn.auth.access import ALL_ROLES, StoreScope, UserScope, authorize_user, can_access_store
from floorturn.auth.service import SESSION_USER_QUERY
from floorturn.auth.tokens import AccessClaims
from floorturn.errors import NotFoundError, UnauthenticatedError
from floorturn.models import Store, User

VIEWER_QUERY = SESSION_USER_QUERY.with_only_columns(
    *(getattr(User, name) for name in UserScope._fields), Store.org_id, Store.region_id, Store.board_version
).outerjoin(Store, Store.id == bindparam("store_id"))


async def get_board_viewer(connection: AsyncConnection, claims: AccessClaims, store_id: UUID) -> tuple[UserScope, int]:
    """Returns the viewer and the board's version."""
    parameters = {"auth_session_id": claims.auth_session_id, "store_id": store_id}
    row = (await connection.execute(VIEWER_QUERY, parameters)).one_or_none()
    if row is None:
        raise UnauthenticatedError
    *user_values, store_org_id, region_id, board_version = row
    viewer = UserScope(*user_values)
    authorize_user(viewer, ALL_ROLES)
    if store_org_id is None or not can_access_store(viewer, StoreScope(store_id, store_org_id, region_id)):
        raise NotFoundError("store")
    return viewer, board_version
