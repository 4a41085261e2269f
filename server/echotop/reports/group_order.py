"""The order of the elements of a METAR body or TAF period, and the shapes of mistyped ones."""

import re

from echotop.reports.elements.weather import DESCRIPTOR_TEMPLATES, PHENOMENA
from echotop.reports.rules import Group, build_alternation
from echotop.reports.schemas import GroupKind

ELEMENT_RANKS: dict[GroupKind, int] = {
    "time": 1,
    "wind": 2,
    "visibility": 3,
    "runway_visual_range": 4,
    "weather": 5,
    "cloud": 6,
    "temperature": 7,
    "altimeter": 8,
}

MAX_MALFORMED_LENGTH = 30

_WEATHER_CODE = build_alternation(filter(None, [*DESCRIPTOR_TEMPLATES, *PHENOMENA, "VC"]))
_MALFORMED_PATTERNS: dict[GroupKind, str] = {
    "change": r"(?:FM|BEC[A-Z]{0,2}|BECOMING|TEMP[A-Z]?|INTER|PROB)(?![A-Z]).*|[A-Z]{1,2}\d{6}",
    "validity": r"\d\w{2,4}/\d{4,5}|\d{4}/\d{1,3}",
    "time": r"\d{4,7}Z",
    "cloud": r".*(?:FEW|SCT|BKN|[O0]VC|VV).*\d.*|SCT|BKN|OVC|VV|(?!FL)[A-Z]{2,3}\d{3}(?:CB|TCU)?",
    "wind": r".*\d.*(?:KT|MPS).*|(?:\d{3}|VRB)\d\d[A-Z]\w*|\d+V\d+",
    "runway_visual_range": r"R\d\d[LCR]?/[MP]?\d{3}.*",
    "visibility": r".*\d ?SM.*|[MP]?\d/\d[A-Z]*|[MP]?\d\d?S[A-Z]?|-?\d{3,5}",
    "temperature": r"M?\d{1,3}/M?\d{1,3}[A-Z]?|T[XN]\w*\d/.*",
    "altimeter": r"(?:A|Q|QNH)\d[\dO.]+(?:INS)?",
    "weather": rf"[-+][A-Z]{{2,8}}|VC[A-Z]{{0,4}}|{_WEATHER_CODE}+",
}


def get_rank(group: Group) -> int | None:
    """Return None for a group without a fixed position, such as `RERA` or `TX25/1421Z`."""
    if group.value or group.kind in ("visibility", "runway_visual_range"):
        return ELEMENT_RANKS.get(group.kind)
    return None


def infer_kind(group: Group) -> GroupKind:
    """Return the kind of a decoded `group`, or the kind that an undecoded one resembles."""
    if group.kind != "unknown":
        return group.kind
    for kind, pattern in _MALFORMED_PATTERNS.items():
        if len(group.text) <= MAX_MALFORMED_LENGTH and re.fullmatch(pattern, group.text):
            return kind
    return "unknown"
