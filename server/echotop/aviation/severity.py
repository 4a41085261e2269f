import re
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple

from echotop.aviation.latest_reports import (
    RawReport,
    ReportsByStation,
    has_report_since,
    list_weather_codes,
)
from echotop.aviation.search_service import STALE_METAR_AGE
from echotop.reports.decoder import decode_report

HAZARD_CODES = {"FC", "TS", "GR", "SQ", "FZ", "PL", "VA", "SS", "DS", "WS", "CB"}
CATEGORY_RANKS = {"MVFR": 1, "IFR": 2, "LIFR": 3}


class Severity(NamedTuple):
    """Sorts by flight category, then by hazardous weather. A greater value is worse."""

    category_rank: int = 0
    has_hazard: bool = False


def compute_severity(metars: ReportsByStation, station_id: str, now: datetime) -> Severity:
    """Return the lowest severity for a station without a current METAR."""
    if not has_report_since(metars, station_id, now - STALE_METAR_AGE):
        return Severity()
    return _decode_severity(metars[station_id])


# The station map ranks the world's METARs, about 5,000, after each poll. Few of them are new.
@lru_cache(maxsize=10_000)
def _decode_severity(raw_report: RawReport) -> Severity:
    metar = decode_report(raw_report.text, raw_report.time)
    letter_pairs = re.findall("[A-Z]{2}", " ".join(list_weather_codes(metar)))
    return Severity(
        category_rank=CATEGORY_RANKS.get(metar.category, 0),
        has_hazard=not HAZARD_CODES.isdisjoint(letter_pairs),
    )
