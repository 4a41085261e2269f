"""The sample storm as one radar measures it."""

from collections.abc import Callable
from datetime import datetime
from functools import lru_cache
from math import radians, tan
from struct import pack
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from dev.fake_providers.imagery.storm import Field, Scene
from dev.fake_providers.nexrad.cells import MESOCYCLONE_LON_LAT, compute_offset_km
from dev.fake_providers.nexrad.encoding import FileHeader, encode_sweep
from echotop.providers.nexrad.sweep import FORMATS_BY_PRODUCT_CODE
from echotop.radar.products import TILTS_DEG
from echotop.radar.schemas import RadarSite

KM_PER_DEG = 111.1
SCENE_OFFSETS_DEG = np.linspace(-4, 4, 321)
MIN_DBZ = 6
WIND_MPS = (13, 8)
VORTEX_RADIUS_KM = 2.2
VORTEX_SPEED_MPS = 38
RANGE_FOLDED_KM = (148, 156)
GATE_NOISE = np.random.default_rng(20).normal(size=10_007)


class Echoes(NamedTuple):
    """One value for each gate that has an echo."""

    dbz: Field
    azimuths: Field
    ranges_km: Field
    noise: Field
    vortex_offset_km: tuple[float, float]


def _compute_velocity_levels(echoes: Echoes) -> Field:
    east, north = np.sin(echoes.azimuths), np.cos(echoes.azimuths)
    x_km = echoes.ranges_km * east - echoes.vortex_offset_km[0]
    y_km = echoes.ranges_km * north - echoes.vortex_offset_km[1]
    # A counterclockwise vortex whose speed peaks at VORTEX_RADIUS_KM.
    radii = np.maximum(np.hypot(x_km, y_km) / VORTEX_RADIUS_KM, 1)
    angular_speed = VORTEX_SPEED_MPS / VORTEX_RADIUS_KM / radii**2.4
    wind_factor = 0.5 + echoes.dbz / 70
    speed_mps = (WIND_MPS[0] * wind_factor - angular_speed * y_km) * east
    speed_mps += (WIND_MPS[1] * wind_factor + angular_speed * x_km) * north
    is_folded = (echoes.ranges_km > RANGE_FOLDED_KM[0]) & (echoes.ranges_km < RANGE_FOLDED_KM[1])
    return np.where(is_folded, 1, 129 + 2 * (speed_mps + echoes.noise))


def _compute_correlation_levels(echoes: Echoes) -> Field:
    spread = np.interp(echoes.dbz, (6, 20, 50, 65), (0.1, 0.008, 0.012, 0.06))
    return np.asarray((0.998 - spread * (1 + 0.5 * echoes.noise)) * 300 - 60.5)


def _compute_differential_levels(echoes: Echoes) -> Field:
    decibels = np.interp(echoes.dbz, (10, 30, 50, 62), (0.2, 0.9, 3.2, 0.2)) + 0.25 * echoes.noise
    return np.asarray(128 + 16 * decibels)


def _compute_class_levels(echoes: Echoes) -> Field:
    return np.array([10.0, 60, 70, 100, 110])[np.digitize(echoes.dbz, (9, 44, 54, 62))]


class SampleProduct(NamedTuple):
    code: int
    radial_count: int
    gate_count: int
    thresholds: bytes
    compute_levels: Callable[[Echoes], Field]


PRODUCTS_BY_FILE_ID_TEMPLATE = {
    "N{}B": SampleProduct(
        153, 720, 1840, pack(">3h", -320, 5, 254), lambda echoes: 66 + 2 * echoes.dbz
    ),
    "N{}G": SampleProduct(154, 720, 1200, pack(">3h", -635, 5, 254), _compute_velocity_levels),
    "N{}C": SampleProduct(
        161, 360, 1200, pack(">2f4H", 300, -60.5, 0, 255, 2, 0), _compute_correlation_levels
    ),
    "N{}X": SampleProduct(
        159, 360, 1200, pack(">2f4H", 16, 128, 0, 255, 2, 0), _compute_differential_levels
    ),
    "N{}H": SampleProduct(165, 360, 1200, b"", _compute_class_levels),
    "EET": SampleProduct(
        135, 360, 346, pack(">4h", 127, 1, 2, 128), lambda echoes: 6 + 0.7 * echoes.dbz
    ),
    "DVL": SampleProduct(
        134,
        360,
        460,
        pack(">5h", 22955, 17408, 20, 21724, 22846),
        lambda echoes: 4.3 * echoes.dbz - 30,
    ),
}
SWEEP_FILES = {
    template.format(tilt): (product, elevation_deg if "{}" in template else 0)
    for template, product in PRODUCTS_BY_FILE_ID_TEMPLATE.items()
    for tilt, elevation_deg in TILTS_DEG.items()
}


def build_sweep_file(site: RadarSite, file_id: str, time: datetime, hours: float) -> bytes:
    product, elevation_deg = SWEEP_FILES[file_id]
    gate_length_km = FORMATS_BY_PRODUCT_CODE[product.code].gate_length_m / 1000
    azimuths = (np.arange(product.radial_count) + 0.5) * 2 * np.pi / product.radial_count
    ranges_km = (np.arange(product.gate_count) + 0.5) * gate_length_km
    dbz = _sample_scene(site, time, hours, azimuths, ranges_km)
    # A higher beam passes above more of the precipitation.
    dbz -= max(elevation_deg - 0.5, 0) * ranges_km / 25
    radials, gates = np.nonzero(dbz > MIN_DBZ)
    noise = GATE_NOISE[(radials * product.gate_count + gates + time.minute * 97) % len(GATE_NOISE)]
    vortex_offset_km = compute_offset_km(site, MESOCYCLONE_LON_LAT, hours)
    echoes = Echoes(
        dbz[radials, gates] + 1.3 * noise,
        azimuths[radials],
        ranges_km[gates],
        noise,
        vortex_offset_km,
    )
    levels = np.zeros(dbz.shape, np.uint8)
    levels[radials, gates] = product.compute_levels(echoes).round().clip(0, 254)
    header = FileHeader(site, file_id, product.code, time, elevation_deg, product.thresholds)
    return encode_sweep(header, levels)


def _sample_scene(
    site: RadarSite, time: datetime, hours: float, azimuths: Field, ranges_km: Field
) -> NDArray[np.float32]:
    ranges_deg = (ranges_km / KM_PER_DEG).astype(np.float32)
    east_deg = np.outer(np.sin(azimuths).astype(np.float32), ranges_deg)
    lat_offsets = np.outer(np.cos(azimuths).astype(np.float32), ranges_deg)
    # A great circle curves toward the equator.
    lat_offsets -= east_deg * east_deg * (radians(tan(radians(site.lat))) / 2)
    lon_offsets = east_deg / np.cos((site.lat + lat_offsets) * radians(1))
    first_deg, step_deg = float(SCENE_OFFSETS_DEG[0]), float(np.diff(SCENE_OFFSETS_DEG)[0])
    columns, rows = (lon_offsets - first_deg) / step_deg, (lat_offsets - first_deg) / step_deg
    scene_dbz = _compute_scene_dbz(site.lat, site.lon, time, hours)
    return np.asarray(cv2.remap(scene_dbz, columns, rows, cv2.INTER_LINEAR), np.float32)


@lru_cache(maxsize=24)
def _compute_scene_dbz(lat: float, lon: float, time: datetime, hours: float) -> NDArray[np.float32]:
    scene = Scene(lon + SCENE_OFFSETS_DEG, lat + SCENE_OFFSETS_DEG, time, hours)
    return scene.compute_reflectivity_dbz().astype(np.float32)
