from typing import Annotated

from fastapi import Depends, Path

from echotop.core.dependencies import provide_service
from echotop.core.errors import NotFoundError
from echotop.imagery.dependencies import LayerIdPath
from echotop.radar.layers import SiteLayer, SiteLayerCatalog
from echotop.radar.site_service import SITES, SiteService
from echotop.radar.storm_service import StormService

SiteServiceDep = Annotated[SiteService, Depends(provide_service("radar_sites"))]
StormServiceDep = Annotated[StormService, Depends(provide_service("storm_cells"))]
SiteLayerCatalogDep = Annotated[SiteLayerCatalog, Depends(provide_service("site_layers"))]


async def parse_site_id(site_id: Annotated[str, Path(alias="siteId", max_length=64)]) -> str:
    if site_id.upper() not in SITES:
        message = f"siteId must be listed by /radar/sites, got {site_id!r}"
        raise NotFoundError(message, parameter="siteId")
    return site_id.upper()


async def get_site_layer(catalog: SiteLayerCatalogDep, layer_id: LayerIdPath) -> SiteLayer:
    if layer := catalog.find_layer(layer_id):
        return layer
    message = f"layerId must match a template of /radar/sites, got {layer_id!r}"
    raise NotFoundError(message, parameter="layerId")


SiteIdDep = Annotated[str, Depends(parse_site_id)]
SiteLayerDep = Annotated[SiteLayer, Depends(get_site_layer)]
