import asyncio
from collections.abc import Awaitable
from dataclasses import replace
from datetime import timedelta
from typing import TypeVar

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.cache.image_cache import CachedImage, ImageCache
from echotop.cache.point_cache import PointCache
from echotop.context import AppContext
from echotop.errors import ApiError, NotFoundError
from echotop.grid import GridPoint
from echotop.providers.cameras import create_camera_clients
from echotop.providers.images import ProviderImage
from echotop.resources.builder import ResourceInputs, build_resources
from echotop.resources.camera_feed import CameraFeed
from echotop.resources.radio_feed import create_radio_feed

Result = TypeVar("Result")

RESOURCES_TTL = timedelta(minutes=5)
INCOMPLETE_RESOURCES_TTL = timedelta(seconds=30)
THUMBNAIL_TTL = timedelta(minutes=10)


class ResourceService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._has_flight_links = context.settings.resources.has_flight_links
        self._points = PointCache(context)
        self._thumbnails = ImageCache(context, THUMBNAIL_TTL)
        self._radio_feed = create_radio_feed(context)
        self._camera_feeds = {
            client.source_id: CameraFeed(context, client)
            for client in create_camera_clients(context)
        }

    async def get_resources(self, point: GridPoint) -> CacheEntry:
        # The inputs load concurrently and fail separately, so one outage hides only its section.
        nws_point, radio, cameras = await asyncio.gather(
            _await_optional(self._points.get_point(point)),
            _await_optional(self._radio_feed.get_snapshot()),
            asyncio.gather(
                *(_await_optional(feed.get_snapshot()) for feed in self._camera_feeds.values())
            ),
        )
        inputs = ResourceInputs(point, nws_point, radio, cameras)
        return self._cache.get_or_build(f"resources:{point.key}", lambda: self._build_entry(inputs))

    async def get_camera_thumbnail(self, camera_id: str) -> CachedImage:
        feed = self._camera_feeds.get(camera_id.partition("-")[0])
        camera = (await feed.get_snapshot()).data.get(camera_id) if feed else None
        if feed is None or camera is None:
            message = f"cameraId must be an ID from /resources, got {camera_id!r}"
            raise NotFoundError(message, parameter="cameraId")

        async def fetch_thumbnail() -> ProviderImage:
            # Only the thumbnail is served, so the cache does not keep the full image.
            return replace(await feed.client.fetch_image(camera), body=b"")

        # The capture time is in the key, so that the image is never older than its label.
        key = f"camera-thumbnail:v1:{camera_id}:{camera.captured_at}"
        return await self._thumbnails.get_or_load(key, fetch_thumbnail)

    def _build_entry(self, inputs: ResourceInputs) -> CacheEntry:
        now = self._clock()
        resources = build_resources(inputs, now, has_flight_links=self._has_flight_links)
        ttl = INCOMPLETE_RESOURCES_TTL if resources.unavailable_sections else RESOURCES_TTL
        return create_cache_entry(resources, now + ttl)


async def _await_optional(awaitable: Awaitable[Result]) -> Result | None:
    try:
        return await awaitable
    except ApiError:
        return None
