"""Sample alerts in the provider's format, shifted to the current time."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from dev.fake_providers.alerts.sample_zones import SampleZone
from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace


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

    @property
    def place(self) -> SamplePlace:
        return next(place for place in SAMPLE_PLACES if place.id == self.place_id)


with Path(__file__).with_suffix(".toml").open("rb") as toml_file:
    SAMPLE_ALERTS = [SampleAlert.model_validate(row) for row in tomllib.load(toml_file)["alerts"]]


def build_alert_feature(sample: SampleAlert, now: datetime) -> dict[str, object]:
    place = sample.place
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    effective, onset, ends = (
        (quarter_hour + timedelta(minutes=minutes)).astimezone(ZoneInfo(place.timezone))
        for minutes in (sample.effective_minutes, sample.onset_minutes, sample.end_minutes)
    )
    return {
        "type": "Feature",
        "geometry": {"type": "Polygon", "coordinates": [sample.ring]} if sample.ring else None,
        "properties": {
            "id": f"urn:oid:2.49.0.1.840.0.sample.{SAMPLE_ALERTS.index(sample):03}.1",
            "areaDesc": sample.area_description,
            "affectedZones": [
                SampleZone(place, row, column).build_url("county" if sample.ring else "forecast")
                for row, first_column, last_column in sample.zone_rows
                for column in range(first_column, last_column + 1)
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
            "parameters": {},
        },
    }


def _format_time(time: datetime) -> str:
    return f"{time:%B} {time.day} at {time.hour % 12 or 12}:{time:%M%p %Z}"
