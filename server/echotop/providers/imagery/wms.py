"""GeoServer WMS, which NCEP and nowCOAST both run."""

from dataclasses import dataclass
from datetime import datetime
from xml.etree import ElementTree

from echotop.core.provider_http.client import ProviderHttpClient, QueryParams
from echotop.core.provider_http.response import ProviderResponse
from echotop.geo.tiles import TILE_SIZE, TileIndex
from echotop.providers.imagery.client import convert_time_list_errors, validate_png


@dataclass
class WmsClient:
    """A `layer_name` has the form `<workspace>:<layer>`."""

    http: ProviderHttpClient
    base_url: str
    service_path: str

    async def fetch_times(self, layer_name: str) -> list[datetime]:
        response = await self._send_request(layer_name, {"request": "GetCapabilities"})
        with convert_time_list_errors(self.http.provider.name):
            return _parse_times(response.body, layer_name)

    async def fetch_tile(self, layer_name: str, time: datetime, tile: TileIndex) -> bytes:
        params: QueryParams = {
            "request": "GetMap",
            "layers": _remove_workspace(layer_name),
            "styles": "",
            "crs": "EPSG:3857",
            "bbox": ",".join(f"{value:.2f}" for value in tile.compute_extent_m()),
            "width": TILE_SIZE,
            "height": TILE_SIZE,
            "format": "image/png",
            "transparent": "true",
            "time": time.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        }
        return validate_png(await self._send_request(layer_name, params))

    async def _send_request(self, layer_name: str, params: QueryParams) -> ProviderResponse:
        path = f"/{layer_name.partition(':')[0]}/{self.service_path}"
        all_params = {"service": "WMS", "version": "1.3.0", **params}
        return await self.http.fetch_response(self.base_url, path, all_params)


def _remove_workspace(layer_name: str) -> str:
    return layer_name.partition(":")[2]


def _parse_times(capabilities: bytes, layer_name: str) -> list[datetime]:
    for layer in ElementTree.fromstring(capabilities).iterfind(".//{*}Layer"):
        times = layer.findtext("{*}Dimension[@name='time']")
        if times and layer.findtext("{*}Name") in (layer_name, _remove_workspace(layer_name)):
            return sorted(datetime.fromisoformat(time.strip()) for time in times.split(","))
    raise ValueError(f"layer {layer_name} has no time dimension")
