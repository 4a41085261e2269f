import re
from typing import Annotated

from fastapi import Query

from echotop.core.errors import InvalidInputError

MAX_STATION_COUNT = 10
STATION_ID_PATTERN = re.compile(r"[A-Za-z0-9]{4}")

StationIdQuery = Annotated[
    str,
    Query(alias="stationId", max_length=64, description="4 letters or digits.", examples=["KJFK"]),
]
StationIdsQuery = Annotated[
    str,
    Query(
        max_length=200,
        description=f"1 to {MAX_STATION_COUNT} station IDs, separated by commas or white space.",
        examples=["KJFK,KLAX"],
    ),
]


def parse_station_id(text: str, parameter: str = "stationId") -> str:
    if not STATION_ID_PATTERN.fullmatch(text.strip()):
        raise InvalidInputError(
            f"{parameter} must have 4 letters or digits, got {text!r}", parameter=parameter
        )
    return text.strip().upper()


def parse_station_ids(ids: str) -> list[str]:
    """Return the distinct IDs in request order."""
    tokens = ids.replace(",", " ").split()
    station_ids = list(dict.fromkeys(parse_station_id(token, "ids") for token in tokens))
    if not 1 <= len(station_ids) <= MAX_STATION_COUNT:
        raise InvalidInputError(
            f"ids must have 1 to {MAX_STATION_COUNT} stations, got {len(station_ids)}",
            parameter="ids",
        )
    return station_ids
