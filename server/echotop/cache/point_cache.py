"""Caches the National Weather Service's description of each grid point."""

import gzip
from datetime import timedelta

from pydantic import RootModel

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.grid import GridPoint
from echotop.providers.nws_points import NwsPoint, NwsPointsClient

POINT_TTL = timedelta(days=1)


class _CachedPoint(RootModel[NwsPoint | None]):
    pass


class PointCache:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._client = NwsPointsClient(context)

    async def get_point(self, point: GridPoint) -> NwsPoint | None:
        """Return None outside the provider's coverage."""
        key = f"nws-point:v1:{point.key}"
        entry = await self._context.cache.get_or_load(key, lambda: self._load_point(point))
        return _CachedPoint.model_validate_json(gzip.decompress(entry.gzip_body)).root

    async def _load_point(self, point: GridPoint) -> CacheEntry:
        nws_point = await self._client.fetch_point(point.lat, point.lon)
        return create_cache_entry(_CachedPoint(nws_point), self._context.clock() + POINT_TTL)
