"""Lists and ranges of compass points, such as `NE-S AND SW`."""

import re

from echotop.reports.formatting import COMPASS_POINT, COMPASS_POINTS, join_phrases

_LIST_SEPARATOR = re.compile(" AND |, |[ ,/]")

DIRECTIONS = f"{COMPASS_POINT}(?:(?:-| - | THRU |{_LIST_SEPARATOR.pattern}){COMPASS_POINT}(?![A-Z0-9])){{0,8}}"


def format_directions(text: str) -> str:
    """Format a `text` that matches DIRECTIONS."""
    sectors = _LIST_SEPARATOR.split(re.sub(" - | THRU ", "-", text))
    return join_phrases([_format_sector(sector) for sector in sectors])


def _format_sector(sector: str) -> str:
    return " through ".join(COMPASS_POINTS[point] for point in sector.split("-"))
