"""Outer bounds of a zone whose geometry is missing."""

import csv
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from echotop.geo.areas import WORLD_BOX, build_bbox_area
from echotop.geo.bbox import Bbox

# Marine bounds are estimates, and some fire zones extend into the neighboring state.
REGION_MARGIN_DEG = 2


def _read_rows(file_name: str) -> Iterator[dict[str, str]]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8") as csv_file:
        yield from csv.DictReader(csv_file)


# Rounded outward from US Census boundaries. A county that crosses 180° has two boxes.
BOXES_BY_COUNTY_ID: dict[str, list[list[float]]] = defaultdict(list)
PREFIXES_BY_FIPS: dict[str, str] = {}
for _row in _read_rows("county_bounds.csv"):
    _county_id = f"county/{_row['prefix']}C{_row['fips'][2:]}"
    BOXES_BY_COUNTY_ID[_county_id].append([float(_row[side]) for side in Bbox._fields])
    PREFIXES_BY_FIPS[_row["fips"][:2]] = _row["prefix"]

# Bodies of water and the Pacific states that have no counties.
BOUNDS_BY_PREFIX = {
    row["prefix"]: Bbox(*(int(row[side]) for side in Bbox._fields))
    for row in _read_rows("prefix_bounds.csv")
}
# US land more than 1° from the sea and the Great Lakes, which no marine zone reaches.
INLAND_AREA = shapely.from_wkt(Path(__file__).with_name("inland_area.wkt").read_text("utf-8"))


def list_county_ids(same_code: str) -> list[str]:
    """Return the zone IDs of a code `PSSCCC`: county part, state and county (000 for all)."""
    prefix, county_code = PREFIXES_BY_FIPS.get(same_code[1:3]), same_code[3:]
    if prefix is None:
        return []
    if county_code == "000":
        return _list_state_county_ids(prefix)
    return [f"county/{prefix}C{county_code}"]


def list_bounded_county_ids(same_codes: list[str]) -> frozenset[str]:
    """Return the counties of `same_codes`, or none if the bounds of any code are unknown."""
    id_lists = [list_county_ids(same_code) for same_code in same_codes]
    county_ids = frozenset(county_id for id_list in id_lists for county_id in id_list)
    return county_ids if all(id_lists) and county_ids <= BOXES_BY_COUNTY_ID.keys() else frozenset()


def build_county_boxes(county_ids: Iterable[str]) -> list[BaseGeometry]:
    return [
        shapely.box(west, south, east, north)
        for county_id in county_ids
        for west, south, east, north in BOXES_BY_COUNTY_ID[county_id]
    ]


def get_zone_region(zone_id: str) -> BaseGeometry:
    """Return the state or body of water that the first two letters of the zone's code name."""
    zone_type, _, code = zone_id.partition("/")
    return _build_region(code[:2], is_fire_zone=zone_type == "fire")


@cache
def _build_region(prefix: str, *, is_fire_zone: bool) -> BaseGeometry:
    if bounds := BOUNDS_BY_PREFIX.get(prefix):
        return build_bbox_area(bounds).buffer(REGION_MARGIN_DEG).difference(INLAND_AREA)
    if county_ids := _list_state_county_ids(prefix):
        state_area = shapely.union_all(build_county_boxes(county_ids))
        return state_area.buffer(REGION_MARGIN_DEG) if is_fire_zone else state_area
    return WORLD_BOX


def _list_state_county_ids(prefix: str) -> list[str]:
    return [zone_id for zone_id in BOXES_BY_COUNTY_ID if zone_id.startswith(f"county/{prefix}")]
