from typing import Annotated

from fastapi import APIRouter
from pydantic import Field, StringConstraints

from floorturn.auth.dependencies import StaffUser
from floorturn.context import RequestUnit
from floorturn.push.service import save_push_token
from floorturn.schema_types import Line, RequestSchema

router = APIRouter(tags=["push"])


class PushTokenUpdate(RequestSchema):
    token: Annotated[Line, StringConstraints(min_length=1, max_length=1024)] | None = Field(
        description="Null unregisters the device."
    )


@router.put("/users/me/push-token", status_code=204)
async def update_push_token(body: PushTokenUpdate, user: StaffUser, unit: RequestUnit) -> None:
    previous_owner_ids = await save_push_token(unit.session, user, body.token)
    await unit.commit()
    for user_id in previous_owner_ids:
        unit.context.push_dispatcher.register_token(user_id, None)
    unit.context.push_dispatcher.register_token(user.id, body.token)
