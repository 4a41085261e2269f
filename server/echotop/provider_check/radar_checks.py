from functools import partial

from echotop.geo.tiles import TileIndex
from echotop.imagery.layer import Layer
from echotop.provider_check.runner import Checks, CheckWarning, require_items
from echotop.radar.file_index import NoRecentScanError
from echotop.radar.layers import VARIANTS
from echotop.radar.products import COLOR_BLIND_SUFFIX
from echotop.services import Services

SAMPLE_SITE_ID = "KEAX"


def list_radar_checks(services: Services) -> Checks:
    checks: Checks = {
        "radar/status": partial(_check_status, services),
        "radar/storms": partial(_check_storms, services),
    }
    for template, variant in VARIANTS.items():
        if not template.endswith(COLOR_BLIND_SUFFIX):
            layer = services.layers.get_layer(template.format(siteId=SAMPLE_SITE_ID))
            check_layer = _check_sweep if variant.tilt_index == 0 else _check_upper_tilt
            checks[f"radar/{layer.id}"] = partial(check_layer, layer)
    return checks


async def _check_status(services: Services) -> None:
    stations = await services.providers.nws.fetch_radar_stations()
    require_items([station for station in stations if station.last_data_at], "radar data time")


async def _check_storms(services: Services) -> None:
    if not (await services.storm_cells.get_cells(SAMPLE_SITE_ID, None)).is_complete:
        raise CheckWarning("The NMD or NCR file of the newest volume is missing or invalid")


async def _check_sweep(layer: Layer) -> None:
    await layer.load_tile((await layer.list_frames()).frames[-1].id, TileIndex(0, 0, 0))


async def _check_upper_tilt(layer: Layer) -> None:
    try:
        await layer.list_frames()
    except NoRecentScanError as error:
        raise CheckWarning("No recent file; some scan patterns omit this tilt") from error
