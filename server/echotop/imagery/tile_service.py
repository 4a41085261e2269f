import asyncio

from cachetools import LRUCache

from echotop.core.cache.failure_backoff import FailureBackoff
from echotop.core.cache.provider_cache import ENTRY_OVERHEAD_BYTES
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.single_flight import SingleFlight
from echotop.geo.tiles import TileIndex
from echotop.imagery.layer import Layer
from echotop.imagery.tile_images import enlarge_ancestor


def build_tile_key(layer: Layer, frame_id: str, tile: TileIndex) -> str:
    return f"{layer.id}/{frame_id}/{tile.z}/{tile.x}/{tile.y}"


def _measure_entry(png: bytes) -> int:
    return len(png) + ENTRY_OVERHEAD_BYTES


class TileService:
    """Tiles are immutable, so the LRU cache has no TTL."""

    def __init__(self, clock: Clock, max_bytes: int) -> None:
        self._backoff = FailureBackoff(clock)
        self._single_flight: SingleFlight[bytes] = SingleFlight()
        self._cache: LRUCache[str, bytes] = LRUCache(max_bytes, getsizeof=_measure_entry)

    def is_cached(self, key: str) -> bool:
        return key in self._cache

    async def get_tile(
        self, layer: Layer, frame_id: str, tile: TileIndex, quota: ClientQuota
    ) -> bytes:
        key = build_tile_key(layer, frame_id, tile)

        async def load_and_store() -> bytes:
            png = await self._load_tile(layer, frame_id, tile, quota)
            if _measure_entry(png) <= self._cache.maxsize:
                self._cache[key] = png
            return png

        return self._cache.get(key) or await self._single_flight.run_once(key, load_and_store)

    async def _load_tile(
        self, layer: Layer, frame_id: str, tile: TileIndex, quota: ClientQuota
    ) -> bytes:
        if tile.z > layer.native_zoom:
            ancestor = tile.get_ancestor(layer.native_zoom)
            ancestor_png = await self.get_tile(layer, frame_id, ancestor, quota)
            return await asyncio.to_thread(enlarge_ancestor, ancestor_png, ancestor.z, tile)
        with self._backoff.guard_load(build_tile_key(layer, frame_id, tile)), quota.reserve_call():
            return await layer.load_tile(frame_id, tile)
