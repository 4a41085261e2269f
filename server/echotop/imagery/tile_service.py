import asyncio
from datetime import datetime

import shapely
from cachetools import LRUCache

from echotop.cache.failure_backoff import FailureBackoff
from echotop.cache.response_cache import ENTRY_OVERHEAD_BYTES
from echotop.cache.single_flight import SingleFlight
from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.imagery.areas import convert_to_geometry
from echotop.imagery.layer import Layer
from echotop.imagery.sources import Source
from echotop.imagery.tile_images import enlarge_ancestor, get_hatched_tile, hatch_outside_coverage
from echotop.providers.imagery.client import ImageryClient
from echotop.tiles import TileIndex


def _build_key(layer: Layer, time: datetime, tile: TileIndex) -> str:
    return f"{layer.id}:{time}:{tile.z}/{tile.x}/{tile.y}"


def _measure_entry(png: bytes) -> int:
    return len(png) + ENTRY_OVERHEAD_BYTES


class TileService:
    """A tile never changes, so it stays in memory until the byte limit evicts it."""

    def __init__(self, context: AppContext, clients: dict[Source, ImageryClient]) -> None:
        cache_max_bytes = context.settings.imagery.tile_cache_max_bytes
        self._context = context
        self._clients = clients
        self._backoff = FailureBackoff(context.clock)
        self._single_flight: SingleFlight[bytes] = SingleFlight()
        self._cache: LRUCache[str, bytes] = LRUCache(cache_max_bytes, getsizeof=_measure_entry)

    async def get_tile(self, layer: Layer, time: datetime, tile: TileIndex) -> bytes:
        key = _build_key(layer, time, tile)

        async def load_and_store() -> bytes:
            png = await self._load_tile(layer, time, tile)
            if _measure_entry(png) <= self._cache.maxsize:
                self._cache[key] = png
            return png

        return self._cache.get(key) or await self._single_flight.run_once(key, load_and_store)

    async def _load_tile(self, layer: Layer, time: datetime, tile: TileIndex) -> bytes:
        if tile.z > layer.native_zoom:
            ancestor_png = await self.get_tile(layer, time, tile.get_ancestor(layer.native_zoom))
            return await asyncio.to_thread(enlarge_ancestor, ancestor_png, layer.native_zoom, tile)

        extent = shapely.box(*tile.compute_extent_deg())
        if not extent.intersects(convert_to_geometry(layer.area.bounds)):
            return get_hatched_tile()
        png = await self._fetch_tile(layer, time, tile)
        if layer.area.coverage.covers(extent):
            return png
        return await asyncio.to_thread(hatch_outside_coverage, png, layer.area.coverage, tile)

    async def _fetch_tile(self, layer: Layer, time: datetime, tile: TileIndex) -> bytes:
        client, miss_limit = self._clients[layer.source], self._context.settings.miss_limits.tiles
        self._context.miss_limiter.charge_miss(miss_limit)
        try:
            with self._backoff.guard_load(_build_key(layer, time, tile)):
                return await client.fetch_tile(layer.provider_layer_name, time, tile)
        except ProviderError:
            self._context.miss_limiter.refund_miss(miss_limit)
            raise
