"""Makes the one provider call that a product definition describes, without a cache."""

from datetime import timedelta
from http import HTTPStatus
from typing import get_args

from echotop.config.products import ProductHost
from echotop.context import AppContext
from echotop.errors import NotFoundError
from echotop.products.catalog import ProductDefinition
from echotop.products.schemas import ProductContent
from echotop.products.storms import build_storms
from echotop.products.text.parser import parse_product_text
from echotop.providers.http import ProviderStatusError
from echotop.providers.images import ImageClient, ProviderImage
from echotop.providers.nhc import NhcClient
from echotop.providers.nws_products import NwsProductsClient
from echotop.providers.swpc import SwpcClient

KP_INTERVAL = timedelta(hours=3)
KP_HISTORY = timedelta(days=3)


class ProductFetcher:
    def __init__(self, context: AppContext) -> None:
        self._clock = context.clock
        self._nws = NwsProductsClient(context)
        self._nhc = NhcClient(context)
        self._swpc = SwpcClient(context)
        self._image_clients = {
            host: ImageClient(context, host.upper(), context.settings.products.get_base_url(host))
            for host in get_args(ProductHost)
        }

    async def fetch_image(self, definition: ProductDefinition) -> ProviderImage:
        """Raise NotFoundError when an intermittent product is not currently issued."""
        try:
            return await self._image_clients[definition.host].fetch_image(definition.address)
        except ProviderStatusError as error:
            # For an image that is issued all year, 404 means that its address has changed.
            if definition.is_intermittent and error.provider_status_code == HTTPStatus.NOT_FOUND:
                raise NotFoundError(f"Product {definition.id} is not currently issued") from error
            raise

    async def fetch_content(self, definition: ProductDefinition) -> ProductContent:
        match definition.format:
            case "nws_text":
                return await self._fetch_nws_text(definition.address)
            case "swpc_text":
                text, issued_at = await self._swpc.fetch_text(definition.address)
                return ProductContent(issued_at=issued_at, text=parse_product_text(text))
            case "scales":
                scales, issued_at = await self._swpc.fetch_scales()
                return ProductContent(issued_at=issued_at, scales=scales)
            case "kp_index":
                return await self._fetch_kp_index()
            case "storms":
                return await self._fetch_storms()
            case "image":
                raise ValueError(f"Product {definition.id} is an image; use fetch_image")

    async def _fetch_nws_text(self, address: str) -> ProductContent:
        type_code, location_code = address.split("/")
        latest = await self._nws.fetch_latest(type_code, location_code)
        if latest.text is None or not latest.text.strip():
            return ProductContent(status="not_issued")
        return ProductContent(issued_at=latest.issued_at, text=parse_product_text(latest.text))

    async def _fetch_kp_index(self) -> ProductContent:
        readings = await self._swpc.fetch_kp_readings()
        latest_time = readings[-1].time
        return ProductContent(
            issued_at=min(latest_time + KP_INTERVAL, self._clock()),
            kp_index=[reading for reading in readings if latest_time - reading.time < KP_HISTORY],
        )

    async def _fetch_storms(self) -> ProductContent:
        storms = build_storms(await self._nhc.fetch_active_storms())
        # An empty list has no time of its own; it describes the moment of the request.
        issued_at = max((storm.updated_at for storm in storms), default=self._clock())
        return ProductContent(issued_at=issued_at, storms=storms)
