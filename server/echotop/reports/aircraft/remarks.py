"""The phrases of a pilot's remarks."""

from echotop.reports.aircraft.hazards import STRENGTH_TERMS, TURBULENCE_TYPES
from echotop.reports.aircraft.quantities import (
    LOW_LEVEL,
    PROSE_LEVEL,
    create_airspeed_terms,
    create_quantity_terms,
)
from echotop.reports.aircraft.situation import (
    HIGH_SITUATION_TERM,
    LOW_SITUATION_TERMS,
    RUNWAY_LABEL,
    RUNWAY_NUMBER,
    SITUATION_TERMS,
)
from echotop.reports.phrases import Vocabulary, create_phrase_rule, create_word_term

SUBJECTS = {
    "BASE|BASES|CLOUD BASE|CLOUD BASES|CLD BASES": "cloud base",
    "TOP|TOPS|CLOUD TOPS|CLD TOPS": "cloud tops",
    "SMOOTH|SMTH|SMOOTH RIDE": "smooth ride",
    "LYR ABV|LYRS ABV|LAYER ABOVE|LAYERS ABOVE|HYR LYR|HYR LYRS": "more cloud above",
    "MULTI LAYERS|MULTI LYRS|MULTIPLE LAYERS": "several cloud layers",
    "CLR ABV|CLEAR ABV|CLEAR ABOVE|SKC ABV": "clear above",
    "RAIN": "rain",
    "RIME|RIME ICE|RIME ICING": "rime ice",
}
LOW_LEVEL_SUBJECTS = {
    "LLWS": TURBULENCE_TYPES["LLWS"],
    "WS|WIND SHEAR|WINDSHEAR": "wind shear",
    "FIELD IN SIGHT|AIRPORT IN SIGHT|ARPT IN SIGHT": "field in sight",
    "BROKE OUT|BROKEOUT|BREAKOUT": "broke out of the clouds",
}

_BRAKING_ACTION = "(?:GOOD|MEDIUM|FAIR|POOR|NIL)"
_PREFIXES = Vocabulary(
    create_word_term({"NO|NEG": "no", "NOT": "not", "NEVER": "never"}), *STRENGTH_TERMS
)

PILOT_REMARK_RULE = create_phrase_rule(
    "remark",
    _PREFIXES,
    Vocabulary(create_word_term(SUBJECTS | TURBULENCE_TYPES), HIGH_SITUATION_TERM),
    Vocabulary(*create_quantity_terms(PROSE_LEVEL), *SITUATION_TERMS),
)
# Near the ground, `AT 300` does not mean 30,000 ft.
LOW_LEVEL_REMARK_RULE = create_phrase_rule(
    "remark",
    _PREFIXES,
    Vocabulary(
        create_word_term(LOW_LEVEL_SUBJECTS),
        *create_airspeed_terms("airspeed"),
        (f"{RUNWAY_LABEL}({RUNWAY_NUMBER}) IN ?SIGHT", "runway {} in sight"),
        (
            f"(?:BA|BRAKING ACTION) ({_BRAKING_ACTION}(?: TO {_BRAKING_ACTION})?)",
            lambda quality: f"braking action {quality.lower()}",
        ),
        *LOW_SITUATION_TERMS,
    ),
    Vocabulary(*create_quantity_terms(LOW_LEVEL), *SITUATION_TERMS),
)
