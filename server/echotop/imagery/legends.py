"""The color scale of each product. Sources draw the same reflectivity in different colors."""

from collections.abc import Iterable

from echotop.imagery.schemas import ImageryLegend, LegendStop, LegendUnit


def _build_stops(values: Iterable[float | None], hex_colors: str) -> list[LegendStop]:
    pairs = zip(values, hex_colors.split(), strict=True)
    return [LegendStop(color=f"#{color}", value=value) for value, color in pairs]


def _build_scale(
    unit: LegendUnit | None, values: Iterable[float | None], hex_colors: str
) -> ImageryLegend:
    return ImageryLegend(unit=unit, stops=_build_stops(values, hex_colors))


PRECIPITATION = ImageryLegend(
    unit="mmPerHour",
    stops=_build_stops(
        [0.1, 0.7, 2.5, 6, 12, 18, 25, 50, 100],
        "45A9AB 35C463 1B8F2D 86B71D F5D520 F8AC1B F47B17 D9182B F08CF0",
    ),
    snow_stops=_build_stops([0.1, 0.5, 1.5, 5], "BFDFFF 7DB8FF 4479F2 6A35D6"),
)
NCEP_REFLECTIVITY = _build_scale(
    "dbz",
    range(10, 71, 5),
    "5085B7 58C1B8 30D65B 0CAC11 0A730C 84A004 F4CA17 F4B217 D00808 A90808 F1B9FD F174FD 8200E7",
)
IEM_REFLECTIVITY = _build_scale(
    "dbz",
    range(10, 71, 5),
    "4568A6 60B4D4 43D67E 0EB314 0B840E 327308 FFE200 FFAC00 F80000 AA0000 FFEAFF F960FA A400F7",
)
ECHO_TOPS = _build_scale(
    "kft",
    range(5, 66, 5),
    "799A9B 7DC7CA 88E2E6 1A0080 2300B9 5BA320 83E631 A5A62C E2E336 8E0D0E C31617 DADADA AC00C7",
)
GIBS_INFRARED = _build_scale(
    "celsius",
    range(30, -71, -10),
    "4A4A4A 656565 818181 9D9D9D B9B9B9 00B5D7 003590 007D3B 77FF00 FF6F00 560000",
)
LIGHTNING_DENSITY = _build_scale(
    "strikeDensity",
    [0.1, 1, 5, 10, 50, 100, 200, 300],
    "FFFFCC FFA400 FF4500 FF0000 FF00FF 4000C0 00C7FF 00FF00",
)
GRAYSCALE = _build_scale(None, [None, None], "1E1E1E F5F5F5")
PRECIPITATION_TYPE = ImageryLegend(
    unit=None,
    stops=[
        LegendStop(color="#0450A4", category="warmRain"),
        LegendStop(color="#6EFFFF", category="coolRain"),
        LegendStop(color="#C8C8C8", category="snow"),
        LegendStop(color="#00F900", category="tropicalRain"),
        LegendStop(color="#009700", category="tropicalConvection"),
        LegendStop(color="#FF3232", category="convection"),
        LegendStop(color="#960096", category="hail"),
    ],
)
