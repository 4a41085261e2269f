"""Removal of the formatting that editors, web pages and email add to a report."""

import re
import unicodedata

_REPLACEMENTS = str.maketrans(
    dict.fromkeys("\u2010\u2012\u2013\u2014\u2212", "-")
    | dict.fromkeys("\u2018\u2019", "'")
    | dict.fromkeys("\u2044\u2215", "/")
)
_ZERO_WIDTH_CHARACTER = re.compile(r"[\xad\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
_CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]")
# HTML tags, escaped line breaks, quotation marks, Markdown and the `>` of a quoted email.
_MARKUP = re.compile(r"</?[A-Z][^<>]*>|\\[RN]|&NBSP;|[\"“”„«»`*_|>\[\]{}•]")
# A single apostrophe means feet.
_SINGLE_QUOTED_TEXT = re.compile(r"(?<!\w)'([^']*)'(?!\w)")


def normalize_characters(raw: str) -> str:
    """Return `raw` in upper case, without invisible or typographic characters."""
    if not raw.isascii():
        raw = unicodedata.normalize("NFKC", raw).translate(_REPLACEMENTS)
        raw = _ZERO_WIDTH_CHARACTER.sub("", raw)
    return _CONTROL_OR_SURROGATE.sub("\n", raw).upper()


def normalize_pasted_text(raw: str) -> str:
    """Replace markup with line breaks, and separate tokens by one space or one line break."""
    text = _SINGLE_QUOTED_TEXT.sub(r"\n\1\n", normalize_characters(raw))
    lines = (" ".join(line.split()) for line in _MARKUP.sub("\n", text).splitlines())
    return "\n".join(filter(None, lines))
