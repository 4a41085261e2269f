from functools import partial

from echotop.core.clock import Clock
from echotop.imagery.areas import RADAR_AREAS
from echotop.nowcast.schedule import MAX_ANALYSIS_AGE
from echotop.provider_check.runner import Checks, require_items
from echotop.providers.mrms.client import PRECIP_FLAG, PRECIP_RATE, MrmsClient, MrmsProduct
from echotop.providers.mrms.grib import decode_grid


def list_mosaic_checks(client: MrmsClient, clock: Clock) -> Checks:
    async def check_product(domain: str, product: MrmsProduct) -> None:
        times = await client.list_times(domain, product, clock() - MAX_ANALYSIS_AGE)
        require_items(times, f"file in the last {MAX_ANALYSIS_AGE}")
        decode_grid(await client.fetch_file(domain, product, times[-1]), product)

    return {
        f"mosaic/{area.name}/{product.name}": partial(check_product, area.name, product)
        for area in RADAR_AREAS
        for product in (PRECIP_RATE, PRECIP_FLAG)
    }
