"""The values of the sample Kansas City forecast that the local text products quote."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from dev.fake_providers.sample_places import find_nearest_place
from dev.fake_providers.weather_model import HOUR, WeatherModel

LATITUDE, LONGITUDE = 39.1, -94.6
DAY_START_HOUR = 7
PERIOD_HOURS = 12
PERIOD_COUNT = 4
SITE_OFFSETS_F = {
    "Kansas City Intl": -1,
    "Kansas City Downtown": 0,
    "St. Joseph": -3,
    "Olathe": 0,
    "Sedalia": 2,
}


@dataclass(frozen=True)
class Period:
    # The maximum of a day, or the minimum of a night.
    temp_f: int
    precipitation_pct: int


def compute_periods(now: datetime) -> list[Period]:
    """Return today, tonight, tomorrow and tomorrow night."""
    place = find_nearest_place(LATITUDE, LONGITUDE)
    current_hour = now.replace(minute=0, second=0, microsecond=0)
    model = WeatherModel(place.get_scenario(now), LATITUDE, LONGITUDE, current_hour)
    start_time = current_hour.astimezone(ZoneInfo(place.timezone)).replace(hour=DAY_START_HOUR)
    periods = []
    for index in range(PERIOD_COUNT):
        hours = range(index * PERIOD_HOURS, (index + 1) * PERIOD_HOURS)
        rows = [model.compute_variables(start_time + hour * HOUR) for hour in hours]
        temps_c = [row["temperature_2m"] for row in rows]
        temp_c = min(temps_c) if index % 2 else max(temps_c)
        probability_pct = max(row["precipitation_probability"] for row in rows)
        periods.append(Period(round(temp_c * 1.8 + 32), int(round(probability_pct, -1))))
    return periods


def format_point_table(periods: list[Period]) -> str:
    probabilities = "".join(f"{period.precipitation_pct:4}" for period in periods)
    lines = []
    for site, offset_f in SITE_OFFSETS_F.items():
        temperatures = "".join(f"{period.temp_f + offset_f:4}" for period in periods)
        lines.append(f"{site:21}{temperatures} /{probabilities}")
    return "\n".join(lines)
