"""Groups of contractions in free order, such as `OCNL LTGIC DSNT NE MOV E`."""

from echotop.reports.formatting import capitalize_first
from echotop.reports.rules import (
    GroupDecoder,
    InvalidGroupError,
    Rule,
    RuleTable,
    build_alternation,
    remove_captures,
)
from echotop.reports.schemas import GroupKind

# A pattern and its decoder, as in a Rule.
Term = tuple[str, GroupDecoder]

MAX_PREFIX_COUNT = 3
MAX_DETAIL_COUNT = 16

_TERM_END = "(?![A-Z0-9])"


class Vocabulary:
    """The terms that can fill one position of a phrase. The first term that matches wins."""

    def __init__(self, *terms: Term) -> None:
        self._table = RuleTable(*(Rule("remark", *term) for term in terms), end_pattern=_TERM_END)
        alternation = remove_captures("|".join(pattern for pattern, _ in terms))
        # The atomic group prevents backtracking into a term, which keeps matching linear.
        self.pattern = f"(?>(?:{alternation}){_TERM_END})"

    def expand_terms(self, text: str) -> list[str]:
        groups = self._table.scan_groups(text)
        expansions = [group.decoded_text for group in groups if group.decoded_text is not None]
        if len(expansions) < len(groups):
            raise InvalidGroupError(f"text must consist of known terms, got {text}")
        return expansions


def create_word_term(descriptions: dict[str, str]) -> Term:
    """Each key of `descriptions` lists the spellings of one word, separated by `|`."""
    by_spelling = {word: text for words, text in descriptions.items() for word in words.split("|")}
    return f"({build_alternation(by_spelling)})", by_spelling.__getitem__


def create_phrase_rule(
    kind: GroupKind, prefixes: Vocabulary, subjects: Vocabulary, details: Vocabulary
) -> Rule:
    """Match one subject, with any prefixes before it and details after it."""

    def describe_phrase(prefix_text: str, subject_text: str, detail_text: str) -> str:
        words = prefixes.expand_terms(prefix_text) + subjects.expand_terms(subject_text)
        return capitalize_first(" ".join(words + details.expand_terms(detail_text[1:])))

    pattern = (
        f"((?:{prefixes.pattern} ){{0,{MAX_PREFIX_COUNT}}})({subjects.pattern})"
        f"((?:[-/, ]{details.pattern}){{0,{MAX_DETAIL_COUNT}}})[.,]?"
    )
    return Rule(kind, pattern, describe_phrase)


def create_sequence_rule(kind: GroupKind, label: str, terms: Vocabulary) -> Rule:
    """Match `terms` in any order."""
    pattern = f"({terms.pattern}(?:[-/, ]{terms.pattern}){{0,{MAX_DETAIL_COUNT}}})[.,]?"
    return Rule(kind, pattern, lambda text: f"{label}: {' '.join(terms.expand_terms(text))}")
