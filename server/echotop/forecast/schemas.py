import datetime as dt
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse

PrecipType = Literal["none", "rain", "snow", "mixed", "freezing"]
Daylight = Literal["normal", "polar_night", "polar_day"]


class CurrentObs(ApiModel):
    """A model estimate for `time`, not a station observation."""

    time: dt.datetime
    source: str
    temp_c: float | None
    feels_like_c: float | None
    dew_point_c: float | None
    humidity_pct: float | None
    wind_kt: float | None
    wind_dir_deg: int | None
    gust_kt: float | None
    pressure_hpa: float | None
    visibility_m: float | None
    uv_index: float | None
    cloud_pct: int | None
    weather_code: int | None
    is_day: bool | None
    yesterday_temp_c: float | None = Field(
        default=None, description="Model temperature 24 hours before `time`."
    )
    pressure_change_hpa: float | None = Field(
        default=None, description="Change in the 3 hours before `time`."
    )


class HourlyPoint(ApiModel):
    """Gust and precipitation cover the hour that starts at `time`; the rest are instantaneous."""

    time: dt.datetime
    temp_c: float | None
    precip_mm: float | None = Field(description="Liquid equivalent, including snow.")
    snowfall_cm: float | None
    precip_type: PrecipType | None
    precip_prob_pct: int | None
    cloud_pct: int | None
    wind_kt: float | None
    wind_dir_deg: int | None
    gust_kt: float | None
    weather_code: int | None
    is_day: bool | None
    feels_like_c: float | None = None
    humidity_pct: int | None = None
    uv_index: float | None = None


class DailyPoint(ApiModel):
    date: dt.date = Field(description="Calendar date in the forecast's time zone.")
    min_c: float | None
    max_c: float | None
    precip_prob_pct: int | None
    precip_mm: float | None
    snowfall_cm: float | None
    uv_index_max: float | None
    weather_code: int | None
    daylight: Daylight
    sunrise: dt.datetime | None
    sunset: dt.datetime | None


class QuarterHourPoint(ApiModel):
    """Precipitation in the 15 minutes that start at `time`."""

    time: dt.datetime
    precip_mm: float | None


class PressurePoint(ApiModel):
    time: dt.datetime
    pressure_hpa: float | None


class Forecast(SourcedResponse):
    time_zone: str = Field(description="IANA time zone of the grid point.")
    utc_offset_seconds: int = Field(description="Offset of `timeZone` at `fetchedAt`.")
    elevation_m: float | None
    current: CurrentObs
    hourly: list[HourlyPoint]
    daily: list[DailyPoint]
    quarter_hourly: list[QuarterHourPoint]
    pressure_series: list[PressurePoint] = Field(
        default_factory=list, description="Hourly, within 12 hours of `current.time`."
    )
    yesterday_last_rain_time: dt.datetime | None = Field(
        default=None, description="Start of yesterday's last hour with liquid precipitation."
    )
