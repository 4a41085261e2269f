from datetime import datetime

from echotop.products.catalog import TOPICS, CatalogEntry, ProductDefinition, ProductFormat
from echotop.products.schemas import (
    Product,
    ProductCatalog,
    ProductContent,
    ProductImage,
    ProductKind,
    ProductSeriesItem,
    ProductSummary,
    ProductTopic,
)
from echotop.providers.images.cache import CachedImage


def build_catalog(now: datetime) -> ProductCatalog:
    topics = [
        ProductTopic(
            id=topic.id,
            title=topic.title,
            description=topic.description,
            map_layer=topic.map_layer,
            products=[build_summary(entry) for entry in topic.entries],
        )
        for topic in TOPICS
    ]
    return ProductCatalog(source="NOAA", fetched_at=now, topics=topics)


def build_summary(entry: CatalogEntry) -> ProductSummary:
    definitions = entry.list_definitions()
    series = [ProductSeriesItem(id=item.id, label=item.label) for item in definitions]
    return ProductSummary(
        id=definitions[0].id,
        title=entry.title,
        description=entry.description,
        source=entry.source,
        kind=_get_kind(entry.format),
        is_local=definitions[0].is_local,
        series=series if len(series) > 1 else [],
    )


def build_product(
    definition: ProductDefinition, content: ProductContent, fetched_at: datetime
) -> Product:
    return Product(
        id=definition.id,
        title=definition.title,
        source=definition.source,
        fetched_at=fetched_at,
        overdue_at=content.issued_at + definition.max_age if content.issued_at else None,
        **dict(content),
    )


def build_image_content(definition: ProductDefinition, cached: CachedImage) -> ProductContent:
    path = f"/products/{definition.id}/image?version={cached.version}"
    image = ProductImage(
        path=path,
        thumbnail_path=f"{path}&size=thumbnail",
        width=cached.image.width,
        height=cached.image.height,
    )
    return ProductContent(issued_at=cached.image.modified_at, image=image)


def _get_kind(product_format: ProductFormat) -> ProductKind:
    return "text" if product_format in ("nws_text", "swpc_text", "mesoscale") else product_format
