import hashlib
import logging
from datetime import datetime, timedelta
from http import HTTPStatus

from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.core.feeds.shrink_guard import ShrinkGuard, add_shrink_guard
from echotop.core.provider_http.response import ProviderStatusError
from echotop.providers.cameras.client import CameraClient
from echotop.providers.cameras.payloads import Camera
from echotop.providers.weather_radio.client import (
    Transmitter,
    WeatherRadioClient,
    parse_transmitters,
)
from echotop.resources.nearby import SiteList

logger = logging.getLogger(__name__)

LIST_INTERVAL = timedelta(hours=1)
REFUSAL_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS)
# A sentinel body for REFUSAL_STATUSES, which delays the next call by LIST_INTERVAL.
REFUSED_LIST_BODY = b"refused"


class CameraFeed(PolledFeed[SiteList[Camera]]):
    """One provider's cameras by ID. The feed is empty while the provider refuses access."""

    def __init__(self, environment: FeedEnvironment, client: CameraClient) -> None:
        self.client = client
        name = f"{client.source_id}-cameras"
        self._shrink_guard = ShrinkGuard(name, LIST_INTERVAL)
        super().__init__(
            environment, FeedDefinition(name, LIST_INTERVAL, self._fetch_list, self._parse_list)
        )

    async def _fetch_list(self) -> bytes:
        try:
            return await self.client.fetch_list()
        except ProviderStatusError as error:
            if error.response.status_code not in REFUSAL_STATUSES:
                raise
            logger.warning("Disabled a camera feed until the next poll: %s", error)
            return REFUSED_LIST_BODY

    def _parse_list(self, body: bytes, fetched_at: datetime) -> SiteList[Camera]:
        if body == REFUSED_LIST_BODY:
            return SiteList({})
        cameras = self.client.parse_list(body)
        self._shrink_guard.check_item_count(len(cameras), fetched_at)
        return SiteList({self._create_camera_id(camera): camera for camera in cameras})

    def _create_camera_id(self, camera: Camera) -> str:
        # Provider codes contain characters that are not safe in a path.
        digest = hashlib.blake2b(camera.code.encode(), digest_size=6).hexdigest()
        return f"{self.client.source_id}-{digest}"


class ResourceFeeds:
    def __init__(
        self, environment: FeedEnvironment, radio: WeatherRadioClient, cameras: list[CameraClient]
    ) -> None:
        definition = FeedDefinition("weather-radio", LIST_INTERVAL, radio.fetch_list, _index_radio)
        self.radio = PolledFeed(
            environment, add_shrink_guard(definition, lambda sites: len(sites.sites_by_id))
        )
        self.cameras = {client.source_id: CameraFeed(environment, client) for client in cameras}


def _index_radio(body: bytes, _fetched_at: datetime) -> SiteList[Transmitter]:
    return SiteList({item.call_sign: item for item in parse_transmitters(body)})
