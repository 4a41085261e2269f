from echotop.geo.bbox import Bbox
from echotop.geo.grid import GridPoint

# Outer bounds of the provider's zones. Inside them, a point lookup determines coverage.
COVERAGE_BOUNDS = {
    "Contiguous states": Bbox(-132, 22, -63, 51),
    "Alaska": Bbox(-180, 47, -128, 77),
    "Western Aleutians": Bbox(165, 47, 180, 63),
    "Hawaii": Bbox(-180, 14, -150, 32),
    "Puerto Rico and Virgin Islands": Bbox(-69, 16, -63, 20),
    "Guam and Micronesia": Bbox(130, 0, 175, 22),
    "American Samoa": Bbox(-174, -16, -167, -10),
}


def is_within_coverage_bounds(point: GridPoint) -> bool:
    return any(box.contains_point(point.lat, point.lon) for box in COVERAGE_BOUNDS.values())
