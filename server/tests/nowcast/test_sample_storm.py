"""The sample radar, nowcast and warnings agree, however long the fake providers have run."""

import json
from datetime import timedelta
from functools import cache

import numpy as np
import pytest
import shapely

from dev.fake_providers.alerts.sample_alerts import SAMPLE_ALERTS, build_alert_feature
from dev.fake_providers.imagery.storm import VELOCITY_DEG_PER_HOUR, Scene
from dev.fake_providers.mrms.sample_mosaics import build_files
from echotop.alerts.list_parser import parse_alert_list
from echotop.geo.grid import GridPoint
from echotop.nowcast.cell_forecast import STEP_MINUTES, forecast_cell
from echotop.nowcast.decoding import decode_mosaic
from echotop.nowcast.motion import estimate_motion
from echotop.providers.mrms.client import PRECIP_RATE
from tests.support.fake_clock import START_TIME
from tests.support.mosaics import SMALL_GRIDS_BY_DOMAIN

STORM_WARNINGS = [sample for sample in SAMPLE_ALERTS if sample.storm_lats]
KANSAS_CITY_LON_LAT = (-94.5786, 39.0997)
KANSAS_CITY_PART_INDEX = 57
HEAVY_RATE_MM_PER_HOUR = 7.5
MIN_RAIN_DBZ = 20


def build_feature(sample, elapsed_minutes):
    return build_alert_feature(sample, START_TIME + timedelta(minutes=elapsed_minutes), START_TIME)


def parse_storm_positions(feature):
    [message] = parse_alert_list(json.dumps({"features": [feature]}).encode(), START_TIME).messages
    return [(position.lon, position.lat) for position in message.alert.motion.positions]


@cache
def build_sample_mosaic(elapsed_minutes):
    files = build_files(SMALL_GRIDS_BY_DOMAIN["CONUS"], START_TIME, elapsed_minutes / 60)
    return decode_mosaic(files[PRECIP_RATE.name], START_TIME, is_snow=None)


def forecast_heavy_rain_onset(elapsed_minutes):
    mosaic = build_sample_mosaic(elapsed_minutes)
    motion = estimate_motion(build_sample_mosaic(elapsed_minutes - 10), mosaic, 10)
    rates = forecast_cell(mosaic, motion, GridPoint(39.1, -94.6)).rate[KANSAS_CITY_PART_INDEX]
    return STEP_MINUTES * np.flatnonzero(rates >= HEAVY_RATE_MM_PER_HOUR)[0]


def estimate_arrival_minutes(positions):
    storm = shapely.MultiPoint(positions).convex_hull
    displacements = np.outer(np.arange(90) / 60, VELOCITY_DEG_PER_HOUR)
    return np.argmin(storm.distance(shapely.points(KANSAS_CITY_LON_LAT - displacements)))


@pytest.mark.parametrize("elapsed_minutes", [0, 10, 40, 70, 120, 130, 245])
def test_heavy_rain_starts_at_the_warned_arrival(elapsed_minutes):
    positions = parse_storm_positions(build_feature(STORM_WARNINGS[0], elapsed_minutes))

    onset_minutes = forecast_heavy_rain_onset(elapsed_minutes)

    assert onset_minutes == pytest.approx(estimate_arrival_minutes(positions), abs=10)


@pytest.mark.parametrize("sample", STORM_WARNINGS, ids=lambda sample: sample.event)
def test_warned_position_is_in_rain_and_inside_the_polygon(sample):
    for elapsed_minutes in range(0, 250, 7):
        feature = build_feature(sample, elapsed_minutes)
        for lon, lat in parse_storm_positions(feature):
            scene = Scene(np.array([lon]), np.array([lat]), START_TIME, elapsed_minutes / 60)

            assert scene.compute_reflectivity_dbz().item() >= MIN_RAIN_DBZ, elapsed_minutes
            assert shapely.contains_xy(shapely.geometry.shape(feature["geometry"]), lon, lat)
