import re
from datetime import datetime

from echotop.products.schemas import ProductValidity
from echotop.reports.times import resolve_nearest_time

TIME_PATTERN = r"((?:0[1-9]|[12]\d|3[01])(?:[01]\d|2[0-3])[0-5]\d)Z"
VALIDITY_LINE = re.compile(rf"^Valid {TIME_PATTERN} - {TIME_PATTERN}\s*$", re.I | re.M)
# "16Z Sun Dec 27 2026".
DATED_TIME = re.compile(r"\b(?P<time>\d\d|\d{4})Z \w{3} \w{3} +(?P<day>\d\d?) \d{4}")


def find_validity(text: str, issued_at: datetime) -> ProductValidity | None:
    """Return the period of the first "Valid" line of `text`, or None if it is unreadable."""
    text = DATED_TIME.sub(lambda match: f"{match['day']:0>2}{match['time']:0<4}Z", text)
    match = VALIDITY_LINE.search(text)
    if match is None:
        return None
    starts_at, ends_at = (resolve_nearest_time(digits, issued_at) for digits in match.groups())
    return ProductValidity(starts_at=starts_at, ends_at=ends_at) if starts_at < ends_at else None
