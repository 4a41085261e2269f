import numpy as np
import shapely

from echotop.imagery.areas import convert_to_coordinates
from echotop.imagery.schemas import MultiPolygonCoordinates
from echotop.nowcast.field import NO_COVERAGE_CODE
from echotop.nowcast.mosaic import MAX_SCALE, UNIT_DEG, Mosaic

STEP_DEG = MAX_SCALE * UNIT_DEG


def trace_coverage(mosaic: Mosaic) -> MultiPolygonCoordinates:
    """Return the outline of the covered cells, to within about STEP_DEG."""
    grid = mosaic.grid
    is_covered = mosaic.read_codes(grid.get_full_window(MAX_SCALE)) != NO_COVERAGE_CODE
    # Each run of covered cells in a row has two edges.
    rows, edges = np.nonzero(np.diff(is_covered, prepend=False, append=False))
    runs = shapely.box(edges[::2], rows[::2], edges[1::2], rows[::2] + 1)
    outline = shapely.transform(
        shapely.union_all(runs).simplify(1),
        lambda points: np.round(points * (STEP_DEG, -STEP_DEG) + (grid.west, grid.north), 2),
    )
    return convert_to_coordinates(outline)
