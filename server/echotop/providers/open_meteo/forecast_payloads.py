"""Open-Meteo's column-oriented forecast body and its conversion to typed rows."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta, timezone
from zoneinfo import ZoneInfo

from pydantic import BaseModel, FiniteFloat

from echotop.core.units import KMH_PER_KNOT, KNOTS_PER_MPH, METERS_PER_FOOT

Value = FiniteFloat | str | None

# Keyed by the unit that the response declares, because a self-hosted default can differ.
UNIT_CONVERTERS: dict[str, Callable[[float], float]] = {
    "°F": lambda fahrenheit: (fahrenheit - 32) / 1.8,
    "km/h": lambda speed: speed / KMH_PER_KNOT,
    "mp/h": lambda speed: speed * KNOTS_PER_MPH,
    "m/s": lambda speed: speed * 3.6 / KMH_PER_KNOT,
    "inch": lambda depth: depth * 25.4,
    "cm": lambda depth: depth * 10,
    "ft": lambda distance: distance * METERS_PER_FOOT,
}


class InstantRow(BaseModel):
    """Field names are Open-Meteo variables. Units are °C, knots, meters and mm, also for snow."""

    time: datetime
    temperature_2m: float | None = None
    wind_speed_10m: float | None = None
    wind_direction_10m: int | None = None
    wind_gusts_10m: float | None = None
    weather_code: int | None = None
    cloud_cover: int | None = None
    is_day: bool | None = None
    dew_point_2m: float | None = None
    pressure_msl: float | None = None
    uv_index: float | None = None


class CurrentRow(InstantRow):
    visibility: float | None = None


class HourlyRow(InstantRow):
    """Gusts, precipitation and precipitation codes describe the hour that ends at `time`."""

    precipitation: float | None = None
    rain: float | None = None
    showers: float | None = None
    snowfall: float | None = None
    precipitation_probability: int | None = None


class DailyRow(BaseModel):
    time: datetime
    temperature_2m_max: float | None = None
    temperature_2m_min: float | None = None
    uv_index_max: float | None = None
    sunrise: datetime | None = None
    sunset: datetime | None = None


class QuarterHourRow(BaseModel):
    time: datetime
    precipitation: float | None = None


class ForecastRows(BaseModel):
    time_zone: ZoneInfo
    # The offset at request time. Open-Meteo applies it to all rows, also across a DST change.
    utc_offset: timedelta
    elevation_m: float | None
    current: CurrentRow | None
    hourly: list[HourlyRow]
    daily: list[DailyRow]
    quarter_hourly: list[QuarterHourRow]


class ForecastPayload(BaseModel):
    timezone: ZoneInfo
    utc_offset_seconds: int
    elevation: FiniteFloat | None = None
    current: dict[str, Value] = {}
    current_units: dict[str, str] = {}
    hourly: dict[str, list[Value]] = {}
    hourly_units: dict[str, str] = {}
    daily: dict[str, list[Value]] = {}
    daily_units: dict[str, str] = {}
    minutely_15: dict[str, list[Value]] = {}
    minutely_15_units: dict[str, str] = {}

    def convert_to_rows(self) -> ForecastRows:
        """Raise ValueError for columns of unequal length or a value of the wrong type."""
        return ForecastRows(
            time_zone=self.timezone,
            utc_offset=timedelta(seconds=self.utc_offset_seconds),
            elevation_m=self.elevation,
            current=self._convert_row(self.current, self.current_units) or None,
            hourly=self._convert_columns(self.hourly, self.hourly_units),
            daily=self._convert_columns(self.daily, self.daily_units),
            quarter_hourly=self._convert_columns(self.minutely_15, self.minutely_15_units),
        )

    def _convert_columns(
        self, columns: dict[str, list[Value]], units: dict[str, str]
    ) -> list[dict[str, object]]:
        converted = [
            self._convert_column(values, units.get(name)) for name, values in columns.items()
        ]
        return [dict(zip(columns, row, strict=True)) for row in zip(*converted, strict=True)]

    def _convert_column(self, values: list[Value], unit: str | None) -> Sequence[object]:
        if unit in UNIT_CONVERTERS or str in map(type, values):
            return [self._convert_value(value, unit) for value in values]
        return values

    def _convert_row(self, row: dict[str, Value], units: dict[str, str]) -> dict[str, object]:
        return {name: self._convert_value(value, units.get(name)) for name, value in row.items()}

    def _convert_value(self, value: Value, unit: str | None) -> object:
        if isinstance(value, str):
            offset = timezone(timedelta(seconds=self.utc_offset_seconds))
            return datetime.fromisoformat(value).replace(tzinfo=offset).astimezone(UTC)
        if value is not None and unit in UNIT_CONVERTERS:
            return round(UNIT_CONVERTERS[unit](value), 1)
        return value
