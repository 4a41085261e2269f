from fastapi import APIRouter, Response

from echotop.core.dependencies import allow_caching
from echotop.core.errors import ApiError
from echotop.geo.tiles import parse_tile_index
from echotop.imagery import dependencies as deps
from echotop.imagery.schemas import ImageryFrames, ImageryLayers, ImageryReadiness
from echotop.imagery.tile_images import get_placeholder_tile

TILE_HEADERS = {"Cache-Control": "public, max-age=21600, immutable"}
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(prefix="/imagery", tags=["imagery"])


@router.get("/layers", dependencies=[allow_caching(seconds=3600)])
async def list_imagery_layers(layers: deps.LayerRegistryDep) -> ImageryLayers:
    """Return every radar, satellite and lightning layer."""
    return layers.layer_list


@router.get("/layers/{layerId}/frames", dependencies=[allow_caching(seconds=15)])
async def list_imagery_frames(
    layers: deps.LayerRegistryDep, layer_id: deps.LayerIdPath
) -> ImageryFrames:
    """Return the newest evenly spaced frames of a layer."""
    return await layers.get_layer(layer_id).list_frames()


@router.get("/layers/{layerId}/readiness")
async def get_imagery_readiness(
    layers: deps.LayerRegistryDep,
    readiness: deps.ReadinessServiceDep,
    quota: deps.TileQuotaDep,
    layer_id: deps.LayerIdPath,
    frame_ids: deps.FrameIdsQuery,
    view_tiles: deps.ViewTilesDep,
    response: Response,
) -> ImageryReadiness:
    """Load the tiles of a view for up to a second, and return the state of each frame.

    Repeat the request until every frame is `ready`.
    """
    response.headers.update(NO_STORE_HEADERS)
    return await readiness.check_frames(layers.get_layer(layer_id), frame_ids, view_tiles, quota)


@router.get(
    "/tiles/{layerId}/{frameId}/{z}/{x}/{y}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def get_imagery_tile(
    layers: deps.LayerRegistryDep,
    tiles: deps.TileServiceDep,
    quota: deps.TileQuotaDep,
    layer_id: deps.LayerIdPath,
    frame_id: deps.FrameIdPath,
    z: int,
    x: int,
    y: int,
    placeholder: deps.PlaceholderQuery = False,
) -> Response:
    """Return one XYZ tile of a frame, for `z` from 0 to 10."""
    layer, tile = layers.get_layer(layer_id), parse_tile_index(z, x, y)
    try:
        png = await tiles.get_tile(layer, frame_id, tile, quota)
    except ApiError:
        if not placeholder:
            raise
        # Map views render a failed tile as transparent, the same as no precipitation.
        return Response(get_placeholder_tile(), headers=NO_STORE_HEADERS, media_type="image/png")
    return Response(png, headers=TILE_HEADERS, media_type="image/png")
