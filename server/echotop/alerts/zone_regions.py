"""The state or body of water that the first two letters of a zone code name.

State bounds are rounded outward from US Census boundaries; marine bounds are generous estimates.
"""

import csv
from collections.abc import Iterable
from pathlib import Path

from shapely.geometry.base import BaseGeometry

from echotop.geo.areas import WORLD_BOX, build_bbox_area
from echotop.geo.bbox import Bbox

# Some fire zones extend into the neighboring state.
REGION_MARGIN_DEG = 2

with Path(__file__).with_suffix(".csv").open(encoding="utf-8") as csv_file:
    REGION_ROWS = list(csv.DictReader(csv_file))

PREFIXES_BY_FIPS = {row["fips"]: row["prefix"] for row in REGION_ROWS if row["fips"]}
REGIONS_BY_PREFIX = {
    row["prefix"]: build_bbox_area(Bbox(*(int(row[side]) for side in Bbox._fields)))
    for row in REGION_ROWS
}


def get_zone_prefix(zone_id: str) -> str:
    return zone_id.partition("/")[2][:2]


def can_zones_intersect(zone_ids: Iterable[str], area: BaseGeometry) -> bool:
    """A zone with an unknown prefix can be anywhere."""
    prefixes = set(map(get_zone_prefix, zone_ids))
    regions = (REGIONS_BY_PREFIX.get(prefix, WORLD_BOX) for prefix in prefixes)
    return any(region.dwithin(area, REGION_MARGIN_DEG) for region in regions)


def convert_same_code(same_code: str) -> str | None:
    """Return the zone ID of a code `PSSCCC`: county part, state and county."""
    prefix = PREFIXES_BY_FIPS.get(same_code[1:3])
    return f"county/{prefix}C{same_code[3:]}" if prefix else None


def get_statewide_zone_id(zone_id: str) -> str:
    """County 000 stands for the whole state. It has no geometry and matches only by ID."""
    return f"county/{get_zone_prefix(zone_id)}C000"
