"""Encoding of the sample forecast's variables as METAR and TAF groups."""

from bisect import bisect_right

from dev.fake_providers.aviation.sample_stations import SampleStation

Variables = dict[str, float]

METERS_PER_MILE = 1609.344
HPA_PER_INHG = 33.8639
MIN_REPORTED_GUST_KT = 20
CLOUD_COVERS = ("FEW", "SCT", "BKN", "OVC")
CLOUD_COVER_THRESHOLDS_PCT = (30, 55, 88)
WEATHER_GROUPS_BY_WMO_CODE = {
    51: "-DZ",
    53: "DZ",
    56: "-FZDZ",
    61: "-RA",
    63: "RA",
    66: "-FZRA",
    71: "-SN",
    73: "SN",
    75: "+SN",
    80: "-SHRA",
    95: "TSRA",
}


def format_wind(variables: Variables) -> str:
    direction_deg = round(variables["wind_direction_10m"], -1) % 360 or 360
    gust_kt = variables["wind_gusts_10m"]
    gust = f"G{gust_kt:02.0f}" if gust_kt >= MIN_REPORTED_GUST_KT else ""
    return f"{direction_deg:03.0f}{variables['wind_speed_10m']:02.0f}{gust}KT"


def format_visibility(station: SampleStation, variables: Variables, *, is_taf: bool) -> str:
    distance_m = variables["visibility"]
    if not station.uses_us_format:
        return f"{min(9999, round(distance_m, -3)):04.0f}"
    distance_sm = max(1, round(distance_m / METERS_PER_MILE))
    return "P6SM" if is_taf and distance_sm > 6 else f"{distance_sm}SM"


def format_weather_and_sky(variables: Variables) -> str:
    weather = WEATHER_GROUPS_BY_WMO_CODE.get(int(variables["weather_code"]))
    if weather:
        base = "008" if variables["precipitation"] > 1 else "015"
        return f"{weather} OVC{base}{'CB' if weather == 'TSRA' else ''}"
    cover = CLOUD_COVERS[bisect_right(CLOUD_COVER_THRESHOLDS_PCT, variables["cloud_cover"])]
    return f"{cover}{'028' if cover == 'OVC' else '045'}"


def format_temperatures(temps_c: tuple[float, ...]) -> str:
    """`temps_c` is the temperature and, unless it is missing, the dew point."""
    temp, *dew_point = [f"{'M' if value < 0 else ''}{abs(value):02.0f}" for value in temps_c]
    return f"{temp}/{''.join(dew_point)}"


def format_precise_temperatures(temps_c: tuple[float, ...]) -> str:
    return "T" + "".join(f"{value < 0:d}{abs(value) * 10:03.0f}" for value in temps_c)


def format_altimeter(station: SampleStation, variables: Variables) -> str:
    pressure_hpa = variables["pressure_msl"]
    if station.uses_us_format:
        return f"A{pressure_hpa / HPA_PER_INHG * 100:.0f}"
    return f"Q{pressure_hpa:04.0f}"
