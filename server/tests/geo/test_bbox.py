import pytest

from echotop.core.errors import InvalidInputError
from echotop.geo.bbox import parse_bbox


@pytest.mark.parametrize("bbox", ["", "1,2,3", "-97.5,37,-92,41", "0,41,1,37", "0,0,181,1"])
def test_invalid_bbox_is_rejected(bbox):
    with pytest.raises(InvalidInputError, match="bbox"):
        parse_bbox(bbox)


def test_bbox_across_antimeridian_splits_in_two():
    boxes = parse_bbox("170,50,-170,55").split_at_antimeridian()

    assert boxes == [(170, 50, 180, 55), (-180, 50, -170, 55)]


@pytest.mark.parametrize(("lon", "is_inside"), [(175, True), (-175, True), (0, False)])
def test_bbox_across_antimeridian_contains_both_sides(lon, is_inside):
    assert parse_bbox("170,50,-170,55").contains_point(52, lon) is is_inside
