from fastapi import APIRouter

from echotop.core.dependencies import allow_caching
from echotop.geo.bbox import BboxQuery, parse_bbox
from echotop.geo.grid import GridQuery, parse_grid_point
from echotop.outlooks.dependencies import OutlookServiceDep
from echotop.outlooks.schemas import (
    CellOutlooks,
    Cyclones,
    HazardOutlook,
    OutlookHazard,
    StormReports,
)

router = APIRouter(prefix="/outlooks", tags=["outlooks"], dependencies=[allow_caching(seconds=60)])


@router.get("")
async def get_outlooks(service: OutlookServiceDep, grid: GridQuery) -> CellOutlooks:
    """Return the risk areas in and around a grid cell, by hazard and day."""
    return await service.get_cell_outlooks(parse_grid_point(grid))


@router.get("/map")
async def get_outlook_map(service: OutlookServiceDep, hazard: OutlookHazard) -> HazardOutlook:
    """Return the national risk areas of a hazard, by day."""
    return await service.get_outlook_map(hazard)


@router.get("/cyclones")
async def get_cyclones(service: OutlookServiceDep) -> Cyclones:
    """Return the track, cone and coastal alerts of each active tropical cyclone."""
    return await service.get_cyclones()


@router.get("/storm-reports")
async def get_storm_reports(service: OutlookServiceDep, bbox: BboxQuery) -> StormReports:
    """Return the storm reports of the past 24 hours in a map area, thinned to its size."""
    return await service.get_storm_reports(parse_bbox(bbox))
