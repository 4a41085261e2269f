from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.alerts.models import AlertZone


async def list_zones_by_ids(session: AsyncSession, zone_ids: list[str]) -> list[AlertZone]:
    return list(await session.exec(select(AlertZone).where(col(AlertZone.id).in_(zone_ids))))


async def upsert_zone(session: AsyncSession, row: AlertZone) -> None:
    values = row.model_dump()
    statement = insert(AlertZone).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))
