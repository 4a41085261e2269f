import re

from echotop.products.schemas import ProductText, ProductTextBlock, ProductTextSection
from echotop.products.text.blocks import parse_blocks
from echotop.products.text.header import ZONE_CODES_PATTERN, split_header

MAX_SIGNATURE_LENGTH = 200
MIN_HEADLINE_WORD_COUNT = 9

# Matches the period of ".UPDATE", ".18Z" and ".6-10 DAY", but not the decimal point of ".25 inch".
TITLE_START = r"\.(?=[^\W\d]|\d+(?:Z|-\d+ DAY|[- ](?:DAY|HOUR))\b)"
SEGMENT_END = re.compile(r"^\$\$$", re.MULTILINE)
# A blank line, the "&&" that ends a section, or the position before a ".TITLE..." line.
CHUNK_BOUNDARY = re.compile(rf"\n\n+|^ *&&$|\n(?={TITLE_START}.*\.{{3}})", re.MULTILINE)

# A group is the text for one set of zones, one day or one space weather subject. Every group
# repeats the same titles, so the group is the section and its titles are subheadings.
ZONE_GROUP = re.compile(rf"{ZONE_CODES_PATTERN}\n(?P<title>(.{{50,}}\n)??.+-$|.+)", re.MULTILINE)
NAMED_GROUP = re.compile(
    r"(Day \d( and Day \d)?|Solar Activity|Energetic Particle|Solar Wind|Geospace)(?=\Z|\nValid )"
)
HEADLINE = re.compile(r"\.{3}(?P<text>\w(?:(?!\.{3}\n).){1,400}?)\.{3}(?=\Z|\n\.{3})", re.DOTALL)
# Tropical discussion titles use the headline syntax, with a variable dot count.
TROPICAL_TITLE = re.compile(
    r" *\.* ?(?P<title>(THE )?(SPECIAL FEATURES?|TROPICAL WAVES?|GULF OF \w+|CARIBBEAN SEA"
    r"|ATLANTIC OCEAN|REMAINDER OF THE AREA"
    r"|(MONSOON TROUGH|INTERTROPICAL|OFFSHORE WATERS WITHIN)[^.a-z]{0,120}))(\.{2,}|\Z)"
)
TITLES = [
    TROPICAL_TITLE,
    # A hazard outlook names the period after the dots.
    re.compile(r"\.(?P<title>DAYS? (ONE|TWO THROUGH SEVEN)\.{3}[\w ]{1,40})\.?$", re.MULTILINE),
    re.compile(TITLE_START + r"(?P<title>\w.{0,80}?(\n.{1,80}?)??)(\.{3,}|, (?=Issued \d))"),
    re.compile(r"\.{3}(?P<title>\w.{0,80}?(\n.{1,80}?)??)\.{3}$", re.MULTILINE),
    re.compile(r"(?P<title>(?!.*   )\w.*)\n-{4,}$", re.MULTILINE),
    re.compile(r"(?P<title>[A-C]\. NOAA .*)"),
    re.compile(r" *(?P<title>\d+-\d+ DAY OUTLOOK .*|FORECAST POSITIONS AND MAX WINDS)"),
]
# A part of the section that precedes it.
SUBTITLE = re.compile(r"KEY MESSAGES? #?\d", re.IGNORECASE)
# Timestamp and signature lines.
NOTE = re.compile(
    r"(\s*(\(.*\)|(Issued|Updated) (at )?\d.*(\d{4}|Z)\.*|As of \d.*day\.{3}|Valid \d.*"
    r"|/ISSUED \d.*/|\d\d/\d{3,4}( [AP]M|Z)\.?|\.\.\w.*\.\. [\d/]+)$)+",
    re.MULTILINE,
)


def parse_product_text(original: str) -> ProductText:
    body, byline, _ = split_header(original)
    sections: list[ProductTextSection] = []
    segments = SEGMENT_END.split(body)
    has_signature = len(segments) > 1 and len(segments[-1]) <= MAX_SIGNATURE_LENGTH
    signature = segments.pop().strip() if has_signature else ""
    for segment in segments:
        parser = _SegmentParser()
        for chunk in CHUNK_BOUNDARY.split(segment):
            parser.add_chunk(chunk.strip("\n"))
        sections += parser.list_sections()
    if signature:
        note = ProductTextBlock(kind="note", text=signature)
        sections.append(ProductTextSection(title=None, blocks=[note]))
    return ProductText(byline=byline, sections=sections, original=original.strip("\r\n"))


class _SegmentParser:
    """Each `_consume` method handles the start of a chunk and returns the remainder."""

    def __init__(self) -> None:
        self._sections = [ProductTextSection(title=None, blocks=[])]
        self._is_in_group = False

    def add_chunk(self, chunk: str) -> None:
        chunk = self._consume_group(chunk)
        chunk = self._consume_headlines(chunk)
        chunk = self._consume_title(chunk)
        chunk = self._consume_note(chunk)
        for block in parse_blocks(chunk):
            self._add_block(block)

    def list_sections(self) -> list[ProductTextSection]:
        """A title without text becomes a note, so that the jump list has no empty target."""
        for section in self._sections:
            if section.title and not section.blocks:
                section.blocks = [ProductTextBlock(kind="note", text=section.title)]
                section.title = None
        return [section for section in self._sections if section.blocks]

    def _consume_group(self, chunk: str) -> str:
        if match := ZONE_GROUP.match(chunk):
            self._start_group(_join_lines(match["title"]).rstrip("-").replace("-", ", "))
            if other_zones := chunk[match.end() :].strip():
                text = _join_lines(other_zones.replace("-", ", "))
                self._add_block(ProductTextBlock(kind="note", text=text))
            return ""
        if match := NAMED_GROUP.match(chunk):
            self._start_group(match[0])
            return chunk[match.end() :]
        return chunk

    def _consume_headlines(self, chunk: str) -> str:
        while (match := HEADLINE.match(chunk)) and not TROPICAL_TITLE.match(chunk):
            # Titles use the same dots, but are short and in mixed case.
            if not match["text"].isupper() and len(match["text"].split()) < MIN_HEADLINE_WORD_COUNT:
                break
            self._add_block(ProductTextBlock(kind="headline", text=_join_lines(match["text"])))
            chunk = chunk[match.end() :].lstrip("\n")
        return chunk

    def _consume_title(self, chunk: str) -> str:
        match = next(filter(None, (pattern.match(chunk) for pattern in TITLES)), None)
        if match is None:
            return chunk
        title = _join_lines(match["title"])
        if self._is_in_group or (SUBTITLE.match(title) and self._sections[-1].title):
            self._add_block(ProductTextBlock(kind="subheading", text=title))
        else:
            self._sections.append(ProductTextSection(title=title, blocks=[]))
        # Reflowing depends on line length, so text on the title's line keeps its column.
        return " " * len(match[0].rpartition("\n")[2]) + chunk[match.end() :]

    def _consume_note(self, chunk: str) -> str:
        match = NOTE.match(chunk)
        if match is None:
            return chunk
        self._add_block(ProductTextBlock(kind="note", text=match[0].strip()))
        return chunk[match.end() :]

    def _start_group(self, title: str) -> None:
        self._sections.append(ProductTextSection(title=title, blocks=[]))
        self._is_in_group = True

    def _add_block(self, block: ProductTextBlock) -> None:
        blocks = self._sections[-1].blocks
        # The parts of a table share column headings, so they must scroll together.
        if blocks and blocks[-1].kind == block.kind == "table":
            blocks[-1].text += f"\n\n{block.text}"
        else:
            blocks.append(block)


def _join_lines(text: str) -> str:
    return " ".join(text.split())
