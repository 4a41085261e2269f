from typing import Annotated, Literal

from fastapi import APIRouter, Depends
from sqlmodel import literal, select

from echotop.core.database import Database
from echotop.core.dependencies import provide_service
from echotop.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: Annotated[Database, Depends(provide_service("database"))]) -> Health:
    """Return 200 when the database is reachable."""
    async with database.begin_session() as session:
        await session.exec(select(literal(1)))
    return Health(status="ok")
