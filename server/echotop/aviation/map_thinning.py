from collections.abc import Mapping
from itertools import product

from echotop.geo.geodesy import LatLon
from echotop.geo.tiles import TileIndex

# Exceeds the app's marker size, because a phone's map gives a marker's whole square to its taps.
MARKER_SPACING_POINTS = 62
MAX_MERCATOR_LAT = 85

Point = tuple[float, float]
# A cell is as wide as the marker spacing, so it has at most one marker.
MarkersByCell = dict[tuple[int, int], tuple[Point, str]]


def group_stations(positions: Mapping[str, LatLon], zoom: int) -> dict[str, list[str]]:
    """Map each ID to its group, whose first ID has the marker that overlaps the others at `zoom`.

    The earlier of two stations in `positions` gets the marker.
    """
    markers: MarkersByCell = {}
    groups: dict[str, list[str]] = {}
    for station_id, position in positions.items():
        x, y = _project_position(position, zoom)
        if marker_id := _find_overlapping_marker(x, y, markers):
            groups[station_id] = groups[marker_id]
            groups[marker_id].append(station_id)
        else:
            groups[station_id] = [station_id]
            markers[int(x), int(y)] = ((x, y), station_id)
    return groups


def _find_overlapping_marker(x: float, y: float, markers: MarkersByCell) -> str | None:
    column, row = int(x), int(y)
    for cell in product((column, column - 1, column + 1), (row, row - 1, row + 1)):
        if cell in markers:
            (marker_x, marker_y), station_id = markers[cell]
            if abs(x - marker_x) < 1 and abs(y - marker_y) < 1:
                return station_id
    return None


def _project_position(position: LatLon, zoom: int) -> Point:
    """Return Web Mercator coordinates in units of the marker spacing."""
    lat = max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, position[0]))
    x, y = TileIndex(zoom, 0, 0).convert_to_pixel(position[1], lat)
    return x / MARKER_SPACING_POINTS, y / MARKER_SPACING_POINTS
