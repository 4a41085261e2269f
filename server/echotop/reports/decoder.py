"""Entry point of the report decoder."""

import re
from collections.abc import Callable
from datetime import UTC, datetime

from echotop.reports.aircraft.airep import AIREP_START, decode_airep
from echotop.reports.aircraft.pirep import PIREP_START, decode_pirep
from echotop.reports.metar import decode_metar
from echotop.reports.schemas import AviationReport, DecodeResponse, ReportGroup
from echotop.reports.taf.decoder import TAF_START, decode_taf

DECODERS = [(TAF_START, decode_taf), (PIREP_START, decode_pirep), (AIREP_START, decode_airep)]
FURTHER_REPORT_MESSAGE = "This is a second report. Paste it on its own to decode it."

# Control characters, zero-width characters and unpaired surrogates.
_INVISIBLE_CHARACTER = re.compile(r"[\x00-\x1f\u200b-\u200f\u2060\ufeff\ud800-\udfff]")
_REPORT_TIME = re.compile(r" \d{6}Z (?:AUTO|COR|\d{4}/\d{4}|(?:\d{3}|VRB)\d\d)")
_HEADER_END = re.compile(r" (?:(?:METAR|SPECI|TAF|AMD|COR) ){0,2}[A-Z][A-Z0-9]{3}$")


def decode_pasted_text(raw: str, reference_time: datetime) -> DecodeResponse:
    report = decode_report(raw, reference_time)
    return DecodeResponse(**vars(report), reports=[report])


def decode_report(raw: str, reference_time: datetime) -> AviationReport:
    """Decode a report of any type. No value of `raw` raises an exception.

    `reference_time` is an aware time near the report's own; it supplies the month and year.
    """
    text = _normalize_text(raw)
    first_text, further_text = _split_reports(text)
    report = _select_decoder(text)(first_text, reference_time.astimezone(UTC))
    if further_text:
        report.raw = text
        report.groups.append(
            ReportGroup(
                text=further_text,
                section="remarks",
                kind="remark",
                decoded_text=FURTHER_REPORT_MESSAGE,
            )
        )
    return report


def _select_decoder(text: str) -> Callable[[str, datetime], AviationReport]:
    if text.startswith(("METAR ", "SPECI ")):
        return decode_metar
    return next((decode for start, decode in DECODERS if start.match(text)), decode_metar)


def _split_reports(text: str) -> tuple[str, str]:
    """Return the first report and the rest, whose values must not mix with the first's."""
    if text.count("Z ") < 2:
        return text, ""
    times = list(_REPORT_TIME.finditer(text))
    header = _HEADER_END.search(text, times[0].end(), times[1].start()) if len(times) > 1 else None
    if header is None:
        return text, ""
    return text[: header.start()], text[header.start() + 1 :]


def _normalize_text(raw: str) -> str:
    text = raw if raw.isprintable() else _INVISIBLE_CHARACTER.sub(" ", raw)
    text = text.upper().replace("–", "-").replace("−", "-")
    return " ".join(text.replace("= ", " ").split()).strip("=; ")
