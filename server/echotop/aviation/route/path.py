"""A route's geometry. Distances are nautical miles along its great circles."""

import math
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from echotop.aviation.route.schemas import RoutePoint
from echotop.geo.geodesy import (
    EARTH_RADIUS_NM,
    LatLon,
    compute_destination,
    compute_distance_nm,
    compute_true_bearing_deg,
)
from echotop.geo.point_index import Item, PointIndex
from echotop.geo.rings import list_world_copies

Range = tuple[float, float]

# Weather within this distance of the route is included.
CORRIDOR_RADIUS_NM = 25
VERTEX_SPACING_NM = 2
POINT_SPACING_NM = 25


class RouteLocation(NamedTuple):
    position: LatLon
    distance_nm: float
    offset_nm: float


def merge_ranges(ranges: list[Range]) -> list[Range]:
    merged: list[Range] = []
    for start, end in sorted(ranges):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged


class Leg:
    def __init__(self, origin: LatLon, target: LatLon, start_nm: float) -> None:
        self._origin = origin
        self._course_deg = compute_true_bearing_deg(origin, target)
        self.start_nm = start_nm
        self.end_nm = start_nm + compute_distance_nm(origin, target)
        vertices = [self.compute_position(item) for item in self.list_distances(VERTEX_SPACING_NM)]
        lats, lons = np.transpose(vertices)
        line = shapely.LineString(np.column_stack([np.unwrap(lons, period=360), lats]))
        # `make_valid` converts the line between two stations at one position to a point.
        self.lines = list_world_copies(shapely.make_valid(line))

    def list_distances(self, max_spacing_nm: float) -> list[float]:
        interval_count = max(1, math.ceil((self.end_nm - self.start_nm) / max_spacing_nm))
        return list(map(float, np.linspace(self.start_nm, self.end_nm, interval_count + 1)))

    def compute_position(self, distance_nm: float) -> LatLon:
        return compute_destination(self._origin, self._course_deg, distance_nm - self.start_nm)

    def locate_position(self, position: LatLon) -> RouteLocation:
        """Project `position` onto the nearest point of the leg."""
        arc = compute_distance_nm(self._origin, position) / EARTH_RADIUS_NM
        angle = math.radians(compute_true_bearing_deg(self._origin, position) - self._course_deg)
        along_arc = math.atan2(math.sin(arc) * math.cos(angle), math.cos(arc))
        distance_nm = min(self.start_nm + max(0, along_arc) * EARTH_RADIUS_NM, self.end_nm)
        offset_nm = compute_distance_nm(self.compute_position(distance_nm), position)
        return RouteLocation(position, round(distance_nm, 1), round(offset_nm, 1))

    def intersect_area(self, area: BaseGeometry) -> list[Range]:
        ranges = []
        for part in shapely.get_parts(shapely.intersection(self.lines, area)):
            if not part.is_empty:
                endpoints = shapely.get_coordinates(part)[[0, -1]].tolist()
                distances = [self.locate_position((lat, lon)).distance_nm for lon, lat in endpoints]
                ranges.append((min(distances), max(distances)))
        return ranges


class RoutePath:
    def __init__(self, positions: list[LatLon]) -> None:
        self._legs: list[Leg] = []
        self.length_nm = 0.0
        for origin, target in pairwise(positions):
            self._legs.append(Leg(origin, target, self.length_nm))
            self.length_nm = self._legs[-1].end_nm
        self.airport_distances_nm = [0, *(round(leg.end_nm, 1) for leg in self._legs)]
        self._tree = shapely.STRtree([line for leg in self._legs for line in leg.lines])

    def compute_position(self, distance_nm: float) -> LatLon:
        leg = next((leg for leg in self._legs if distance_nm < leg.end_nm), self._legs[-1])
        return leg.compute_position(distance_nm)

    def intersect_area(self, area: BaseGeometry) -> list[Range]:
        # Most areas are far from the route, and their bounds suffice to reject them.
        if self._tree.query(area).size == 0:
            return []
        return merge_ranges([item for leg in self._legs for item in leg.intersect_area(area)])

    def list_points(self) -> list[RoutePoint]:
        distances = {item for leg in self._legs for item in leg.list_distances(POINT_SPACING_NM)}
        return [self._build_point(distance_nm) for distance_nm in sorted(distances)]

    def list_in_corridor(self, index: PointIndex[Item]) -> list[tuple[Item, RouteLocation]]:
        """Return the items within CORRIDOR_RADIUS_NM, in the order flown."""
        radius_nm = math.hypot(CORRIDOR_RADIUS_NM, POINT_SPACING_NM / 2)
        neighbors = {
            id(neighbor.item): neighbor
            for point in self.list_points()
            for neighbor in index.list_within_radius((point.lat, point.lon), radius_nm)
        }
        located = [
            (item, self._locate_position(position)) for item, position, _ in neighbors.values()
        ]
        return sorted(
            (pair for pair in located if pair[1].offset_nm <= CORRIDOR_RADIUS_NM),
            key=lambda pair: pair[1].distance_nm,
        )

    def _locate_position(self, position: LatLon) -> RouteLocation:
        locations = [leg.locate_position(position) for leg in self._legs]
        return min(locations, key=lambda location: location.offset_nm)

    def _build_point(self, distance_nm: float) -> RoutePoint:
        lat, lon = self.compute_position(distance_nm)
        course_deg = compute_true_bearing_deg((lat, lon), self.compute_position(distance_nm + 0.1))
        return RoutePoint(
            lat=round(lat, 3),
            lon=round(lon, 3),
            distance_nm=round(distance_nm, 1),
            course_deg=round(course_deg) % 360,
        )
