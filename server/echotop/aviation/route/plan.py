"""The validated stations and altitude of a route."""

from dataclasses import dataclass
from itertools import pairwise

from echotop.aviation.directory import StationDirectory
from echotop.aviation.route.path import Range, RoutePath, merge_ranges
from echotop.aviation.schemas import Station
from echotop.aviation.station_ids import parse_station_id
from echotop.core.errors import InvalidInputError
from echotop.core.units import METERS_PER_FOOT
from echotop.geo.geodesy import LatLon, compute_distance_nm
from echotop.geo.united_states import CONTIGUOUS_BOUNDS

MIN_STATION_COUNT = 2
MAX_STATION_COUNT = 6
MAX_LENGTH_NM = 1500
MIN_ALTITUDE_FT = 500
MAX_ALTITUDE_FT = 45_000
ALTITUDE_MARGIN_FT = 1000
# The minimum gradient of an instrument departure. A steeper flight leaves a layer sooner.
CLIMB_FT_PER_NM = 200


@dataclass(frozen=True)
class RoutePlan:
    stations: list[Station]
    positions: list[LatLon]
    altitude_ft: int
    path: RoutePath

    @property
    def is_in_contiguous_states(self) -> bool:
        """The bounds include parts of Canada and Mexico, and a few K stations are in Alaska."""
        return all(station.icao.startswith("K") for station in self.stations) and all(
            CONTIGUOUS_BOUNDS.contains_point(*position) for position in self.positions
        )

    def list_ranges_in_layer(self, base_ft: int | None, top_ft: int | None) -> list[Range]:
        """Return where the flight can be in a layer, which includes climb and descent."""
        if base_ft is not None and base_ft - ALTITUDE_MARGIN_FT > self.altitude_ft:
            return []
        if top_ft is None or top_ft + ALTITUDE_MARGIN_FT >= self.altitude_ft:
            return [(0, self.path.airport_distances_nm[-1])]
        ranges = []
        for station, distance_nm in zip(self.stations, self.path.airport_distances_nm, strict=True):
            climb_ft = top_ft + ALTITUDE_MARGIN_FT - _get_elevation_ft(station)
            climb_nm = round(max(0, climb_ft) / CLIMB_FT_PER_NM)
            ranges.append((distance_nm - climb_nm, distance_nm + climb_nm))
        return merge_ranges(ranges)


def parse_route_ids(ids: str) -> list[str]:
    station_ids = [parse_station_id(token, "ids") for token in ids.replace(",", " ").split()]
    if not MIN_STATION_COUNT <= len(station_ids) <= MAX_STATION_COUNT:
        message = f"ids must have {MIN_STATION_COUNT} to {MAX_STATION_COUNT} stations"
        raise InvalidInputError(f"{message}, got {len(station_ids)}", parameter="ids")
    for station_id in station_ids:
        if station_ids.count(station_id) > 1:
            raise InvalidInputError(f"ids repeats the station {station_id}", parameter="ids")
    return station_ids


def build_plan(station_ids: list[str], altitude_ft: int, directory: StationDirectory) -> RoutePlan:
    positions = [_get_position(station_id, directory) for station_id in station_ids]
    length_nm = round(sum(compute_distance_nm(*pair) for pair in pairwise(positions)))
    if length_nm > MAX_LENGTH_NM:
        message = f"ids must span at most {MAX_LENGTH_NM} nm, got {length_nm}"
        raise InvalidInputError(message, parameter="ids")
    stations = [directory.entries[station_id].station for station_id in station_ids]
    for station in stations:
        if altitude_ft <= (elevation_ft := _get_elevation_ft(station)):
            message = f"altitudeFt must exceed the elevation of {station.icao} ({elevation_ft})"
            raise InvalidInputError(f"{message}, got {altitude_ft}", parameter="altitudeFt")
    return RoutePlan(stations, positions, altitude_ft, RoutePath(positions))


def _get_position(station_id: str, directory: StationDirectory) -> LatLon:
    entry = directory.entries.get(station_id)
    if entry is None or entry.position is None:
        raise InvalidInputError(f"ids has the unknown station {station_id}", parameter="ids")
    return entry.position


def _get_elevation_ft(station: Station) -> int:
    """An unknown elevation counts as sea level, which gives the longest climb."""
    return round((station.elevation_m or 0) / METERS_PER_FOOT)
