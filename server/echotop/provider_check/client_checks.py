"""Checks of the forecast, geocoding, alert, imagery, aviation and AI clients."""

from collections.abc import Callable, Iterable
from functools import partial

from echotop.context import AppContext
from echotop.errors import ProviderError
from echotop.grid import GridPoint
from echotop.imagery.catalog import LAYERS
from echotop.imagery.layer import Layer
from echotop.imagery.sources import create_clients
from echotop.provider_check.runner import Checks, CheckWarning, require_items
from echotop.providers.aviation_weather import cache_files
from echotop.providers.aviation_weather.api_client import AviationWeatherApiClient
from echotop.providers.aviation_weather.endpoint import create_http_client
from echotop.providers.chat_completions import ChatCompletionsClient
from echotop.providers.nws_alerts import NwsAlertsClient
from echotop.providers.nws_points import NwsPointsClient
from echotop.providers.nws_zones import NwsZonesClient
from echotop.providers.open_meteo_forecast import OpenMeteoForecastClient
from echotop.providers.open_meteo_geocoding import OpenMeteoGeocodingClient
from echotop.tiles import TileIndex

SAMPLE_PLACE_NAME = "Kansas City"
SAMPLE_POINT = GridPoint(39.1, -94.6)
SAMPLE_STATION_ID = "KMCI"
WORLD_TILE = TileIndex(0, 0, 0)

AVIATION_FILE_PARSERS: dict[str, Callable[[bytes], Iterable[object]]] = {
    "metars.cache.csv.gz": cache_files.parse_metar_file,
    "tafs.cache.xml.gz": cache_files.parse_taf_file,
    "aircraftreports.cache.csv.gz": cache_files.parse_aircraft_report_file,
    "stations.cache.json.gz": cache_files.parse_station_file,
}


def list_client_checks(context: AppContext) -> Checks:
    return {
        "forecast": partial(OpenMeteoForecastClient(context).fetch_forecast, SAMPLE_POINT, None),
        "geocoding": partial(_check_geocoding, context),
        "alerts/list": partial(_check_alert_list, context),
        "alerts/point-and-zone": partial(_check_point_and_zone, context),
        **_list_imagery_checks(context),
        **{
            f"aviation/{file_name}": partial(_check_aviation_file, context, file_name)
            for file_name in AVIATION_FILE_PARSERS
        },
        "aviation/api": partial(_check_aviation_api, context),
        "ai": partial(_check_ai, context),
    }


async def _check_geocoding(context: AppContext) -> None:
    places = await OpenMeteoGeocodingClient(context).search_places(SAMPLE_PLACE_NAME, None)
    require_items(places, f"result for {SAMPLE_PLACE_NAME}")


async def _check_alert_list(context: AppContext) -> None:
    client = NwsAlertsClient(context)
    client.parse_list_body(await client.fetch_list_body(), context.clock())


async def _check_point_and_zone(context: AppContext) -> None:
    point = await NwsPointsClient(context).fetch_point(SAMPLE_POINT.lat, SAMPLE_POINT.lon)
    if point is None or point.cwa is None or not point.zone_ids:
        raise ProviderError(f"The provider sent no office or no zone for {SAMPLE_POINT.key}")
    await NwsZonesClient(context).fetch_zone_area(point.zone_ids[0])


def _list_imagery_checks(context: AppContext) -> Checks:
    clients = create_clients(context)

    async def check_layer(layer: Layer) -> None:
        client = clients[layer.source]
        times = await client.fetch_times(layer.provider_layer_name)
        require_items(times, "frame time")
        await client.fetch_tile(layer.provider_layer_name, times[-1], WORLD_TILE)
        if context.clock() - times[-1] > layer.source.max_frame_age:
            raise ProviderError(f"The newest frame is from {times[-1]:%Y-%m-%d %H:%M %Z}")

    return {f"imagery/{layer.id}": partial(check_layer, layer) for layer in LAYERS.values()}


async def _check_aviation_file(context: AppContext, file_name: str) -> None:
    response = await create_http_client(context).fetch_response(f"/data/cache/{file_name}")
    require_items(list(AVIATION_FILE_PARSERS[file_name](response.body)), "valid row")


async def _check_aviation_api(context: AppContext) -> None:
    client = AviationWeatherApiClient(context)
    reports = await client.fetch_metar_history(SAMPLE_STATION_ID, hours=6)
    require_items(reports, f"METAR history for {SAMPLE_STATION_ID}")
    if await client.fetch_airport(SAMPLE_STATION_ID) is None:
        raise ProviderError(f"The provider sent no airport data for {SAMPLE_STATION_ID}")


async def _check_ai(context: AppContext) -> None:
    if not context.settings.ai.is_configured:
        raise CheckWarning("Not called; AI_BASE_URL, AI_API_KEY or AI_MODEL is unset")
    await ChatCompletionsClient(context).fetch_completion("Answer in one sentence.", "What is fog?")
