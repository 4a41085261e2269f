import re
import unicodedata
from itertools import pairwise

# The provider abbreviates these words in some names and spells them out in others.
ABBREVIATIONS = {
    "INTL": "INTERNATIONAL",
    "RGNL": "REGIONAL",
    "MUNI": "MUNICIPAL",
    "EXEC": "EXECUTIVE",
    "CNTY": "COUNTY",
    "FLD": "FIELD",
    "ST": "SAINT",
    "FT": "FORT",
    "MT": "MOUNT",
}
SYNONYMS = ABBREVIATIONS | {word: abbreviation for abbreviation, word in ABBREVIATIONS.items()}
# Common in queries, but absent from most station names.
STOP_WORDS = {"AIRPORT"}


def split_search_words(text: str) -> list[str]:
    """Return upper-case words without diacritics or punctuation."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    words: list[str] = re.findall(r"[A-Z0-9]+", ascii_text.upper().replace("'", ""))
    return [word for word in words if word not in STOP_WORDS]


def build_search_text(text: str) -> str:
    """Prefix each word with a space, so that a substring test matches only word prefixes."""
    words = split_search_words(text)
    synonyms = [SYNONYMS[word] for word in words if word in SYNONYMS]
    # The provider writes "La Guardia" where users type "LaGuardia".
    joined_pairs = [first + second for first, second in pairwise(words)]
    return "".join(f" {word}" for word in words + synonyms + joined_pairs)
