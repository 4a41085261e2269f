"""Parses the outlook files. One unreadable area rejects its file, since it can be the highest."""

import re
from dataclasses import dataclass
from datetime import datetime

import shapely
from shapely.geometry.base import BaseGeometry

from echotop.core.errors import ProviderError
from echotop.geo.areas import convert_to_geojson, parse_area
from echotop.outlooks.schemas import OutlookLayerKind, RiskArea, RiskMeasure
from echotop.providers.outlooks.payloads import FeatureCollection, RainfallFeature, SevereFeature
from echotop.providers.rows import parse_document

SEVERE_CATEGORIES = ("TSTM", "MRGL", "SLGT", "ENH", "MDT", "HIGH")
INTENSITIES_BY_LABEL = {"SIGN": 1, "CIG1": 1, "CIG2": 2, "CIG3": 3}
PROBABILITY_PATTERN = re.compile(r"0\.\d\d?")
DISPLAY_TOLERANCE_DEG = 0.01


@dataclass(frozen=True)
class FileSlot:
    day_number: int
    kind: OutlookLayerKind


@dataclass(frozen=True)
class Period:
    issued_at: datetime | None
    valid_from: datetime
    valid_to: datetime


@dataclass(frozen=True)
class Contour:
    geometry: BaseGeometry
    area: RiskArea


@dataclass(frozen=True)
class RiskFile:
    slot: FileSlot
    # None for an empty rainfall layer, which has no row to carry times.
    period: Period | None
    contours: list[Contour]


def parse_severe_file(body: bytes, slot: FileSlot) -> RiskFile:
    features = parse_document(body, FeatureCollection[SevereFeature]).features
    if not features:
        raise ProviderError("The outlook has neither an area nor a placeholder")
    contours = [
        _build_contour(feature.geometry, *_parse_label(feature.properties.label, slot.kind))
        for feature in features
        if feature.properties.code != 0
    ]
    times = features[0].properties
    return RiskFile(slot, Period(times.issued_at, times.valid_from, times.valid_to), contours)


def parse_rainfall_file(body: bytes, slot: FileSlot) -> RiskFile:
    features = parse_document(body, FeatureCollection[RainfallFeature]).features
    if not features:
        return RiskFile(slot, None, [])
    contours = [
        _build_contour(feature.geometry, "level", feature.properties.dn)
        for feature in features
        if feature.properties.dn != 0
    ]
    times = features[0].properties
    return RiskFile(slot, Period(times.issue_time, times.start_time, times.end_time), contours)


def _parse_label(label: str, kind: OutlookLayerKind) -> tuple[RiskMeasure, int]:
    """`DN` is ambiguous: it is 2 for both `CIG1` and a 2% probability."""
    if kind == "category":
        if label in SEVERE_CATEGORIES:
            return "level", SEVERE_CATEGORIES.index(label)
    elif label in INTENSITIES_BY_LABEL:
        return "intensity", INTENSITIES_BY_LABEL[label]
    elif PROBABILITY_PATTERN.fullmatch(label):
        return "probabilityPct", round(float(label) * 100)
    raise ProviderError(f"The {kind} outlook has the unknown LABEL {label!r:.40}")


def _build_contour(geojson: object, measure: RiskMeasure, value: int) -> Contour:
    geometry = parse_area(geojson)
    if geometry is None:
        raise ProviderError(f"The area with {measure} {value} has no readable geometry")
    shapely.prepare(geometry)
    polygon = convert_to_geojson(geometry.simplify(DISPLAY_TOLERANCE_DEG))
    return Contour(geometry, RiskArea(measure=measure, value=value, polygon=polygon))
