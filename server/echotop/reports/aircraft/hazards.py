"""Turbulence, icing and remarks of aircraft reports."""

from echotop.reports.aircraft.quantities import LEVEL, LOW_LEVEL, create_quantity_terms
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

_INTENSITY = f"({build_alternation(INTENSITIES)})"
_STRENGTH_TERMS: list[Term] = [
    (
        f"{_INTENSITY}(?:-| TO ){_INTENSITY}",
        lambda low, high: f"{INTENSITIES[low]} to {INTENSITIES[high]}",
    ),
    create_word_term(QUALIFIERS | INTENSITIES),
]
_SITUATION_TERMS = [create_word_term(FLIGHT_PHASES | FLIGHT_CONDITIONS), RUNWAY_TERM]
_CIRCUMSTANCE_TERMS = [*create_quantity_terms(LEVEL), *_SITUATION_TERMS]
_SUBJECT_PATTERN, _SUBJECT_MEANING = create_word_term(
    REMARK_SUBJECTS | TURBULENCE_TYPES | FLIGHT_PHASES | FLIGHT_CONDITIONS
)
_PREFIXES = Vocabulary(create_word_term({"NO|NEG": "no"}), *_STRENGTH_TERMS)

# Circumstances precede strengths, so that `SFC-130` is a range and not the qualifier SFC.
TURBULENCE_RULE = create_sequence_rule(
    "turbulence",
    "Turbulence",
    Vocabulary(*_CIRCUMSTANCE_TERMS, *_STRENGTH_TERMS, create_word_term(TURBULENCE_TYPES)),
)
ICING_RULE = create_sequence_rule(
    "icing",
    "Icing",
    Vocabulary(*_CIRCUMSTANCE_TERMS, *_STRENGTH_TERMS, create_word_term(ICE_TYPES)),
)
PILOT_REMARK_RULE = create_phrase_rule(
    "remark",
    _PREFIXES,
    Vocabulary((_SUBJECT_PATTERN, _SUBJECT_MEANING)),
    Vocabulary(*_CIRCUMSTANCE_TERMS),
)
# Near the ground, `AT 300` does not mean 30,000 ft.
LOW_LEVEL_REMARK_RULE = create_phrase_rule(
    "remark",
    _PREFIXES,
    Vocabulary((f"(?=LLWS|FIELD|(?:ON )?(?:SHORT )?FINAL){_SUBJECT_PATTERN}", _SUBJECT_MEANING)),
    Vocabulary(*create_quantity_terms(LOW_LEVEL), *_SITUATION_TERMS),
)
