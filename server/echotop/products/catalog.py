"""Loads `catalog.toml`, the only source of the addresses that the product routes request."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict

from echotop.core.errors import NotFoundError
from echotop.core.settings.products import ProductHost
from echotop.products.schemas import TopicMapLayer

ProductFormat = Literal[
    "nws_text", "swpc_text", "mesoscale", "image", "storms", "kp_index", "scales"
]

OFFICE_PLACEHOLDER = "{office}"
# Allows for late issuance and for the cache TTLs of the server and the app.
CADENCE_TOLERANCE_FACTOR = 1.25
CADENCE_TOLERANCE = timedelta(minutes=30)

# The National Hurricane Center assigns each storm's texts to one of 15 rotating bins.
STORM_BINS = [f"{basin}{number}" for basin in ("AT", "EP", "CP") for number in range(1, 6)]
STORM_TEXT_TYPES = {"Advisory": "TCP", "Discussion": "TCD"}


class _CatalogModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class _EntryFields(_CatalogModel):
    title: str
    description: str
    source: str
    format: ProductFormat
    host: ProductHost | None = None
    cadence_hours: float
    is_intermittent: bool = False


class _ProductFields(_CatalogModel):
    id: str
    label: str | None = None
    address: str | None = None
    cadence_hours: float | None = None


class ProductDefinition(_EntryFields):
    """One provider document, with the fields that it inherits from its entry."""

    id: str
    label: str = ""
    address: str = ""

    @property
    def is_local(self) -> bool:
        return OFFICE_PLACEHOLDER in self.address

    @property
    def max_age(self) -> timedelta:
        return timedelta(hours=self.cadence_hours) * CADENCE_TOLERANCE_FACTOR + CADENCE_TOLERANCE

    def bind_office(self, office_id: str) -> "ProductDefinition":
        address = self.address.replace(OFFICE_PLACEHOLDER, office_id)
        return self.model_copy(update={"address": address})


class CatalogEntry(_EntryFields):
    """One row of a topic: a single product, or a series such as days 1 to 3."""

    products: list[_ProductFields]

    def list_definitions(self) -> list[ProductDefinition]:
        inherited_fields = self.model_dump(exclude={"products"})
        return [
            ProductDefinition(**inherited_fields | product.model_dump(exclude_none=True))
            for product in self.products
        ]


class CatalogTopic(_CatalogModel):
    id: str
    title: str
    description: str
    map_layer: TopicMapLayer | None = None
    entries: list[CatalogEntry]


def create_storm_entry(storm_bin: str, title: str = "Tropical cyclone") -> CatalogEntry:
    return CatalogEntry(
        title=title,
        description="Position, warnings and forecast",
        source="National Hurricane Center",
        format="nws_text",
        cadence_hours=6,
        is_intermittent=True,
        products=[
            _ProductFields(
                id=f"cyclone-{label}-{storm_bin}".lower(),
                label=label,
                address=f"{type_code}/{storm_bin}",
            )
            for label, type_code in STORM_TEXT_TYPES.items()
        ],
    )


def _load_topics() -> list[CatalogTopic]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [CatalogTopic.model_validate(topic) for topic in document["topics"]]


TOPICS = _load_topics()
_ENTRIES = [entry for topic in TOPICS for entry in topic.entries]
DEFINITIONS = {
    definition.id: definition
    for entry in [*_ENTRIES, *map(create_storm_entry, STORM_BINS)]
    for definition in entry.list_definitions()
}


def get_definition(product_id: str) -> ProductDefinition:
    if product_id not in DEFINITIONS:
        message = f"productId must be an ID from the catalog, got {product_id!r:.80}"
        raise NotFoundError(message, parameter="productId")
    return DEFINITIONS[product_id]
