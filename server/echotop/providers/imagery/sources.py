from dataclasses import dataclass
from datetime import timedelta

from echotop.core.clock import Clock
from echotop.core.provider_http.client import HttpClientFactory, Provider, ProviderHttpClient
from echotop.core.settings.imagery import ImagerySettings
from echotop.providers.imagery.client import ImageryClient
from echotop.providers.imagery.gibs import GibsClient
from echotop.providers.imagery.iem import IEM_HOSTS, IemClient
from echotop.providers.imagery.wms import WmsClient


@dataclass(frozen=True)
class Source:
    id: str
    name: str
    attribution: str
    # Below the provider's retention: WMS returns a transparent tile for an expired time.
    max_frame_age: timedelta


NCEP = Source("ncep", "NOAA MRMS", "NOAA National Weather Service", timedelta(minutes=110))
IEM = Source(
    "iem", "Iowa Mesonet", "Iowa Environmental Mesonet, Iowa State University", timedelta(hours=2)
)
NOWCOAST = Source(
    "nowcoast",
    "NOAA nowCOAST",
    "NOAA nowCOAST; lightning derived from Vaisala data",
    timedelta(hours=6),
)
GIBS = Source(
    "gibs",
    "NASA GIBS",
    "NASA Global Imagery Browse Services (GIBS), part of NASA ESDIS",
    timedelta(hours=6),
)


def create_imagery_clients(
    create_http: HttpClientFactory, settings: ImagerySettings, clock: Clock
) -> dict[Source, ImageryClient]:
    def create_source_http(source: Source, *hosts: str) -> ProviderHttpClient:
        limit = settings.max_concurrency
        return create_http(Provider(source.name, max_concurrency=limit, redirect_hosts=hosts))

    return {
        NCEP: WmsClient(create_source_http(NCEP), settings.ncep_url, "ows"),
        NOWCOAST: WmsClient(create_source_http(NOWCOAST), settings.nowcoast_url, "wms"),
        IEM: IemClient(create_source_http(IEM, *IEM_HOSTS), settings.iem_url, clock),
        GIBS: GibsClient(create_source_http(GIBS), settings.gibs_url, clock),
    }
