import asyncio
import gzip

import pytest

from tests.support.jobs import run_jobs

METAR_HEADER = "raw_text,station_id,observation_time\n"


async def get_lookup(client, ids):
    response = await client.get("/aviation", params={"ids": ids})
    assert response.status_code == 200
    return response.json()


def stub_metar_file(providers, *rows):
    body = gzip.compress((METAR_HEADER + "\n".join(rows)).encode())
    providers.stub_response("metars.cache", content=body)


async def test_station_has_decoded_metar_and_taf(client):
    [station] = (await get_lookup(client, "KMCI"))["stations"]

    assert station["name"] == "Kansas City Intl"
    assert station["metar"]["raw"].startswith("SPECI KMCI 141829Z COR 22014G24KT 4SM -TSRA")
    assert (station["metar"]["category"], station["metar"]["ceilingFt"]) == ("IFR", 800)
    assert station["metar"]["isCorrection"]
    assert station["taf"]["validTo"] == "2027-05-15T18:00:00Z"


@pytest.mark.parametrize("ids", ["KLAX,KJFK", "klax kjfk", " KLAX,\nKjfk, ", "KLAX,KJFK,klax"])
async def test_ids_are_normalized_and_keep_their_order(client, ids):
    lookup = await get_lookup(client, ids)

    assert [station["icao"] for station in lookup["stations"]] == ["KLAX", "KJFK"]


@pytest.mark.parametrize(
    "ids", ["", "JFK", "KJFKX", "KJF!", "@WA", "KJFK,ÄBCD", ",".join(f"K{n:03}" for n in range(11))]
)
async def test_invalid_ids_are_rejected_without_a_provider_call(client, providers, ids):
    response = await client.get("/aviation", params={"ids": ids})

    assert (response.status_code, response.json()["parameter"]) == (422, "ids")
    assert providers.count_requests() == 0


async def test_unknown_id_does_not_exclude_other_stations(client):
    lookup = await get_lookup(client, "ZZZZ,K13K")

    assert [station["icao"] for station in lookup["stations"]] == ["K13K"]
    assert lookup["notFoundIds"] == ["ZZZZ"]


async def test_provider_calls_do_not_depend_on_request_count(client, providers):
    await asyncio.gather(*(get_lookup(client, f"KMCI,Z{index:03}") for index in range(150)))

    assert providers.count_requests("/data/cache/") == 3
    assert providers.count_requests("/api/data/") == 0


async def test_station_that_leaves_the_cache_file_keeps_its_last_report(
    client, services, providers, clock
):
    [expected_station] = (await get_lookup(client, "KLXT"))["stations"]
    stub_metar_file(providers, "METAR KJFK 142051Z 10SM CLR,KJFK,2027-05-14T20:51:00.000Z")
    clock.advance_time(hours=3)
    await run_jobs(services, "aviation")

    lookup = await get_lookup(client, "KLXT")

    assert lookup["fetchedAt"] == "2027-05-14T21:41:00Z"
    assert lookup["stations"] == [expected_station]
    assert providers.count_requests("/api/data/metar") == 0


async def test_station_absent_from_feed_makes_one_history_call(client, providers):
    await get_lookup(client, "KGPH,KMCI")
    [station] = (await get_lookup(client, "KGPH"))["stations"]

    assert station["metar"]["observedAt"] == "2027-05-14T14:53:00Z"
    assert providers.count_requests("/api/data/metar") == 1


async def test_failed_history_call_is_not_reported_as_not_found(client, providers):
    providers.stub_response("/api/data/metar", 500)

    lookup = await get_lookup(client, "KGPH,KMCI")

    assert [station["icao"] for station in lookup["stations"]] == ["KMCI"]
    assert (lookup["notFoundIds"], lookup["unavailableIds"]) == ([], ["KGPH"])


async def test_client_at_its_miss_limit_still_gets_current_reports(client, settings):
    for index in range(settings.miss_limits.aviation.burst):
        await client.get(f"/aviation/runways?stationId=Z{index:03}")

    lookup = await get_lookup(client, "KGPH,KMCI")

    assert (len(lookup["stations"]), lookup["unavailableIds"]) == (1, ["KGPH"])


async def test_station_without_taf_differs_from_taf_outage(client):
    lookup = await get_lookup(client, "KLXT")

    assert lookup["stations"][0]["taf"] is None
    assert lookup["tafFetchedAt"] == "2027-05-14T18:41:00Z"


async def test_metar_is_served_when_the_other_files_fail(client, providers):
    providers.stub_response("tafs.cache", 500)
    providers.stub_response("stations.cache", 500)

    lookup = await get_lookup(client, "KMCI")

    assert lookup["stations"][0]["metar"]["category"] == "IFR"
    assert lookup["tafFetchedAt"] is None


async def test_provider_outage_keeps_reports_and_their_fetch_time(
    client, services, providers, clock
):
    expected_lookup = await get_lookup(client, "KMCI")
    providers.inject_fault("error")
    clock.advance_time(minutes=30)
    await run_jobs(services, "aviation")

    assert await get_lookup(client, "KMCI") == expected_lookup


async def test_provider_outage_without_data_is_503(client, providers):
    providers.inject_fault("error")

    assert (await client.get("/aviation?ids=KMCI")).status_code == 503


async def test_observed_at_defaults_to_the_provider_time(client, providers):
    stub_metar_file(providers, "METAR KJFK 18010KT 10SM CLR,KJFK,2027-05-14T17:51:00.000Z")

    [station] = (await get_lookup(client, "KJFK"))["stations"]

    assert station["metar"]["observedAt"] == "2027-05-14T17:51:00Z"
