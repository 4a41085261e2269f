"""Selection of the validation rules for each report type."""

from datetime import datetime

from echotop.reports.rules import Group
from echotop.reports.schemas import GroupKind
from echotop.reports.taf.segments import Segment
from echotop.reports.validation.periods import check_periods
from echotop.reports.validation.remarks import check_remarks
from echotop.reports.validation.scope import Errors, IndexedGroups, Scope, is_us_station_id
from echotop.reports.validation.sky import check_cavok, check_layers
from echotop.reports.validation.structure import check_mandatory_groups, check_order, check_syntax
from echotop.reports.validation.values import check_values
from echotop.reports.validation.weather import check_obscuration, check_weather

SCOPE_RULES = [
    check_syntax,
    check_order,
    check_values,
    check_weather,
    check_obscuration,
    check_layers,
    check_cavok,
]
FORECAST_KINDS: list[GroupKind] = ["wind", "visibility", "cloud"]
OBSERVATION_KINDS: list[GroupKind] = [*FORECAST_KINDS, "temperature", "altimeter"]


def validate_metar(station_id: str, body: list[Group], remarks: IndexedGroups) -> Errors:
    texts = {group.text for group in body}
    scope = Scope(
        dict(enumerate(body)),
        is_us_station_id(station_id),
        is_automated="AUTO" in texts,
        has_tower_visibility=any(group.text.startswith("SFC VIS") for group in remarks.values()),
    )
    for check_scope in SCOPE_RULES:
        yield from check_scope(scope)
    if remarks:
        yield from check_remarks(scope, remarks)
    if "NIL" in texts:
        return
    # An ATIS or an excerpt has no header.
    if station_id or not texts.isdisjoint({"METAR", "SPECI"}):
        yield from check_mandatory_groups(scope.groups, ["station", "time"])
    # An automated station omits the groups for which it has no working sensor.
    if not scope.is_automated:
        yield from check_mandatory_groups(scope.groups, OBSERVATION_KINDS)


def validate_taf(
    station_id: str,
    header: list[Group],
    segments: list[Segment],
    valid_from: datetime | None,
    valid_to: datetime | None,
) -> Errors:
    is_us_station = is_us_station_id(station_id)
    all_groups = dict(enumerate(header))
    yield from check_syntax(Scope(all_groups, is_us_station, is_forecast=True))
    for segment in segments:
        groups = dict(enumerate(segment.groups, start=len(all_groups)))
        all_groups.update(groups)
        for check_scope in SCOPE_RULES:
            yield from check_scope(Scope(groups, is_us_station, is_forecast=True))
        if segment.change.indicator in ("BASE", "FM"):
            yield from check_mandatory_groups(groups, FORECAST_KINDS)
    if segments and valid_from and valid_to:
        yield from check_periods(all_groups, valid_from, valid_to)
    elif segments:
        yield from check_mandatory_groups(dict(enumerate(header)), ["validity"])
