"""NOAA's Multi-Radar Multi-Sensor (MRMS) mosaics, from their public S3 bucket."""

import re
from datetime import UTC, datetime
from typing import NamedTuple

from echotop.core.provider_http.client import MEBIBYTE, HttpClientFactory, Provider
from echotop.providers.imagery.client import convert_time_list_errors
from echotop.providers.s3_listing import parse_listing_keys

SOURCE_NAME = "NOAA MRMS"
MAX_FILE_BYTES = 16 * MEBIBYTE
KEY_TIME_PATTERN = re.compile(r"_(\d{8}-\d{6})\.grib2\.gz$")


class MrmsProduct(NamedTuple):
    name: str
    # The GRIB2 discipline, parameter category and parameter number.
    parameter: tuple[int, int, int]


PRECIP_RATE = MrmsProduct("PrecipRate_00.00", (209, 6, 1))
PRECIP_FLAG = MrmsProduct("PrecipFlag_00.00", (209, 6, 0))
SNOW_FLAG = 3


def build_key(domain: str, product: MrmsProduct, time: datetime) -> str:
    file_name = f"MRMS_{product.name}_{time:%Y%m%d-%H%M%S}.grib2.gz"
    return f"{domain.upper()}/{product.name}/{time:%Y%m%d}/{file_name}"


class MrmsClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self._http = create_http(Provider(SOURCE_NAME))
        self._base_url = base_url

    async def list_times(
        self, domain: str, product: MrmsProduct, after: datetime
    ) -> list[datetime]:
        """Return the file times in ascending order."""
        # Keys sort by time, so a prefix without the date also lists across 00:00 UTC.
        params = {
            "list-type": "2",
            "prefix": f"{domain.upper()}/{product.name}/",
            "start-after": build_key(domain, product, after),
        }
        response = await self._http.fetch_response(self._base_url, "/", params, is_poll=True)
        with convert_time_list_errors(SOURCE_NAME):
            return _parse_listing(response.body)

    async def fetch_file(self, domain: str, product: MrmsProduct, time: datetime) -> bytes:
        path = f"/{build_key(domain, product, time)}"
        response = await self._http.fetch_response(
            self._base_url, path, max_bytes=MAX_FILE_BYTES, is_poll=True
        )
        return response.body


def _parse_listing(body: bytes) -> list[datetime]:
    matches = (KEY_TIME_PATTERN.search(key) for key in parse_listing_keys(body, SOURCE_NAME))
    return sorted(
        datetime.strptime(match[1], "%Y%m%d-%H%M%S").replace(tzinfo=UTC)
        for match in matches
        if match
    )
