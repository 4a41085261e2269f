from datetime import datetime, timedelta, timezone
from typing import Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, ValidationError

from dev.fake_providers.aviation.winds_aloft import WindParams, build_wind_body
from dev.fake_providers.sample_places import find_nearest_place
from dev.fake_providers.weather_model import DAY, HOUR, WeatherModel
from echotop.core.clock import Clock

Row = dict[str, float]

QUARTER_HOUR = timedelta(minutes=15)
# The first matching prefix of a variable name gives its unit.
UNITS_BY_PREFIX = {
    ("time", "sunrise", "sunset"): "unixtime",
    ("temperature", "dew_point"): "°C",
    ("wind_speed", "wind_gusts"): "kn",
    ("wind_direction",): "°",
    ("precipitation_probability", "cloud_cover"): "%",
    ("precipitation", "rain", "showers"): "mm",
    ("snowfall",): "cm",
    ("pressure",): "hPa",
    ("visibility",): "m",
    ("weather_code",): "wmo code",
}


class ForecastParams(BaseModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    elevation: float | None = None
    current: str
    hourly: str
    daily: str
    minutely_15: str
    forecast_days: int = Field(default=7, le=16)
    past_days: int = 0
    forecast_minutely_15: int
    wind_speed_unit: Literal["kn"]
    timezone: Literal["auto"]
    timeformat: Literal["unixtime"]


def create_forecast_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/api.open-meteo.com")

    @router.get("/v1/forecast")
    async def get_forecast(request: Request) -> JSONResponse:
        query = dict(request.query_params)
        try:
            if "models" in query:
                return JSONResponse(build_wind_body(WindParams.model_validate(query), clock()))
            return JSONResponse(_build_body(ForecastParams.model_validate(query), clock()))
        except ValidationError:
            return JSONResponse({"error": True, "reason": "Parameter out of range"}, 400)
        except KeyError as error:
            return JSONResponse({"error": True, "reason": f"Unknown variable {error}"}, 400)

    return router


def _build_body(params: ForecastParams, now: datetime) -> dict[str, object]:
    place = find_nearest_place(params.latitude, params.longitude)
    # Like the provider, apply the current offset to the whole range, also across a DST change.
    utc_offset = now.astimezone(ZoneInfo(place.timezone)).utcoffset() or timedelta()
    local_now = now.astimezone(timezone(utc_offset))
    current_hour = local_now.replace(minute=0, second=0, microsecond=0)
    current_quarter = current_hour + QUARTER_HOUR * (local_now.minute // 15)
    midnight = current_hour.replace(hour=0) - DAY * params.past_days
    model = WeatherModel(place.get_scenario(now), params.latitude, params.longitude, current_hour)

    day_count = params.past_days + params.forecast_days
    hours = [model.compute_variables(midnight + HOUR * index) for index in range(day_count * 24)]
    days = [
        _summarize_day(model, midnight + DAY * index, hours[index * 24 : (index + 1) * 24])
        for index in range(day_count)
    ]
    quarters = [
        _build_quarter_hour(model, current_quarter + QUARTER_HOUR * index)
        for index in range(params.forecast_minutely_15)
    ]
    current = model.compute_variables(current_quarter)
    current_units = _get_units(params.current)
    return {
        "latitude": params.latitude,
        "longitude": params.longitude,
        "utc_offset_seconds": int(utc_offset.total_seconds()),
        "timezone": place.timezone,
        "elevation": place.elevation if params.elevation is None else params.elevation,
        "current_units": current_units,
        "current": {name: current[name] for name in current_units},
        **_build_section("hourly", params.hourly, hours),
        **_build_section("daily", params.daily, days),
        **_build_section("minutely_15", params.minutely_15, quarters),
    }


def _build_section(section: str, variables: str, rows: list[Row]) -> dict[str, object]:
    units = _get_units(variables)
    columns = {name: [row[name] for row in rows] for name in units}
    return {f"{section}_units": units, section: columns}


def _get_units(variables: str) -> dict[str, str]:
    return {
        name: next((unit for key, unit in UNITS_BY_PREFIX.items() if name.startswith(key)), "")
        for name in ["time", *variables.split(",")]
    }


def _summarize_day(model: WeatherModel, midnight: datetime, hours: list[Row]) -> Row:
    sunrise, sunset = model.compute_sun_times(midnight)
    return {
        "time": int(midnight.timestamp()),
        "temperature_2m_max": max(hour["temperature_2m"] for hour in hours),
        "temperature_2m_min": min(hour["temperature_2m"] for hour in hours),
        "precipitation_sum": round(sum(hour["precipitation"] for hour in hours), 1),
        "snowfall_sum": round(sum(hour["snowfall"] for hour in hours), 2),
        "precipitation_probability_max": max(hour["precipitation_probability"] for hour in hours),
        "uv_index_max": max(hour["uv_index"] for hour in hours),
        "sunrise": int(sunrise.timestamp()),
        "sunset": int(sunset.timestamp()),
    }


def _build_quarter_hour(model: WeatherModel, end_time: datetime) -> Row:
    hourly_amount_mm, _ = model.get_precipitation(
        (end_time - QUARTER_HOUR - model.current_hour) // HOUR
    )
    return {"time": int(end_time.timestamp()), "precipitation": round(hourly_amount_mm / 4, 1)}
