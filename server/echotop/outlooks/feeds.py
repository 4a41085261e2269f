"""The files of a source are polled as one bundle, so that a poll holds one database connection."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from pydantic import ConfigDict, TypeAdapter

from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed
from echotop.core.feeds.shrink_guard import add_shrink_guard
from echotop.outlooks.cyclones import parse_cyclones
from echotop.outlooks.risk_files import FileSlot, RiskFile, parse_rainfall_file, parse_severe_file
from echotop.outlooks.schemas import Cyclone, OutlookHazard
from echotop.outlooks.storm_reports import parse_storm_reports
from echotop.providers.outlooks.client import MapServiceClient, SpcClient, StormReportClient

logger = logging.getLogger(__name__)

FileFetcher = Callable[[str], Awaitable[bytes]]

POLL_INTERVAL = timedelta(minutes=5)
REPORT_POLL_INTERVAL = timedelta(minutes=2)
# Points, cones and coastal alerts.
CYCLONE_LAYER_IDS = ("5", "7", "8")
BUNDLE_ADAPTER = TypeAdapter(
    dict[str, bytes], config=ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")
)


@dataclass(frozen=True)
class RiskSource:
    name: str
    # By the name that the client fetches.
    slots: dict[str, FileSlot]
    parse_file: Callable[[bytes, FileSlot], RiskFile]

    @property
    def day_count(self) -> int:
        return max(slot.day_number for slot in self.slots.values())

    def parse_bundle(self, bundle: bytes, _fetched_at: datetime) -> list[RiskFile]:
        files, bodies = [], BUNDLE_ADAPTER.validate_json(bundle)
        for file_name, slot in self.slots.items():
            try:
                files.append(self.parse_file(bodies.get(file_name, b""), slot))
            except ProviderError as error:
                logger.warning("%s file %s is unavailable: %s", self.name, file_name, error)
        if not files:
            raise ProviderError(f"{self.name} sent no readable outlook")
        return files


SEVERE_SLOTS = {
    **{f"day{day}otlk_cat": FileSlot(day, "category") for day in (1, 2, 3)},
    **{f"day{day}otlk_wind": FileSlot(day, "wind") for day in (1, 2)},
    **{f"day{day}otlk_hail": FileSlot(day, "hail") for day in (1, 2)},
    **{f"day{day}otlk_torn": FileSlot(day, "tornado") for day in (1, 2)},
    "day3otlk_prob": FileSlot(3, "anySevere"),
}
RAINFALL_SLOTS = {str(index): FileSlot(index + 1, "category") for index in range(5)}
RISK_SOURCES: dict[OutlookHazard, RiskSource] = {
    "severe": RiskSource("Storm Prediction Center", SEVERE_SLOTS, parse_severe_file),
    "rainfall": RiskSource("Weather Prediction Center", RAINFALL_SLOTS, parse_rainfall_file),
}


async def fetch_bundle(fetch_file: FileFetcher, file_names: Iterable[str]) -> bytes:
    """Omit each file whose request fails."""
    bodies: dict[str, bytes] = {}

    async def add_body(file_name: str) -> None:
        try:
            bodies[file_name] = await fetch_file(file_name)
        except ProviderError as error:
            logger.warning("Cannot fetch outlook file %s: %s", file_name, error)

    await asyncio.gather(*map(add_body, file_names))
    return BUNDLE_ADAPTER.dump_json(bodies)


def parse_cyclone_bundle(bundle: bytes, _fetched_at: datetime) -> list[Cyclone]:
    bodies = BUNDLE_ADAPTER.validate_json(bundle)
    return parse_cyclones(*(bodies.get(layer_id, b"") for layer_id in CYCLONE_LAYER_IDS))


def _create_risk_feed(
    environment: FeedEnvironment, hazard: OutlookHazard, fetch_file: FileFetcher
) -> PolledFeed[list[RiskFile]]:
    source = RISK_SOURCES[hazard]
    fetch_body = partial(fetch_bundle, fetch_file, source.slots)
    definition = FeedDefinition(
        f"{hazard}-outlooks", POLL_INTERVAL, fetch_body, source.parse_bundle
    )
    return PolledFeed(environment, definition)


class OutlookFeeds:
    def __init__(
        self,
        environment: FeedEnvironment,
        spc: SpcClient,
        map_services: MapServiceClient,
        reports: StormReportClient,
    ) -> None:
        self.risks: dict[OutlookHazard, PolledFeed[list[RiskFile]]] = {
            "severe": _create_risk_feed(environment, "severe", spc.fetch_outlook),
            "rainfall": _create_risk_feed(
                environment, "rainfall", map_services.fetch_rainfall_layer
            ),
        }
        fetch_cyclones = partial(fetch_bundle, map_services.fetch_cyclone_layer, CYCLONE_LAYER_IDS)
        self.cyclones = PolledFeed(
            environment,
            FeedDefinition("cyclones", POLL_INTERVAL, fetch_cyclones, parse_cyclone_bundle),
        )
        report_definition = FeedDefinition(
            "storm-reports",
            REPORT_POLL_INTERVAL,
            reports.fetch_reports,
            lambda body, _: parse_storm_reports(body),
        )
        self.storm_reports = PolledFeed(environment, add_shrink_guard(report_definition, len))
