from typing import Annotated

from fastapi import Depends, Path, Query
from pydantic import StringConstraints

from echotop.core.dependencies import provide_quota, provide_service
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.geo.tiles import TileIndex, parse_tile_index
from echotop.imagery.layer import MAX_FRAME_COUNT, LayerRegistry
from echotop.imagery.readiness_service import ReadinessService
from echotop.imagery.tile_service import TileService

MAX_FRAME_ID_LENGTH = 40
# A 1,376-point tablet shows up to 9 tiles along its longer side.
MAX_TILES_PER_SIDE = 10

LayerRegistryDep = Annotated[LayerRegistry, Depends(provide_service("layers"))]
TileServiceDep = Annotated[TileService, Depends(provide_service("tiles"))]
ReadinessServiceDep = Annotated[ReadinessService, Depends(provide_service("readiness"))]
TileQuotaDep = Annotated[ClientQuota, Depends(provide_quota("tiles"))]

LayerIdPath = Annotated[str, Path(alias="layerId", max_length=64)]
FrameIdPath = Annotated[str, Path(alias="frameId", max_length=MAX_FRAME_ID_LENGTH)]
FrameIdsQuery = Annotated[
    list[Annotated[str, StringConstraints(max_length=MAX_FRAME_ID_LENGTH)]],
    Query(alias="frameId", max_length=MAX_FRAME_COUNT, description="In loading order."),
]
PlaceholderQuery = Annotated[
    bool, Query(description="Return a hatched, uncached image when the tile cannot be loaded.")
]


async def list_view_tiles(
    z: int,
    x: Annotated[int, Query(description="The westernmost column.")],
    y: Annotated[int, Query(description="The northernmost row.")],
    column_count: Annotated[int, Query(alias="columnCount", ge=1, le=MAX_TILES_PER_SIDE)],
    row_count: Annotated[int, Query(alias="rowCount", ge=1, le=MAX_TILES_PER_SIDE)],
) -> list[TileIndex]:
    """Columns wrap around at the antimeridian, and rows end at the edge of the projection."""
    tiles_per_side = 1 << parse_tile_index(z, x, y).z
    return [
        TileIndex(z, column % tiles_per_side, row)
        for column in range(x, x + column_count)
        for row in range(y, min(y + row_count, tiles_per_side))
    ]


ViewTilesDep = Annotated[list[TileIndex], Depends(list_view_tiles)]
