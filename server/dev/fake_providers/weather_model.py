"""Evaluation of a scenario at one place and time, as Open-Meteo variables."""

import math
from bisect import bisect_right
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cached_property

from dev.fake_providers.sample_places import find_nearest_place
from dev.fake_providers.weather_scenarios import Scenario
from echotop.forecast.weather_codes import SNOW_CODES, SNOWFALL_CM_PER_WATER_MM

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
# Cloud cover at which weather codes 1, 2 and 3 begin.
CLOUD_CODE_THRESHOLDS_PCT = (20, 50, 80)
SNOW_CODES_BY_RAIN_CODE = {51: 71, 53: 71, 61: 73, 63: 75, 80: 85}
# Time constants of an air mass's arrival, and of the changes behind its front.
AIR_MASS_ARRIVAL_HOURS = 60
TEMPERATURE_CHANGE_HOURS = 16
WIND_SHIFT_HOURS = 1


@dataclass(frozen=True)
class WeatherModel:
    scenario: Scenario
    latitude: float
    longitude: float
    current_hour: datetime

    def compute_variables(self, time: datetime) -> dict[str, float]:
        """Period variables cover the hour that ends at `time`, as they do at the provider."""
        scenario = self.scenario
        hour_offset = (time - self.current_hour) / HOUR
        amount_mm, precipitation_code = self.get_precipitation(math.ceil(hour_offset) - 1)
        probability_pct = self._compute_probability_pct(math.floor(hour_offset) - 0.5)
        diurnal_factor = self._compute_diurnal_factor(time)
        mean_temp_c = self._compute_mean_temp_c(hour_offset) - probability_pct / 40
        # Precipitation damps the daily cycle.
        amplitude_c = scenario.diurnal_range_c / 2 * (1 - probability_pct / 150)
        temp_c = mean_temp_c + diurnal_factor * amplitude_c
        if temp_c < 0 and precipitation_code in SNOW_CODES_BY_RAIN_CODE:
            precipitation_code = SNOW_CODES_BY_RAIN_CODE[precipitation_code]
        front_progress = self._compute_front_progress(hour_offset, WIND_SHIFT_HOURS)
        wind_shift_deg = scenario.air_mass.wind_shift_deg * front_progress
        unbounded_cloud_pct = scenario.cloud_pct + 28 * math.sin(hour_offset / 13) + probability_pct
        cloud_pct = round(min(100, max(0, unbounded_cloud_pct)))
        wind_kt = scenario.wind_kt * (1 + 0.25 * diurnal_factor + 0.2 * math.sin(hour_offset / 7))
        pressure_rise_hpa = 9 * front_progress
        sun_height = self._compute_sun_height(time)
        is_snow = precipitation_code in SNOW_CODES
        sky_code = bisect_right(CLOUD_CODE_THRESHOLDS_PCT, cloud_pct)
        return {
            "time": int(time.timestamp()),
            "temperature_2m": round(temp_c, 1),
            "dew_point_2m": round(
                min(temp_c, mean_temp_c - scenario.dew_point_depression_c) - 1, 1
            ),
            "wind_speed_10m": round(wind_kt + amount_mm * 0.8, 1),
            "wind_direction_10m": round(
                (scenario.wind_direction_deg + wind_shift_deg + 15 * math.sin(hour_offset / 9))
                % 360
            ),
            "wind_gusts_10m": round(wind_kt * 1.6 + amount_mm * 2.2, 1),
            "precipitation": amount_mm,
            "rain": 0 if is_snow else amount_mm,
            "showers": 0,
            "snowfall": round(amount_mm * SNOWFALL_CM_PER_WATER_MM, 2) if is_snow else 0,
            "precipitation_probability": probability_pct,
            "weather_code": precipitation_code or sky_code,
            "cloud_cover": cloud_pct,
            "pressure_msl": round(1016 - cloud_pct / 8 + pressure_rise_hpa, 1),
            "visibility": round(16100 / (1 + amount_mm * (6 if is_snow else 0.6)), -1),
            "uv_index": round(math.pow(max(0, sun_height), 2.4) * (12 - cloud_pct**2 / 1200), 1),
            "is_day": int(sun_height > 0),
        }

    def get_precipitation(self, hour_index: int) -> tuple[float, int | None]:
        for event in self.scenario.events:
            if 0 <= hour_index - event.start_hour < len(event.hours):
                return event.hours[hour_index - event.start_hour]
        return 0, None

    def compute_sun_times(self, midnight: datetime) -> tuple[datetime, datetime]:
        hour_angle_cosine = -math.tan(math.radians(self.latitude)) * math.tan(
            _compute_declination_rad(midnight)
        )
        if hour_angle_cosine >= 1:
            return midnight, midnight
        if hour_angle_cosine <= -1:
            return midnight, midnight + DAY
        half_day = HOUR * math.acos(hour_angle_cosine) * 12 / math.pi
        solar_noon = midnight + HOUR * ((12 - self._get_solar_hour(midnight)) % 24)
        return solar_noon - half_day, solar_noon + half_day

    def _compute_probability_pct(self, hour_offset: float) -> int:
        probability_pct = 0.0
        for event in self.scenario.events:
            half_duration = len(event.hours) / 2
            distance = (hour_offset - event.start_hour - half_duration) / (half_duration + 1)
            probability_pct += event.peak_probability_pct * math.exp(-(distance**4))
        return round(probability_pct)

    @cached_property
    def _normal_temp_c(self) -> float:
        place = find_nearest_place(self.latitude, self.longitude)
        return place.compute_normal_temp_c(self.current_hour)

    def _compute_front_progress(self, hour_offset: float, time_constant_hours: float) -> float:
        """Return 0 until the front passes, and then a value that approaches 1."""
        air_mass = self.scenario.air_mass
        return 1 - math.exp(-max(0, hour_offset - air_mass.front_hour) / time_constant_hours)

    def _compute_mean_temp_c(self, hour_offset: float) -> float:
        air_mass = self.scenario.air_mass
        arrival_progress = math.exp(-((min(0, hour_offset) / AIR_MASS_ARRIVAL_HOURS) ** 2))
        front_progress = self._compute_front_progress(hour_offset, TEMPERATURE_CHANGE_HOURS)
        weight = air_mass.weight * arrival_progress * (1 - front_progress)
        base_temp_c = self._normal_temp_c + (air_mass.temp_c - self._normal_temp_c) * weight
        return base_temp_c + self._interpolate_anomaly_c(hour_offset)

    def _compute_diurnal_factor(self, time: datetime) -> float:
        """Return a value from -1 to 1 that peaks at 15:00 and is 0 throughout a polar night."""
        noon_sun_height = math.cos(math.radians(self.latitude) - _compute_declination_rad(time))
        phase = (self._get_solar_hour(time) - 15) * math.pi / 12
        return math.cos(phase) * math.sqrt(max(0, noon_sun_height))

    def _interpolate_anomaly_c(self, hour_offset: float) -> float:
        temps_c = self.scenario.temp_anomalies_c
        day_offset = min(max(hour_offset / 24, 0), len(temps_c) - 1)
        start_c, end_c = temps_c[math.floor(day_offset)], temps_c[math.ceil(day_offset)]
        return start_c + (end_c - start_c) * (day_offset % 1)

    def _get_solar_hour(self, time: datetime) -> float:
        utc_time = time.astimezone(UTC)
        return (utc_time.hour + utc_time.minute / 60 + self.longitude / 15) % 24

    def _compute_sun_height(self, time: datetime) -> float:
        """Return the sine of the solar elevation."""
        latitude, declination = math.radians(self.latitude), _compute_declination_rad(time)
        hour_angle = (self._get_solar_hour(time) - 12) * math.pi / 12
        seasonal_term = math.sin(latitude) * math.sin(declination)
        return seasonal_term + math.cos(latitude) * math.cos(declination) * math.cos(hour_angle)


def _compute_declination_rad(time: datetime) -> float:
    return math.radians(-23.44) * math.cos(math.tau * (time.timetuple().tm_yday + 10) / 365)
