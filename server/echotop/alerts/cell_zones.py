"""The zones of a grid cell, sampled at its center and corners."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import BaseModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import ApiError, ProviderError
from echotop.geo.areas import CELL_RADIUS_DEG
from echotop.geo.grid import GridPoint
from echotop.providers.nws.client import NwsClient
from echotop.providers.nws.point_payloads import NwsPoint

SAMPLE_DIRECTIONS = ((0, 0), (-1, -1), (-1, 1), (1, -1), (1, 1))
COMPLETE_TTL = timedelta(days=7)
PARTIAL_TTL = timedelta(minutes=1)


class CellZones(BaseModel):
    zone_ids: list[str]
    has_covered_sample: bool
    # Set when the lookup of a sample failed.
    error_message: str | None


@dataclass
class CellZoneLookup:
    cache: ProviderCache
    client: NwsClient
    clock: Clock

    async def get_zones(self, point: GridPoint, timeout_seconds: float | None) -> CellZones:
        """A timeout gives an incomplete result; the lookup continues and fills the cache."""
        key = f"alert-cell:v2:{point.key}"
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self.cache.get_or_load(
                    key, CellZones, lambda: self._load_zones(point), quota=None
                )
        except (ApiError, TimeoutError) as error:
            return CellZones(zone_ids=[], has_covered_sample=False, error_message=repr(error))

    async def _load_zones(self, point: GridPoint) -> tuple[CellZones, datetime]:
        requests = [
            self.client.fetch_point(
                point.lat + north * CELL_RADIUS_DEG, point.lon + east * CELL_RADIUS_DEG
            )
            for north, east in SAMPLE_DIRECTIONS
        ]
        # Some ocean points always fail, which must not discard the cell's other samples.
        results = await asyncio.gather(*requests, return_exceptions=True)
        samples = [result for result in results if isinstance(result, NwsPoint)]
        errors = [result for result in results if isinstance(result, BaseException)]
        if errors and not samples:
            raise ProviderError(f"{len(errors)} point lookups failed: {errors[0]}") from errors[0]
        zones = CellZones(
            zone_ids=sorted({zone_id for sample in samples for zone_id in sample.zone_ids}),
            has_covered_sample=bool(samples),
            error_message=repr(errors[0]) if errors else None,
        )
        return zones, self.clock() + (PARTIAL_TTL if errors else COMPLETE_TTL)
