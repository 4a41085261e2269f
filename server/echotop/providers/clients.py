"""One client per provider, so that all features share its concurrency limit and its pause."""

from functools import partial
from typing import get_args

import httpx

from echotop.core.clock import Clock
from echotop.core.limits.call_budget import CallBudget
from echotop.core.provider_http.client import Provider, ProviderHttpClient
from echotop.core.settings import Settings
from echotop.core.settings.products import ProductHost
from echotop.providers.aviation_weather.client import AviationWeatherClient
from echotop.providers.cameras.client import create_camera_clients
from echotop.providers.chat.client import ChatCompletionsClient
from echotop.providers.imagery.sources import create_imagery_clients
from echotop.providers.images.download import ImageClient
from echotop.providers.mrms.client import MrmsClient
from echotop.providers.nexrad.client import NexradClient
from echotop.providers.nhc.client import NhcClient
from echotop.providers.nws.client import NwsClient
from echotop.providers.open_meteo.client import OpenMeteoClient
from echotop.providers.outlooks.client import MapServiceClient, SpcClient, StormReportClient
from echotop.providers.swpc.client import SwpcClient
from echotop.providers.weather_radio.client import WeatherRadioClient


class ProviderClients:
    def __init__(
        self, settings: Settings, pool: httpx.AsyncClient, budget: CallBudget, clock: Clock
    ) -> None:
        timeout = settings.provider_timeout_seconds
        create_http = partial(ProviderHttpClient, pool=pool, clock=clock, timeout_seconds=timeout)
        self.budget = budget
        self.open_meteo = OpenMeteoClient(create_http, settings.open_meteo, budget)
        self.nws = NwsClient(create_http, settings.nws.url)
        self.aviation_weather = AviationWeatherClient(
            create_http, settings.aviation_weather, budget, clock
        )
        self.nhc = NhcClient(create_http, settings.products.nhc_url)
        self.spc = SpcClient(create_http, settings.products.spc_url)
        self.map_services = MapServiceClient(create_http, settings.products.map_services_url)
        self.storm_reports = StormReportClient(create_http, settings.imagery.iem_url)
        self.swpc = SwpcClient(create_http, settings.products.swpc_url)
        self.imagery = create_imagery_clients(create_http, settings.imagery, clock)
        self.mrms = MrmsClient(create_http, settings.imagery.mrms_url)
        self.nexrad = NexradClient(create_http, settings.nexrad.url)
        self.radio = WeatherRadioClient(create_http, settings.resources.radio_url)
        self.cameras = create_camera_clients(create_http, settings.resources)
        self.chat = ChatCompletionsClient(create_http, settings.ai)

        shared_http = {
            "awc": self.aviation_weather.http,
            "nhc": self.nhc.http,
            "spc": self.spc.http,
            "swpc": self.swpc.http,
        }
        self.product_images: dict[ProductHost | None, ImageClient] = {
            host: ImageClient(
                shared_http.get(host) or create_http(Provider(host.upper())),
                settings.products.get_base_url(host),
            )
            for host in get_args(ProductHost)
        }
