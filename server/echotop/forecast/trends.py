"""Comparisons of the current estimate with the model's earlier hours."""

from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from itertools import pairwise

from echotop.forecast.schemas import PressurePoint
from echotop.providers.open_meteo.forecast_payloads import HourlyRow

PRESSURE_TENDENCY_PERIOD = timedelta(hours=3)
PRESSURE_SERIES_HALF_SPAN = timedelta(hours=12)


def compute_yesterday_temp_c(rows: Sequence[HourlyRow], time: datetime) -> float | None:
    temp_c = _interpolate_value(rows, time - timedelta(days=1), lambda row: row.temperature_2m)
    return None if temp_c is None else round(temp_c, 1)


def compute_pressure_change_hpa(rows: Sequence[HourlyRow], time: datetime) -> float | None:
    start_hpa, end_hpa = (
        _interpolate_value(rows, instant, lambda row: row.pressure_msl)
        for instant in (time - PRESSURE_TENDENCY_PERIOD, time)
    )
    return None if start_hpa is None or end_hpa is None else round(end_hpa - start_hpa, 1)


def build_pressure_series(rows: Sequence[HourlyRow], time: datetime) -> list[PressurePoint]:
    return [
        PressurePoint(time=row.time, pressure_hpa=row.pressure_msl)
        for row in rows
        if abs(row.time - time) <= PRESSURE_SERIES_HALF_SPAN
    ]


def _interpolate_value(
    rows: Sequence[HourlyRow], time: datetime, get_value: Callable[[HourlyRow], float | None]
) -> float | None:
    """Return None unless both rows around `time` have a value."""
    for start_row, end_row in pairwise(rows):
        if start_row.time <= time < end_row.time:
            start_value, end_value = get_value(start_row), get_value(end_row)
            if start_value is None or end_value is None:
                return None
            fraction = (time - start_row.time) / (end_row.time - start_row.time)
            return start_value + (end_value - start_value) * fraction
    return None
