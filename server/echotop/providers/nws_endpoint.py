"""What the api.weather.gov clients share."""

import re

from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint

NWS_SOURCE = "National Weather Service"

ZONE_URL_PATTERN = re.compile(r"/zones/([a-z]+/[A-Z]{2}[CZ]\d{3})$", re.ASCII)


def create_nws_endpoint(context: AppContext) -> ProviderEndpoint:
    return ProviderEndpoint(
        name=NWS_SOURCE,
        base_url=context.settings.nws.url,
        headers={"Accept": "application/geo+json"},
    )


def parse_zone_id(zone_url: str | None) -> str | None:
    """Return `<type>/<code>`, because forecast and fire zones reuse the same codes."""
    match = ZONE_URL_PATTERN.search(zone_url or "")
    return match[1] if match else None
