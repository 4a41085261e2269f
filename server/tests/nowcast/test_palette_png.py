from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from echotop.nowcast.palette_png import encode_palette_png


@pytest.mark.parametrize("color_count", [1, 7, 256])
def test_decoded_image_has_the_color_of_each_index(color_count):
    random = np.random.default_rng(1)
    colors = random.integers(256, size=(color_count, 4), dtype=np.uint8)
    indexes = random.integers(color_count, size=(30, 50), dtype=np.uint8)

    image = Image.open(BytesIO(encode_palette_png(indexes, colors)))

    np.testing.assert_array_equal(image.convert("RGBA"), colors[indexes])
