import asyncio
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from pydantic import BaseModel

from echotop.aviation.hazards.schemas import SourceStatus
from echotop.aviation.hazards.sources import build_source_status
from echotop.aviation.route.plan import RoutePlan
from echotop.aviation.route.schemas import WindSeries
from echotop.aviation.route.wind_profile import interpolate_hours, select_levels_hpa
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import LOAD_ERRORS, ProviderError
from echotop.geo.geodesy import LatLon
from echotop.geo.grid import GridPoint
from echotop.providers.open_meteo.client import OpenMeteoClient
from echotop.providers.open_meteo.wind_payloads import WindPayload

WIND_TTL = timedelta(hours=1)
MAX_WIND_AGE = timedelta(hours=3)
POINT_STEP_DEG = 0.5
SECTION_LENGTH_NM = 75
MAX_POINT_COUNT = 8


class CachedWinds(BaseModel):
    fetched_at: datetime
    payload: WindPayload


@dataclass
class WindService:
    """Winds aloft, cached per point. One provider request loads a route's missing points."""

    cache: ProviderCache
    client: OpenMeteoClient
    clock: Clock

    async def get_winds(
        self, plan: RoutePlan, client_address: str
    ) -> tuple[list[WindSeries], SourceStatus]:
        distances_nm = _list_section_centers(plan.path.length_nm)
        points = [_round_position(plan.path.compute_position(item)) for item in distances_nm]
        levels_hpa = select_levels_hpa(plan.altitude_ft)
        results = await self._load_points(points, levels_hpa, client_address)
        series = [
            WindSeries(
                distance_nm=round(distance_nm, 1),
                hours=interpolate_hours(result.payload, plan.altitude_ft) if result else [],
            )
            for distance_nm, result in zip(distances_nm, results, strict=True)
        ]
        fetched_at = min((result.fetched_at for result in results if result), default=None)
        return series, build_source_status("winds", fetched_at, self.clock() - MAX_WIND_AGE)

    async def _load_points(
        self, points: list[GridPoint], levels_hpa: list[int], client_address: str
    ) -> list[CachedWinds | None]:
        keys = {point: f"winds:v1:{levels_hpa[0]}:{point.key}" for point in points}
        missing_points = [point for point in keys if not await self.cache.is_cached(keys[point])]

        @cache
        def start_request() -> asyncio.Task[dict[GridPoint, WindPayload]]:
            request = self.client.fetch_winds_aloft(missing_points, levels_hpa, client_address)
            return asyncio.create_task(request)

        async def load_point(point: GridPoint) -> tuple[CachedWinds, datetime]:
            if point not in missing_points:
                raise ProviderError("The wind entry expired after the request was planned")
            # Without the shield, the timeout of one point would cancel the other points.
            payloads = await asyncio.shield(start_request())
            now = self.clock()
            return CachedWinds(fetched_at=now, payload=payloads[point]), now + WIND_TTL

        async def find_point(point: GridPoint) -> CachedWinds | None:
            try:
                # No quota, because the client's call budget limits each address.
                return await self.cache.get_or_load(
                    keys[point], CachedWinds, lambda: load_point(point), None
                )
            except LOAD_ERRORS:
                return None

        return await asyncio.gather(*map(find_point, points))


def _list_section_centers(length_nm: float) -> list[float]:
    count = min(MAX_POINT_COUNT, max(1, math.ceil(length_nm / SECTION_LENGTH_NM)))
    return [(index + 0.5) * length_nm / count for index in range(count)]


def _round_position(position: LatLon) -> GridPoint:
    return GridPoint(*(round(value / POINT_STEP_DEG) * POINT_STEP_DEG for value in position))
