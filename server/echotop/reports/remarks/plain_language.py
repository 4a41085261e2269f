"""Phenomena with their frequency, location and movement, such as `TS DSNT W MOV E`."""

import re

from echotop.reports.elements.clouds import CLOUD_TYPES
from echotop.reports.elements.weather import WEATHER, describe_weather
from echotop.reports.formatting import RUNWAY, join_phrases
from echotop.reports.phrases import Term, Vocabulary, create_phrase_rule, create_word_term
from echotop.reports.remarks import glossary
from echotop.reports.remarks.directions import DIRECTIONS, format_directions
from echotop.reports.remarks.precipitation import EVENTS, describe_events
from echotop.reports.rules import Rule, build_alternation
from echotop.reports.schemas import GroupKind

LIGHTNING_TYPES = {
    "IC": "in-cloud",
    "CC": "cloud-to-cloud",
    "CG": "cloud-to-ground",
    "CA": "cloud-to-air",
}
DISTANCE_UNITS = {"KM": "km", "NM": "nm", "SM": "statute miles", "": "miles"}


def _describe_lightning(codes: str) -> str:
    types = join_phrases([LIGHTNING_TYPES[code] for code in re.findall("..", codes)])
    return f"{types} lightning".lstrip()


def _describe_tornadic_activity(name: str, events: str) -> str:
    return name.lower() + (f" ({describe_events(events)})" if events else "")


def _describe_offset(distance: str, unit: str, directions: str) -> str:
    return f"{int(distance)} {DISTANCE_UNITS[unit]} to the {format_directions(directions)}"


RUNWAY_TERM: Term = (f"(?:RWY|RY) ?({RUNWAY}(?:/{RUNWAY})?)", "at runway {}")
WEATHER_TERM: Term = (f"({WEATHER})", describe_weather)

_CLOUD_PATTERN, _CLOUD_DECODER = create_word_term(CLOUD_TYPES | glossary.CLOUD_SUBJECTS)
_QUALIFIERS = Vocabulary(create_word_term(glossary.QUALIFIERS))
_DETAILS = Vocabulary(
    create_word_term(glossary.DETAILS),
    (f"MOVG? (?:TO )?({DIRECTIONS})", lambda text: f"moving {format_directions(text)}"),
    (f"MOVD ({DIRECTIONS})", lambda text: f"moved {format_directions(text)}"),
    (f"(?:TO )?({DIRECTIONS})(?: QUADS?)?", lambda text: f"to the {format_directions(text)}"),
    (rf"(\d\d?) ?(?:(KM|NM|SM) ?)?({DIRECTIONS})", _describe_offset),
    RUNWAY_TERM,
)


def _create_rule(kind: GroupKind, *subjects: Term) -> Rule:
    return create_phrase_rule(kind, _QUALIFIERS, Vocabulary(*subjects), _DETAILS)


# Some countries put these in the body, without RMK.
CONVECTION_RULES = [
    _create_rule(
        "lightning", (f"LTN?G({build_alternation(LIGHTNING_TYPES)}{{0,4}})", _describe_lightning)
    ),
    _create_rule("cloud", (f"(?!AS OF){_CLOUD_PATTERN}", _CLOUD_DECODER)),
]
PLAIN_LANGUAGE_RULES = [
    *CONVECTION_RULES,
    _create_rule(
        "weather",
        (f"(TORNADO|FUNNEL CLOUD|WATERSPOUT)(?: ({EVENTS}))?", _describe_tornadic_activity),
    ),
    _create_rule("weather", create_word_term(glossary.WEATHER_SUBJECTS), WEATHER_TERM),
    _create_rule(
        "remark", create_word_term(glossary.OTHER_SUBJECTS), ("T(?= MISG)", "temperature")
    ),
]
