"""Layers whose tiles are a provider's images."""

import asyncio
from datetime import datetime, timedelta

from pydantic import BaseModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import MAX_CLOCK_SKEW, Clock
from echotop.core.errors import NotFoundError, ProviderError
from echotop.geo.tiles import TileIndex
from echotop.imagery.areas import classify_tile
from echotop.imagery.layer import MAX_FRAME_COUNT, Layer, build_frame, format_frame_id
from echotop.imagery.relay.catalog import LAYERS
from echotop.imagery.relay.definition import LayerDefinition
from echotop.imagery.schemas import ImageryFrames, ImageryLayer
from echotop.imagery.tile_images import get_hatched_tile, hatch_outside_coverage
from echotop.providers.imagery.client import ImageryClient
from echotop.providers.imagery.sources import Source

TIME_LIST_TTL = timedelta(minutes=1)
# A frame's tiles must remain available while clients cache the frame list.
MIN_REMAINING_LIFETIME = timedelta(minutes=5)


class TimeList(BaseModel):
    fetched_at: datetime
    times_by_frame_id: dict[str, datetime]


def select_frame_times(times: list[datetime], interval_minutes: int) -> list[datetime]:
    """Return the time nearest to each multiple of `interval_minutes`, and the newest time last.

    The multiples are fixed, so the earlier frames and their cached tiles remain valid.
    """
    candidates_by_step: dict[int, list[tuple[float, datetime]]] = {}
    for time in times:
        position = time.timestamp() / (60 * interval_minutes)
        step = round(position)
        candidates_by_step.setdefault(step, []).append((abs(position - step), time))
    first_step = max(candidates_by_step) - MAX_FRAME_COUNT + 1
    nearest_times = sorted(
        min(candidates)[1] for step, candidates in candidates_by_step.items() if step >= first_step
    )
    return [*nearest_times[:-1], max(times)]


class RelayedLayer:
    def __init__(
        self, definition: LayerDefinition, client: ImageryClient, cache: ProviderCache, clock: Clock
    ) -> None:
        self.id = definition.id
        self.source_id = definition.source.id
        self.native_zoom = definition.native_zoom
        self._definition = definition
        self._client = client
        self._cache = cache
        self._clock = clock
        self._times_by_frame_id: dict[str, datetime] = {}

    async def list_frames(self) -> ImageryFrames:
        source, time_list = self._definition.source, await self._get_time_list()
        cutoff = self._clock() - source.max_frame_age + MIN_REMAINING_LIFETIME
        listed_times = time_list.times_by_frame_id.values()
        times = [time for time in listed_times if time >= cutoff and self._is_available(time)]
        if not times:
            raise ProviderError(f"{source.name} has no recent frame for layer {self.id}")
        frames = [
            build_frame(self.id, format_frame_id(time), time)
            for time in select_frame_times(times, self._definition.frame_interval_minutes)
        ]
        return ImageryFrames(source=source.name, fetched_at=time_list.fetched_at, frames=frames)

    async def load_tile(self, frame_id: str, tile: TileIndex) -> bytes:
        area, time = self._definition.area, await self._get_frame_time(frame_id)
        tile_coverage = classify_tile(area, tile)
        if tile_coverage == "outside_bounds":
            return get_hatched_tile()
        png = await self._client.fetch_tile(self._definition.provider_layer_name, time, tile)
        if tile_coverage == "covered":
            return png
        return await asyncio.to_thread(hatch_outside_coverage, png, area, tile)

    async def _get_frame_time(self, frame_id: str) -> datetime:
        """Accept every time that the provider lists, because a client's frames can be older."""
        if frame_id not in self._times_by_frame_id:
            await self._get_time_list()
        time = self._times_by_frame_id.get(frame_id)
        if time is None or not self._is_available(time):
            message = f"frameId must be a current frame of {self.id}, got {frame_id!r}"
            raise NotFoundError(message, parameter="frameId")
        return time

    async def _get_time_list(self) -> TimeList:
        # The layer count bounds these provider calls, so they need no quota.
        time_list = await self._cache.get_or_load(
            f"imagery-times:v1:{self.id}", TimeList, self._load_time_list, quota=None
        )
        self._times_by_frame_id = time_list.times_by_frame_id
        return time_list

    async def _load_time_list(self) -> tuple[TimeList, datetime]:
        times = await self._client.fetch_times(self._definition.provider_layer_name)
        now = self._clock()
        times_by_frame_id = {format_frame_id(time): time for time in times}
        return TimeList(fetched_at=now, times_by_frame_id=times_by_frame_id), now + TIME_LIST_TTL

    def _is_available(self, time: datetime) -> bool:
        return -MAX_CLOCK_SKEW <= self._clock() - time <= self._definition.source.max_frame_age


class RelayedLayerCatalog:
    def __init__(
        self, cache: ProviderCache, clients: dict[Source, ImageryClient], clock: Clock
    ) -> None:
        self._layers = {
            layer_id: RelayedLayer(definition, clients[definition.source], cache, clock)
            for layer_id, definition in LAYERS.items()
        }

    def describe_layers(self) -> list[ImageryLayer]:
        return [definition.convert_to_schema() for definition in LAYERS.values()]

    def find_layer(self, layer_id: str) -> Layer | None:
        return self._layers.get(layer_id)
