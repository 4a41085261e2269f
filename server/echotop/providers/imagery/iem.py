"""The radar mosaic of the Iowa Environmental Mesonet."""

from datetime import datetime, timedelta

from pydantic import AwareDatetime, BaseModel

from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient
from echotop.providers.imagery.client import validate_png
from echotop.tiles import TileIndex

HISTORY = timedelta(hours=2)
# IEM caches a list for an hour when `end` is in the past.
END_MARGIN = timedelta(minutes=10)


class Scan(BaseModel):
    ts: AwareDatetime


class ScanList(BaseModel):
    scans: list[Scan]


class IemClient:
    """A `layer_name` has the form `<radar>-<product>`."""

    def __init__(self, context: AppContext, endpoint: ProviderEndpoint) -> None:
        self._provider_name = endpoint.name
        self._clock = context.clock
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_times(self, layer_name: str) -> list[datetime]:
        radar, product = layer_name.split("-")
        now = self._clock()
        params = {
            "operation": "list",
            "radar": radar,
            "product": product,
            "start": f"{now - HISTORY:%Y-%m-%dT%H:%MZ}",
            "end": f"{now + END_MARGIN:%Y-%m-%dT%H:%MZ}",
        }
        scan_list = await self._http.fetch_json("/json/radar.py", ScanList, params)
        return sorted(scan.ts for scan in scan_list.scans)

    async def fetch_tile(self, layer_name: str, time: datetime, tile: TileIndex) -> bytes:
        frame_path = f"/c/tile.py/1.0.0/ridge::{layer_name}-{time:%Y%m%d%H%M}"
        response = await self._http.fetch_response(f"{frame_path}/{tile.z}/{tile.x}/{tile.y}.png")
        if "X-IEM-Error" in response.headers:
            raise ProviderError(f"{self._provider_name} sent its error image")
        return validate_png(self._provider_name, response.body)
