import math

from echotop.core.units import KMH_PER_KNOT

MAGNUS_A = 17.625
MAGNUS_B = 243.04

HEAT_INDEX_MIN_TEMP_C = 27
HEAT_INDEX_MIN_HUMIDITY_PCT = 40
WIND_CHILL_MAX_TEMP_C = 10
WIND_CHILL_CALM_KMH = 4.8


def compute_relative_humidity_pct(temp_c: float, dew_point_c: float) -> float:
    exponent = MAGNUS_A * (dew_point_c / (MAGNUS_B + dew_point_c) - temp_c / (MAGNUS_B + temp_c))
    return min(100, 100 * math.exp(exponent))


def compute_feels_like_c(
    temp_c: float, humidity_pct: float | None, wind_kt: float | None
) -> float | None:
    """Return None if the formula for `temp_c` requires an argument that is None."""
    if temp_c >= HEAT_INDEX_MIN_TEMP_C:
        if humidity_pct is None:
            return None
        if humidity_pct >= HEAT_INDEX_MIN_HUMIDITY_PCT:
            return _compute_heat_index_c(temp_c, humidity_pct)
    if temp_c <= WIND_CHILL_MAX_TEMP_C:
        if wind_kt is None:
            return None
        if wind_kt > WIND_CHILL_CALM_KMH / KMH_PER_KNOT:
            return _compute_wind_chill_c(temp_c, wind_kt * KMH_PER_KNOT)
    return temp_c


def _compute_heat_index_c(temp_c: float, humidity_pct: float) -> float:
    """Rothfusz regression with the National Weather Service's high-humidity adjustment."""
    temp_f = temp_c * 1.8 + 32
    index_f = (
        -42.379
        + 2.04901523 * temp_f
        + 10.14333127 * humidity_pct
        - 0.22475541 * temp_f * humidity_pct
        - 0.00683783 * temp_f**2
        - 0.05481717 * humidity_pct**2
        + 0.00122874 * temp_f**2 * humidity_pct
        + 0.00085282 * temp_f * humidity_pct**2
        - 0.00000199 * temp_f**2 * humidity_pct**2
    )
    if humidity_pct > 85 and temp_f <= 87:
        index_f += (humidity_pct - 85) / 10 * (87 - temp_f) / 5
    return (index_f - 32) / 1.8


def _compute_wind_chill_c(temp_c: float, wind_kmh: float) -> float:
    """The 2001 North American wind chill index."""
    wind_factor = math.pow(wind_kmh, 0.16)
    return 13.12 + 0.6215 * temp_c - 11.37 * wind_factor + 0.3965 * temp_c * wind_factor
