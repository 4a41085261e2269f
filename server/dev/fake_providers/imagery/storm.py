"""The sample weather as fields over longitude and latitude: a squall line near Kansas City."""

from dataclasses import dataclass
from datetime import datetime

import numpy as np
import shapely
from numpy.typing import NDArray

from dev.fake_providers.sample_places import SAMPLE_PLACES
from echotop.imagery.areas import UNITED_STATES

Field = NDArray[np.float64]

LINE_LATS = (36.9, 37.7, 38.3, 39.1, 40.0, 41.0)
LINE_LONS = (-97.6, -96.7, -96.0, -95.15, -94.75, -94.5)
HAIL_CORE_LON_LATS = ((-95.14, 39.07), (-94.97, 39.46), (-95.7, 38.55))
VELOCITY_DEG_PER_HOUR = (0.6, 0.2)
WET_PLACES = [
    place
    for place in SAMPLE_PLACES
    if place.scenario in ("coastal_rain", "snow", "ice", "tropical")
    and shapely.contains_xy(UNITED_STATES.coverage, place.longitude, place.latitude)
]

LATTICE_SIZE = 64
LATTICE = np.random.default_rng(11).uniform(-1, 1, (LATTICE_SIZE, LATTICE_SIZE))


def _interpolate_rows(values: Field, positions: Field) -> Field:
    indexes = np.floor(positions).astype(int)
    fractions = (positions - indexes)[:, None]
    weights = fractions * fractions * (3 - 2 * fractions)
    lower, upper = values[indexes % LATTICE_SIZE], values[(indexes + 1) % LATTICE_SIZE]
    return np.asarray(lower + (upper - lower) * weights)


def _compute_gaussian(distance: Field, width: float) -> Field:
    return np.exp(-np.minimum((distance / width) ** 2, 50))


@dataclass(frozen=True)
class Scene:
    """Each field has one row per latitude and one column per longitude."""

    lons: Field
    lats: Field
    time: datetime
    # The line reaches its sample position at hour 0 and stays under the sample warning, while
    # its cells keep moving through it.
    hours: float

    def compute_noise(self, cycles_per_degree: float) -> Field:
        """Return fractal value noise, mostly between -1 and 1, that drifts with the wind."""
        lons = self.lons - VELOCITY_DEG_PER_HOUR[0] * self.hours * 0.85
        lats = self.lats - VELOCITY_DEG_PER_HOUR[1] * self.hours * 1.6
        noise = np.zeros((len(lats), len(lons)))
        for octave in range(4):
            frequency = cycles_per_degree * 2.1**octave
            columns = _interpolate_rows(LATTICE, lons * frequency)
            noise += 0.55**octave * _interpolate_rows(columns.T.copy(), lats * frequency)
        return noise

    def compute_reflectivity_dbz(self) -> Field:
        coarse_noise, fine_noise = self.compute_noise(2.3), self.compute_noise(6.1)
        distance = self._compute_line_distance() + 0.07 * coarse_noise
        hail_cores = sum(
            self._compute_spot(lon + self._offset[0], lat + self._offset[1], 0.14)
            for lon, lat in HAIL_CORE_LON_LATS
        )
        peak_dbz = 43 + 8 * fine_noise + 21 * hail_cores
        convection = peak_dbz * _compute_gaussian(distance + 0.02 * fine_noise, 0.21)
        trailing_rain = (28 + 5 * coarse_noise) * _compute_gaussian(distance + 0.33, 0.44)
        dbz = np.maximum(
            convection * self._compute_taper(1.75), trailing_rain * self._compute_taper(2.1)
        )
        showers = (24 + 12 * coarse_noise) * self._compute_wet_places()
        return np.maximum(dbz, showers) + 2.5 * fine_noise

    def compute_cloud_height(self) -> Field:
        """Return 0 for a clear sky and 1 for the top of the storm."""
        noise = self.compute_noise(1.7)
        distance = self._compute_line_distance() + 0.15 + 0.18 * noise
        anvil = _compute_gaussian(distance, 0.85) * self._compute_taper(2.4)
        low_cloud = 0.12 + 0.25 * self.compute_noise(0.19) + 0.4 * self._compute_wet_places()
        return np.clip(np.maximum(0.9 * anvil, low_cloud) + 0.08 * noise, 0, 1)

    @property
    def _offset(self) -> Field:
        return np.multiply(VELOCITY_DEG_PER_HOUR, min(self.hours, 0))

    def _compute_line_distance(self) -> Field:
        """Return the degrees of longitude ahead of the line."""
        line_lons = np.interp(self.lats - self._offset[1], LINE_LATS, LINE_LONS) + self._offset[0]
        return np.asarray(self.lons[None, :] - line_lons[:, None])

    def _compute_taper(self, half_length_deg: float) -> Field:
        distance = self.lats - self._offset[1] - np.mean(LINE_LATS)
        return _compute_gaussian((distance / half_length_deg) ** 3, 1)[:, None]

    def _compute_spot(self, lon: float, lat: float, radius_deg: float) -> Field:
        row_weights = _compute_gaussian(self.lats - lat, radius_deg)
        return np.outer(row_weights, _compute_gaussian(self.lons - lon, radius_deg))

    def _compute_wet_places(self) -> Field:
        wetness = np.zeros((len(self.lats), len(self.lons)))
        for place in WET_PLACES:
            if place.is_scenario_in_season(self.time):
                spot = self._compute_spot(place.longitude, place.latitude, 1)
                wetness = np.maximum(wetness, spot)
        return wetness
