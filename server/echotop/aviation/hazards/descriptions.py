"""Plain English for the hazard codes of SIGMETs, G-AIRMETs and Center Weather Advisories."""

import re

from echotop.aviation.hazards.schemas import HazardKind

# TS with its weather codes (VCTS, TSRA), and cumulonimbus.
THUNDERSTORM_PATTERN = re.compile(r"\b((VC)?TS(RA|SN|GR|GS|PL|VC|TMS?)*|CBS?)\b")

HAZARDS: dict[str, tuple[HazardKind, str]] = {
    "CONV": ("thunderstorm", "thunderstorms"),
    "TS": ("thunderstorm", "thunderstorms"),
    "TSGR": ("thunderstorm", "thunderstorms with hail"),
    "TC": ("thunderstorm", "tropical cyclone"),
    "TURB": ("turbulence", "turbulence"),
    "TURB-HI": ("turbulence", "high-level turbulence"),
    "TURB-LO": ("turbulence", "low-level turbulence"),
    "MTW": ("turbulence", "mountain waves"),
    "ICE": ("icing", "icing"),
    "M_FZLVL": ("icing", "multiple freezing levels"),
    "IFR": ("low_visibility", "IFR conditions"),
    "MT_OBSC": ("low_visibility", "mountain obscuration"),
    "DS": ("low_visibility", "dust storm"),
    "SS": ("low_visibility", "sandstorm"),
    "LLWS": ("wind", "low-level wind shear"),
    "SFC_WND": ("wind", "surface wind over 30 kt"),
    "VA": ("volcanic_ash", "volcanic ash"),
    "PCPN": ("other", "precipitation"),
    "RDOACT": ("other", "radioactive cloud"),
}
QUALIFIERS = {
    "DMSHG": "diminishing",
    "DVLPG": "developing",
    "EMBD": "embedded",
    "EXTRM": "extreme",
    "FQT": "frequent",
    "FRQ": "frequent",
    "HVY": "heavy",
    "INTSF": "intensifying",
    "ISOL": "isolated",
    "MOD": "moderate",
    "OBSC": "obscured",
    "OCNL": "occasional",
    "SEV": "severe",
    "SQL": "squall-line",
}
TRENDS = {"INTSF": ", intensifying", "WKN": ", weakening"}


def describe_hazard(
    code: str | None, qualifier: str | None, raw: str, trend: str | None = None
) -> tuple[HazardKind, str]:
    """Return the kind and description. An unknown `code` is displayed as it is."""
    if not code and THUNDERSTORM_PATTERN.search(raw):
        code = "TS"
    kind, name = HAZARDS.get(code or "", ("other", f"hazard {code or 'described in the text'}"))
    text = " ".join([*_decode_qualifiers(qualifier or ""), name]) + TRENDS.get(trend or "", "")
    return kind, text[0].upper() + text[1:]


def _decode_qualifiers(qualifier: str) -> list[str]:
    """Decode all words or none: a part of `MOD TO SEV` would understate the hazard."""
    words = [word for word in qualifier.split() if not THUNDERSTORM_PATTERN.fullmatch(word)]
    return [QUALIFIERS[word] for word in words] if set(words) <= QUALIFIERS.keys() else []
