"""Draws each family of sample chart. A squall line is just west of Kansas City in all of them."""

import math
from itertools import pairwise
from random import Random

from PIL import Image

from dev.fake_providers.products.canvas import (
    BAR_HEIGHT,
    HEIGHT,
    UNITED_STATES,
    WIDTH,
    Area,
    Legend,
    MapCanvas,
    Point,
    Region,
)

COLD_COLOR, WARM_COLOR = "#1544d6", "#d61f26"
FLASH_LEGEND = [("1", "#2b5cff"), ("8", "#27d3e6"), ("32", "#f5e642"), ("128 flashes", "#ff4d2e")]
PRESSURE_CENTERS = [
    ("L", 996, Area(-95.5, 42, 10, 7, 30)),
    ("H", 1026, Area(-114, 42, 9, 7)),
    ("H", 1022, Area(-74, 32, 10, 7, 20)),
]
STORM_AREAS = [Area(-95.6, 38.8, 5, 0.9, 62), Area(-81.4, 28, 2, 0.8, 110), Area(-77, 42, 2, 0.7)]


def draw_outlook(
    title: str, legend: Legend, areas: list[Area], region: Region = UNITED_STATES
) -> Image.Image:
    """Draw every legend level in the first area, and only the two lowest in the others."""
    canvas = MapCanvas(region)
    for index, area in enumerate(areas):
        _draw_contours(canvas, area, legend if index == 0 else legend[:2])
    canvas.draw_borders()
    return canvas.finish_chart(title, legend)


def draw_anomalies(title: str, legend: Legend, below_lon: float) -> Image.Image:
    canvas = MapCanvas()
    _draw_contours(canvas, Area(below_lon, 39.5, 10, 7, 10), legend[:2])
    _draw_contours(canvas, Area(-116, 40, 8, 5.5, 110), legend[2:])
    canvas.draw_borders()
    return canvas.finish_chart(title, legend)


def draw_surface_chart(title: str, lon_offset: float = 0) -> Image.Image:
    canvas = MapCanvas()
    legend = [("Rain", "#8fd694"), ("Thunderstorms", "#f2a65a")]
    _draw_contours(canvas, Area(-95 + lon_offset, 38, 5.5, 2.4, 62), legend)
    _draw_contours(canvas, Area(-123.5, 45, 4, 2, 80), legend[:1])
    canvas.draw_borders()
    for symbol, pressure_hpa, area in PRESSURE_CENTERS:
        for scale in (0.35, 0.65, 0.95):
            isobar = [(lon + lon_offset, lat) for lon, lat in area.build_ring(scale)]
            canvas.draw_path(isobar, "#8a4b2d", 3)
        x, y = canvas.project_point((area.lon + lon_offset, area.lat))
        color = WARM_COLOR if symbol == "L" else COLD_COLOR
        canvas.draw_label((x, y - 10), symbol, color, 84)
        canvas.draw_label((x - 8, y - 62), str(pressure_hpa), color)
    steps = [index / 14 for index in range(15)]
    cold_front = [(-95.7 + lon_offset - 2 * t - 7 * t**3, 41 - 11 * t) for t in steps]
    warm_front = [(-94.5 + lon_offset + 14 * t, 41.4 - 4 * t**2) for t in steps]
    _draw_front(canvas, cold_front, COLD_COLOR)
    _draw_front(canvas, warm_front, WARM_COLOR)
    return canvas.finish_chart(
        title, [("Cold front", COLD_COLOR), ("Warm front", WARM_COLOR), *legend]
    )


def draw_lightning(region: Region) -> Image.Image:
    canvas = MapCanvas(region, is_dark=True)
    random = Random(1)
    for area in STORM_AREAS:
        for step in range(14):
            canvas.fill_ring(area.build_ring(2.2 - step / 10), "#ffffff14")
        for level, (_, color) in enumerate(FLASH_LEGEND):
            for _ in range(320 // 2**level):
                lon, lat = random.choice(area.build_ring(random.random() * (1 - level / 6)))
                x, y = canvas.project_point((lon, lat))
                canvas.draw.rectangle((x - 5, y - 5, x + 5, y + 5), color)
    canvas.draw_borders()
    return canvas.finish_chart("Flash Extent Density", FLASH_LEGEND)


def draw_aurora() -> Image.Image:
    canvas = MapCanvas(Region(-96, 44, 38), is_dark=True)
    for color, max_width_deg in (("#35f06a12", 8), ("#f2e94e12", 2.5)):
        for step in range(1, 17):
            width_deg = max_width_deg * step / 16
            axis = [(lon, 55 + (lon + 92) ** 2 / 400) for lon in range(-170, -20, 2)]
            south_edge: list[Point] = [(lon, lat - width_deg) for lon, lat in axis]
            north_edge: list[Point] = [(lon, lat + width_deg) for lon, lat in reversed(axis)]
            canvas.fill_ring(south_edge + north_edge, color)
    canvas.draw_borders()
    legend = [("10%", "#1f8a45"), ("30%", "#35f06a"), ("50% chance of aurora", "#f2e94e")]
    return canvas.finish_chart("Aurora Forecast", legend)


def draw_solar_overview() -> Image.Image:
    canvas = MapCanvas(is_dark=True)
    canvas.draw.rectangle((0, 0, WIDTH, HEIGHT), "#10141a")
    legend = [("X-ray flux", "#ff6b5e"), ("Proton flux", "#5db2ff"), ("Magnetic field", "#5ee08a")]
    random = Random(2)
    for index, (_, color) in enumerate(legend):
        top = BAR_HEIGHT + 30 + index * 306
        for x in range(40, WIDTH - 200, 190):
            canvas.draw.rectangle((x, top, x + 190, top + 280), outline="#39424d", width=2)
        values = [
            (x, 30 * math.sin(x / 90 + index) + 130 / (1 + ((x - 500 - index * 380) / 30) ** 2))
            for x in range(40, WIDTH - 40, 6)
        ]
        points = [(x, top + 210 - value - random.uniform(0, 16)) for x, value in values]
        canvas.draw.line(points, color, 4)
    return canvas.finish_chart("Space Weather Overview, Past 3 Days", legend)


def build_contour_ring(area: Area, level: int, level_count: int) -> list[Point]:
    return area.build_ring(1 - level / (level_count + 0.2))


def _draw_contours(canvas: MapCanvas, area: Area, legend: Legend) -> None:
    for level, (_, color) in enumerate(legend):
        ring = build_contour_ring(area, level, len(legend))
        canvas.fill_ring(ring, color)
        canvas.draw_path(ring, "#00000070", 3)


def _draw_front(canvas: MapCanvas, path: list[Point], color: str) -> None:
    canvas.draw_path(path, color, 7)
    for (x0, y0), (x1, y1) in list(pairwise(map(canvas.project_point, path)))[1::2]:
        x, y = (x0 + x1) / 2, (y0 + y1) / 2
        if color == COLD_COLOR:
            tip = (x + (y1 - y0) * 0.7, y - (x1 - x0) * 0.7)
            canvas.draw.polygon([(x0, y0), (x1, y1), tip], color)
        else:
            heading_deg = math.degrees(math.atan2(y1 - y0, x1 - x0))
            bounds = (x - 16, y - 16, x + 16, y + 16)
            canvas.draw.pieslice(bounds, heading_deg + 180, heading_deg, color)
