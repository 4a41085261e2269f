from echotop.core.provider_http.client import MEBIBYTE, HttpClientFactory, Provider
from echotop.providers.imagery.iem import IEM_HOSTS

RAINFALL_SERVICE_PATH = "/vector/rest/services/hazards/wpc_precip_hazards/MapServer"
CYCLONE_SERVICE_PATH = "/tropical/rest/services/tropical/NHC_tropical_weather_summary/MapServer"
LAYER_QUERY = {"where": "1=1", "outFields": "*", "outSR": "4326", "f": "geojson"}
# The provider's limit of 10,000 reports is about 6 MB.
MAX_STORM_REPORT_BYTES = 16 * MEBIBYTE


class SpcClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self.http = create_http(Provider("SPC"))
        self._base_url = base_url

    async def fetch_outlook(self, file_stem: str) -> bytes:
        path = f"/products/outlook/{file_stem}.lyr.geojson"
        return (await self.http.fetch_response(self._base_url, path, is_poll=True)).body


class MapServiceClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self._http = create_http(Provider("NOAA map services"))
        self._base_url = base_url

    async def fetch_rainfall_layer(self, layer_id: str) -> bytes:
        return await self._fetch_layer(f"{RAINFALL_SERVICE_PATH}/{layer_id}/query")

    async def fetch_cyclone_layer(self, layer_id: str) -> bytes:
        return await self._fetch_layer(f"{CYCLONE_SERVICE_PATH}/{layer_id}/query")

    async def _fetch_layer(self, path: str) -> bytes:
        response = await self._http.fetch_response(self._base_url, path, LAYER_QUERY, is_poll=True)
        return response.body


class StormReportClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        self._http = create_http(Provider("Iowa Mesonet reports", redirect_hosts=IEM_HOSTS))
        self._base_url = base_url

    async def fetch_reports(self) -> bytes:
        path, params = "/geojson/lsr.geojson", {"hours": 24}
        response = await self._http.fetch_response(
            self._base_url, path, params, max_bytes=MAX_STORM_REPORT_BYTES, is_poll=True
        )
        return response.body
