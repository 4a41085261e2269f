import pytest

from echotop.aviation.directory import build_directory
from echotop.aviation.station_search import StationSearcher
from echotop.providers.aviation_weather.payloads import StationPayload


async def search_ids(client, **params):
    response = await client.get("/aviation/stations", params=params)
    return [station["icao"] for station in response.json()["stations"]]


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("JFK", "KJFK"),
        (" lhr ", "EGLL"),
        ("kmc", "KMCI"),
        ("13k", "K13K"),
        ("John F. Kennedy", "KJFK"),
        ("LaGuardia", "KLGA"),
        ("St. Louis", "KSTL"),
        ("saint louis", "KSTL"),
        ("ohare", "KORD"),
        ("O’Hare", "KORD"),
        ("sao paulo", "SBGR"),
        ("Portland, ME", "KPWM"),
        ("Kansas City International Airport", "KMCI"),
    ],
)
async def test_search_ranks_the_expected_station_first(client, query, expected_id):
    assert (await search_ids(client, query=query))[0] == expected_id


async def test_exact_code_precedes_a_name_match(client):
    assert await search_ids(client, query="COU") == ["KCOU", "KUKL"]


@pytest.mark.parametrize("query", ["", "?!", "xyzzy"])
async def test_search_without_match_is_empty(client, query):
    assert await search_ids(client, query=query) == []


async def test_nearest_stations_are_ordered_and_exclude_a_stale_station(client):
    station_ids = await search_ids(client, grid="39.1,-94.6")

    assert station_ids[:3] == ["KMKC", "KMCI", "KLXT"]
    assert "KGPH" not in station_ids


@pytest.mark.parametrize(("station_id", "expected_iata"), [("KMCI", "MCI"), ("K13K", None)])
async def test_station_has_its_iata_code(client, station_id, expected_iata):
    response = await client.get("/aviation/stations", params={"query": station_id})

    assert response.json()["stations"][0]["iata"] == expected_iata


async def test_station_has_its_weather_codes(client):
    response = await client.get("/aviation/stations", params={"query": "KMCI"})

    assert response.json()["stations"][0]["weatherCodes"] == ["-TSRA", "BR", "CB"]


async def test_open_ocean_has_no_nearest_station(client):
    assert await search_ids(client, grid="0.0,-140.0") == []


@pytest.mark.parametrize("params", [{}, {"grid": "39.12,-94.6"}, {"grid": "1,1", "query": "JFK"}])
async def test_invalid_parameters_are_rejected(client, params):
    assert (await client.get("/aviation/stations", params=params)).status_code == 422


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("JFK LAX ORD", {"JFK": "KJFK", "LAX": "KLAX", "ORD": "KORD"}),
        ("kjfk,lhr", {"KJFK": "KJFK", "LHR": "EGLL"}),
        ("hnl→anc", {"HNL": "PHNL", "ANC": "PANC"}),
        ("JFK XQZ", {"JFK": "KJFK"}),
        ("JFK airport", {}),
        ("JFK Kennedy", {}),
        ("los angeles", {}),
    ],
)
async def test_only_a_list_of_codes_is_resolved(client, query, expected_ids):
    response = await client.get("/aviation/stations", params={"query": query})

    assert response.json()["stationIdsByCode"] == expected_ids


def search_directory(names_by_id, query):
    payloads = [
        StationPayload(icao_id=station_id, iata_id=station_id[1:], site=name)
        for station_id, name in names_by_id.items()
    ]
    return StationSearcher(build_directory(payloads), names_by_id).search_text(query)


def test_name_that_consists_of_codes_lists_both_readings():
    names_by_id = {"KRED": "Reedsville", "KOAK": "Oakland", "KRDK": "Red Oak Muni"}

    result = search_directory(names_by_id, "red oak")

    assert [entry.station.icao for entry in result.entries] == ["KRDK", "KRED", "KOAK"]
    assert result.station_ids_by_code == {}


def test_code_that_starts_the_name_of_another_listed_station_is_resolved():
    result = search_directory({"KHOU": "Houston/Hobby", "KIAH": "Houston/Bush"}, "HOU IAH")

    assert result.station_ids_by_code == {"HOU": "KHOU", "IAH": "KIAH"}
