import pytest
import shapely

from echotop.imagery.relay.catalog import LAYERS
from tests.support.imagery import decode_png, find_tile, get_tile_url

PLACES = {
    "Kansas City": (-94.6, 39.1),
    "Key West": (-81.8, 24.6),
    "Caribou": (-68.0, 46.9),
    "Anchorage": (-149.9, 61.2),
    "Juneau": (-134.4, 58.3),
    "Honolulu": (-157.9, 21.3),
    "San Juan": (-66.1, 18.5),
    "Hagåtña": (144.7, 13.5),
}
PLACES_BEYOND_RADAR_RANGE = {
    "Utqiagvik": (-156.8, 71.3),
    "Guadalajara": (-103.3, 20.7),
    "Bermuda": (-64.8, 32.3),
    "Pago Pago": (-170.7, -14.3),
    "Presidio": (-104.4, 29.6),
    "Tonopah": (-117.2, 38.1),
}


async def list_covering_layers(client, lon_lat):
    layers = (await client.get("/imagery/layers")).json()["layers"]
    return [
        layer
        for layer in layers
        if any(
            shapely.contains_xy(shapely.Polygon(rings[0], rings[1:]), *lon_lat)
            for rings in layer["coverage"]
        )
    ]


@pytest.mark.parametrize("name", PLACES)
async def test_every_product_covers_each_region(client, name):
    layers = await list_covering_layers(client, PLACES[name])

    assert len({layer["product"] for layer in layers}) == 8


@pytest.mark.parametrize("name", PLACES)
async def test_reflectivity_has_two_sources_in_each_region(client, name):
    layers = await list_covering_layers(client, PLACES[name])

    source_ids = [layer["sourceId"] for layer in layers if layer["product"] == "reflectivity"]
    assert source_ids == ["ncep", "iem"]


@pytest.mark.parametrize("name", PLACES_BEYOND_RADAR_RANGE)
async def test_radar_coverage_excludes_points_beyond_radar_range(client, name):
    layers = await list_covering_layers(client, PLACES_BEYOND_RADAR_RANGE[name])

    assert {layer["kind"] for layer in layers} == {"satellite", "lightning"}


async def test_every_layer_serves_a_tile(client):
    for layer in LAYERS.values():
        point = layer.area.coverage.representative_point()
        url = await get_tile_url(client, layer.id, find_tile(point.x, point.y, zoom=10))

        assert decode_png(await client.get(url)).size == (256, 256), layer.id
