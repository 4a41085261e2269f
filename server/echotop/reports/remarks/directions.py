"""Lists and ranges of compass points, such as `NE-S AND SW`."""

import re

from echotop.reports.formatting import COMPASS_POINT, COMPASS_POINTS, join_phrases

_RANGE_SEPARATOR = "-| - | THRU "
_LIST_SEPARATOR = " AND |, |[ ,/]"
_POINT = f"{COMPASS_POINT}(?![A-Z0-9])"

DIRECTIONS = f"{_POINT}(?:(?:{_RANGE_SEPARATOR}|{_LIST_SEPARATOR}){_POINT}){{0,8}}"


def format_directions(text: str) -> str:
    """Format a `text` that matches DIRECTIONS."""
    sectors = re.split(_LIST_SEPARATOR, re.sub(_RANGE_SEPARATOR, "-", text))
    return join_phrases([_format_sector(sector) for sector in sectors])


def _format_sector(sector: str) -> str:
    return " through ".join(COMPASS_POINTS[point] for point in sector.split("-"))
