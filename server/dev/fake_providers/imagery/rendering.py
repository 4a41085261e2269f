"""Draws the sample weather in each product's colors."""

from datetime import datetime

import numpy as np
from PIL import Image, ImageColor

from dev.fake_providers.imagery.storm import MIN_ECHO_DBZ, Field, Scene
from echotop.geo.tiles import TILE_SIZE, Extent, convert_to_lon_lat
from echotop.imagery.relay.definition import LayerDefinition
from echotop.imagery.schemas import ImageryLegend
from echotop.imagery.tile_images import encode_png

LIGHTNING_CELL_DEG = 0.08
COLOR_COUNT = 61
TRANSPARENT_INDEX = COLOR_COUNT


def render_tile(layer: LayerDefinition, extent_m: Extent, time: datetime, hours: float) -> bytes:
    min_x, min_y, max_x, max_y = extent_m
    fractions = (np.arange(TILE_SIZE) + 0.5) / TILE_SIZE
    xs, ys = min_x + fractions * (max_x - min_x), max_y - fractions * (max_y - min_y)
    coordinates = np.array(list(map(convert_to_lon_lat, xs, ys)))
    if layer.kind == "lightning":
        coordinates = np.round(coordinates / LIGHTNING_CELL_DEG) * LIGHTNING_CELL_DEG
    scene = Scene(coordinates[:, 0], coordinates[:, 1], time, hours)
    return _apply_legend(_compute_levels(layer, scene), layer.legend)


def _compute_levels(layer: LayerDefinition, scene: Scene) -> Field:
    """Return each pixel's position on the legend, from 0 to 1, or NaN where it is transparent."""
    if layer.kind == "satellite":
        return scene.compute_cloud_height()
    dbz = scene.compute_reflectivity_dbz()
    if layer.product == "lightningDensity":
        return np.where(dbz >= 36, (dbz - 36) / 36, np.nan)
    if layer.product == "precipitationType":
        levels = _classify_precipitation(layer.legend, scene, dbz)
    else:
        gain = {"compositeReflectivity": 1.1, "echoTops": 0.9}.get(layer.product, 1)
        levels = gain * (dbz - MIN_ECHO_DBZ) / 60
    return np.where(dbz >= MIN_ECHO_DBZ, levels, np.nan)


def _classify_precipitation(legend: ImageryLegend, scene: Scene, dbz: Field) -> Field:
    last_index = len(legend.stops) - 1
    levels = {stop.category: index / last_index for index, stop in enumerate(legend.stops)}
    return np.select(
        [dbz >= 57, dbz >= 40, scene.compute_snow_mask()],
        [levels["hail"], levels["convection"], levels["snow"]],
        levels["warmRain"],
    )


def _apply_legend(levels: Field, legend: ImageryLegend) -> bytes:
    stop_colors = np.array([ImageColor.getrgb(stop.color) for stop in legend.stops])
    stop_levels, palette_levels = (
        np.linspace(0, 1, len(stop_colors)),
        np.linspace(0, 1, COLOR_COUNT),
    )
    channels = [np.interp(palette_levels, stop_levels, channel) for channel in stop_colors.T]
    indexes = np.round(np.clip(levels, 0, 1) * (COLOR_COUNT - 1))
    image = Image.fromarray(np.nan_to_num(indexes, nan=TRANSPARENT_INDEX).astype(np.uint8))
    image.putpalette(np.column_stack(channels).astype(np.uint8).tobytes() + bytes(3))
    image.info["transparency"] = TRANSPARENT_INDEX
    return encode_png(image)
