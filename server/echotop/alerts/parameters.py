"""Decodes the `parameters` of an alert. An unreadable value is None."""

import re
from collections.abc import Mapping

from pydantic import ValidationError

from echotop.alerts.schemas import AlertMotion, DamageThreat, TornadoDetection
from echotop.core.units import KNOTS_PER_MPH

Parameters = Mapping[str, list[str]]

TORNADO_DETECTIONS = {
    "POSSIBLE": TornadoDetection.POSSIBLE,
    "RADAR INDICATED": TornadoDetection.RADAR_INDICATED,
    "OBSERVED": TornadoDetection.OBSERVED,
}
# "1.00" or "Up to .75".
HAIL_PATTERN = re.compile(r"\d{0,2}\.\d+|\d{1,2}")
# "60 MPH", or "34 KTS" in a marine warning.
WIND_PATTERN = re.compile(r"(\d{1,3}) ?(MPH|KT|KNOT)")
# "2027-05-14T18:26:00-00:00...storm...247DEG...30KT...39.2,-95.1 38.9,-95.2"
MOTION_PATTERN = re.compile(r"(.+?)\.\.\..+?\.\.\.(\d{1,3})DEG\.\.\.(\d{1,3})KT\.\.\.(.+)")
# "sender,identifier,time"; spaces separate several.
REFERENCE_ID_PATTERN = re.compile(r",([^,\s]+),")
HEADLINE_SEPARATOR = re.compile(r"\.\.\. \.\.\.")
EVENT_NAME_PATTERN = re.compile("WARNING|WATCH|ADVISORY|ALERT|STATEMENT|IN EFFECT")
EVENT_STATUS_PATTERN = re.compile(
    r"(WARNING|WATCH|ADVISORY) ((REMAINS |NOW |IS )?IN EFFECT|IS CANCELL?ED|(WILL|HAS) EXPIRE)"
)


def parse_damage_threat(parameters: Parameters) -> DamageThreat | None:
    """Return the highest of the tornado, thunderstorm and flash flood threats."""
    names = [name for name in parameters if name.endswith("DamageThreat")]
    values = {_get_value(parameters, name).lower() for name in names}
    return next((threat for threat in DamageThreat if threat in values), None)


def parse_tornado_detection(parameters: Parameters) -> TornadoDetection | None:
    return TORNADO_DETECTIONS.get(_get_value(parameters, "tornadoDetection").upper())


def parse_hail_size_in(parameters: Parameters) -> float | None:
    match = HAIL_PATTERN.search(_get_value(parameters, "maxHailSize"))
    # A size of 0.00 means that no hail is expected.
    return (float(match[0]) or None) if match else None


def parse_wind_gust_kt(parameters: Parameters) -> float | None:
    match = WIND_PATTERN.search(_get_value(parameters, "maxWindGust").upper())
    if match is None:
        return None
    return round(int(match[1]) * (KNOTS_PER_MPH if match[2] == "MPH" else 1), 1) or None


def parse_motion(parameters: Parameters) -> AlertMotion | None:
    match = MOTION_PATTERN.fullmatch(_get_value(parameters, "eventMotionDescription").upper())
    if match is None:
        return None
    time, from_deg, speed_kt, positions = match.groups()
    pairs = [position.partition(",") for position in positions.split()]
    fields = {
        "time": time,
        "toward_deg": (int(from_deg) + 180) % 360,
        "speed_kt": speed_kt,
        "positions": [{"lat": lat, "lon": lon} for lat, _, lon in pairs],
    }
    try:
        return AlertMotion.model_validate(fields)
    except (ValidationError, OverflowError):
        return None


def parse_subject(parameters: Parameters, event: str) -> str | None:
    """Return the headline for `event`. A bulletin has one for each of its events."""
    headlines = HEADLINE_SEPARATOR.split(_get_value(parameters, "NWSheadline"))
    candidates = [
        # Such as "TORNADO EMERGENCY FOR ELM", which precedes the status of its warning.
        *(text for text in headlines if not EVENT_NAME_PATTERN.search(text.upper())),
        *(text for text in headlines if event.upper() in text.upper()),
        *(text for text in headlines if not EVENT_STATUS_PATTERN.search(text.upper())),
    ]
    return next(iter(candidates), "").strip(". ") or None


def list_expired_reference_ids(parameters: Parameters) -> list[str]:
    return REFERENCE_ID_PATTERN.findall(_get_value(parameters, "expiredReferences"))


def has_open_end(parameters: Parameters) -> bool:
    """A VTEC code such as /O.CON.KEAX.FL.W.0009.270514T1800Z-000000T0000Z/ has no end time."""
    return any("-000000T0000Z" in code for code in parameters.get("VTEC", []))


def _get_value(parameters: Parameters, name: str) -> str:
    """Return the first value of `name` with normalized whitespace, or an empty string."""
    values = parameters.get(name) or [""]
    return " ".join(values[0].split())
