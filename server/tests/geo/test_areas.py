import math

from hypothesis import given, settings, strategies
from shapely import MultiPolygon, Polygon, box, get_num_coordinates
from shapely.geometry import shape

from echotop.geo.areas import (
    MAX_OUTLINE_VERTEX_COUNT,
    build_outline,
    convert_to_geojson,
    simplify_outward,
)


def build_radial_polygon(radii):
    angles = [2 * math.pi * index / len(radii) for index in range(len(radii))]
    return Polygon(
        (-94.6 + radius * math.cos(angle), 39.1 + radius * math.sin(angle))
        for radius, angle in zip(radii, angles, strict=True)
    )


@settings(deadline=None, derandomize=True, database=None)
@given(strategies.lists(strategies.floats(0.0005, 0.05), min_size=3, max_size=80))
def test_simplified_area_contains_the_original_within_the_error_bound(radii):
    area = build_radial_polygon(radii)

    simplified_area = simplify_outward(area, 0.001)

    assert simplified_area.contains(area)
    assert area.buffer(0.003).contains(simplified_area)


def test_outline_of_a_detailed_area_is_bounded_and_contains_it():
    area = build_radial_polygon([1 + 0.01 * math.sin(index) for index in range(3000)])

    outline = shape(build_outline(area).model_dump())

    assert get_num_coordinates(outline) <= MAX_OUTLINE_VERTEX_COUNT
    assert outline.contains(area)


def test_geojson_keeps_parts_and_holes_and_rounds_coordinates():
    polygon_with_hole = box(0, 0, 3, 3).difference(box(1, 1, 2, 2))

    geojson = convert_to_geojson(MultiPolygon([polygon_with_hole, box(4, 4, 5.000_04, 5)]))

    assert shape(geojson.model_dump()) == MultiPolygon([polygon_with_hole, box(4, 4, 5, 5)])
