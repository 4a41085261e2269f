import re
from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import quote

from echotop.core.provider_http.client import MEBIBYTE, HttpClientFactory, Provider
from echotop.core.provider_http.response import JSON_MEDIA_TYPES
from echotop.core.settings.resources import ResourcesSettings
from echotop.providers.cameras import payloads
from echotop.providers.cameras.payloads import Camera
from echotop.providers.images.download import ImageClient, ProviderImage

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
    def __init__(self, create_http: HttpClientFactory, source: CameraSource) -> None:
        self.source_id = source.id
        self._source = source
        self._http = create_http(Provider(f"The {source.id} camera provider"))
        self._images = ImageClient(self._http, source.image_base_url)

    async def fetch_list(self) -> bytes:
        response = await self._http.fetch_response(
            self._source.list_base_url, self._source.list_path, max_bytes=8 * MEBIBYTE, is_poll=True
        )
        return response.require_media_type(self._source.list_media_types).body

    def parse_list(self, body: bytes) -> list[Camera]:
        cameras = self._source.parse_list(body)
        return [camera for camera in cameras if HTTPS_ORIGIN.match(camera.image_url)]

    async def fetch_image(self, camera: Camera) -> ProviderImage:
        """Use only the path of `image_url`, so that provider data cannot select the host."""
        path = HTTPS_ORIGIN.sub("", camera.image_url)
        return await self._images.fetch_image(quote(path, safe="/%"))


def create_camera_clients(
    create_http: HttpClientFactory, settings: ResourcesSettings
) -> list[CameraClient]:
    sources = [
        CameraSource(
            id="buoy",
            list_base_url=settings.buoy_cameras_url,
            list_path="/buoycams.php",
            image_base_url=settings.buoy_cameras_url,
            parse_list=payloads.parse_buoy_cameras,
            # PHP labels output as HTML by default, so here `parse_list` rejects an error page.
            list_media_types=(*JSON_MEDIA_TYPES, "text/html"),
        ),
        CameraSource(
            id="river",
            list_base_url=settings.river_cameras_url,
            list_path="/nims/v0/cameras",
            image_base_url=settings.river_images_url,
            parse_list=payloads.parse_river_cameras,
        ),
        CameraSource(
            id="volcano",
            list_base_url=settings.volcano_cameras_url,
            list_path="/ashcam-api/webcamApi/webcams",
            image_base_url=settings.volcano_cameras_url,
            parse_list=payloads.parse_volcano_cameras,
        ),
    ]
    return [CameraClient(create_http, source) for source in sources]
