import re
import unicodedata
from typing import NamedTuple

from echotop.core.errors import InvalidInputError
from echotop.providers.open_meteo.geocoding_payloads import GeocodingResult

MIN_QUERY_LENGTH = 2
ZIP_PATTERN = re.compile(
    r"(?:^|,? )(?P<code>\d{5})(?:[- ]\d{4})?(?:,? (?P<suffix>[^\d,]+))?$", re.ASCII
)
# "M5V 2T6", "2000", or an incomplete ZIP code.
TRAILING_POSTAL_CODE_PATTERN = re.compile(r"(?:,? [a-z]{0,2}\d[a-z\d-]*){1,2}$")
TRAILING_US_PATTERN = re.compile(r",? (?:u\.?s(?:\.?a)?|united states(?: of america)?)$")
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
    text = normalized_query.rstrip(".")
    if us_match := TRAILING_US_PATTERN.search(text):
        attempts = _list_address_attempts(text[: us_match.start()])
        return list(dict.fromkeys(attempt._replace(country_code="US") for attempt in attempts))
    return _list_address_attempts(text)


def filter_by_region(results: list[GeocodingResult], abbreviation: str) -> list[GeocodingResult]:
    """Match `abbreviation` as a prefix ("tex"), as initials ("uk") or as a contraction ("fla")."""
    for is_match in (_is_prefix, _is_initialism, _is_contraction):
        matches = [
            result
            for result in results
            if any(is_match(abbreviation, name or "") for name in (result.admin1, result.country))
        ]
        if matches:
            return matches
    return []


def _is_prefix(abbreviation: str, name: str) -> bool:
    return _remove_separators(name).startswith(abbreviation)


def _is_initialism(abbreviation: str, name: str) -> bool:
    return abbreviation == _remove_separators("".join(filter(str.isupper, name)))


def _is_contraction(abbreviation: str, name: str) -> bool:
    return len(abbreviation) in CONTRACTION_LENGTHS and bool(
        re.match(".*".join(abbreviation), _remove_separators(name))
    )


def _list_address_attempts(text: str) -> list[SearchAttempt]:
    zip_match = ZIP_PATTERN.search(text)
    if zip_match is None:
        return _list_name_attempts(TRAILING_POSTAL_CODE_PATTERN.sub("", text))
    prefix, code, suffix = text[: zip_match.start()], zip_match["code"], zip_match["suffix"]
    zip_attempts = [SearchAttempt(code, "US"), SearchAttempt(code)]
    if prefix:
        return _list_name_attempts(prefix) + zip_attempts
    if suffix:
        # The region of the code in "75001 France", or its town in "75001 Paris".
        region_attempt = SearchAttempt(code, None, _remove_separators(suffix))
        return [region_attempt, *_list_name_attempts(suffix), *zip_attempts]
    return zip_attempts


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
