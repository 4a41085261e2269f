"""GeoServer WMS, which NCEP and nowCOAST both run."""

from datetime import datetime
from xml.etree import ElementTree

from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient, QueryParams
from echotop.providers.imagery.client import convert_time_list_errors, validate_png
from echotop.tiles import TILE_SIZE, TileIndex


class WmsClient:
    """A `layer_name` has the form `<workspace>:<layer>`."""

    def __init__(self, context: AppContext, endpoint: ProviderEndpoint, service_path: str) -> None:
        self._provider_name = endpoint.name
        self._service_path = service_path
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_times(self, layer_name: str) -> list[datetime]:
        body = await self._fetch_body(layer_name, {"request": "GetCapabilities"})
        with convert_time_list_errors(self._provider_name):
            return _parse_times(body, layer_name)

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
        return validate_png(self._provider_name, await self._fetch_body(layer_name, params))

    async def _fetch_body(self, layer_name: str, params: QueryParams) -> bytes:
        path = f"/{layer_name.partition(':')[0]}/{self._service_path}"
        all_params = {"service": "WMS", "version": "1.3.0", **params}
        return (await self._http.fetch_response(path, all_params)).body


def _remove_workspace(layer_name: str) -> str:
    return layer_name.partition(":")[2]


def _parse_times(capabilities: bytes, layer_name: str) -> list[datetime]:
    for layer in ElementTree.fromstring(capabilities).iterfind(".//{*}Layer"):
        times = layer.findtext("{*}Dimension[@name='time']")
        if times and layer.findtext("{*}Name") in (layer_name, _remove_workspace(layer_name)):
            return sorted(datetime.fromisoformat(time.strip()) for time in times.split(","))
    raise ValueError(f"layer {layer_name} has no time dimension")
