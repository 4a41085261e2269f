import gzip
import json

import pytest

from tests.support.advisories import build_box, build_feature

MID_ROUTE_BOX = build_box(-92.8, 38, -92.2, 40)


async def request_route(client, ids="KMKC,KSTL", altitude_ft=5500):
    return await client.get("/aviation/route", params={"ids": ids, "altitudeFt": altitude_ft})


async def get_route(client, **options):
    return (await request_route(client, **options)).raise_for_status().json()


async def list_sigmet_matches(client, providers, feature, **options):
    providers.stub_response("/sigmet", json={"features": [feature]})
    matches = (await get_route(client, **options))["advisories"]
    return [match for match in matches if match["advisory"]["product"] == "sigmet"]


async def test_stations_are_in_the_order_flown(client):
    route = await get_route(client)

    airports = [(item["icao"], round(item["distanceNm"])) for item in route["airports"]]
    assert airports == [("KMKC", 0), ("KSTL", 198)]
    assert [item["icao"] for item in route["nearbyStations"]] == ["KRCM", "KMHL", "KCOU"]


async def test_sample_flight_starts_in_a_convective_sigmet(client):
    match = (await get_route(client))["advisories"][0]

    assert match["advisory"]["seriesId"] == "41C"
    assert match["crossings"] == [{"startNm": 0, "endNm": pytest.approx(59, abs=1)}]


@pytest.mark.parametrize(
    ("properties", "expected_count"),
    [
        ({"base": 24000, "top": 39000}, 0),
        ({"base": 13000, "top": 39000}, 1),
        ({"base": 0, "top": 4000}, 0),
        ({"top": 4000, "rawSigmet": "TOP ABV FL040"}, 1),
        ({}, 1),
        ({"hazard": "TS", "base": 24000, "top": 39000}, 1),
        ({"hazard": "TS", "top": 4000}, 1),
    ],
)
async def test_altitude_filter_at_cruise(client, providers, properties, expected_count):
    feature = build_feature(MID_ROUTE_BOX, **properties)

    matches = await list_sigmet_matches(client, providers, feature, altitude_ft=12_500)

    assert len(matches) == expected_count


async def test_layer_below_cruise_is_crossed_in_climb_and_descent(client, providers):
    feature = build_feature(base=0, top=4000)

    (match,) = await list_sigmet_matches(client, providers, feature, altitude_ft=12_500)

    ranges = [(round(item["startNm"]), round(item["endNm"])) for item in match["crossings"]]
    assert ranges == [(0, 21), (176, 198)]


@pytest.mark.parametrize(("south", "expected_crossings"), [(39.3, [[]]), (39.5, [])])
async def test_area_beside_the_route_matches_within_25_nm(
    client, providers, south, expected_crossings
):
    feature = build_feature(build_box(-92.8, south, -92.2, 41))

    matches = await list_sigmet_matches(client, providers, feature)

    assert [match["crossings"] for match in matches] == expected_crossings


@pytest.mark.parametrize(
    ("altitude_ft", "expected_altitudes"), [(5500, [2800, 2500]), (9500, [2800, 2500, 11000])]
)
async def test_aircraft_reports_are_filtered_by_altitude(client, altitude_ft, expected_altitudes):
    reports = (await get_route(client, altitude_ft=altitude_ft))["aircraftReports"]

    assert [report["altitudeFt"] for report in reports] == expected_altitudes


@pytest.mark.parametrize(
    ("url_part", "source_name"),
    [
        ("metars.cache", "metars"),
        ("tafs.cache", "tafs"),
        ("aircraftreports.cache", "aircraft_reports"),
        ("gairmets.cache", "gairmets"),
        ("/v1/forecast", "winds"),
    ],
)
async def test_failed_source_is_named(client, providers, url_part, source_name):
    providers.stub_response(url_part, 500)

    sources = (await get_route(client))["sources"]

    assert [item["name"] for item in sources if item["state"] != "current"] == [source_name]


async def test_failed_runway_lookup_is_null(client, providers):
    providers.stub_response("/api/data/airport", 500)

    assert (await get_route(client))["airports"][0]["runways"] is None


async def test_route_in_alaska_is_outside_the_gairmet_area(client):
    assert not (await get_route(client, ids="PANC,PABR"))["isInGairmetArea"]


async def test_route_between_k_stations_in_alaska_is_outside_the_gairmet_area(client, providers):
    stations = [
        {"icaoId": "K4KA", "lat": 61, "lon": -165},
        {"icaoId": "KCJX", "lat": 62, "lon": -158},
    ]
    providers.stub_response("stations.cache", content=gzip.compress(json.dumps(stations).encode()))

    assert not (await get_route(client, ids="K4KA,KCJX"))["isInGairmetArea"]


@pytest.mark.parametrize(
    ("ids", "altitude_ft", "expected_parameter", "expected_text"),
    [
        ("KMKC", 5500, "ids", "2 to 6"),
        ("KMKC,KSTL,KCOU,KSGF,KJLN,KICT,KOMA", 5500, "ids", "2 to 6"),
        ("KMKC,ZZZZ", 5500, "ids", "unknown station ZZZZ"),
        ("KMKC,KSTL,kmkc", 5500, "ids", "repeats the station KMKC"),
        ("KJFK,KLAX", 5500, "ids", "at most 1500 nm"),
        ("KMKC,KSTL", 60_000, "altitudeFt", "45000"),
        ("KMKC,KDEN", 4500, "altitudeFt", "elevation of KDEN"),
    ],
)
async def test_invalid_route_is_422(client, ids, altitude_ft, expected_parameter, expected_text):
    response = await request_route(client, ids, altitude_ft)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)
    assert expected_text in response.json()["message"]


async def test_six_station_route_is_below_40_kb(client):
    response = await request_route(client, "KDEN,KICT,KMCI,KSTL,KORD,KDSM", 11_500)

    assert len(gzip.compress(response.raise_for_status().content, 4)) < 40_000
