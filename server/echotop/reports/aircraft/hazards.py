"""Turbulence, icing and remarks of aircraft reports."""

from echotop.reports.formatting import format_height
from echotop.reports.phrases import (
    Term,
    Vocabulary,
    create_phrase_rule,
    create_sequence_rule,
    create_word_term,
)
from echotop.reports.remarks.glossary import QUALIFIERS
from echotop.reports.remarks.plain_language import RUNWAY_TERM
from echotop.reports.rules import build_alternation

INTENSITIES = {
    "NEG": "none",
    "NIL": "none",
    "NONE": "none",
    "SMTH": "smooth",
    "SMOOTH": "smooth",
    "TRACE": "trace",
    "TRC": "trace",
    "LT": "light",
    "LGT": "light",
    "MOD": "moderate",
    "MDT": "moderate",
    "SEV": "severe",
    "SVR": "severe",
    "EXTRM": "extreme",
    "EXTREME": "extreme",
}
TURBULENCE_TYPES = {
    "CHOP|CHP": "chop",
    "CAT": "clear-air turbulence",
    "TB|TURB|TURBC|TURBULENCE": "turbulence",
    "MTN WAVE|MTW|MWAVE|WAVE": "mountain wave",
    "LLWS": "low-level wind shear",
    "UDDF": "updrafts and downdrafts",
}
ICE_TYPES = {"RIME": "rime", "CLR|CLEAR": "clear", "MX|MXD|MIXED": "mixed", "ICE|ICING|ICG": "ice"}
FLIGHT_PHASES = {
    "DURC|DURGC": "during climb",
    "DURD|DURGD": "during descent",
    "ON FINAL|FINAL": "on final approach",
    "SHORT FINAL|ON SHORT FINAL": "on short final",
    "DEP": "on departure",
}
FLIGHT_CONDITIONS = {
    "IMC": "in instrument conditions",
    "VMC": "in visual conditions",
    "IN CLOUD|IN CLOUDS|INC": "in cloud",
    "BETWEEN LAYERS|BTL": "between layers",
    "ON TOP": "above the clouds",
}
REMARK_SUBJECTS = {
    "BASE|BASES": "cloud base",
    "TOP|TOPS": "cloud tops",
    "SMOOTH|SMTH|SMOOTH RIDE": "smooth ride",
    "FIELD IN SIGHT": "field in sight",
}
CHANGE_NAMES = {"+": "gain", "-": "loss", "+/-": "gain and loss"}


def _describe_range(start: str, end: str) -> str:
    return f"from {format_height(start)} to {format_height(end)}"


def _describe_change(sign: str, amount: str, feet: str) -> str:
    return f"with a {CHANGE_NAMES[sign]} of {int(amount):,} {'ft' if feet else 'kt'}"


_LEVEL = r"(?:FL ?)?([0-5]\d\d)"
_INTENSITY = f"({build_alternation(INTENSITIES)})"
_STRENGTH_TERMS: list[Term] = [
    (
        f"{_INTENSITY}(?:-| TO ){_INTENSITY}",
        lambda low, high: f"{INTENSITIES[low]} to {INTENSITIES[high]}",
    ),
    create_word_term(QUALIFIERS | INTENSITIES),
]
_CIRCUMSTANCE_TERMS: list[Term] = [
    (r"(\+/-|[-+]) ?(\d{1,4}) ?(?:KTS?|KNOTS|(FT))", _describe_change),
    (r"(?:AT )?([1-9]\d{2,4}) ?(?:FT|FEET)", lambda feet: f"at {int(feet):,} ft"),
    (f"{_LEVEL}-{_LEVEL}", _describe_range),
    (f"SFC-{_LEVEL}", lambda level: f"from the surface to {format_height(level)}"),
    (f"(?:BLO|BLW|BELOW) ?{_LEVEL}", lambda level: f"below {format_height(level)}"),
    (f"(?:ABV|ABOVE) ?{_LEVEL}", lambda level: f"above {format_height(level)}"),
    (f"(?:AT )?{_LEVEL}", lambda level: f"at {format_height(level)}"),
    create_word_term(FLIGHT_PHASES | FLIGHT_CONDITIONS),
    RUNWAY_TERM,
]

TURBULENCE_RULE = create_sequence_rule(
    "turbulence",
    "Turbulence",
    Vocabulary(*_STRENGTH_TERMS, create_word_term(TURBULENCE_TYPES), *_CIRCUMSTANCE_TERMS),
)
ICING_RULE = create_sequence_rule(
    "icing",
    "Icing",
    Vocabulary(*_STRENGTH_TERMS, create_word_term(ICE_TYPES), *_CIRCUMSTANCE_TERMS),
)
PILOT_REMARK_RULE = create_phrase_rule(
    "remark",
    Vocabulary(create_word_term({"NO|NEG": "no"}), *_STRENGTH_TERMS),
    Vocabulary(
        create_word_term(REMARK_SUBJECTS | TURBULENCE_TYPES | FLIGHT_PHASES | FLIGHT_CONDITIONS)
    ),
    Vocabulary(*_CIRCUMSTANCE_TERMS),
)
