from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from floorturn.auth.dependencies import FloorManager
from floorturn.auth.schemas import UserRead
from floorturn.context import RequestUnit
from floorturn.users import service
from floorturn.users.schemas import UserCreate, UserCredentialsRead, UserFilter, UserPage, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(filters: Annotated[UserFilter, Query()], manager: FloorManager, unit: RequestUnit) -> UserPage:
    return await service.list_users(unit.session, manager, filters)


@router.post("/users", tags=["board"])
async def create_user(body: UserCreate, manager: FloorManager, unit: RequestUnit) -> UserCredentialsRead:
    credentials = await service.create_user(unit, manager, body)
    await unit.commit()
    return credentials


@router.patch("/users/{user_id}", tags=["auth", "board"])
async def update_user(user_id: UUID, body: UserUpdate, manager: FloorManager, unit: RequestUnit) -> UserRead:
    user = await service.update_user(unit, manager, user_id, body)
    await unit.commit()
    return user


@router.post("/users/{user_id}/reset-password")
async def reset_password(user_id: UUID, manager: FloorManager, unit: RequestUnit) -> UserCredentialsRead:
    credentials = await service.reset_password(unit.session, manager, user_id)
    await unit.commit()
    return credentials
