"""Groups whose meaning depends on the country of the station."""

import re
from typing import NamedTuple

from echotop.reports.elements.supplementary import QFE_LABEL
from echotop.reports.rules import Group


class NationalRule(NamedTuple):
    """`template` receives the capture groups of `pattern`. None leaves the group undecoded."""

    station_prefixes: tuple[str, ...]
    pattern: re.Pattern[str]
    template: str | None


_LOW_QFE = re.compile(r"QFE ?([5-7]\d\d(?:\.\d)?)")

NATIONAL_RULES = [
    NationalRule(("U", "ZM"), _LOW_QFE, f"{QFE_LABEL} {{}} mmHg"),
    NationalRule(("M", "S"), _LOW_QFE, f"{QFE_LABEL} {{}} hPa"),
    # Mexican precipitation groups are metric, unlike the US groups of the same shape.
    NationalRule(("MM",), re.compile(r"[67]\d{4}"), None),
]
_STATION_PREFIXES = tuple(prefix for rule in NATIONAL_RULES for prefix in rule.station_prefixes)


def apply_national_rules(groups: list[Group], station_icao: str) -> list[Group]:
    if not station_icao.startswith(_STATION_PREFIXES):
        return groups
    for rule in NATIONAL_RULES:
        if station_icao.startswith(rule.station_prefixes):
            groups = [_apply_rule(rule, group) for group in groups]
    return groups


def _apply_rule(rule: NationalRule, group: Group) -> Group:
    match = rule.pattern.fullmatch(group.text)
    if match is None:
        return group
    if rule.template is None:
        return Group(group.text)
    return group._replace(decoded_text=rule.template.format(*match.groups()))
