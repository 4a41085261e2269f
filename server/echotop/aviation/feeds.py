"""The polled cache files. Reports are decoded on demand."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import Generic, TypeVar

from echotop.aviation.directory import build_directory
from echotop.aviation.latest_reports import LatestReports, RawReport, ReportsByStation
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.core.feeds.shrink_guard import ShrinkGuard
from echotop.geo.point_index import PointIndex
from echotop.providers.aviation_weather import cache_files
from echotop.providers.aviation_weather.client import AviationWeatherClient
from echotop.providers.aviation_weather.payloads import AircraftReportRow, MetarRow, TafRow

Data = TypeVar("Data")
Row = TypeVar("Row")

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class CacheFile(Generic[Row]):
    name: str
    poll_interval: timedelta
    parse_rows: Callable[[bytes], list[Row]]


METAR_FILE = CacheFile("metars.cache.csv.gz", MINUTE, cache_files.parse_metar_file)
# The provider rewrites this file every 10 minutes, at an unknown phase.
TAF_FILE = CacheFile("tafs.cache.xml.gz", 5 * MINUTE, cache_files.parse_taf_file)
AIRCRAFT_REPORT_FILE = CacheFile(
    "aircraftreports.cache.csv.gz", MINUTE, cache_files.parse_aircraft_report_file
)
STATION_FILE = CacheFile(
    "stations.cache.json.gz", timedelta(days=1), cache_files.parse_station_file
)


class AviationFeeds:
    def __init__(self, environment: FeedEnvironment, client: AviationWeatherClient) -> None:
        self._environment = environment
        self._client = client
        self._latest_metars = LatestReports()
        self._latest_tafs = LatestReports()
        self.metars = self._create_feed(METAR_FILE, self._merge_metars)
        self.tafs = self._create_feed(TAF_FILE, self._merge_tafs)
        self.aircraft_reports = self._create_feed(AIRCRAFT_REPORT_FILE, _index_reports)
        self.directory = self._create_feed(STATION_FILE, lambda rows, _: build_directory(rows))

    def _create_feed(
        self, file: CacheFile[Row], convert_rows: Callable[[list[Row], datetime], Data]
    ) -> PolledFeed[Data]:
        name = f"aviation:{file.name}"
        shrink_guard = ShrinkGuard(name, file.poll_interval)
        fetch_body = partial(self._client.fetch_cache_file, file.name)

        def parse_body(body: bytes, fetched_at: datetime) -> Data:
            rows = file.parse_rows(body)
            shrink_guard.check_item_count(len(rows), fetched_at)
            return convert_rows(rows, fetched_at)

        definition = FeedDefinition(name, file.poll_interval, fetch_body, parse_body)
        return PolledFeed(self._environment, definition)

    def _merge_metars(self, rows: list[MetarRow], fetched_at: datetime) -> ReportsByStation:
        reports = ((row.station_id, RawReport(row.raw_text, row.observation_time)) for row in rows)
        return self._latest_metars.merge_reports(reports, fetched_at)

    def _merge_tafs(self, rows: list[TafRow], fetched_at: datetime) -> ReportsByStation:
        reports = ((row.station_id, RawReport(row.raw_text, row.issue_time)) for row in rows)
        return self._latest_tafs.merge_reports(reports, fetched_at)


def _index_reports(rows: list[AircraftReportRow], _: datetime) -> PointIndex[AircraftReportRow]:
    # Several collecting centers can relay the same report.
    unique_rows = dict.fromkeys(rows)
    return PointIndex(
        ((row.latitude, row.longitude), row) for row in unique_rows if row.latitude is not None
    )
