"""Sample advisories around the Kansas City squall line, and two across the antimeridian."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import NamedTuple

Ring = list[tuple[float, float]]


class SampleGairmet(NamedTuple):
    product: str
    hazard: str
    severity: str
    cause: str
    altitudes: tuple[str, str]
    # The area at hour 0.
    ring: Ring


HOUR = timedelta(hours=1)
SQUALL_LINE = [(-94.9, 41.0), (-93.0, 40.7), (-93.4, 38.7), (-95.9, 37.0), (-97.7, 37.2)]
TRAILING_RAIN = [(-96.0, 40.4), (-95.4, 40.2), (-95.5, 38.9), (-96.2, 38.0), (-96.7, 38.3)]
ALEUTIANS = [(176.0, 50.5), (176.0, 54.5), (187.5, 55.0), (187.5, 51.0)]
BERING_SEA = [(-184.0, 57.0), (-177.0, 57.5), (-178.0, 55.0), (-185.0, 54.8)]

GAIRMET_DRIFT_DEG_PER_HOUR = 0.2
GAIRMET_HOURS = (0, 3, 6, 9, 12)
NO_ALTITUDES = ("null00", "-1")
GAIRMETS = [
    SampleGairmet(
        "SIERRA",
        "IFR",
        "",
        "CIG BLW 010 VIS BLW 3SM PCPN BR",
        NO_ALTITUDES,
        [(-98.6, 41.2), (-97.0, 41.0), (-97.3, 39.0), (-98.6, 37.4), (-100.0, 37.8)],
    ),
    SampleGairmet(
        "SIERRA",
        "MT_OBSC",
        "",
        "MTNS OBSC BY CLDS PCPN",
        NO_ALTITUDES,
        [(-126.0, 45.0), (-123.0, 45.0), (-123.0, 40.5), (-126.0, 40.5)],
    ),
    SampleGairmet(
        "TANGO",
        "TURB-HI",
        "MOD",
        "",
        ("24000", "39000"),
        [(-100.0, 43.5), (-92.0, 43.0), (-93.0, 40.2), (-100.0, 40.4)],
    ),
    SampleGairmet(
        "TANGO",
        "TURB-LO",
        "MOD",
        "MTN WAVE",
        ("SFC", "16000"),
        [(-109.0, 41.5), (-104.0, 41.5), (-104.0, 37.5), (-109.0, 37.5)],
    ),
    SampleGairmet(
        "ZULU",
        "ICE",
        "MOD",
        "ICE",
        ("FZL", "22000"),
        [(-98.5, 42.0), (-94.5, 41.8), (-95.0, 39.7), (-98.5, 39.6)],
    ),
    SampleGairmet(
        "ZULU", "FZLVL", "", "", NO_ALTITUDES, [(-104.0, 37.0), (-95.0, 39.5), (-85.0, 41.0)]
    ),
]


def build_sigmets(now: datetime) -> dict[str, object]:
    start = _floor_hour(now + timedelta(minutes=5)) - timedelta(minutes=5)
    convective = {
        "firName": "US CENTRAL",
        "seriesId": "41C",
        "hazard": "CONV",
        "qualifier": "SEV",
        "top": 42000,
        "dir": "70",
        "spd": "30",
        "rawSigmet": f"CONVECTIVE SIGMET 41C\nVALID UNTIL {start + HOUR:%H%M}Z\nMO IA KS\n"
        "FROM 40ESE OVR-40NNW IRK-55W COU-35WSW OSW-30S ICT-40ESE OVR\n"
        "AREA SEV TS MOV FROM 25030KT. TOPS TO FL420.\nHAIL TO 1.5 IN...WIND GUSTS TO 60KT POSS.",
    }
    turbulence = {
        "firName": "ANCHORAGE",
        "seriesId": "INDIA 2",
        "hazard": "TURB",
        "qualifier": "OCNL SEV",
        "base": 28000,
        "top": 38000,
        "dir": "E",
        "spd": "20",
        "chng": "WKN",
        "rawSigmet": "SIGMET INDIA 2 ANCHORAGE FIR OCNL SEV TURB FCST WI N5030 E17600 - "
        "N5430 E17600 - N5500 W17230 - N5100 W17230 FL280/380 MOV E 20KT WKN=",
    }
    return _build_collection(
        _build_feature(convective, SQUALL_LINE, start, start + HOUR),
        _build_feature(turbulence, ALEUTIANS, start, start + 4 * HOUR),
    )


def build_cwas(now: datetime) -> dict[str, object]:
    start = _floor_hour(now)
    end = start + 2 * HOUR
    low_ceilings = {
        "name": "Kansas City",
        "seriesId": "201",
        "hazard": "IFR",
        "qualifier": "OCNL",
        "cwaText": f"ZKC CWA 201 VALID UNTIL {end:%d%H%M}\nFROM 15NE PWE-35E PWE-15S TOP-20S EMP-"
        "25W EMP-15NE PWE\nAREA OCNL IFR CONDS. CIGS BLW 010 VIS BLW 3SM RA BR. KS NE\n\n=",
    }
    thunderstorms = {
        "name": "Anchorage",
        "seriesId": "102",
        "hazard": None,
        "qualifier": None,
        "cwaText": f"ZAN CWA 102 VALID UNTIL {end:%d%H%M}\nAREA ISOL TS. TOPS TO FL240. AK\n\n=",
    }
    return _build_collection(
        _build_feature(low_ceilings, TRAILING_RAIN, start, end),
        _build_feature(thunderstorms, BERING_SEA, start, end),
    )


def build_gairmet_file(now: datetime) -> str:
    cycle_start = _floor_hour(now) - (now.hour - 3) % 6 * HOUR
    records = "".join(
        f"<GAIRMET><expire_time>{(cycle_start + 6 * HOUR).isoformat()}</expire_time>"
        f"<product>{sample.product}</product><tag>{index + 1}C</tag>"
        f"<valid_time>{(cycle_start + hour * HOUR).isoformat()}</valid_time>"
        f'<hazard type="{sample.hazard}" severity="{sample.severity}"/>'
        f"<due_to>{sample.cause}</due_to>"
        f'<altitude min_ft_msl="{sample.altitudes[0]}" max_ft_msl="{sample.altitudes[1]}"/>'
        "<fzl_altitude><min_ft_msl>10000</min_ft_msl></fzl_altitude>"
        f'<altitude level_ft_msl=""/><area>{_format_points(sample.ring, hour)}</area></GAIRMET>'
        for index, sample in enumerate(GAIRMETS)
        for hour in GAIRMET_HOURS
    )
    return f'<?xml version="1.0" encoding="UTF-8"?><response><data>{records}</data></response>'


def _floor_hour(time: datetime) -> datetime:
    return time.replace(minute=0, second=0, microsecond=0)


def _format_points(ring: Ring, hour: int) -> str:
    return "".join(
        f"<point><longitude>{lon + hour * GAIRMET_DRIFT_DEG_PER_HOUR:.2f}</longitude>"
        f"<latitude>{lat}</latitude></point>"
        for lon, lat in [*ring, ring[0]]
    )


def _build_feature(
    properties: Mapping[str, object], ring: Ring, start: datetime, end: datetime
) -> dict[str, object]:
    """Like some of the provider's, the ring is not closed."""
    times = {"validTimeFrom": start.isoformat(), "validTimeTo": end.isoformat()}
    geometry = {"type": "Polygon", "coordinates": [ring]}
    return {"type": "Feature", "properties": {**properties, **times}, "geometry": geometry}


def _build_collection(*features: dict[str, object]) -> dict[str, object]:
    return {"type": "FeatureCollection", "features": features}
