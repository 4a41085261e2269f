import gzip
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from cachetools import LRUCache
from pydantic import BaseModel

Model = TypeVar("Model", bound=BaseModel)

MAX_DECODED_MODEL_COUNT = 32


@dataclass(frozen=True, slots=True)
class CacheEntry:
    """A model as compressed JSON, which takes a small fraction of the model's memory."""

    gzip_body: bytes
    expires_at: datetime


class EntryCodec:
    """Memoizes the recently used models. Requests share them, so they must not be mutated."""

    def __init__(self) -> None:
        self._models: LRUCache[CacheEntry, BaseModel] = LRUCache(MAX_DECODED_MODEL_COUNT)

    def encode_model(self, model: BaseModel, expires_at: datetime) -> CacheEntry:
        gzip_body = gzip.compress(model.model_dump_json().encode(), compresslevel=1)
        entry = CacheEntry(gzip_body, expires_at)
        self._models[entry] = model
        return entry

    def decode_entry(self, entry: CacheEntry, model_type: type[Model]) -> Model:
        model = self._models.get(entry)
        if not isinstance(model, model_type):
            model = model_type.model_validate_json(gzip.decompress(entry.gzip_body))
            self._models[entry] = model
        return model
