"""Samples the reporting stations along a route."""

from collections import defaultdict
from datetime import datetime

from echotop.aviation.directory import DirectoryEntry, StationDirectory
from echotop.aviation.latest_reports import ReportsByStation
from echotop.aviation.route.path import CORRIDOR_RADIUS_NM, RouteLocation, RoutePath
from echotop.aviation.severity import CATEGORY_RANKS, compute_severity

LocatedEntry = tuple[DirectoryEntry, RouteLocation]

MAX_SECTION_COUNT = 8
MIN_SECTION_NM = 50


def select_nearby_stations(
    path: RoutePath,
    directory: StationDirectory,
    metars: ReportsByStation,
    tafs: ReportsByStation,
    now: datetime,
) -> list[LocatedEntry]:
    """Return per section the nearest station, preferring a TAF, and the most severe METAR."""
    candidates = [
        (entry, location)
        for entry, location in path.list_in_corridor(directory.index)
        if (entry.station.icao in metars or entry.station.icao in tafs)
        and not _is_near_airport(path, location)
    ]
    candidates.sort(key=lambda pair: (pair[0].station.icao not in tafs, pair[1].offset_nm))
    section_nm = max(MIN_SECTION_NM, path.length_nm / MAX_SECTION_COUNT)
    sections: dict[float, list[LocatedEntry]] = defaultdict(list)
    for entry, location in candidates:
        sections[location.distance_nm // section_nm].append((entry, location))
    selected = []
    for section in sections.values():
        worst = max(section, key=lambda pair: _rank_station(metars, pair[0].station.icao, now))
        selected += [worst] if worst is section[0] else [section[0], worst]
    return sorted(selected, key=lambda pair: pair[1].distance_nm)


def _rank_station(metars: ReportsByStation, station_id: str, now: datetime) -> tuple[bool, int]:
    """Hazardous weather outranks the category. MVFR is no finding, so it ties with VFR."""
    severity = compute_severity(metars, station_id, now)
    return severity.has_hazard, max(severity.category_rank, CATEGORY_RANKS["MVFR"])


def _is_near_airport(path: RoutePath, location: RouteLocation) -> bool:
    return any(
        abs(location.distance_nm - airport_nm) < CORRIDOR_RADIUS_NM
        for airport_nm in path.airport_distances_nm
    )
