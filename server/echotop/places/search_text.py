import re
import unicodedata
from typing import NamedTuple

from echotop.core.errors import InvalidInputError
from echotop.providers.open_meteo.geocoding_payloads import GeocodingResult

MIN_QUERY_LENGTH = 2
TRAILING_ZIP_PATTERN = re.compile(r"(?:^|,? )(\d{5})(?:[- ]\d{4})?(?:,? [a-z. ]+)?$", re.ASCII)
# "Santa Fe New Mexico" has a two-word qualifier.
MAX_QUALIFIER_WORD_COUNT = 2
# Two letters are a code, which the geocoder has already tried.
CONTRACTION_LENGTHS = (3, 4)


class SearchAttempt(NamedTuple):
    name: str
    country_code: str | None = None
    # Filters the results. The geocoder itself accepts only a complete name or code.
    abbreviation: str = ""


def normalize_query(query: str) -> str:
    text = unicodedata.normalize("NFKC", query).lower().replace("’", "'")
    parts = (re.sub(r"[\s\x00-\x1f]+", " ", part).strip() for part in text.split(","))
    normalized_query = ", ".join(part for part in parts if part)
    if len(normalized_query) < MIN_QUERY_LENGTH:
        raise InvalidInputError(
            f"query must have at least {MIN_QUERY_LENGTH} characters, got {query!r}",
            parameter="query",
        )
    return normalized_query


def list_search_attempts(normalized_query: str) -> list[SearchAttempt]:
    """Return the searches to try in order, until one has results."""
    zip_match = TRAILING_ZIP_PATTERN.search(normalized_query)
    if zip_match is None:
        return _list_name_attempts(normalized_query)
    text = normalized_query[: zip_match.start()]
    zip_attempts = [SearchAttempt(zip_match[1], "US"), SearchAttempt(zip_match[1])]
    return (_list_name_attempts(text) if text else []) + zip_attempts


def filter_by_region(results: list[GeocodingResult], abbreviation: str) -> list[GeocodingResult]:
    """Match `abbreviation` as a prefix ("tex"), or else as a contraction ("fla")."""
    patterns = [abbreviation]
    if len(abbreviation) in CONTRACTION_LENGTHS:
        patterns.append(".*".join(abbreviation))
    for pattern in patterns:
        if matches := [result for result in results if _matches_region(result, pattern)]:
            return matches
    return []


def _matches_region(result: GeocodingResult, pattern: str) -> bool:
    names = (result.admin1 or "", result.country or "")
    return any(re.match(pattern, _remove_separators(name)) for name in names)


def _list_name_attempts(text: str) -> list[SearchAttempt]:
    pairs = _split_qualifier(text)
    attempts = [] if "," in text else [SearchAttempt(text.rstrip("."))]
    # The geocoder parses a state or country only after a comma.
    attempts += [SearchAttempt(f"{name}, {region.replace('.', '')}") for name, region in pairs]
    return attempts + [
        SearchAttempt(name, None, _remove_separators(region)) for name, region in pairs
    ]


def _split_qualifier(text: str) -> list[tuple[str, str]]:
    """Return each possible (name, qualifier) pair."""
    if "," in text:
        name, qualifier, *_ = text.split(", ")
        return [(name, qualifier)]
    words = text.split()
    word_counts = range(1, min(MAX_QUALIFIER_WORD_COUNT + 1, len(words)))
    return [(" ".join(words[:-count]), " ".join(words[-count:])) for count in word_counts]


def _remove_separators(text: str) -> str:
    """Return the lower-case letters and digits of `text`, without diacritics."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text.lower())))
