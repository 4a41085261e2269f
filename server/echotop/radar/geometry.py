"""Finds the gate under each pixel of a tile, on the WGS84 ellipsoid."""

from math import cos, radians, sin, sqrt
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from echotop.geo.geodesy import EARTH_RADIUS_M
from echotop.geo.tiles import TileIndex
from echotop.providers.nexrad.sweep import AZIMUTH_STEP_COUNT, Sweep

SEMI_MAJOR_AXIS_M = 6_378_137
ECCENTRICITY_SQUARED = 0.00669437999014
# Standard refraction bends the beam as if the Earth had 4/3 of its radius.
EFFECTIVE_RADIUS_M = EARTH_RADIUS_M * 4 / 3
# Beyond every radar's range. Without the limits, the antipode would project onto the radar.
MAX_LAT_OFFSET_RAD = 0.15
MAX_LON_OFFSET_RAD = 0.35

Floats = NDArray[np.floating]


class GateIndexes(NamedTuple):
    # NO_RADIAL where the sweep has none.
    radials: NDArray[np.int16]
    # At least `gate_count` beyond the sweep's range.
    gates: NDArray[np.int32]


def locate_gates(sweep: Sweep, tile: TileIndex, size: int) -> GateIndexes:
    lats, lons = np.radians(tile.compute_pixel_centers_deg(size))
    east_m, north_m = _project_to_tangent_plane(sweep, lats, lons)
    range_m = _compute_ground_range_m(east_m, north_m, sweep.lat)
    if sweep.elevation_deg is not None:
        range_m = compute_slant_range_m(range_m, sweep.elevation_deg)
    # The opposite direction plus half a turn gives a fraction from 0 to 1 without a modulo.
    turns = np.arctan2(-east_m, -north_m) / (2 * np.pi) + 0.5
    azimuth_steps = (turns * AZIMUTH_STEP_COUNT).astype(np.int32)
    return GateIndexes(
        radials=sweep.radial_indexes.take(azimuth_steps, mode="clip"),
        gates=(range_m / sweep.format.gate_length_m).astype(np.int32),
    )


def compute_slant_range_m(ground_range_m: Floats, elevation_deg: float) -> Floats:
    arc_rad = ground_range_m / EFFECTIVE_RADIUS_M
    return np.asarray(
        EFFECTIVE_RADIUS_M * np.sin(arc_rad) / np.cos(arc_rad + radians(elevation_deg))
    )


def _compute_ground_range_m(east_m: Floats, north_m: Floats, site_lat_deg: float) -> Floats:
    """Convert a distance on the tangent plane to an arc, with the series of asin(x) / x."""
    lat_factor = 1 - ECCENTRICITY_SQUARED * sin(radians(site_lat_deg)) ** 2
    east_radius_m = SEMI_MAJOR_AXIS_M / sqrt(lat_factor)
    north_radius_m = east_radius_m * (1 - ECCENTRICITY_SQUARED) / lat_factor
    east_m2, north_m2 = east_m * east_m, north_m * north_m
    x_squared = east_m2 / east_radius_m**2 + north_m2 / north_radius_m**2
    return np.asarray(np.sqrt(east_m2 + north_m2) * (1 + x_squared * (1 / 6 + 3 / 40 * x_squared)))


def _project_to_tangent_plane(sweep: Sweep, lats: Floats, lons: Floats) -> tuple[Floats, Floats]:
    """Return meters east and north of the radar, as products of row and column terms."""
    site_lat = radians(sweep.lat)
    lats = lats.clip(site_lat - MAX_LAT_OFFSET_RAD, site_lat + MAX_LAT_OFFSET_RAD)
    lon_offsets = (lons - radians(sweep.lon) + np.pi) % (2 * np.pi) - np.pi
    lon_offsets = lon_offsets.clip(-MAX_LON_OFFSET_RAD, MAX_LON_OFFSET_RAD)
    radii_m, heights_m = _compute_parallels_m(lats)
    site_radius_m, site_height_m = _compute_parallels_m(np.array([site_lat]))
    meridian_north_m = cos(site_lat) * (heights_m - site_height_m)
    meridian_north_m -= sin(site_lat) * (radii_m - site_radius_m)
    east_m = _multiply_outer(radii_m, np.sin(lon_offsets))
    north_m = _multiply_outer(radii_m * sin(site_lat), 1 - np.cos(lon_offsets))
    north_m += meridian_north_m.astype(np.float32)[:, None]
    return east_m, north_m


def _compute_parallels_m(lats: Floats) -> tuple[Floats, Floats]:
    """Return the radius of each parallel and its height above the equatorial plane."""
    normal_m = SEMI_MAJOR_AXIS_M / np.sqrt(1 - ECCENTRICITY_SQUARED * np.sin(lats) ** 2)
    return normal_m * np.cos(lats), normal_m * (1 - ECCENTRICITY_SQUARED) * np.sin(lats)


def _multiply_outer(row_terms: Floats, column_terms: Floats) -> Floats:
    """Single precision resolves 3 cm at the maximum range, and halves the time."""
    return np.outer(row_terms.astype(np.float32), column_terms.astype(np.float32))
