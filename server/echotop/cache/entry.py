import gzip
import hashlib
from dataclasses import dataclass
from datetime import datetime

from pydantic import BaseModel


@dataclass(frozen=True, slots=True)
class CacheEntry:
    """A response body that is serialized and compressed once, then sent many times."""

    gzip_body: bytes
    etag: str
    expires_at: datetime


def create_cache_entry(body: BaseModel, expires_at: datetime) -> CacheEntry:
    json_body = body.model_dump_json().encode()
    digest = hashlib.blake2b(json_body, digest_size=12).hexdigest()
    # The ETag is weak because the gzip and identity encodings share it.
    return CacheEntry(gzip.compress(json_body, compresslevel=4), f'W/"{digest}"', expires_at)
