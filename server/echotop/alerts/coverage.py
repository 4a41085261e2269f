"""Where the provider issues alerts."""

import shapely

from echotop.geo.bbox import Bbox
from echotop.geo.grid import GridPoint
from echotop.geo.united_states import CONTIGUOUS_BOUNDS, UNITED_STATES_AREA

# Outer bounds of the provider's zones.
COVERAGE_BOUNDS = {
    "Contiguous states": CONTIGUOUS_BOUNDS,
    "Alaska": Bbox(-180, 47, -128, 77),
    "Western Aleutians": Bbox(165, 47, 180, 63),
    "Hawaii": Bbox(-180, 14, -150, 32),
    "Puerto Rico and Virgin Islands": Bbox(-69, 16, -63, 20),
    "Guam and Micronesia": Bbox(130, 0, 175, 22),
    "American Samoa": Bbox(-174, -16, -167, -10),
}


def get_known_coverage(point: GridPoint) -> bool | None:
    """Return None across a border or offshore, where only a point lookup determines coverage."""
    if shapely.contains_xy(UNITED_STATES_AREA, point.lon, point.lat):
        return True
    if any(box.contains_point(point.lat, point.lon) for box in COVERAGE_BOUNDS.values()):
        return None
    return False
