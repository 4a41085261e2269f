from fastapi import APIRouter, Response

from echotop.core.dependencies import OtherQuotaDep, allow_caching
from echotop.geo.grid import GridQuery, parse_grid_point
from echotop.providers.images.cache import IMAGE_RESPONSES
from echotop.resources.dependencies import CameraIdPath, ResourceServiceDep
from echotop.resources.schemas import Resources
from echotop.resources.service import THUMBNAIL_TTL

router = APIRouter(prefix="/resources", tags=["resources"])


@router.get("", dependencies=[allow_caching(seconds=30)])
async def get_resources(
    service: ResourceServiceDep, quota: OtherQuotaDep, grid: GridQuery
) -> Resources:
    """Return the weather radio stations, flight trackers and cameras near a grid point."""
    return await service.get_resources(parse_grid_point(grid), quota)


@router.get("/cameras/{cameraId}/thumbnail", response_class=Response, responses=IMAGE_RESPONSES)
async def get_camera_thumbnail(
    service: ResourceServiceDep, quota: OtherQuotaDep, camera_id: CameraIdPath
) -> Response:
    """Return a thumbnail of a camera's latest image."""
    cached = await service.get_camera_thumbnail(camera_id, quota)
    cache_control = f"public, max-age={THUMBNAIL_TTL.seconds}"
    return cached.create_response(is_thumbnail=True, cache_control=cache_control)
