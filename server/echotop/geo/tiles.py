"""XYZ tile indexes in the Web Mercator projection."""

from math import asinh, atan, degrees, pi, radians, sinh, tan
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from echotop.core.errors import InvalidInputError

TILE_SIZE = 256
# A tile of a deeper level approaches the size of a grid cell, so its index would be a position.
MAX_ZOOM = 10
WORLD_HALF_WIDTH_M = 20_037_508.342789244

Extent = tuple[float, float, float, float]


class TileIndex(NamedTuple):
    z: int
    x: int
    y: int

    def get_ancestor(self, zoom: int) -> "TileIndex":
        level_count = self.z - zoom
        return TileIndex(zoom, self.x >> level_count, self.y >> level_count)

    def compute_extent_m(self) -> Extent:
        """Return (min_x, min_y, max_x, max_y) in EPSG:3857."""
        size_m = 2 * WORLD_HALF_WIDTH_M / (1 << self.z)
        min_x = self.x * size_m - WORLD_HALF_WIDTH_M
        max_y = WORLD_HALF_WIDTH_M - self.y * size_m
        return min_x, max_y - size_m, min_x + size_m, max_y

    def compute_extent_deg(self) -> Extent:
        """Return (west, south, east, north)."""
        min_x, min_y, max_x, max_y = self.compute_extent_m()
        return *convert_to_lon_lat(min_x, min_y), *convert_to_lon_lat(max_x, max_y)

    def compute_pixel_centers_deg(
        self, size: int
    ) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
        """Return the latitude of each of `size` rows and the longitude of each column."""
        fractions, tiles_per_side = (np.arange(size) + 0.5) / size, 1 << self.z
        mercator_ys = np.pi * (1 - 2 * (self.y + fractions) / tiles_per_side)
        lats = np.degrees(np.arctan(np.sinh(mercator_ys)))
        return lats, (self.x + fractions) / tiles_per_side * 360 - 180

    def convert_to_pixel(self, lon: float, lat: float) -> tuple[float, float]:
        column = (0.5 + lon / 360) * (1 << self.z)
        row = (0.5 - asinh(tan(radians(lat))) / (2 * pi)) * (1 << self.z)
        return (column - self.x) * TILE_SIZE, (row - self.y) * TILE_SIZE


def convert_to_lon_lat(x_m: float, y_m: float) -> tuple[float, float]:
    return 180 * x_m / WORLD_HALF_WIDTH_M, degrees(atan(sinh(pi * y_m / WORLD_HALF_WIDTH_M)))


def parse_tile_index(z: int, x: int, y: int) -> TileIndex:
    _check_range("z", z, MAX_ZOOM)
    _check_range("x", x, (1 << z) - 1)
    _check_range("y", y, (1 << z) - 1)
    return TileIndex(z, x, y)


def _check_range(parameter: str, value: int, max_value: int) -> None:
    if not 0 <= value <= max_value:
        message = f"{parameter} must be between 0 and {max_value}, got {value}"
        raise InvalidInputError(message, parameter=parameter)
