from datetime import datetime, timedelta

from pydantic import BaseModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import NotFoundError, ProviderError
from echotop.imagery.layer import Layer
from echotop.imagery.schemas import ImageryFrame, ImageryFrames
from echotop.providers.imagery.client import ImageryClient
from echotop.providers.imagery.sources import Source

MAX_FRAME_COUNT = 12
TIME_LIST_TTL = timedelta(minutes=1)
MAX_CLOCK_SKEW = timedelta(minutes=5)
# A frame's tiles must remain available while clients cache the frame list.
MIN_REMAINING_LIFETIME = timedelta(minutes=5)


class TimeList(BaseModel):
    fetched_at: datetime
    times_by_frame_id: dict[str, datetime]


def format_frame_id(time: datetime) -> str:
    return f"{time:%Y%m%dT%H%M%SZ}"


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


class FrameService:
    def __init__(
        self, cache: ProviderCache, clients: dict[Source, ImageryClient], clock: Clock
    ) -> None:
        self._cache = cache
        self._clock = clock
        self._clients = clients
        self._latest_lists: dict[str, TimeList] = {}

    async def get_frames(self, layer: Layer) -> ImageryFrames:
        return self._build_frames(layer, await self._get_time_list(layer))

    async def get_frame_time(self, layer: Layer, frame_id: str) -> datetime:
        """Accept every time that the provider lists, because a client's frames can be older."""
        time_list = self._latest_lists.get(layer.id)
        if time_list is None or frame_id not in time_list.times_by_frame_id:
            time_list = await self._get_time_list(layer)
        time = time_list.times_by_frame_id.get(frame_id)
        if time is None or not self._is_available(layer, time):
            message = f"frameId must be a current frame of {layer.id}, got {frame_id!r}"
            raise NotFoundError(message, parameter="frameId")
        return time

    async def _get_time_list(self, layer: Layer) -> TimeList:
        key = f"imagery-times:v1:{layer.id}"
        # The layer count bounds these provider calls, so they need no quota.
        time_list = await self._cache.get_or_load(
            key, TimeList, lambda: self._load_time_list(layer), quota=None
        )
        self._latest_lists[layer.id] = time_list
        return time_list

    async def _load_time_list(self, layer: Layer) -> tuple[TimeList, datetime]:
        times = await self._clients[layer.source].fetch_times(layer.provider_layer_name)
        now = self._clock()
        times_by_frame_id = {format_frame_id(time): time for time in times}
        return TimeList(fetched_at=now, times_by_frame_id=times_by_frame_id), now + TIME_LIST_TTL

    def _build_frames(self, layer: Layer, time_list: TimeList) -> ImageryFrames:
        listed_times = time_list.times_by_frame_id.values()
        cutoff = self._clock() - layer.source.max_frame_age + MIN_REMAINING_LIFETIME
        times = [
            time for time in listed_times if time >= cutoff and self._is_available(layer, time)
        ]
        if not times:
            raise ProviderError(f"{layer.source.name} has no recent frame for layer {layer.id}")
        frames = [
            ImageryFrame(time=time, tile_url_template=_build_tile_url_template(layer, time))
            for time in select_frame_times(times, layer.frame_interval_minutes)
        ]
        fetched_at = time_list.fetched_at
        return ImageryFrames(source=layer.source.name, fetched_at=fetched_at, frames=frames)

    def _is_available(self, layer: Layer, time: datetime) -> bool:
        return -MAX_CLOCK_SKEW <= self._clock() - time <= layer.source.max_frame_age


def _build_tile_url_template(layer: Layer, time: datetime) -> str:
    return f"/imagery/tiles/{layer.id}/{format_frame_id(time)}/{{z}}/{{x}}/{{y}}.png"
