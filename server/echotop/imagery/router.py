from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.errors import ApiError
from echotop.imagery.catalog import LAYERS, get_layer
from echotop.imagery.frame_service import FrameService
from echotop.imagery.schemas import ImageryFrames, ImageryLayers
from echotop.imagery.sources import create_clients
from echotop.imagery.tile_images import get_placeholder_tile
from echotop.imagery.tile_service import TileService
from echotop.tiles import parse_tile_index

LAYERS_TTL = timedelta(hours=1)
TILE_HEADERS = {"Cache-Control": "public, max-age=21600, immutable"}
PLACEHOLDER_HEADERS = {"Cache-Control": "no-store"}
TILE_RESPONSES: dict[int | str, dict[str, object]] = {200: {"content": {"image/png": {}}}}

LayerIdPath = Annotated[str, Path(alias="layerId", max_length=64)]
FrameIdPath = Annotated[str, Path(alias="frameId", max_length=32)]
PlaceholderQuery = Annotated[
    bool, Query(description="Return a hatched, uncached image when the tile cannot be loaded.")
]


def create_imagery_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["imagery"])
    clients = create_clients(context)
    frames = FrameService(context, clients)
    tiles = TileService(context, clients)

    def build_layers_entry() -> CacheEntry:
        body = ImageryLayers(layers=[layer.convert_to_schema() for layer in LAYERS.values()])
        return create_cache_entry(body, context.clock() + LAYERS_TTL)

    @router.get("/imagery/layers", response_model=ImageryLayers)
    async def list_imagery_layers(request: Request) -> Response:
        """Return every radar, satellite and lightning layer."""
        entry = context.cache.get_or_build("imagery-layers:v1", build_layers_entry)
        return create_cached_response(request, entry, context.clock())

    @router.get("/imagery/layers/{layerId}/frames", response_model=ImageryFrames)
    async def list_imagery_frames(request: Request, layer_id: LayerIdPath) -> Response:
        """Return the newest evenly spaced frames of a layer."""
        entry = await frames.get_frames(get_layer(layer_id))
        return create_cached_response(request, entry, context.clock())

    @router.get(
        "/imagery/tiles/{layerId}/{frameId}/{z}/{x}/{y}.png",
        response_class=Response,
        responses=TILE_RESPONSES,
    )
    async def get_imagery_tile(
        layer_id: LayerIdPath,
        frame_id: FrameIdPath,
        z: int,
        x: int,
        y: int,
        placeholder: PlaceholderQuery = False,
    ) -> Response:
        """Return one 256-pixel XYZ tile of a frame, for `z` from 0 to 10."""
        layer, tile = get_layer(layer_id), parse_tile_index(z, x, y)
        try:
            time = await frames.get_frame_time(layer, frame_id)
            png = await tiles.get_tile(layer, time, tile)
        except ApiError:
            if not placeholder:
                raise
            # A map view draws nothing for an error status, which looks like dry weather.
            png = get_placeholder_tile()
            return Response(png, headers=PLACEHOLDER_HEADERS, media_type="image/png")
        return Response(png, headers=TILE_HEADERS, media_type="image/png")

    return router
