import zlib
from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from echotop.providers.nexrad.message import open_level3_file

LEVEL_COUNT = 256
AZIMUTH_STEPS_PER_DEG = 10
AZIMUTH_STEP_COUNT = 360 * AZIMUTH_STEPS_PER_DEG
NO_RADIAL = -1
# Angles are rounded to 0.1°, which can leave a gap between adjacent radials.
MAX_GAP_STEP_COUNT = 2
MAX_RADIAL_WIDTH_DEG = 2
MAX_RADIAL_COUNT = 800


class SweepFormat(NamedTuple):
    gate_length_m: int
    range_folded_level: int | None = None
    # False for a product that combines elevations, whose gates lie along the ground.
    has_elevation: bool = True
    # From this level on, the true value is at least the stored one.
    first_lower_bound_level: int | None = None


FORMATS_BY_PRODUCT_CODE = {
    94: SweepFormat(1000),
    99: SweepFormat(250, range_folded_level=1),
    134: SweepFormat(1000, has_elevation=False),
    135: SweepFormat(1000, has_elevation=False, first_lower_bound_level=128),
    153: SweepFormat(250),
    154: SweepFormat(250, range_folded_level=1),
    159: SweepFormat(250, range_folded_level=1),
    161: SweepFormat(250, range_folded_level=1),
    165: SweepFormat(250, range_folded_level=150),
    177: SweepFormat(250, range_folded_level=150, has_elevation=False),
}


# Hashed by identity, so that a sweep can be a cache key.
@dataclass(frozen=True, eq=False)
class Sweep:
    product_code: int
    lat: float
    lon: float
    elevation_deg: float | None
    gate_count: int
    # The radial of each 0.1° of azimuth, or NO_RADIAL.
    radial_indexes: NDArray[np.int16]
    # The value of each level, or NaN for a flag.
    values: NDArray[np.float64]
    compressed_levels: bytes

    @property
    def format(self) -> SweepFormat:
        return FORMATS_BY_PRODUCT_CODE[self.product_code]

    @property
    def byte_count(self) -> int:
        return len(self.compressed_levels) + self.radial_indexes.nbytes + self.values.nbytes

    def decompress_levels(self) -> NDArray[np.uint8]:
        """Return one row per radial and one column per gate."""
        levels = np.frombuffer(zlib.decompress(self.compressed_levels), np.uint8)
        return levels.reshape(-1, self.gate_count)


def read_sweep(data: bytes, product_codes: Collection[int]) -> Sweep:
    file = open_level3_file(data, product_codes)
    packet = file.sym_block[0][0]
    levels = np.stack([np.frombuffer(bytes(radial), np.uint8) for radial in packet["data"]])
    if levels.size == 0 or len(levels) > MAX_RADIAL_COUNT or packet["first"] != 0:
        raise ValueError(f"Unsupported sweep of shape {levels.shape} from gate {packet['first']}")
    values = np.full(LEVEL_COUNT, np.nan)
    values[: len(file.map_data.lut)] = file.map_data.lut
    if np.isinf(values).any() or len(np.unique(values[~np.isnan(values)])) < 2:
        raise ValueError(f"The thresholds {file.thresholds} define no scale")
    has_elevation = FORMATS_BY_PRODUCT_CODE[file.header.code].has_elevation
    return Sweep(
        product_code=file.header.code,
        lat=round(file.lat, 3),
        lon=round(file.lon, 3),
        elevation_deg=round(file.metadata["el_angle"], 1) if has_elevation else None,
        gate_count=levels.shape[1],
        radial_indexes=build_radial_indexes(packet["start_az"], packet["end_az"]),
        values=values,
        compressed_levels=zlib.compress(levels.tobytes(), level=4),
    )


def build_radial_indexes(starts_deg: list[float], ends_deg: list[float]) -> NDArray[np.int16]:
    widths_deg = np.subtract(ends_deg, starts_deg).round(1)
    if not 0 < widths_deg.max() <= MAX_RADIAL_WIDTH_DEG:
        raise ValueError(f"Unsupported radial width of {widths_deg.max()}°")
    spans = np.rint(np.column_stack([starts_deg, ends_deg]) * AZIMUTH_STEPS_PER_DEG).astype(int)
    indexes = np.full(AZIMUTH_STEP_COUNT, NO_RADIAL, np.int16)
    # The first pass fills the gaps, and the second restores the exact edges.
    for extra_step_count in (MAX_GAP_STEP_COUNT, 0):
        for radial_index, (start, end) in enumerate(spans):
            indexes.put(np.arange(start, end + extra_step_count), radial_index, mode="wrap")
    return indexes
