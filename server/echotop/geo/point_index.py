import math
from collections.abc import Iterable
from typing import Generic, NamedTuple, TypeVar

import shapely

from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import NM_PER_LATITUDE_DEG, LatLon, compute_distance_nm

Item = TypeVar("Item")


class Neighbor(NamedTuple, Generic[Item]):
    item: Item
    position: LatLon
    distance_nm: float


class PointIndex(Generic[Item]):
    """An R-tree of items by position."""

    def __init__(self, entries: Iterable[tuple[LatLon, Item]]) -> None:
        self._entries = list(entries)
        self._tree = shapely.STRtree([shapely.Point(lon, lat) for (lat, lon), _ in self._entries])

    def list_in_bbox(self, bbox: Bbox) -> list[tuple[Item, LatLon]]:
        _, indexes = self._tree.query([shapely.box(*box) for box in bbox.split_at_antimeridian()])
        entries = [self._entries[index] for index in sorted(indexes.tolist())]
        return [(item, position) for position, item in entries]

    def list_within_radius(self, origin: LatLon, radius_nm: float) -> list[Neighbor[Item]]:
        """Return the items within a great-circle distance of `origin`, nearest first."""
        _, indexes = self._tree.query(_list_search_boxes(origin, radius_nm))
        neighbors = []
        for index in sorted(set(indexes.tolist())):
            position, item = self._entries[index]
            distance_nm = compute_distance_nm(origin, position)
            if distance_nm <= radius_nm:
                neighbors.append(Neighbor(item, position, distance_nm))
        return sorted(neighbors, key=lambda neighbor: neighbor.distance_nm)


def _list_search_boxes(origin: LatLon, radius_nm: float) -> list[shapely.Polygon]:
    """Return the bounds of the circle, repeated at ±360° for the antimeridian."""
    lat, lon = origin
    lat_radius = radius_nm / NM_PER_LATITUDE_DEG
    lon_radius = min(180, lat_radius / math.cos(math.radians(min(90, abs(lat) + lat_radius))))
    # Creating a box takes longer than querying it, so those outside ±180° are omitted.
    return [
        shapely.box(center - lon_radius, lat - lat_radius, center + lon_radius, lat + lat_radius)
        for center in (lon - 360, lon, lon + 360)
        if abs(center) - lon_radius <= 180
    ]
