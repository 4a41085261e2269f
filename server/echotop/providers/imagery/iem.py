from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import AwareDatetime, BaseModel

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import ProviderHttpClient
from echotop.geo.tiles import TileIndex
from echotop.providers.imagery.client import validate_png

# The first host redirects `/json/` and `/c/` to the second.
IEM_HOSTS = ("mesonet.agron.iastate.edu", "iem.weather.im")
HISTORY = timedelta(hours=2)
# IEM caches a list for an hour when `end` is in the past.
END_MARGIN = timedelta(minutes=10)


class Scan(BaseModel):
    ts: AwareDatetime


class ScanList(BaseModel):
    scans: list[Scan]


@dataclass
class IemClient:
    """A `layer_name` has the form `<radar>-<product>`."""

    http: ProviderHttpClient
    base_url: str
    clock: Clock

    async def fetch_times(self, layer_name: str) -> list[datetime]:
        radar, product = layer_name.split("-")
        now = self.clock()
        params = {
            "operation": "list",
            "radar": radar,
            "product": product,
            "start": f"{now - HISTORY:%Y-%m-%dT%H:%MZ}",
            "end": f"{now + END_MARGIN:%Y-%m-%dT%H:%MZ}",
        }
        response = await self.http.fetch_response(self.base_url, "/json/radar.py", params)
        return sorted(scan.ts for scan in response.parse_json(ScanList).scans)

    async def fetch_tile(self, layer_name: str, time: datetime, tile: TileIndex) -> bytes:
        frame_path = f"/c/tile.py/1.0.0/ridge::{layer_name}-{time:%Y%m%d%H%M}"
        response = await self.http.fetch_response(
            self.base_url, f"{frame_path}/{tile.z}/{tile.x}/{tile.y}.png"
        )
        if "X-IEM-Error" in response.headers:
            raise ProviderError(f"{self.http.provider.name} sent its error image")
        return validate_png(response)
