"""The phase of flight and the procedure in which a pilot observed something."""

from echotop.reports.phrases import Term, create_word_term

FLIGHT_PHASES = {
    "DURC|DURGC|DURING CLIMB|ON CLIMB|ON CLIMBOUT|IN CLIMB": "during climb",
    "DURD|DURGD|DURING DESCENT|ON DESCENT|IN DESCENT": "during descent",
    "DEP|ON DEP|ON DEPARTURE|DEPARTING": "on departure",
    "ENRT|ENROUTE|EN ROUTE": "en route",
}
LOW_FLIGHT_PHASES = {
    "ON FINAL|FINAL|FNL|FINAL APCH|FINAL APPROACH|ON FINAL APPROACH": "on final approach",
    "SHORT FINAL|ON SHORT FINAL": "on short final",
    "APCH|ON APCH|ON APPROACH": "on approach",
    "LDG|LNDG|ON LANDING": "on landing",
    "TKOF|ON TAKEOFF": "on takeoff",
}
FLIGHT_CONDITIONS = {
    "IMC|IN IMC": "in instrument conditions",
    "VMC|IN VMC": "in visual conditions",
    "IN CLOUD|IN CLOUDS|IN CLDS|INC": "in cloud",
    "BETWEEN LAYERS|BTWN LAYERS|BTWN LYRS|BTN LYRS|BTL": "between layers",
    "ON TOP": "above the clouds",
}

# Pilots omit the leading zero.
RUNWAY_NUMBER = r"(?:3[0-6]|[0-2]?\d)[LCR]?"
RUNWAY_LABEL = "(?:RWY|RY|RUNWAY) ?"

HIGH_SITUATION_TERM = create_word_term(FLIGHT_PHASES | FLIGHT_CONDITIONS)
LOW_SITUATION_TERMS: list[Term] = [
    (r"(?:ON (?:A )?)?(\d\d?) ?(?:NM|MILE|MI) FINAL", "on a {} nm final"),
    create_word_term(LOW_FLIGHT_PHASES),
    (
        f"(ILS|RNAV|GPS|LOC) ?(?:{RUNWAY_LABEL})?({RUNWAY_NUMBER})(?! (?:NM|MI|DME|KT))",
        "on the {} approach to runway {}",
    ),
    (f"(?:(?:ON|TO|FOR) )?{RUNWAY_LABEL}({RUNWAY_NUMBER}(?:/{RUNWAY_NUMBER})?)", "at runway {}"),
]
SITUATION_TERMS: list[Term] = [
    HIGH_SITUATION_TERM,
    *LOW_SITUATION_TERMS,
    (r"([A-Z]{5}\d?|[A-Z]{3}\d) ARR", "on the {} arrival"),
]
