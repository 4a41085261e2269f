"""The US facility that relayed a PIREP, which signs its remarks."""

from echotop.reports.rules import Rule, build_alternation

CENTER_NAMES = {
    "ZAB": "Albuquerque",
    "ZAN": "Anchorage",
    "ZAU": "Chicago",
    "ZBW": "Boston",
    "ZDC": "Washington",
    "ZDV": "Denver",
    "ZFW": "Fort Worth",
    "ZHU": "Houston",
    "ZID": "Indianapolis",
    "ZJX": "Jacksonville",
    "ZKC": "Kansas City",
    "ZLA": "Los Angeles",
    "ZLC": "Salt Lake City",
    "ZMA": "Miami",
    "ZME": "Memphis",
    "ZMP": "Minneapolis",
    "ZNY": "New York",
    "ZOA": "Oakland",
    "ZOB": "Cleveland",
    "ZSE": "Seattle",
    "ZTL": "Atlanta",
}

CENTER = build_alternation(CENTER_NAMES)

FACILITY_RULES = [
    Rule(
        "remark",
        rf"[-/]?K?({CENTER})(?:[/ ]?(?:FDCS?|FD|CWSU|WC))?(?:[- ]?\d\d|-\d)?/?",
        lambda code: f"Relayed by {CENTER_NAMES[code]} Center",
    ),
    Rule("remark", "/?AKFSS/?", "Relayed by Alaska Flight Service"),
    Rule("remark", "([A-Z]{3}) ATCT", "Relayed by the {} control tower"),
    Rule("remark", "PRODUCED BY SKYPATH", "Produced by SkyPath, a turbulence reporting service"),
    Rule("remark", "AWC-WEB/?", "Filed through the Aviation Weather Center website"),
]
