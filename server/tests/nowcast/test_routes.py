import pytest

from tests.support.imagery import decode_png, get_frames, get_tile_url
from tests.support.jobs import run_jobs
from tests.support.mosaics import PRECIPITATION_LAYER

NOWCAST_PATH = "/nowcast?grid=39.1,-94.6"
FRAMES_PATH = f"/imagery/layers/{PRECIPITATION_LAYER}/frames"


@pytest.fixture
async def published_mosaic(services):
    await run_jobs(services, "mosaic.conus")


async def test_sample_storm_reaches_kansas_city(client, published_mosaic):
    nowcast = (await client.get(NOWCAST_PATH)).json()

    rates = nowcast["parts"][57]["ratesMmPerHour"]
    assert nowcast["analysisTime"] == "2027-05-14T18:38:00Z"
    assert rates[0] == 0
    assert max(rates) >= 7.5


@pytest.mark.parametrize(
    ("domain", "grid"),
    [
        ("alaska", "61.2,-149.9"),
        ("hawaii", "21.3,-157.9"),
        ("carib", "18.5,-66.1"),
        ("guam", "13.5,144.7"),
    ],
)
async def test_nowcast_covers_the_other_domains(client, services, domain, grid):
    await run_jobs(services, f"mosaic.{domain}")

    assert (await client.get(f"/nowcast?grid={grid}")).json()["isInCoverageArea"]


async def test_point_outside_every_domain_has_no_coverage(client):
    nowcast = (await client.get("/nowcast?grid=51.5,-0.1")).json()

    assert (nowcast["isInCoverageArea"], nowcast["parts"]) == (False, [])


async def test_nowcast_rejects_grid_with_two_decimals(client):
    assert (await client.get("/nowcast?grid=39.11,-94.6")).status_code == 422


@pytest.mark.parametrize("path", [NOWCAST_PATH, FRAMES_PATH])
async def test_route_is_unavailable_without_the_worker(client, path):
    assert (await client.get(path)).status_code == 503


@pytest.mark.parametrize("path", [NOWCAST_PATH, FRAMES_PATH])
async def test_route_is_unavailable_after_15_minutes(client, published_mosaic, clock, path):
    clock.advance_time(minutes=12)
    assert (await client.get(path)).status_code == 200

    clock.advance_time(seconds=1)
    assert (await client.get(path)).status_code == 503


async def test_frames_are_the_past_and_the_next_hour(client, published_mosaic):
    frames = await get_frames(client, PRECIPITATION_LAYER)

    assert [frame["isForecast"] for frame in frames] == [False] * 6 + [True] * 6
    times = [frames[index]["time"][11:16] for index in (0, 5, 6, 11)]
    assert times == ["17:50", "18:38", "18:50", "19:40"]


async def test_new_analysis_changes_the_forecast_frame_ids(
    client, services, published_mosaic, clock
):
    earlier = (await get_frames(client, PRECIPITATION_LAYER))[-1]
    clock.advance_time(minutes=2)
    await run_jobs(services, "mosaic.conus")

    later = (await get_frames(client, PRECIPITATION_LAYER))[-1]

    assert later["time"] == earlier["time"]
    assert later["id"] != earlier["id"]


async def test_tile_makes_no_provider_call(create_client, published_mosaic, providers):
    client = await create_client()
    providers.requests.clear()

    response = await client.get(await get_tile_url(client, PRECIPITATION_LAYER))

    assert len(decode_png(response).getcolors()) > 20
    assert providers.requests == []


@pytest.mark.parametrize(
    "frame_id", ["20270514T183600Z", "20270514T183800Z-2300", "20270514T183800Z-", "latest"]
)
async def test_unlisted_frame_is_not_found(client, published_mosaic, frame_id):
    response = await client.get(f"/imagery/tiles/{PRECIPITATION_LAYER}/{frame_id}/7/30/48.png")

    assert response.status_code == 404
