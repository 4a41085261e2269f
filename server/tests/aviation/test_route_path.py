import pytest

from benchmarks.route_intersections import compare_with_sampling
from echotop.aviation.route.path import RoutePath
from echotop.geo.point_index import PointIndex
from echotop.geo.rings import build_area
from tests.support.advisories import build_box

RINGS = {
    "concave": [(-98, 36), (-92, 36), (-92, 41), (-94, 41), (-95, 37), (-96, 41), (-98, 41)],
    "self-intersecting": [(10, 45), (14, 48), (14, 45), (10, 48)],
    "narrow": [(30, -20), (34, -16), (34.05, -16)],
    "past 180": build_box(177, 66, 186, 70),
    "past -180": build_box(-184, -42, -178, -38),
}


def test_intersections_agree_with_point_sampling_on_500_routes():
    counts = compare_with_sampling([build_area([ring]) for ring in RINGS.values()], 500)

    assert counts["crossings"] > 500
    assert counts["mismatchedSamples"] == 0


def test_crossing_is_continuous_at_the_antimeridian():
    path = RoutePath([(0, 178), (0, -178)])

    ranges = path.intersect_area(build_area([build_box(179, -1, 181, 1)]))

    assert ranges == [pytest.approx((60, 180), abs=0.2)]


def test_route_that_reverses_crosses_an_area_twice():
    path = RoutePath([(0, 0), (0, 3), (0, 0.5)])

    ranges = path.intersect_area(build_area([build_box(1, -1, 2, 1)]))

    assert [round(start) for start, _ in ranges] == [60, 240]


def test_corridor_locates_items_across_the_antimeridian():
    index = PointIndex([((0.25, -179), "near"), ((0.5, -179), "far")])

    ((item, location),) = RoutePath([(0, 178), (0, -178)]).list_in_corridor(index)

    assert (item, round(location.distance_nm), location.offset_nm) == ("near", 180, 15)


def test_stations_at_one_position_are_inside_the_area_around_it():
    path = RoutePath([(1, 1), (1, 1)])

    assert path.intersect_area(build_area([build_box(0, 0, 2, 2)])) == [(0, 0)]
