from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

from echotop.geodesy import METERS_PER_NAUTICAL_MILE, LatLon, compute_distance_m

Item = TypeVar("Item")

NM_PER_LATITUDE_DEG = 60


@dataclass(frozen=True)
class Neighbor(Generic[Item]):
    item: Item
    position: LatLon
    distance_nm: float


def list_within_radius(
    candidates: Iterable[tuple[LatLon, Item]], origin: LatLon, radius_nm: float
) -> list[Neighbor[Item]]:
    """Return the candidates within a great-circle distance of `origin`, nearest first."""
    neighbors = [
        Neighbor(item, position, compute_distance_m(origin, position) / METERS_PER_NAUTICAL_MILE)
        for position, item in candidates
        # The latitude test excludes most of the world without trigonometry.
        if abs(position[0] - origin[0]) * NM_PER_LATITUDE_DEG <= radius_nm
    ]
    return sorted(
        (neighbor for neighbor in neighbors if neighbor.distance_nm <= radius_nm),
        key=lambda neighbor: neighbor.distance_nm,
    )
