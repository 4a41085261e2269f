import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from io import BytesIO

from PIL import Image, ImageOps

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import MEBIBYTE, ProviderHttpClient
from echotop.core.provider_http.response import ProviderResponse

MEDIA_TYPES_BY_FORMAT = {"PNG": "image/png", "GIF": "image/gif", "JPEG": "image/jpeg"}
MAX_IMAGE_BYTES = 8 * MEBIBYTE
MAX_PIXEL_COUNT = 40_000_000
THUMBNAIL_SIZE = (480, 360)
THUMBNAIL_MEDIA_TYPE = "image/jpeg"


@dataclass(frozen=True)
class ProviderImage:
    body: bytes
    media_type: str
    width: int
    height: int
    thumbnail: bytes
    modified_at: datetime | None


@dataclass
class ImageClient:
    http: ProviderHttpClient
    base_url: str

    async def fetch_image(self, path: str) -> ProviderImage:
        response = await self.http.fetch_response(self.base_url, path, max_bytes=MAX_IMAGE_BYTES)
        response.require_media_type(MEDIA_TYPES_BY_FORMAT.values())
        try:
            return await asyncio.to_thread(_decode_image, response)
        # Pillow reports a damaged PNG chunk as a SyntaxError.
        except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
            message = f"The {response.media_type} body failed to decode: {type(error).__name__}"
            raise ProviderError(message) from error


def _decode_image(response: ProviderResponse) -> ProviderImage:
    with Image.open(BytesIO(response.body), formats=list(MEDIA_TYPES_BY_FORMAT)) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ProviderError(f"Image size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        # Some charts draw black lines on a transparent background.
        background = Image.new("RGBA", image.size, "white")
        opaque_image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    thumbnail = BytesIO()
    ImageOps.fit(opaque_image, THUMBNAIL_SIZE).save(thumbnail, "JPEG", quality=70)
    return ProviderImage(
        body=response.body,
        media_type=response.media_type,
        width=opaque_image.width,
        height=opaque_image.height,
        thumbnail=thumbnail.getvalue(),
        modified_at=_parse_last_modified(response),
    )


def _parse_last_modified(response: ProviderResponse) -> datetime | None:
    try:
        return parsedate_to_datetime(response.headers.get("Last-Modified", "")).replace(tzinfo=UTC)
    except ValueError:
        return None
