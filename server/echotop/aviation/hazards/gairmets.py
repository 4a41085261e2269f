from datetime import datetime, timedelta

from echotop.aviation.hazards.advisory_set import (
    AdvisoryArea,
    AdvisorySet,
    build_advisory_set,
    compute_advisory_id,
)
from echotop.aviation.hazards.descriptions import describe_hazard
from echotop.aviation.hazards.schemas import Advisory
from echotop.geo.areas import convert_to_geojson
from echotop.geo.rings import build_area
from echotop.providers.aviation_weather.advisory_files import parse_gairmet_file
from echotop.providers.aviation_weather.advisory_payloads import GairmetRow

# AIM 7-1-6: a snapshot's hazard is assumed throughout the intervals to both adjacent snapshots.
SNAPSHOT_INTERVAL = timedelta(hours=3)
LAST_SNAPSHOT_AFTER_EXPIRY = timedelta(hours=6)
# A contour line, not a hazard area.
FREEZING_CONTOUR_CODE = "FZLVL"


def parse_gairmets(body: bytes, _: datetime) -> AdvisorySet:
    rows, invalid_count = parse_gairmet_file(body)
    entries = (_convert_row(row) for row in rows if row.hazard != FREEZING_CONTOUR_CODE)
    return build_advisory_set(entries, invalid_count, _compute_coverage_end(rows))


def _compute_coverage_end(rows: list[GairmetRow]) -> datetime:
    """SIERRA, TANGO and ZULU update separately, so the oldest of them limits the coverage."""
    expire_times = [
        max(row.expire_time for row in rows if row.product == product)
        for product in {row.product for row in rows}
    ]
    return min(expire_times) + LAST_SNAPSHOT_AFTER_EXPIRY


def _parse_altitude_ft(text: str | None) -> int | None:
    """Return None for `null00`, `-1` and the empty string."""
    if text in ("SFC", "SFC00"):
        return 0
    return int(text) if text and text.isdecimal() else None


def _convert_row(row: GairmetRow) -> AdvisoryArea | None:
    area = build_area([row.points])
    if area.is_empty:
        return None
    is_base_freezing_level = row.min_ft_msl == "FZL"
    base = row.min_freezing_level if is_base_freezing_level else row.min_ft_msl
    raw = _format_coded_fields(row)
    kind, description = describe_hazard(row.hazard, row.severity, raw)
    advisory = Advisory(
        id=compute_advisory_id(raw, area),
        product="gairmet",
        series_id=row.product,
        kind=kind,
        description=description + (" from mountain waves" if row.due_to == "MTN WAVE" else ""),
        has_thunderstorms=False,
        valid_from=row.valid_time - SNAPSHOT_INTERVAL,
        valid_to=row.valid_time + SNAPSHOT_INTERVAL,
        snapshot_time=row.valid_time,
        base_ft=_parse_altitude_ft(base),
        top_ft=_parse_altitude_ft(row.max_ft_msl),
        is_base_freezing_level=is_base_freezing_level,
        raw=raw,
        geometry=convert_to_geojson(area),
    )
    return AdvisoryArea(advisory, area)


def _format_coded_fields(row: GairmetRow) -> str:
    has_altitudes = _parse_altitude_ft(row.max_ft_msl) is not None
    fields = [
        f"{row.product} {row.tag} VALID {row.valid_time:%d%H%M}Z",
        row.severity,
        row.hazard,
        f"{row.min_ft_msl}/{row.max_ft_msl}" if has_altitudes else None,
        row.due_to and f"DUE TO {row.due_to}",
    ]
    # The provider omits the first letter of the surface wind's `due_to`.
    return " ".join(filter(None, fields)).replace(" USTAINED", " SUSTAINED")
