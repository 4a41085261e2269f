import hashlib
from datetime import timedelta
from typing import NamedTuple

from pydantic import BaseModel

from echotop.core.errors import ProviderError, RateLimitError
from echotop.core.limits.call_budget import CallBudget, CallLimit
from echotop.core.provider_http.client import HttpClientFactory, Provider, ProviderHttpClient
from echotop.core.provider_http.response import ProviderResponse
from echotop.core.settings.open_meteo import FREE_DAILY_QUOTA, OpenMeteoSettings
from echotop.geo.grid import GridPoint
from echotop.providers.open_meteo.air_quality_payloads import INDEX_VARIABLES, AirQualityPayload
from echotop.providers.open_meteo.forecast_payloads import (
    CurrentRow,
    DailyRow,
    ForecastPayload,
    ForecastRows,
    HourlyRow,
    QuarterHourRow,
)
from echotop.providers.open_meteo.geocoding_payloads import GeocodingPayload, GeocodingResult
from echotop.providers.open_meteo.wind_payloads import (
    FREEZING_LEVEL_VARIABLE,
    WindPayload,
    WindResponse,
    list_level_variables,
)

FORECAST_SOURCE = "Open-Meteo"
AIR_QUALITY_SOURCE = "Copernicus CAMS and Open-Meteo"
GEOCODING_SOURCE = "Open-Meteo and GeoNames"
# The provider counts ten variables as one call, so the budget counts variables.
VARIABLES_PER_CALL = 10
VARIABLE_SECTIONS = ("current", "hourly", "daily", "minutely_15")

Params = dict[str, str | int | float]


def count_billed_variables(params: Params) -> int:
    """Return the budget cost of a request that spans at most 14 days."""
    sections = [str(params[name]) for name in VARIABLE_SECTIONS if name in params]
    variable_count = sum(len(section.split(",")) for section in sections)
    location_count = len(str(params["latitude"]).split(","))
    return location_count * max(variable_count, VARIABLES_PER_CALL)


def _join_variable_names(row_type: type[BaseModel]) -> str:
    return ",".join(name for name in row_type.model_fields if name != "time")


FIXED_PARAMS: Params = {
    "current": _join_variable_names(CurrentRow),
    "hourly": _join_variable_names(HourlyRow),
    "daily": _join_variable_names(DailyRow),
    "minutely_15": _join_variable_names(QuarterHourRow),
    "forecast_minutely_15": 12,
    # The precipitation of the tenth day's last hour is in the eleventh day's first row.
    "forecast_days": 11,
    "past_days": 1,
    "wind_speed_unit": "kn",
    "timezone": "auto",
    "timeformat": "unixtime",
}
AIR_QUALITY_PARAMS: Params = {
    "hourly": ",".join(INDEX_VARIABLES),
    "forecast_days": 5,
    "timezone": "auto",
    "timeformat": "unixtime",
}
WIND_PARAMS: Params = {
    "models": "ncep_gfs_seamless",
    # A departure within 24 hours, and the flight.
    "forecast_hours": 40,
    "wind_speed_unit": "kn",
    "timeformat": "unixtime",
}


class Endpoint(NamedTuple):
    http: ProviderHttpClient
    base_url: str
    path: str


class OpenMeteoClient:
    def __init__(
        self, create_http: HttpClientFactory, settings: OpenMeteoSettings, budget: CallBudget
    ) -> None:
        headers = {"X-Api-Key": settings.api_key.get_secret_value()} if settings.api_key else {}
        self._http = create_http(Provider(FORECAST_SOURCE, headers, settings.max_concurrency))
        self._forecast_endpoint = Endpoint(self._http, settings.forecast_url, "/v1/forecast")
        # With its own client, a 429 or a full queue for air quality does not delay forecasts.
        self._air_quality_endpoint = Endpoint(
            create_http(Provider(AIR_QUALITY_SOURCE, headers, settings.max_concurrency)),
            settings.air_quality_url,
            "/v1/air-quality",
        )
        self._settings = settings
        self._budget = budget

    async def fetch_forecast(
        self, point: GridPoint, elevation_m: int | None, client_address: str
    ) -> ForecastRows:
        params = {**FIXED_PARAMS, "latitude": point.lat, "longitude": point.lon}
        if elevation_m is not None:
            params["elevation"] = elevation_m
        response = await self._fetch_within_budget(self._forecast_endpoint, params, client_address)
        try:
            return response.parse_json(ForecastPayload).convert_to_rows()
        except ValueError as error:
            raise ProviderError(f"{FORECAST_SOURCE} sent malformed forecast columns") from error

    async def fetch_air_quality(self, point: GridPoint, client_address: str) -> AirQualityPayload:
        params = {**AIR_QUALITY_PARAMS, "latitude": point.lat, "longitude": point.lon}
        response = await self._fetch_within_budget(
            self._air_quality_endpoint, params, client_address
        )
        return response.parse_json(AirQualityPayload)

    async def fetch_winds_aloft(
        self, points: list[GridPoint], levels_hpa: list[int], client_address: str
    ) -> dict[GridPoint, WindPayload]:
        variables = [name for level_hpa in levels_hpa for name in list_level_variables(level_hpa)]
        params = {
            **WIND_PARAMS,
            "hourly": ",".join([*variables, FREEZING_LEVEL_VARIABLE]),
            "latitude": ",".join(str(point.lat) for point in points),
            "longitude": ",".join(str(point.lon) for point in points),
        }
        response = await self._fetch_within_budget(self._forecast_endpoint, params, client_address)
        body = response.parse_json(WindResponse).root
        payloads = body if isinstance(body, list) else [body]
        if len(payloads) != len(points):
            raise ProviderError(f"{FORECAST_SOURCE} sent {len(payloads)} of {len(points)} points")
        return dict(zip(points, payloads, strict=True))

    async def search_places(
        self, name: str, country_code: str | None, count: int
    ) -> list[GeocodingResult]:
        params: dict[str, str | int] = {"name": name, "count": count}
        if country_code:
            params["countryCode"] = country_code
        if self._settings.api_key:
            params["apikey"] = self._settings.api_key.get_secret_value()
        response = await self._http.fetch_response(
            self._settings.geocoding_url, "/v1/search", params
        )
        return [result for result in response.parse_json(GeocodingPayload).results if result.name]

    async def _fetch_within_budget(
        self, endpoint: Endpoint, params: Params, client_address: str
    ) -> ProviderResponse:
        """Count the request against the daily quota and the share of `client_address`."""
        limits, variable_count = self._list_limits(client_address), count_billed_variables(params)
        endpoint.http.raise_if_busy(endpoint.base_url)
        await self._budget.add_calls(limits, variable_count)
        try:
            return await endpoint.http.fetch_response(endpoint.base_url, endpoint.path, params)
        except ProviderError:
            await self._budget.add_calls(limits, -variable_count)
            raise

    def _list_limits(self, client_address: str) -> list[CallLimit]:
        day, daily_quota = timedelta(days=1), self._settings.daily_quota
        max_count = (daily_quota or FREE_DAILY_QUOTA) * VARIABLES_PER_CALL
        # 4,096 IPv4 addresses share each 20-bit digest, so a stored key identifies none of them.
        key = f"{FORECAST_SOURCE}:{hashlib.sha256(client_address.encode()).hexdigest()[:5]}"
        share_count = int(max_count * self._settings.address_share)
        limits = [CallLimit(key, day, share_count, "OPEN_METEO_ADDRESS_SHARE", RateLimitError)]
        if daily_quota:
            limits.append(CallLimit(FORECAST_SOURCE, day, max_count, "OPEN_METEO_DAILY_QUOTA"))
        return limits
