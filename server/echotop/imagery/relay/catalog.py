from collections.abc import Iterator
from dataclasses import replace

from echotop.imagery import areas, legends
from echotop.imagery.relay.definition import LayerDefinition
from echotop.imagery.schemas import ImageryLegend, ImageryProduct
from echotop.providers.imagery import sources

NCEP_PRODUCTS: list[tuple[ImageryProduct, str, ImageryLegend]] = [
    ("reflectivity", "bref_qcd", legends.NCEP_REFLECTIVITY),
    ("compositeReflectivity", "cref_qcd", legends.NCEP_REFLECTIVITY),
    ("precipitationType", "pcpn_typ", legends.PRECIPITATION_TYPE),
    ("echoTops", "neet_v18", legends.ECHO_TOPS),
]
NOWCOAST_BANDS: list[tuple[ImageryProduct, str, int]] = [
    ("infrared", "longwave", 7),
    ("visible", "visible", 9),
]
GIBS_BANDS: list[tuple[ImageryProduct, areas.Area, str, int]] = [
    ("infrared", areas.GOES_EAST, "GOES-East_ABI_Band13_Clean_Infrared", 6),
    ("infrared", areas.GOES_WEST, "GOES-West_ABI_Band13_Clean_Infrared", 6),
    ("infrared", areas.HIMAWARI, "Himawari_AHI_Band13_Clean_Infrared", 6),
    ("visible", areas.GOES_EAST, "GOES-East_ABI_Band2_Red_Visible_1km", 7),
    ("visible", areas.GOES_WEST, "GOES-West_ABI_Band2_Red_Visible_1km", 7),
    ("visible", areas.HIMAWARI, "Himawari_AHI_Band3_Red_Visible_1km", 7),
]


def _list_radar_layers() -> Iterator[LayerDefinition]:
    for product, suffix, legend in NCEP_PRODUCTS:
        for area in areas.RADAR_AREAS:
            yield LayerDefinition(
                kind="radar",
                product=product,
                source=sources.NCEP,
                area=area,
                legend=legend,
                provider_layer_name=f"{area.name}:{area.name}_{suffix}",
                native_zoom=8,
                # A multiple of the 2-minute cadence, so that every step has the same length.
                frame_interval_minutes=6,
                max_delay_minutes=15,
            )
    yield LayerDefinition(
        kind="radar",
        product="reflectivity",
        source=sources.IEM,
        area=areas.UNITED_STATES,
        legend=legends.IEM_REFLECTIVITY,
        provider_layer_name="USCOMP-N0Q",
        native_zoom=8,
        frame_interval_minutes=5,
        max_delay_minutes=20,
    )


def _list_satellite_layers() -> Iterator[LayerDefinition]:
    for product, band, native_zoom in NOWCOAST_BANDS:
        yield _build_nowcoast_layer(product, band, native_zoom)
    for product, area, name, native_zoom in GIBS_BANDS:
        yield LayerDefinition(
            kind="satellite",
            product=product,
            source=sources.GIBS,
            area=area,
            legend=legends.GIBS_INFRARED if product == "infrared" else legends.GRAYSCALE,
            provider_layer_name=f"{name}/GoogleMapsCompatible_Level{native_zoom}",
            native_zoom=native_zoom,
            frame_interval_minutes=10,
            max_delay_minutes=90,
        )
    # The global mosaic is last because it arrives up to three hours late.
    for product, band, _ in NOWCOAST_BANDS:
        yield replace(
            _build_nowcoast_layer(product, band, native_zoom=6),
            area=areas.GLOBAL_MOSAIC,
            provider_layer_name=f"satellite:global_{band}_imagery_mosaic",
            frame_interval_minutes=60,
            max_delay_minutes=240,
        )


def _build_nowcoast_layer(product: ImageryProduct, band: str, native_zoom: int) -> LayerDefinition:
    return LayerDefinition(
        kind="satellite",
        product=product,
        source=sources.NOWCOAST,
        area=areas.GOES_MOSAIC,
        legend=legends.GRAYSCALE,
        provider_layer_name=f"satellite:goes_{band}_imagery",
        native_zoom=native_zoom,
        frame_interval_minutes=10,
        max_delay_minutes=45,
    )


LIGHTNING_LAYER = LayerDefinition(
    kind="lightning",
    product="lightningDensity",
    source=sources.NOWCOAST,
    area=areas.LIGHTNING_NETWORK,
    legend=legends.LIGHTNING_DENSITY,
    provider_layer_name="lightning_detection:ldn_lightning_strike_density",
    native_zoom=7,
    frame_interval_minutes=15,
    max_delay_minutes=60,
)

# In order of preference.
LAYERS = {
    layer.id: layer for layer in (*_list_radar_layers(), *_list_satellite_layers(), LIGHTNING_LAYER)
}
