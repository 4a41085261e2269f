"""Entry point of the report decoder."""

import re
from datetime import UTC, datetime

from echotop.reports.metar import decode_metar
from echotop.reports.schemas import AviationReport
from echotop.reports.taf.decoder import decode_taf

_TAF_START = re.compile(r"(?!METAR|SPECI)(?:\S+ ){0,3}(?:TAF|\d{4}/\d{4})(?!\S)")


def decode_report(raw: str, reference_time: datetime) -> AviationReport:
    """Decode a report of any type. No value of `raw` raises an exception.

    `reference_time` is an aware time near the report's own; it supplies the month and year.
    """
    text = " ".join(raw.upper().split()).rstrip("= ")
    decode = decode_taf if _TAF_START.match(text) else decode_metar
    return decode(text, reference_time.astimezone(UTC))
