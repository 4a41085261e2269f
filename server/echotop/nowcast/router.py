from fastapi import APIRouter

from echotop.core.dependencies import allow_caching
from echotop.geo.grid import GridQuery, parse_grid_point
from echotop.nowcast.dependencies import NowcastServiceDep
from echotop.nowcast.schemas import Nowcast

router = APIRouter(tags=["nowcast"])


@router.get("/nowcast", dependencies=[allow_caching(seconds=30)])
async def get_nowcast(service: NowcastServiceDep, grid: GridQuery) -> Nowcast:
    """Return the radar's precipitation forecast for each 0.01° part of a grid cell.

    The status is 503 when the newest radar data is more than 15 minutes old.
    """
    return await service.get_nowcast(parse_grid_point(grid))
