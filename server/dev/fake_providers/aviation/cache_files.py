"""The provider's cache files, with a subset of their columns."""

import csv
import io
import json
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from pathlib import Path

from dev.fake_providers.aviation.advisories import build_gairmet_file
from dev.fake_providers.aviation.metars import generate_metars
from dev.fake_providers.aviation.sample_stations import SAMPLE_STATIONS
from dev.fake_providers.aviation.tafs import build_taf

METAR_FILE_WINDOW = timedelta(minutes=90)

with Path(__file__).with_name("sample_aircraft_reports.csv").open(encoding="utf-8") as csv_file:
    SAMPLE_AIRCRAFT_REPORTS = list(csv.DictReader(csv_file))


def format_instant(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%S}.000Z"


def build_metar_file(now: datetime) -> str:
    rows = [
        {
            "raw_text": metar.text,
            "station_id": station.icao,
            "observation_time": format_instant(metar.time),
            "latitude": station.lat,
            "longitude": station.lon,
            "elevation_m": station.elevation_m,
        }
        for station in SAMPLE_STATIONS.values()
        if now - (metar := next(generate_metars(station, now))).time <= METAR_FILE_WINDOW
    ]
    return _format_csv(rows)


def build_taf_file(now: datetime) -> str:
    tafs = {icao: build_taf(item, now) for icao, item in SAMPLE_STATIONS.items() if item.has_taf}
    elements = "".join(
        f"<TAF><raw_text><![CDATA[{taf.text}]]></raw_text><station_id>{icao}</station_id>"
        f"<issue_time>{format_instant(taf.time)}</issue_time></TAF>"
        for icao, taf in tafs.items()
    )
    return (
        '<?xml version="1.0" encoding="UTF-8"?>'
        f'<response><errors/><data num_results="{len(tafs)}">{elements}</data></response>'
    )


def build_aircraft_report_file(now: datetime) -> str:
    rows = []
    for sample in SAMPLE_AIRCRAFT_REPORTS:
        age = timedelta(minutes=now.minute % 10 + int(sample["age_minutes"]))
        time = now.replace(second=0) - age
        rows.append(
            {
                "observation_time": format_instant(time),
                "latitude": sample["latitude"],
                "longitude": sample["longitude"],
                "report_type": sample["report_type"],
                "raw_text": sample["raw_text"].format(time=f"{time:%H%M}"),
            }
        )
    return _format_csv(rows)


def build_station_file(_: datetime) -> str:
    rows = [
        {
            "id": station.icao,
            "icaoId": station.icao,
            "iataId": station.code if station.has_taf else None,
            "faaId": station.code if station.uses_us_format else None,
            "site": station.name,
            "lat": station.lat,
            "lon": station.lon,
            "elev": station.elevation_m,
            "state": station.state,
            "country": station.country,
            "priority": station.priority,
            "siteType": ["METAR", "TAF"] if station.has_taf else ["METAR"],
        }
        for station in SAMPLE_STATIONS.values()
    ]
    return json.dumps(rows)


def _format_csv(rows: Sequence[Mapping[str, object]]) -> str:
    output = io.StringIO()
    writer = csv.DictWriter(output, list(rows[0]), lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


FILE_BUILDERS = {
    "metars.cache.csv.gz": build_metar_file,
    "tafs.cache.xml.gz": build_taf_file,
    "aircraftreports.cache.csv.gz": build_aircraft_report_file,
    "gairmets.cache.xml.gz": build_gairmet_file,
    "stations.cache.json.gz": build_station_file,
}
