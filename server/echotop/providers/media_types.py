"""Content-type checks for web servers that send their error pages with status 200."""

from collections.abc import Collection

from echotop.errors import ProviderError
from echotop.providers.http import Payload, ProviderHttpClient, ProviderResponse

JSON_MEDIA_TYPES = ("application/json", "application/ld+json", "application/geo+json")


async def fetch_checked_response(
    http: ProviderHttpClient, path: str, media_types: Collection[str]
) -> ProviderResponse:
    response = await http.fetch_response(path)
    if response.media_type not in media_types:
        raise ProviderError(
            f"Content-Type must be {' or '.join(media_types)}, got {response.media_type!r}"
        )
    return response


async def fetch_checked_json(
    http: ProviderHttpClient, path: str, payload_type: type[Payload]
) -> Payload:
    return http.parse_json(await fetch_checked_response(http, path, JSON_MEDIA_TYPES), payload_type)
