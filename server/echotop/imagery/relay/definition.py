from dataclasses import dataclass

from echotop.imagery.areas import Area, convert_to_coordinates
from echotop.imagery.schemas import (
    ImageryBounds,
    ImageryLayer,
    ImageryLegend,
    ImageryProduct,
    LayerKind,
)
from echotop.providers.imagery.sources import Source


@dataclass(frozen=True, kw_only=True)
class LayerDefinition:
    """One product from one source in one area. Each area has its own frame times."""

    kind: LayerKind
    product: ImageryProduct
    source: Source
    area: Area
    legend: ImageryLegend
    provider_layer_name: str
    # Tiles of a higher zoom level are upscaled from this level.
    native_zoom: int
    frame_interval_minutes: int
    max_delay_minutes: int

    @property
    def id(self) -> str:
        return f"{self.source.id}-{self.product}-{self.area.name}"

    def convert_to_schema(self) -> ImageryLayer:
        return ImageryLayer(
            id=self.id,
            kind=self.kind,
            product=self.product,
            source_id=self.source.id,
            source=self.source.name,
            attribution=self.source.attribution,
            bounds=ImageryBounds(**self.area.bounds._asdict()),
            coverage=convert_to_coordinates(self.area.coverage),
            legend=self.legend,
            max_delay_minutes=self.max_delay_minutes,
        )
