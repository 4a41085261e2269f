import pytest


@pytest.mark.parametrize(
    ("kp", "expected_level"), [(0, 0), (4.33, 0), (4.67, 1), (5.67, 2), (8.67, 4), (9, 5)]
)
async def test_kp_has_storm_level(client, providers, kp, expected_level):
    providers.stub_response("k-index", json=[{"time_tag": "2027-05-14T15:00:00", "Kp": kp}])

    readings = (await client.get("/products/kp-index")).json()["kpIndex"]

    assert readings == [{"time": "2027-05-14T15:00:00Z", "kp": kp, "stormLevel": expected_level}]


async def test_kp_index_covers_three_days(client):
    assert len((await client.get("/products/kp-index")).json()["kpIndex"]) == 24


async def test_empty_kp_list_is_provider_failure(client, providers):
    providers.stub_response("k-index", json=[])

    assert (await client.get("/products/kp-index")).status_code == 503


async def test_missing_scale_is_null(client, providers):
    levels = {"R": {"Scale": None}, "S": {"Scale": "0"}, "G": {"Scale": "3"}}
    row = {"DateStamp": "2027-05-14", "TimeStamp": "18:40:00", **levels}
    providers.stub_response("noaa-scales", json={"0": row})

    scales = (await client.get("/products/space-weather-scales")).json()["scales"]

    assert (scales["radioBlackoutLevel"], scales["geomagneticLevel"]) == (None, 3)


async def test_space_weather_text_without_issue_line_is_provider_failure(client, providers):
    providers.stub_response(".txt", text="Service unavailable")

    assert (await client.get("/products/space-weather-forecast")).status_code == 503


async def test_strongest_storm_is_first(client):
    storms = (await client.get("/products/active-storms")).json()["storms"]

    assert [(row["name"], row["category"]) for row in storms] == [("Blanca", 3), ("Ana", None)]


async def test_empty_storm_list_has_request_time_as_issue_time(client, clock):
    clock.advance_time(days=240)

    product = (await client.get("/products/active-storms")).json()

    assert (product["storms"], product["issuedAt"]) == ([], "2028-01-09T18:41:00Z")


async def test_storm_links_to_its_advisory(client):
    storm = (await client.get("/products/active-storms")).json()["storms"][0]

    advisory = (await client.get(f"/products/{storm['advisory']['id']}")).json()

    assert advisory["text"]["byline"].startswith("Hurricane Blanca Advisory")


async def test_body_without_storm_list_is_provider_failure(client, providers):
    providers.stub_response("CurrentStorms", json={})

    assert (await client.get("/products/active-storms")).status_code == 503
