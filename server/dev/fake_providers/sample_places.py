"""The places that the fake geocoder knows, each with its weather scenario."""

import csv
import math
from pathlib import Path

from pydantic import BaseModel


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
    scenario: str


with Path(__file__).with_suffix(".csv").open(encoding="utf-8") as csv_file:
    SAMPLE_PLACES = [SamplePlace.model_validate(row) for row in csv.DictReader(csv_file)]


def find_nearest_place(latitude: float, longitude: float) -> SamplePlace:
    return min(
        SAMPLE_PLACES,
        key=lambda place: math.hypot(place.latitude - latitude, place.longitude - longitude),
    )
