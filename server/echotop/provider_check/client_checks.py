from functools import partial
from typing import Any

from echotop.alerts.list_parser import parse_alert_list
from echotop.aviation import feeds
from echotop.aviation.hazards.advisory_set import AdvisorySet
from echotop.aviation.hazards.feeds import define_advisory_feeds
from echotop.aviation.route.wind_profile import interpolate_hours, select_levels_hpa
from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.core.feeds.polled_feed import FeedDefinition
from echotop.core.settings.ai import AiSettings
from echotop.geo.grid import GridPoint
from echotop.geo.tiles import TileIndex
from echotop.imagery.relay.catalog import LAYERS
from echotop.provider_check.runner import Checks, CheckWarning, require_items
from echotop.providers.clients import ProviderClients

SAMPLE_PLACE_NAME = "Kansas City"
SAMPLE_POINT = GridPoint(39.1, -94.6)
SAMPLE_STATION_ID = "KMCI"
SAMPLE_ALTITUDE_FT = 5500
WORLD_TILE = TileIndex(0, 0, 0)


def list_client_checks(providers: ProviderClients, ai: AiSettings, clock: Clock) -> Checks:
    files = (feeds.METAR_FILE, feeds.TAF_FILE, feeds.AIRCRAFT_REPORT_FILE, feeds.STATION_FILE)
    return {
        "forecast": partial(providers.open_meteo.fetch_forecast, SAMPLE_POINT, None, "localhost"),
        "air-quality": partial(providers.open_meteo.fetch_air_quality, SAMPLE_POINT, "localhost"),
        "geocoding": partial(_check_geocoding, providers),
        "alerts/list": partial(_check_alert_list, providers, clock),
        "alerts/point-and-zone": partial(_check_point_and_zone, providers),
        "alerts/zone-list": partial(_check_zone_list, providers),
        **{f"imagery/{key}": partial(_check_layer, providers, clock, key) for key in LAYERS},
        **{f"aviation/{file.name}": partial(_check_cache_file, providers, file) for file in files},
        **{
            f"aviation/{name}": partial(_check_advisories, feed, clock)
            for name, feed in define_advisory_feeds(providers.aviation_weather).items()
        },
        "aviation/winds-aloft": partial(_check_winds_aloft, providers),
        "aviation/api": partial(_check_aviation_api, providers),
        "ai": partial(_check_ai, providers, ai),
    }


async def _check_geocoding(providers: ProviderClients) -> None:
    places = await providers.open_meteo.search_places(SAMPLE_PLACE_NAME, None, count=1)
    require_items(places, f"result for {SAMPLE_PLACE_NAME}")


async def _check_alert_list(providers: ProviderClients, clock: Clock) -> None:
    parse_alert_list(await providers.nws.fetch_alert_list(), clock())


async def _check_point_and_zone(providers: ProviderClients) -> None:
    point = await providers.nws.fetch_point(SAMPLE_POINT.lat, SAMPLE_POINT.lon)
    if point is None or point.cwa is None or not point.zone_ids:
        raise ProviderError(f"The provider sent no office or no zone for {SAMPLE_POINT.key}")
    await providers.nws.fetch_zone_geometry(point.zone_ids[0])


async def _check_zone_list(providers: ProviderClients) -> None:
    require_items(await providers.nws.fetch_zone_ids(), "zone ID")


async def _check_layer(providers: ProviderClients, clock: Clock, layer_id: str) -> None:
    layer = LAYERS[layer_id]
    client = providers.imagery[layer.source]
    times = await client.fetch_times(layer.provider_layer_name)
    require_items(times, "frame time")
    await client.fetch_tile(layer.provider_layer_name, times[-1], WORLD_TILE)
    if clock() - times[-1] > layer.source.max_frame_age:
        raise ProviderError(f"The newest frame is from {times[-1]:%Y-%m-%d %H:%M %Z}")


async def _check_cache_file(providers: ProviderClients, file: feeds.CacheFile[Any]) -> None:
    file.parse_rows(await providers.aviation_weather.fetch_cache_file(file.name))


async def _check_advisories(feed: FeedDefinition[AdvisorySet], clock: Clock) -> None:
    if invalid_count := feed.parse_body(await feed.fetch_body(), clock()).invalid_count:
        raise CheckWarning(f"{invalid_count} records are invalid")


async def _check_winds_aloft(providers: ProviderClients) -> None:
    points, levels_hpa = [SAMPLE_POINT, GridPoint(39, -90)], select_levels_hpa(SAMPLE_ALTITUDE_FT)
    payloads = await providers.open_meteo.fetch_winds_aloft(points, levels_hpa, "localhost")
    hours = interpolate_hours(payloads[SAMPLE_POINT], SAMPLE_ALTITUDE_FT)
    require_items([hour for hour in hours if hour.freezing_level_ft is not None], "wind aloft")


async def _check_aviation_api(providers: ProviderClients) -> None:
    reports = await providers.aviation_weather.fetch_metar_history(SAMPLE_STATION_ID, hours=6)
    require_items(reports, f"METAR history for {SAMPLE_STATION_ID}")
    if await providers.aviation_weather.fetch_airport(SAMPLE_STATION_ID) is None:
        raise ProviderError(f"The provider sent no airport data for {SAMPLE_STATION_ID}")


async def _check_ai(providers: ProviderClients, settings: AiSettings) -> None:
    if not settings.is_configured:
        raise CheckWarning("Not called; AI_BASE_URL, AI_API_KEY or AI_MODEL is unset")
    await providers.chat.fetch_completion("Answer in one sentence.", "What is fog?")
