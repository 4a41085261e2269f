from fastapi import APIRouter, Response

from echotop.alerts.dependencies import AlertsServiceDep
from echotop.alerts.schemas import AlertMap, CellAlerts, NationalWarnings
from echotop.core.dependencies import allow_caching
from echotop.geo.bbox import BboxQuery, parse_bbox
from echotop.geo.grid import GridQuery, parse_grid_point

# The cache lifetime adds to the delay of a new warning.
router = APIRouter(tags=["alerts"], dependencies=[allow_caching(seconds=5)])


@router.get("/alerts")
async def get_alerts(service: AlertsServiceDep, grid: GridQuery) -> CellAlerts:
    """Return the active alerts that intersect a grid cell, by severity and then onset."""
    return await service.get_cell_alerts(parse_grid_point(grid))


@router.get("/alerts/map", response_model=AlertMap)
async def get_alert_map(service: AlertsServiceDep, bbox: BboxQuery, response: Response) -> Response:
    """Return the active alerts whose polygons intersect a map area."""
    result = await service.get_alert_map(parse_bbox(bbox))
    return Response(result.encode_json(), media_type="application/json", headers=response.headers)


@router.get("/alerts/warnings")
async def get_national_warnings(service: AlertsServiceDep) -> NationalWarnings:
    """Return every active warning, without its text and polygon."""
    return await service.get_national_warnings()
