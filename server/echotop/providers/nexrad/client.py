"""The public bucket of NEXRAD Level III files, with keys such as `TLX_N0B_2026_06_22_08_06_23`."""

from contextlib import suppress
from datetime import UTC, datetime
from typing import NamedTuple

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import MEBIBYTE, HttpClientFactory, Provider
from echotop.providers.s3_listing import parse_listing_keys

NEXRAD_SOURCE = "NOAA NEXRAD"
KEY_TIME_FORMAT = "%Y_%m_%d_%H_%M_%S"
# The largest sweep has 1.3 MB without compression.
MAX_FILE_BYTES = 2 * MEBIBYTE


class FileSeries(NamedTuple):
    site_id: str
    # The AWIPS product ID, such as N0B.
    file_id: str

    @property
    def key_prefix(self) -> str:
        return f"{self.site_id[1:]}_{self.file_id}_"

    def format_key(self, time: datetime) -> str:
        return f"{self.key_prefix}{time:{KEY_TIME_FORMAT}}"


class NexradClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self._http = create_http(Provider(NEXRAD_SOURCE, max_concurrency=24))
        self._base_url = base_url

    async def fetch_times(
        self, series: FileSeries, start: datetime, end: datetime
    ) -> list[datetime]:
        """Return the file times after `start`, ascending. `end` is less than a day later."""
        times: set[datetime] = set()
        for day in sorted({start.date(), end.date()}):
            params = {
                "list-type": "2",
                "prefix": f"{series.key_prefix}{day:%Y_%m_%d_}",
                "start-after": series.format_key(start),
            }
            response = await self._http.fetch_response(self._base_url, "/", params)
            times.update(_parse_listing(response.body, series))
        return sorted(times)

    async def fetch_file(self, series: FileSeries, time: datetime) -> bytes:
        path = f"/{series.format_key(time)}"
        response = await self._http.fetch_response(self._base_url, path, max_bytes=MAX_FILE_BYTES)
        return response.body


def _parse_listing(body: bytes, series: FileSeries) -> list[datetime]:
    keys = parse_listing_keys(body, NEXRAD_SOURCE)
    key_format, times = series.key_prefix + KEY_TIME_FORMAT, []
    for key in keys:
        with suppress(ValueError):
            times.append(datetime.strptime(key, key_format).replace(tzinfo=UTC))
    if keys and not times:
        raise ProviderError(f"None of {len(keys)} keys from {NEXRAD_SOURCE} contains a time")
    return times
