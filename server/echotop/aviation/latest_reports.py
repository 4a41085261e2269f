from collections.abc import Iterable
from datetime import datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

from echotop.reports.decoder import decode_report
from echotop.reports.schemas import AviationReport

RETENTION_HOURS = 72


class RawReport(NamedTuple):
    text: str
    # The provider's observation or issue time.
    time: datetime


ReportsByStation = dict[str, RawReport]


# One station map request decodes up to 300 reports, most of them unchanged since the last.
@lru_cache(maxsize=2048)
def decode_raw_report(raw_report: RawReport) -> AviationReport:
    report = decode_report(raw_report.text, raw_report.time)
    # Military TAFs omit the issue time, and any time group can be malformed.
    return report.model_copy(update={"observed_at": report.observed_at or raw_report.time})


def list_weather_codes(metar: AviationReport) -> list[str]:
    codes = [weather.code for weather in metar.weather]
    body_kinds = [group.kind for group in metar.groups if group.section == "body"]
    if "wind_shear" in body_kinds:
        codes.append("WS")
    if any(layer.cloud_type == "CB" for layer in metar.cloud_layers):
        codes.append("CB")
    return codes


def has_report_since(reports: ReportsByStation, station_id: str, cutoff: datetime) -> bool:
    return station_id in reports and reports[station_id].time >= cutoff


class LatestReports:
    """Retains a station's last report for RETENTION_HOURS after it leaves the cache file."""

    def __init__(self) -> None:
        self._reports: ReportsByStation = {}

    def merge_reports(
        self, file_reports: Iterable[tuple[str, RawReport]], now: datetime
    ) -> ReportsByStation:
        """Return a new mapping, so that requests can keep reading the previous one."""
        newest: ReportsByStation = {}
        for station_id, report in file_reports:
            if station_id not in newest or report.time > newest[station_id].time:
                newest[station_id] = report
        cutoff = now - timedelta(hours=RETENTION_HOURS)
        retained = {key: report for key, report in self._reports.items() if report.time >= cutoff}
        self._reports = retained | newest
        return self._reports
