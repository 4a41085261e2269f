import json
from datetime import UTC, datetime

from shapely import LineString, MultiLineString, Point, box

from echotop.outlooks.cyclones import parse_cyclones
from tests.support.outlook_features import build_collection, build_feature

ADVISORY = {"binnumber": "AT1", "advisnum": "7A"}
EARLIER_ADVISORY = ADVISORY | {"advisnum": "7"}
COAST = LineString([(-80.1, 25.8), (-80.0, 26.7)])


def build_point(**overrides):
    properties = {
        "idp_subset": "al012027",
        "idp_filedate": datetime(2027, 8, 31, 18, tzinfo=UTC).timestamp() * 1000,
        "stormname": "Hurricane Ana",
        "validtime": "31/1500",
        "maxwind": 80,
        "tcdvlp": "Hurricane",
    }
    return build_feature(Point(-75.4, 24.2), **ADVISORY | properties | overrides)


def parse_cyclone(points, cones=(), segments=()):
    layers = (points, cones, segments)
    return parse_cyclones(*(json.dumps(build_collection(*rows)).encode() for rows in layers))[0]


def test_track_continues_into_the_next_month():
    cyclone = parse_cyclone([build_point(validtime="02/0000"), build_point()])

    assert [f"{point.time:%m-%d %H}" for point in cyclone.track] == ["08-31 15", "09-02 00"]


def test_wind_of_9999_is_missing():
    assert parse_cyclone([build_point(maxwind=9999)]).track[0].wind_kt is None


def test_every_coastal_segment_is_kept():
    segments = [
        build_feature(COAST, tcww="HWR", **ADVISORY),
        build_feature(MultiLineString([COAST, COAST]), tcww="NEW", **ADVISORY),
    ]

    alerts = parse_cyclone([build_point()], segments=segments).coastal_alerts

    assert [alert.kind for alert in alerts] == ["hurricaneWarning", "other", "other"]


def test_layers_of_another_advisory_are_unavailable():
    cone = build_feature(box(-80, 23, -74, 28), **EARLIER_ADVISORY)
    segment = build_feature(COAST, tcww="HWR", **EARLIER_ADVISORY)

    cyclone = parse_cyclone([build_point()], [cone], [segment])

    assert (cyclone.cone, cyclone.coastal_alerts) == (None, None)


async def test_sample_tracks_start_at_the_active_storms(client):
    storms = (await client.get("/products/active-storms")).json()["storms"]

    cyclones = (await client.get("/outlooks/cyclones")).json()["cyclones"]

    assert {(row["id"], row["track"][0]["lat"], row["track"][0]["lon"]) for row in cyclones} == {
        (storm["id"], storm["lat"], storm["lon"]) for storm in storms
    }
