"""Selects the advisories, stations and aircraft reports along a route."""

import math
from functools import lru_cache

from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from echotop.aviation.aircraft_summaries import summarize_aircraft_report
from echotop.aviation.directory import DirectoryEntry, StationDirectory
from echotop.aviation.hazards.advisory_set import AdvisoryArea
from echotop.aviation.latest_reports import ReportsByStation
from echotop.aviation.route.path import CORRIDOR_RADIUS_NM, Range, RouteLocation, RoutePath
from echotop.aviation.route.plan import RoutePlan
from echotop.aviation.route.schemas import RouteAdvisory, RouteAircraftReport, RouteRange
from echotop.geo.point_index import NM_PER_LATITUDE_DEG
from echotop.providers.aviation_weather.payloads import AircraftReportRow

LocatedEntry = tuple[DirectoryEntry, RouteLocation]

MAX_NEARBY_STATION_COUNT = 8
MIN_STATION_SECTION_NM = 50
# An aircraft report describes the air within this distance above and below its altitude.
REPORT_LAYER_FT = 3000
MAX_BUFFER_LAT = 85


def match_advisory(plan: RoutePlan, entry: AdvisoryArea) -> RouteAdvisory | None:
    advisory, area = entry
    if advisory.has_thunderstorms:
        layer_ranges = plan.list_ranges_in_layer(None, None)
    else:
        top_ft = None if advisory.is_top_lower_bound else advisory.top_ft
        layer_ranges = plan.list_ranges_in_layer(advisory.base_ft, top_ft)
    corridor_ranges = _intersect_ranges(plan.path.intersect_area(_buffer_area(area)), layer_ranges)
    if not corridor_ranges:
        return None
    crossings = _intersect_ranges(plan.path.intersect_area(area), layer_ranges)
    return RouteAdvisory(advisory=advisory, crossings=crossings, corridor_ranges=corridor_ranges)


def match_aircraft_report(
    plan: RoutePlan, located_row: tuple[AircraftReportRow, RouteLocation]
) -> RouteAircraftReport | None:
    row, (position, distance_nm, offset_nm) = located_row
    summary = summarize_aircraft_report(row, position)
    if summary.altitude_ft is not None and not summary.has_thunderstorms:
        ranges = plan.list_ranges_in_layer(
            summary.altitude_ft - REPORT_LAYER_FT, summary.altitude_ft + REPORT_LAYER_FT
        )
        if not any(start <= distance_nm <= end for start, end in ranges):
            return None
    return RouteAircraftReport(**vars(summary), distance_nm=distance_nm, offset_nm=offset_nm)


def select_nearby_stations(
    path: RoutePath, directory: StationDirectory, metars: ReportsByStation, tafs: ReportsByStation
) -> list[LocatedEntry]:
    """Return one reporting station per section of the route, if possible one with a TAF."""
    candidates = [
        (entry, location)
        for entry, location in path.list_in_corridor(directory.index)
        if (entry.station.icao in metars or entry.station.icao in tafs)
        and not _is_near_airport(path, location)
    ]
    candidates.sort(key=lambda pair: (pair[0].station.icao not in tafs, pair[1].offset_nm))
    section_nm = max(MIN_STATION_SECTION_NM, path.length_nm / MAX_NEARBY_STATION_COUNT)
    entries_by_section: dict[float, LocatedEntry] = {}
    for entry, location in candidates:
        entries_by_section.setdefault(location.distance_nm // section_nm, (entry, location))
    return [entries_by_section[section] for section in sorted(entries_by_section)]


def _is_near_airport(path: RoutePath, location: RouteLocation) -> bool:
    return any(
        abs(location.distance_nm - airport_nm) < CORRIDOR_RADIUS_NM
        for airport_nm in path.airport_distances_nm
    )


# The three feeds have about 300 areas, and every route tests all of them.
@lru_cache(maxsize=512)
def _buffer_area(area: BaseGeometry) -> BaseGeometry:
    """Extend `area` by at least CORRIDOR_RADIUS_NM, using the scale of its poleward edge."""
    radius_deg = CORRIDOR_RADIUS_NM / NM_PER_LATITUDE_DEG
    _, south, _, north = area.bounds
    max_lat = min(MAX_BUFFER_LAT, max(abs(south), abs(north)) + radius_deg)
    lon_scale = math.cos(math.radians(max_lat))
    buffered_area = scale(area, xfact=lon_scale, origin=(0, 0)).buffer(radius_deg)
    return scale(buffered_area, xfact=1 / lon_scale, origin=(0, 0))


def _intersect_ranges(ranges: list[Range], other_ranges: list[Range]) -> list[RouteRange]:
    return [
        RouteRange(start_nm=round(max(start, other_start), 1), end_nm=round(min(end, other_end), 1))
        for start, end in ranges
        for other_start, other_end in other_ranges
        if start <= other_end and other_start <= end
    ]
