from datetime import datetime, timedelta
from itertools import pairwise

import pytest

from echotop.providers.imagery.sources import NCEP
from tests.support.imagery import GIBS_LAYER, IEM_LAYER, NCEP_LAYER, get_frames

NCEP_FRAMES_URL = f"/imagery/layers/{NCEP_LAYER}/frames"


def build_capabilities(name, times):
    return f"""<WMS_Capabilities xmlns="http://www.opengis.net/wms"><Layer>
        <Layer><Name>other</Name><Dimension name="time">2027-05-14T18:01:00Z</Dimension>
            <Style><Name>conus_bref_qcd</Name></Style></Layer>
        <Layer><Name>{name}</Name><Dimension name="time">{times}</Dimension></Layer>
    </Layer></WMS_Capabilities>"""


@pytest.mark.parametrize(
    ("layer_id", "expected_minutes"),
    [(NCEP_LAYER, 6), (IEM_LAYER, 5), (GIBS_LAYER, 10), ("nowcoast-lightningDensity-network", 15)],
)
async def test_twelve_frames_are_evenly_spaced(client, layer_id, expected_minutes):
    times = [datetime.fromisoformat(frame["time"]) for frame in await get_frames(client, layer_id)]

    steps = [round((later - earlier).total_seconds() / 60) for earlier, later in pairwise(times)]
    assert steps[:-1] == [expected_minutes] * 10
    assert abs(steps[-1] - expected_minutes) <= expected_minutes / 2


async def test_last_frame_is_the_newest_listed_time(client):
    assert (await get_frames(client))[-1]["time"] == "2027-05-14T18:38:04Z"


async def test_refresh_keeps_the_earlier_frames(client, clock):
    previous_frames = await get_frames(client)
    clock.advance_time(minutes=6)

    assert (await get_frames(client))[:-2] == previous_frames[1:-1]


async def test_processes_share_one_time_list_request(create_client, providers):
    await get_frames(await create_client())
    await get_frames(await create_client())

    assert providers.count_requests("GetCapabilities") == 1


async def test_provider_failure_returns_last_frames_with_their_fetch_time(client, clock, providers):
    expected = (await client.get(NCEP_FRAMES_URL)).json()
    clock.advance_time(minutes=10)
    providers.inject_fault("error")

    assert (await client.get(NCEP_FRAMES_URL)).json() == expected


async def test_unknown_layer_is_not_found(client, providers):
    response = await client.get("/imagery/layers/unknown/frames")

    assert (response.status_code, response.json()["parameter"]) == (404, "layerId")
    assert providers.requests == []


@pytest.mark.parametrize("name", ["conus_bref_qcd", "conus:conus_bref_qcd"])
async def test_wms_layer_matches_with_or_without_workspace(client, providers, name):
    body = build_capabilities(name, "2027-05-14T18:36:04.000Z")
    providers.stub_response("GetCapabilities", text=body)

    assert [frame["time"] for frame in await get_frames(client)] == ["2027-05-14T18:36:04Z"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("Service unavailable", id="not XML"),
        pytest.param("<ServiceExceptionReport/>", id="exception"),
        pytest.param(build_capabilities("renamed", "2027-05-14T18:36:00Z"), id="missing layer"),
        pytest.param(build_capabilities("conus_bref_qcd", "yesterday"), id="invalid time"),
        pytest.param(build_capabilities("conus_bref_qcd", "2027-05-13T18:36:00Z"), id="expired"),
    ],
)
async def test_unusable_capabilities_are_a_provider_failure(client, providers, body):
    providers.stub_response("GetCapabilities", text=body)

    assert (await client.get(NCEP_FRAMES_URL)).status_code == 503


async def test_frame_below_min_remaining_lifetime_is_omitted(client, clock, providers):
    time = clock.now - NCEP.max_frame_age + timedelta(minutes=1)
    capabilities = build_capabilities("conus_bref_qcd", time.isoformat())
    providers.stub_response("GetCapabilities", text=capabilities)

    assert (await client.get(NCEP_FRAMES_URL)).status_code == 503


async def test_gibs_time_without_imagery_is_omitted(client):
    # The fake lists 18:20 and returns 404 for its tiles.
    assert (await get_frames(client, GIBS_LAYER))[-1]["time"] == "2027-05-14T18:10:00Z"


async def test_gibs_domain_accepts_gaps_instants_and_dates(client, providers):
    domain = (
        "2027-05-14/2027-05-14T16:20:00Z/PT10M,2027-05-14T17:00:00Z,"
        "2027-05-14T17:50:00Z/2027-05-14T18:00:00Z/PT10M"
    )
    body = f"<Domains><DimensionDomain><Domain>{domain}</Domain></DimensionDomain></Domains>"
    providers.stub_response(".xml", text=body)

    times = [frame["time"][11:16] for frame in await get_frames(client, GIBS_LAYER)]
    assert times == ["16:10", "16:20", "17:00", "17:50", "18:00"]


async def test_iem_list_ends_in_the_future(client, clock, providers):
    await get_frames(client, IEM_LAYER)

    assert datetime.fromisoformat(providers.requests[0].url.params["end"]) > clock.now
