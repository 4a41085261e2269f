"""Selection of stations whose map markers do not overlap."""

import math
from collections import defaultdict
from collections.abc import Mapping
from itertools import product

from echotop.geo.geodesy import LatLon

# The width of the world at zoom 0.
WORLD_SIZE_POINTS = 256
MARKER_SPACING_POINTS = 50
MAX_MERCATOR_LAT = 85

Point = tuple[float, float]


def thin_stations(positions: Mapping[str, LatLon], zoom: int) -> set[str]:
    """Return the IDs to show at `zoom`. Of two stations that collide, the earlier one is kept."""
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
    lat = math.radians(max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, position[0])))
    scale = WORLD_SIZE_POINTS * 2**zoom / MARKER_SPACING_POINTS
    return (position[1] / 360 + 0.5) * scale, (0.5 - math.asinh(math.tan(lat)) / math.tau) * scale
