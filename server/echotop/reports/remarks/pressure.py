from typing import NamedTuple

from echotop.reports.rules import Group, Rule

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
MIN_SEA_LEVEL_PRESSURE_HPA = 900
MAX_SEA_LEVEL_PRESSURE_HPA = 1090


class SeaLevelPressure(NamedTuple):
    description: str
    pressure_hpa: float


def resolve_sea_level_pressures(groups: list[Group], altimeter_hpa: float) -> list[Group]:
    """Select the value nearest to `altimeter_hpa`: SLP490 is either 949.0 or 1049.0 hPa."""
    return [
        _resolve_group(group, group.value.pressure_hpa, altimeter_hpa)
        if type(group.value) is SeaLevelPressure
        else group
        for group in groups
    ]


def _resolve_group(group: Group, assumed_hpa: float, altimeter_hpa: float) -> Group:
    offset_hpa = round((altimeter_hpa - assumed_hpa) / 100) * 100
    pressure_hpa = assumed_hpa + offset_hpa
    if offset_hpa and MIN_SEA_LEVEL_PRESSURE_HPA <= pressure_hpa <= MAX_SEA_LEVEL_PRESSURE_HPA:
        value = _create_sea_level(round(pressure_hpa, 1))
        return Group(group.text, group.kind, value.description, value)
    return group


def _decode_sea_level(tenths: str) -> SeaLevelPressure:
    # The group omits the leading 9 or 10.
    return _create_sea_level((int(tenths) + (9000 if int(tenths) >= 550 else 10_000)) / 10)


def _create_sea_level(pressure_hpa: float) -> SeaLevelPressure:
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
