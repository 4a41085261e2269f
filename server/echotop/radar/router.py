from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from echotop.core.dependencies import allow_caching
from echotop.geo.tiles import parse_tile_index
from echotop.imagery.dependencies import FrameIdPath, TileQuotaDep
from echotop.radar import dependencies as deps
from echotop.radar.schemas import RadarSites, StormCells, ValueTile

router = APIRouter(prefix="/radar", tags=["radar"])


@router.get("/sites", dependencies=[allow_caching(seconds=60)])
async def list_radar_sites(sites: deps.SiteServiceDep) -> RadarSites:
    """Return every NEXRAD site with its status, and the products that each one has."""
    return await sites.list_sites()


@router.get("/sites/{siteId}/storms", dependencies=[allow_caching(seconds=15)])
async def list_storm_cells(
    storms: deps.StormServiceDep,
    site_id: deps.SiteIdDep,
    time: Annotated[AwareDatetime | None, Query(description="A frame's time, or now.")] = None,
) -> StormCells:
    """Return the radar's storm cells at `time`. Without an analysis, 404 `no_recent_scan`."""
    return await storms.get_cells(site_id, time)


@router.get("/values/{layerId}/{frameId}/{z}/{x}/{y}", dependencies=[allow_caching(seconds=21600)])
async def get_value_tile(
    layer: deps.SiteLayerDep, quota: TileQuotaDep, frame_id: FrameIdPath, z: int, x: int, y: int
) -> ValueTile:
    """Return the values of a whole tile, so that a client need not send the position it reads."""
    tile = parse_tile_index(z, x, y)
    with quota.reserve_call():
        return await layer.load_value_tile(frame_id, tile)
