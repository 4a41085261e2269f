from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from echotop.aviation.hazards.schemas import Advisory


class AdvisoryArea(NamedTuple):
    advisory: Advisory
    area: BaseGeometry


@dataclass(frozen=True)
class AdvisorySet:
    """The content of one polled file."""

    entries: list[AdvisoryArea]
    invalid_count: int
    covered_until: datetime | None


def build_advisory_set(
    entries: Iterable[AdvisoryArea | None], invalid_count: int, covered_until: datetime | None
) -> AdvisorySet:
    """A None entry is a record without an area, which is added to `invalid_count`."""
    all_entries = list(entries)
    entries_by_id = {entry.advisory.id: entry for entry in all_entries if entry}
    invalid_count += all_entries.count(None)
    return AdvisorySet(list(entries_by_id.values()), invalid_count, covered_until)


def compute_advisory_id(raw: str, area: BaseGeometry) -> str:
    """One text can have several areas, and the provider's series IDs are not unique."""
    return sha256(raw.encode() + area.wkb).hexdigest()[:12]
