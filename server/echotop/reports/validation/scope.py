"""The input and output of a validation rule."""

import re
from collections.abc import Iterator
from typing import NamedTuple, TypeVar

from echotop.reports.rules import Group
from echotop.reports.schemas import MeasuredField, ReportValidationError, ValidationCode

ValueT = TypeVar("ValueT")
Errors = Iterator[ReportValidationError]
# Keyed by the index into the report's `groups`.
IndexedGroups = dict[int, Group]

# KQ identifiers belong to military stations abroad.
_US_STATION_ID = re.compile(r"(?:K[^Q]|P[AFGHOP]|T[IJ])\w\w|\w{3}")


class Scope(NamedTuple):
    """The body of a METAR, or one period of a TAF."""

    groups: IndexedGroups
    is_us_station: bool
    is_forecast: bool = False
    is_automated: bool = False
    # With a SFC VIS remark, the body has the tower's visibility but the surface's weather.
    has_tower_visibility: bool = False

    @property
    def is_us_observation(self) -> bool:
        return self.is_us_station and not self.is_forecast


def is_us_station_id(station_id: str) -> bool:
    return bool(_US_STATION_ID.fullmatch(station_id))


def select_values(groups: IndexedGroups, value_type: type[ValueT]) -> list[tuple[int, ValueT]]:
    return [(index, item.value) for index, item in groups.items() if type(item.value) is value_type]


def create_error(
    code: ValidationCode,
    group_indexes: list[int],
    message: str,
    *fields: MeasuredField,
    compared_value: float | None = None,
) -> ReportValidationError:
    return ReportValidationError(
        code=code,
        group_indexes=sorted(group_indexes),
        message=message,
        suspect_fields=fields,
        compared_value=compared_value,
    )
