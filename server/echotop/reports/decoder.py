"""Entry point of the report decoder."""

import re
from datetime import UTC, datetime

from echotop.reports.aircraft.airep import AIREP_START, decode_airep
from echotop.reports.aircraft.pirep import PIREP_START, decode_pirep
from echotop.reports.metar import decode_metar
from echotop.reports.schemas import AviationReport
from echotop.reports.taf.decoder import TAF_START, decode_taf

DECODERS = [(TAF_START, decode_taf), (PIREP_START, decode_pirep), (AIREP_START, decode_airep)]

# Control characters, zero-width characters and unpaired surrogates.
_INVISIBLE_CHARACTER = re.compile(r"[\x00-\x1f\u200b-\u200f\u2060\ufeff\ud800-\udfff]")


def decode_report(raw: str, reference_time: datetime) -> AviationReport:
    """Decode a report of any type. No value of `raw` raises an exception.

    `reference_time` is an aware time near the report's own; it supplies the month and year.
    """
    text = _normalize_text(raw)
    decode = next((decode for start, decode in DECODERS if start.match(text)), decode_metar)
    return decode(text, reference_time.astimezone(UTC))


def _normalize_text(raw: str) -> str:
    text = _INVISIBLE_CHARACTER.sub(" ", raw.upper()).replace("–", "-").replace("−", "-")
    return " ".join(text.split()).strip("=; ")
