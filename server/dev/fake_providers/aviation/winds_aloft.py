"""Open-Meteo's pressure levels: a standard atmosphere with a wind that veers with height."""

import math
import re
from datetime import datetime, timedelta
from typing import Literal

from pydantic import BaseModel

from dev.fake_providers.sample_places import find_nearest_place

LEVEL_VARIABLE_PATTERN = re.compile(r"(\w+)_(\d+)hPa")
SEA_LEVEL_TEMP_C = 22
LAPSE_RATE_C_PER_M = 0.0065
TROPOPAUSE_TEMP_C = -56.5


class WindParams(BaseModel):
    latitude: str
    longitude: str
    hourly: str
    forecast_hours: int
    models: Literal["ncep_gfs_seamless"]
    wind_speed_unit: Literal["kn"]
    timeformat: Literal["unixtime"]


def build_wind_body(params: WindParams, now: datetime) -> object:
    """Raise KeyError for an unknown variable."""
    coordinates = zip(params.latitude.split(","), params.longitude.split(","), strict=True)
    start = now.replace(minute=0, second=0, microsecond=0)
    hours = range(params.forecast_hours)
    hourly = {
        "time": [int((start + timedelta(hours=hour)).timestamp()) for hour in hours],
        **{
            name: [round(_compute_variable(name, hour), 1) for hour in hours]
            for name in params.hourly.split(",")
        },
    }
    locations = [
        {"elevation": find_nearest_place(float(lat), float(lon)).elevation, "hourly": hourly}
        for lat, lon in coordinates
    ]
    return locations if len(locations) > 1 else locations[0]


def _compute_variable(name: str, hour: int) -> float:
    sea_level_temp_c = SEA_LEVEL_TEMP_C - hour / 6
    if name == "freezing_level_height":
        return sea_level_temp_c / LAPSE_RATE_C_PER_M
    match = LEVEL_VARIABLE_PATTERN.fullmatch(name)
    if match is None:
        raise KeyError(name)
    height_m = 44_331 * (1 - math.pow(int(match[2]) / 1013.25, 0.190263))
    return {
        "geopotential_height": height_m,
        "temperature": max(TROPOPAUSE_TEMP_C, sea_level_temp_c - height_m * LAPSE_RATE_C_PER_M),
        "wind_speed": 17 + height_m * 0.006,
        "wind_direction": (228 + min(30, height_m / 200) + 2 * hour) % 360,
    }[match[1]]
