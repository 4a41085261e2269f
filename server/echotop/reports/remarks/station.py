"""Station type, staffing and sensor outages."""

from echotop.reports.formatting import COMPASS_POINT, COMPASS_POINTS, RUNWAY, format_day_time
from echotop.reports.rules import Rule, create_lookup_rule

STATUS_CODES = {
    "$": "The station needs maintenance",
    "FZRANO": "The freezing rain sensor is not working",
    "PNO": "The rain gauge is not working",
    "PWINO": "The precipitation type sensor is not working",
    "RVRNO": "Runway visual range is not available",
    "SLPNO": "Sea-level pressure is not available",
    "TSNO": "Thunderstorm detection is not available",
    "FIRST": "First observation after a break in coverage",
    "LAST": "Last observation before a break in coverage",
    "NOSPECI": "The station issues no special reports",
    "ACFT MSHP": "Observation made after an aircraft mishap",
}
SECONDARY_SENSORS = {"VISNO": "visibility", "CHINO": "cloud height"}


def _describe_station_type(level: str, augmented: str) -> str:
    ability = "can" if level == "2" else "cannot"
    text = f"Automated station that {ability} tell rain from snow"
    return text + (", with a human observer" if augmented else "")


def _describe_secondary_outage(code: str, runway: str, point: str) -> str:
    location = "at the second site"
    if runway:
        location = f"at runway {runway}"
    elif point:
        location = f"to the {COMPASS_POINTS[point]}"
    return f"The {SECONDARY_SENSORS[code]} sensor {location} is not working"


def _describe_last_observation(staffed: str, next_time: str) -> str:
    text = "Last staffed observation" if staffed else "Last observation"
    return text + (f"; the next is at {format_day_time(next_time)}" if next_time else "")


STATION_RULES = [
    Rule("station_status", "A[O0]([12])(A?)", _describe_station_type),
    Rule(
        "station_status",
        r"LAST (STFD )?OBS?(?:[/ ]{1,3}NE?XT ?(\d{6}) ?(?:Z|UTC)?/?)?",
        _describe_last_observation,
    ),
    create_lookup_rule("station_status", STATUS_CODES),
    Rule(
        "station_status",
        f"(VISNO|CHINO)(?: RW?Y ?({RUNWAY})| ({COMPASS_POINT}))?",
        _describe_secondary_outage,
    ),
]
