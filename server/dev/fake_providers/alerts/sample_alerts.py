"""Sample alerts in the provider's format, shifted to the current time."""

import math
import tomllib
from datetime import UTC, datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import shapely
from pydantic import BaseModel

from dev.fake_providers.alerts.sample_zones import SampleZone, list_same_codes
from dev.fake_providers.imagery.storm import (
    LEADING_CELL_LON_LAT,
    VELOCITY_DEG_PER_HOUR,
    compute_line_lons,
    compute_storm_offset,
)
from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace

NAUTICAL_MILES_PER_DEGREE = 60
# A warning locates a line by the start of its heavy rain, which is this far east of its axis.
LEADING_EDGE_DEG = 0.05

LonLat = tuple[float, float]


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
    ring: list[LonLat] | None = None
    zone_rows: list[tuple[int, int, int]] = [(0, 0, 0)]
    storm_lats: list[float] = []
    has_leading_cell: bool = False
    is_ring_moving: bool = False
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
    hours = (now - start_time) / timedelta(hours=1)
    ring = _build_ring(sample, hours)
    if sample.storm_lats and (positions := _list_storm_positions(sample, hours)):
        parameters["eventMotionDescription"] = _format_motion(positions, now)
    return {
        "type": "Feature",
        "geometry": {"type": "Polygon", "coordinates": [ring]} if ring else None,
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


def _build_ring(sample: SampleAlert, hours: float) -> list[LonLat] | None:
    if not (sample.ring and sample.is_ring_moving):
        return sample.ring
    start_lon, current_lon = (
        float(compute_line_lons(sample.storm_lats[0], compute_storm_offset(elapsed_hours)))
        for elapsed_hours in (0, hours)
    )
    return [(round(lon + current_lon - start_lon, 2), lat) for lon, lat in sample.ring]


def _list_storm_positions(sample: SampleAlert, hours: float) -> list[LonLat]:
    """Return the leading cell until it passes the place, then the line's points in the ring."""
    offset = compute_storm_offset(hours)
    cell_lon, cell_lat = offset + LEADING_CELL_LON_LAT
    if sample.has_leading_cell and cell_lon <= sample.place.longitude:
        return [(cell_lon, cell_lat)]
    lons = compute_line_lons(sample.storm_lats, offset) + LEADING_EDGE_DEG
    polygon = shapely.Polygon(_build_ring(sample, hours))
    positions = zip(lons, sample.storm_lats, strict=True)
    return [(lon, lat) for lon, lat in positions if shapely.contains_xy(polygon, lon, lat)]


def _format_motion(positions: list[LonLat], now: datetime) -> str:
    east_deg, north_deg = VELOCITY_DEG_PER_HOUR
    east_kt = east_deg * NAUTICAL_MILES_PER_DEGREE * math.cos(math.radians(positions[0][1]))
    north_kt = north_deg * NAUTICAL_MILES_PER_DEGREE
    from_deg = round(math.degrees(math.atan2(-east_kt, -north_kt))) % 360
    speed_kt = round(math.hypot(east_kt, north_kt))
    position_text = " ".join(f"{lat:.2f},{lon:.2f}" for lon, lat in positions)
    time = f"{now.astimezone(UTC):%Y-%m-%dT%H:%M}:00-00:00"
    return f"{time}...storm...{from_deg:03}DEG...{speed_kt}KT...{position_text}"


def _format_time(time: datetime) -> str:
    return f"{time:%B} {time.day} at {time.hour % 12 or 12}:{time:%M%p %Z}"
