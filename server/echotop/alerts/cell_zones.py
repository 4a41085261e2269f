"""The zones of a grid cell, sampled at its center and corners."""

import asyncio
import gzip
from datetime import timedelta

from pydantic import BaseModel

from echotop.alerts.geometry import CELL_RADIUS_DEG
from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.errors import ApiError, ProviderError
from echotop.grid import GridPoint
from echotop.providers.nws_points import NwsPoint, NwsPointsClient

SAMPLE_DIRECTIONS = ((0, 0), (-1, -1), (-1, 1), (1, -1), (1, 1))
COMPLETE_TTL = timedelta(days=7)
PARTIAL_TTL = timedelta(minutes=1)


class CellZones(BaseModel):
    zone_ids: list[str]
    has_covered_sample: bool
    # False when the lookup of a sample failed.
    is_complete: bool


class CellZoneLookup:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._client = NwsPointsClient(context)

    async def get_zones(self, point: GridPoint, timeout_seconds: float | None) -> CellZones:
        """A timeout gives an incomplete result; the lookup continues and fills the cache."""
        key = f"alert-cell:v1:{point.key}"
        try:
            async with asyncio.timeout(timeout_seconds):
                entry = await self._cache.get_or_load(key, lambda: self._load_zones(point))
        except (ApiError, TimeoutError):
            return CellZones(zone_ids=[], has_covered_sample=False, is_complete=False)
        return CellZones.model_validate_json(gzip.decompress(entry.gzip_body))

    async def _load_zones(self, point: GridPoint) -> CacheEntry:
        requests = [
            self._client.fetch_point(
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
            is_complete=not errors,
        )
        return create_cache_entry(zones, self._clock() + (PARTIAL_TTL if errors else COMPLETE_TTL))
