from fastapi import APIRouter, Response

from echotop.core.dependencies import allow_caching
from echotop.core.errors import ApiError
from echotop.geo.tiles import parse_tile_index
from echotop.imagery import dependencies as deps
from echotop.imagery.catalog import build_layer_list, get_layer
from echotop.imagery.schemas import ImageryFrames, ImageryLayers
from echotop.imagery.tile_images import get_placeholder_tile

TILE_HEADERS = {"Cache-Control": "public, max-age=21600, immutable"}
PLACEHOLDER_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(prefix="/imagery", tags=["imagery"])


@router.get("/layers", dependencies=[allow_caching(seconds=3600)])
async def list_imagery_layers() -> ImageryLayers:
    """Return every radar, satellite and lightning layer."""
    return build_layer_list()


@router.get("/layers/{layerId}/frames", dependencies=[allow_caching(seconds=15)])
async def list_imagery_frames(
    frames: deps.FrameServiceDep, layer_id: deps.LayerIdPath
) -> ImageryFrames:
    """Return the newest evenly spaced frames of a layer."""
    return await frames.get_frames(get_layer(layer_id))


@router.get(
    "/tiles/{layerId}/{frameId}/{z}/{x}/{y}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def get_imagery_tile(
    frames: deps.FrameServiceDep,
    tiles: deps.TileServiceDep,
    quota: deps.TileQuotaDep,
    layer_id: deps.LayerIdPath,
    frame_id: deps.FrameIdPath,
    z: int,
    x: int,
    y: int,
    placeholder: deps.PlaceholderQuery = False,
) -> Response:
    """Return one 256-pixel XYZ tile of a frame, for `z` from 0 to 10."""
    layer, tile = get_layer(layer_id), parse_tile_index(z, x, y)
    try:
        time = await frames.get_frame_time(layer, frame_id)
        png = await tiles.get_tile(layer, time, tile, quota)
    except ApiError:
        if not placeholder:
            raise
        # Map views render a failed tile as transparent, the same as no precipitation.
        return Response(get_placeholder_tile(), headers=PLACEHOLDER_HEADERS, media_type="image/png")
    return Response(png, headers=TILE_HEADERS, media_type="image/png")
