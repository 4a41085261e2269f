"""The map area of a request, in whole degrees so that it cannot reveal a position."""

import re
from typing import Annotated, NamedTuple

from fastapi import Query

from echotop.core.errors import InvalidInputError

BBOX_PATTERN = re.compile(r"-?\d{1,3}(,-?\d{1,3}){3}", re.ASCII)

BboxQuery = Annotated[
    str,
    Query(
        max_length=64,
        description="`west,south,east,north` in whole degrees. West > east crosses 180°.",
        examples=["-97,37,-92,41"],
    ),
]


class Bbox(NamedTuple):
    west: int
    south: int
    east: int
    north: int

    def contains_point(self, lat: float, lon: float) -> bool:
        if not self.south <= lat <= self.north:
            return False
        if self.west <= self.east:
            return self.west <= lon <= self.east
        return lon >= self.west or lon <= self.east

    def split_at_antimeridian(self) -> list["Bbox"]:
        if self.west <= self.east:
            return [self]
        return [self._replace(east=180), self._replace(west=-180)]


def parse_bbox(bbox: str) -> Bbox:
    if BBOX_PATTERN.fullmatch(bbox):
        box = Bbox(*map(int, bbox.split(",")))
        if -90 <= box.south < box.north <= 90 and max(abs(box.west), abs(box.east)) <= 180:
            return box
    raise InvalidInputError(
        f"bbox must be 'west,south,east,north' in whole degrees, with south < north, got {bbox!r}",
        parameter="bbox",
    )
