"""Entry points of the report decoder.

`reference_time` is an aware time near the report's own; it supplies the month and year.
"""

import re
from collections.abc import Callable
from datetime import UTC, datetime

from echotop.reports.aircraft.airep import decode_airep
from echotop.reports.aircraft.pirep import decode_pirep
from echotop.reports.detection.boundaries import extract_report
from echotop.reports.detection.headers import find_headers
from echotop.reports.detection.normalization import normalize_characters, normalize_pasted_text
from echotop.reports.metar import decode_metar
from echotop.reports.schemas import (
    AviationReport,
    DecodeResponse,
    ReportType,
    ReportValidationError,
)
from echotop.reports.taf.decoder import decode_taf

DECODERS: dict[ReportType, Callable[[str, datetime], AviationReport]] = {
    "METAR": decode_metar,
    "TAF": decode_taf,
    "PIREP": decode_pirep,
    "AIREP": decode_airep,
}
TYPES_BY_PREFIX: dict[str, ReportType] = {"TAF ": "TAF", "ARP ": "AIREP", "ARS ": "AIREP"}

_REPORT_TIME = re.compile(r"\d{6}Z|\d{4}/\d{4}")
_NO_REPORT_ERROR = ReportValidationError(
    code="no_report_found",
    group_indexes=[],
    message="No report was found. Enter a METAR, SPECI, TAF, PIREP or AIREP, "
    "such as KMCI 141753Z 18005KT 10SM CLR 24/12 A2992.",
)


def decode_report(raw: str, reference_time: datetime) -> AviationReport:
    """Decode one provider record, whose header can be malformed. No value of `raw` raises."""
    text = " ".join(normalize_characters(raw).replace("=", " ").split())
    if text.startswith(("METAR ", "SPECI ")) and len(_REPORT_TIME.findall(text)) == 1:
        # The usual record needs no header search.
        return decode_metar(text, reference_time.astimezone(UTC))
    headers = find_headers(text)
    report_type = headers[0].report_type if headers else TYPES_BY_PREFIX.get(text[:4], "METAR")
    if len(headers) > 1:
        # A report without its `=` arrives joined to the next report of its bulletin.
        text = text[: headers[1].start].rstrip()
    return DECODERS[report_type](text, reference_time.astimezone(UTC))


def decode_pasted_text(raw: str, reference_time: datetime) -> DecodeResponse:
    """Find and decode each report in `raw`. Without one, the top level is an empty report."""
    text = normalize_pasted_text(raw)
    headers = find_headers(text)
    if not headers:
        empty_report = decode_metar("", reference_time.astimezone(UTC))
        fields = vars(empty_report) | {"validation_errors": [_NO_REPORT_ERROR]}
        return DecodeResponse(**fields, ignored_texts=_clean_ignored_texts([text]))
    reports = []
    remaining_texts = [text[: headers[0].start]]
    end_offsets = [*(header.start for header in headers[1:]), len(text)]
    for (start, header_end, report_type), end in zip(headers, end_offsets, strict=True):
        report_text, remaining_text = extract_report(
            text[start:end], report_type, header_end - start
        )
        reports.append(DECODERS[report_type](report_text, reference_time.astimezone(UTC)))
        remaining_texts.append(remaining_text)
    ignored_texts = _clean_ignored_texts(remaining_texts)
    return DecodeResponse(**vars(reports[0]), reports=reports, ignored_texts=ignored_texts)


def _clean_ignored_texts(texts: list[str]) -> list[str]:
    return [" ".join(text.split()) for text in texts if any(map(str.isalnum, text))]
