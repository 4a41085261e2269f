"""Selection of stations by text or by distance."""

from collections.abc import Iterable

from echotop.aviation.directory import DirectoryEntry
from echotop.aviation.distances import list_within_radius
from echotop.aviation.search_text import split_search_words
from echotop.geodesy import LatLon

MAX_MATCH_COUNT = 12
MAX_NEAREST_COUNT = 6
NEAREST_RADIUS_NM = 150


def find_matching_stations(entries: Iterable[DirectoryEntry], query: str) -> list[DirectoryEntry]:
    """Return an exact code first, and then the other matches in the order of `entries`."""
    words = split_search_words(query)
    matches = list(entries) if words else []
    for word in words:
        matches = [entry for entry in matches if f" {word}" in entry.search_text]
    code = " ".join(words)
    matches.sort(
        key=lambda entry: (entry.station.icao != code, entry.iata_id != code, entry.faa_id != code)
    )
    return matches[:MAX_MATCH_COUNT]


def find_nearest_stations(
    entries: Iterable[DirectoryEntry], origin: LatLon
) -> list[DirectoryEntry]:
    candidates = ((entry.position, entry) for entry in entries if entry.position)
    neighbors = list_within_radius(candidates, origin, NEAREST_RADIUS_NM)
    return [neighbor.item for neighbor in neighbors[:MAX_NEAREST_COUNT]]
