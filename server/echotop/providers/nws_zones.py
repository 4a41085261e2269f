import asyncio
from dataclasses import replace
from http import HTTPStatus

from pydantic import BaseModel
from shapely.geometry.base import BaseGeometry

from echotop.alerts.geometry import parse_area
from echotop.context import AppContext
from echotop.providers.http import ProviderHttpClient, ProviderStatusError
from echotop.providers.nws_endpoint import create_nws_endpoint

# A single bay has 780 KB, and Alaskan zones have far longer coastlines.
MAX_ZONE_BYTES = 32 * 1024 * 1024


class ZonePayload(BaseModel):
    geometry: object


class NwsZonesClient:
    def __init__(self, context: AppContext) -> None:
        endpoint = replace(create_nws_endpoint(context), max_response_bytes=MAX_ZONE_BYTES)
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_zone_area(self, zone_id: str) -> BaseGeometry | None:
        """Return None if the provider has no polygon for `zone_id`."""
        try:
            payload = await self._http.fetch_json(f"/zones/{zone_id}", ZonePayload)
        except ProviderStatusError as error:
            if error.provider_status_code == HTTPStatus.NOT_FOUND:
                return None
            raise
        return await asyncio.to_thread(parse_area, payload.geometry)
