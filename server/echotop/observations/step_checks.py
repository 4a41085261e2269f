"""Temporal consistency checks, which compare a value with its neighbors."""

from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from echotop.observations.observation import Observation
from echotop.observations.schemas import QcReason, QcReasonCode
from echotop.observations.timeline import HOUR
from echotop.reports.schemas import MeasuredField

MAX_HOURLY_CHANGES: dict[MeasuredField, float] = {
    "temperature": 10,
    "dew_point": 19.4,
    "wind": 20,
    "altimeter": 10,
}
MAX_SPIKE_DURATION = timedelta(hours=12)


class Sample(NamedTuple):
    time: datetime
    value: float
    reasons: list[QcReason]


def apply_step_checks(observations: list[Observation]) -> None:
    """Skip values that are already suspect, so that one fault does not flag its neighbors."""
    for field, limit in MAX_HOURLY_CHANGES.items():
        samples = [
            Sample(item.time, value, item.reasons[field])
            for item in observations
            if (value := item.values.get(field)) is not None and not item.reasons[field]
        ]
        if samples:
            _flag_changes(samples, limit)


def _flag_changes(samples: list[Sample], hourly_limit: float) -> None:
    previous, *remaining = samples
    while remaining:
        spike = _find_spike(previous, remaining, hourly_limit)
        for sample in spike:
            _flag_sample(sample, "spike", previous)
        # A spike always has a following sample.
        sample, *remaining = remaining[len(spike) :]
        if _exceeds_limit(previous, sample, hourly_limit):
            _flag_sample(sample, "step", previous)
        previous = sample


def _flag_sample(sample: Sample, code: QcReasonCode, previous: Sample) -> None:
    reason = QcReason(code=code, compared_value=previous.value, compared_time=previous.time)
    sample.reasons.append(reason)


def _find_spike(previous: Sample, samples: list[Sample], hourly_limit: float) -> list[Sample]:
    """Return the leading `samples` after which the value returns to the level of `previous`."""
    is_start_abrupt = _exceeds_limit(previous, samples[0], hourly_limit)
    for length, (last, following) in enumerate(pairwise(samples), start=1):
        if last.time - samples[0].time > MAX_SPIKE_DURATION:
            break
        edges = (is_start_abrupt, _exceeds_limit(last, following, hourly_limit))
        # Several samples with one abrupt edge are a front, which is a step.
        is_abrupt = any(edges) if length == 1 else all(edges)
        if is_abrupt and _are_outliers(samples[:length], previous, following):
            return samples[:length]
    return []


def _are_outliers(samples: list[Sample], previous: Sample, following: Sample) -> bool:
    """Return whether `previous` and `following` are closer to each other than to any sample."""
    neighbors = (previous, following)
    deviation = min(abs(item.value - neighbor.value) for item in samples for neighbor in neighbors)
    return abs(following.value - previous.value) < deviation


def _exceeds_limit(first: Sample, second: Sample, hourly_limit: float) -> bool:
    # Scaling the limit below one hour would flag the rapid changes that SPECIs exist to report.
    hours = max(1, abs(second.time - first.time) / HOUR)
    return round(abs(second.value - first.value), 1) > hourly_limit * hours
