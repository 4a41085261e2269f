"""Map layers that extrapolate the storms of the sample `CurrentStorms.json`."""

import math
from datetime import datetime, timedelta
from itertools import pairwise

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.fake_providers.products.sample_json import build_active_storms
from echotop.providers.nhc.client import ActiveStorm, ActiveStormsPayload

FORECAST_HOURS = (0, 12, 24, 36, 48, 72, 96, 120)
ADVISORY_NUMBERS = {"Ana": "5", "Blanca": "14"}
MILES_PER_DEGREE = 69


def build_point_features(now: datetime) -> list[dict[str, object]]:
    return [
        _build_feature(
            storm,
            _compute_position(storm, hours),
            stormname=f"{_get_stage(storm, 0)} {storm.name}",
            idp_subset=storm.id,
            validtime=f"{storm.updated_at + timedelta(hours=hours):%d/%H}00",
            maxwind=_compute_wind_kt(storm, hours),
            tcdvlp=_get_stage(storm, hours),
        )
        for storm in _list_storms(now)
        for hours in FORECAST_HOURS
    ]


def build_cone_features(now: datetime) -> list[dict[str, object]]:
    return [_build_feature(storm, _build_cone(storm)) for storm in _list_storms(now)]


def _list_storms(now: datetime) -> list[ActiveStorm]:
    return ActiveStormsPayload.model_validate(build_active_storms(now)).storms


def _compute_position(storm: ActiveStorm, hours: int) -> shapely.Point:
    distance_deg = (storm.movement_mph or 0) * hours / MILES_PER_DEGREE
    angle = math.radians((storm.movement_dir_deg or 0) + hours / 8)
    return shapely.Point(
        storm.lon + distance_deg * math.sin(angle), storm.lat + distance_deg * math.cos(angle)
    )


def _compute_wind_kt(storm: ActiveStorm, hours: int) -> int:
    return max((storm.wind_kt or 0) - max(hours - 48, 0) // 24 * 15, 25)


def _get_stage(storm: ActiveStorm, hours: int) -> str:
    wind_kt = _compute_wind_kt(storm, hours)
    if wind_kt >= 64:
        return "Hurricane"
    return "Tropical Storm" if wind_kt >= 34 else "Tropical Depression"


def _build_cone(storm: ActiveStorm) -> BaseGeometry:
    circles = [
        _compute_position(storm, hours).buffer(0.15 + hours / 42) for hours in FORECAST_HOURS
    ]
    return shapely.union_all(
        [first.union(second).convex_hull for first, second in pairwise(circles)]
    )


def _build_feature(
    storm: ActiveStorm, geometry: BaseGeometry, **properties: object
) -> dict[str, object]:
    advisory = {
        "binnumber": storm.storm_bin,
        "advisnum": ADVISORY_NUMBERS[storm.name],
        "idp_filedate": int(storm.updated_at.timestamp() * 1000),
    }
    return {"type": "Feature", "geometry": mapping(geometry), "properties": advisory | properties}
