from collections.abc import Iterable

from echotop.aviation.directory import DirectoryEntry
from echotop.aviation.search_text import split_search_words

MAX_MATCH_COUNT = 12


def find_matching_stations(entries: Iterable[DirectoryEntry], query: str) -> list[DirectoryEntry]:
    """Return an exact code first, and then the other matches in the order of `entries`."""
    words = split_search_words(query)
    if not words:
        return []
    # The provider shortens names ("JF Kennedy"), so the longest word alone is the fallback.
    candidates = _filter_by_words(entries, [max(words, key=len)])
    matches = _filter_by_words(candidates, words) or candidates
    code = " ".join(words)
    matches.sort(
        key=lambda entry: (entry.station.icao != code, entry.iata_id != code, entry.faa_id != code)
    )
    return matches[:MAX_MATCH_COUNT]


def _filter_by_words(entries: Iterable[DirectoryEntry], words: list[str]) -> list[DirectoryEntry]:
    matches = list(entries)
    for word in words:
        matches = [entry for entry in matches if f" {word}" in entry.search_text]
    return matches
