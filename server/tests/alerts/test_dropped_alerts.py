"""An alert without a readable event or area must not read as the absence of alerts."""

import pytest
from shapely import box

from tests.support.alert_features import KANSAS_CITY_ZONE, build_feature, format_time

DENVER_AREA = box(-105.2, 39.5, -104.8, 39.9)


async def test_dropped_alert_is_not_an_empty_list(client, stub_alert_list):
    stub_alert_list(build_feature("a", DENVER_AREA), build_feature("b", event=None))

    assert (await client.get("/alerts?grid=39.1,-94.6")).status_code == 503


@pytest.mark.parametrize("url", ["/alerts?grid=39.1,-94.6", "/alerts/map?bbox=-96,38,-94,40"])
@pytest.mark.parametrize(
    ("fields", "is_complete"),
    [
        ({"event": None}, False),
        ({"event": None, "area": DENVER_AREA}, True),
        ({"event": None, "area": None, "zone_ids": [KANSAS_CITY_ZONE]}, False),
        ({"event": None, "area": None, "zone_ids": ["forecast/AKZ701"]}, True),
        ({"event": None, "ends": format_time(minutes=-1)}, True),
        ({"area": None, "severity": "Extreme"}, False),
        ({"area": None, "severity": "Minor"}, True),
    ],
)
async def test_response_is_incomplete_only_where_a_dropped_alert_can_apply(
    client, stub_alert_list, url, fields, is_complete
):
    stub_alert_list(build_feature("a"), build_feature("b", **fields))

    assert (await client.get(url)).json()["isComplete"] is is_complete
