import asyncio
from collections import defaultdict
from contextlib import suppress
from datetime import datetime, timedelta
from itertools import product
from typing import NamedTuple

from cachetools import LRUCache

from echotop.core.clock import Clock
from echotop.core.errors import ApiError, RateLimitError
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.geo.tiles import TileIndex
from echotop.imagery.layer import Layer
from echotop.imagery.schemas import FrameReadiness, FrameState, ImageryReadiness
from echotop.imagery.tile_service import TileService, build_tile_key

MAX_WAIT_SECONDS = 1.0
RETRY_DELAY = timedelta(seconds=3)
RESULT_TTL = timedelta(minutes=1)
MAX_RESULT_COUNT = 20_000

Preload = asyncio.Task[RateLimitError | None]


class PreloadResult(NamedTuple):
    state: FrameState
    finished_at: datetime


class ReadinessService:
    """Preloads the tiles of a view, and reports which frames have all of them.

    Preloads start only while a request is waiting, so an abandoned view leaves no backlog.
    """

    def __init__(self, tiles: TileService, clock: Clock, max_concurrency: int) -> None:
        self._tiles = tiles
        self._clock = clock
        # At most as many preloads as the provider has slots, so that they cannot fill its queue.
        self._semaphores_by_source: dict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(max_concurrency)
        )
        self._preloads: dict[str, Preload] = {}
        self._results: LRUCache[str, PreloadResult] = LRUCache(MAX_RESULT_COUNT)

    async def check_frames(
        self, layer: Layer, frame_ids: list[str], view_tiles: list[TileIndex], quota: ClientQuota
    ) -> ImageryReadiness:
        """Preload in the order of `frame_ids`, and return within MAX_WAIT_SECONDS."""
        tiles = sorted({tile.get_ancestor(min(tile.z, layer.native_zoom)) for tile in view_tiles})
        with suppress(TimeoutError):
            async with asyncio.timeout(MAX_WAIT_SECONDS):
                await self._preload_frames(layer, frame_ids, tiles, quota)
        return ImageryReadiness(
            frames=[
                FrameReadiness(id=frame_id, state=self._get_frame_state(layer, frame_id, tiles))
                for frame_id in frame_ids
            ]
        )

    async def _preload_frames(
        self, layer: Layer, frame_ids: list[str], tiles: list[TileIndex], quota: ClientQuota
    ) -> None:
        semaphore = self._semaphores_by_source[layer.source_id]
        own_preloads: list[Preload] = []
        joined_preloads: list[Preload] = []
        for frame_id, tile in product(frame_ids, tiles):
            key = build_tile_key(layer, frame_id, tile)
            if await self._acquire_if_needed(key, semaphore):
                preload = asyncio.create_task(self._preload_tile(layer, frame_id, tile, quota))
                preload.add_done_callback(lambda _: semaphore.release())
                self._preloads[key] = preload
                own_preloads.append(preload)
            elif key in self._preloads:
                joined_preloads.append(self._preloads[key])
        if preloads := own_preloads + joined_preloads:
            # Unlike `gather`, `wait` leaves the tasks running after the timeout.
            await asyncio.wait(preloads)
        for preload in own_preloads:
            if rate_limit_error := preload.result():
                raise rate_limit_error

    async def _acquire_if_needed(self, key: str, semaphore: asyncio.Semaphore) -> bool:
        if not self._needs_preload(key):
            return False
        await semaphore.acquire()
        # Another request can start the same preload during the wait.
        if self._needs_preload(key):
            return True
        semaphore.release()
        return False

    async def _preload_tile(
        self, layer: Layer, frame_id: str, tile: TileIndex, quota: ClientQuota
    ) -> RateLimitError | None:
        """Return a RateLimitError instead of recording it, because it concerns one client."""
        key = build_tile_key(layer, frame_id, tile)
        try:
            await self._tiles.get_tile(layer, frame_id, tile, quota)
            self._results[key] = PreloadResult("ready", self._clock())
        except RateLimitError as error:
            return error
        except ApiError:
            self._results[key] = PreloadResult("failed", self._clock())
        finally:
            del self._preloads[key]
        return None

    def _needs_preload(self, key: str) -> bool:
        if key in self._preloads or self._get_tile_state(key) == "ready":
            return False
        result = self._results.get(key)
        return result is None or self._clock() - result.finished_at >= RETRY_DELAY

    def _get_tile_state(self, key: str) -> FrameState:
        """A tile stays `failed` during its retry, and `ready` if the cache had no room for it."""
        if self._tiles.is_cached(key):
            return "ready"
        result = self._results.get(key)
        if result and self._clock() - result.finished_at < RESULT_TTL:
            return result.state
        return "loading"

    def _get_frame_state(self, layer: Layer, frame_id: str, tiles: list[TileIndex]) -> FrameState:
        states = {self._get_tile_state(build_tile_key(layer, frame_id, tile)) for tile in tiles}
        if "failed" in states:
            return "failed"
        return "loading" if "loading" in states else "ready"
