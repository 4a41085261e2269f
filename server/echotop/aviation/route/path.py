"""A route's geometry. Distances are nautical miles along its great circles."""

import math
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from echotop.aviation.route.schemas import RoutePoint
from echotop.geo.geodesy import (
    EARTH_RADIUS_NM,
    LatLon,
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
        lats, lons = self._compute_positions(self.list_distances(VERTEX_SPACING_NM)).T
        line = shapely.LineString(np.column_stack([np.unwrap(lons, period=360), lats]))
        # `make_valid` converts the line between two stations at one position to a point.
        self._lines = list_world_copies(shapely.make_valid(line))

    def list_distances(self, max_spacing_nm: float) -> NDArray[np.float64]:
        interval_count = max(1, math.ceil((self.end_nm - self.start_nm) / max_spacing_nm))
        return np.linspace(self.start_nm, self.end_nm, interval_count + 1)

    def compute_position(self, distance_nm: float) -> LatLon:
        lat, lon = self._compute_positions(np.array([distance_nm]))[0].tolist()
        return lat, (lon + 180) % 360 - 180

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
        for part in shapely.get_parts(shapely.intersection(self._lines, area)):
            if not part.is_empty:
                endpoints = shapely.get_coordinates(part)[[0, -1]].tolist()
                distances = [self.locate_position((lat, lon)).distance_nm for lon, lat in endpoints]
                ranges.append((min(distances), max(distances)))
        return ranges

    def _compute_positions(self, distances_nm: NDArray[np.float64]) -> NDArray[np.float64]:
        """Return one (lat, lon) row per distance. Longitudes can exceed ±180°."""
        lat, lon, course = np.radians([*self._origin, self._course_deg])
        arcs = (distances_nm - self.start_nm) / EARTH_RADIUS_NM
        sin_lats = np.sin(lat) * np.cos(arcs) + np.cos(lat) * np.sin(arcs) * np.cos(course)
        lons = lon + np.arctan2(
            np.sin(course) * np.sin(arcs) * np.cos(lat), np.cos(arcs) - np.sin(lat) * sin_lats
        )
        return np.column_stack([np.degrees(np.arcsin(sin_lats.clip(-1, 1))), np.degrees(lons)])


class RoutePath:
    def __init__(self, positions: list[LatLon]) -> None:
        self._legs: list[Leg] = []
        self.length_nm = 0.0
        for origin, target in pairwise(positions):
            self._legs.append(Leg(origin, target, self.length_nm))
            self.length_nm = self._legs[-1].end_nm
        self.airport_distances_nm = [0, *(round(leg.end_nm, 1) for leg in self._legs)]

    def compute_position(self, distance_nm: float) -> LatLon:
        leg = next((leg for leg in self._legs if distance_nm < leg.end_nm), self._legs[-1])
        return leg.compute_position(distance_nm)

    def intersect_area(self, area: BaseGeometry) -> list[Range]:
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
