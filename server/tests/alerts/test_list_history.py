"""A new alert is never withheld, and a suspect list is incomplete."""

import pytest
from shapely import box

from tests.support.alert_features import (
    build_expired_references,
    build_feature,
    build_vtec,
    format_time,
)
from tests.support.jobs import run_jobs

TEXAS_AREA = box(-99, 30, -98, 31)
REDUCED_AREA = box(-94.7, 39, -94.5, 39.2)


def build_distant_features(count, id_prefix="distant", **properties):
    return [
        build_feature(f"{id_prefix}{index}", TEXAS_AREA, **properties) for index in range(count)
    ]


@pytest.fixture
def poll_list(stub_alert_list, services, clock):
    async def poll_after_delay(*features, delay_minutes=1, **fields):
        stub_alert_list(*features, **fields)
        clock.advance_time(minutes=delay_minutes)
        await run_jobs(services, "alerts.list")

    return poll_after_delay


@pytest.fixture
def fetch_quiet_cell_status(client):
    async def fetch_status():
        return (await client.get("/alerts?grid=39.7,-105.0")).status_code

    return fetch_status


async def test_new_warning_in_a_halved_list_is_served_at_once(poll_list, fetch_alert_ids):
    await poll_list(*build_distant_features(40))

    await poll_list(build_feature("new"), *build_distant_features(15))

    assert await fetch_alert_ids() == ["new"]


@pytest.mark.parametrize("remaining_count", [0, 22, 34])
async def test_truncated_list_keeps_the_omitted_warning(poll_list, fetch_alerts, remaining_count):
    await poll_list(build_feature(), *build_distant_features(39))

    await poll_list(*build_distant_features(remaining_count))
    await poll_list(*build_distant_features(remaining_count))

    body = await fetch_alerts()
    assert ([alert["id"] for alert in body["alerts"]], body["isComplete"]) == (["a"], False)


@pytest.mark.parametrize(("remaining_count", "expected_status"), [(55, 503), (89, 503), (94, 200)])
async def test_only_a_large_loss_makes_every_cell_incomplete(
    poll_list, fetch_quiet_cell_status, remaining_count, expected_status
):
    await poll_list(*build_distant_features(100))

    await poll_list(*build_distant_features(remaining_count))

    assert await fetch_quiet_cell_status() == expected_status


async def test_list_is_complete_when_omitted_alerts_return(poll_list, fetch_quiet_cell_status):
    for count in (40, 10, 40):
        await poll_list(*build_distant_features(count))

    assert await fetch_quiet_cell_status() == 200


async def test_lasting_omission_is_a_cancellation(poll_list, fetch_alert_ids):
    await poll_list(build_feature(), *build_distant_features(39))
    await poll_list(*build_distant_features(10))

    await poll_list(*build_distant_features(10), delay_minutes=15, updated=format_time(minutes=17))

    assert await fetch_alert_ids() == []


@pytest.mark.parametrize(
    ("properties", "expected_ids"),
    [
        ({"severity": "Extreme"}, ["a"]),
        ({"severity": "Severe"}, ["a"]),
        ({"severity": "Unknown", "urgency": "Immediate"}, ["a"]),
        ({"severity": "Moderate"}, []),
    ],
)
async def test_single_omitted_alert_is_retained_if_severe(
    poll_list, fetch_alert_ids, properties, expected_ids
):
    await poll_list(build_feature(**properties), *build_distant_features(39))

    await poll_list(*build_distant_features(39))

    assert await fetch_alert_ids() == expected_ids


async def test_single_omission_is_a_cancellation_after_two_minutes(poll_list, fetch_alert_ids):
    await poll_list(build_feature(), *build_distant_features(39))
    await poll_list(*build_distant_features(39))

    await poll_list(*build_distant_features(39), delay_minutes=2)

    assert await fetch_alert_ids() == []


async def test_cancel_message_ends_a_severe_alert_at_once(poll_list, fetch_alert_ids):
    await poll_list(build_feature())

    await poll_list(build_feature("b", messageType="Cancel", references=[{"identifier": "a"}]))

    assert await fetch_alert_ids() == []


@pytest.mark.parametrize(("action", "expected_ids"), [("EXT", ["b"]), ("CAN", []), ("UPG", [])])
async def test_expired_reference_is_not_retained(poll_list, fetch_alert_ids, action, expected_ids):
    await poll_list(build_feature("a"))

    parameters = build_vtec(action) | build_expired_references("a")
    await poll_list(build_feature("b", REDUCED_AREA, parameters=parameters))

    assert await fetch_alert_ids() == expected_ids


@pytest.mark.parametrize(
    ("differences", "expected_ids"),
    [({}, {"b"}), ({"area": REDUCED_AREA}, {"a", "b"}), ({"event": "Flood Warning"}, {"a", "b"})],
)
async def test_only_a_reissue_for_the_same_event_and_area_replaces_an_omitted_alert(
    poll_list, fetch_alert_ids, differences, expected_ids
):
    await poll_list(build_feature("a"))

    await poll_list(build_feature("b", **differences))

    assert set(await fetch_alert_ids()) == expected_ids


async def test_retained_update_replaces_its_listed_reference(poll_list, fetch_alert_ids):
    await poll_list(build_feature("b", REDUCED_AREA, references=[{"identifier": "a"}]))

    await poll_list(build_feature("a"))
    await poll_list(build_feature("a"))

    assert await fetch_alert_ids() == ["b"]


async def test_small_losses_in_consecutive_lists_leave_the_list_complete(poll_list, client):
    for count in (20, 16, 12):
        await poll_list(*build_distant_features(count))

    assert (await client.get("/alerts/warnings")).json()["isComplete"]


async def test_update_in_a_truncated_list_replaces_its_reference(poll_list, fetch_alert_ids):
    await poll_list(build_feature(), *build_distant_features(39))

    await poll_list(build_feature("update", references=[{"identifier": "a"}]))

    assert await fetch_alert_ids() == ["update"]


async def test_simultaneous_expiry_is_not_a_truncation(poll_list, fetch_quiet_cell_status):
    await poll_list(build_feature(), *build_distant_features(39, ends=format_time(minutes=2)))

    await poll_list(build_feature())

    assert await fetch_quiet_cell_status() == 200


async def test_reissue_without_references_is_not_a_truncation(poll_list, fetch_quiet_cell_status):
    await poll_list(*build_distant_features(40))

    await poll_list(*build_distant_features(38, "reissued"))

    assert await fetch_quiet_cell_status() == 200


async def test_empty_first_list_is_incomplete(poll_list, fetch_quiet_cell_status):
    await poll_list(updated=format_time())

    assert await fetch_quiet_cell_status() == 503


@pytest.mark.parametrize("invalid_time", [None, "unknown", format_time(days=1)])
async def test_invalid_update_time_does_not_outdate_later_lists(
    poll_list, fetch_alerts, invalid_time
):
    await poll_list(*build_distant_features(1), updated=invalid_time)

    await poll_list(build_feature(), *build_distant_features(1), updated=format_time(minutes=-3))

    body = await fetch_alerts()
    assert ([alert["id"] for alert in body["alerts"]], body["isComplete"]) == (["a"], True)


async def test_older_list_with_a_new_alert_is_merged_and_incomplete(poll_list, fetch_alerts):
    await poll_list(build_feature("a"), updated=format_time())

    await poll_list(build_feature("b"), updated=format_time(minutes=-1))

    body = await fetch_alerts()
    assert ({alert["id"] for alert in body["alerts"]}, body["isComplete"]) == ({"a", "b"}, False)


async def test_older_list_does_not_restore_a_superseded_alert(poll_list, fetch_alert_ids):
    await poll_list(build_feature("b", references=[{"identifier": "a"}]), updated=format_time())

    await poll_list(build_feature("a"), updated=format_time(minutes=-1))

    assert await fetch_alert_ids() == ["b"]


@pytest.mark.parametrize("updated", [format_time(minutes=1), None])
@pytest.mark.parametrize(("frozen_minutes", "expected_status"), [(9, 200), (10, 503)])
async def test_frozen_list_is_incomplete_after_ten_minutes(
    poll_list, fetch_quiet_cell_status, updated, frozen_minutes, expected_status
):
    await poll_list(build_feature(), updated=updated)

    await poll_list(build_feature(), updated=updated, delay_minutes=frozen_minutes)

    assert await fetch_quiet_cell_status() == expected_status
