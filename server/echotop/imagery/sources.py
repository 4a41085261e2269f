from dataclasses import dataclass
from datetime import timedelta

from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint
from echotop.providers.imagery.client import ImageryClient
from echotop.providers.imagery.gibs import GibsClient
from echotop.providers.imagery.iem import IemClient
from echotop.providers.imagery.wms import WmsClient


@dataclass(frozen=True)
class Source:
    id: str
    name: str
    attribution: str
    # Below the provider's retention: a WMS draws an expired frame exactly like dry weather.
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


def create_clients(context: AppContext) -> dict[Source, ImageryClient]:
    settings = context.settings.imagery

    def build_endpoint(source: Source, base_url: str) -> ProviderEndpoint:
        return ProviderEndpoint(source.name, base_url, max_concurrency=settings.max_concurrency)

    return {
        NCEP: WmsClient(context, build_endpoint(NCEP, settings.ncep_url), "ows"),
        NOWCOAST: WmsClient(context, build_endpoint(NOWCOAST, settings.nowcoast_url), "wms"),
        IEM: IemClient(context, build_endpoint(IEM, settings.iem_url)),
        GIBS: GibsClient(context, build_endpoint(GIBS, settings.gibs_url)),
    }
