from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import RootModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.geo.grid import GridPoint
from echotop.providers.nws.client import NwsClient
from echotop.providers.nws.point_payloads import NwsPoint

POINT_TTL = timedelta(days=1)

CachedPoint = RootModel[NwsPoint | None]


@dataclass
class PointCache:
    cache: ProviderCache
    client: NwsClient
    clock: Clock

    async def get_point(self, point: GridPoint, quota: ClientQuota) -> NwsPoint | None:
        """Return None outside the provider's coverage."""

        async def load_point() -> tuple[CachedPoint, datetime]:
            nws_point = await self.client.fetch_point(point.lat, point.lon)
            return CachedPoint(nws_point), self.clock() + POINT_TTL

        key = f"nws-point:v1:{point.key}"
        return (await self.cache.get_or_load(key, CachedPoint, load_point, quota)).root
