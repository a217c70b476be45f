"""Route dependencies that authenticate the caller and check their role."""

from collections.abc import Awaitable, Callable, Collection
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from floorturn.auth import access
from floorturn.auth.service import get_session_user
from floorturn.auth.tokens import AccessClaims, decode_access_token
from floorturn.context import AppContext, RequestUnit
from floorturn.errors import UnauthenticatedError
from floorturn.models import Role, User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def decode_credentials(context: AppContext, credentials: HTTPAuthorizationCredentials | None) -> AccessClaims:
    if credentials is None:
        raise UnauthenticatedError
    return decode_access_token(context, credentials.credentials)


async def authenticate_user(unit: RequestUnit, credentials: BearerCredentials) -> User:
    return await get_session_user(unit.session, decode_credentials(unit.context, credentials))


def require_roles(roles: Collection[Role]) -> Callable[..., Awaitable[User]]:
    async def get_authorized_user(unit: RequestUnit, credentials: BearerCredentials) -> User:
        user = await authenticate_user(unit, credentials)
        access.authorize_user(user, roles)
        return user

    return get_authorized_user


# The only alias that admits a user whose password is still temporary.
AuthenticatedUser = Annotated[User, Depends(authenticate_user)]

AnyUser = Annotated[User, Depends(require_roles(access.ALL_ROLES))]
StaffUser = Annotated[User, Depends(require_roles(access.STAFF_ROLES))]
FloorUser = Annotated[User, Depends(require_roles(access.FLOOR_ROLES))]
Manager = Annotated[User, Depends(require_roles(access.MANAGER_ROLES))]
FloorManager = Annotated[User, Depends(require_roles(access.FLOOR_MANAGER_ROLES))]
CorporateAdmin = Annotated[User, Depends(require_roles({Role.CORPORATE}))]
