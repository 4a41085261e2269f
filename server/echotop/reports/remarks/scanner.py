import re

from echotop.reports.rules import Group, Rule, RuleTable

REMARK_TABLE = RuleTable(Rule("remark", "RMKS?", "Remarks follow"))

_REMARKS_START = re.compile(r"(?<!\S)RMKS?\b")


def split_remarks(raw: str) -> tuple[str, list[Group]]:
    """Return the text before RMK, and the decoded groups from RMK on."""
    match = _REMARKS_START.search(raw)
    if match is None:
        return raw, []
    return raw[: match.start()], REMARK_TABLE.scan_groups(raw[match.start() :])
