"""The sample weather as fields over longitude and latitude: a squall line near Kansas City."""

from dataclasses import dataclass, replace
from datetime import datetime

import cv2
import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace
from dev.fake_providers.weather_scenarios import SCENARIOS
from echotop.geo.tiles import Extent
from echotop.imagery.areas import UNITED_STATES

Field = NDArray[np.float64]

LINE_LATS = (36.9, 37.7, 38.3, 39.1, 40.0, 41.0)
LINE_LONS = (-97.6, -96.7, -96.0, -95.15, -94.75, -94.5)
HAIL_CORE_LON_LATS = ((-95.14, 39.07), (-94.97, 39.46), (-95.7, 38.55))
VELOCITY_DEG_PER_HOUR = (0.6, 0.2)
CYCLE_HOURS = 2
# The next storm grows for this long before a restart, and the last one decays for this long after
# it. A jump between two mosaics would corrupt the estimated motion.
FADE_HOURS = 0.5
WET_PLACES = [
    place
    for place in SAMPLE_PLACES
    if place.scenario in ("coastal_rain", "snow", "ice", "tropical")
    and shapely.contains_xy(UNITED_STATES.coverage, place.longitude, place.latitude)
]
# A cell ahead of the line, which reaches Kansas City within a quarter of an hour.
LEADING_CELL_LON_LAT = (-94.79, 39.03)
LINE_EXTENT = (-100.5, 35.5, -92.5, 42.5)
SHOWER_RADIUS_DEG = 1
# Showers that a place's forecast has in a later hour are this far to its west.
LATER_SHOWER_DISTANCE_DEG = 1.9
MIN_ECHO_DBZ = 10
SNOW_LINE_LAT = 42.5

TEXTURE_SIZE = 512
TEXTURE_PIXELS_PER_CYCLE = 24


def _build_texture() -> NDArray[np.float32]:
    """Return periodic noise with the power-law spectrum of real precipitation."""
    frequencies = np.fft.fftfreq(TEXTURE_SIZE) * TEXTURE_PIXELS_PER_CYCLE
    radii = np.hypot(*np.meshgrid(frequencies, frequencies))
    amplitudes = (0.25 + radii**2) ** -0.8 * np.exp(-((radii / 7) ** 2))
    white_noise = np.random.default_rng(11).normal(size=radii.shape)
    texture = np.fft.ifft2(np.fft.fft2(white_noise) * amplitudes).real
    return np.asarray(0.5 * texture / texture.std(), np.float32)


TEXTURE = _build_texture()


def compute_storm_offset(hours: float) -> Field:
    """Return (lon, lat) from the sample position. The storm crosses the warning, then restarts."""
    return np.multiply(VELOCITY_DEG_PER_HOUR, min(hours, hours % CYCLE_HOURS))


def compute_line_lons(lats: ArrayLike, offset: Field) -> Field:
    """Return the longitudes of the line's axis when the storm is at `offset`."""
    return np.asarray(np.interp(np.subtract(lats, offset[1]), LINE_LATS, LINE_LONS) + offset[0])


def _get_shower_center(place: SamplePlace) -> tuple[float, float]:
    is_later = SCENARIOS[place.scenario].events[0].start_hour > 0
    return place.longitude - LATER_SHOWER_DISTANCE_DEG * is_later, place.latitude


def list_echo_extents() -> list[Extent]:
    """Return (west, south, east, north) boxes that contain every echo."""
    radius = 2.5 * SHOWER_RADIUS_DEG
    centers = map(_get_shower_center, WET_PLACES)
    showers = [(lon - radius, lat - radius, lon + radius, lat + radius) for lon, lat in centers]
    return [LINE_EXTENT, *showers]


def _compute_gaussian(distance: Field, width: float) -> Field:
    return np.exp(-np.minimum((distance / width) ** 2, 50))


@dataclass(frozen=True)
class Scene:
    """Each field has one row per latitude and one column per longitude."""

    lons: Field
    lats: Field
    time: datetime
    # Since the fake providers started. The line is at its sample position at hour 0.
    hours: float
    # 1 selects the storm of the previous cycle, and -1 that of the next.
    cycles_ago: int = 0

    def compute_noise(self, cycles_per_degree: float) -> Field:
        """Return fractal noise, mostly between -1 and 1, that drifts with the wind."""
        lons, lats = np.meshgrid(
            self.lons - VELOCITY_DEG_PER_HOUR[0] * self.hours,
            self.lats - VELOCITY_DEG_PER_HOUR[1] * self.hours,
        )
        # The features are elongated from southwest to northeast, along the line.
        columns, rows = (
            (axis * cycles_per_degree * TEXTURE_PIXELS_PER_CYCLE % TEXTURE_SIZE).astype(np.float32)
            for axis in (0.8 * lons - 0.6 * lats, 0.4 * lons + 0.6 * lats)
        )
        noise = cv2.remap(TEXTURE, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)
        return noise.astype(np.float64)

    def compute_reflectivity_dbz(self) -> Field:
        dbz = self._compute_storm_dbz()
        nearest_restart_hours = CYCLE_HOURS * max(1, round(self.hours / CYCLE_HOURS))
        fade_weight = 1 - abs(self.hours - nearest_restart_hours) / FADE_HOURS
        if fade_weight <= 0:
            return dbz
        fading_scene = replace(self, cycles_ago=1 if self.hours >= nearest_restart_hours else -1)
        return np.maximum(dbz, fade_weight * fading_scene._compute_storm_dbz())

    def _compute_storm_dbz(self) -> Field:
        coarse_noise, fine_noise = self.compute_noise(2.3), self.compute_noise(6.1)
        distance = self._compute_line_distance() + 0.07 * coarse_noise
        hail_cores = sum(
            self._compute_spot(lon + self._offset[0], lat + self._offset[1], 0.14)
            for lon, lat in HAIL_CORE_LON_LATS
        )
        peak_dbz = 47 + 7 * fine_noise + 15 * hail_cores
        # The leading edge is sharper than the trailing one.
        relative_distance = distance / np.where(distance > 0, 0.17, 0.3)
        convection = peak_dbz * _compute_gaussian(relative_distance, 1)
        trailing_rain = (33 + 6 * coarse_noise) * _compute_gaussian(distance + 0.6, 0.7)
        lon, lat = self._offset + LEADING_CELL_LON_LAT
        cell_shape = self._compute_spot(lon, lat, 0.12) ** np.exp(-fine_noise / 3)
        leading_cell = (54 + 2 * fine_noise) * cell_shape
        dbz = np.maximum(
            convection * self._compute_taper(1.75), trailing_rain * self._compute_taper(2.1)
        )
        showers = (25 + 10 * coarse_noise) * self._compute_wet_places()
        return np.maximum(np.maximum(dbz, leading_cell), showers) + 2.5 * fine_noise

    def compute_snow_mask(self) -> NDArray[np.bool_]:
        is_pacific_coast = np.abs(self.lons + 123) < 5
        return np.outer(self.lats > SNOW_LINE_LAT, ~is_pacific_coast)

    def compute_cloud_height(self) -> Field:
        """Return 0 for a clear sky and 1 for the top of the storm."""
        noise = self.compute_noise(1.7)
        distance = self._compute_line_distance() + 0.15 + 0.18 * noise
        anvil = _compute_gaussian(distance, 0.85) * self._compute_taper(2.4)
        low_cloud = 0.12 + 0.25 * self.compute_noise(0.19) + 0.4 * self._compute_wet_places()
        return np.clip(np.maximum(0.9 * anvil, low_cloud) + 0.08 * noise, 0, 1)

    @property
    def _offset(self) -> Field:
        cycle_offset = np.multiply(VELOCITY_DEG_PER_HOUR, self.cycles_ago * CYCLE_HOURS)
        return np.asarray(compute_storm_offset(self.hours) + cycle_offset)

    def _compute_line_distance(self) -> Field:
        """Return the degrees of longitude ahead of the line."""
        line_lons = compute_line_lons(self.lats, self._offset)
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
                lon, lat = self._offset + _get_shower_center(place)
                wetness = np.maximum(wetness, self._compute_spot(lon, lat, SHOWER_RADIUS_DEG))
        return wetness
