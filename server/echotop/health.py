from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from echotop.context import AppContext
from echotop.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok"]


def create_health_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["health"])

    @router.get("/health")
    async def get_health() -> Health:
        """Return 200 when the database answers."""
        async with context.database.begin_session() as session:
            await session.exec(select(literal(1)))
        return Health(status="ok")

    return router
