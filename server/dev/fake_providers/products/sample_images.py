"""The sample chart for each `<host>/<path>` that the fake serves."""

from collections.abc import Callable
from functools import cache, partial
from io import BytesIO
from pathlib import PurePosixPath

from PIL import Image

from dev.fake_providers.products import charts
from dev.fake_providers.products.canvas import UNITED_STATES, Area, Region
from dev.fake_providers.products.charts import draw_outlook, draw_surface_chart

Charts = dict[str, Callable[[], Image.Image]]

WPC, SPC = "www.wpc.ncep.noaa.gov", "www.spc.noaa.gov/products"
AWC, CPC = "aviationweather.gov/data/products", "www.cpc.ncep.noaa.gov/products/predictions"
GLM, SWPC = "cdn.star.nesdis.noaa.gov/GOES19/GLM", "services.swpc.noaa.gov/images"

GREEN, YELLOW, ORANGE, RED = "#7fc57f", "#f6f07a", "#f3b264", "#e8736c"
STORMS = [("Thunder", "#c5e8c2"), ("Marginal", GREEN), ("Slight", YELLOW), ("Enhanced", ORANGE)]
RAIN = [("0.1 in", "#b4f0a0"), ("0.5", "#43b649"), ("1", "#3f8fe0"), ("2", "#8d5fd3")]
CHANCE = [("10%", "#a9d4f5"), ("40%", "#5f9fe8"), ("70%", "#8a6fdc")]
IMPACT = [("Limited", YELLOW), ("Considerable", ORANGE)]
FIRE = [("Elevated", "#ffbf80"), ("Critical", RED)]
DROUGHT = [("Dry", YELLOW), ("Moderate", "#fcd37f"), ("Severe", "#ffaa00"), ("Extreme", "#e64a35")]
CLOUDS = [("Scattered", "#d3d9de"), ("Broken", "#a3adb6"), ("Overcast", "#76828d")]
VISIBILITY = [("5 sm", "#8fbcf5"), ("3 sm", RED), ("1 sm", "#d884ec")]
FORMATION = [("Low", YELLOW), ("Medium", ORANGE), ("High chance of formation", RED)]
ANOMALIES = {
    "temp": ("Temperature", ["#b5cbee", "#6f9fdd", "#f3c58b", "#e58a4e"]),
    "prcp": ("Precipitation", ["#efd9a7", "#cfa254", "#b7dfae", "#62b562"]),
}
ANOMALY_LABELS = ["Leaning below", "Likely below", "Leaning above", "Likely above"]

SQUALL_LINE = Area(-95.2, 38.2, 5, 2.4, 60)
FLORIDA = Area(-81.6, 28.4, 3, 1.6, 110)
NORTHWEST = Area(-122.6, 45, 3.6, 1.8, 85)
SOUTHWEST = Area(-106.5, 33.8, 5.5, 2.6, 15)
MAINE = Area(-70.4, 44.3, 2.6, 1.5, 35)


def build_storm_area(day: int) -> Area:
    return Area(-101.8 + 7 * day, 40.4 - 2 * day, 9 - day, 4.6 - day / 2, 38)


def _create_daily_charts(day: int) -> Charts:
    storm_area = build_storm_area(day)
    snow_area = Area(-99 + 6 * day, 44.4, 5.5, 2, 5)
    rain_code = (94, 98, 99)[day - 1]
    return {
        f"{SPC}/outlook/day{day}otlk.png": partial(
            draw_outlook, f"Day {day} Convective Outlook", STORMS[: 5 - day], [storm_area]
        ),
        f"{WPC}/qpf/{rain_code}ewbg.gif": partial(
            draw_outlook, f"Day {day} Excessive Rainfall Outlook", STORMS[1:3], [storm_area]
        ),
        f"{WPC}/wwd/day{day}_psnow_gt_04_conus.gif": partial(
            draw_outlook, f"Day {day} Probability of 4 Inches of Snow", CHANCE, [snow_area]
        ),
    }


def _create_climate_charts(code: str) -> Charts:
    name, colors = ANOMALIES[code]
    legend = list(zip(ANOMALY_LABELS, colors, strict=True))
    periods = {
        f"610day/610{code}.new.gif": ("6-10 Day", -94),
        f"814day/814{code}.new.gif": ("8-14 Day", -90),
        f"long_range/lead01/off01_{code}.gif": ("Seasonal", -87),
    }
    return {
        f"{CPC}/{path}": partial(charts.draw_anomalies, f"{period} {name} Outlook", legend, lon)
        for path, (period, lon) in periods.items()
    }


def _create_tropical_chart(code: str, region: Region, areas: list[Area]) -> Charts:
    chart = partial(draw_outlook, "Seven-Day Tropical Outlook", FORMATION, areas, region)
    return {f"www.nhc.noaa.gov/xgtwo/two_{code}_7d0.png": chart}


OUTLOOKS = {
    f"{WPC}/qpf/ero_d45/images/d4wbg.gif": ("Day 4 Excessive Rainfall Outlook", STORMS[1:3], []),
    f"{WPC}/qpf/ero_d45/images/d5wbg.gif": ("Day 5 Excessive Rainfall Outlook", STORMS[1:3], []),
    f"{WPC}/qpf/fill_94qwbg.gif": ("24-Hour Precipitation", RAIN, [SQUALL_LINE, NORTHWEST]),
    f"{WPC}/qpf/p168i.gif": ("7-Day Precipitation", RAIN, [Area(-88, 37, 13, 7, 25), NORTHWEST]),
    f"{WPC}/wwd/day1_pice_gt_25_conus.gif": ("Probability of 0.25 Inch of Ice", CHANCE, [MAINE]),
    f"{WPC}/wwd/wssi/images/WSSI_Overall_Day1_CONUS_Day1.png": (
        "Winter Storm Severity Index",
        IMPACT,
        [Area(-93, 44.4, 5.5, 2, 5), MAINE],
    ),
    f"{SPC}/fire_wx/day1otlk_fire.png": ("Day 1 Fire Weather Outlook", FIRE, [SOUTHWEST]),
    f"{SPC}/fire_wx/day2otlk_fire.png": ("Day 2 Fire Weather Outlook", FIRE[:1], [SOUTHWEST]),
    f"{SPC}/exper/fire_wx/imgs/day38otlk_fire.gif": ("Day 3-8 Fire Weather", FIRE, [SOUTHWEST]),
    f"{AWC}/sigmet/sigmet_cb.gif": ("Convective SIGMETs", [("In effect", RED)], [SQUALL_LINE]),
    f"{AWC}/gfa/F03_gfa_clouds_us.png": ("Cloud Forecast", CLOUDS, [SQUALL_LINE, NORTHWEST, MAINE]),
    f"{AWC}/gfa/F03_gfa_sfc_us.png": ("Surface Forecast", VISIBILITY, [SQUALL_LINE, NORTHWEST]),
    "www.weather.gov/images/owp/FHO/National/National_FHO.png": (
        "Flood Hazard Outlook",
        IMPACT,
        [SQUALL_LINE, FLORIDA],
    ),
    "droughtmonitor.unl.edu/data/png/current/current_usdm.png": (
        "Drought Monitor",
        DROUGHT,
        [Area(-108, 37, 10, 5, -15), FLORIDA],
    ),
}

CHARTS: Charts = {
    **{address: partial(draw_outlook, *arguments) for address, arguments in OUTLOOKS.items()},
    **_create_daily_charts(1),
    **_create_daily_charts(2),
    **_create_daily_charts(3),
    **_create_climate_charts("temp"),
    **_create_climate_charts("prcp"),
    **_create_tropical_chart("atl", Region(-62, 24, 54), [Area(-48, 15, 11, 4, -12)]),
    **_create_tropical_chart("pac", Region(-110, 20, 42), [Area(-108, 14, 8, 3, -15)]),
    **_create_tropical_chart("cpac", Region(-157, 19, 24), [Area(-149, 14, 5, 2, -5)]),
    f"{WPC}/NationalForecastChart/staticmaps/noaad1.png": partial(
        draw_surface_chart, "National Forecast Chart", 1
    ),
    f"{WPC}/sfc/namussfcwbg.gif": partial(draw_surface_chart, "Surface Analysis"),
    f"{AWC}/progs/F000_wpc_sfc.gif": partial(draw_surface_chart, "Surface Analysis"),
    f"{AWC}/progs/F012_wpc_prog.gif": partial(draw_surface_chart, "12-Hour Prognosis", 5),
    f"{GLM}/CONUS/EXTENT3/1250x750.jpg": partial(charts.draw_lightning, UNITED_STATES),
    f"{GLM}/SECTOR/ne/EXTENT3/latest.jpg": partial(charts.draw_lightning, Region(-76, 42, 14)),
    f"{GLM}/SECTOR/se/EXTENT3/1200x1200.jpg": partial(charts.draw_lightning, Region(-83, 30, 15)),
    f"{SWPC}/animations/ovation/north/latest.jpg": charts.draw_aurora,
    f"{SWPC}/swx-overview-large.gif": charts.draw_solar_overview,
}


@cache
def render_chart(address: str) -> bytes:
    image_format = Image.registered_extensions()[PurePosixPath(address).suffix]
    image = CHARTS[address]()
    if image_format != "JPEG":
        image = image.quantize(method=Image.Quantize.FASTOCTREE)
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()
