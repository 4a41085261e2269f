from collections import defaultdict
from collections.abc import Mapping
from itertools import product

from echotop.geo.geodesy import LatLon
from echotop.geo.tiles import TileIndex

MARKER_SPACING_POINTS = 50
MAX_MERCATOR_LAT = 85

Point = tuple[float, float]


def thin_stations(positions: Mapping[str, LatLon], zoom: int) -> set[str]:
    """Return the IDs to show at `zoom`. On overlap, the first in `positions` is kept."""
    points_by_cell: defaultdict[tuple[int, int], list[Point]] = defaultdict(list)
    station_ids: set[str] = set()
    for station_id, position in positions.items():
        x, y = _project_position(position, zoom)
        column, row = int(x), int(y)
        neighbors = points_by_cell.get((column, row), [])
        if all(max(abs(x - other_x), abs(y - other_y)) >= 1 for other_x, other_y in neighbors):
            station_ids.add(station_id)
            for cell in product(range(column - 1, column + 2), range(row - 1, row + 2)):
                points_by_cell[cell].append((x, y))
    return station_ids


def _project_position(position: LatLon, zoom: int) -> Point:
    """Return Web Mercator coordinates in units of the marker spacing."""
    lat = max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, position[0]))
    x, y = TileIndex(zoom, 0, 0).convert_to_pixel(position[1], lat)
    return x / MARKER_SPACING_POINTS, y / MARKER_SPACING_POINTS
