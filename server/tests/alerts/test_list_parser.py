import json
from datetime import timedelta

import pytest
from shapely import GeometryCollection, MultiPolygon, Point, Polygon, box

from echotop.alerts.list_parser import parse_alert_list
from echotop.core.errors import ProviderError
from tests.support.alert_features import (
    build_expired_references,
    build_feature,
    build_vtec,
    format_time,
)
from tests.support.fake_clock import START_TIME


def parse_messages(*features):
    return parse_alert_list(json.dumps({"features": features}).encode(), START_TIME).messages


def parse_ids(*features):
    return [message.alert.id for message in parse_messages(*features)]


def parse_alert(**properties):
    return parse_messages(build_feature(**properties))[0].alert


@pytest.mark.parametrize(
    "properties",
    [
        {"status": "Test"},
        {"status": "Exercise"},
        {"messageType": "Cancel"},
        {"parameters": build_vtec("CAN")},
        {"parameters": build_vtec("UPG")},
    ],
)
def test_inactive_message_is_dropped(properties):
    assert parse_ids(build_feature(**properties)) == []


def test_upgrade_that_also_starts_an_event_is_kept():
    assert parse_ids(build_feature(parameters=build_vtec("UPG", "NEW"))) == ["a"]


def test_repeated_id_is_listed_once():
    assert parse_ids(build_feature(), build_feature()) == ["a"]


@pytest.mark.parametrize(
    ("properties", "expected_ids"),
    [
        ({"messageType": "Update"}, ["b"]),
        ({"messageType": "Cancel"}, []),
        ({"status": "Test"}, ["a"]),
        ({"messageType": "Update", "area": None}, ["a"]),
        ({"messageType": "Cancel", "area": None}, []),
    ],
)
def test_only_a_usable_actual_message_supersedes_its_references(properties, expected_ids):
    later_feature = build_feature("b", references=[{"identifier": "a"}], **properties)

    assert parse_ids(build_feature("a"), later_feature) == expected_ids


def test_message_without_references_replaces_its_expired_references():
    assert parse_alert(parameters=build_expired_references("b", "c")).replaced_ids == ["b", "c"]


@pytest.mark.parametrize(
    "malformed_feature",
    [
        None,
        "text",
        {},
        {"properties": []},
        build_feature("b", event=None),
        build_feature("b", area=None),
    ],
)
def test_malformed_feature_does_not_drop_the_others(malformed_feature):
    assert parse_ids(malformed_feature, build_feature()) == ["a"]


@pytest.mark.parametrize(
    "properties",
    [
        {"severity": "Catastrophic"},
        {"description": None},
        {"status": None},
        {"onset": "later"},
        {"effective": None},
        {"expires": None, "ends": format_time(hours=1)},
        {"ends": "9999-12-31T23:59:59-05:00"},
        {"references": [{}]},
        {"parameters": {"VTEC": None}},
        {"affectedZones": None},
    ],
)
def test_invalid_optional_field_does_not_drop_its_alert(properties):
    assert parse_ids(build_feature(**properties)) == ["a"]


@pytest.mark.parametrize("body", [b"<html>", b"{}", b'{"features": null}', b'{"features": [{}]}'])
def test_unreadable_list_is_not_an_empty_list(body):
    with pytest.raises(ProviderError):
        parse_alert_list(body, START_TIME)


def test_alerts_without_an_id_get_distinct_stable_ids():
    features = [build_feature(None), build_feature(None, event="Flood Warning")]

    assert len(set(parse_ids(*features))) == 2
    assert parse_ids(*features) == parse_ids(*features)


def test_alert_without_an_end_time_expires_an_hour_after_the_poll():
    assert parse_alert(expires="soon").expires == START_TIME + timedelta(hours=1)


def test_expires_is_the_hazard_end():
    alert = parse_alert(expires=format_time(hours=-1), ends=format_time(hours=6))

    assert alert.expires == START_TIME + timedelta(hours=6)


def test_null_fields_fall_back():
    alert = parse_alert(expires=format_time(hours=1), ends=None, onset=None, headline=None)

    assert alert.expires == START_TIME + timedelta(hours=1)
    assert (alert.onset, alert.headline) == (alert.effective, "Tornado Warning")


def test_alerts_are_sorted_by_severity_and_then_by_onset_instant():
    alert_ids = parse_ids(
        build_feature("minor", severity="Minor", onset="2027-05-14T01:00:00Z"),
        build_feature("later", severity="Severe", onset="2027-05-14T12:30:00-07:00"),
        build_feature("earlier", severity="Severe", onset="2027-05-14T14:00:00-04:00"),
    )

    assert alert_ids == ["earlier", "later", "minor"]


@pytest.mark.parametrize(
    ("description", "expected_description"),
    [("TOREAX\n\nTake cover.", "Take cover."), ("DANGER\n\nTake cover.", "DANGER\n\nTake cover.")],
)
def test_only_the_product_code_is_removed(description, expected_description):
    alert = parse_alert(description=description, parameters={"AWIPSidentifier": ["TOREAX"]})

    assert alert.description == expected_description


@pytest.mark.parametrize(
    "geometry",
    [
        {},
        {"type": "Polygon", "coordinates": []},
        {"type": "Polygon", "coordinates": [[[0, 0], ["x", 1]]]},
        {"type": "Polygon", "coordinates": [[[39, -95], [39, -94], [40, -94], [39, -95]]]},
        {"type": "Point", "coordinates": [0, 0]},
        {"type": "Circle", "coordinates": [0, 0]},
    ],
)
def test_alert_with_unreadable_geometry_uses_its_zones(geometry):
    [message] = parse_messages({**build_feature(zone_ids=["county/MOC095"]), "geometry": geometry})

    assert (message.area, message.zone_ids) == (None, ("county/MOC095",))


@pytest.mark.parametrize(
    "area",
    [
        Polygon([(0, 0), (2, 2), (2, 0), (0, 2)]),
        GeometryCollection([Point(9, 9), box(0, 0, 1, 1), MultiPolygon([box(2, 0, 3, 1)])]),
    ],
    ids=["self-intersecting", "collection"],
)
def test_every_polygon_part_is_kept(area):
    [message] = parse_messages(build_feature(area=area))

    assert message.area.area == 2
