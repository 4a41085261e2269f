from collections import defaultdict
from datetime import date, datetime, timedelta
from itertools import pairwise

from echotop.core.errors import ProviderError
from echotop.forecast.meteorology import compute_feels_like_c, compute_relative_humidity_pct
from echotop.forecast.schemas import (
    CurrentObs,
    DailyPoint,
    Daylight,
    Forecast,
    HourlyPoint,
    QuarterHourPoint,
)
from echotop.forecast.trends import (
    build_pressure_series,
    compute_pressure_change_hpa,
    compute_yesterday_temp_c,
)
from echotop.forecast.weather_codes import (
    PRECIPITATION_CODES,
    classify_precipitation,
    derive_daily_weather_code,
)
from echotop.providers.open_meteo.client import FORECAST_SOURCE
from echotop.providers.open_meteo.forecast_payloads import (
    CurrentRow,
    DailyRow,
    ForecastRows,
    HourlyRow,
    InstantRow,
)

DAY_COUNT = 10
QUARTER_HOUR = timedelta(minutes=15)
LIQUID_TYPES = ("rain", "mixed", "freezing")


def build_forecast(rows: ForecastRows, fetched_at: datetime) -> Forecast:
    if rows.current is None or not rows.hourly or not rows.daily:
        raise ProviderError(f"{FORECAST_SOURCE} omitted the current, hourly or daily section")

    hours_by_date: defaultdict[date, list[HourlyPoint]] = defaultdict(list)
    for start_row, end_row in pairwise(rows.hourly):
        local_date = start_row.time.astimezone(rows.time_zone).date()
        hour = _build_hour(start_row, end_row)
        if start_row.time <= rows.current.time < end_row.time:
            hour = _include_current_precipitation(hour, rows.current.weather_code)
        hours_by_date[local_date].append(hour)

    # Daily timestamps use one fixed offset. The IANA zone would repeat a date after DST ends.
    rows_by_date = {(row.time + rows.utc_offset).date(): row for row in rows.daily}
    today = rows.current.time.astimezone(rows.time_zone).date()
    dates = [local_date for local_date in rows_by_date if local_date >= today][:DAY_COUNT]
    days = [_build_day(day, rows_by_date[day], hours_by_date[day]) for day in dates]

    return Forecast(
        source=FORECAST_SOURCE,
        fetched_at=fetched_at,
        time_zone=rows.time_zone.key,
        utc_offset_seconds=int(rows.utc_offset.total_seconds()),
        elevation_m=rows.elevation_m,
        current=_build_current(rows.current, rows.hourly),
        hourly=[hour for day in dates for hour in hours_by_date[day]],
        daily=[_extend_extremes(day, rows.current) if day.date == today else day for day in days],
        quarter_hourly=[
            QuarterHourPoint(time=row.time - QUARTER_HOUR, precip_mm=row.precipitation)
            for row in rows.quarter_hourly
        ],
        pressure_series=build_pressure_series(rows.hourly, rows.current.time),
        yesterday_last_rain_time=_find_last_rain_time(hours_by_date[today - timedelta(days=1)]),
    )


def _find_last_rain_time(hours: list[HourlyPoint]) -> datetime | None:
    return max((hour.time for hour in hours if hour.precip_type in LIQUID_TYPES), default=None)


def _derive_humidity_pct(row: InstantRow) -> float | None:
    if row.temperature_2m is None or row.dew_point_2m is None:
        return None
    return compute_relative_humidity_pct(row.temperature_2m, row.dew_point_2m)


def _derive_feels_like_c(row: InstantRow, humidity_pct: float | None) -> float | None:
    if row.temperature_2m is None:
        return None
    feels_like_c = compute_feels_like_c(row.temperature_2m, humidity_pct, row.wind_speed_10m)
    return None if feels_like_c is None else round(feels_like_c, 1)


def _build_current(row: CurrentRow, hourly_rows: list[HourlyRow]) -> CurrentObs:
    humidity_pct = _derive_humidity_pct(row)
    return CurrentObs(
        time=row.time,
        source=FORECAST_SOURCE,
        temp_c=row.temperature_2m,
        feels_like_c=_derive_feels_like_c(row, humidity_pct),
        dew_point_c=row.dew_point_2m,
        humidity_pct=None if humidity_pct is None else round(humidity_pct, 1),
        wind_kt=row.wind_speed_10m,
        wind_dir_deg=row.wind_direction_10m,
        gust_kt=row.wind_gusts_10m,
        pressure_hpa=row.pressure_msl,
        visibility_m=row.visibility,
        uv_index=row.uv_index,
        cloud_pct=row.cloud_cover,
        weather_code=row.weather_code,
        is_day=row.is_day,
        yesterday_temp_c=compute_yesterday_temp_c(hourly_rows, row.time),
        pressure_change_hpa=compute_pressure_change_hpa(hourly_rows, row.time),
    )


def _build_hour(start_row: HourlyRow, end_row: HourlyRow) -> HourlyPoint:
    """Read period values from `end_row`, because the provider labels a period by its end."""
    has_period_code = any(row.weather_code in PRECIPITATION_CODES for row in (start_row, end_row))
    snowfall_cm = _convert_mm_to_cm(end_row.snowfall)
    humidity_pct = _derive_humidity_pct(start_row)
    return HourlyPoint(
        time=start_row.time,
        temp_c=start_row.temperature_2m,
        precip_mm=end_row.precipitation,
        snowfall_cm=snowfall_cm,
        precip_type=classify_precipitation(
            weather_code=end_row.weather_code,
            total_mm=end_row.precipitation,
            liquid_mm=(end_row.rain or 0) + (end_row.showers or 0),
            snowfall_cm=snowfall_cm or 0,
        ),
        precip_prob_pct=end_row.precipitation_probability,
        cloud_pct=start_row.cloud_cover,
        wind_kt=start_row.wind_speed_10m,
        wind_dir_deg=start_row.wind_direction_10m,
        gust_kt=end_row.wind_gusts_10m,
        weather_code=end_row.weather_code if has_period_code else start_row.weather_code,
        is_day=start_row.is_day,
        feels_like_c=_derive_feels_like_c(start_row, humidity_pct),
        humidity_pct=None if humidity_pct is None else round(humidity_pct),
        uv_index=None if start_row.uv_index is None else round(start_row.uv_index, 1),
    )


def _include_current_precipitation(hour: HourlyPoint, current_code: int | None) -> HourlyPoint:
    """Override a dry `hour.weather_code` when `current_code` reports precipitation."""
    if current_code not in PRECIPITATION_CODES or hour.weather_code in PRECIPITATION_CODES:
        return hour
    precip_type = classify_precipitation(
        weather_code=current_code, total_mm=hour.precip_mm, liquid_mm=0, snowfall_cm=0
    )
    return hour.model_copy(update={"weather_code": current_code, "precip_type": precip_type})


def _build_day(local_date: date, row: DailyRow, hours: list[HourlyPoint]) -> DailyPoint:
    daylight = _classify_daylight(row)
    # After a DST change, the provider's extremes are for a day that is offset by one hour.
    temps_c = [hour.temp_c for hour in hours if hour.temp_c is not None]
    chances_pct = [hour.precip_prob_pct for hour in hours if hour.precip_prob_pct is not None]
    # The provider's daily totals cover 23:00 to 23:00, so they disagree with `hours`.
    return DailyPoint(
        date=local_date,
        min_c=None if row.temperature_2m_min is None else min([row.temperature_2m_min, *temps_c]),
        max_c=None if row.temperature_2m_max is None else max([row.temperature_2m_max, *temps_c]),
        precip_prob_pct=max(chances_pct, default=None),
        precip_mm=_sum_amounts([hour.precip_mm for hour in hours]),
        snowfall_cm=_sum_amounts([hour.snowfall_cm for hour in hours]),
        uv_index_max=row.uv_index_max,
        weather_code=derive_daily_weather_code(hours),
        daylight=daylight,
        sunrise=row.sunrise if daylight == "normal" else None,
        sunset=row.sunset if daylight == "normal" else None,
    )


def _sum_amounts(amounts: list[float | None]) -> float | None:
    """Return None if an amount is missing, because a partial total would understate the day."""
    return None if not amounts or None in amounts else round(sum(filter(None, amounts)), 2)


def _extend_extremes(day: DailyPoint, row: CurrentRow) -> DailyPoint:
    """Extend the hourly-based extremes of `day` to include the 15-minute values of `row`."""
    extremes = {}
    if row.temperature_2m is not None and day.min_c is not None and day.max_c is not None:
        extremes["min_c"] = min(day.min_c, row.temperature_2m)
        extremes["max_c"] = max(day.max_c, row.temperature_2m)
    if row.uv_index is not None and day.uv_index_max is not None:
        extremes["uv_index_max"] = max(day.uv_index_max, row.uv_index)
    return day.model_copy(update=extremes)


def _classify_daylight(row: DailyRow) -> Daylight:
    """The provider encodes polar night as 0 hours of daylight and polar day as 24."""
    if row.sunrise is None or row.sunset is None:
        return "normal"
    if row.sunset == row.sunrise:
        return "polar_night"
    return "polar_day" if row.sunset - row.sunrise >= timedelta(days=1) else "normal"


def _convert_mm_to_cm(depth_mm: float | None) -> float | None:
    return None if depth_mm is None else round(depth_mm / 10, 2)
