from fastapi import APIRouter, Request, Response

from echotop.alerts.schemas import AlertMap, CellAlerts
from echotop.alerts.service import AlertsService
from echotop.bbox import BboxQuery, parse_bbox
from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.grid import GridQuery, parse_grid_point


def create_alerts_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["alerts"])
    service = AlertsService(context)

    @router.get("/alerts", response_model=CellAlerts)
    async def get_alerts(request: Request, grid: GridQuery) -> Response:
        """Return the active alerts that intersect a grid cell, by severity and then onset."""
        entry = await service.get_cell_alerts(parse_grid_point(grid))
        return create_cached_response(request, entry, context.clock())

    @router.get("/alerts/map", response_model=AlertMap)
    async def get_alert_map(request: Request, bbox: BboxQuery) -> Response:
        """Return the active alerts whose polygons intersect a map area."""
        entry = await service.get_alert_map(parse_bbox(bbox))
        return create_cached_response(request, entry, context.clock())

    return router
