from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient

AVIATION_SOURCE = "NOAA Aviation Weather Center"


def create_http_client(context: AppContext) -> ProviderHttpClient:
    endpoint = ProviderEndpoint(AVIATION_SOURCE, context.settings.aviation_weather.url)
    return ProviderHttpClient(context, endpoint)
