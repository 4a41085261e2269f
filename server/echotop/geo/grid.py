"""The 0.1° grid point, the only form of location that the API accepts."""

import re
from dataclasses import dataclass
from typing import Annotated

from fastapi import Query

from echotop.core.errors import InvalidInputError

GRID_PATTERN = re.compile(r" *(-?\d{1,3}(?:\.\d)?) *, *(-?\d{1,3}(?:\.\d)?) *", re.ASCII)

GridQuery = Annotated[
    str,
    Query(
        max_length=64,
        description="`lat,lon` in degrees, each with at most one decimal.",
        examples=["40.7,-74.0"],
    ),
]


@dataclass(frozen=True, slots=True)
class GridPoint:
    lat: float
    lon: float

    @property
    def key(self) -> str:
        return f"{self.lat:z.1f},{self.lon:z.1f}"


def parse_grid_point(grid: str) -> GridPoint:
    """Reject more than one decimal instead of rounding, which would hide a client bug."""
    match = GRID_PATTERN.fullmatch(grid)
    if match is None:
        raise InvalidInputError(
            f"grid must be 'lat,lon' with at most one decimal each, got {grid!r}", parameter="grid"
        )
    point = GridPoint(lat=float(match[1]), lon=float(match[2]))
    if abs(point.lat) > 90 or abs(point.lon) > 180:
        raise InvalidInputError(
            f"grid must have lat within ±90 and lon within ±180, got {grid!r}", parameter="grid"
        )
    return point
