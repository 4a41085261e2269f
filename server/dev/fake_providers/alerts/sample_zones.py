"""A block of county-sized zones around each sample place that the provider covers."""

import math
from dataclasses import dataclass
from functools import cache

from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace, find_nearest_place
from echotop.alerts.zone_bounds import BOXES_BY_COUNTY_ID, PREFIXES_BY_FIPS

ZONE_HEIGHT_DEG = 0.42
ZONE_WIDTH_DEG = 0.52
# Zones on each side of the zone that contains the place.
BLOCK_RADIUS = 3
BLOCK_OFFSETS = range(-BLOCK_RADIUS, BLOCK_RADIUS + 1)
COVERAGE_RADIUS_DEG = 14
FIPS_BY_PREFIX = {prefix: fips for fips, prefix in PREFIXES_BY_FIPS.items()}

# The forecast office and weather radio transmitter of each covered place.
OFFICES_BY_PLACE_ID = {
    1: ("EAX", "KID77"),
    2: ("MFR", "KIH37"),
    3: ("OKX", "KWO35"),
    4: ("EWX", "WXK27"),
    5: ("ARX", "WXK41"),
    6: ("BOU", "KEC76"),
    7: ("PQR", "KIG98"),
    8: ("GYX", "KDO95"),
    9: ("LOX", "KWO37"),
    10: ("SEW", "KHB60"),
    11: ("LOT", "KWO39"),
    12: ("LSX", "KDO89"),
    13: ("MFL", "KHB34"),
    14: ("AFC", "KEC43"),
    15: ("AFG", "KZZ53"),
    16: ("HFO", "KBA99"),
    17: ("SJU", "WXJ69"),
    18: ("GUM", "WXM85"),
}


@dataclass(frozen=True)
class SampleZone:
    place: SamplePlace
    row: int
    column: int

    @property
    def state(self) -> str:
        is_state = self.place.country_code == "US"
        return self.place.admin1_code if is_state else self.place.country_code

    @property
    def number(self) -> int:
        size = len(BLOCK_OFFSETS)
        return (self.place.id * size + self.row) * size + self.column

    def build_url(self, zone_type: str) -> str:
        code = f"{self.state}{'C' if zone_type == 'county' else 'Z'}{self.number:03}"
        return f"https://api.weather.gov/zones/{zone_type}/{code}"

    def build_ring(self) -> list[tuple[float, float]]:
        west, east = (
            round(self.place.longitude + (self.column + side) * ZONE_WIDTH_DEG, 4)
            for side in (-0.5, 0.5)
        )
        south, north = (
            round(self.place.latitude + (self.row + side) * ZONE_HEIGHT_DEG, 4)
            for side in (-0.5, 0.5)
        )
        return [(west, south), (east, south), (east, north), (west, north), (west, south)]


SAMPLE_ZONES = [
    SampleZone(place, row, column)
    for place in SAMPLE_PLACES
    if place.id in OFFICES_BY_PLACE_ID
    for row in BLOCK_OFFSETS
    for column in BLOCK_OFFSETS
]


def list_same_codes(zone: SampleZone) -> list[str]:
    """Return the SAME codes of the real counties whose bounds intersect `zone`."""
    southwest, _, northeast, *_ = zone.build_ring()
    return _list_same_codes_in_box(*southwest, *northeast)


@cache
def _list_same_codes_in_box(west: float, south: float, east: float, north: float) -> list[str]:
    county_codes = [
        county_id.removeprefix("county/")
        for county_id, boxes in BOXES_BY_COUNTY_ID.items()
        for box_west, box_south, box_east, box_north in boxes
        if box_west < east and west < box_east and box_south < north and south < box_north
    ]
    return [f"0{FIPS_BY_PREFIX[code[:2]]}{code[3:]}" for code in county_codes]


def find_nearest_zone(lat: float, lon: float) -> SampleZone | None:
    """Return None outside the provider's coverage."""
    place = find_nearest_place(lat, lon)
    lat_offset, lon_offset = lat - place.latitude, lon - place.longitude
    distance_deg = math.hypot(lat_offset, lon_offset)
    if place.id not in OFFICES_BY_PLACE_ID or distance_deg > COVERAGE_RADIUS_DEG:
        return None
    row, column = (
        max(-BLOCK_RADIUS, min(BLOCK_RADIUS, round(offset)))
        for offset in (lat_offset / ZONE_HEIGHT_DEG, lon_offset / ZONE_WIDTH_DEG)
    )
    return SampleZone(place, row, column)
