from pydantic import BaseModel

from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.grid import GridPoint
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient
from echotop.providers.open_meteo_payloads import (
    CurrentRow,
    DailyRow,
    ForecastPayload,
    ForecastRows,
    HourlyRow,
    QuarterHourRow,
)

FORECAST_SOURCE = "Open-Meteo"


def _join_variable_names(row_type: type[BaseModel]) -> str:
    return ",".join(name for name in row_type.model_fields if name != "time")


FIXED_PARAMS: dict[str, str | int | float] = {
    "current": _join_variable_names(CurrentRow),
    "hourly": _join_variable_names(HourlyRow),
    "daily": _join_variable_names(DailyRow),
    "minutely_15": _join_variable_names(QuarterHourRow),
    "forecast_minutely_15": 12,
    # The precipitation of the tenth day's last hour is in the eleventh day's first row.
    "forecast_days": 11,
    "wind_speed_unit": "kn",
    "timezone": "auto",
    "timeformat": "unixtime",
}


class OpenMeteoForecastClient:
    def __init__(self, context: AppContext) -> None:
        settings = context.settings.open_meteo
        endpoint = ProviderEndpoint(
            name=FORECAST_SOURCE,
            base_url=settings.forecast_url,
            headers={"X-Api-Key": settings.api_key.get_secret_value()} if settings.api_key else {},
            max_concurrency=settings.max_concurrency,
        )
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_forecast(self, point: GridPoint, elevation_m: int | None) -> ForecastRows:
        params = {**FIXED_PARAMS, "latitude": point.lat, "longitude": point.lon}
        if elevation_m is not None:
            params["elevation"] = elevation_m
        payload = await self._http.fetch_json("/v1/forecast", ForecastPayload, params)
        try:
            return payload.convert_to_rows()
        except ValueError as error:
            raise ProviderError(f"{FORECAST_SOURCE} sent malformed forecast columns") from error
