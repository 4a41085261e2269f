import hashlib
import re
from typing import get_args

from pydantic import JsonValue

from echotop.core.units import KNOTS_PER_MPH
from echotop.geo.bbox import Bbox
from echotop.outlooks.schemas import StormReport, StormReportKind
from echotop.providers.outlooks.payloads import FeatureCollection, StormReportFeature
from echotop.providers.rows import parse_document, parse_valid_rows

# The first match decides.
KIND_PATTERNS: dict[StormReportKind, str] = {
    "tornado": "TORNADO|SPOUT|FUNNEL",
    "hail": "HAIL",
    "winter": r"SNOW|BLIZZARD|SLEET|FREEZ|\bICE\b|CHILL|COLD|AVALANCHE",
    "wind": "WND|WIND|DOWNBURST",
    "flood": "FLOOD|SURGE|DEBRIS FLOW",
    "rain": "RAIN",
}
KIND_ORDER = get_args(StormReportKind)
ABBREVIATIONS = {
    "TSTM": "thunderstorm",
    "WND": "wind",
    "GST": "gust",
    "DMG": "damage",
    "SUST": "sustained",
}
KNOTS_PER_UNIT = {"MPH": KNOTS_PER_MPH, "KT": 1, "KTS": 1, "KNOT": 1, "KNOTS": 1}
THINNING_CELLS_PER_SIDE = 32


def parse_storm_reports(body: bytes) -> list[StormReport]:
    """Return the most significant first. A report that a summary repeats is returned once."""
    rows = parse_document(body, FeatureCollection[JsonValue]).features
    reports = map(_build_report, parse_valid_rows(rows, StormReportFeature))
    return sorted({report.id: report for report in reports}.values(), key=_get_sort_key)


def thin_reports(reports: list[StormReport], bbox: Bbox) -> list[StormReport]:
    """Keep the first report in each cell of a grid over `bbox`."""
    width_deg = sum(box.east - box.west for box in bbox.split_at_antimeridian())
    cell_deg = max(width_deg, bbox.north - bbox.south) / THINNING_CELLS_PER_SIDE
    reports_by_cell: dict[tuple[float, float], StormReport] = {}
    for report in reports:
        reports_by_cell.setdefault((report.lat // cell_deg, report.lon // cell_deg), report)
    return list(reports_by_cell.values())


def _get_sort_key(report: StormReport) -> tuple[int, bool, float, float]:
    magnitude = report.size_in or report.wind_kt or 0
    # A funnel cloud has the same kind as a tornado, and must not replace it.
    return (
        KIND_ORDER.index(report.kind),
        report.title != "Tornado",
        -magnitude,
        -report.time.timestamp(),
    )


def _classify_report(type_text: str) -> StormReportKind:
    for kind, pattern in KIND_PATTERNS.items():
        if re.search(pattern, type_text):
            return kind
    return "other"


def _build_report(feature: StormReportFeature) -> StormReport:
    row, (lon, lat) = feature.properties, feature.geometry.coordinates
    type_text, unit, magnitude = row.type_text.upper(), (row.unit or "").upper(), row.magnitude
    identity = f"{row.time} {lat} {lon} {type_text} {magnitude}"
    knots_per_unit = KNOTS_PER_UNIT.get(unit)
    return StormReport(
        id=hashlib.blake2b(identity.encode(), digest_size=6).hexdigest(),
        kind=_classify_report(type_text),
        title=re.sub(
            r"\w+", lambda word: ABBREVIATIONS.get(word[0], word[0]), type_text
        ).capitalize(),
        time=row.time,
        lat=lat,
        lon=lon,
        size_in=magnitude if magnitude and unit.startswith("IN") else None,
        wind_kt=round(magnitude * knots_per_unit, 1) if magnitude and knots_per_unit else None,
        location=", ".join(filter(None, [row.city, row.state])) or None,
        reporter=row.source or None,
        remark=row.remark or None,
    )
