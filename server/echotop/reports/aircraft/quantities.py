"""Heights and airspeed changes in the phrases of aircraft reports."""

from collections.abc import Callable

from echotop.reports.formatting import format_height
from echotop.reports.phrases import Term, create_word_term

CHANGE_NAMES = {"+": "gain", "-": "loss", "+/-": "gain and loss"}
HEIGHT_REFERENCES = {"AGL": "above ground", "MSL": "above sea level"}

# Hundreds of feet.
LEVEL = r"(?:FL ?)?([0-5]\d\d)"
LOW_LEVEL = r"(?:FL ?)?(0\d\d)"

_FEET = r"([1-9]\d{1,4})"
_FEET_UNIT = "(?: ?(?:FT|FEET|')|(?= AGL))"


def create_quantity_terms(level_pattern: str) -> list[Term]:
    """Heights in feet precede levels, so that `300 FT` is not 30,000 ft."""
    return [
        (r"(\+/-|[-+]) ?(\d{1,4})(?:-(\d{1,4}))? ?(?:KTS?|KNOTS|(FT))", _describe_change),
        *_create_height_terms(_FEET, _FEET_UNIT, lambda feet: f"{int(feet):,} ft"),
        *_create_height_terms(level_pattern, "", format_height),
        create_word_term(HEIGHT_REFERENCES),
    ]


def _describe_change(sign: str, low: str, high: str, feet: str) -> str:
    amounts = " to ".join(f"{int(amount):,}" for amount in (low, high) if amount)
    return f"with a {CHANGE_NAMES[sign]} of {amounts} {'ft' if feet else 'kt'}"


def _create_height_terms(
    number_pattern: str, unit_pattern: str, format_number: Callable[[str], str]
) -> list[Term]:
    height = number_pattern + unit_pattern
    return [
        (
            f"{number_pattern}-{height}",
            lambda start, end: f"from {format_number(start)} to {format_number(end)}",
        ),
        (f"SFC-{height}", lambda number: f"from the surface to {format_number(number)}"),
        (f"(?:BLO|BLW|BELOW) ?{height}", lambda number: f"below {format_number(number)}"),
        (f"(?:ABV|ABOVE) ?{height}", lambda number: f"above {format_number(number)}"),
        (f"(?:AT )?{height}", lambda number: f"at {format_number(number)}"),
    ]
