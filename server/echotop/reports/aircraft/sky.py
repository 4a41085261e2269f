"""Cloud layers of aircraft reports, whose heights are above sea level."""

import re

from echotop.reports.elements.clouds import COVER, COVER_NAMES, decode_clear_sky
from echotop.reports.formatting import format_height
from echotop.reports.rules import Rule
from echotop.reports.schemas import CloudCover, CloudLayer

# A number before FT or AGL is not in hundreds of feet above sea level.
_HEIGHT = r"(?:([0-6]\d\d)(?! (?:FT|FEET|AGL))|UNKN?|UKN)"
_TOP_LABEL = r"(?:TOPS?|TPS|T(?=\d))"
_TOP = f"(?:(?:[-/ ]{{0,3}}{_TOP_LABEL} ?|-){_HEIGHT})?"

# The position before the slash of `SCT040/BKN080`. `SCT/BKN080` is one layer.
LAYER_BOUNDARY = re.compile(rf"(?<!{COVER})(?<! )(?=/ ?(?:(?:\d{{3}} ?)?{COVER}|SKC|CLR|CLEAR))")


def _decode_layer(cover: CloudCover | None, other_cover: str, base: str, top: str) -> CloudLayer:
    description = COVER_NAMES[cover] if cover else "Clouds"
    if other_cover:
        description += f" to {COVER_NAMES[other_cover].lower()}"
    if base:
        description += f", base {format_height(base)}"
    if top:
        description += f", tops {format_height(top)}"
    return CloudLayer(
        description=description + (" above sea level" if base or top else ""),
        cover=cover,
        base_ft=int(base) * 100 if base else None,
        top_ft=int(top) * 100 if top else None,
    )


def _decode_base_first(base: str, cover: CloudCover, top: str) -> CloudLayer:
    return _decode_layer(cover, "", base, top)


def _decode_without_cover(base: str, top: str) -> CloudLayer:
    return _decode_layer(None, "", base, top)


_LAYER_RULES = [
    Rule("cloud", "(?:SKC|CLR|CLEAR) (?:ABV|ABOVE)", "Clear above"),
    Rule("cloud", "SKC|CLR|CLEAR", lambda: decode_clear_sky("SKC")),
    Rule("cloud", f"({COVER})(?:[-/]({COVER}))?(?: ?{_HEIGHT})?{_TOP}", _decode_layer),
    Rule("cloud", rf"(\d{{3}}) ?({COVER})(?: ?(\d{{3}}))?", _decode_base_first),
    Rule(
        "cloud", rf"(?:BASES?|B-?(?=\d)|UNKN)(?: AT)?(?: ?{_HEIGHT})?{_TOP}", _decode_without_cover
    ),
    Rule("cloud", f"{_TOP_LABEL}(?: AT)? ?{_HEIGHT}", lambda top: _decode_without_cover("", top)),
]
SKY_RULES = [rule._replace(pattern=f"(?:/ ?)?(?:{rule.pattern})") for rule in _LAYER_RULES]
# In prose, FEW is also a word, B350 is an aircraft type and `OVC 400` is in feet.
SKY_REMARK_RULES = [
    Rule(
        "cloud",
        rf"(?:(?:CLOUD )?BASES? )?({COVER})(?:-({COVER}))? ?(?=[01]){_HEIGHT}{_TOP}(?: MSL)?",
        _decode_layer,
    ),
    Rule("cloud", f"BASES?(?=[01]){_HEIGHT}{_TOP}(?: MSL)?", _decode_without_cover),
    Rule("cloud", f"TOPS?{_HEIGHT}(?: MSL)?", lambda top: _decode_without_cover("", top)),
]
