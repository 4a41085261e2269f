import gzip
from unittest.mock import patch

import pytest

from echotop.aviation.map_thinning import group_stations
from tests.support.jobs import run_jobs

LOS_ANGELES_BBOX = "-119,33,-118,34"


async def get_map(client, bbox, zoom):
    return (await client.get("/aviation/map", params={"bbox": bbox, "zoom": zoom})).json()


def get_ids(station_map):
    return {station["icao"] for station in station_map["stations"]}


def stub_los_angeles_metars(providers, klax_weather, khhr_weather, khhr_hour=18):
    """KLAX is the major airport, and its marker overlaps that of KHHR at every zoom."""
    reports = [("KLAX", 18, klax_weather), ("KHHR", khhr_hour, khhr_weather)]
    rows = [
        f"METAR {icao} 14{hour}00Z 18005KT {weather},{icao},2027-05-14T{hour}:00:00Z"
        for icao, hour, weather in reports
    ]
    text = "\n".join(["raw_text,station_id,observation_time", *rows])
    providers.stub_response("metars.cache", content=gzip.compress(text.encode()))


async def test_map_has_category_and_wind(client):
    station_map = await get_map(client, "-97,37,-92,41", 10)

    stations = {station["icao"]: station for station in station_map["stations"]}
    categories = {station["category"] for station in stations.values()}
    assert categories == {"VFR", "MVFR", "IFR", "LIFR", "Unknown"}
    assert stations["KMCI"]["wind"]["gustKt"] == 24
    assert station_map["totalCount"] == len(stations)


async def test_request_after_the_layout_job_ranks_no_station(client, services):
    await run_jobs(services, "aviation")

    with patch("echotop.aviation.map_service.compute_severity") as compute_severity:
        station_map = await get_map(client, "-97,37,-92,41", 10)

    assert "KMCI" in get_ids(station_map)
    compute_severity.assert_not_called()


async def test_vfr_station_has_its_weather_codes(client):
    stations = (await get_map(client, "-95,39,-94,40", 10))["stations"]

    station = next(station for station in stations if station["icao"] == "KMKC")
    assert (station["category"], station["weatherCodes"]) == ("VFR", ["VCTS", "CB"])


@pytest.mark.parametrize(
    ("klax_weather", "khhr_weather", "expected_id"),
    [
        ("10SM CLR", "10SM CLR", "KLAX"),
        ("10SM CLR", "10SM BKN020", "KHHR"),
        ("10SM CLR", "10SM VCTS SCT040", "KHHR"),
        ("2SM TSRA OVC008", "1/2SM FG OVC002", "KHHR"),
    ],
)
async def test_thinning_prefers_the_worst_weather_then_the_major_airport(
    client, providers, klax_weather, khhr_weather, expected_id
):
    stub_los_angeles_metars(providers, klax_weather, khhr_weather)

    assert get_ids(await get_map(client, LOS_ANGELES_BBOX, 7)) == {expected_id}


async def test_stale_report_does_not_outrank_a_current_one(client, providers):
    stub_los_angeles_metars(providers, "10SM CLR", "1/2SM FG OVC002", khhr_hour=16)

    assert get_ids(await get_map(client, LOS_ANGELES_BBOX, 7)) == {"KLAX"}


@pytest.mark.parametrize(
    ("klax_weather", "expected_ids"), [("2SM BR OVC008", ["KHHR"]), ("2SM TSRA OVC008", [])]
)
async def test_only_a_marker_without_a_hazard_includes_a_hidden_hazard(
    client, providers, klax_weather, expected_ids
):
    stub_los_angeles_metars(providers, klax_weather, "10SM VCTS SCT040")

    [station] = (await get_map(client, LOS_ANGELES_BBOX, 7))["stations"]

    assert [other["icao"] for other in station["overlappedStations"]] == expected_ids


async def test_total_count_includes_hidden_stations(client):
    assert (await get_map(client, LOS_ANGELES_BBOX, 7))["totalCount"] == 2


async def test_station_has_the_sky_fields_that_a_ceiling_limit_reads(client, providers):
    stub_los_angeles_metars(providers, "CAVOK", "CAVOK")

    [station] = (await get_map(client, LOS_ANGELES_BBOX, 7))["stations"]

    assert (station["isCeilingKnown"], station["cloudLayers"][0]["cover"]) == (True, "NSC")


async def test_thinning_is_independent_of_bbox(client):
    wide_ids = get_ids(await get_map(client, "-98,36,-91,42", 7))
    southern_ids = get_ids(await get_map(client, "-98,36,-91,39", 7))

    assert southern_ids
    assert southern_ids < wide_ids


async def test_bbox_can_cross_the_antimeridian(client):
    assert get_ids(await get_map(client, "140,10,-150,25", 5)) == {"PGUM", "PHNL"}


def test_thinning_separates_neighbors_in_adjacent_cells():
    positions = {f"K{index:03}": (0, index / 100) for index in range(100)}

    marker_ids = {group[0] for group in group_stations(positions, 8).values()}

    # 62 points are 0.341° at zoom 8.
    assert marker_ids == {"K000", "K035", "K070"}


async def test_marker_includes_its_overlapped_stations_at_the_highest_zoom(client):
    [station] = (await get_map(client, LOS_ANGELES_BBOX, 10))["stations"]

    overlapped = [(other["icao"], other["name"]) for other in station["overlappedStations"]]
    assert (station["icao"], overlapped) == ("KLAX", [("KHHR", "Hawthorne Muni")])


async def test_unthinned_map_lists_every_station(client):
    response = await client.get(f"/aviation/map?bbox={LOS_ANGELES_BBOX}&isThinned=false")

    assert get_ids(response.json()) == {"KLAX", "KHHR"}


async def test_open_ocean_has_no_stations(client):
    assert get_ids(await get_map(client, "-141,0,-140,1", 10)) == set()
