"""One imagery layer per site, product, tilt and palette."""

from dataclasses import dataclass
from typing import NamedTuple

from anyio import CapacityLimiter, to_thread

from echotop.core.errors import NotFoundError
from echotop.geo.tiles import MAX_ZOOM, TILE_SIZE, TileIndex
from echotop.imagery.layer import MAX_FRAME_COUNT, build_frame, format_frame_id
from echotop.imagery.schemas import ImageryFrames, ImageryLayer
from echotop.providers.nexrad.client import NEXRAD_SOURCE, FileSeries
from echotop.providers.nexrad.sweep import Sweep
from echotop.radar.file_index import FileIndex, Listing, NoRecentScanError
from echotop.radar.palettes import Palette
from echotop.radar.products import COLOR_BLIND_SUFFIX, PRODUCTS, TILTS_DEG, ProductDefinition
from echotop.radar.rendering import build_value_tile, render_tile
from echotop.radar.schemas import ValueTile
from echotop.radar.site_service import SITES
from echotop.radar.sweep_store import SweepStore

# A gate is about 4 pixels long in a large tile of MAX_ZOOM, which the app magnifies.
LARGE_TILE_SIZE = 512
MIN_LARGE_TILE_ZOOM = 8


class LayerVariant(NamedTuple):
    product: ProductDefinition
    tilt_index: int
    palette: Palette


def _build_variants() -> dict[str, LayerVariant]:
    """Return the variants by layer ID, with `{siteId}` unresolved."""
    variants = {}
    for product in PRODUCTS:
        for tilt_index in range(len(TILTS_DEG) if product.has_tilts else 1):
            template = product.layer_id_template.replace("{tiltIndex}", str(tilt_index))
            variants[template] = LayerVariant(product, tilt_index, product.palette)
            if palette := product.color_blind_palette:
                variants[template + COLOR_BLIND_SUFFIX] = LayerVariant(product, tilt_index, palette)
    return variants


VARIANTS = _build_variants()


@dataclass
class SiteLayer:
    id: str
    site_id: str
    variant: LayerVariant
    index: FileIndex
    sweeps: SweepStore
    render_limiter: CapacityLimiter
    source_id: str = "nexrad"
    native_zoom: int = MAX_ZOOM

    async def list_frames(self) -> ImageryFrames:
        _, listing = await self._find_series()
        times = listing.times[-MAX_FRAME_COUNT:]
        frames = [build_frame(self.id, format_frame_id(time), time) for time in times]
        return ImageryFrames(source=NEXRAD_SOURCE, fetched_at=listing.fetched_at, frames=frames)

    async def load_tile(self, frame_id: str, tile: TileIndex) -> bytes:
        sweep = await self._get_sweep(frame_id)
        size = LARGE_TILE_SIZE if tile.z >= MIN_LARGE_TILE_ZOOM else TILE_SIZE
        return await to_thread.run_sync(
            render_tile, sweep, self.variant.palette, tile, size, limiter=self.render_limiter
        )

    async def load_value_tile(self, frame_id: str, tile: TileIndex) -> ValueTile:
        sweep = await self._get_sweep(frame_id)
        return await to_thread.run_sync(build_value_tile, sweep, tile, limiter=self.render_limiter)

    async def _find_series(self) -> tuple[FileSeries, Listing]:
        for file_id in self.variant.product.list_file_ids(self.variant.tilt_index):
            series = FileSeries(self.site_id, file_id)
            listing = await self.index.get_listing(series)
            if listing.times:
                return series, listing
            self.index.raise_if_outdated(listing)
        raise NoRecentScanError(f"{NEXRAD_SOURCE} has no recent scan for layer {self.id}")

    async def _get_sweep(self, frame_id: str) -> Sweep:
        series, listing = await self._find_series()
        for time in reversed(listing.times):
            if format_frame_id(time) == frame_id:
                return await self.sweeps.get_sweep(series, time, self.variant.product.product_codes)
        message = f"frameId must be a current frame of {self.id}, got {frame_id!r}"
        raise NotFoundError(message, parameter="frameId")


class SiteLayerCatalog:
    def __init__(self, index: FileIndex, sweeps: SweepStore) -> None:
        self._index = index
        self._sweeps = sweeps
        # Each further thread would compete with the event loop for the GIL.
        self._render_limiter = CapacityLimiter(1)

    def describe_layers(self) -> list[ImageryLayer]:
        """There are thousands, so `/radar/sites` describes them with templates."""
        return []

    def find_layer(self, layer_id: str) -> SiteLayer | None:
        site_id = layer_id.removeprefix("nexrad-").partition("-")[0]
        variant = VARIANTS.get(layer_id.replace(site_id, "{siteId}", 1))
        if site_id not in SITES or variant is None:
            return None
        return SiteLayer(
            layer_id, site_id, variant, self._index, self._sweeps, self._render_limiter
        )
