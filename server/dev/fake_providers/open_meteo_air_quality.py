import math
from datetime import datetime, timedelta, timezone
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.fake_providers.sample_places import find_nearest_place
from dev.fake_providers.weather_model import HOUR
from echotop.core.clock import Clock

# Mean US index of PM2.5.
PARTICLE_INDICES = {"Mumbai": 165, "Los Angeles": 72, "São Paulo": 64, "London": 55, "Harbor": 14}
DEFAULT_PARTICLE_INDEX = 32
EUROPEAN_TO_US_RATIO = 0.6


class AirQualityParams(BaseModel):
    latitude: float
    longitude: float
    hourly: str
    forecast_days: int = 5
    timezone: Literal["auto"]
    timeformat: Literal["unixtime"]


def create_air_quality_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/air-quality-api.open-meteo.com")

    @router.get("/v1/air-quality")
    async def get_air_quality(params: Annotated[AirQualityParams, Query()]) -> JSONResponse:
        if abs(params.latitude) > 90 or abs(params.longitude) > 180 or params.forecast_days > 7:
            return JSONResponse({"error": True, "reason": "Parameter out of range"}, 400)
        try:
            return JSONResponse(_build_body(params, clock()))
        except KeyError as error:
            return JSONResponse({"error": True, "reason": f"Unknown variable {error}"}, 400)

    return router


def _build_body(params: AirQualityParams, now: datetime) -> dict[str, object]:
    place = find_nearest_place(params.latitude, params.longitude)
    utc_offset = now.astimezone(ZoneInfo(place.timezone)).utcoffset() or timedelta()
    local_now = now.astimezone(timezone(utc_offset))
    midnight = local_now.replace(hour=0, minute=0, second=0, microsecond=0)
    particle_index = PARTICLE_INDICES.get(place.name, DEFAULT_PARTICLE_INDEX)
    rows = [
        _compute_row(midnight + HOUR * hour_index, particle_index)
        for hour_index in range(params.forecast_days * 24)
    ]
    names = ["time", *params.hourly.split(",")]
    return {
        "latitude": params.latitude,
        "longitude": params.longitude,
        "utc_offset_seconds": int(utc_offset.total_seconds()),
        "timezone": place.timezone,
        "hourly": {name: [row[name] for row in rows] for name in names},
    }


def _compute_row(local_time: datetime, particle_index: int) -> dict[str, int]:
    # Ozone peaks in the afternoon, when mixing dilutes the other pollutants.
    afternoon_factor = math.cos((local_time.hour - 15) * math.pi / 12)
    multi_day_factor = 1 + 0.15 * math.sin(local_time.timestamp() / 100_000)
    pm2_5_index = particle_index * multi_day_factor * (1 - 0.1 * afternoon_factor)
    components = {
        "pm2_5": pm2_5_index,
        "pm10": pm2_5_index * 0.4,
        "ozone": 28 + 14 * afternoon_factor,
        "nitrogen_dioxide": 8 - 4 * afternoon_factor,
        "sulphur_dioxide": 1,
    }
    row = {"time": int(local_time.timestamp()), "us_aqi_carbon_monoxide": 2}
    for scale, ratio in (("us", 1), ("european", EUROPEAN_TO_US_RATIO)):
        row[f"{scale}_aqi"] = round(max(components.values()) * ratio)
        row |= {f"{scale}_aqi_{name}": round(value * ratio) for name, value in components.items()}
    return row
