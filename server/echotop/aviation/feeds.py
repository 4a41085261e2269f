"""The polled cache files. Reports stay undecoded until a request needs them."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

from echotop.aviation.directory import StationDirectory, build_directory
from echotop.aviation.latest_reports import LatestReports, RawReport, ReportsByStation
from echotop.context import AppContext
from echotop.feeds.polled_feed import FeedDefinition, PolledFeed
from echotop.providers.aviation_weather import cache_files
from echotop.providers.aviation_weather.endpoint import create_http_client
from echotop.providers.aviation_weather.payloads import AircraftReportRow

Data = TypeVar("Data")

MINUTE = timedelta(minutes=1)
# For responses that are built from the feeds. Their cache keys contain the feed's fetch time.
FEED_RESPONSE_TTL = timedelta(seconds=30)


class AviationFeeds:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._http = create_http_client(context)
        self._latest_metars = LatestReports()
        self._latest_tafs = LatestReports()
        self.metars = self._create_feed("metars.cache.csv.gz", MINUTE, self._parse_metars)
        # The provider rewrites this file every 10 minutes, at an unknown phase.
        self.tafs = self._create_feed("tafs.cache.xml.gz", 5 * MINUTE, self._parse_tafs)
        self.aircraft_reports = self._create_feed(
            "aircraftreports.cache.csv.gz", MINUTE, _parse_aircraft_reports
        )
        self.directory = self._create_feed(
            "stations.cache.json.gz", timedelta(days=1), _parse_directory
        )

    def _create_feed(
        self, file_name: str, interval: timedelta, parse_body: Callable[[bytes, datetime], Data]
    ) -> PolledFeed[Data]:
        async def fetch_body() -> bytes:
            return (await self._http.fetch_response(f"/data/cache/{file_name}")).body

        definition = FeedDefinition(f"aviation:{file_name}", interval, fetch_body, parse_body)
        return PolledFeed(self._context, definition)

    def _parse_metars(self, body: bytes, fetched_at: datetime) -> ReportsByStation:
        rows = cache_files.parse_metar_file(body)
        reports = ((row.station_id, RawReport(row.raw_text, row.observation_time)) for row in rows)
        return self._latest_metars.merge_reports(reports, fetched_at)

    def _parse_tafs(self, body: bytes, fetched_at: datetime) -> ReportsByStation:
        rows = cache_files.parse_taf_file(body)
        reports = ((row.station_id, RawReport(row.raw_text, row.issue_time)) for row in rows)
        return self._latest_tafs.merge_reports(reports, fetched_at)


def _parse_aircraft_reports(body: bytes, _: datetime) -> list[AircraftReportRow]:
    # Several collecting centers can relay the same report.
    return list(dict.fromkeys(cache_files.parse_aircraft_report_file(body)))


def _parse_directory(body: bytes, _: datetime) -> StationDirectory:
    return build_directory(cache_files.parse_station_file(body))
