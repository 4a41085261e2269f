"""Selects the advisories and aircraft reports along a route."""

import math
from functools import lru_cache

from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from echotop.aviation.aircraft_summaries import summarize_aircraft_report
from echotop.aviation.hazards.advisory_set import AdvisoryArea
from echotop.aviation.route.path import CORRIDOR_RADIUS_NM, Range, RouteLocation
from echotop.aviation.route.plan import RoutePlan
from echotop.aviation.route.schemas import RouteAdvisory, RouteAircraftReport, RouteRange
from echotop.geo.geodesy import NM_PER_LATITUDE_DEG
from echotop.providers.aviation_weather.payloads import AircraftReportRow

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


# The three feeds have several hundred areas, and every route tests all of them.
@lru_cache(maxsize=2048)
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
