import re

from echotop.aviation.schemas import Runway, RunwayEnd
from echotop.providers.aviation_weather.payloads import AirportPayload, RunwayPayload

DESIGNATOR_PATTERN = re.compile(r"(?P<number>0?[1-9]|[12]\d|3[0-6])(?P<suffix>[A-Z]{0,2})")
DIMENSION_PATTERN = re.compile(r"(\d+)x(\d+)")
VARIATION_PATTERN = re.compile(r"([EW]?) *(\d+(?:\.\d+)?) *([EW]?)")
# A designator is the magnetic heading rounded to 10°.
MAX_DESIGNATOR_ERROR_DEG = 10
# The provider does not document the reference of `alignment`. FAA values match true north.
TRUE_ALIGNMENT_SOURCE = "FAA"


def parse_magnetic_variation_deg(text: str | None) -> float | None:
    """Return 14 for `14E` and -1 for `01W`. Only zero is valid without a direction."""
    match = VARIATION_PATTERN.fullmatch((text or "").strip().upper())
    if match is None:
        return None
    magnitude_deg = float(match[2])
    if magnitude_deg == 0:
        return 0
    return {"E": magnitude_deg, "W": -magnitude_deg}.get(match[1] + match[3])


def find_magnetic_variation_deg(airport: AirportPayload) -> float | None:
    """A zero `magdec` counts as missing if every runway's `alignment` contradicts it."""
    variation_deg = parse_magnetic_variation_deg(airport.magdec)
    errors_deg = [
        abs((runway.alignment - int(designator["number"]) * 10 + 180) % 360 - 180)
        for runway in airport.runways or []
        if runway.alignment is not None
        and (designator := DESIGNATOR_PATTERN.fullmatch(runway.id.split("/")[0]))
    ]
    is_contradicted = variation_deg == 0 and min(errors_deg, default=0) > MAX_DESIGNATOR_ERROR_DEG
    return None if is_contradicted else variation_deg


def build_runways(airport: AirportPayload) -> list[Runway]:
    """Omit helipads, which have no heading."""
    is_alignment_true = airport.source == TRUE_ALIGNMENT_SOURCE
    runways = [_build_runway(payload, is_alignment_true) for payload in airport.runways or []]
    return [runway for runway in runways if runway.ends]


def _build_runway(payload: RunwayPayload, is_alignment_true: bool) -> Runway:
    alignment_deg = payload.alignment if is_alignment_true else None
    dimension = DIMENSION_PATTERN.fullmatch(payload.dimension or "")
    return Runway(
        id=payload.id,
        length_ft=int(dimension[1]) if dimension else None,
        width_ft=int(dimension[2]) if dimension else None,
        ends=[
            _build_end(match, None if alignment_deg is None else alignment_deg + 180 * end_index)
            for end_index, designator in enumerate(payload.id.split("/"))
            if (match := DESIGNATOR_PATTERN.fullmatch(designator))
        ],
    )


def _build_end(designator: re.Match[str], true_heading_deg: float | None) -> RunwayEnd:
    heading_deg = int(designator["number"]) * 10 if true_heading_deg is None else true_heading_deg
    # Near the magnetic pole, runways are numbered from true north and marked with T.
    is_true = true_heading_deg is not None or designator["suffix"].endswith("T")
    return RunwayEnd(
        designator=designator[0],
        heading_deg=round(heading_deg) % 360 or 360,
        heading_reference="true" if is_true else "magnetic",
    )
