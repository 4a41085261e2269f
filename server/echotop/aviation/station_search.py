import re
import unicodedata
from collections.abc import Container
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from echotop.aviation.directory import INDEXED_PREFIX_LENGTH, DirectoryEntry, StationDirectory
from echotop.aviation.search_text import build_search_text, split_search_words

MAX_MATCH_COUNT = 12
TOKEN_PATTERN = re.compile(r"[^\W_]+")


class SearchResult(NamedTuple):
    entries: list[DirectoryEntry]
    # Empty unless the query is a list of codes.
    station_ids_by_code: dict[str, str]


@dataclass(frozen=True)
class StationSearcher:
    directory: StationDirectory
    metar_station_ids: Container[str]

    def search_text(self, query: str) -> SearchResult:
        words = split_search_words(query)
        if not words:
            return SearchResult([], {})
        matches = self._match_words(words)
        tokens = TOKEN_PATTERN.findall(unicodedata.normalize("NFKC", query).upper())
        coded = {token: entries[0] for token in tokens if (entries := self._match_code(token))}
        code_count = sum(token in coded for token in tokens)

        if len(tokens) > 1 and code_count == len(tokens):
            # "Red Oak" is a name as well as two codes. "HOU IAH" matches Houston only by a code.
            matches = [entry for entry in matches if _has_name_words(entry, words)]
            entries = [*matches, *coded.values()]
        else:
            # The provider shortens names ("JF Kennedy"), so the longest word is the fallback.
            name_matches = matches or self._match_words([max(words, key=len)])
            entries = [*self._match_code(" ".join(words)), *name_matches]
        is_code_list = len(tokens) > 1 and not matches and 2 * code_count >= len(tokens)
        distinct_entries = {entry.station.icao: entry for entry in entries}
        return SearchResult(
            list(distinct_entries.values())[:MAX_MATCH_COUNT],
            {code: entry.station.icao for code, entry in coded.items()} if is_code_list else {},
        )

    def _match_code(self, code: str) -> list[DirectoryEntry]:
        return list(filter(self._is_reporting, self.directory.entries_by_code.get(code, [])))

    def _match_words(self, words: list[str]) -> list[DirectoryEntry]:
        index = self.directory.entries_by_prefix
        candidate_lists = [index.get(word[:INDEXED_PREFIX_LENGTH], []) for word in words]
        matches = (
            entry
            for entry in min(candidate_lists, key=len)
            if _contains_words(entry.search_text, words) and self._is_reporting(entry)
        )
        return list(islice(matches, MAX_MATCH_COUNT))

    def _is_reporting(self, entry: DirectoryEntry) -> bool:
        # Some stations have a METAR although `issues_reports` is false.
        return entry.issues_reports or entry.station.icao in self.metar_station_ids


def _has_name_words(entry: DirectoryEntry, words: list[str]) -> bool:
    return _contains_words(build_search_text(entry.station.name or ""), words)


def _contains_words(search_text: str, words: list[str]) -> bool:
    return all(f" {word}" in search_text for word in words)
