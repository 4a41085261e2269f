"""Classification and daily aggregation of WMO weather codes."""

from collections.abc import Sequence
from statistics import fmean

from echotop.forecast.schemas import HourlyPoint, PrecipType

OVERCAST_CODE = 3
FOG_CODES = (45, 48)
DRY_CODES = (0, 1, 2, OVERCAST_CODE, *FOG_CODES)
# Each tuple is in ascending order of intensity.
RAIN_CODES = (51, 53, 55, 80, 61, 81, 63, 82, 65)
SNOW_CODES = (77, 85, 71, 73, 86, 75)
FREEZING_CODES = (56, 57, 66, 67)
THUNDERSTORM_CODES = (95, 96, 97, 99)
PRECIPITATION_CODES = RAIN_CODES + SNOW_CODES + FREEZING_CODES + THUNDERSTORM_CODES

SNOWFALL_CM_PER_WATER_MM = 0.7
MIXED_MIN_MM = 0.1
WET_DAY_MIN_HOUR_COUNT = 3
WET_DAY_MIN_MM = 1


def classify_precipitation(
    *,
    weather_code: int | None,
    total_mm: float | None,
    liquid_mm: float,
    snowfall_cm: float,
) -> PrecipType | None:
    """Return None, not "none", when `total_mm` is missing and `weather_code` is not dry."""
    snow_water_mm = snowfall_cm / SNOWFALL_CM_PER_WATER_MM
    if weather_code in FREEZING_CODES:
        return "freezing"
    if round(liquid_mm, 1) >= MIXED_MIN_MM and round(snow_water_mm, 1) >= MIXED_MIN_MM:
        return "mixed"
    if snowfall_cm > 0 or weather_code in SNOW_CODES:
        return "snow"
    if (total_mm or 0) > 0 or weather_code in RAIN_CODES:
        return "rain"
    return None if total_mm is None and weather_code not in DRY_CODES else "none"


def derive_daily_weather_code(hours: Sequence[HourlyPoint]) -> int | None:
    """Aggregate `hours`. The provider's daily code is a maximum, which one hour determines."""
    codes = [hour.weather_code for hour in hours if hour.weather_code is not None]
    if not codes:
        return None

    for hazard_codes in (THUNDERSTORM_CODES, FREEZING_CODES):
        if matches := [code for code in codes if code in hazard_codes]:
            return max(matches, key=hazard_codes.index)

    snow_codes = [code for code in codes if code in SNOW_CODES]
    rain_codes = [code for code in codes if code in RAIN_CODES]
    wet_hour_count = len(snow_codes) + len(rain_codes)
    total_mm = sum(hour.precip_mm or 0 for hour in hours)
    if wet_hour_count >= WET_DAY_MIN_HOUR_COUNT or (wet_hour_count and total_mm >= WET_DAY_MIN_MM):
        dominant_codes = snow_codes if len(snow_codes) >= len(rain_codes) else rain_codes
        return max(dominant_codes, key=PRECIPITATION_CODES.index)

    daytime_codes = [
        hour.weather_code for hour in hours if hour.is_day and hour.weather_code is not None
    ]
    return _derive_sky_code(daytime_codes or codes)


def _derive_sky_code(codes: Sequence[int]) -> int:
    fog_hour_count = sum(code in FOG_CODES for code in codes)
    if fog_hour_count * 2 >= len(codes):
        return FOG_CODES[0]
    return round(fmean(min(code, OVERCAST_CODE) for code in codes))
