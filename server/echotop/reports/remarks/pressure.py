from typing import NamedTuple

from echotop.reports.rules import Rule

TENDENCIES = [
    "rose, then fell",
    "rose, then steadied",
    "rose",
    "fell or held, then rose",
    "held steady",
    "fell, then rose",
    "fell, then steadied",
    "fell",
    "rose or held, then fell",
]
STEADY_TENDENCY_CODE = 4


class SeaLevelPressure(NamedTuple):
    description: str
    pressure_hpa: float


def _decode_sea_level(tenths: str) -> SeaLevelPressure:
    # The group omits the leading 9 or 10.
    pressure_hpa = (int(tenths) + (9000 if int(tenths) >= 550 else 10_000)) / 10
    return SeaLevelPressure(f"Sea-level pressure {pressure_hpa} hPa", pressure_hpa)


def _describe_tendency(code: str, tenths: str) -> str:
    change_tenths = -int(tenths) if int(code) > STEADY_TENDENCY_CODE else int(tenths)
    return f"Pressure {TENDENCIES[int(code)]}: {change_tenths / 10:+} hPa in the last 3 hours"


def _describe_density_altitude(feet: str) -> str:
    return f"Density altitude {int(feet):,} ft"


PRESSURE_REMARK_RULES = [
    Rule("pressure", r"SLP ?(\d{3})", _decode_sea_level),
    Rule("pressure", "SLP///", "Sea-level pressure is not available"),
    Rule("pressure", r"5([0-8])(\d{3})", _describe_tendency),
    Rule("pressure", "5////", "Pressure change in the last 3 hours not available"),
    Rule("pressure", "PRESRR|P/RR", "Pressure rising rapidly"),
    Rule("pressure", "PRESFR|P/FR", "Pressure falling rapidly"),
    Rule("pressure", r"DENSITY ALT (-?\d{1,5}) ?FT", _describe_density_altitude),
]
