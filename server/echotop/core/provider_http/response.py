from collections.abc import Collection
from dataclasses import dataclass
from typing import Self, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from echotop.core.errors import ProviderError

Payload = TypeVar("Payload", bound=BaseModel)

JSON_MEDIA_TYPES = ("application/json", "application/ld+json", "application/geo+json")


@dataclass(frozen=True)
class ProviderResponse:
    provider_name: str
    status_code: int
    headers: httpx.Headers
    # Empty unless `status_code` is 2xx.
    body: bytes = b""

    @property
    def media_type(self) -> str:
        content_type: str = self.headers.get("Content-Type", "")
        return content_type.partition(";")[0].strip().lower()

    def require_media_type(self, media_types: Collection[str] = JSON_MEDIA_TYPES) -> Self:
        """Reject an error page that has status 200."""
        if self.media_type not in media_types:
            raise ProviderError(
                f"Content-Type from {self.provider_name} must be {' or '.join(media_types)}, "
                f"got {self.media_type!r}"
            )
        return self

    def parse_json(self, payload_type: type[Payload]) -> Payload:
        try:
            return payload_type.model_validate_json(self.body)
        except ValidationError as error:
            message = f"{self.provider_name} sent a body that is not a {payload_type.__name__}"
            raise ProviderError(message) from error


class ProviderStatusError(ProviderError):
    def __init__(self, response: ProviderResponse) -> None:
        super().__init__(f"{response.provider_name} returned status {response.status_code}")
        self.response = response
