"""Weather scenarios, in hours from the current hour and degrees from the normal temperature."""

import math
from dataclasses import dataclass, replace


@dataclass(frozen=True)
class PrecipitationEvent:
    start_hour: int
    # One (amount_mm, weather_code) pair per hour.
    hours: tuple[tuple[float, int], ...]
    peak_probability_pct: int


@dataclass(frozen=True)
class AirMass:
    """Air that has about the same temperature in any season, until a front replaces it."""

    temp_c: float = 0
    # 0 keeps the normal temperature and 1 replaces it with `temp_c`.
    weight: float = 0
    front_hour: float = math.inf
    wind_shift_deg: int = 0


@dataclass(frozen=True)
class Scenario:
    # One value per 24 hours.
    temp_anomalies_c: tuple[float, ...]
    diurnal_range_c: float
    dew_point_depression_c: float
    wind_kt: float
    wind_direction_deg: int
    cloud_pct: int
    events: tuple[PrecipitationEvent, ...] = ()
    air_mass: AirMass = AirMass()
    # While the normal temperature is outside this range, `off_season_name` applies instead.
    normal_temp_range_c: tuple[float, float] = (-math.inf, math.inf)
    off_season_name: str = "fair"


SQUALL_LINE = ((0.8, 80), (5.6, 95), (9.4, 95), (6.1, 63), (2.2, 61), (0.6, 61))
SHOWERS = ((0.4, 80), (1.8, 80), (0.7, 80))
STEADY_RAIN = ((0.3, 51), (0.9, 53), (1.8, 61), (2.9, 63), (2.6, 63), (1.4, 61), (0.4, 51))
SNOWSTORM = ((0.5, 71), (1.1, 73), *[(2.2, 75), (2.9, 75)] * 4, (1.1, 73), (0.7, 73), (0.2, 71))
FREEZING_RAIN = ((0.3, 56), (0.8, 66), (1.4, 66), (0.9, 66), (0.4, 71))

STORMS = Scenario(
    temp_anomalies_c=(0, -3, -3, -1, 3, 5, 2, -1, 0, 2, 3),
    diurnal_range_c=11,
    dew_point_depression_c=3,
    wind_kt=11,
    wind_direction_deg=215,
    cloud_pct=35,
    events=(PrecipitationEvent(1, SQUALL_LINE, 90), PrecipitationEvent(122, SHOWERS, 40)),
    air_mass=AirMass(temp_c=28, weight=0.6, front_hour=2, wind_shift_deg=95),
)

SCENARIOS = {
    "storms": STORMS,
    "warm_sector": replace(
        STORMS,
        events=(PrecipitationEvent(9, SHOWERS, 60),),
        air_mass=replace(STORMS.air_mass, front_hour=10),
    ),
    "coastal_rain": Scenario(
        temp_anomalies_c=(1, 0, 1, 2, 0, -2, -1, 1, 2, 1, 0),
        diurnal_range_c=7,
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
        temp_anomalies_c=(0, 1, 3, 2, -2, -3, -1, 1, 2, 0, -1),
        diurnal_range_c=12,
        dew_point_depression_c=8,
        wind_kt=7,
        wind_direction_deg=300,
        cloud_pct=25,
        events=(PrecipitationEvent(100, SHOWERS, 45),),
    ),
    "heat": Scenario(
        temp_anomalies_c=(4, 4, 3, 3, 2, 0, 0, 1, 2, 3, 2),
        diurnal_range_c=12,
        dew_point_depression_c=9,
        wind_kt=6,
        wind_direction_deg=160,
        cloud_pct=5,
        normal_temp_range_c=(27, math.inf),
    ),
    "tropical": Scenario(
        temp_anomalies_c=(0, 0, 1, 0, -1, 0, 1, 1, 0, 0, 0),
        diurnal_range_c=7,
        dew_point_depression_c=4,
        wind_kt=12,
        wind_direction_deg=70,
        cloud_pct=45,
        events=tuple(PrecipitationEvent(hour, SHOWERS, 55) for hour in (6, 54, 126, 174)),
    ),
    "snow": Scenario(
        temp_anomalies_c=(0, -3, -7, -6, -2, 1, -1, -4, -3, 0, 1),
        diurnal_range_c=9,
        dew_point_depression_c=1,
        wind_kt=14,
        wind_direction_deg=330,
        cloud_pct=60,
        events=(PrecipitationEvent(-2, SNOWSTORM, 95), PrecipitationEvent(120, SHOWERS, 60)),
        air_mass=AirMass(temp_c=-5, weight=0.8, front_hour=11),
        normal_temp_range_c=(-math.inf, 3),
        off_season_name="coastal_rain",
    ),
    "ice": Scenario(
        temp_anomalies_c=(0, -1, -4, -2, 1, 3, 2, -1, -3, 0, 1),
        diurnal_range_c=5,
        dew_point_depression_c=1,
        wind_kt=9,
        wind_direction_deg=40,
        cloud_pct=80,
        events=(PrecipitationEvent(2, FREEZING_RAIN, 85),),
        air_mass=AirMass(temp_c=-1, weight=1, front_hour=7),
        normal_temp_range_c=(-math.inf, 3),
        off_season_name="coastal_rain",
    ),
}
