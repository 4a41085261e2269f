import asyncio

import httpx

from echotop.core.cache.provider_cache import ENTRY_OVERHEAD_BYTES
from echotop.core.request_queue import YIELD_COUNT
from echotop.core.settings.imagery import ImagerySettings
from echotop.core.settings.miss_limits import MissLimit, MissLimitSettings
from echotop.geo.tiles import TileIndex
from tests.support.imagery import build_png, get_tile_url


async def list_tile_urls(client, tiles):
    return [await get_tile_url(client, tile=TileIndex(*tile)) for tile in tiles]


async def test_concurrent_requests_for_a_tile_make_one_provider_call(client, providers):
    url = await get_tile_url(client)

    responses = await asyncio.gather(*(client.get(url) for _ in range(50)))

    assert {response.status_code for response in responses} == {200}
    assert providers.count_requests("GetMap") == 1


async def test_enlarged_tiles_share_the_provider_call_of_their_ancestor(client, providers):
    urls = await list_tile_urls(client, [(10, x, 388) for x in range(240, 244)])

    await asyncio.gather(*map(client.get, urls))

    assert providers.count_requests("GetMap") == 1


async def test_byte_limit_evicts_the_least_recently_used_tile(create_client, providers):
    max_bytes = 2 * (len(build_png()) + ENTRY_OVERHEAD_BYTES)
    client = await create_client(imagery=ImagerySettings(tile_cache_max_bytes=max_bytes))
    providers.stub_response("GetMap", content=build_png())
    first, second, third = await list_tile_urls(client, [(7, x, 48) for x in (28, 29, 30)])

    for url in (first, second, third, second, third, first):
        await client.get(url)

    assert providers.count_requests("GetMap") == 4


async def test_tile_larger_than_the_cache_is_served(create_client):
    client = await create_client(imagery=ImagerySettings(tile_cache_max_bytes=1))

    assert (await client.get(await get_tile_url(client))).status_code == 200


async def test_provider_calls_stay_within_max_concurrency(create_client, providers):
    client = await create_client(imagery=ImagerySettings(max_concurrency=3))
    active_counts = [0]

    async def respond_after_yielding(_):
        active_counts.append(active_counts[-1] + 1)
        # Enough event loop iterations for RequestQueue to admit the other requests.
        for _ in range(len(urls) * YIELD_COUNT):
            await asyncio.sleep(0)
        active_counts.append(active_counts[-1] - 1)
        return httpx.Response(200, content=build_png())

    providers.stub_handler("GetMap", respond_after_yielding)
    urls = await list_tile_urls(client, [(7, x, 48) for x in range(24, 34)])

    await asyncio.gather(*map(client.get, urls))

    assert max(active_counts) == 3


async def test_miss_limit_applies_only_to_uncached_tiles(create_client):
    tile_limit = MissLimit(burst=1, per_hour=1)
    client = await create_client(miss_limits=MissLimitSettings(tiles=tile_limit))
    first, second = await list_tile_urls(client, [(7, 29, 48), (7, 30, 48)])

    status_codes = [(await client.get(url)).status_code for url in (first, second, first)]

    assert status_codes == [200, 429, 200]


async def test_retries_of_a_failing_tile_are_bounded_and_refunded(create_client, providers):
    tile_limit = MissLimit(burst=1, per_hour=1)
    client = await create_client(miss_limits=MissLimitSettings(tiles=tile_limit))
    url = await get_tile_url(client)
    providers.stub_response("GetMap", 500)

    status_codes = {(await client.get(url)).status_code for _ in range(8)}

    assert (status_codes, providers.count_requests("GetMap")) == ({503}, 5)
