"""Where each layer observes the weather.

A radar mosaic's image extends far beyond the range of its radars and is transparent there, exactly
as in dry weather. Each area therefore has an approximate coverage inside its bounds.
"""

from dataclasses import dataclass
from math import cos, radians

import shapely
from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from echotop.bbox import Bbox

# About 230 km. Farther away, the beam passes above most precipitation.
RADAR_RANGE_DEG = 2.1


@dataclass(frozen=True)
class Area:
    name: str
    bounds: Bbox
    coverage: BaseGeometry


def convert_to_geometry(bounds: Bbox) -> BaseGeometry:
    return shapely.union_all([shapely.box(*part) for part in bounds.split_at_antimeridian()])


def _build_radar_coverage(*site_lon_lats: tuple[float, float]) -> BaseGeometry:
    ranges = [
        scale(shapely.Point(lon, lat).buffer(RADAR_RANGE_DEG, quad_segs=6), 1 / cos(radians(lat)))
        for lon, lat in site_lon_lats
    ]
    return shapely.union_all(ranges, grid_size=0.01)


def _build_rectangular_area(name: str, bounds: Bbox, coverage: Bbox | None = None) -> Area:
    return Area(name, bounds, convert_to_geometry(coverage or bounds))


# The coasts and borders, with the margin that the outermost radars reach.
_CONUS_COVERAGE = shapely.from_wkt("""POLYGON ((
    -126 49.5, -94.5 49.5, -88 48.6, -83 46.6, -81.5 44, -77 44.6, -74.5 45.6, -71.3 45.8,
    -69.3 47.8, -67 47.4, -66 44.6, -68.8 42.8, -69 40.6, -72.8 39, -74.6 35, -79.3 31.2,
    -78.4 26, -80 23.6, -83.4 23.6, -84.6 28.2, -89 28.4, -94.5 27.9, -95.6 25, -99 25.2,
    -101.6 28.6, -103.6 28.5, -107 31, -111.3 30.8, -117.8 31.5, -121.8 33.7, -125.9 40, -126 49.5
))""")

CONUS = Area("conus", Bbox(-130, 20, -60, 55), _CONUS_COVERAGE)
ALASKA = Area(
    "alaska",
    Bbox(-176, 50, -126, 72),
    _build_radar_coverage(
        (-161.9, 60.8),
        (-135.5, 56.9),
        (-165.3, 64.5),
        (-151.4, 60.7),
        (-146.3, 59.5),
        (-156.6, 58.7),
        (-147.5, 65.0),
    ),
)
HAWAII = Area(
    "hawaii",
    Bbox(-164, 15, -151, 26),
    _build_radar_coverage((-159.6, 21.9), (-157.2, 21.1), (-155.8, 20.1), (-155.6, 19.1)),
)
CARIBBEAN = Area("carib", Bbox(-90, 10, -60, 25), _build_radar_coverage((-66.1, 18.1)))
GUAM = Area("guam", Bbox(140, 9, 150, 18), _build_radar_coverage((144.8, 13.5)))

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
