from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageColor

from echotop.imagery.legends import PRECIPITATION
from echotop.imagery.tile_images import HATCH_BACKGROUND, HATCH_LINE
from echotop.nowcast.tile_rendering import PIXEL_RATIO, render_tile
from tests.support.imagery import find_tile
from tests.support.mosaics import LATS, LONS, build_analysis, build_shower


def get_pixel(analysis, lon, lat, zoom=8, lead_minutes=0):
    tile = find_tile(lon, lat, zoom)
    image = Image.open(BytesIO(render_tile(analysis, lead_minutes, tile))).convert("RGBA")
    assert image.size == (512, 512)
    return image.getpixel([int(PIXEL_RATIO * value) for value in tile.convert_to_pixel(lon, lat)])


@pytest.mark.parametrize("zoom", [0, 3, 7, 10])
def test_rain_has_its_legend_color(zoom):
    stop = PRECIPITATION.stops[4]

    pixel = get_pixel(build_analysis(np.full(LONS.shape, stop.value)), -98.4, 38.4, zoom)

    assert pixel == pytest.approx(ImageColor.getcolor(stop.color, "RGBA"), abs=8)


def test_snow_has_its_legend_color():
    stop = PRECIPITATION.snow_stops[2]
    rates = np.full(LONS.shape, stop.value)

    pixel = get_pixel(build_analysis(rates, is_snow=rates > 0), -98.4, 38.4)

    assert pixel == pytest.approx(ImageColor.getcolor(stop.color, "RGBA"), abs=8)


@pytest.mark.parametrize(
    ("lon", "lat", "is_visible"),
    [(-98.405, 38.405, True), (-98.392, 38.405, False), (-98.405, 38.418, False)],
)
def test_single_cell_is_drawn_at_its_position(lon, lat, is_visible):
    rates = 20 * (np.isclose(LONS, -98.405) & np.isclose(LATS, 38.405))

    assert (get_pixel(build_analysis(rates), lon, lat, zoom=10)[3] > 0) == is_visible


def test_only_masked_cells_are_hatched():
    analysis = build_analysis(np.where(LONS < -98, -3, 0))

    assert get_pixel(analysis, -98.02, 38.4) in (HATCH_BACKGROUND, HATCH_LINE)
    assert get_pixel(analysis, -97.98, 38.4)[3] == 0


def test_forecast_tile_shows_the_moved_shower():
    analysis = build_analysis(build_shower(-99, 38))

    alphas = [get_pixel(analysis, lon, 38, lead_minutes=60)[3] for lon in (-99, -98.4)]

    assert alphas == [0, 255]
