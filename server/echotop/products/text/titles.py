"""Rewords a provider's titles and removes the uppercase of its headlines."""

import re

PLAIN_TERMS = {
    "KEY MESSAGES": "key points",
    "KEY MESSAGE": "key point",
    "SYNOPSIS": "overview",
    "PREV": "earlier",
    "PREVIOUS": "earlier",
    "MESOSCALE": "local-scale",
    "AVIATION": "flying weather",
    "AVIATION WEATHER": "flying weather",
    "TAFS": "airport forecasts",
    "TAF": "airport forecast",
    "MARINE": "boating weather",
    "MARINE WEATHER": "boating weather",
    "HYDROLOGY": "rivers and flooding",
    "TIDES/COASTAL FLOODING": "tides and coastal flooding",
    "PRELIMINARY POINT TEMPS/POPS": "temperatures and precipitation chances",
    "WATCHES/WARNINGS/ADVISORIES": "alerts when this was issued",
    "GUIDANCE/PREDICTABILITY ASSESSMENT": "model agreement",
    "DAY ONE": "day 1",
    "DAYS TWO THROUGH SEVEN": "days 2 to 7",
    "SPOTTER INFORMATION STATEMENT": "for storm spotters",
    "PROBABILITY OF WATCH ISSUANCE": "chance of a watch",
    "SPECIAL FEATURES": "systems to watch",
    "MONSOON TROUGH/ITCZ": "tropical rain belt",
    "INTERTROPICAL CONVERGENCE ZONE/MONSOON TROUGH": "tropical rain belt",
    "REMAINDER OF THE AREA": "elsewhere",
    "FORECAST POSITIONS AND MAX WINDS": "forecast track and winds",
    "SUMMARY OF WATCHES AND WARNINGS IN EFFECT": "in effect when this was issued",
    "A. NOAA GEOMAGNETIC ACTIVITY OBSERVATION AND FORECAST": "geomagnetic storms",
    "B. NOAA SOLAR RADIATION ACTIVITY OBSERVATION AND FORECAST": "radiation storms",
    "C. NOAA RADIO BLACKOUT ACTIVITY AND FORECAST": "radio blackouts",
    "24 HR SUMMARY": "past 24 hours",
    "ENERGETIC PARTICLE": "radiation",
    "GEOSPACE": "Earth’s magnetic field",
}
# Words that need no rewording and are not names.
COMMON_WORD = re.compile(
    r"ADVISORY|AFFECTING|AFTERNOON|AND|AT|CENTRAL|CHANGE[DS]|CLIMATE|DAYS?|DISCUSSION|EQUIPMENT"
    r"|EVENING|EXTENDED|FIRE|FOR|FORECAST|HAS|HAZARDS|ISSUANCE|ISSUED|LAND|LOCATION|LONG|MAXIMUM"
    r"|MINIMUM|MORNING|MOVEMENT|NEAR|NEW|NEXT|NIGHT|OF|OUTLOOK|OVERVIEW|PRESENT|PRESSURE|REST"
    r"|SHORT|SUMMARY|SUSTAINED|TERM|THE|THIS|THROUGH|TODAY|TOMORROW|TONIGHT|TROPICAL|UNTIL"
    r"|UPDATE|WARNINGS|WATCHES|WAVES|WEATHER|WHAT|WINDS|WITH",
    re.IGNORECASE,
)
WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
_TERMS = PLAIN_TERMS | {key.upper(): day for day in WEEKDAYS for key in (day, day[:3])}
# The longest term comes first, so that "DAY ONE" matches before the single word "DAY".
_TERMS_PATTERN = "|".join(map(re.escape, sorted(_TERMS, key=len, reverse=True)))
TOKEN = re.compile(rf"\b(?:{_TERMS_PATTERN}|[A-Z]+)\b", re.IGNORECASE)

OFFICE_ID = re.compile(r"^[A-Z]{3} (?=WATCHES/)")
# "KOMA" and "ORD/MDW". "SAT" alone can be San Antonio as well as Saturday.
STATION_IDS = re.compile(r"[A-Z]{3,4}((/|, | AND )[A-Z]{3,4})*")
STORM_SUMMARY = re.compile(r"SUMMARY OF (\d+ [AP]M \w+)\.{3}.*INFORMATION")
TITLE_WITH_PERIOD = re.compile(r"(.+?) [/(](.+)[/)]")
TIME_WORD_PATTERN = r"[AP]M|(AK|[AECMPH])[SD]T|UTC"
LOCAL_TIME = re.compile(r"\b0?(\d\d?)(\d\d)(?= [AP]M\b)")
ZULU_TIME = re.compile(r"(?<![\w:])([01]\d|2[0-4])([0-5]\d)?Z\b", re.IGNORECASE)

UPPERCASE_WORD = re.compile(r"\b[A-Z]{2,}('S)?\b|\bA(?= )")
MINOR_WORD = re.compile(r"A|AN|AND|AS|AT|BE|BY|FOR|FROM|IN|INTO|IS|IT|NO|OF|ON|OR|THE|TO|UP|WITH")
# A state code, a word without a vowel (MST, VFR, WNW) or a listed acronym.
ABBREVIATION = re.compile(rf"[A-Z]{{2}}|[^AEIOUY]+|{TIME_WORD_PATTERN}|NOAA|ITCZ|CONUS|IFR|TAF")
# Indiana and Oregon, which are otherwise read as minor words.
AMBIGUOUS_STATE_CODE = re.compile(
    r"(/|(NORTH|SOUTH|EAST|WEST)ERN |CENTRAL )(IN|OR)\b|\b(IN|OR)([/,]| AND | INTO | TO |$)"
)


def format_title(title: str) -> str:
    title = OFFICE_ID.sub("", title.rstrip(":. "))
    title = STORM_SUMMARY.sub(r"SUMMARY AT \1", title)
    match = TITLE_WITH_PERIOD.fullmatch(title)
    parts = match.groups() if match else [title]
    name, *periods = (find_plain_wording(part) or format_headline(part) for part in parts)
    return format_times(capitalize_text(name) + "".join(f" ({period})" for period in periods))


def find_plain_wording(text: str) -> str | None:
    """Return None if `text` has an unknown word, because it can be a place such as SUN VALLEY."""
    if STATION_IDS.fullmatch(text):
        return text
    if not all(_find_plain_term(token) for token in TOKEN.findall(text)):
        return None
    return TOKEN.sub(lambda match: _find_plain_term(match[0]) or "", text).replace("...", ": ")


def format_headline(text: str) -> str:
    """Convert uppercase `text` to title case. In mixed case, uppercase words are identifiers."""
    text = re.sub(r"\.{3} ?", ", ", text)
    if not text.isupper():
        return text
    has_state_code = AMBIGUOUS_STATE_CODE.search(text) is not None

    def convert_word(match: re.Match[str]) -> str:
        word = match[0]
        if MINOR_WORD.fullmatch(word) and not (has_state_code and word in ("IN", "OR")):
            return word.lower()
        return word if ABBREVIATION.fullmatch(word) else word.capitalize()

    return capitalize_text(UPPERCASE_WORD.sub(convert_word, text))


def format_times(text: str) -> str:
    """Convert "0545 AM" to "5:45 AM", and "18Z" to "18:00 UTC"."""
    text = ZULU_TIME.sub(lambda match: f"{match[1]}:{match[2] or '00'} UTC", text)
    return LOCAL_TIME.sub(r"\1:\2", text)


def capitalize_text(text: str) -> str:
    return text[:1].upper() + text[1:]


def _find_plain_term(token: str) -> str | None:
    if token.upper() in _TERMS:
        return _TERMS[token.upper()]
    if COMMON_WORD.fullmatch(token):
        return token.lower()
    return token if re.fullmatch(TIME_WORD_PATTERN, token) else None
