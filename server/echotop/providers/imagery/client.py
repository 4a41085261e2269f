from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from io import BytesIO
from typing import Protocol
from xml.etree.ElementTree import ParseError

from PIL import Image

from echotop.core.errors import ProviderError
from echotop.core.provider_http.response import ProviderResponse
from echotop.geo.tiles import TileIndex


class ImageryClient(Protocol):
    async def fetch_times(self, layer_name: str) -> list[datetime]:
        """Return the times that have imagery, in ascending order."""

    async def fetch_tile(self, layer_name: str, time: datetime, tile: TileIndex) -> bytes:
        """Return a valid PNG image."""


def validate_png(response: ProviderResponse) -> bytes:
    """Return the body. Providers also send XML exceptions and error pages with HTTP 200."""
    try:
        Image.open(BytesIO(response.body), formats=["PNG"]).verify()
    except (OSError, SyntaxError, Image.DecompressionBombError) as error:
        raise ProviderError(f"{response.provider_name} sent an invalid PNG tile") from error
    return response.body


@contextmanager
def convert_time_list_errors(provider_name: str) -> Iterator[None]:
    try:
        yield
    except (ParseError, ValueError) as error:
        raise ProviderError(f"{provider_name} sent an unusable time list: {error}") from error
