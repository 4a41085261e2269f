import json
from datetime import timedelta

import pytest

from echotop.alerts.list_parser import parse_alert_list
from tests.support.alert_features import build_feature, format_time
from tests.support.fake_clock import START_TIME

OPEN_VTEC = {"VTEC": ["/O.CON.KEAX.FL.W.0009.000000T0000Z-000000T0000Z/"]}
CLOSED_VTEC = {"VTEC": ["/O.CON.KEAX.FL.W.0009.000000T0000Z-270515T0000Z/"]}


def parse_alert(**properties):
    body = json.dumps({"features": [build_feature(**properties)]}).encode()
    return parse_alert_list(body, START_TIME).messages[0].alert


@pytest.mark.parametrize(
    ("name", "value", "field", "expected"),
    [
        ("flashFloodDamageThreat", "CATASTROPHIC", "damageThreat", "catastrophic"),
        ("thunderstormDamageThreat", "DESTRUCTIVE", "damageThreat", "destructive"),
        ("tornadoDamageThreat", " Considerable", "damageThreat", "considerable"),
        ("tornadoDamageThreat", "BASE", "damageThreat", None),
        ("tornadoDetection", "RADAR INDICATED", "tornadoDetection", "radarIndicated"),
        ("tornadoDetection", "OBSERVED", "tornadoDetection", "observed"),
        ("flashFloodDetection", "OBSERVED", "tornadoDetection", None),
        ("maxHailSize", "1.75", "hailSizeIn", 1.75),
        ("maxHailSize", "Up to .75", "hailSizeIn", 0.75),
        ("maxHailSize", "0.00", "hailSizeIn", None),
        ("maxWindGust", "60 MPH", "windGustKt", 52.1),
        ("maxWindGust", "Up to 50 MPH", "windGustKt", 43.4),
        ("maxWindGust", "34 KTS", "windGustKt", 34),
        ("maxWindGust", "60", "windGustKt", None),
    ],
)
def test_parameter_is_decoded(name, value, field, expected):
    assert parse_alert(parameters={name: [value]}).model_dump()[field] == expected


def test_motion_has_the_direction_of_travel_and_every_position():
    value = "2027-05-14T18:26:00-00:00...storm...294DEG...29KT...39.2,-95.1 38.9,-95.25"

    motion = parse_alert(parameters={"eventMotionDescription": [value]}).motion

    assert motion.model_dump(mode="json") == {
        "time": "2027-05-14T18:26:00Z",
        "towardDeg": 114,
        "speedKt": 29,
        "positions": [{"lat": 39.2, "lon": -95.1}, {"lat": 38.9, "lon": -95.25}],
    }


@pytest.mark.parametrize(
    "values",
    [
        [],
        ["moving east"],
        ["soon...storm...294DEG...29KT...39.2,-95.1"],
        ["2027-05-14T18:26:00-00:00...storm...294DEG...29KT...139.2,-95.1"],
    ],
)
def test_unreadable_motion_does_not_drop_its_alert(values):
    assert parse_alert(parameters={"eventMotionDescription": values}).motion is None


@pytest.mark.parametrize(
    ("event", "headline", "expected_subject"),
    [
        ("Special Weather Statement", "ICY\nBRIDGES TONIGHT", "ICY BRIDGES TONIGHT"),
        ("Flash Flood Warning", "FLASH FLOOD EMERGENCY FOR ELM", "FLASH FLOOD EMERGENCY FOR ELM"),
        (
            "Gale Warning",
            "SMALL CRAFT ADVISORY IN EFFECT TODAY... ...GALE WARNING IN EFFECT FRIDAY",
            "GALE WARNING IN EFFECT FRIDAY",
        ),
        (
            "Tornado Warning",
            "TORNADO EMERGENCY FOR ELM... ...A TORNADO WARNING REMAINS IN EFFECT",
            "TORNADO EMERGENCY FOR ELM",
        ),
        ("Air Quality Alert", "OZONE ADVISORY FOR ELM", "OZONE ADVISORY FOR ELM"),
        ("Fire Weather Watch", "RED FLAG WARNING REMAINS IN EFFECT TODAY", None),
    ],
)
def test_subject_is_the_headline_of_the_alerts_own_event(event, headline, expected_subject):
    alert = parse_alert(event=event, parameters={"NWSheadline": [headline]})

    assert alert.subject == expected_subject


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"parameters": OPEN_VTEC}, True),
        ({"expires": None}, True),
        ({"parameters": OPEN_VTEC, "ends": format_time(hours=1)}, False),
        ({"parameters": CLOSED_VTEC}, False),
        ({}, False),
    ],
)
def test_only_a_hazard_without_an_end_is_until_further_notice(properties, expected):
    assert parse_alert(**properties).is_until_further_notice is expected


def test_listed_open_ended_alert_outlasts_its_message_expiry():
    alert = parse_alert(parameters=OPEN_VTEC, expires=format_time(minutes=-5))

    assert alert.expires == START_TIME + timedelta(minutes=10)
