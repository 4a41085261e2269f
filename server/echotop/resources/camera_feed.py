import hashlib
import logging
from datetime import datetime, timedelta
from http import HTTPStatus

from echotop.context import AppContext
from echotop.feeds.polled_feed import FeedDefinition, PolledFeed
from echotop.feeds.shrink_guard import ShrinkGuard
from echotop.providers.camera_payloads import Camera
from echotop.providers.cameras import CameraClient
from echotop.providers.http import ProviderStatusError

logger = logging.getLogger(__name__)

LIST_INTERVAL = timedelta(hours=1)
REFUSAL_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.TOO_MANY_REQUESTS)
# Stored in place of a refused list, so that the provider is not called again for an interval.
REFUSED_LIST_BODY = b"refused"


class CameraFeed(PolledFeed[dict[str, Camera]]):
    """One provider's cameras by ID. The feed is empty while the provider refuses access."""

    def __init__(self, context: AppContext, client: CameraClient) -> None:
        self.client = client
        name = f"{client.source_id}-cameras"
        self._shrink_guard = ShrinkGuard(name, LIST_INTERVAL)
        super().__init__(
            context, FeedDefinition(name, LIST_INTERVAL, self._fetch_list, self._parse_list)
        )

    async def _fetch_list(self) -> bytes:
        try:
            return await self.client.fetch_list()
        except ProviderStatusError as error:
            if error.provider_status_code not in REFUSAL_STATUSES:
                raise
            logger.warning("Hiding a camera source: %s", error)
            return REFUSED_LIST_BODY

    def _parse_list(self, body: bytes, fetched_at: datetime) -> dict[str, Camera]:
        if body == REFUSED_LIST_BODY:
            return {}
        cameras = self.client.parse_list(body)
        self._shrink_guard.check_item_count(len(cameras), fetched_at)
        return {self._create_camera_id(camera): camera for camera in cameras}

    def _create_camera_id(self, camera: Camera) -> str:
        # Provider codes contain characters that are not safe in a path.
        digest = hashlib.blake2b(camera.code.encode(), digest_size=6).hexdigest()
        return f"{self.client.source_id}-{digest}"
