from typing import Annotated, Literal

from fastapi import APIRouter, Query, Response

from echotop.core.dependencies import ClockDep, OtherQuotaDep, allow_caching
from echotop.geo.grid import parse_grid_point
from echotop.products.builder import build_catalog
from echotop.products.catalog import get_definition
from echotop.products.dependencies import OptionalGridQuery, ProductIdPath, ProductServiceDep
from echotop.products.schemas import Product, ProductCatalog
from echotop.providers.images.cache import IMAGE_RESPONSES

IMMUTABLE_CACHE_CONTROL = "public, max-age=604800, immutable"

router = APIRouter(prefix="/products", tags=["products"])


@router.get("", dependencies=[allow_caching(seconds=300)])
async def list_products(clock: ClockDep) -> ProductCatalog:
    """Return the topics and their products, without calling a provider."""
    return build_catalog(clock())


@router.get("/{productId}", dependencies=[allow_caching(seconds=60)])
async def get_product(
    service: ProductServiceDep,
    quota: OtherQuotaDep,
    product_id: ProductIdPath,
    grid: OptionalGridQuery = None,
) -> Product:
    """Return the latest issuance of a product."""
    point = None if grid is None else parse_grid_point(grid)
    return await service.get_product(get_definition(product_id), point, quota)


@router.get("/{productId}/image", response_class=Response, responses=IMAGE_RESPONSES)
async def get_product_image(
    service: ProductServiceDep,
    quota: OtherQuotaDep,
    product_id: ProductIdPath,
    version: Annotated[str | None, Query(max_length=64)] = None,
    size: Literal["full", "thumbnail"] = "full",
) -> Response:
    """Return a product's latest image, which is immutable if `version` names it."""
    cached = await service.get_image(get_definition(product_id), quota)
    return cached.create_response(
        is_thumbnail=size == "thumbnail",
        cache_control=IMMUTABLE_CACHE_CONTROL if version == cached.version else "no-store",
    )
