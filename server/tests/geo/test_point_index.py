import random

import pytest

from echotop.core.units import METERS_PER_NAUTICAL_MILE
from echotop.geo.geodesy import compute_distance_m
from echotop.geo.point_index import PointIndex

RADIUS_NM = 300


@pytest.mark.parametrize("origin", [(39.1, -94.6), (52, 179.9), (-17, -179.9), (88, 10), (-90, 0)])
def test_result_equals_a_full_scan(origin):
    generator = random.Random(1)
    positions = [(generator.uniform(-90, 90), generator.uniform(-180, 180)) for _ in range(5000)]
    distances = sorted((compute_distance_m(origin, position), position) for position in positions)
    max_distance_m = RADIUS_NM * METERS_PER_NAUTICAL_MILE
    expected_positions = [
        position for distance, position in distances if distance <= max_distance_m
    ]

    index = PointIndex((position, None) for position in positions)

    assert [
        item.position for item in index.list_within_radius(origin, RADIUS_NM)
    ] == expected_positions


def test_empty_index_has_no_neighbors():
    assert PointIndex([]).list_within_radius((0, 0), RADIUS_NM) == []
