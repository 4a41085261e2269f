"""Sample outlooks with the same contours as the sample charts."""

from datetime import datetime, timedelta

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.fake_providers.products.charts import build_contour_ring
from dev.fake_providers.products.sample_images import build_storm_area

Feature = dict[str, object]

# One label for each contour, from the outermost. None skips a contour.
SEVERE_LABELS: dict[str, list[str | None]] = {
    "day1otlk_cat": ["TSTM", "MRGL", "SLGT", "ENH"],
    "day1otlk_wind": [None, "0.05", "0.15", "0.30"],
    "day1otlk_hail": [None, "0.05", "0.15", "CIG1"],
    "day1otlk_torn": [None, None, "0.02", "0.05"],
    "day2otlk_cat": ["TSTM", "MRGL", "SLGT"],
    "day2otlk_wind": [None, "0.05", "0.15"],
    "day2otlk_hail": [None, None, "0.05"],
    "day2otlk_torn": [],
    "day3otlk_cat": ["TSTM", "MRGL"],
    "day3otlk_prob": [None, "0.05"],
}
RAINFALL_LABELS = ["Marginal (At Least 5%)", "Slight (At Least 15%)"]
LAST_RAINFALL_DAY = 3
# Like the provider's, day 1 describes the next period from 06Z, before the current one ends at 12Z.
ROLLOVER_OFFSET = timedelta(hours=6)


def build_severe_features(file_stem: str, now: datetime) -> list[Feature]:
    day, labels = int(file_stem[3]), SEVERE_LABELS[file_stem]
    time_texts = [f"{time:%Y%m%d%H%M}" for time in _list_times(day, now)]
    times = dict(zip(("ISSUE", "VALID", "EXPIRE"), time_texts, strict=True))
    features = [
        _build_feature(shapely.MultiPolygon([area]), {"DN": index + 2, "LABEL": label, **times})
        for index, area in enumerate(_list_contours(day, len(labels)))
        if (label := labels[index])
    ]
    placeholder = {"DN": 0, "LABEL": "Less Than 2% All Areas", **times}
    return features or [_build_feature(shapely.GeometryCollection(), placeholder)]


def build_rainfall_features(day: int, now: datetime) -> list[Feature]:
    if day > LAST_RAINFALL_DAY:
        return []
    time_texts = [f"{time:%Y-%m-%d %H:%M:%S}" for time in _list_times(day, now)]
    times = dict(zip(("issue_time", "start_time", "end_time"), time_texts, strict=True))
    outer_area, inner_area = _list_contours(day, len(RAINFALL_LABELS))
    return [
        _build_feature(area, {"dn": index + 1, "outlook": RAINFALL_LABELS[index], **times})
        for index, area in enumerate([outer_area.difference(inner_area), inner_area])
    ]


def _list_times(day: int, now: datetime) -> list[datetime]:
    """Return the issue time, the start and the end."""
    first_start = (now - ROLLOVER_OFFSET).replace(hour=12, minute=0, second=0, microsecond=0)
    issued_at = (now - timedelta(minutes=30)).replace(minute=0, second=0, microsecond=0)
    end = first_start + timedelta(days=day)
    return [issued_at, max(issued_at, end - timedelta(days=1)), end]


def _list_contours(day: int, level_count: int) -> list[shapely.Polygon]:
    rings = [
        build_contour_ring(build_storm_area(day), level, level_count)
        for level in range(level_count)
    ]
    return [shapely.Polygon(ring) for ring in rings]


def _build_feature(geometry: BaseGeometry, properties: dict[str, object]) -> Feature:
    return {"type": "Feature", "geometry": mapping(geometry), "properties": properties}
