"""Liveness and readiness routes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from floorturn.context import RequestUnit
from floorturn.schema_types import ResponseSchema

router = APIRouter(tags=["health"])


class HealthRead(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthRead:
    return HealthRead()


@router.get("/health/ready")
async def get_readiness(unit: RequestUnit) -> HealthRead:
    await unit.session.execute(select(1))
    return HealthRead()
