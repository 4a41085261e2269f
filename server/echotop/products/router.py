from typing import Annotated, Literal

from fastapi import APIRouter, Path, Query, Request, Response

from echotop.cache.image_cache import IMAGE_RESPONSES
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.grid import parse_grid_point
from echotop.products.catalog import get_definition
from echotop.products.schemas import Product, ProductCatalog
from echotop.products.service import ProductService

IMMUTABLE_CACHE_CONTROL = "public, max-age=604800, immutable"

ProductIdPath = Annotated[str, Path(alias="productId")]
OptionalGridQuery = Annotated[
    str | None, Query(max_length=64, description="`lat,lon`. Required for a local product.")
]


def create_products_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["products"])
    service = ProductService(context)

    @router.get("/products", response_model=ProductCatalog)
    async def list_products(request: Request) -> Response:
        """Return the topics and their products, without calling a provider."""
        return create_cached_response(request, service.get_catalog(), context.clock())

    @router.get("/products/{productId}", response_model=Product)
    async def get_product(
        request: Request, product_id: ProductIdPath, grid: OptionalGridQuery = None
    ) -> Response:
        """Return the latest issuance of a product."""
        definition = get_definition(product_id)
        point = None if grid is None else parse_grid_point(grid)
        entry = await service.get_product(definition, point)
        return create_cached_response(request, entry, context.clock())

    @router.get("/products/{productId}/image", response_class=Response, responses=IMAGE_RESPONSES)
    async def get_product_image(
        product_id: ProductIdPath,
        version: Annotated[str | None, Query(max_length=64)] = None,
        size: Literal["full", "thumbnail"] = "full",
    ) -> Response:
        """Return a product's latest image, which is immutable if `version` names it."""
        cached = await service.get_image(get_definition(product_id))
        return cached.create_response(
            is_thumbnail=size == "thumbnail",
            cache_control=IMMUTABLE_CACHE_CONTROL if version == cached.version else "no-store",
        )

    return router
