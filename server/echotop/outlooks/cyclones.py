"""Joins the National Hurricane Center's map layers. The track is the line through the points."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta

from echotop.core.errors import ProviderError
from echotop.geo.areas import convert_to_geojson, merge_areas, parse_area
from echotop.geo.geojson import AreaGeometry
from echotop.outlooks.schemas import CoastalAlert, CoastalAlertKind, Cyclone, CyclonePoint
from echotop.providers.outlooks.payloads import (
    AdvisoryProperties,
    CoastalFeature,
    ConeFeature,
    FeatureCollection,
    LineGeometry,
    MultiLineGeometry,
    TrackPointFeature,
    TrackPointProperties,
)
from echotop.providers.rows import parse_document

MISSING_VALUE = 9999
# Advisories are 6 hours apart.
MAX_ADVISORY_AGE = timedelta(hours=9)
CONE_TOLERANCE_DEG = 0.005
TRACK_DAY_OFFSETS = range(-3, 9)
COASTAL_KINDS: dict[str, CoastalAlertKind] = {
    "HWR": "hurricaneWarning",
    "HWA": "hurricaneWatch",
    "TWR": "tropicalStormWarning",
    "TWA": "tropicalStormWatch",
}


def parse_cyclones(point_body: bytes, cone_body: bytes, coastal_body: bytes) -> list[Cyclone]:
    cones = parse_document(cone_body, FeatureCollection[ConeFeature]).features
    segments = parse_document(coastal_body, FeatureCollection[CoastalFeature]).features
    points_by_storm_id: dict[str, list[TrackPointFeature]] = defaultdict(list)
    for point in parse_document(point_body, FeatureCollection[TrackPointFeature]).features:
        points_by_storm_id[point.properties.storm_id].append(point)
    return [_build_cyclone(points, cones, segments) for points in points_by_storm_id.values()]


def _build_cyclone(
    points: list[TrackPointFeature], cones: list[ConeFeature], segments: list[CoastalFeature]
) -> Cyclone:
    advisory = max((point.properties for point in points), key=lambda row: row.published_at)
    track = [
        _build_point(point) for point in points if _is_same_advisory(point.properties, advisory)
    ]
    return Cyclone(
        id=advisory.storm_id,
        name=advisory.storm_name,
        advisory_number=advisory.advisory_number,
        issued_at=advisory.published_at,
        expires_at=advisory.published_at + MAX_ADVISORY_AGE,
        track=sorted(track, key=lambda point: point.time),
        cone=_build_cone([cone for cone in cones if _is_same_advisory(cone.properties, advisory)]),
        coastal_alerts=_build_coastal_alerts(segments, advisory),
    )


def _is_same_advisory(first: AdvisoryProperties, second: AdvisoryProperties) -> bool:
    return (first.storm_bin, first.advisory_number) == (second.storm_bin, second.advisory_number)


def _build_point(feature: TrackPointFeature) -> CyclonePoint:
    lon, lat = feature.geometry.coordinates
    wind_kt = feature.properties.wind_kt
    return CyclonePoint(
        time=_resolve_time(feature.properties),
        lat=round(lat, 2),
        lon=round((lon + 180) % 360 - 180, 2),
        wind_kt=None if wind_kt is None or wind_kt == MISSING_VALUE else round(wind_kt),
        stage=feature.properties.stage,
    )


def _resolve_time(properties: TrackPointProperties) -> datetime:
    text, published_at = properties.valid_time, properties.published_at.astimezone(UTC)
    time = published_at.replace(hour=int(text[3:5]), minute=int(text[5:]), second=0, microsecond=0)
    for day_offset in TRACK_DAY_OFFSETS:
        if (candidate := time + timedelta(days=day_offset)).day == int(text[:2]):
            return candidate
    raise ProviderError(f"validtime {text} is not near the file date {published_at:%Y-%m-%d}")


def _build_cone(features: list[ConeFeature]) -> AreaGeometry | None:
    areas = [area for feature in features if (area := parse_area(feature.geometry))]
    return convert_to_geojson(merge_areas(areas).simplify(CONE_TOLERANCE_DEG)) if areas else None


def _build_coastal_alerts(
    features: list[CoastalFeature], advisory: AdvisoryProperties
) -> list[CoastalAlert] | None:
    """Return None while the layer has only another advisory of the storm."""
    storm_features = [row for row in features if row.properties.storm_bin == advisory.storm_bin]
    alerts = [
        CoastalAlert(kind=COASTAL_KINDS.get(feature.properties.code, "other"), line=line)
        for feature in storm_features
        if _is_same_advisory(feature.properties, advisory)
        for line in _list_lines(feature.geometry)
    ]
    return None if storm_features and not alerts else alerts


def _list_lines(geometry: LineGeometry | MultiLineGeometry) -> list[list[list[float]]]:
    lines = [geometry.coordinates] if isinstance(geometry, LineGeometry) else geometry.coordinates
    return [[[round(lon, 3), round(lat, 3)] for lon, lat in line] for line in lines]
