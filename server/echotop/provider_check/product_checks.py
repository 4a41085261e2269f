from datetime import datetime
from functools import partial

from echotop.core.clock import Clock
from echotop.core.errors import NotFoundError
from echotop.products.catalog import TOPICS, ProductDefinition
from echotop.products.fetcher import ProductFetcher
from echotop.provider_check.runner import Checks, CheckWarning, require_items
from echotop.providers.cameras.client import CameraClient
from echotop.providers.clients import ProviderClients
from echotop.providers.weather_radio.client import parse_transmitters

SAMPLE_OFFICE_ID = "EAX"


def list_product_checks(fetcher: ProductFetcher, clock: Clock) -> Checks:
    async def check_product(definition: ProductDefinition) -> None:
        try:
            issued_at = await _fetch_issue_time(fetcher, definition)
        except NotFoundError as error:
            if definition.is_intermittent:
                raise CheckWarning("Not currently issued; it can be out of season") from error
            raise
        if issued_at is None:
            raise CheckWarning("The provider sent no issue time")
        # An obsolete address can keep serving its last image.
        if clock() - issued_at > definition.max_age:
            raise CheckWarning(f"Overdue; last issued at {issued_at:%Y-%m-%d %H:%M %Z}")

    return {
        f"product/{definition.id}": partial(check_product, definition.bind_office(SAMPLE_OFFICE_ID))
        for topic in TOPICS
        for entry in topic.entries
        for definition in entry.list_definitions()
    }


def list_resource_checks(providers: ProviderClients) -> Checks:
    async def check_radio() -> None:
        parse_transmitters(await providers.radio.fetch_list())

    camera_checks: Checks = {
        f"resources/{client.source_id}-cameras": partial(_check_cameras, client)
        for client in providers.cameras
    }
    return {"resources/weather-radio": check_radio, **camera_checks}


async def _fetch_issue_time(
    fetcher: ProductFetcher, definition: ProductDefinition
) -> datetime | None:
    if definition.format == "image":
        return (await fetcher.fetch_image(definition)).modified_at
    content = await fetcher.fetch_content(definition)
    if content.status != "issued":
        raise NotFoundError(f"The provider has no text for {definition.address}")
    return content.issued_at


async def _check_cameras(client: CameraClient) -> None:
    cameras = client.parse_list(await client.fetch_list())
    require_items(cameras, "usable camera")
    await client.fetch_image(max(cameras, key=lambda camera: camera.captured_at))
