from http import HTTPStatus

from pydantic import AwareDatetime, BaseModel, Field, OnErrorOmit

from echotop.core.provider_http.client import MEBIBYTE, HttpClientFactory, Provider
from echotop.core.provider_http.response import ProviderResponse, ProviderStatusError
from echotop.providers.nws.point_payloads import NwsPoint, PointPayload, parse_zone_id
from echotop.providers.nws.radar_payloads import RadarStation, RadarStationListPayload

NWS_SOURCE = "National Weather Service"
# A list of 400 alerts has 1.6 MB, and a severe weather outbreak multiplies that.
MAX_ALERT_LIST_BYTES = 64 * MEBIBYTE
# A single bay has 780 KB, and Alaskan zones have far longer coastlines.
MAX_ZONE_BYTES = 32 * MEBIBYTE
# Over 10,000 zones of about 2 KB each, without geometry.
MAX_ZONE_LIST_BYTES = 64 * MEBIBYTE
GEOJSON_MEDIA_TYPE = "application/geo+json"
JSON_LD_MEDIA_TYPE = "application/ld+json"
PROBLEM_MEDIA_TYPE = "application/problem+json"


class ZonePayload(BaseModel):
    geometry: object


class ZoneReference(BaseModel):
    url: str = Field(alias="id")


class ZoneListPayload(BaseModel):
    features: list[OnErrorOmit[ZoneReference]]


class TextProductPayload(BaseModel):
    issued_at: AwareDatetime | None = Field(default=None, alias="issuanceTime")
    text: str | None = Field(default=None, alias="productText")


class ProductReference(BaseModel):
    # The pattern keeps the ID safe in a path.
    id: str = Field(pattern=r"^[\w-]+$")
    issued_at: AwareDatetime = Field(alias="issuanceTime")


class ProductListPayload(BaseModel):
    references: list[ProductReference] = Field(alias="@graph")


class NwsClient:
    def __init__(self, create_http: HttpClientFactory, base_url: str) -> None:
        # The provider's rate limit clears within seconds, and a pause delays new warnings.
        provider = Provider(NWS_SOURCE, {"Accept": GEOJSON_MEDIA_TYPE}, default_pause_seconds=5)
        self._http = create_http(provider)
        self._base_url = base_url

    async def fetch_alert_list(self) -> bytes:
        path, params = "/alerts/active", {"status": "actual"}
        response = await self._http.fetch_response(
            self._base_url, path, params, max_bytes=MAX_ALERT_LIST_BYTES, is_poll=True
        )
        return response.body

    async def fetch_point(self, lat: float, lon: float) -> NwsPoint | None:
        """Return None for a point outside the provider's coverage."""
        # The provider redirects more than 4 decimals to the form without trailing zeros.
        response = await self._fetch_optional(f"/points/{round(lat, 4):z.7g},{round(lon, 4):z.7g}")
        return response.parse_json(PointPayload).properties.convert_to_point() if response else None

    async def fetch_zone_ids(self) -> list[str]:
        response = await self._http.fetch_response(
            self._base_url, "/zones", max_bytes=MAX_ZONE_LIST_BYTES, is_poll=True
        )
        references = response.parse_json(ZoneListPayload).features
        return [zone_id for reference in references if (zone_id := parse_zone_id(reference.url))]

    async def fetch_zone_geometry(self, zone_id: str) -> object:
        """Return GeoJSON, or None if the provider has no geometry for `zone_id`."""
        response = await self._fetch_optional(f"/zones/{zone_id}", max_bytes=MAX_ZONE_BYTES)
        return response.parse_json(ZonePayload).geometry if response else None

    async def fetch_latest_product(self, type_code: str, location_code: str) -> TextProductPayload:
        """`text` is None if nothing was issued within the provider's 7-day retention."""
        path = f"/products/types/{type_code}/locations/{location_code}/latest"
        if response := await self._fetch_optional(path, JSON_LD_MEDIA_TYPE):
            return response.require_media_type().parse_json(TextProductPayload)
        return TextProductPayload()

    async def fetch_product_list(
        self, type_code: str, location_code: str, max_count: int
    ) -> list[ProductReference]:
        params = {"type": type_code, "location": location_code, "limit": str(max_count)}
        response = await self._http.fetch_response(
            self._base_url, "/products", params, headers={"Accept": JSON_LD_MEDIA_TYPE}
        )
        return response.parse_json(ProductListPayload).references

    async def fetch_product(self, product_id: str) -> TextProductPayload:
        response = await self._http.fetch_response(
            self._base_url, f"/products/{product_id}", headers={"Accept": JSON_LD_MEDIA_TYPE}
        )
        return response.parse_json(TextProductPayload)

    async def fetch_radar_stations(self) -> list[RadarStation]:
        params = {"stationType": "WSR-88D"}
        response = await self._http.fetch_response(self._base_url, "/radar/stations", params)
        return response.parse_json(RadarStationListPayload).features

    async def _fetch_optional(
        self, path: str, media_type: str = GEOJSON_MEDIA_TYPE, max_bytes: int = MEBIBYTE // 2
    ) -> ProviderResponse | None:
        """Return None for the API's own 404. Any other 404 is a failure of its CDN or a proxy."""
        try:
            return await self._http.fetch_response(
                self._base_url, path, headers={"Accept": media_type}, max_bytes=max_bytes
            )
        except ProviderStatusError as error:
            is_not_found = error.response.status_code == HTTPStatus.NOT_FOUND
            if is_not_found and error.response.media_type == PROBLEM_MEDIA_TYPE:
                return None
            raise
