import asyncio
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import LOAD_ERRORS, NotFoundError
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.settings.resources import ResourcesSettings
from echotop.geo.grid import GridPoint
from echotop.providers.images.cache import CachedImage, create_cached_image
from echotop.providers.nws.point_cache import PointCache
from echotop.providers.nws.point_payloads import NwsPoint
from echotop.resources.builder import ResourceInputs, build_resources
from echotop.resources.feeds import ResourceFeeds
from echotop.resources.schemas import Resources

THUMBNAIL_TTL = timedelta(minutes=10)


@dataclass
class ResourceService:
    cache: ProviderCache
    feeds: ResourceFeeds
    points: PointCache
    clock: Clock
    settings: ResourcesSettings

    async def get_resources(self, point: GridPoint, quota: ClientQuota) -> Resources:
        # A failed input is None and affects only its own section.
        nws_point, radio, cameras = await asyncio.gather(
            self._find_point(point, quota),
            self.feeds.radio.find_snapshot(),
            asyncio.gather(*(feed.find_snapshot() for feed in self.feeds.cameras.values())),
        )
        inputs = ResourceInputs(point, nws_point, radio, cameras)
        return build_resources(
            inputs, self.clock(), has_flight_links=self.settings.has_flight_links
        )

    async def get_camera_thumbnail(self, camera_id: str, quota: ClientQuota) -> CachedImage:
        feed = self.feeds.cameras.get(camera_id.partition("-")[0])
        camera = (await feed.get_snapshot()).data.sites_by_id.get(camera_id) if feed else None
        if feed is None or camera is None:
            message = f"cameraId must be an ID from /resources, got {camera_id!r}"
            raise NotFoundError(message, parameter="cameraId")

        async def load_thumbnail() -> tuple[CachedImage, datetime]:
            # Only the thumbnail is served, so the cache does not keep the full image.
            image = replace(await feed.client.fetch_image(camera), body=b"")
            return create_cached_image(image, self.clock()), self.clock() + THUMBNAIL_TTL

        # A new `captured_at` invalidates the entry.
        key = f"camera-thumbnail:v1:{camera_id}:{camera.captured_at}"
        return await self.cache.get_or_load(key, CachedImage, load_thumbnail, quota)

    async def _find_point(self, point: GridPoint, quota: ClientQuota) -> NwsPoint | None:
        try:
            return await self.points.get_point(point, quota)
        except LOAD_ERRORS:
            return None
