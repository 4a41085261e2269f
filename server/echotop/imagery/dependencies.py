from typing import Annotated

from fastapi import Depends, Path, Query

from echotop.core.dependencies import provide_quota, provide_service
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.imagery.frame_service import FrameService
from echotop.imagery.tile_service import TileService

FrameServiceDep = Annotated[FrameService, Depends(provide_service("frames"))]
TileServiceDep = Annotated[TileService, Depends(provide_service("tiles"))]
TileQuotaDep = Annotated[ClientQuota, Depends(provide_quota("tiles"))]

LayerIdPath = Annotated[str, Path(alias="layerId", max_length=64)]
FrameIdPath = Annotated[str, Path(alias="frameId", max_length=32)]
PlaceholderQuery = Annotated[
    bool, Query(description="Return a hatched, uncached image when the tile cannot be loaded.")
]
