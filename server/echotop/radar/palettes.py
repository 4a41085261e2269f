from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import ImageColor

from echotop.radar.schemas import ColorStop

RANGE_FOLDED_COLOR = "#7B2FA8"
OPAQUE = 255


@dataclass(frozen=True, eq=False)
class Palette:
    stops: list[ColorStop]
    # Values are rounded to a multiple of `step`, because fewer colors give smaller tiles.
    step: float
    # Opacity rises from 0 to 1 between these values.
    fade_range: tuple[float, float] | None = None

    def compute_colors(self, values: NDArray[np.float64]) -> NDArray[np.uint8]:
        """Return one RGBA row per value. NaN is transparent."""
        rounded_values = np.round(np.nan_to_num(values) / self.step) * self.step
        stop_values = [stop.value for stop in self.stops]
        stop_channels = np.transpose([ImageColor.getrgb(stop.color) for stop in self.stops])
        colors = np.full((len(values), 4), OPAQUE, np.uint8)
        for channel_index, channel in enumerate(stop_channels):
            colors[:, channel_index] = np.interp(rounded_values, stop_values, channel).round()
        if self.fade_range:
            colors[:, 3] = np.interp(rounded_values, self.fade_range, (0, OPAQUE))
        colors[np.isnan(values) | (colors[:, 3] == 0)] = 0
        return colors


def _build_stops(values: list[float], hex_colors: str) -> list[ColorStop]:
    pairs = zip(values, hex_colors.split(), strict=True)
    return [ColorStop(value=value, color=f"#{color}") for value, color in pairs]


def _build_class_stops(classes: Mapping[int, tuple[str, str]]) -> list[ColorStop]:
    return [
        ColorStop(value=value, color=color, category=category)
        for value, (category, color) in classes.items()
    ]


REFLECTIVITY = Palette(
    _build_stops(
        [5, 15, 22, 32, 38, 45, 52, 59, 63, 69, 75],
        "5A7FA8 3FA9B0 35C463 15862A E8DA1F F59A14 E8261C A30F1E E657D8 9A4BE8 FFFFFF",
    ),
    step=1,
    fade_range=(0, 18),
)
VELOCITY = Palette(
    _build_stops(
        [-60, -45, -30, -12, -3, 0, 3, 12, 30, 45, 60],
        "D8FBFF 4FF0E0 10DC38 0E7420 4C6650 747474 70504E 861414 F0241E FF9C5A FFF0A8",
    ),
    step=1,
)
COLOR_BLIND_VELOCITY = Palette(
    _build_stops(
        [-60, -45, -30, -12, -3, 0, 3, 12, 30, 45, 60],
        "E2F8FF 9BE4FF 38B0FF 2878B8 586C80 747474 7C6C50 9C6410 F59E0B FFD84A FFF8C4",
    ),
    step=1,
)
CORRELATION = Palette(
    _build_stops(
        [0.2, 0.45, 0.65, 0.8, 0.88, 0.93, 0.97, 1, 1.05],
        "9A9CA8 1C2C8C 2F5BEA 35C6D9 5CD648 F2DA1E F0701A B4142C FFD6E4",
    ),
    step=0.005,
)
DIFFERENTIAL_REFLECTIVITY = Palette(
    _build_stops(
        [-2, 0, 0.5, 1, 2, 3, 4, 5, 6],
        "44464C B4B6C0 2C48C8 2FB4DC 48D058 F2DA1E F07818 D81E28 FFB4DC",
    ),
    step=0.125,
)
ECHO_TOPS = Palette(
    _build_stops(
        [0, 10, 20, 30, 40, 50, 60, 70], "6C7484 3458C8 2FB4DC 35C463 E8DA1F F07818 D81E28 F0A0F0"
    ),
    step=1,
)
INTEGRATED_LIQUID = Palette(
    _build_stops(
        [0, 5, 15, 30, 45, 60, 70, 80], "5A7FA8 3FA9B0 35C463 E8DA1F F07818 D81E28 E657D8 FFFFFF"
    ),
    step=0.25,
    fade_range=(0, 1),
)
HYDROMETEOR_CLASS = Palette(
    _build_class_stops(
        {
            1: ("biological", "#A89C8C"),
            2: ("clutter", "#64666C"),
            3: ("iceCrystals", "#C4E4FF"),
            4: ("drySnow", "#5CB8FF"),
            5: ("wetSnow", "#2C58E0"),
            6: ("rain", "#4CD470"),
            7: ("heavyRain", "#12862C"),
            8: ("bigDrops", "#E8DA1F"),
            9: ("graupel", "#F5A068"),
            10: ("hail", "#F0241E"),
            11: ("largeHail", "#98101C"),
            12: ("giantHail", "#FF6CE8"),
            14: ("unknown", "#2CB0A8"),
        }
    ),
    step=1,
)
