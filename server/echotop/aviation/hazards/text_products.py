"""SIGMETs and Center Weather Advisories (CWA)."""

import re
from datetime import datetime, timedelta

from echotop.aviation.hazards.advisory_set import (
    AdvisoryArea,
    AdvisorySet,
    build_advisory_set,
    compute_advisory_id,
)
from echotop.aviation.hazards.descriptions import THUNDERSTORM_PATTERN, describe_hazard
from echotop.aviation.hazards.schemas import Advisory, AdvisoryProduct
from echotop.geo.areas import convert_to_geojson
from echotop.geo.rings import build_area
from echotop.providers.aviation_weather.advisory_files import parse_features
from echotop.providers.aviation_weather.advisory_payloads import CwaFeature, SigmetFeature
from echotop.reports.formatting import COMPASS_POINTS

CONVECTIVE_CODE = "CONV"
CONVECTIVE_ISSUE_MINUTE = 55
LOWER_BOUND_PATTERN = re.compile(r"\bABV\s+(FL)?\d")


def parse_sigmets(body: bytes, fetched_at: datetime) -> AdvisorySet:
    features, invalid_count = parse_features(body, SigmetFeature)
    entries = (_convert_sigmet(item) for item in features if not _is_replaced(item, features))
    return build_advisory_set(entries, invalid_count, _compute_next_issue_time(fetched_at))


def parse_cwas(body: bytes, _: datetime) -> AdvisorySet:
    features, invalid_count = parse_features(body, CwaFeature)
    entries = (
        _convert_feature(item, "cwa", item.properties.cwa_text, item.properties.name)
        for item in features
    )
    return build_advisory_set(entries, invalid_count, covered_until=None)


def _is_replaced(feature: SigmetFeature, features: list[SigmetFeature]) -> bool:
    """The provider lists an expired convective SIGMET for some minutes beside its successor."""
    sigmet = feature.properties
    return sigmet.hazard == CONVECTIVE_CODE and any(
        (other.hazard, other.fir_name) == (CONVECTIVE_CODE, sigmet.fir_name)
        and other.valid_time_from >= sigmet.valid_time_to
        for other in (item.properties for item in features)
    )


def _compute_next_issue_time(time: datetime) -> datetime:
    issue_time = time.replace(minute=CONVECTIVE_ISSUE_MINUTE, second=0, microsecond=0)
    return issue_time if issue_time > time else issue_time + timedelta(hours=1)


def _convert_sigmet(feature: SigmetFeature) -> AdvisoryArea | None:
    sigmet = feature.properties
    return _convert_feature(
        feature,
        "convective_sigmet" if sigmet.hazard == CONVECTIVE_CODE else "sigmet",
        sigmet.raw_sigmet,
        sigmet.fir_name,
        trend=sigmet.chng,
        toward_deg=_parse_direction_deg(sigmet.dir or ""),
        speed_kt=int(sigmet.spd) if sigmet.spd and sigmet.spd.isdecimal() else None,
    )


def _parse_direction_deg(text: str) -> int | None:
    if text in COMPASS_POINTS:
        return round(list(COMPASS_POINTS).index(text) * 360 / len(COMPASS_POINTS))
    return int(text) % 360 if text.isdecimal() else None


def _convert_feature(
    feature: SigmetFeature | CwaFeature,
    product: AdvisoryProduct,
    raw: str,
    region: str | None,
    *,
    trend: str | None = None,
    toward_deg: int | None = None,
    speed_kt: int | None = None,
) -> AdvisoryArea | None:
    area = build_area(feature.geometry.list_outer_rings())
    if area.is_empty:
        return None
    properties = feature.properties
    kind, description = describe_hazard(properties.hazard, properties.qualifier, raw, trend)
    advisory = Advisory(
        id=compute_advisory_id(raw, area),
        product=product,
        series_id=properties.series_id,
        region=region,
        kind=kind,
        description=description,
        has_thunderstorms=kind == "thunderstorm" or bool(THUNDERSTORM_PATTERN.search(raw)),
        valid_from=properties.valid_time_from,
        valid_to=properties.valid_time_to,
        base_ft=properties.base,
        top_ft=properties.top or None,
        is_top_lower_bound=bool(LOWER_BOUND_PATTERN.search(raw)),
        toward_deg=toward_deg,
        speed_kt=speed_kt,
        raw=raw.strip(" \r\n="),
        geometry=convert_to_geojson(area),
    )
    return AdvisoryArea(advisory, area)
