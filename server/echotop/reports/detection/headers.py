"""The headers at which a report starts."""

import re
from typing import NamedTuple

from echotop.reports.aircraft.airep import POINT
from echotop.reports.aircraft.pirep import FIELD_LABEL
from echotop.reports.schemas import ReportType

# These words precede a time in remarks, in prose or in a mistyped change group.
_RESERVED_WORD = (
    "TAF|COR|AMD|RTD|AUTO|RMK|OBS|NE?XT|AFT|TILL?|FROM|FOR|THE|WIND|TIME|INFO|ATIS|M?VFR|L?IFR"
    "|PROB|TEM[PO]|[ET]MPO|TEPO|BEC[MG]|[BE]CMG|BEMG"
)
_ICAO_ID = rf"(?!(?:{_RESERVED_WORD})\b)[A-Z][A-Z0-9]{{3}}"
_STATION = rf"(?!(?:{_RESERVED_WORD}|\d+)\b)[A-Z0-9]{{3,4}}"
_SEPARATOR = r"[,:.]?\s"
_MODIFIERS = r"(?:(?:COR|AMD|RTD)\s){0,2}"
_METAR_TYPE = rf"(?:METAR|SPECI):?\s{_MODIFIERS}"
_TAF_TYPE = rf"TAF:?\s{_MODIFIERS}"
_VALIDITY = r"\d{4}Z? ?/ ?\d{4}\b"
_WIND = r"(?:\d{3}|VRB|///)[\d/GP]{2,8} ?(?:KT|MPS|KMH)"
_VISIBILITY = r"(?:[MP]?[\d/ ]{1,6}(?:SM|KM)|\d{4}|CAVOK)\b"
_WIND_AND_VISIBILITY = rf"{_WIND}{_SEPARATOR}(?:\d{{3}}V\d{{3}}\s)?{_VISIBILITY}"
_BODY_START = (
    r"(?:AUTO|CORR?|RTD|CC[A-Z]|RR[A-Z]|NIL|METAR|CAVOK|CLR|SKC)\b|\S{0,3}[\d/]{3}|" + _VISIBILITY
)


class Header(NamedTuple):
    start: int
    end: int
    report_type: ReportType


def _compile_header(*patterns: str) -> re.Pattern[str]:
    return re.compile(rf"(?<![A-Z0-9/])(?:{'|'.join(patterns)})", re.ASCII | re.MULTILINE)


HEADER_PATTERNS: dict[ReportType, re.Pattern[str]] = {
    "TAF": _compile_header(
        # TAF KMCI 141720Z 1418/1524, or the validity 141818 that was used until 2008
        rf"(?:{_TAF_TYPE}|{_MODIFIERS}){_STATION}{_SEPARATOR}(?:TAF\s)?{_MODIFIERS}"
        rf"(?:\d{{4,7}}Z?{_SEPARATOR}{_MODIFIERS}{_VALIDITY}|\d{{6}}Z\s\d{{6}}\b)",
        # TAF KNIP 1415/1515
        rf"{_TAF_TYPE}{_STATION}\s(?:{_VALIDITY}|\d{{4,6}}\s{_WIND}|(?:\d{{6}}Z\s)?NIL\b)",
        rf"(?:{_ICAO_ID}|^{_STATION})\s(?:TAF\s)?{_MODIFIERS}{_VALIDITY}\s{_WIND}",
        # Without a validity, a TAF on the previous line can be a heading above a METAR.
        rf"TAF {_MODIFIERS}{_STATION}\s\d{{6}}Z",
    ),
    "METAR": _compile_header(
        # METAR KMCI 141753Z
        rf"{_METAR_TYPE}{_STATION}{_SEPARATOR}{_MODIFIERS}(?:\d{{6}}Z(?!\s{_VALIDITY})|NIL\b)",
        # KMCI 141753Z 18005KT
        rf"(?:COR\s)?{_STATION}{_SEPARATOR}(?:{_METAR_TYPE}|{_MODIFIERS})\d{{6}}Z"
        rf"(?=(?:{_SEPARATOR})?(?:{_BODY_START}))",
        # KMCI 1753Z 18005KT
        rf"(?:{_METAR_TYPE})?{_ICAO_ID}\s(?:\d{{6}}(?: Z)?|\d\w{{3,6}}Z)\s(?=AUTO\b|{_WIND})",
        # 141753Z 18005KT 10SM, in an ATIS or in the history of one station
        rf"(?<!FM\s)(?<!FROM\s)\d{{6}}Z\s(?:AUTO\s)?{_WIND_AND_VISIBILITY}",
    ),
    "PIREP": _compile_header(
        # MCI UA /OV
        rf"(?:[A-Z0-9]{{2,4}}\s)?UU?A\s?(?:COR\s?)?{FIELD_LABEL.pattern}",
        r"^/ ?OV\b",
    ),
    "AIREP": _compile_header(
        # ARP ABC123 5130N 03000W 1820 F370
        rf"(?:(?:AIREP|AR[PS])\s)?[A-Z]{{1,4}}\d\w{{0,5}}\s{POINT}\s\d{{4}}\sFL?\d{{3}}",
        rf"(?:AIREP|AR[PS])\s\w{{3,8}}\s{POINT}\s\d{{4}}\b",
    ),
}
# An ATIS or an excerpt has no header: 31011KT 10SM. After a change group, these are a forecast.
_HEADERLESS_START = _compile_header(
    r"(?<!FM\d{6}\s)(?<!\d/\d{4}\s)(?<!TEMPO\s)(?<!BECMG\s)"
    rf"(?:^(?:{_METAR_TYPE})?(?:{_ICAO_ID} )?)?(?:AUTO\s)?{_WIND_AND_VISIBILITY}"
)
_WIND_GROUP = re.compile(_WIND)
# The rest of an observation after its visibility. No forecast has these last two groups.
_OBSERVATION_END = re.compile(
    rf"{_SEPARATOR}(?:(?!{_WIND})\S+\s){{0,12}}M?\d\d/M?\d\d{_SEPARATOR}[AQ]\d{{4}}"
)


def find_headers(text: str) -> list[Header]:
    """Return the start of each report in normalized `text`, in order."""
    headers = _find_coded_headers(text)
    if not headers:
        return [Header(*match.span(), "METAR") for match in _HEADERLESS_START.finditer(text)]
    observations = _find_headerless_observations(text, 0, headers[0].start)
    end_offsets = [*(header.start for header in headers[1:]), len(text)]
    for header, end in zip(headers, end_offsets, strict=True):
        start = header.end
        # The first wind after a METAR header belongs to that report.
        if header.report_type == "METAR" and (wind := _WIND_GROUP.search(text, header.start, end)):
            start = max(start, wind.end())
        observations += _find_headerless_observations(text, start, end)
    return sorted(headers + observations)


def _find_coded_headers(text: str) -> list[Header]:
    """Of overlapping headers, the first wins."""
    candidates = [
        Header(match.start(), match.end(), report_type)
        for report_type, pattern in HEADER_PATTERNS.items()
        for match in pattern.finditer(text)
    ]
    headers: list[Header] = []
    for header in sorted(candidates, key=lambda header: header.start):
        if not headers or header.start >= headers[-1].end:
            headers.append(header)
    return headers


def _find_headerless_observations(text: str, start: int, end: int) -> list[Header]:
    """Beside another report, a wind and a visibility alone can be a trend or a comment."""
    return [
        Header(*match.span(), "METAR")
        for match in _HEADERLESS_START.finditer(text, start, end)
        if _OBSERVATION_END.match(text, match.end(), end)
    ]
