from datetime import timedelta

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.cache.image_cache import CachedImage, ImageCache
from echotop.cache.point_cache import PointCache
from echotop.context import AppContext
from echotop.errors import InvalidInputError, NotFoundError
from echotop.grid import GridPoint
from echotop.products.builder import build_catalog, build_image_content, build_product
from echotop.products.catalog import ProductDefinition
from echotop.products.fetcher import ProductFetcher
from echotop.products.schemas import Product, ProductContent

PRODUCT_TTL = timedelta(minutes=5)


class ProductService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._fetcher = ProductFetcher(context)
        self._images = ImageCache(context, PRODUCT_TTL)
        self._points = PointCache(context)

    def get_catalog(self) -> CacheEntry:
        now = self._clock()
        return self._cache.get_or_build(
            "product-catalog", lambda: create_cache_entry(build_catalog(now), now + PRODUCT_TTL)
        )

    async def get_product(
        self, definition: ProductDefinition, point: GridPoint | None
    ) -> CacheEntry:
        if definition.is_local:
            office_id = await self._find_office_id(definition, point)
            if office_id is None:
                content = ProductContent(status="not_offered")
                return _create_entry(build_product(definition, content, self._clock()))
            definition = definition.bind_office(office_id)
        # The key names the office instead of the grid point, so its whole area shares one entry.
        key = f"product:v1:{definition.id}:{definition.address}"
        return await self._cache.get_or_load(key, lambda: self._load_product(definition))

    async def get_image(self, definition: ProductDefinition) -> CachedImage:
        if definition.format != "image":
            raise NotFoundError(f"Product {definition.id} has no image", parameter="productId")
        key = f"product-image:v1:{definition.id}"
        return await self._images.get_or_load(key, lambda: self._fetcher.fetch_image(definition))

    async def _find_office_id(
        self, definition: ProductDefinition, point: GridPoint | None
    ) -> str | None:
        if point is None:
            raise InvalidInputError(f"grid is required for {definition.id}", parameter="grid")
        nws_point = await self._points.get_point(point)
        return nws_point.cwa if nws_point else None

    async def _load_product(self, definition: ProductDefinition) -> CacheEntry:
        if definition.format == "image":
            return _create_entry(await self._load_image_product(definition))
        content = await self._fetcher.fetch_content(definition)
        return _create_entry(build_product(definition, content, self._clock()))

    async def _load_image_product(self, definition: ProductDefinition) -> Product:
        try:
            cached = await self.get_image(definition)
        except NotFoundError:
            return build_product(definition, ProductContent(status="not_issued"), self._clock())
        return build_product(definition, build_image_content(definition, cached), cached.fetched_at)


def _create_entry(product: Product) -> CacheEntry:
    return create_cache_entry(product, product.fetched_at + PRODUCT_TTL)
