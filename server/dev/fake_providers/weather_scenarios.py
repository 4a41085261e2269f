"""Fixed weather scenarios, expressed in hours from the current hour."""

from dataclasses import dataclass


@dataclass(frozen=True)
class PrecipitationEvent:
    start_hour: int
    # One (amount_mm, weather_code) pair per hour.
    hours: tuple[tuple[float, int], ...]
    peak_probability_pct: int


@dataclass(frozen=True)
class Scenario:
    # One value per 24 hours.
    mean_temps_c: tuple[float, ...]
    diurnal_range_c: float
    dew_point_depression_c: float
    wind_kt: float
    wind_direction_deg: int
    cloud_pct: int
    events: tuple[PrecipitationEvent, ...] = ()


SQUALL_LINE = ((0.8, 80), (5.6, 95), (9.4, 95), (6.1, 63), (2.2, 61), (0.6, 61))
SHOWERS = ((0.4, 80), (1.8, 80), (0.7, 80))
STEADY_RAIN = ((0.3, 51), (0.9, 53), (1.8, 61), (2.9, 63), (2.6, 63), (1.4, 61), (0.4, 51))
SNOWFALL = ((0.2, 71), (0.6, 73), (1.3, 75), (1.6, 75), (0.7, 73), (0.4, 73), (0.2, 71))
FREEZING_RAIN = ((0.3, 56), (0.8, 66), (1.4, 66), (0.9, 66), (0.4, 71))

SCENARIOS = {
    "storms": Scenario(
        mean_temps_c=(25, 19, 18, 20, 24, 26, 23, 21, 22, 24, 25),
        diurnal_range_c=9,
        dew_point_depression_c=4,
        wind_kt=11,
        wind_direction_deg=220,
        cloud_pct=35,
        events=(PrecipitationEvent(1, SQUALL_LINE, 80), PrecipitationEvent(98, SHOWERS, 40)),
    ),
    "coastal_rain": Scenario(
        mean_temps_c=(11, 10, 12, 13, 11, 9, 10, 12, 13, 12, 11),
        diurnal_range_c=5,
        dew_point_depression_c=3,
        wind_kt=13,
        wind_direction_deg=190,
        cloud_pct=65,
        events=(
            PrecipitationEvent(3, STEADY_RAIN, 90),
            PrecipitationEvent(74, SHOWERS, 50),
            PrecipitationEvent(140, STEADY_RAIN, 70),
        ),
    ),
    "fair": Scenario(
        mean_temps_c=(16, 17, 19, 18, 14, 13, 15, 17, 18, 16, 15),
        diurnal_range_c=10,
        dew_point_depression_c=9,
        wind_kt=7,
        wind_direction_deg=300,
        cloud_pct=25,
        events=(PrecipitationEvent(100, SHOWERS, 45),),
    ),
    "heat": Scenario(
        mean_temps_c=(29, 30, 31, 31, 30, 28, 28, 29, 30, 31, 30),
        diurnal_range_c=11,
        dew_point_depression_c=8,
        wind_kt=6,
        wind_direction_deg=160,
        cloud_pct=5,
    ),
    "tropical": Scenario(
        mean_temps_c=(26, 26, 27, 26, 25, 26, 27, 27, 26, 26, 26),
        diurnal_range_c=6,
        dew_point_depression_c=4,
        wind_kt=12,
        wind_direction_deg=70,
        cloud_pct=45,
        events=tuple(PrecipitationEvent(hour, SHOWERS, 55) for hour in (6, 54, 126, 174)),
    ),
    "snow": Scenario(
        mean_temps_c=(-6, -9, -13, -12, -8, -5, -7, -10, -9, -6, -5),
        diurnal_range_c=6,
        dew_point_depression_c=4,
        wind_kt=14,
        wind_direction_deg=330,
        cloud_pct=60,
        events=(PrecipitationEvent(-2, SNOWFALL, 95), PrecipitationEvent(120, SNOWFALL, 60)),
    ),
    "ice": Scenario(
        mean_temps_c=(0, -1, -4, -2, 1, 3, 2, -1, -3, 0, 1),
        diurnal_range_c=3,
        dew_point_depression_c=2,
        wind_kt=9,
        wind_direction_deg=40,
        cloud_pct=80,
        events=(PrecipitationEvent(2, FREEZING_RAIN, 85),),
    ),
}
