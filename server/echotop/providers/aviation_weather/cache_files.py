"""Streaming parsers: one long C call, such as parsing the 5 MB TAF tree, would hold the GIL."""

import csv
import gzip
import io
import json
import zlib
from collections.abc import Iterator
from contextlib import suppress
from itertools import dropwhile
from typing import TypeVar
from xml.etree import ElementTree

from pydantic import TypeAdapter, ValidationError

from echotop.core.errors import ProviderError
from echotop.providers.aviation_weather.payloads import (
    AircraftReportRow,
    MetarRow,
    StationPayload,
    TafRow,
)

Row = TypeVar("Row")

FORMAT_ERRORS = (
    OSError,
    EOFError,
    TypeError,
    ValueError,
    zlib.error,
    csv.Error,
    ElementTree.ParseError,
)


def parse_metar_file(body: bytes) -> list[MetarRow]:
    return _validate_rows(_read_csv_rows(body), MetarRow)


def parse_taf_file(body: bytes) -> list[TafRow]:
    return _validate_rows(_read_taf_elements(body), TafRow)


def parse_aircraft_report_file(body: bytes) -> list[AircraftReportRow]:
    return _validate_rows(_read_csv_rows(body), AircraftReportRow)


def parse_station_file(body: bytes) -> list[StationPayload]:
    return _validate_rows(_read_json_items(body), StationPayload)


def _validate_rows(items: Iterator[object], row_type: type[Row]) -> list[Row]:
    """Skip invalid rows. Raise ProviderError for a corrupt file, or one without a valid row."""
    adapter = TypeAdapter(row_type)
    rows: list[Row] = []
    try:
        for item in items:
            with suppress(ValidationError):
                rows.append(adapter.validate_python(item))
    except FORMAT_ERRORS as error:
        raise ProviderError(f"The {row_type.__name__} cache file is corrupt: {error}") from error
    if not rows:
        raise ProviderError(f"The cache file has no valid {row_type.__name__}")
    return rows


def _read_csv_rows(body: bytes) -> Iterator[object]:
    with gzip.open(io.BytesIO(body), "rt", encoding="utf-8", errors="replace") as lines:
        # Status lines precede the header in the format used until September 2025.
        table_lines = dropwhile(lambda line: "raw_text" not in line, lines)
        # Aircraft report rows have one more column than their header.
        yield from csv.DictReader(table_lines, restkey="unnamed_columns")


def _read_taf_elements(body: bytes) -> Iterator[object]:
    with gzip.open(io.BytesIO(body)) as document:
        for _, element in ElementTree.iterparse(document):
            if element.tag == "TAF":
                yield {child.tag: child.text for child in element}
                element.clear()


def _read_json_items(body: bytes) -> Iterator[object]:
    yield from json.loads(gzip.decompress(body))
