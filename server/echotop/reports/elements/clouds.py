from echotop.reports.formatting import format_height
from echotop.reports.rules import Rule
from echotop.reports.schemas import CloudCover, CloudLayer

COVER_NAMES = {
    "SKC": "Sky clear",
    "CLR": "No clouds detected below 12,000 ft",
    "NSC": "No significant cloud",
    "NCD": "No cloud detected",
    "FEW": "Few clouds",
    "SCT": "Scattered clouds",
    "BKN": "Broken clouds",
    "OVC": "Overcast",
}
TYPE_SUFFIXES = {
    "": "",
    "CB": ", cumulonimbus",
    "TCU": ", towering cumulus",
    "///": ", type not reported",
}
CLOUD_TYPES = {
    "AC": "altocumulus",
    "ACC": "altocumulus castellanus",
    "ACSL": "standing lenticular altocumulus",
    "AS": "altostratus",
    "CB": "cumulonimbus",
    "CBMAM": "cumulonimbus mammatus",
    "CC": "cirrocumulus",
    "CCSL": "standing lenticular cirrocumulus",
    "CF": "cumulus fractus",
    "CI": "cirrus",
    "CS": "cirrostratus",
    "CU": "cumulus",
    "NS": "nimbostratus",
    "SC": "stratocumulus",
    "SCSL": "standing lenticular stratocumulus",
    "SF": "stratus fractus",
    "ST": "stratus",
    "TCU": "towering cumulus",
}

COVER = "(?:FEW|SCT|BKN|OVC)"


def decode_clear_sky(cover: CloudCover) -> CloudLayer:
    return CloudLayer(description=COVER_NAMES[cover], cover=cover, base_ft=None)


def _decode_layer(cover: CloudCover | None, height: str, cloud_type: str) -> CloudLayer:
    amount = COVER_NAMES[cover] if cover else "Clouds of unknown amount"
    base = f"at {format_height(height)}" if height else "at an unknown height"
    return CloudLayer(
        description=f"{amount} {base}{TYPE_SUFFIXES[cloud_type]}",
        cover=cover,
        base_ft=int(height) * 100 if height else None,
        cloud_type=cloud_type.strip("/") or None,
    )


def _decode_vertical_visibility(height: str) -> CloudLayer:
    extent = format_height(height) if height else "not reported"
    return CloudLayer(
        description=f"Sky obscured, vertical visibility {extent}",
        cover="VV",
        base_ft=int(height) * 100 if height else None,
    )


_HEIGHT = r"(?:(\d{3})|///)"

CLOUD_RULES = [
    Rule("cloud", f"({COVER}){_HEIGHT}(CB|TCU|///)?", _decode_layer),
    Rule("cloud", "(SKC|CLR|NSC|NCD)", decode_clear_sky),
    Rule("cloud", f"VV{_HEIGHT}(?:///)?", _decode_vertical_visibility),
    Rule("cloud", f"///{_HEIGHT}(CB|TCU|///)?", lambda *parts: _decode_layer(None, *parts)),
    Rule("cloud", "///(CB|TCU)", lambda cloud_type: _decode_layer(None, "", cloud_type)),
]
