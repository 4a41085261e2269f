from datetime import datetime, timedelta

from echotop.air_quality.schemas import AirQuality, AirQualityPoint
from echotop.core.errors import ProviderError
from echotop.providers.open_meteo.air_quality_payloads import (
    POLLUTANTS_BY_SCALE,
    AirQualityPayload,
    AirQualityScale,
    IndexColumns,
    get_index_variable,
)
from echotop.providers.open_meteo.client import AIR_QUALITY_SOURCE

HOUR = timedelta(hours=1)
EUROPEAN_ZONE_PREFIXES = (
    "Europe/",
    "Africa/Ceuta",
    "Arctic/Longyearbyen",
    "Asia/Famagusta",
    "Asia/Nicosia",
    "Atlantic/Azores",
    "Atlantic/Canary",
    "Atlantic/Faroe",
    "Atlantic/Madeira",
    "Atlantic/Reykjavik",
)


def build_air_quality(payload: AirQualityPayload, fetched_at: datetime) -> AirQuality:
    is_european = payload.timezone.startswith(EUROPEAN_ZONE_PREFIXES)
    scale: AirQualityScale = "european" if is_european else "us"
    columns = payload.hourly
    hours = [_build_hour(columns, row_index, scale) for row_index in range(len(columns.time))]
    current = next((hour for hour in hours if hour.time <= fetched_at < hour.time + HOUR), None)
    if current is None:
        raise ProviderError(f"{AIR_QUALITY_SOURCE} sent no row for {fetched_at.isoformat()}")
    return AirQuality(
        source=AIR_QUALITY_SOURCE, fetched_at=fetched_at, scale=scale, current=current, hourly=hours
    )


def _build_hour(columns: IndexColumns, row_index: int, scale: AirQualityScale) -> AirQualityPoint:
    time = columns.time[row_index]
    index = columns.get_value(get_index_variable(scale), row_index)
    if index is None:
        return AirQualityPoint(time=time, index=None, leading_pollutant=None)
    # An overall index equals its largest component.
    leading_pollutants = (
        pollutant
        for pollutant in POLLUTANTS_BY_SCALE[scale]
        if columns.get_value(get_index_variable(scale, pollutant), row_index) == index
    )
    return AirQualityPoint(
        time=time, index=round(index), leading_pollutant=next(leading_pollutants, None)
    )
