import asyncio
from dataclasses import replace

from pydantic import BaseModel
from shapely.geometry.base import BaseGeometry

from echotop.alerts.geometry import parse_area
from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.providers.http import ProviderHttpClient
from echotop.providers.nws_endpoint import NWS_SOURCE, create_nws_endpoint

# A single bay has 780 KB, and Alaskan zones have far longer coastlines.
MAX_ZONE_BYTES = 32 * 1024 * 1024


class ZonePayload(BaseModel):
    geometry: object


class NwsZonesClient:
    def __init__(self, context: AppContext) -> None:
        endpoint = replace(create_nws_endpoint(context), max_response_bytes=MAX_ZONE_BYTES)
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_zone_area(self, zone_id: str) -> BaseGeometry:
        payload = await self._http.fetch_json(f"/zones/{zone_id}", ZonePayload)
        area = await asyncio.to_thread(parse_area, payload.geometry)
        if area is None:
            raise ProviderError(f"{NWS_SOURCE} sent a zone without a polygon")
        return area
