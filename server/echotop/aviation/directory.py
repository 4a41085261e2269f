from dataclasses import dataclass

from echotop.aviation.schemas import Station
from echotop.aviation.search_text import build_search_text
from echotop.aviation.station_ids import STATION_ID_PATTERN
from echotop.geo.geodesy import LatLon
from echotop.geo.point_index import PointIndex
from echotop.providers.aviation_weather.payloads import StationPayload

LOWEST_PRIORITY = 9
UNKNOWN_NAME = "UNK"
# In other countries, `state` is a provider-internal code.
COUNTRIES_WITH_STATE_CODES = ("US", "CA")


@dataclass(frozen=True, slots=True)
class DirectoryEntry:
    station: Station
    position: LatLon | None
    # 0 is the highest.
    priority: int
    iata_id: str | None
    faa_id: str | None
    search_text: str
    issues_reports: bool


@dataclass(frozen=True)
class StationDirectory:
    # By ID, in ascending order of `priority`.
    entries: dict[str, DirectoryEntry]
    index: PointIndex[DirectoryEntry]


def build_directory(payloads: list[StationPayload]) -> StationDirectory:
    entries = [_build_entry(row) for row in payloads if STATION_ID_PATTERN.fullmatch(row.icao_id)]
    entries.sort(key=lambda entry: entry.priority)
    index = PointIndex((entry.position, entry) for entry in entries if entry.position)
    return StationDirectory({entry.station.icao: entry for entry in entries}, index)


def _build_entry(row: StationPayload) -> DirectoryEntry:
    position = None if row.lat is None or row.lon is None else (row.lat, row.lon)
    state = row.state if row.country in COUNTRIES_WITH_STATE_CODES else None
    station = Station(
        icao=row.icao_id,
        name=None if row.site == UNKNOWN_NAME else row.site,
        region=", ".join(filter(None, [state, row.country])) or None,
        lat=row.lat if position else None,
        lon=row.lon if position else None,
        elevation_m=row.elev,
    )
    search_terms = [row.icao_id, row.iata_id, row.faa_id, station.name, state, row.country]
    return DirectoryEntry(
        station=station,
        position=position,
        priority=LOWEST_PRIORITY if row.priority is None else row.priority,
        iata_id=row.iata_id,
        faa_id=row.faa_id,
        search_text="".join(build_search_text(term) for term in search_terms if term),
        issues_reports=bool(row.site_type),
    )
