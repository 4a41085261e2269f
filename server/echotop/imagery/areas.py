"""Layer extents. Outside `coverage`, a transparent pixel means no data, not no precipitation."""

import csv
from dataclasses import dataclass
from functools import lru_cache
from math import cos, radians
from pathlib import Path
from typing import Literal

import shapely
from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from echotop.geo.areas import build_bbox_area
from echotop.geo.bbox import Bbox
from echotop.geo.tiles import TileIndex
from echotop.imagery.schemas import MultiPolygonCoordinates

# About 230 km. Farther away, the beam passes above most precipitation.
RADAR_RANGE_DEG = 2.1

# The positions of the operational NEXRAD sites in NOAA's station records, rounded to 0.01°.
with Path(__file__).with_name("radar_sites.csv").open(encoding="utf-8") as csv_file:
    RADAR_SITE_ROWS = list(csv.DictReader(csv_file))


# Hashed by identity, because hashing `coverage` serializes it.
@dataclass(frozen=True, eq=False)
class Area:
    name: str
    bounds: Bbox
    coverage: BaseGeometry


# Every frame of a loop requests the same tiles.
@lru_cache(maxsize=4096)
def classify_tile(area: Area, tile: TileIndex) -> Literal["covered", "in_bounds", "outside_bounds"]:
    extent = shapely.box(*tile.compute_extent_deg())
    if area.coverage.covers(extent):
        return "covered"
    return "in_bounds" if extent.intersects(build_bbox_area(area.bounds)) else "outside_bounds"


def convert_to_coordinates(coverage: BaseGeometry) -> MultiPolygonCoordinates:
    return [
        [shapely.get_coordinates(ring).tolist() for ring in shapely.get_rings(polygon)]
        for polygon in shapely.get_parts(coverage)
    ]


def _build_radar_range(lon: float, lat: float) -> BaseGeometry:
    circle = shapely.Point(lon, lat).buffer(RADAR_RANGE_DEG, quad_segs=6)
    return scale(circle, xfact=1 / cos(radians(lat)))


def _build_radar_area(name: str, bounds: Bbox) -> Area:
    ranges = [
        _build_radar_range(float(row["lon"]), float(row["lat"]))
        for row in RADAR_SITE_ROWS
        if row["area"] == name
    ]
    return Area(name, bounds, shapely.union_all(ranges, grid_size=0.01))


def _build_rectangular_area(name: str, bounds: Bbox, coverage: Bbox | None = None) -> Area:
    return Area(name, bounds, build_bbox_area(coverage or bounds))


CONUS = _build_radar_area("conus", Bbox(-130, 20, -60, 55))
ALASKA = _build_radar_area("alaska", Bbox(-176, 50, -126, 72))
HAWAII = _build_radar_area("hawaii", Bbox(-164, 15, -151, 26))
CARIBBEAN = _build_radar_area("carib", Bbox(-90, 10, -60, 25))
GUAM = _build_radar_area("guam", Bbox(140, 9, 150, 18))

RADAR_AREAS = (CONUS, ALASKA, HAWAII, CARIBBEAN, GUAM)
UNITED_STATES = Area(
    "us", Bbox(140, 9, -60, 72), shapely.union_all([area.coverage for area in RADAR_AREAS])
)

GOES_MOSAIC = _build_rectangular_area("goes", Bbox(-180, 10, -50, 51), Bbox(-179, 11, -51, 50))
GLOBAL_MOSAIC = _build_rectangular_area("global", Bbox(-180, -72, 180, 72))
LIGHTNING_NETWORK = _build_rectangular_area("network", Bbox(110, -25, 0, 80))

# The full disks overlap, so each satellite covers the longitudes that are nearest to it.
GOES_EAST = _build_rectangular_area("east", Bbox(-157, -82, 7, 82), Bbox(-106, -60, -20, 62))
GOES_WEST = _build_rectangular_area("west", Bbox(141, -82, -55, 82), Bbox(-180, -60, -106, 72))
HIMAWARI = _build_rectangular_area("himawari", Bbox(59, -82, -137, 82), Bbox(80, -60, 180, 60))
