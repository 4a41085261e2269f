from echotop.reports.rules import Rule
from echotop.reports.schemas import ReportAltimeter

HPA_PER_IN_HG = 33.8639


def _decode_inches(whole: str, hundredths: str) -> ReportAltimeter:
    pressure_in_hg = int(whole + hundredths) / 100
    pressure_hpa = pressure_in_hg * HPA_PER_IN_HG
    return ReportAltimeter(
        description=f"Altimeter {pressure_in_hg:.2f} inHg ({pressure_hpa:.0f} hPa)",
        pressure_hpa=round(pressure_hpa, 1),
        pressure_in_hg=pressure_in_hg,
        unit="inHg",
    )


def _decode_hectopascals(digits: str) -> ReportAltimeter:
    pressure_hpa = float(digits)
    pressure_in_hg = round(pressure_hpa / HPA_PER_IN_HG, 2)
    return ReportAltimeter(
        description=f"Altimeter QNH {pressure_hpa:g} hPa ({pressure_in_hg:.2f} inHg)",
        pressure_hpa=pressure_hpa,
        pressure_in_hg=pressure_in_hg,
        unit="hPa",
    )


ALTIMETER_RULES = [
    Rule("altimeter", r"A ?(\d\d)\.?(\d\d)", _decode_inches),
    Rule("altimeter", r"Q(?:NH)? ?([01]\d{3}(?:\.\d)?|9\d\d)", _decode_hectopascals),
    Rule("altimeter", "[AQ]////", "Altimeter not reported"),
]
