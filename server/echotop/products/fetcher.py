from dataclasses import dataclass
from http import HTTPStatus

from echotop.core.clock import Clock
from echotop.core.errors import NotFoundError
from echotop.core.provider_http.response import ProviderStatusError
from echotop.core.settings.products import ProductHost
from echotop.products.catalog import ProductDefinition
from echotop.products.mesoscale import fetch_mesoscale_discussions
from echotop.products.schemas import ProductContent
from echotop.products.space_weather import build_kp_content, build_scales_content
from echotop.products.storms import build_storms
from echotop.products.text.reader import build_reader_text
from echotop.providers.images.download import ImageClient, ProviderImage
from echotop.providers.nhc.client import NhcClient
from echotop.providers.nws.client import NwsClient
from echotop.providers.swpc.client import SwpcClient


@dataclass
class ProductFetcher:
    nws: NwsClient
    nhc: NhcClient
    swpc: SwpcClient
    image_clients: dict[ProductHost | None, ImageClient]
    clock: Clock

    async def fetch_image(self, definition: ProductDefinition) -> ProviderImage:
        """Raise NotFoundError when an intermittent product is not currently issued."""
        try:
            return await self.image_clients[definition.host].fetch_image(definition.address)
        except ProviderStatusError as error:
            # For an image that is issued all year, 404 means that its address has changed.
            if definition.is_intermittent and error.response.status_code == HTTPStatus.NOT_FOUND:
                raise NotFoundError(f"Product {definition.id} is not currently issued") from error
            raise

    async def fetch_content(self, definition: ProductDefinition) -> ProductContent:
        match definition.format:
            case "nws_text":
                return await self._fetch_nws_text(definition.address)
            case "swpc_text":
                text, issued_at = await self.swpc.fetch_text(definition.address)
                return ProductContent(issued_at=issued_at, text=build_reader_text(text, issued_at))
            case "mesoscale":
                return await fetch_mesoscale_discussions(self.nws, self.clock())
            case "scales":
                return build_scales_content(await self.swpc.fetch_scales())
            case "kp_index":
                return build_kp_content(await self.swpc.fetch_kp_rows(), self.clock())
            case "storms":
                return await self._fetch_storms()
            case "image":
                raise ValueError(f"Product {definition.id} is an image; use fetch_image")

    async def _fetch_nws_text(self, address: str) -> ProductContent:
        type_code, location_code = address.split("/")
        latest = await self.nws.fetch_latest_product(type_code, location_code)
        if latest.text is None or not latest.text.strip():
            return ProductContent(status="not_issued")
        text = build_reader_text(latest.text, latest.issued_at)
        return ProductContent(issued_at=latest.issued_at, text=text)

    async def _fetch_storms(self) -> ProductContent:
        storms = build_storms(await self.nhc.fetch_active_storms())
        # An empty list has no timestamp, so it gets the fetch time.
        issued_at = max((storm.updated_at for storm in storms), default=self.clock())
        return ProductContent(issued_at=issued_at, storms=storms)
