import pytest

from dev.fake_providers.resources.sample_lists import list_river_cameras
from echotop.core.settings.resources import ResourcesSettings

KANSAS_CITY, HARBOR, ANCHORAGE, LONDON = "39.1,-94.6", "42.1,-124.3", "61.2,-149.9", "51.5,-0.1"


async def fetch_resources(client, grid=KANSAS_CITY):
    return (await client.get("/resources", params={"grid": grid})).json()


async def test_resources_reject_position_finer_than_grid(client):
    assert (await client.get("/resources?grid=39.09,-94.6")).status_code == 422


async def test_assigned_station_precedes_nearest_stations(client):
    stations = (await fetch_resources(client, "39.6,-94.8"))["radioStations"]

    assert [(row["callSign"], row["isAssigned"], row["status"]) for row in stations] == [
        ("KID77", True, "normal"),
        ("KEC77", False, "normal"),
        ("KZZ85", False, "degraded"),
    ]


async def test_links_contain_only_grid_point(client):
    resources = await fetch_resources(client)

    assert [link["url"] for link in resources["flightLinks"]] == [
        "https://globe.adsb.fi/?lat=39.1&lon=-94.6&zoom=9&hideSideBar",
        "https://www.flightradar24.com/39.1,-94.6/9",
    ]
    assert resources["faaCameraUrl"] == "https://weathercams.faa.gov/map/-96.1,37.6,-93.1,40.6"


async def test_setting_removes_flight_links(create_client):
    client = await create_client(resources=ResourcesSettings(has_flight_links=False))

    resources = await fetch_resources(client)

    assert (resources["flightLinks"], resources["airportLink"]) == ([], None)


async def test_grid_point_outside_coverage_has_no_radio_or_cameras(client):
    resources = await fetch_resources(client, LONDON)

    assert resources["radioStations"] == resources["cameras"] == []
    assert (resources["faaCameraUrl"], resources["unavailableSections"]) == (None, [])


async def test_grid_points_share_one_call_per_list(client, providers):
    await fetch_resources(client, KANSAS_CITY)
    await fetch_resources(client, HARBOR)

    assert providers.count_requests("ccl-data") == providers.count_requests("/nims/") == 1


async def test_radio_list_failure_does_not_affect_cameras(client, providers):
    providers.stub_response("ccl-data", html="<html>[]</html>")

    resources = await fetch_resources(client)

    assert (resources["unavailableSections"], len(resources["cameras"])) == (["radio"], 4)


async def test_point_lookup_failure_does_not_affect_faa_link(client, providers):
    providers.stub_response("/points/", 503)

    assert (await fetch_resources(client))["faaCameraUrl"] is not None


async def test_html_camera_list_marks_cameras_unavailable(client, providers):
    providers.stub_response("/nims/", html="<html>Maintenance</html>")

    assert (await fetch_resources(client))["unavailableSections"] == ["cameras"]


async def test_stale_radio_list_has_unknown_status(client, clock):
    await fetch_resources(client)
    clock.advance_time(hours=7)

    stations = (await fetch_resources(client))["radioStations"]

    assert {station["status"] for station in stations} == {"unknown"}


@pytest.mark.parametrize("status_code", [401, 403, 429])
async def test_refused_camera_list_is_empty_and_not_retried(client, providers, clock, status_code):
    providers.stub_response("/nims/", status_code)
    await fetch_resources(client)
    clock.advance_time(minutes=30)

    resources = await fetch_resources(client)

    assert resources["cameras"] == resources["unavailableSections"] == []
    assert providers.count_requests("/nims/") == 1


async def test_camera_with_stale_image_is_excluded(client, clock):
    await fetch_resources(client)
    clock.advance_time(hours=25)

    assert (await fetch_resources(client))["cameras"] == []


@pytest.mark.parametrize("grid", [KANSAS_CITY, HARBOR, ANCHORAGE])
async def test_thumbnail_is_proxied(client, grid):
    camera = (await fetch_resources(client, grid))["cameras"][-1]

    response = await client.get(camera["thumbnailPath"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_thumbnail_host_comes_from_settings(client, providers, clock):
    row = {**list_river_cameras(clock())[0], "smallDir": "https://other.test/720/River_0/"}
    providers.stub_response("/nims/", json=[row])

    await client.get((await fetch_resources(client))["cameras"][0]["thumbnailPath"])

    assert providers.requests[-1].url.host == "usgs-nims-images.s3.amazonaws.com"


@pytest.mark.parametrize("camera_id", ["unknown", "river-0"])
async def test_unknown_camera_is_404(client, camera_id):
    assert (await client.get(f"/resources/cameras/{camera_id}/thumbnail")).status_code == 404
