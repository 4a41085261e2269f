"""The interfaces that the routes, the tile cache and the readiness check depend on."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Protocol

from echotop.core.errors import NotFoundError
from echotop.geo.tiles import TileIndex
from echotop.imagery.schemas import ImageryFrame, ImageryFrames, ImageryLayer, ImageryLayers

MAX_FRAME_COUNT = 12
FRAME_ID_FORMAT = "%Y%m%dT%H%M%SZ"


class Layer(Protocol):
    id: str
    # Layers with the same `source_id` share one limit of concurrent preloads.
    source_id: str
    # `load_tile` is called up to this level. Deeper tiles are upscaled from it.
    native_zoom: int

    async def list_frames(self) -> ImageryFrames:
        """Tiles are cached as immutable, so a frame's ID must change when its image does."""

    async def load_tile(self, frame_id: str, tile: TileIndex) -> bytes:
        """Return a square PNG of any size. Raise NotFoundError for an unknown `frame_id`."""


class LayerCatalog(Protocol):
    def describe_layers(self) -> list[ImageryLayer]:
        """Return this catalog's part of `/imagery/layers`."""

    def find_layer(self, layer_id: str) -> Layer | None:
        """Can also resolve IDs that `describe_layers` omits."""


class LayerRegistry:
    def __init__(self, catalogs: Sequence[LayerCatalog]) -> None:
        """`catalogs` is in order of preference."""
        self._catalogs = catalogs
        self.layer_list = ImageryLayers(
            layers=[layer for catalog in catalogs for layer in catalog.describe_layers()]
        )

    def get_layer(self, layer_id: str) -> Layer:
        for catalog in self._catalogs:
            if layer := catalog.find_layer(layer_id):
                return layer
        message = f"layerId must be listed by /imagery/layers, got {layer_id!r}"
        raise NotFoundError(message, parameter="layerId")


def format_frame_id(time: datetime) -> str:
    return time.strftime(FRAME_ID_FORMAT)


def parse_frame_id(frame_id: str) -> datetime | None:
    """Return None unless `frame_id` is a result of `format_frame_id`."""
    try:
        time = datetime.strptime(frame_id, FRAME_ID_FORMAT).replace(tzinfo=UTC)
    except ValueError:
        return None
    return time if format_frame_id(time) == frame_id else None


def build_frame(
    layer_id: str, frame_id: str, time: datetime, *, is_forecast: bool = False
) -> ImageryFrame:
    template = f"/imagery/tiles/{layer_id}/{frame_id}/{{z}}/{{x}}/{{y}}.png"
    return ImageryFrame(id=frame_id, time=time, tile_url_template=template, is_forecast=is_forecast)
