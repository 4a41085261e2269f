from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import httpx

from echotop.ai.report_service import AiReportService
from echotop.ai.service import AiService
from echotop.air_quality.service import AirQualityService
from echotop.alerts.catalog import AlertCatalog
from echotop.alerts.cell_zones import CellZoneLookup
from echotop.alerts.service import AlertsService
from echotop.alerts.zone_prefetcher import ZonePrefetcher
from echotop.aviation.aircraft_report_service import AircraftReportService
from echotop.aviation.feeds import AviationFeeds
from echotop.aviation.hazards.service import HazardService
from echotop.aviation.history_service import HistoryService
from echotop.aviation.lookup_service import LookupService
from echotop.aviation.map_service import MapService
from echotop.aviation.route.service import RouteService
from echotop.aviation.route.wind_service import WindService
from echotop.aviation.runway_service import RunwayService
from echotop.aviation.search_service import SearchService
from echotop.aviation.text_decoder import TextDecoder
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.feeds.polled_feed import FeedEnvironment
from echotop.core.limits.call_budget import CallBudget
from echotop.core.limits.miss_limiter import MissLimiter
from echotop.core.provider_http.client import create_connection_pool
from echotop.core.request_queue import RequestQueue
from echotop.core.settings import Settings
from echotop.forecast.service import ForecastService
from echotop.imagery.layer import LayerRegistry
from echotop.imagery.readiness_service import ReadinessService
from echotop.imagery.relay.layers import RelayedLayerCatalog
from echotop.imagery.tile_service import TileService
from echotop.nowcast.layer import PrecipitationLayerCatalog
from echotop.nowcast.service import NowcastService
from echotop.nowcast.store import AnalysisStore
from echotop.observations.service import ObservationService
from echotop.outlooks.feeds import OutlookFeeds
from echotop.outlooks.service import OutlookService
from echotop.places.service import PlacesService
from echotop.products.fetcher import ProductFetcher
from echotop.products.service import ProductService
from echotop.providers.clients import ProviderClients
from echotop.providers.nexrad.decoder import Level3Decoder
from echotop.providers.nws.point_cache import PointCache
from echotop.radar.file_index import FileIndex
from echotop.radar.layers import SiteLayerCatalog
from echotop.radar.site_service import SiteService
from echotop.radar.storm_service import StormService
from echotop.radar.sweep_store import SweepStore
from echotop.resources.feeds import ResourceFeeds
from echotop.resources.service import ResourceService


class Services:
    """The singletons of a process. Routes receive attributes through `provide_service`."""

    def __init__(
        self, settings: Settings, clock: Clock, database: Database, providers: ProviderClients
    ) -> None:
        timeout_seconds = settings.provider_timeout_seconds
        cache = ProviderCache(database, clock, settings.memory_cache_max_bytes, timeout_seconds)
        feed_environment = FeedEnvironment(database, clock, timeout_seconds)
        points = PointCache(cache, providers.nws, clock)

        self.clock = clock
        self.database = database
        self.providers = providers
        self.cache = cache
        self.miss_limiter = MissLimiter(settings.miss_limits, clock)
        self.request_queue = RequestQueue()

        self.forecast = ForecastService(cache, providers.open_meteo, clock)
        self.air_quality = AirQualityService(cache, providers.open_meteo, clock)
        self.places = PlacesService(cache, providers.open_meteo, clock)

        self.alert_catalog = AlertCatalog(feed_environment, providers.nws)
        zone_lookup = CellZoneLookup(cache, providers.nws, clock)
        self.alerts = AlertsService(self.alert_catalog, zone_lookup, clock)
        self.zone_prefetcher = ZonePrefetcher(feed_environment, providers.nws)

        nexrad, decoder = providers.nexrad, Level3Decoder()
        nexrad_index = FileIndex(cache, nexrad, clock)
        sweeps = SweepStore(nexrad, decoder, clock, settings.nexrad.sweep_cache_max_bytes)
        self.level3_decoder = decoder
        self.site_layers = SiteLayerCatalog(nexrad_index, sweeps)
        self.radar_sites = SiteService(cache, providers.nws, clock)
        self.storm_cells = StormService(cache, nexrad_index, nexrad, decoder, clock)

        self.analyses = AnalysisStore(database, clock)
        self.nowcast = NowcastService(self.analyses, clock)
        self.layers = LayerRegistry(
            [
                PrecipitationLayerCatalog(self.analyses, self.request_queue),
                RelayedLayerCatalog(cache, providers.imagery, clock),
                self.site_layers,
            ]
        )
        self.tiles = TileService(clock, settings.imagery.tile_cache_max_bytes)
        self.readiness = ReadinessService(self.tiles, clock, settings.imagery.max_concurrency)

        self.text_decoder = TextDecoder()
        self.aviation_feeds = AviationFeeds(feed_environment, providers.aviation_weather)
        self.metar_history = HistoryService(cache, providers.aviation_weather, clock)
        self.station_lookup = LookupService(
            self.aviation_feeds, self.metar_history, self.request_queue
        )
        self.station_search = SearchService(self.aviation_feeds)
        self.station_map = MapService(self.aviation_feeds, self.request_queue)
        self.aircraft_reports = AircraftReportService(self.aviation_feeds, self.request_queue)
        self.runways = RunwayService(cache, providers.aviation_weather, clock)
        self.aviation_hazards = HazardService(feed_environment, providers.aviation_weather)
        winds = WindService(cache, providers.open_meteo, clock)
        self.route_weather = RouteService(
            self.aviation_feeds,
            self.aviation_hazards,
            self.runways,
            winds,
            self.request_queue,
            clock,
        )
        self.observations = ObservationService(
            cache, providers.aviation_weather, clock, self.request_queue
        )

        self.outlook_feeds = OutlookFeeds(
            feed_environment, providers.spc, providers.map_services, providers.storm_reports
        )
        self.outlooks = OutlookService(self.outlook_feeds, clock)

        self.product_fetcher = ProductFetcher(
            providers.nws, providers.nhc, providers.swpc, providers.product_images, clock
        )
        self.products = ProductService(cache, self.product_fetcher, points, clock)

        self.resource_feeds = ResourceFeeds(feed_environment, providers.radio, providers.cameras)
        self.resources = ResourceService(
            cache, self.resource_feeds, points, clock, settings.resources
        )

        self.ai = AiService(database, providers.chat, clock, settings.ai)
        self.ai_reports = AiReportService(database, clock, settings.ai)


@asynccontextmanager
async def open_services(
    settings: Settings,
    provider_transport: httpx.AsyncBaseTransport | None,
    clock: Clock,
    database: Database | None = None,
) -> AsyncIterator[Services]:
    """A given `database` is not closed on exit."""
    async with AsyncExitStack() as stack:
        if database is None:
            database = Database(settings.database_url, settings.database_timeout_seconds)
            stack.push_async_callback(database.aclose)
        pool = await stack.enter_async_context(create_connection_pool(settings, provider_transport))
        providers = ProviderClients(settings, pool, CallBudget(database, clock), clock)
        services = Services(settings, clock, database, providers)
        stack.callback(services.level3_decoder.close)
        stack.callback(services.text_decoder.close)
        yield services
