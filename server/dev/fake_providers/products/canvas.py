"""A map canvas for the sample charts.

`base_map.wkt` has three lines: land, the contiguous United States, and interior borders. They are
simplified from Natural Earth and US Census Bureau data, which are in the public domain.
"""

import math
from dataclasses import dataclass
from pathlib import Path

import shapely
from PIL import Image, ImageDraw, ImageFont

Point = tuple[float, float]
Legend = list[tuple[str, str]]

WIDTH, HEIGHT = 1600, 1120
BAR_HEIGHT = 84
# Charts are drawn large and then reduced, because Pillow does not antialias shapes.
OUTPUT_SIZE = (1000, 700)


def _parse_paths(wkt: str) -> list[list[Point]]:
    parts = shapely.get_parts(shapely.from_wkt(wkt))
    lines = [part.exterior if isinstance(part, shapely.Polygon) else part for part in parts]
    return [[(lon, lat) for lon, lat in line.coords] for line in lines]


LAND, NATION, BORDERS = map(
    _parse_paths, Path(__file__).with_name("base_map.wkt").read_text().splitlines()
)


@dataclass(frozen=True)
class Region:
    lon: float
    lat: float
    height_deg: float


@dataclass(frozen=True)
class Area:
    """An irregular ellipse, with radii in degrees."""

    lon: float
    lat: float
    major_radius: float
    minor_radius: float
    rotation_deg: float = 0

    def build_ring(self, scale: float = 1) -> list[Point]:
        rotation = math.radians(self.rotation_deg)
        ring = []
        for angle in map(math.radians, range(0, 361, 4)):
            noise = 0.09 * math.sin(3 * angle + self.lon) + 0.04 * math.sin(5 * angle + scale * 2)
            x = self.major_radius * scale * (1 + noise) * math.cos(angle)
            y = self.minor_radius * scale * (1 + noise) * math.sin(angle)
            lon = self.lon + x * math.cos(rotation) - y * math.sin(rotation)
            ring.append((lon, self.lat + x * math.sin(rotation) + y * math.cos(rotation)))
        return ring


UNITED_STATES = Region(-96, 38.2, 35)


class MapCanvas:
    def __init__(self, region: Region = UNITED_STATES, *, is_dark: bool = False) -> None:
        self._region = region
        self._line_color = "#c9d2d8" if is_dark else "#5d666d"
        self._image = Image.new("RGB", (WIDTH, HEIGHT), "#0a1a33" if is_dark else "#b5d3ec")
        self.draw = ImageDraw.Draw(self._image, "RGBA")
        for ring in LAND:
            self.fill_ring(ring, "#26332a" if is_dark else "#dedfdb")
        for ring in NATION:
            self.fill_ring(ring, "#313f2f" if is_dark else "#fdfdfb")

    def project_point(self, point: Point) -> Point:
        """Apply an equidistant conic projection that is centered on the region."""
        center_lat = math.radians(self._region.lat)
        center_radius = math.degrees(1 / math.tan(center_lat))
        radius = center_radius - (point[1] - self._region.lat)
        angle = math.sin(center_lat) * math.radians(point[0] - self._region.lon)
        scale = HEIGHT / self._region.height_deg
        return (
            WIDTH / 2 + scale * radius * math.sin(angle),
            HEIGHT / 2 + scale * (radius * math.cos(angle) - center_radius),
        )

    def fill_ring(self, ring: list[Point], color: str) -> None:
        self.draw.polygon([self.project_point(point) for point in ring], color)

    def draw_path(self, path: list[Point], color: str, width: int = 2) -> None:
        self.draw.line([self.project_point(point) for point in path], color, width)

    def draw_label(self, position: Point, text: str, color: str, size: int = 30) -> None:
        self.draw.text(position, text, color, ImageFont.load_default(size), anchor="mm")

    def draw_borders(self) -> None:
        for path in (*NATION, *BORDERS):
            self.draw_path(path, self._line_color)

    def finish_chart(self, title: str, legend: Legend) -> Image.Image:
        font = ImageFont.load_default(34)
        self.draw.rectangle((0, 0, WIDTH, BAR_HEIGHT), "#14284b")
        self.draw.text((32, BAR_HEIGHT / 2), title, "white", ImageFont.load_default(42), "lm")
        self.draw.text((WIDTH - 32, BAR_HEIGHT / 2), "SAMPLE DATA", "#ffd166", font, "rm")
        self.draw.rectangle((0, HEIGHT - BAR_HEIGHT, WIDTH, HEIGHT), "#f4f5f6")
        x, y = 32.0, HEIGHT - BAR_HEIGHT / 2
        for label, color in legend:
            self.draw.rectangle((x, y - 18, x + 54, y + 18), color, "#333333", 2)
            self.draw.text((x + 66, y), label, "#1c1f22", font, "lm")
            x += 110 + font.getlength(label)
        return self._image.resize(OUTPUT_SIZE, Image.Resampling.BILINEAR)
