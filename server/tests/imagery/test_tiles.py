import pytest
from PIL import Image

from echotop.geo.tiles import TileIndex
from echotop.imagery.tile_images import encode_png
from tests.support.imagery import (
    GIBS_LAYER,
    IEM_LAYER,
    NCEP_LAYER,
    STORM_TILE,
    build_png,
    decode_png,
    find_tile,
    get_tile_url,
)

GREEN = (0, 200, 0, 255)


def get_min_alpha(response):
    return decode_png(response).getchannel("A").getextrema()[0]


async def test_tile_inside_coverage_is_unchanged_and_immutable(client, providers):
    providers.stub_response("GetMap", content=build_png())

    response = await client.get(await get_tile_url(client))

    assert (response.headers["Content-Type"], response.content) == ("image/png", build_png())
    assert "immutable" in response.headers["Cache-Control"]


async def test_wms_request_has_the_tile_extent_and_the_listed_time(client, providers):
    await client.get(await get_tile_url(client, tile=TileIndex(7, 29, 52)))

    params = providers.requests[-1].url.params
    assert params["bbox"] == "-10958012.37,3443946.75,-10644926.31,3757032.81"
    assert params["time"] == "2027-05-14T18:38:04.000Z"


async def test_gibs_request_has_the_row_before_the_column(client, providers):
    await client.get(await get_tile_url(client, GIBS_LAYER, TileIndex(6, 15, 24)))

    assert providers.requests[-1].url.path.endswith("/6/24/15.png")


async def test_tile_beyond_native_zoom_is_a_part_of_its_ancestor(client, providers):
    ancestor = Image.new("RGBA", (256, 256))
    ancestor.paste(GREEN, (192, 64, 256, 128))
    providers.stub_response("/6/24/15.png", content=encode_png(ancestor))

    response = await client.get(await get_tile_url(client, GIBS_LAYER, TileIndex(8, 63, 97)))

    assert decode_png(response).getpixel((128, 128)) == GREEN


async def test_tile_outside_bounds_is_hatched_without_a_provider_call(client, providers):
    response = await client.get(await get_tile_url(client, tile=find_tile(-0.1, 51.5, zoom=7)))

    assert get_min_alpha(response) > 0
    assert providers.count_requests("GetMap") == 0


async def test_transparent_tile_is_hatched_only_outside_coverage(client, providers):
    providers.stub_response("GetMap", content=build_png())
    tile = TileIndex(2, 0, 1)

    alpha = decode_png(await client.get(await get_tile_url(client, tile=tile))).getchannel("A")

    assert alpha.getpixel(tile.convert_to_pixel(-100, 39)) == 0
    assert alpha.getpixel(tile.convert_to_pixel(-103, 21)) > 0


async def test_gap_between_radars_is_hatched(client, providers):
    providers.stub_response("GetMap", content=build_png())
    central_nevada = (-116.2, 38.1)
    tile = find_tile(*central_nevada, zoom=5)

    alpha = decode_png(await client.get(await get_tile_url(client, tile=tile))).getchannel("A")

    assert alpha.getpixel(tile.convert_to_pixel(*central_nevada)) > 0


@pytest.mark.parametrize(
    ("tile", "expected_parameter"),
    [((11, 0, 0), "z"), ((-1, 0, 0), "z"), ((3, 8, 0), "x"), ((3, 0, -1), "y"), ((3, "a", 0), "x")],
)
async def test_invalid_tile_index_is_rejected(client, tile, expected_parameter):
    response = await client.get(await get_tile_url(client, tile=TileIndex(*tile)))

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)


@pytest.mark.parametrize("frame_id", ["20270514T183805Z", "20270514T190000Z", "latest"])
async def test_unlisted_time_is_not_found(client, providers, frame_id):
    response = await client.get(f"/imagery/tiles/{NCEP_LAYER}/{frame_id}/7/30/48.png")

    assert (response.status_code, providers.count_requests("GetMap")) == (404, 0)


async def test_time_past_the_provider_retention_is_not_found(client, clock):
    url = await get_tile_url(client)
    clock.advance_time(hours=2)

    assert (await client.get(url)).status_code == 404


async def test_other_process_serves_a_listed_tile(create_client):
    url = await get_tile_url(await create_client())

    assert (await (await create_client()).get(url)).status_code == 200


@pytest.mark.parametrize(
    "body",
    [b"<ServiceExceptionReport/>", b"", build_png()[:60]],
    ids=["XML exception", "empty", "truncated"],
)
async def test_invalid_tile_is_a_failure_and_is_not_cached(client, providers, body):
    url = await get_tile_url(client)
    providers.stub_response("GetMap", content=body)
    failure = await client.get(url)
    providers.clear_stubs()

    assert (failure.status_code, (await client.get(url)).status_code) == (503, 200)


async def test_placeholder_replaces_a_failed_tile_and_is_not_cached(client, providers):
    providers.stub_response("GetMap", 500)

    response = await client.get(await get_tile_url(client), params={"placeholder": True})

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
    assert get_min_alpha(response) > 0


async def test_placeholder_replaces_a_tile_past_the_provider_retention(client, clock):
    url = await get_tile_url(client)
    clock.advance_time(hours=2)

    assert get_min_alpha(await client.get(url, params={"placeholder": True})) > 0


async def test_placeholder_does_not_replace_a_transparent_tile(client, providers):
    providers.stub_response("GetMap", content=build_png())

    response = await client.get(await get_tile_url(client), params={"placeholder": True})

    assert response.content == build_png()


async def test_iem_error_image_is_a_failure(client, providers):
    headers = {"X-IEM-Error": "InvalidTMSRequest"}
    providers.stub_response("tile.py", content=build_png("red"), headers=headers)

    assert (await client.get(await get_tile_url(client, IEM_LAYER))).status_code == 503


async def test_iem_layer_loads_through_the_redirects(client, providers):
    response = await client.get(await get_tile_url(client, IEM_LAYER))

    hosts = [request.url.host for request in providers.requests]
    assert hosts == ["mesonet.agron.iastate.edu", "iem.weather.im"] * 2
    assert decode_png(response).getbbox() is not None


async def test_sample_storm_is_west_of_kansas_city(client):
    alpha = decode_png(await client.get(await get_tile_url(client))).getchannel("A")

    assert alpha.getpixel(STORM_TILE.convert_to_pixel(-95.15, 39.1)) == 255
    assert alpha.getpixel(STORM_TILE.convert_to_pixel(-94.58, 39.1)) == 0
