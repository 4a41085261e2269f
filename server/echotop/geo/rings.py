"""Builds areas from (lon, lat) rings that can cross the antimeridian."""

from collections.abc import Sequence

import numpy as np
import shapely
from shapely.affinity import translate
from shapely.geometry.base import BaseGeometry

from echotop.geo.areas import WORLD_BOX, merge_areas

LonLat = tuple[float, float]


def build_area(rings: Sequence[Sequence[LonLat]]) -> BaseGeometry:
    """Close and repair `rings`, and split them at the antimeridian. The result can be empty."""
    polygons = [_build_polygon(ring) for ring in rings if len(set(ring)) >= 3]
    copies = [copy for polygon in polygons for copy in list_world_copies(polygon)]
    return merge_areas([copy.intersection(WORLD_BOX) for copy in copies])


def list_world_copies(geometry: BaseGeometry) -> list[BaseGeometry]:
    return [translate(geometry, xoff=offset_deg) for offset_deg in (-360, 0, 360)]


def _build_polygon(ring: Sequence[LonLat]) -> BaseGeometry:
    lons, lats = np.transpose(ring)
    # A ring around a pole has an edge from 180° to -180°, which is not a wraparound.
    if np.ptp(lons) < 360:
        lons = np.unwrap(lons, period=360)
    return shapely.make_valid(shapely.Polygon(np.column_stack([lons, lats])), method="structure")
