"""The forecast: the newest field, moved along the motion and blurred with the lead time."""

from collections.abc import Iterable, Iterator
from math import ceil

import cv2
import numpy as np

from echotop.nowcast.field import Array, Field, blur_field, decode_field
from echotop.nowcast.mosaic import UNIT_DEG, Mosaic, Window
from echotop.nowcast.motion import MOTION_SCALE

MAX_STEP_MINUTES = 5
# Small features are the least predictable, so the forecast loses them first.
BLUR_SIGMA_DEG_PER_MINUTE = 0.0008
BLUR_RADIUS_SIGMAS = 4


def extrapolate_window(
    mosaic: Mosaic, motion: Array, window: Window, leads_minutes: Iterable[float]
) -> Iterator[Field]:
    """Yield the field of `window` for each of the ascending, positive `leads_minutes`."""
    cells_per_node = MOTION_SCALE // window.scale
    # Trajectories start at the motion cells around the window, and are interpolated between them.
    top, left = window.top // cells_per_node - 1, window.left // cells_per_node - 1
    rows = np.arange(top, window.bottom // cells_per_node + 2, dtype=np.float32)
    columns = np.arange(left, window.right // cells_per_node + 2, dtype=np.float32)
    origins = np.dstack(np.meshgrid(columns, rows))
    crop = np.s_[
        window.top - top * cells_per_node : window.bottom - top * cells_per_node,
        window.left - left * cells_per_node : window.right - left * cells_per_node,
    ]
    traced_minutes = 0.0
    for lead_minutes in leads_minutes:
        origins = _trace_backward(origins, motion, lead_minutes - traced_minutes)
        traced_minutes = lead_minutes
        positions = (origins + 0.5) * cells_per_node - 0.5
        source, positions = _read_source(mosaic, window.scale, positions, lead_minutes)
        cell_positions = cv2.resize(positions, None, fx=cells_per_node, fy=cells_per_node)
        yield _sample_field(source, cell_positions[crop])


def _trace_backward(positions: Array, motion: Array, minutes: float) -> Array:
    """`positions` has (column, row) pairs at MOTION_SCALE."""
    step_count = ceil(minutes / MAX_STEP_MINUTES)
    for _ in range(step_count):
        velocity = _remap_array(motion, positions, cv2.INTER_LINEAR)
        positions = positions - velocity * (minutes / step_count / MOTION_SCALE)
    return positions


def _read_source(
    mosaic: Mosaic, scale: int, positions: Array, lead_minutes: float
) -> tuple[Field, Array]:
    """Return the blurred field around `positions`, and the positions relative to that field."""
    sigma_cells = BLUR_SIGMA_DEG_PER_MINUTE * lead_minutes / (scale * UNIT_DEG)
    margin = ceil(BLUR_RADIUS_SIGMAS * sigma_cells) + 1
    window = Window.enclose_positions(scale, positions[..., 1], positions[..., 0], margin)
    field = decode_field(mosaic.read_codes(window))
    if field.rate.any():
        field = blur_field(field, sigma_cells)
    return field, positions - np.array([window.left, window.top], np.float32)


def _sample_field(field: Field, positions: Array) -> Field:
    """Coverage moves with the precipitation, so that unobserved air never becomes dry."""
    is_covered = _sample_mask(field.is_covered, positions)
    rate = _remap_array(field.rate, positions, cv2.INTER_LINEAR)
    rate[~is_covered] = 0
    return Field(rate, _sample_mask(field.is_snow, positions), is_covered)


def _sample_mask(mask: Array, positions: Array) -> Array:
    if mask.all() or not mask.any():
        return np.full(positions.shape[:2], mask[0, 0])
    return _remap_array(mask.view(np.uint8), positions, cv2.INTER_NEAREST).view(bool)


def _remap_array(values: Array, positions: Array, interpolation: int) -> Array:
    return cv2.remap(values, positions, None, interpolation, borderMode=cv2.BORDER_REPLICATE)
