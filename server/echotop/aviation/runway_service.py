from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from echotop.aviation.runways import build_runways, find_magnetic_variation_deg
from echotop.aviation.schemas import StationRunways
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.providers.aviation_weather.client import AVIATION_SOURCE, AviationWeatherClient
from echotop.providers.aviation_weather.payloads import AirportPayload

RUNWAYS_TTL = timedelta(days=1)


@dataclass
class RunwayService:
    cache: ProviderCache
    client: AviationWeatherClient
    clock: Clock

    async def get_runways(self, station_id: str, quota: ClientQuota) -> StationRunways:
        load = partial(self._load_runways, station_id)
        return await self.cache.get_or_load(f"runways:v3:{station_id}", StationRunways, load, quota)

    async def _load_runways(self, station_id: str) -> tuple[StationRunways, datetime]:
        airport = await self.client.fetch_airport(station_id) or AirportPayload()
        now = self.clock()
        runways = StationRunways(
            source=AVIATION_SOURCE,
            fetched_at=now,
            station_id=station_id,
            lat=airport.lat,
            lon=airport.lon,
            elevation_m=airport.elev,
            magnetic_variation_deg=find_magnetic_variation_deg(airport),
            runways=build_runways(airport),
        )
        return runways, now + RUNWAYS_TTL
