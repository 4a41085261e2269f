"""Clients of the keyless government camera lists and their images."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import quote

from echotop.context import AppContext
from echotop.providers import camera_payloads
from echotop.providers.camera_payloads import Camera
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient
from echotop.providers.images import ImageClient, ProviderImage
from echotop.providers.media_types import JSON_MEDIA_TYPES, fetch_checked_response

MAX_LIST_BYTES = 8 * 1024 * 1024
HTTPS_ORIGIN = re.compile(r"^https://[^/]+(?=/)")


@dataclass(frozen=True)
class CameraSource:
    id: str
    list_base_url: str
    list_path: str
    image_base_url: str
    parse_list: Callable[[bytes], list[Camera]]
    list_media_types: tuple[str, ...] = JSON_MEDIA_TYPES


class CameraClient:
    def __init__(self, context: AppContext, source: CameraSource) -> None:
        self.source_id = source.id
        self._source = source
        name = f"The {source.id} camera provider"
        endpoint = ProviderEndpoint(name, source.list_base_url, max_response_bytes=MAX_LIST_BYTES)
        self._http = ProviderHttpClient(context, endpoint)
        self._images = ImageClient(context, name, source.image_base_url)

    async def fetch_list(self) -> bytes:
        path, media_types = self._source.list_path, self._source.list_media_types
        return (await fetch_checked_response(self._http, path, media_types)).body

    def parse_list(self, body: bytes) -> list[Camera]:
        cameras = self._source.parse_list(body)
        return [camera for camera in cameras if HTTPS_ORIGIN.match(camera.image_url)]

    async def fetch_image(self, camera: Camera) -> ProviderImage:
        """Take only the path from the list, so that a row cannot choose the host."""
        path = HTTPS_ORIGIN.sub("", camera.image_url)
        return await self._images.fetch_image(quote(path, safe="/%"))


def create_camera_clients(context: AppContext) -> list[CameraClient]:
    settings = context.settings.resources
    sources = [
        CameraSource(
            id="buoy",
            list_base_url=settings.buoy_cameras_url,
            list_path="/buoycams.php",
            image_base_url=settings.buoy_cameras_url,
            parse_list=camera_payloads.parse_buoy_cameras,
            # PHP labels output as HTML by default, so here `parse_list` rejects an error page.
            list_media_types=(*JSON_MEDIA_TYPES, "text/html"),
        ),
        CameraSource(
            id="river",
            list_base_url=settings.river_cameras_url,
            list_path="/nims/v0/cameras",
            image_base_url=settings.river_images_url,
            parse_list=camera_payloads.parse_river_cameras,
        ),
        CameraSource(
            id="volcano",
            list_base_url=settings.volcano_cameras_url,
            list_path="/ashcam-api/webcamApi/webcams",
            image_base_url=settings.volcano_cameras_url,
            parse_list=camera_payloads.parse_volcano_cameras,
        ),
    ]
    return [CameraClient(context, source) for source in sources]
