"""Turbulence and icing in aircraft reports."""

from echotop.reports.aircraft.quantities import LEVEL, create_quantity_terms
from echotop.reports.aircraft.situation import SITUATION_TERMS
from echotop.reports.phrases import Term, Vocabulary, create_sequence_rule, create_word_term
from echotop.reports.remarks.glossary import QUALIFIERS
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
    "LITE": "light",
    "LIGHT": "light",
    "MOD": "moderate",
    "MDT": "moderate",
    "MODERATE": "moderate",
    "SEV": "severe",
    "SVR": "severe",
    "SEVERE": "severe",
    "EXTRM": "extreme",
    "EXTREME": "extreme",
}
TURBULENCE_TYPES = {
    "CHOP|CHP": "chop",
    "CAT": "clear-air turbulence",
    "TB|TURB|TURBC|TURBULENCE": "turbulence",
    "MTN WAVE|MOUNTAIN WAVE|MTW|MWAVE|WAVE|WAVE ACTION": "mountain wave",
    "WAKE TURB|WAKE TURBULENCE": "wake turbulence",
    "LLWS": "low-level wind shear",
    "UDDF": "updrafts and downdrafts",
}
ICE_TYPES = {"RIME": "rime", "CLR|CLEAR": "clear", "MX|MXD|MIXED": "mixed", "ICE|ICING|ICG": "ice"}

_INTENSITY = f"({build_alternation(INTENSITIES)})"
STRENGTH_TERMS: list[Term] = [
    (
        f"{_INTENSITY}(?:[-/]| TO ){_INTENSITY}",
        lambda low, high: f"{INTENSITIES[low]} to {INTENSITIES[high]}",
    ),
    create_word_term(QUALIFIERS | INTENSITIES),
]
_CIRCUMSTANCE_TERMS = [*create_quantity_terms(LEVEL), *SITUATION_TERMS]

# Circumstances precede strengths, so that `SFC-130` is a range and not the qualifier SFC.
TURBULENCE_RULE = create_sequence_rule(
    "turbulence",
    "Turbulence",
    Vocabulary(*_CIRCUMSTANCE_TERMS, *STRENGTH_TERMS, create_word_term(TURBULENCE_TYPES)),
)
ICING_RULE = create_sequence_rule(
    "icing",
    "Icing",
    Vocabulary(*_CIRCUMSTANCE_TERMS, *STRENGTH_TERMS, create_word_term(ICE_TYPES)),
)
