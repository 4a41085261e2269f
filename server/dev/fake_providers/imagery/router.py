from fastapi import APIRouter

from dev.fake_providers.imagery.archive import Archive
from dev.fake_providers.imagery.gibs import create_gibs_router
from dev.fake_providers.imagery.iem import create_iem_router
from dev.fake_providers.imagery.wms import create_wms_router
from echotop.core.clock import Clock

WMS_PATHS = {
    "ncep": "/opengeo.ncep.noaa.gov/geoserver/{workspace}/ows",
    "nowcoast": "/nowcoast.noaa.gov/geoserver/{workspace}/wms",
}


def create_imagery_router(clock: Clock) -> APIRouter:
    archive = Archive(clock)
    router = APIRouter()
    for source_id, path in WMS_PATHS.items():
        router.include_router(create_wms_router(archive, source_id, path))
    router.include_router(create_iem_router(archive))
    router.include_router(create_gibs_router(archive))
    return router
