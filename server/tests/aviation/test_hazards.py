from tests.support.advisories import build_feature
from tests.support.jobs import run_jobs

KANSAS_CITY_PATH = "/aviation/hazards?bbox=-97,38,-93,41"


async def get_source_states(client):
    sources = (await client.get(KANSAS_CITY_PATH)).json()["sources"]
    return {source["name"]: source["state"] for source in sources}


async def test_area_has_each_product(client):
    advisories = (await client.get(KANSAS_CITY_PATH)).json()["advisories"]

    assert {item["product"] for item in advisories} == {"convective_sigmet", "cwa", "gairmet"}


async def test_bbox_can_cross_the_antimeridian(client):
    advisories = (await client.get("/aviation/hazards?bbox=179,50,-179,60")).json()["advisories"]

    assert [item["seriesId"] for item in advisories] == ["INDIA 2", "102"]


async def test_requests_share_the_polled_files(client, providers):
    await client.get(KANSAS_CITY_PATH)
    await client.get("/aviation/hazards?bbox=0,0,1,1")

    assert providers.count_requests() == 3


async def test_failed_feed_does_not_hide_the_others(client, providers):
    providers.stub_response("/sigmet", 500)

    states = await get_source_states(client)

    assert states == {"sigmets": "unavailable", "cwas": "current", "gairmets": "current"}


async def test_feed_that_misses_polls_is_outdated(client, services, providers, clock):
    await run_jobs(services, "aviation")
    providers.stub_response("/cwa", 500)
    clock.advance_time(minutes=16)
    await run_jobs(services, "aviation")

    assert (await get_source_states(client))["cwas"] == "outdated"


async def test_feed_with_an_invalid_record_is_incomplete(client, providers):
    features = [build_feature(), build_feature(validTimeTo=None)]
    providers.stub_response("/sigmet", json={"features": features})

    assert (await get_source_states(client))["sigmets"] == "incomplete"


async def test_failure_of_every_feed_is_503(client, providers):
    providers.inject_fault("error")

    assert (await client.get(KANSAS_CITY_PATH)).status_code == 503


async def test_suddenly_empty_feed_keeps_its_advisories(client, services, providers, clock):
    features = [build_feature(rawSigmet=f"SIGMET {index}") for index in range(20)]
    providers.stub_response("/sigmet", json={"features": features})
    await run_jobs(services, "aviation.sigmets")
    providers.stub_response("/sigmet", json={"features": []})
    clock.advance_time(minutes=3)
    await run_jobs(services, "aviation.sigmets")

    advisories = (await client.get(KANSAS_CITY_PATH)).json()["advisories"]

    assert sum(item["product"] == "sigmet" for item in advisories) == 20
