import re

from echotop.reports.elements.altimeter import ALTIMETER_RULES
from echotop.reports.elements.clouds import CLOUD_RULES
from echotop.reports.elements.runway import RUNWAY_RULES
from echotop.reports.elements.supplementary import SEA_STATES, SUPPLEMENTARY_RULES
from echotop.reports.elements.weather import RECENT_WEATHER_RULE
from echotop.reports.elements.wind import WIND_RULES
from echotop.reports.free_text import merge_undecoded_groups
from echotop.reports.remarks.forecast import FORECAST_REMARK_RULES
from echotop.reports.remarks.plain_language import PLAIN_LANGUAGE_RULES
from echotop.reports.remarks.precipitation import PRECIPITATION_REMARK_RULES
from echotop.reports.remarks.pressure import PRESSURE_REMARK_RULES
from echotop.reports.remarks.sky import SKY_REMARK_RULES
from echotop.reports.remarks.station import STATION_RULES
from echotop.reports.remarks.temperature import TEMPERATURE_REMARK_RULES
from echotop.reports.remarks.visibility import VISIBILITY_REMARK_RULES
from echotop.reports.remarks.wind import WIND_REMARK_RULES
from echotop.reports.rules import Group, Rule, RuleTable

REMARK_LABELS = ("RMK", "RMKS")
REMARK_TABLE = RuleTable(
    Rule("remark", "RMKS?", "Remarks follow"),
    *STATION_RULES,
    *TEMPERATURE_REMARK_RULES,
    *PRESSURE_REMARK_RULES,
    *PRECIPITATION_REMARK_RULES,
    *WIND_REMARK_RULES,
    *VISIBILITY_REMARK_RULES,
    *SKY_REMARK_RULES,
    *FORECAST_REMARK_RULES,
    *WIND_RULES,
    *CLOUD_RULES,
    *ALTIMETER_RULES,
    *RUNWAY_RULES,
    *SUPPLEMENTARY_RULES,
    RECENT_WEATHER_RULE,
    Rule("sea_state", r"QUK (\d)", lambda state: f"Sea {SEA_STATES[int(state)]}"),
    *PLAIN_LANGUAGE_RULES,
)

_REMARKS_START = re.compile(r" RMKS?\b")


def split_remarks(raw: str) -> tuple[str, list[Group]]:
    """Return the text before RMK, and the decoded groups from RMK on."""
    match = _REMARKS_START.search(raw)
    if match is None:
        return raw, []
    remarks = REMARK_TABLE.scan_groups(raw[match.start() :])
    return raw[: match.start()], merge_undecoded_groups(remarks)
