"""The times of TAF periods, and inheritance between them."""

from bisect import bisect_left, bisect_right
from datetime import datetime
from itertools import groupby, pairwise

from echotop.reports.category import CATEGORIES_WORST_FIRST
from echotop.reports.conditions import UNKNOWN_CONDITIONS, ConditionFields, build_conditions
from echotop.reports.rules import Group
from echotop.reports.schemas import Conditions, TafPeriod
from echotop.reports.taf.changes import resolve_change_times
from echotop.reports.taf.segments import Segment

PREVAILING_INDICATORS = {"BASE", "FM", "BECMG"}
# Keeps the period count linear in the text length. A TEMPO that spans more inherits nothing.
MAX_SPANNED_PERIOD_COUNT = 6


def build_periods(segments: list[Segment], valid_from: datetime) -> list[TafPeriod]:
    """Return one period per segment, followed by its continuations if it has any."""
    prevailing = _build_prevailing_periods(segments, valid_from)
    timeline = {period.valid_from: period for period in prevailing.values() if period.valid_from}
    start_times = sorted(timeline)
    periods: list[TafPeriod] = []
    for index, segment in enumerate(segments):
        period = prevailing.get(index) or _build_period(segment, valid_from, UNKNOWN_CONDITIONS)
        start, end = period.valid_from, period.valid_to
        if index in prevailing or start is None or end is None:
            periods.append(period)
            continue
        # Includes the period before the one at `start`, which lasts through a BECMG transition.
        first_index = max(bisect_right(start_times, start) - 2, 0)
        spanned_times = start_times[first_index : bisect_left(start_times, end)]
        if start >= end or not 0 < len(spanned_times) <= MAX_SPANNED_PERIOD_COUNT:
            periods.append(period)
            continue
        spanned = {time: timeline[time] for time in spanned_times}
        first, *later = _split_period(period, segment.groups, start, end, spanned)
        link = {"continued_period_index": len(periods)}
        periods += [first, *(part.model_copy(update=link) for part in later)]
    return periods


def _build_period(segment: Segment, valid_from: datetime, inherited: Conditions) -> TafPeriod:
    change = segment.change
    start, end = resolve_change_times(change, valid_from)
    return TafPeriod(
        change_indicator=change.indicator,
        valid_from=start,
        valid_to=end,
        transition_end=end if change.indicator == "BECMG" else None,
        probability_pct=change.probability_pct,
        **build_conditions(segment.groups, inherited),
    )


def _build_prevailing_periods(
    segments: list[Segment], valid_from: datetime
) -> dict[int, TafPeriod]:
    """Return the BASE, FM and BECMG periods by segment index. Each ends where the next starts."""
    periods: dict[int, TafPeriod] = {}
    previous = UNKNOWN_CONDITIONS
    for index, segment in enumerate(segments):
        change = segment.change
        if change.indicator in PREVAILING_INDICATORS and (change.start or not periods):
            inherited = previous if change.indicator == "BECMG" else UNKNOWN_CONDITIONS
            previous = periods[index] = _build_period(segment, valid_from, inherited)
    if not periods:
        return {}
    first, *later = periods.values()
    end_times = [*(period.valid_from for period in later), first.valid_to]
    return {
        index: period.model_copy(update={"valid_to": end})
        for (index, period), end in zip(periods.items(), end_times, strict=True)
    }


def _split_period(
    period: TafPeriod,
    groups: list[Group],
    start: datetime,
    end: datetime,
    timeline: dict[datetime, TafPeriod],
) -> list[TafPeriod]:
    """Split a TEMPO or PROB `period` wherever a value that it inherits from `timeline` changes."""
    change_times = [*timeline, *(item.transition_end for item in timeline.values())]
    times = sorted({start, *(time for time in change_times if time and start < time < end)})
    runs = groupby(times, lambda time: _build_conditions_at(time, groups, timeline))
    conditions_by_start = {next(run_times): conditions for conditions, run_times in runs}
    return [
        period.model_copy(
            update={**conditions_by_start[time], "valid_from": time, "valid_to": next_time}
        )
        for time, next_time in pairwise([*conditions_by_start, end])
    ]


def _build_conditions_at(
    time: datetime, groups: list[Group], timeline: dict[datetime, TafPeriod]
) -> ConditionFields:
    """During a BECMG transition either period can prevail, so the worse result applies."""
    periods = list(timeline.values())
    index = max(bisect_right(list(timeline), time) - 1, 0)
    candidates = [periods[index]]
    if index and time < (periods[index].transition_end or time):
        candidates.append(periods[index - 1])
    return min(
        (build_conditions(groups, inherited) for inherited in candidates),
        key=lambda conditions: CATEGORIES_WORST_FIRST.index(conditions["category"]),
    )
