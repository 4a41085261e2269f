import pytest
from PIL import Image

from echotop.imagery.layer import LayerRegistry, build_frame
from echotop.imagery.schemas import ImageryFrames
from echotop.imagery.tile_images import encode_png
from tests.support.fake_clock import START_TIME
from tests.support.imagery import build_readiness_url, decode_png, get_tile_url


class RenderedLayer:
    id = source_id = "rendered"
    native_zoom = 6

    async def list_frames(self):
        frames = [build_frame(self.id, "first", START_TIME)]
        return ImageryFrames(source="Test", fetched_at=START_TIME, frames=frames)

    async def load_tile(self, frame_id, tile):
        return encode_png(Image.new("RGBA", (512, 512), "green"))


class UnlistedCatalog:
    def describe_layers(self):
        return []

    def find_layer(self, layer_id):
        return RenderedLayer() if layer_id == RenderedLayer.id else None


@pytest.fixture(autouse=True)
def unlisted_catalog(services):
    services.layers = LayerRegistry([UnlistedCatalog()])


async def test_enlarged_tile_keeps_the_tile_size_of_its_layer(client):
    response = await client.get(await get_tile_url(client, RenderedLayer.id))

    assert decode_png(response).size == (512, 512)


async def test_unlisted_layer_reports_readiness(client):
    response = await client.get(build_readiness_url(["first"], RenderedLayer.id))

    assert response.json() == {"frames": [{"id": "first", "state": "ready"}]}
