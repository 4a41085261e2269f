"""Sample alerts in the provider's format, shifted to the current time."""

import math
import tomllib
from datetime import UTC, datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import numpy as np
from pydantic import BaseModel

from dev.fake_providers.alerts.sample_zones import SampleZone, list_same_codes
from dev.fake_providers.imagery.storm import (
    LINE_LATS,
    LINE_LONS,
    VELOCITY_DEG_PER_HOUR,
    compute_storm_offset,
)
from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace

NAUTICAL_MILES_PER_DEGREE = 60


class SampleAlert(BaseModel):
    event: str
    severity: str
    urgency: str
    place_id: int
    issuer: str
    area_description: str
    effective_minutes: int
    onset_minutes: int
    end_minutes: int
    description: str
    instruction: str | None = None
    ring: list[tuple[float, float]] | None = None
    zone_rows: list[tuple[int, int, int]] = [(0, 0, 0)]
    storm_lats: list[float] = []
    parameters: dict[str, str] = {}

    @property
    def place(self) -> SamplePlace:
        return next(place for place in SAMPLE_PLACES if place.id == self.place_id)


with Path(__file__).with_suffix(".toml").open("rb") as toml_file:
    SAMPLE_ALERTS = [SampleAlert.model_validate(row) for row in tomllib.load(toml_file)["alerts"]]


def build_alert_feature(
    sample: SampleAlert, now: datetime, start_time: datetime
) -> dict[str, object]:
    place = sample.place
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    effective, onset, ends = (
        (quarter_hour + timedelta(minutes=minutes)).astimezone(ZoneInfo(place.timezone))
        for minutes in (sample.effective_minutes, sample.onset_minutes, sample.end_minutes)
    )
    zones = [
        SampleZone(place, row, column)
        for row, first_column, last_column in sample.zone_rows
        for column in range(first_column, last_column + 1)
    ]
    parameters = dict(sample.parameters)
    if sample.storm_lats:
        parameters["eventMotionDescription"] = _format_motion(sample.storm_lats, now, start_time)
    return {
        "type": "Feature",
        "geometry": {"type": "Polygon", "coordinates": [sample.ring]} if sample.ring else None,
        "properties": {
            "id": f"urn:oid:2.49.0.1.840.0.sample.{SAMPLE_ALERTS.index(sample):03}.1",
            "areaDesc": sample.area_description,
            "geocode": {"SAME": sorted({code for zone in zones for code in list_same_codes(zone)})},
            "affectedZones": [
                zone.build_url("county" if sample.ring else "forecast") for zone in zones
            ],
            "references": [],
            "sent": effective.isoformat(),
            "effective": effective.isoformat(),
            "onset": onset.isoformat(),
            "expires": min(ends, effective + timedelta(hours=8)).isoformat(),
            "ends": ends.isoformat(),
            "status": "Actual",
            "messageType": "Alert",
            "severity": sample.severity,
            "urgency": sample.urgency,
            "event": sample.event,
            "senderName": sample.issuer,
            "headline": (
                f"{sample.event} issued {_format_time(effective)} until {_format_time(ends)}"
                f" by {sample.issuer}"
            ),
            "description": sample.description,
            "instruction": sample.instruction,
            "parameters": {name: [value] for name, value in parameters.items()},
        },
    }


def _format_motion(storm_lats: list[float], now: datetime, start_time: datetime) -> str:
    lon_offset, lat_offset = compute_storm_offset((now - start_time) / timedelta(hours=1))
    east_deg, north_deg = VELOCITY_DEG_PER_HOUR
    east_kt = east_deg * NAUTICAL_MILES_PER_DEGREE * math.cos(math.radians(storm_lats[0]))
    north_kt = north_deg * NAUTICAL_MILES_PER_DEGREE
    from_deg = round(math.degrees(math.atan2(-east_kt, -north_kt))) % 360
    speed_kt = round(math.hypot(east_kt, north_kt))
    positions = " ".join(
        f"{lat + lat_offset:.2f},{np.interp(lat, LINE_LATS, LINE_LONS) + lon_offset:.2f}"
        for lat in storm_lats
    )
    time = f"{now.astimezone(UTC):%Y-%m-%dT%H:%M}:00-00:00"
    return f"{time}...storm...{from_deg:03}DEG...{speed_kt}KT...{positions}"


def _format_time(time: datetime) -> str:
    return f"{time:%B} {time.day} at {time.hour % 12 or 12}:{time:%M%p %Z}"
