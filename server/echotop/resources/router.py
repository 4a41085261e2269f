from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from echotop.cache.image_cache import IMAGE_RESPONSES
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.grid import GridQuery, parse_grid_point
from echotop.resources.schemas import Resources
from echotop.resources.service import THUMBNAIL_TTL, ResourceService


def create_resources_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["resources"])
    service = ResourceService(context)

    @router.get("/resources", response_model=Resources)
    async def get_resources(request: Request, grid: GridQuery) -> Response:
        """Return the weather radio stations, flight trackers and cameras near a grid point."""
        entry = await service.get_resources(parse_grid_point(grid))
        return create_cached_response(request, entry, context.clock())

    @router.get(
        "/resources/cameras/{cameraId}/thumbnail",
        response_class=Response,
        responses=IMAGE_RESPONSES,
    )
    async def get_camera_thumbnail(camera_id: Annotated[str, Path(alias="cameraId")]) -> Response:
        """Return a thumbnail of a camera's latest image."""
        cached = await service.get_camera_thumbnail(camera_id)
        cache_control = f"public, max-age={THUMBNAIL_TTL.seconds}"
        return cached.create_response(is_thumbnail=True, cache_control=cache_control)

    return router
