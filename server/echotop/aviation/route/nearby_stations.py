"""Samples the reporting stations along a route."""

import re
from collections import defaultdict
from datetime import datetime

from echotop.aviation.directory import DirectoryEntry, StationDirectory
from echotop.aviation.latest_reports import (
    ReportsByStation,
    decode_raw_report,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.route.path import CORRIDOR_RADIUS_NM, RouteLocation, RoutePath
from echotop.aviation.search_service import STALE_METAR_AGE

LocatedEntry = tuple[DirectoryEntry, RouteLocation]

MAX_SECTION_COUNT = 8
MIN_SECTION_NM = 50
HAZARD_CODES = {"FC", "TS", "GR", "SQ", "FZ", "PL", "VA", "SS", "DS", "WS", "CB"}
HAZARD_SEVERITY = 3
CATEGORY_SEVERITIES = {"IFR": 1, "LIFR": 2}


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
        worst = max(section, key=lambda pair: _compute_severity(metars, pair[0].station.icao, now))
        selected += [worst] if worst is section[0] else [section[0], worst]
    return sorted(selected, key=lambda pair: pair[1].distance_nm)


def _compute_severity(metars: ReportsByStation, station_id: str, now: datetime) -> int:
    """Return 0 unless a current METAR has hazardous weather, IFR or LIFR."""
    if not has_report_since(metars, station_id, now - STALE_METAR_AGE):
        return 0
    metar = decode_raw_report(metars[station_id])
    letter_pairs = re.findall("[A-Z]{2}", " ".join(list_weather_codes(metar)))
    hazard_severity = 0 if HAZARD_CODES.isdisjoint(letter_pairs) else HAZARD_SEVERITY
    return hazard_severity + CATEGORY_SEVERITIES.get(metar.category, 0)


def _is_near_airport(path: RoutePath, location: RouteLocation) -> bool:
    return any(
        abs(location.distance_nm - airport_nm) < CORRIDOR_RADIUS_NM
        for airport_nm in path.airport_distances_nm
    )
