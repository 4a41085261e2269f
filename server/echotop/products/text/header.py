import re
from typing import NamedTuple

ZONE_CODES_PATTERN = r"[A-Z]{2}[CZ]\d{3}[->][A-Z\d>\n-]{0,2000}?(?<!\d)\d{6}-$"

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f]")
WMO_HEADER = re.compile(
    r"(\d{3}\n)?[A-Z]{4}\d\d [A-Z]{4} \d{6}( [A-Z]{3})?\n[A-Z\d]{4,6}$"
    rf"(\nSPC \w+ \d{{6}}$)?(\n{ZONE_CODES_PATTERN})?",
    re.MULTILINE,
)
SWPC_HEADER = re.compile(r"([:#].*(\n|$))+")
# Up to five lines that name the product and the office, then the issue time.
MASTHEAD = re.compile(
    r"(BULLETIN\n)?(?P<names>(.+\n){1,5}?)"
    r"(?P<time>\d{3,4} ([AP]M \w{3,4}|UTC) \w{3} \w+ +\d\d? \d{4})$",
    re.MULTILINE,
)


class TextParts(NamedTuple):
    body: str
    byline: str | None = None
    issue_time_text: str | None = None


def split_header(original: str) -> TextParts:
    """Text that matches no header pattern stays in the body."""
    lines = CONTROL_CHARACTERS.sub("", original).expandtabs().split("\n")
    text = "\n".join(line.rstrip() for line in lines).strip("\n")
    if header := WMO_HEADER.match(text) or SWPC_HEADER.match(text):
        text = text[header.end() :].lstrip("\n")
    masthead = MASTHEAD.match(text)
    if masthead is None:
        return TextParts(text)
    names = [" ".join(line.split()) for line in masthead["names"].splitlines()]
    return TextParts(text[masthead.end() :], " · ".join(names), masthead["time"])
