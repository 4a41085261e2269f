from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.alerts.models import AlertZone


async def lock_zones(session: AsyncSession) -> None:
    """Wait for the advisory lock on zone downloads, which the end of the transaction releases."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("alert_zone"))))


async def list_zone_ids_fetched_since(session: AsyncSession, cutoff: datetime) -> list[str]:
    return list(await session.exec(select(AlertZone.id).where(AlertZone.fetched_at >= cutoff)))


async def list_zones_by_ids(session: AsyncSession, zone_ids: list[str]) -> list[AlertZone]:
    return list(await session.exec(select(AlertZone).where(col(AlertZone.id).in_(zone_ids))))


async def upsert_zone(session: AsyncSession, row: AlertZone) -> None:
    values = row.model_dump()
    statement = insert(AlertZone).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))
