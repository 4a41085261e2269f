"""The stations of the fake Aviation Weather Center."""

import csv
from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from dev.fake_providers.sample_places import find_nearest_place
from dev.fake_providers.weather_model import WeatherModel


class SampleStation(BaseModel):
    icao: str
    # The FAA or IATA code.
    code: str
    name: str
    state: str
    country: str
    lat: float
    lon: float
    elevation_m: int
    priority: int
    has_taf: bool
    # A key of SITUATIONS, or "outage". Empty means that the station follows the sample forecast.
    situation: str

    @property
    def uses_us_format(self) -> bool:
        return self.country in ("US", "PR", "GU")

    def create_weather_model(self, now: datetime) -> WeatherModel:
        scenario = find_nearest_place(self.lat, self.lon).get_scenario(now)
        return WeatherModel(scenario, self.lat, self.lon, now.replace(minute=0, second=0))


with Path(__file__).with_suffix(".csv").open(encoding="utf-8") as csv_file:
    SAMPLE_STATIONS = {
        row["icao"]: SampleStation.model_validate(row) for row in csv.DictReader(csv_file)
    }
