"""The dev entry point: `uvicorn dev.asgi:app`."""

from typing import Annotated, Literal

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import Body

from dev.fake_push_gateway import FakePushGateway
from dev.settings import DevSettings
from floorturn.auth.passwords import LOW_COST, PasswordHasher
from floorturn.main import create_app

push_gateway = FakePushGateway()
app = create_app(
    DevSettings(),
    push_gateway=push_gateway,
    password_hasher=PasswordHasher(LOW_COST),
    scheduler=AsyncIOScheduler(timezone="UTC"),
)


@app.put("/dev/push-mode", status_code=204, include_in_schema=False)
async def set_push_mode(mode: Annotated[Literal["deliver", "fail", "stall"], Body(embed=True)]) -> None:
    push_gateway.mode = mode
