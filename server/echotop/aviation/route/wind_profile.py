"""Interpolates pressure levels to an altitude."""

import cmath
import math
from bisect import bisect_left

import numpy as np

from echotop.aviation.route.schemas import WindHour
from echotop.core.units import METERS_PER_FOOT
from echotop.providers.open_meteo.wind_payloads import FREEZING_LEVEL_VARIABLE, WindPayload

# Heights in the standard atmosphere.
LEVEL_HEIGHTS_FT = {
    1000: 364,
    925: 2500,
    850: 4781,
    800: 6394,
    700: 9882,
    600: 13_801,
    500: 18_289,
    400: 23_574,
    300: 30_065,
    250: 33_999,
    200: 38_662,
    150: 44_647,
}


def select_levels_hpa(altitude_ft: int) -> list[int]:
    """Return the two levels around `altitude_ft`, or the nearest two."""
    levels_hpa, heights_ft = list(LEVEL_HEIGHTS_FT), list(LEVEL_HEIGHTS_FT.values())
    upper_index = bisect_left(heights_ft, altitude_ft, lo=1, hi=len(heights_ft) - 1)
    return levels_hpa[upper_index - 1 : upper_index + 1]


def interpolate_hours(payload: WindPayload, altitude_ft: int) -> list[WindHour]:
    row_indexes = range(len(payload.hourly.time))
    return list(filter(None, (_build_hour(payload, altitude_ft, index) for index in row_indexes)))


def _build_hour(payload: WindPayload, altitude_ft: int, row_index: int) -> WindHour | None:
    columns = payload.hourly
    levels = [
        values
        for level_hpa in select_levels_hpa(altitude_ft)
        # The model extrapolates values for levels below the ground.
        if (values := columns.get_level_values(level_hpa, row_index))
        and values.height_m >= payload.elevation
    ]
    if not levels:
        return None
    altitude_m, heights_m = altitude_ft * METERS_PER_FOOT, [level.height_m for level in levels]
    vectors = [cmath.rect(level.speed_kt, math.radians(level.direction_deg)) for level in levels]
    speed_kt, direction_rad = cmath.polar(np.interp(altitude_m, heights_m, vectors))
    freezing_level_m = columns.get_value(FREEZING_LEVEL_VARIABLE, row_index)
    return WindHour(
        time=columns.time[row_index],
        direction_deg=round(math.degrees(direction_rad)) % 360 or 360,
        speed_kt=round(speed_kt),
        temp_c=round(np.interp(altitude_m, heights_m, [level.temp_c for level in levels])),
        freezing_level_ft=(
            None
            if freezing_level_m is None
            else round(round(freezing_level_m / METERS_PER_FOOT), -2)
        ),
    )
