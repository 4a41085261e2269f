import pytest
from shapely import MultiPolygon, box
from shapely.geometry import mapping

from tests.support.alert_features import KANSAS_CITY_ZONE, build_feature, build_zone_feature
from tests.support.jobs import run_jobs


async def test_alert_matches_by_zone_id_before_geometry_arrives(stub_alert_list, fetch_alerts):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE))

    [alert] = (await fetch_alerts())["alerts"]

    assert (alert["polygon"], alert["localArea"]) == (None, None)


@pytest.mark.parametrize(
    ("same_code", "is_match"), [("029095", True), ("029000", True), ("020049", False)]
)
async def test_civil_alert_matches_by_same_code(
    stub_alert_list, fetch_alert_ids, same_code, is_match
):
    civil_feature = build_feature("civil", area=None, geocode={"SAME": [same_code]})
    stub_alert_list(build_feature("polygon"), civil_feature)

    assert ("civil" in await fetch_alert_ids()) is is_match


async def test_zone_id_at_a_cell_corner_matches(stub_alert_list, fetch_alert_ids, providers):
    stub_alert_list(build_zone_feature("fire/KSZ104"))
    properties = {"fireWeatherZone": "https://api.weather.gov/zones/fire/KSZ104"}
    providers.stub_response("/points/39.15,-94.65", json={"properties": properties})

    assert await fetch_alert_ids() == ["a"]


async def test_zone_id_includes_the_zone_type(stub_alert_list, fetch_alert_ids, providers):
    stub_alert_list(build_feature("polygon"), build_zone_feature("fire/KSZ104"))
    properties = {"forecastZone": "https://api.weather.gov/zones/forecast/KSZ104"}
    providers.stub_response("/points/", json={"properties": properties})

    assert await fetch_alert_ids() == ["polygon"]


async def test_island_between_samples_matches_by_geometry(
    stub_alert_list, fetch_alert_ids, providers, services
):
    stub_alert_list(build_zone_feature("forecast/KSZ104"))
    area = MultiPolygon([box(-97, 38, -96, 39), box(-94.62, 39.12, -94.6199, 39.1201)])
    providers.stub_response("/zones/", json={"geometry": mapping(area)})

    await run_jobs(services, "alerts")

    assert await fetch_alert_ids() == ["a"]


async def test_adjacent_zones_merge_into_one_ring(stub_alert_list, fetch_alerts, services):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE, "forecast/MOZ050"))
    await run_jobs(services, "alerts")

    [alert] = (await fetch_alerts("39.1,-94.3"))["alerts"]

    for polygon in (alert["polygon"], alert["localArea"]["polygon"]):
        assert (polygon["type"], len(polygon["coordinates"])) == ("Polygon", 1)


async def test_local_area_is_partial_while_a_zone_is_missing(
    stub_alert_list, fetch_alerts, services
):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE, "forecast/KSZ104"))
    await run_jobs(services, "alerts")

    [alert] = (await fetch_alerts())["alerts"]

    assert alert["localArea"]["isPartial"] is True


@pytest.fixture
async def stored_zone(stub_alert_list, client, services):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE))
    await run_jobs(services, "alerts")


@pytest.mark.usefixtures("stored_zone")
async def test_new_process_reads_zones_from_the_database(create_client, providers):
    providers.inject_fault("error")

    response = await (await create_client()).get("/alerts?grid=39.1,-94.6")

    assert response.json()["alerts"][0]["polygon"]["type"] == "Polygon"


@pytest.mark.usefixtures("stored_zone")
@pytest.mark.parametrize(("day_count", "expected_request_count"), [(27, 1), (29, 2)])
async def test_zone_is_refetched_after_four_weeks(
    services, providers, clock, day_count, expected_request_count
):
    clock.advance_time(days=day_count)

    await run_jobs(services, "alerts")

    assert providers.count_requests("/zones/") == expected_request_count


@pytest.mark.usefixtures("stored_zone")
async def test_failed_refetch_keeps_the_stored_zone(fetch_alerts, services, providers, clock):
    providers.stub_response("/zones/", json={"geometry": None})
    clock.advance_time(days=29)

    await run_jobs(services, "alerts")

    assert (await fetch_alerts())["alerts"][0]["polygon"]["type"] == "Polygon"


async def test_failed_zone_is_retried(stub_alert_list, fetch_alerts, services, providers, clock):
    stub_alert_list(build_zone_feature(KANSAS_CITY_ZONE))
    providers.inject_fault("error", path_prefix="/api.weather.gov/zones")
    await run_jobs(services, "alerts")
    providers.inject_fault("none")

    clock.advance_time(minutes=2)
    await run_jobs(services, "alerts")

    assert (await fetch_alerts())["alerts"][0]["polygon"]["type"] == "Polygon"


@pytest.mark.usefixtures("client")
async def test_run_stops_after_one_batch_at_the_rate_limit(services, providers):
    providers.stub_response("/zones/", 403)

    await run_jobs(services, "alerts")

    assert providers.count_requests("/zones/") == 8
