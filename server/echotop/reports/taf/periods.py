"""Division of a TAF into periods, and inheritance between them."""

import re
from bisect import bisect_right
from datetime import datetime
from itertools import pairwise
from typing import NamedTuple

from echotop.reports.conditions import UNKNOWN_CONDITIONS, build_conditions
from echotop.reports.rules import Group
from echotop.reports.schemas import ChangeIndicator, Conditions, TafPeriod
from echotop.reports.taf.changes import Change
from echotop.reports.times import resolve_nearest_time

PREVAILING_INDICATORS = {"BASE", "FM", "BECMG"}
INDICATORS_BY_PREFIX: dict[str, ChangeIndicator] = {
    "FM": "FM",
    "BEC": "BECMG",
    "TEMP": "TEMPO",
    "INTER": "TEMPO",
    "PROB": "PROB",
}

_INDICATOR_PREFIX = re.compile("|".join(INDICATORS_BY_PREFIX))


class Segment(NamedTuple):
    change: Change
    groups: list[Group]


def split_segments(groups: list[Group]) -> tuple[list[Group], list[Segment]]:
    """Return the header groups, and the groups of each period."""
    header: list[Group] = []
    segments: list[Segment] = []
    for group in groups:
        if change := _detect_change(group, is_first=not segments):
            segments.append(Segment(change, []))
        (segments[-1].groups if segments else header).append(group)
    return header, segments


def build_periods(segments: list[Segment], issue_time: datetime) -> list[TafPeriod]:
    periods: list[TafPeriod] = []
    prevailing: list[TafPeriod] = []
    for change, groups in segments:
        start = resolve_nearest_time(change.start, issue_time) if change.start else None
        end = resolve_nearest_time(change.end, issue_time) if change.end else None
        inherited = _find_inherited(change.indicator, start, prevailing)
        period = TafPeriod(
            change_indicator=change.indicator,
            valid_from=start,
            valid_to=end,
            transition_end=end if change.indicator == "BECMG" else None,
            probability_pct=change.probability_pct,
            **build_conditions(groups, inherited),
        )
        periods.append(period)
        if change.indicator in PREVAILING_INDICATORS and (start or not prevailing):
            prevailing.append(period)
    _set_prevailing_ends(prevailing)
    return periods


def _detect_change(group: Group, is_first: bool) -> Change | None:
    """A malformed change group also starts a period, so that it cannot alter the previous one."""
    if isinstance(group.value, Change):
        is_indicator_missing = group.value.indicator == "BASE" and not is_first
        return group.value._replace(indicator="TEMPO") if is_indicator_missing else group.value
    if group.kind == "unknown" and (match := _INDICATOR_PREFIX.match(group.text)):
        return Change("", INDICATORS_BY_PREFIX[match[0]])
    if is_first and group.kind in ("wind", "visibility", "weather", "cloud"):
        return Change("", "BASE")
    return None


def _find_inherited(
    indicator: ChangeIndicator, start: datetime | None, prevailing: list[TafPeriod]
) -> Conditions:
    if indicator == "FM" or not prevailing:
        return UNKNOWN_CONDITIONS
    if start is None:
        return prevailing[-1]
    later_index = bisect_right(prevailing, start, lo=1, key=lambda item: item.valid_from or start)
    return prevailing[later_index - 1]


def _set_prevailing_ends(prevailing: list[TafPeriod]) -> None:
    if prevailing:
        prevailing[-1].valid_to = prevailing[0].valid_to
    for period, successor in pairwise(prevailing):
        period.valid_to = successor.valid_from
