"""Keeps provider images in the response cache, so that all processes share one download."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from cachetools import LRUCache
from fastapi import Response
from pydantic import BaseModel, ConfigDict

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.providers.images import THUMBNAIL_MEDIA_TYPE, ProviderImage

MAX_DECODED_BYTES = 32 * 1024 * 1024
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


class ImageCache:
    """Holds only the latest image per key, which bounds the table by the number of keys."""

    def __init__(self, context: AppContext, ttl: timedelta) -> None:
        self._context = context
        self._ttl = ttl
        self._decoded_by_etag: LRUCache[str, CachedImage] = LRUCache(
            MAX_DECODED_BYTES,
            getsizeof=lambda cached: len(cached.image.body) + len(cached.image.thumbnail),
        )

    async def get_or_load(
        self, key: str, fetch_image: Callable[[], Awaitable[ProviderImage]]
    ) -> CachedImage:
        async def load_entry() -> CacheEntry:
            return await asyncio.to_thread(self._encode_entry, await fetch_image())

        entry = await self._context.cache.get_or_load(key, load_entry)
        cached = self._decoded_by_etag.get(entry.etag)
        if cached is None:
            cached = CachedImage.model_validate_json(gzip.decompress(entry.gzip_body))
            self._decoded_by_etag[entry.etag] = cached
        return cached

    def _encode_entry(self, image: ProviderImage) -> CacheEntry:
        now = self._context.clock()
        version = hashlib.blake2b(image.body, digest_size=8).hexdigest()
        cached = CachedImage(image=image, version=version, fetched_at=now)
        return create_cache_entry(cached, now + self._ttl)
