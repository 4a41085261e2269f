from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.air_quality.builder import build_air_quality
from echotop.air_quality.schemas import AirQuality
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.geo.grid import GridPoint
from echotop.providers.open_meteo.client import OpenMeteoClient

AIR_QUALITY_TTL = timedelta(hours=1)


@dataclass
class AirQualityService:
    cache: ProviderCache
    client: OpenMeteoClient
    clock: Clock

    async def get_air_quality(self, point: GridPoint, quota: ClientQuota) -> AirQuality:
        async def load_air_quality() -> tuple[AirQuality, datetime]:
            payload = await self.client.fetch_air_quality(point, quota.address)
            air_quality = build_air_quality(payload, self.clock())
            return air_quality, air_quality.fetched_at + AIR_QUALITY_TTL

        key = f"air-quality:v1:{point.key}"
        return await self.cache.get_or_load(key, AirQuality, load_air_quality, quota)
