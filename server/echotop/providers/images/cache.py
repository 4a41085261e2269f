import hashlib
from datetime import datetime

from fastapi import Response
from pydantic import BaseModel, ConfigDict

from echotop.providers.images.download import THUMBNAIL_MEDIA_TYPE, ProviderImage

IMAGE_RESPONSES: dict[int | str, dict[str, object]] = {200: {"content": {"image/*": {}}}}


class CachedImage(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    image: ProviderImage
    version: str
    fetched_at: datetime

    def create_response(self, *, is_thumbnail: bool, cache_control: str) -> Response:
        return Response(
            self.image.thumbnail if is_thumbnail else self.image.body,
            media_type=THUMBNAIL_MEDIA_TYPE if is_thumbnail else self.image.media_type,
            headers={"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"},
        )


def create_cached_image(image: ProviderImage, fetched_at: datetime) -> CachedImage:
    version = hashlib.blake2b(image.body, digest_size=8).hexdigest()
    return CachedImage(image=image, version=version, fetched_at=fetched_at)
