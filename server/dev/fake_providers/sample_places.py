"""The places of the fake geocoder, each with its climate and weather scenario."""

import csv
import math
from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from dev.fake_providers.weather_scenarios import SCENARIOS, Scenario

# The annual temperature cycle has its extremes about a month after the solstices.
JANUARY_EXTREME_DAY_OF_YEAR = 18


class SamplePlace(BaseModel):
    id: int
    name: str
    admin1: str
    admin1_code: str
    country: str
    country_code: str
    latitude: float
    longitude: float
    elevation: float
    timezone: str
    postcode: str
    # Normal daily means.
    january_temp_c: float
    july_temp_c: float
    scenario: str

    def compute_normal_temp_c(self, time: datetime) -> float:
        year_angle = math.tau * (time.timetuple().tm_yday - JANUARY_EXTREME_DAY_OF_YEAR) / 365
        july_weight = (1 - math.cos(year_angle)) / 2
        return self.january_temp_c + (self.july_temp_c - self.january_temp_c) * july_weight

    def is_scenario_in_season(self, time: datetime) -> bool:
        min_temp_c, max_temp_c = SCENARIOS[self.scenario].normal_temp_range_c
        return min_temp_c <= self.compute_normal_temp_c(time) <= max_temp_c

    def get_scenario(self, time: datetime) -> Scenario:
        scenario = SCENARIOS[self.scenario]
        return scenario if self.is_scenario_in_season(time) else SCENARIOS[scenario.off_season_name]


with Path(__file__).with_suffix(".csv").open(encoding="utf-8") as csv_file:
    SAMPLE_PLACES = [SamplePlace.model_validate(row) for row in csv.DictReader(csv_file)]


def find_nearest_place(latitude: float, longitude: float) -> SamplePlace:
    return min(
        SAMPLE_PLACES,
        key=lambda place: math.hypot(place.latitude - latitude, place.longitude - longitude),
    )
