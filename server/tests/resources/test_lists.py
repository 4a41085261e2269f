import json

import pytest

from dev.fake_providers.resources import sample_lists
from echotop.core.errors import ProviderError
from echotop.providers.cameras import payloads
from echotop.providers.weather_radio.client import parse_transmitters
from tests.support.fake_clock import START_TIME

TRANSMITTER = sample_lists.list_transmitters()[0]
RIVER_CAMERA = sample_lists.list_river_cameras(START_TIME)[0]
VOLCANO_CAMERA = sample_lists.list_volcano_cameras(START_TIME)[0]


def parse_transmitter_rows(rows):
    return parse_transmitters(f"var cclData = {json.dumps(rows)};".encode())


@pytest.mark.parametrize("lat", ["", "n/a", "NaN", "91"])
def test_transmitter_with_invalid_position_is_skipped(lat):
    rows = [TRANSMITTER, {**TRANSMITTER, "callsign": "WXA00", "lat": lat}]

    assert [row.call_sign for row in parse_transmitter_rows(rows)] == ["KID77"]


def test_unrecognized_transmitter_status_is_unknown():
    assert parse_transmitter_rows([{**TRANSMITTER, "status": "PLANNED"}])[0].status == "unknown"


@pytest.mark.parametrize("rows", [[], [{"call_sign": "KID77"}]])
def test_list_without_valid_transmitter_is_rejected(rows):
    with pytest.raises(ProviderError):
        parse_transmitter_rows(rows)


def test_buoy_without_image_is_excluded():
    body = json.dumps(sample_lists.list_buoy_cameras(START_TIME)).encode()

    assert [camera.code for camera in payloads.parse_buoy_cameras(body)] == ["46027"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"hideCam": True},
        {"camName": "Test Camera"},
        {"camDesc": "Partner monitoring site"},
        {"newestImageDT": None},
        {"lat": "0", "lng": "0"},
        {"lat": "-0325366"},
    ],
)
def test_unusable_river_camera_is_excluded(overrides):
    body = json.dumps([RIVER_CAMERA, {**RIVER_CAMERA, **overrides}]).encode()

    assert len(payloads.parse_river_cameras(body)) == 1


@pytest.mark.parametrize("overrides", [{"faaInd": "Y"}, {"externalUrl": "https://ski.test/a.jpg"}])
def test_third_party_volcano_camera_is_excluded(overrides):
    body = json.dumps({"webcams": [VOLCANO_CAMERA, {**VOLCANO_CAMERA, **overrides}]}).encode()

    assert len(payloads.parse_volcano_cameras(body)) == 1
