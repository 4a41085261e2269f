from dataclasses import replace

import numpy as np
import pytest

from echotop.providers.nexrad.storm_files import WGS84
from echotop.providers.nexrad.sweep import read_sweep
from echotop.radar.geometry import compute_slant_range_m, locate_gates
from echotop.radar.rendering import OUTSIDE_LEVEL, sample_levels
from echotop.radar.site_service import SITES
from tests.support.imagery import find_tile
from tests.support.nexrad import SITE, build_velocity_file


@pytest.fixture(scope="module")
def sweep():
    return read_sweep(build_velocity_file(start_deg=123.4), [154])


@pytest.mark.parametrize("site_id", ["KEAX", "PAPD", "PGUA"])
@pytest.mark.parametrize("distance_m", [0, 300_000])
def test_pixels_are_on_geodesic_gates(sweep, site_id, distance_m):
    site = SITES[site_id]
    tile = find_tile(*WGS84.fwd(site.lon, site.lat, 40, distance_m)[:2], 9)
    row_lats, column_lons = tile.compute_pixel_centers_deg(128)
    lons, lats = np.meshgrid(column_lons, row_lats)
    azimuths_deg, _, distances_m = WGS84.inv(0 * lons + site.lon, 0 * lats + site.lat, lons, lats)
    expected_radials = (azimuths_deg - 123.4) % 360 // 0.5
    expected_gates = compute_slant_range_m(distances_m, 0.5) // 250

    radials, gates = locate_gates(replace(sweep, lat=site.lat, lon=site.lon), tile, 128)

    assert np.mean((radials == expected_radials) & (gates == expected_gates)) >= 0.999


def test_slant_range_exceeds_ground_range():
    assert compute_slant_range_m(np.array(200_000), 3.1) == pytest.approx(200_586, abs=1)


def test_antipode_is_outside_sweep(sweep):
    tile = find_tile(SITE.lon + 180, -SITE.lat, 7)

    assert (sample_levels(sweep, tile, 256) == OUTSIDE_LEVEL).all()
