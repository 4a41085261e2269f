import pytest

from tests.support.alert_features import build_feature, build_zone_feature, format_time


async def fetch_warnings(client):
    return (await client.get("/alerts/warnings")).raise_for_status().json()


@pytest.mark.parametrize(
    ("properties", "is_listed"),
    [
        ({"event": "Gale Warning", "severity": "Moderate"}, True),
        ({"event": "Evacuation Immediate", "severity": "Unknown", "urgency": "Immediate"}, True),
        ({"event": "Tornado Watch"}, False),
        ({"event": "Tsunami Watch", "urgency": "Immediate"}, False),
        ({"event": "Flood Advisory", "severity": "Minor", "urgency": "Immediate"}, False),
        ({"expires": format_time(minutes=-1)}, False),
    ],
)
async def test_only_active_warnings_are_listed(client, stub_alert_list, properties, is_listed):
    stub_alert_list(build_feature(**properties))

    assert bool((await fetch_warnings(client))["warnings"]) is is_listed


async def test_bbox_selects_the_warning_on_the_map(client, stub_alert_list):
    stub_alert_list(build_feature("a"))
    (warning,) = (await fetch_warnings(client))["warnings"]

    response = await client.get("/alerts/map", params={"bbox": warning["bbox"]})

    assert [alert["id"] for alert in response.json()["alerts"]] == ["a"]


async def test_warning_without_geometry_has_no_bbox(client, stub_alert_list):
    stub_alert_list(build_zone_feature("forecast/MOZ049"))

    assert [warning["bbox"] for warning in (await fetch_warnings(client))["warnings"]] == [None]


async def test_unreadable_alert_makes_the_list_incomplete(client, stub_alert_list):
    stub_alert_list(build_feature("a"), build_feature("b", event=None))

    assert (await fetch_warnings(client))["isComplete"] is False


async def test_warning_expires_between_polls(client, stub_alert_list, clock):
    stub_alert_list(build_feature(expires=format_time(minutes=1)))
    await fetch_warnings(client)

    clock.advance_time(minutes=1)

    assert (await fetch_warnings(client))["warnings"] == []
