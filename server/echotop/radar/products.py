from dataclasses import dataclass

from echotop.providers.nexrad.sweep import FORMATS_BY_PRODUCT_CODE
from echotop.radar import palettes
from echotop.radar.palettes import RANGE_FOLDED_COLOR, Palette
from echotop.radar.schemas import SiteProduct, SiteProductId, SiteProductUnit

# The middle character of a file ID, and its nominal elevation.
TILTS_DEG = {"0": 0.5, "A": 0.9, "1": 1.3, "B": 1.8, "2": 2.4, "3": 3.1}
COLOR_BLIND_SUFFIX = "-colorBlind"


@dataclass(frozen=True)
class ProductDefinition:
    id: SiteProductId
    unit: SiteProductUnit
    # In order of preference: not every tilt is published in super resolution.
    file_id_templates: tuple[str, ...]
    product_codes: tuple[int, ...]
    range_km: int
    palette: Palette
    color_blind_palette: Palette | None = None

    @property
    def has_tilts(self) -> bool:
        return FORMATS_BY_PRODUCT_CODE[self.product_codes[0]].has_elevation

    @property
    def layer_id_template(self) -> str:
        return f"nexrad-{{siteId}}-{self.id}" + ("-{tiltIndex}" if self.has_tilts else "")

    def list_file_ids(self, tilt_index: int) -> list[str]:
        tilt = list(TILTS_DEG)[tilt_index]
        return [template.format(tilt) for template in self.file_id_templates]

    def convert_to_schema(self) -> SiteProduct:
        alternative = self.color_blind_palette
        has_folding = FORMATS_BY_PRODUCT_CODE[self.product_codes[0]].range_folded_level is not None
        return SiteProduct(
            id=self.id,
            unit=self.unit,
            range_km=self.range_km,
            tilts_deg=list(TILTS_DEG.values()) if self.has_tilts else [],
            layer_id_template=self.layer_id_template,
            stops=self.palette.stops,
            color_blind_layer_id_template=(
                self.layer_id_template + COLOR_BLIND_SUFFIX if alternative else None
            ),
            color_blind_stops=alternative.stops if alternative else None,
            range_folded_color=RANGE_FOLDED_COLOR if has_folding else None,
        )


PRODUCTS = [
    ProductDefinition(
        "reflectivity", "dbz", ("N{}B", "N{}Q"), (153, 94), 460, palettes.REFLECTIVITY
    ),
    ProductDefinition(
        "velocity",
        "mps",
        ("N{}G", "N{}U"),
        (154, 99),
        300,
        palettes.VELOCITY,
        palettes.COLOR_BLIND_VELOCITY,
    ),
    ProductDefinition("correlation", "ratio", ("N{}C",), (161,), 300, palettes.CORRELATION),
    ProductDefinition(
        "hydrometeorClass", "class", ("N{}H",), (165, 177), 300, palettes.HYDROMETEOR_CLASS
    ),
    ProductDefinition(
        "differentialReflectivity", "db", ("N{}X",), (159,), 300, palettes.DIFFERENTIAL_REFLECTIVITY
    ),
    ProductDefinition("echoTops", "kft", ("EET",), (135,), 345, palettes.ECHO_TOPS),
    ProductDefinition(
        "integratedLiquid", "kgPerM2", ("DVL",), (134,), 460, palettes.INTEGRATED_LIQUID
    ),
]
