"""Estimates the motion of precipitation from two mosaics, with dense optical flow."""

import cv2
import numpy as np

from echotop.nowcast.field import NO_COVERAGE_CODE, SNOW_BIT, Array
from echotop.nowcast.mosaic import MAX_SCALE, Mosaic

FLOW_SCALE = 4
MOTION_SCALE = MAX_SCALE
# (sigma in motion cells, weight). A wider kernel matters only where the narrower ones find no echo.
SMOOTHING_KERNELS = ((2, 1), (8, 1e-2), (32, 1e-4))
MIN_WEIGHT = 1e-12
# About 200 km/h. The limit bounds the window that a forecast reads.
MAX_UNITS_PER_MINUTE = 3


def estimate_motion(earlier: Mosaic, later: Mosaic, interval_minutes: float) -> Array:
    """Return the (eastward, southward) velocity at MOTION_SCALE, in UNIT_DEG per minute."""
    window = later.grid.get_full_window(FLOW_SCALE)
    earlier_codes, later_codes = earlier.read_codes(window), later.read_codes(window)
    # A radar that joins or leaves the mosaic must not look like motion.
    is_covered = (earlier_codes != NO_COVERAGE_CODE) & (later_codes != NO_COVERAGE_CODE)
    earlier_image = _convert_to_image(earlier_codes) * is_covered
    later_image = _convert_to_image(later_codes) * is_covered
    optical_flow = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_MEDIUM)
    # Backward flow, because its vectors are located at the later positions.
    flow = optical_flow.calc(later_image, earlier_image, np.empty(0, np.float32))
    velocity = _smooth_flow(flow, later_image) * (-FLOW_SCALE / interval_minutes)
    return np.asarray(velocity.clip(-MAX_UNITS_PER_MINUTE, MAX_UNITS_PER_MINUTE), np.float32)


def _convert_to_image(codes: Array) -> Array:
    return np.asarray(codes % SNOW_BIT * 2)


def _smooth_flow(flow: Array, intensity: Array) -> Array:
    """Average with `intensity` as the weight, so that a dry cell moves with the nearest echoes."""
    weights, factor = intensity.astype(np.float32), FLOW_SCALE / MOTION_SCALE
    weighted_flow = np.dstack(
        [
            cv2.resize(weights * values, None, None, factor, factor, cv2.INTER_AREA)
            for values in (flow[..., 0], flow[..., 1], np.ones_like(weights))
        ]
    )
    sums: Array = np.zeros_like(weighted_flow)
    for sigma, weight in SMOOTHING_KERNELS:
        sums += weight * cv2.GaussianBlur(weighted_flow, (0, 0), sigma)
    return np.asarray(sums[..., :2] / (sums[..., 2:] + MIN_WEIGHT))
