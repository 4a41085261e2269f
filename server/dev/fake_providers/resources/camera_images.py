"""Draws a landscape in place of a camera's photograph."""

import math
from functools import cache
from io import BytesIO
from random import Random
from typing import Literal

from PIL import Image, ImageDraw, ImageFilter, ImageOps

Scene = Literal["river", "buoy", "volcano"]

WIDTH, HEIGHT, HORIZON_Y = 720, 480, 250
SKY_COLORS = [("#39434f", "#aab4ba"), ("#55718f", "#d5dde0"), ("#4a83c4", "#d8e8f2")]


@cache
def render_camera_image(scene: Scene, seed: str) -> bytes:
    random = Random(seed)
    image = _draw_sky(random)
    draw = ImageDraw.Draw(image, "RGBA")
    if scene == "volcano":
        draw.polygon([(90, HORIZON_Y), (335, 80), (385, 88), (650, HORIZON_Y)], "#5c626b")
        draw.polygon([(255, 136), (335, 80), (385, 88), (470, 140), (360, 122)], "#f1f4f6")
    draw.rectangle((0, HORIZON_Y, WIDTH, HEIGHT), "#6f7466" if scene == "river" else "#2f5570")
    for _ in range(500):
        x, depth = random.uniform(-40, WIDTH), random.random() ** 2
        y = HORIZON_Y + depth * (HEIGHT - HORIZON_Y)
        draw.line((x, y, x + 12 + 70 * depth, y), random.choice(["#ffffff26", "#00000022"]), 2)
    if scene != "buoy":
        _draw_banks(draw, random)
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(0.8)).save(output, "JPEG")
    return output.getvalue()


def _draw_sky(random: Random) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((WIDTH, HORIZON_Y + 30))
    zenith_color, horizon_color = random.choice(SKY_COLORS)
    image = Image.new("RGB", (WIDTH, HEIGHT), horizon_color)
    image.paste(ImageOps.colorize(gradient, zenith_color, horizon_color))
    draw = ImageDraw.Draw(image, "RGBA")
    for _ in range(40):
        x, y = random.uniform(-100, WIDTH), random.uniform(0, HORIZON_Y - 60)
        draw.ellipse((x, y, x + 190, y + 40), random.choice(["#ffffff30", "#20283028"]))
    return image.filter(ImageFilter.GaussianBlur(8))


def _draw_banks(draw: ImageDraw.ImageDraw, random: Random) -> None:
    """Trees grow with their distance from the vanishing point."""
    vanishing_x = random.uniform(0.3, 0.7) * WIDTH
    for _ in range(2600):
        x = random.uniform(0, WIDTH)
        extent = 6 + abs(x - vanishing_x) * (0.24 + 0.03 * math.sin(x / 19))
        y = HORIZON_Y + random.uniform(-0.8, 1) * extent
        color = random.choice(["#2b3528", "#3c4632", "#55503d", "#6b6149"])
        draw.circle((x, y), 2 + extent * random.uniform(0.04, 0.12), color)
