"""Heights and airspeed changes in the phrases of aircraft reports."""

from collections.abc import Callable

from echotop.reports.formatting import format_height
from echotop.reports.phrases import Term, create_word_term

CHANGE_NAMES = {"+": "gain", "-": "loss", "GAIN": "gain", "LOSS": "loss"}
CHANGE_UNITS = {"KT": "kt", "FT": "ft", "FPM": "ft per minute"}
HEIGHT_REFERENCES = {"AGL": "above ground", "MSL": "above sea level"}

# Hundreds of feet.
LEVEL = r"(?:FL ?)?([0-5]\d\d)"
# In prose, `BASES 400` is more likely in feet, while `300-340` is a range of levels.
PROSE_LEVEL = rf"(?:(?<=\d-)|(?![2-5]00(?!-\d[1-9]))){LEVEL}"
LOW_LEVEL = r"(?:FL ?)?(0\d\d)"

_FEET = r"([1-9]\d{1,4})"
_FEET_UNIT = "(?: ?(?:FT|FEET|')|(?= AGL))"
_NO_OTHER_UNIT = r"(?!(?:(?:-| TO )\d+)? ?(?:KN?TS?|KNOTS?|KIAS|DEG|DEGREES|NM|FPM)\b)"
_BOTH_SIGNS = r"\+ ?/? ?-|\+ OR -|-/?\+"
_SIGN = f"({_BOTH_SIGNS}|[-+]) ?"
_CHANGE_WORDS = "(GAIN(?:/| AND | OR )LOSS|LOSS(?:/| AND | OR )GAIN|GAIN|LOSS)"
_AMOUNT = r"(\d{1,4}(?:-\d{1,4})?)"
_KNOTS = " ?(?:KN?TS?|KNOTS?)"


def create_quantity_terms(level_pattern: str) -> list[Term]:
    """Heights in feet precede levels, so that `300 FT` is not 30,000 ft."""
    return [
        *create_airspeed_terms("with a"),
        # Only after a known subject: in `TAILWIND - 40KT`, the sign is a dash.
        (f"{_SIGN}{_AMOUNT}{_KNOTS}", lambda *parts: f"with a {_describe_change(*parts)}"),
        (f"{_SIGN}{_AMOUNT} ?(FT|FPM)", lambda *parts: f"with a {_describe_change(*parts)}"),
        *_create_height_terms(_FEET, _FEET_UNIT, lambda feet: f"{int(feet):,} ft"),
        *_create_height_terms(level_pattern, _NO_OTHER_UNIT, format_height),
        create_word_term(HEIGHT_REFERENCES),
    ]


def create_airspeed_terms(prefix: str) -> list[Term]:
    """Each description is `prefix` and a change, such as "gain of 15 kt"."""

    def describe_one(sign: str, amount: str) -> str:
        return f"{prefix} {_describe_change(sign, amount)}"

    def describe_pair(sign: str, amount: str, other_sign: str, other_amount: str) -> str:
        other_change = _describe_change(other_sign, other_amount)
        return f"{describe_one(sign, amount)} and {other_change}"

    return [
        (rf"([-+]) ?(\d\d?)(?:{_KNOTS})? ?/ ?([-+]) ?(\d\d?){_KNOTS}", describe_pair),
        (f"({_BOTH_SIGNS}) ?{_AMOUNT}{_KNOTS}", describe_one),
        (f"{_CHANGE_WORDS} (?:OF )?{_AMOUNT}{_KNOTS}", describe_one),
        (f"{_AMOUNT}{_KNOTS} {_CHANGE_WORDS}", lambda amount, sign: describe_one(sign, amount)),
    ]


def _describe_change(sign: str, amount: str, unit: str = "KT") -> str:
    amounts = " to ".join(f"{int(number):,}" for number in amount.split("-"))
    return f"{CHANGE_NAMES.get(sign, 'gain and loss')} of {amounts} {CHANGE_UNITS[unit]}"


def _create_height_terms(
    number_pattern: str, unit_pattern: str, format_number: Callable[[str], str]
) -> list[Term]:
    height = number_pattern + unit_pattern
    return [
        (
            f"(?:(?:BTWN|BTN|BETWEEN|FROM|FM) )?{number_pattern}(?:-| TO ){height}",
            lambda start, end: f"from {format_number(start)} to {format_number(end)}",
        ),
        (f"SFC-{height}", lambda number: f"from the surface to {format_number(number)}"),
        (f"{height}-SFC", lambda number: f"from {format_number(number)} to the surface"),
        (f"(?:BLO|BLW|BELOW) ?{height}", lambda number: f"below {format_number(number)}"),
        (f"(?:ABV|ABOVE) ?{height}", lambda number: f"above {format_number(number)}"),
        (f"(?:AT )?{height}", lambda number: f"at {format_number(number)}"),
    ]
