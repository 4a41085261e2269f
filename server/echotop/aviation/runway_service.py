from datetime import timedelta

from echotop.aviation.runways import build_runways, parse_magnetic_variation_deg
from echotop.aviation.schemas import StationRunways
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.providers.aviation_weather.api_client import AviationWeatherApiClient
from echotop.providers.aviation_weather.endpoint import AVIATION_SOURCE
from echotop.providers.aviation_weather.payloads import AirportPayload

RUNWAYS_TTL = timedelta(days=1)


class RunwayService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._miss_limit = context.settings.miss_limits.aviation
        self._client = AviationWeatherApiClient(context)

    async def get_runways(self, station_id: str) -> CacheEntry:
        key = f"runways:v1:{station_id}"
        return await self._cache.get_or_load(
            key, lambda: self._load_runways(station_id), self._miss_limit
        )

    async def _load_runways(self, station_id: str) -> CacheEntry:
        airport = await self._client.fetch_airport(station_id) or AirportPayload()
        now = self._clock()
        runways = StationRunways(
            source=AVIATION_SOURCE,
            fetched_at=now,
            station_id=station_id,
            elevation_m=airport.elev,
            magnetic_variation_deg=parse_magnetic_variation_deg(airport.magdec),
            runways=build_runways(airport),
        )
        return create_cache_entry(runways, now + RUNWAYS_TTL)
