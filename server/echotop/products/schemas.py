from datetime import date, datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse

ProductKind = Literal["text", "image", "storms", "kp_index", "scales"]
ProductStatus = Literal["issued", "not_issued", "not_offered"]
TextBlockKind = Literal["headline", "subheading", "paragraph", "bullet", "table", "note"]
TopicMapLayer = Literal["lightning", "stations", "severe", "rainfall", "cyclones"]


class ProductSeriesItem(ApiModel):
    id: str
    label: str


class ProductSummary(ApiModel):
    id: str
    title: str
    description: str
    source: str
    kind: ProductKind
    is_local: bool = Field(description="Whether the product requires `grid`.")
    series: list[ProductSeriesItem] = Field(description="Starts with this product, or is empty.")


class ProductTopic(ApiModel):
    id: str
    title: str
    description: str
    map_layer: TopicMapLayer | None
    products: list[ProductSummary]


class ProductCatalog(SourcedResponse):
    topics: list[ProductTopic]


class ProductValidity(ApiModel):
    starts_at: datetime
    ends_at: datetime


class ProductTextBlock(ApiModel):
    kind: TextBlockKind
    text: str
    validity: ProductValidity | None = Field(default=None, description="The period in `text`.")


class ProductTextSection(ApiModel):
    title: str | None
    blocks: list[ProductTextBlock]


class ProductText(ApiModel):
    byline: str | None = Field(description="The provider's product name and issuing office.")
    lead: str | None = Field(default=None, description="The headlines, or else the key points.")
    sections: list[ProductTextSection]
    original: str


class ProductImage(ApiModel):
    path: str = Field(description="Changes when the image changes.")
    thumbnail_path: str
    width: int
    height: int


class TropicalStorm(ApiModel):
    id: str
    name: str
    classification: str = Field(description="The provider's code, such as `HU` or `TS`.")
    category: int | None = Field(description="Saffir-Simpson category of a hurricane.")
    wind_kt: int | None
    pressure_hpa: int | None
    lat: float
    lon: float
    movement_dir_deg: int | None
    movement_kt: float | None
    updated_at: datetime
    advisory: ProductSummary | None


class KpReading(ApiModel):
    time: datetime = Field(description="Start of the three-hour interval.")
    kp: float
    storm_level: int = Field(description="Level on the G scale, from 0 to 5.")


class SpaceWeatherDay(ApiModel):
    date: date
    minor_blackout_pct: int | None
    major_blackout_pct: int | None
    radiation_storm_pct: int | None
    geomagnetic_level: int | None


class SpaceWeatherScales(ApiModel):
    radio_blackout_level: int | None
    radiation_level: int | None
    geomagnetic_level: int | None
    forecast: list[SpaceWeatherDay]


class ProductContent(ApiModel):
    """An issued product has the one content field that its kind names."""

    status: ProductStatus = "issued"
    issued_at: datetime | None = None
    text: ProductText | None = None
    image: ProductImage | None = None
    storms: list[TropicalStorm] | None = None
    kp_index: list[KpReading] | None = None
    scales: SpaceWeatherScales | None = None


class Product(ProductContent, SourcedResponse):
    id: str
    title: str
    overdue_at: datetime | None = Field(description="When a newer issuance should have appeared.")
