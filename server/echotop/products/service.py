from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import InvalidInputError, NotFoundError
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.geo.grid import GridPoint
from echotop.products.builder import build_image_content, build_product
from echotop.products.catalog import ProductDefinition
from echotop.products.fetcher import ProductFetcher
from echotop.products.schemas import Product, ProductContent
from echotop.providers.images.cache import CachedImage, create_cached_image
from echotop.providers.nws.point_cache import PointCache

PRODUCT_TTL = timedelta(minutes=5)


@dataclass
class ProductService:
    cache: ProviderCache
    fetcher: ProductFetcher
    points: PointCache
    clock: Clock

    async def get_product(
        self, definition: ProductDefinition, point: GridPoint | None, quota: ClientQuota
    ) -> Product:
        if definition.is_local:
            if point is None:
                raise InvalidInputError(f"grid is required for {definition.id}", parameter="grid")
            nws_point = await self.points.get_point(point, quota)
            if nws_point is None or nws_point.cwa is None:
                return build_product(definition, ProductContent(status="not_offered"), self.clock())
            definition = definition.bind_office(nws_point.cwa)

        async def load_product() -> tuple[Product, datetime]:
            product = await self._fetch_product(definition)
            return product, product.fetched_at + PRODUCT_TTL

        # `address` contains the office ID, so all grid points of an office share one entry.
        key = f"product:v1:{definition.id}:{definition.address}"
        return await self.cache.get_or_load(key, Product, load_product, quota)

    async def get_image(
        self, definition: ProductDefinition, quota: ClientQuota | None
    ) -> CachedImage:
        if definition.format != "image":
            raise NotFoundError(f"Product {definition.id} has no image", parameter="productId")

        async def load_image() -> tuple[CachedImage, datetime]:
            image = await self.fetcher.fetch_image(definition)
            return create_cached_image(image, self.clock()), self.clock() + PRODUCT_TTL

        key = f"product-image:v1:{definition.id}"
        return await self.cache.get_or_load(key, CachedImage, load_image, quota)

    async def _fetch_product(self, definition: ProductDefinition) -> Product:
        if definition.format != "image":
            content = await self.fetcher.fetch_content(definition)
            return build_product(definition, content, self.clock())
        try:
            # `get_product` has already consumed the token for this call.
            cached = await self.get_image(definition, quota=None)
        except NotFoundError:
            return build_product(definition, ProductContent(status="not_issued"), self.clock())
        return build_product(definition, build_image_content(definition, cached), cached.fetched_at)
