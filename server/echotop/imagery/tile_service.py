import asyncio
from datetime import datetime

import shapely
from cachetools import LRUCache

from echotop.core.cache.failure_backoff import FailureBackoff
from echotop.core.cache.provider_cache import ENTRY_OVERHEAD_BYTES
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.single_flight import SingleFlight
from echotop.geo.areas import build_bbox_area
from echotop.geo.tiles import TileIndex
from echotop.imagery.layer import Layer
from echotop.imagery.tile_images import enlarge_ancestor, get_hatched_tile, hatch_outside_coverage
from echotop.providers.imagery.client import ImageryClient
from echotop.providers.imagery.sources import Source


def _build_key(layer: Layer, time: datetime, tile: TileIndex) -> str:
    return f"{layer.id}:{time}:{tile.z}/{tile.x}/{tile.y}"


def _measure_entry(png: bytes) -> int:
    return len(png) + ENTRY_OVERHEAD_BYTES


class TileService:
    """Tiles are immutable, so the LRU cache has no TTL."""

    def __init__(self, clients: dict[Source, ImageryClient], clock: Clock, max_bytes: int) -> None:
        self._clients = clients
        self._backoff = FailureBackoff(clock)
        self._single_flight: SingleFlight[bytes] = SingleFlight()
        self._cache: LRUCache[str, bytes] = LRUCache(max_bytes, getsizeof=_measure_entry)

    async def get_tile(
        self, layer: Layer, time: datetime, tile: TileIndex, quota: ClientQuota
    ) -> bytes:
        key = _build_key(layer, time, tile)

        async def load_and_store() -> bytes:
            png = await self._load_tile(layer, time, tile, quota)
            if _measure_entry(png) <= self._cache.maxsize:
                self._cache[key] = png
            return png

        return self._cache.get(key) or await self._single_flight.run_once(key, load_and_store)

    async def _load_tile(
        self, layer: Layer, time: datetime, tile: TileIndex, quota: ClientQuota
    ) -> bytes:
        if tile.z > layer.native_zoom:
            ancestor_png = await self.get_tile(
                layer, time, tile.get_ancestor(layer.native_zoom), quota
            )
            return await asyncio.to_thread(enlarge_ancestor, ancestor_png, layer.native_zoom, tile)

        extent = shapely.box(*tile.compute_extent_deg())
        if not extent.intersects(build_bbox_area(layer.area.bounds)):
            return get_hatched_tile()
        client = self._clients[layer.source]
        with self._backoff.guard_load(_build_key(layer, time, tile)), quota.reserve_call():
            png = await client.fetch_tile(layer.provider_layer_name, time, tile)
        if layer.area.coverage.covers(extent):
            return png
        return await asyncio.to_thread(hatch_outside_coverage, png, layer.area.coverage, tile)
