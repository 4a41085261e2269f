import gzip
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from pydantic import BaseModel

Model = TypeVar("Model", bound=BaseModel)


@dataclass(frozen=True, slots=True)
class CacheEntry:
    """A model as compressed JSON, which takes a small fraction of the model's memory."""

    gzip_body: bytes
    expires_at: datetime

    def decode_model(self, model_type: type[Model]) -> Model:
        return model_type.model_validate_json(gzip.decompress(self.gzip_body))


def encode_model(model: BaseModel, expires_at: datetime) -> CacheEntry:
    return CacheEntry(gzip.compress(model.model_dump_json().encode(), compresslevel=1), expires_at)
