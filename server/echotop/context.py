from dataclasses import dataclass

import httpx

from echotop.cache.miss_limiter import MissLimiter
from echotop.cache.repository import CacheRepository
from echotop.cache.response_cache import ResponseCache
from echotop.clock import Clock, get_system_time
from echotop.config import Settings
from echotop.database import Database
from echotop.scheduler import Scheduler


@dataclass(frozen=True)
class AppContext:
    """The process-wide resources from which each feature builds its service."""

    settings: Settings
    clock: Clock
    database: Database
    http_client: httpx.AsyncClient
    cache: ResponseCache
    miss_limiter: MissLimiter
    scheduler: Scheduler

    async def close_connections(self) -> None:
        await self.http_client.aclose()
        await self.database.close_connections()


def create_context(
    settings: Settings,
    provider_transport: httpx.AsyncBaseTransport | None = None,
    clock: Clock = get_system_time,
) -> AppContext:
    database = Database(settings.database_url, settings.database_timeout_seconds)
    miss_limiter = MissLimiter(clock)
    return AppContext(
        settings=settings,
        clock=clock,
        database=database,
        http_client=httpx.AsyncClient(
            transport=provider_transport,
            headers={"User-Agent": settings.provider_user_agent},
            timeout=settings.provider_timeout_seconds,
            # Each endpoint has its own limit. Hanging providers could exhaust a shared one.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=50),
        ),
        cache=ResponseCache(CacheRepository(database), miss_limiter, clock, settings),
        miss_limiter=miss_limiter,
        scheduler=Scheduler(),
    )
