"""Operations on polygons, in (lon, lat) degrees."""

from collections.abc import Sequence

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from echotop.geo.bbox import Bbox
from echotop.geo.geojson import AreaGeometry, GeoJsonMultiPolygon, GeoJsonPolygon
from echotop.geo.grid import GridPoint

CELL_RADIUS_DEG = 0.05
# About 10 m, the finest precision that issuers use.
COORDINATE_DECIMALS = 4
MAX_OUTLINE_VERTEX_COUNT = 200
OUTLINE_TOLERANCES_DEG = (0.002, 0.004, 0.008, 0.016, 0.032, 0.064)

WORLD_BOX = shapely.box(-180, -90, 180, 90)


def parse_area(geojson: object) -> BaseGeometry | None:
    """Return the repaired polygons of a GeoJSON geometry, or None if it has no readable area."""
    if not isinstance(geojson, dict):
        return None
    try:
        area = merge_areas([shapely.make_valid(shape(geojson), method="structure")])
    except (ShapelyError, AttributeError, LookupError, TypeError, ValueError):
        return None
    return area if area.intersects(WORLD_BOX) else None


def merge_areas(geometries: Sequence[BaseGeometry]) -> BaseGeometry:
    """Return the union without the points and lines that repair and clipping can produce."""
    if len(geometries) == 1 and isinstance(geometries[0], shapely.Polygon | shapely.MultiPolygon):
        return geometries[0]
    return shapely.union_all([part for part in shapely.get_parts(geometries) if part.area > 0])


def clip_area(area: BaseGeometry, clip_box: BaseGeometry) -> BaseGeometry:
    """The result can be empty. The predicates are much faster than the intersection."""
    if area.contains(clip_box):
        return clip_box
    return merge_areas([area.intersection(clip_box)] if area.intersects(clip_box) else [])


def simplify_outward(area: BaseGeometry, tolerance_deg: float) -> BaseGeometry:
    """Return a simpler area that contains `area` and is at most 3 × `tolerance_deg` larger.

    `simplify` alone would exclude parts of `area` and create gaps between adjacent zones.
    """
    buffered_area = area.simplify(tolerance_deg / 4).buffer(tolerance_deg * 1.6, quad_segs=3)
    return buffered_area.simplify(tolerance_deg)


def build_outline(area: BaseGeometry) -> AreaGeometry:
    outline = area
    for tolerance_deg in OUTLINE_TOLERANCES_DEG:
        if shapely.get_num_coordinates(outline) <= MAX_OUTLINE_VERTEX_COUNT:
            break
        outline = simplify_outward(area, tolerance_deg)
    return convert_to_geojson(outline)


def build_cell_box(point: GridPoint, margin_deg: float) -> BaseGeometry:
    radius_deg = CELL_RADIUS_DEG + margin_deg
    return shapely.box(
        point.lon - radius_deg,
        point.lat - radius_deg,
        point.lon + radius_deg,
        point.lat + radius_deg,
    )


def build_bbox_area(bbox: Bbox) -> BaseGeometry:
    return merge_areas([shapely.box(*box) for box in bbox.split_at_antimeridian()])


def convert_to_geojson(area: BaseGeometry) -> AreaGeometry:
    if isinstance(area, shapely.Polygon):
        return GeoJsonPolygon(type="Polygon", coordinates=_list_rounded_rings(area))
    polygons = [_list_rounded_rings(part) for part in shapely.get_parts(area)]
    return GeoJsonMultiPolygon(type="MultiPolygon", coordinates=polygons)


def _list_rounded_rings(polygon: shapely.Polygon) -> list[list[list[float]]]:
    rings = [polygon.exterior, *polygon.interiors]
    return [shapely.get_coordinates(ring).round(COORDINATE_DECIMALS).tolist() for ring in rings]
