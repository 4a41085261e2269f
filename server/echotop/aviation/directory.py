from collections import defaultdict
from dataclasses import dataclass

from echotop.aviation.schemas import Station
from echotop.aviation.search_text import build_search_text
from echotop.aviation.station_ids import STATION_ID_PATTERN
from echotop.geo.geodesy import LatLon
from echotop.geo.point_index import PointIndex
from echotop.providers.aviation_weather.payloads import StationPayload

LOWEST_PRIORITY = 9
INDEXED_PREFIX_LENGTH = 3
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
    entries_by_code: dict[str, list[DirectoryEntry]]
    entries_by_prefix: dict[str, list[DirectoryEntry]]


def build_directory(payloads: list[StationPayload]) -> StationDirectory:
    entries = [_build_entry(row) for row in payloads if STATION_ID_PATTERN.fullmatch(row.icao_id)]
    entries.sort(key=lambda entry: entry.priority)
    return StationDirectory(
        entries={entry.station.icao: entry for entry in entries},
        index=PointIndex((entry.position, entry) for entry in entries if entry.position),
        entries_by_code=_index_by_code(entries),
        entries_by_prefix=_index_by_prefix(entries),
    )


def _index_by_code(entries: list[DirectoryEntry]) -> dict[str, list[DirectoryEntry]]:
    """Where stations share a code, the IATA code precedes the FAA code."""
    coded_entries = [
        *((entry.station.icao, entry) for entry in entries),
        *((entry.iata_id, entry) for entry in entries if entry.iata_id),
        *((entry.faa_id, entry) for entry in entries if entry.faa_id),
    ]
    entries_by_code = defaultdict(list)
    for code, entry in coded_entries:
        entries_by_code[code].append(entry)
    return dict(entries_by_code)


def _index_by_prefix(entries: list[DirectoryEntry]) -> dict[str, list[DirectoryEntry]]:
    """Index each word of `search_text` by its prefixes up to INDEXED_PREFIX_LENGTH."""
    entries_by_prefix = defaultdict(list)
    lengths = range(1, INDEXED_PREFIX_LENGTH + 1)
    for entry in entries:
        for prefix in {word[:length] for word in entry.search_text.split() for length in lengths}:
            entries_by_prefix[prefix].append(entry)
    return dict(entries_by_prefix)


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
