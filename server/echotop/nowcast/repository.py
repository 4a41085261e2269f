from datetime import datetime

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.nowcast.models import RadarAnalysis


async def try_lock_domain(session: AsyncSession, domain: str) -> bool:
    """Take the domain's advisory lock until the transaction ends, unless another one holds it."""
    lock = func.pg_try_advisory_xact_lock(func.hashtext(f"radar_analysis:{domain}"))
    return bool((await session.exec(select(lock))).one())


async def list_times(session: AsyncSession, domain: str) -> list[datetime]:
    statement = select(RadarAnalysis.time).where(RadarAnalysis.domain == domain)
    return sorted(await session.exec(statement))


async def get_analysis(session: AsyncSession, domain: str, time: datetime) -> RadarAnalysis | None:
    return await session.get(RadarAnalysis, {"domain": domain, "time": time})


async def delete_analyses_before(session: AsyncSession, time: datetime) -> None:
    await session.exec(delete(RadarAnalysis).where(col(RadarAnalysis.time) < time))
