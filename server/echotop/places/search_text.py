import re
import unicodedata
from typing import NamedTuple

from echotop.core.errors import InvalidInputError

MIN_QUERY_LENGTH = 2
ZIP_CODE_PATTERN = re.compile(r"(\d{5})(?:[- ]\d{4})?", re.ASCII)
# "Santa Fe New Mexico" has a two-word qualifier.
MAX_QUALIFIER_WORD_COUNT = 2


class SearchAttempt(NamedTuple):
    name: str
    country_code: str | None = None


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
    if zip_match := ZIP_CODE_PATTERN.fullmatch(normalized_query):
        return [SearchAttempt(zip_match[1], "US"), SearchAttempt(zip_match[1])]

    attempts = [SearchAttempt(normalized_query)]
    if "," not in normalized_query:
        # The geocoder parses a state or country only after a comma.
        words = normalized_query.split()
        for word_count in range(1, min(MAX_QUALIFIER_WORD_COUNT + 1, len(words))):
            name, qualifier = " ".join(words[:-word_count]), " ".join(words[-word_count:])
            attempts.append(SearchAttempt(f"{name}, {qualifier}"))
    return attempts
