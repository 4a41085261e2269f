from functools import partial

from echotop.geo.tiles import TileIndex
from echotop.provider_check.runner import Checks, CheckWarning, require_items
from echotop.radar.layers import VARIANTS
from echotop.radar.products import COLOR_BLIND_SUFFIX
from echotop.services import Services

SAMPLE_SITE_ID = "KEAX"


def list_radar_checks(services: Services) -> Checks:
    layer_ids = [
        template.format(siteId=SAMPLE_SITE_ID)
        for template, variant in VARIANTS.items()
        if variant.tilt_index == 0 and not template.endswith(COLOR_BLIND_SUFFIX)
    ]
    return {
        "radar/status": partial(_check_status, services),
        "radar/storms": partial(_check_storms, services),
        **{
            f"radar/{layer_id}": partial(_check_layer, services, layer_id) for layer_id in layer_ids
        },
    }


async def _check_status(services: Services) -> None:
    stations = await services.providers.nws.fetch_radar_stations()
    require_items([station for station in stations if station.last_data_at], "radar data time")


async def _check_storms(services: Services) -> None:
    if not (await services.storm_cells.get_cells(SAMPLE_SITE_ID, None)).is_complete:
        raise CheckWarning("The NMD or NCR file of the newest volume is missing or invalid")


async def _check_layer(services: Services, layer_id: str) -> None:
    layer = services.layers.get_layer(layer_id)
    await layer.load_tile((await layer.list_frames()).frames[-1].id, TileIndex(0, 0, 0))
