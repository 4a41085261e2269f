"""Temporal consistency checks, which compare a value with its neighbors."""

from datetime import datetime
from typing import NamedTuple

from echotop.observations.observation import Observation
from echotop.observations.schemas import ObservationField, QcReason
from echotop.observations.timeline import HOUR

MAX_HOURLY_CHANGES: dict[ObservationField, float] = {
    "temperature": 10,
    "dew_point": 19.4,
    "wind": 20,
    "altimeter": 10,
}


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
    previous = samples[0]
    for sample, following in zip(samples[1:], [*samples[2:], None], strict=False):
        is_spike = following is not None and _is_spike(previous, sample, following, hourly_limit)
        if is_spike or _exceeds_limit(previous, sample, hourly_limit):
            sample.reasons.append(
                QcReason(
                    code="spike" if is_spike else "step",
                    compared_value=previous.value,
                    compared_time=previous.time,
                )
            )
        if not is_spike:
            previous = sample


def _is_spike(previous: Sample, sample: Sample, following: Sample, hourly_limit: float) -> bool:
    """Return whether the neighbors agree with each other better than either does with `sample`."""
    neighbors = (previous, following)
    deviation = min(abs(sample.value - neighbor.value) for neighbor in neighbors)
    return abs(following.value - previous.value) < deviation and any(
        _exceeds_limit(neighbor, sample, hourly_limit) for neighbor in neighbors
    )


def _exceeds_limit(first: Sample, second: Sample, hourly_limit: float) -> bool:
    # Scaling the limit below one hour would flag the rapid changes that SPECIs exist to report.
    hours = max(1, abs(second.time - first.time) / HOUR)
    return round(abs(second.value - first.value), 1) > hourly_limit * hours
