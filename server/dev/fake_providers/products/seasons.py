"""The dates on which the fake issues the tropical and the winter products."""

from datetime import datetime

from dev.fake_providers.sample_places import SAMPLE_PLACES

TROPICAL_MONTHS = range(5, 12)
TROPICAL_PREFIXES = ("TWO/", "TCP/", "TCD/", "www.nhc.noaa.gov/xgtwo/")
WINTER_PREFIXES = ("QPF/HSD", "www.wpc.ncep.noaa.gov/wwd/")
# The winter products describe the storm in this place's forecast.
SNOW_PLACE = next(place for place in SAMPLE_PLACES if place.scenario == "snow")


def is_product_in_season(address: str, now: datetime) -> bool:
    if address.startswith(TROPICAL_PREFIXES):
        return now.month in TROPICAL_MONTHS
    if address.startswith(WINTER_PREFIXES):
        return SNOW_PLACE.is_scenario_in_season(now)
    return True
