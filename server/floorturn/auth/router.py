from fastapi import APIRouter, Request

from floorturn.auth import service
from floorturn.auth.dependencies import AuthenticatedUser
from floorturn.auth.schemas import LoginRequest, PasswordChangeRequest, RefreshTokenRequest, SessionRead, UserRead
from floorturn.auth.throttle import get_attempt_source
from floorturn.context import RequestUnit

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in(body: LoginRequest, request: Request, unit: RequestUnit) -> SessionRead:
    session_read = await service.sign_in(unit, body, get_attempt_source(request.client))
    await unit.commit()
    return session_read


@router.post("/auth/password")
async def change_password(body: PasswordChangeRequest, user: AuthenticatedUser, unit: RequestUnit) -> SessionRead:
    session_read = await service.change_password(unit, user, body)
    await unit.commit()
    return session_read


@router.post("/auth/refresh")
async def refresh_session(body: RefreshTokenRequest, unit: RequestUnit) -> SessionRead:
    session_read = await service.refresh_session(unit, body.refresh_token)
    await unit.commit()
    return session_read


@router.post("/auth/logout", status_code=204)
async def sign_out(body: RefreshTokenRequest, unit: RequestUnit) -> None:
    await service.end_session(unit.session, body.refresh_token)
    await unit.commit()


@router.get("/users/me")
async def get_current_user(user: AuthenticatedUser) -> UserRead:
    return UserRead.model_validate(user)
