"""Cloud layers against each other."""

from itertools import pairwise

from echotop.reports.category import CLEAR_COVERS
from echotop.reports.schemas import CloudLayer, ReportVisibility, ReportWeather
from echotop.reports.validation.scope import Errors, Scope, create_error, select_values

COVER_RANKS = {"FEW": 1, "SCT": 2, "BKN": 3, "OVC": 4}
MIN_CAVOK_BASE_FT = 5000


def check_layers(scope: Scope) -> Errors:
    layers = [item for item in select_values(scope.groups, CloudLayer) if item[1].cover]
    for (lower_index, lower), (upper_index, upper) in pairwise(layers):
        indexes = [lower_index, upper_index]
        if (lower.cover in CLEAR_COVERS) != (upper.cover in CLEAR_COVERS):
            yield create_error("sky_conflict", indexes, "A clear sky can’t have a cloud layer.")
        elif lower.base_ft is None or upper.base_ft is None:
            continue
        elif upper.base_ft < lower.base_ft:
            # Some countries list convective cloud last.
            if scope.is_us_station or not upper.cloud_type:
                message = "Cloud layers go from lowest to highest."
                yield create_error("cloud_order", indexes, message)
        elif scope.is_us_observation and lower.cover in ("OVC", "VV"):
            message = "No layer is reported above one that covers the whole sky."
            yield create_error("sky_conflict", indexes, message)
        elif scope.is_us_observation and _get_cover_rank(upper) < _get_cover_rank(lower):
            message = "A layer’s cover includes the layers below it, so it can’t be smaller."
            yield create_error("sky_conflict", indexes, message)


def check_cavok(scope: Scope) -> Errors:
    cavok_indexes = [index for index, group in scope.groups.items() if group.text == "CAVOK"]
    if not cavok_indexes:
        return
    indexes = [index for index, group in scope.groups.items() if _contradicts_cavok(group.value)]
    if indexes:
        message = "CAVOK replaces the visibility, weather and cloud groups."
        yield create_error("sky_conflict", cavok_indexes + indexes, message)


def _get_cover_rank(layer: CloudLayer) -> int:
    return COVER_RANKS.get(layer.cover or "", COVER_RANKS["OVC"])


def _contradicts_cavok(value: object) -> bool:
    if type(value) is CloudLayer:
        return value.base_ft is not None and value.base_ft < MIN_CAVOK_BASE_FT
    return type(value) in (ReportVisibility, ReportWeather)
