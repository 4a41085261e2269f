"""The forecast for every part of a grid cell. The device selects its own part."""

from datetime import timedelta

import numpy as np

from echotop.geo.grid import GridPoint
from echotop.nowcast.extrapolation import extrapolate_window
from echotop.nowcast.field import Array, Field, decode_field
from echotop.nowcast.mosaic import UNIT_DEG, Mosaic, Window
from echotop.nowcast.schedule import MAX_ANALYSIS_AGE
from echotop.nowcast.schemas import NowcastPart

PARTS_PER_SIDE = 10
PART_OFFSETS_DEG = (np.arange(PARTS_PER_SIDE) - (PARTS_PER_SIDE - 1) / 2) * UNIT_DEG
STEP_MINUTES = 2
# The device counts an hour from its own clock, for as long as the analysis is current.
MAX_LEAD_MINUTES = 60 + MAX_ANALYSIS_AGE // timedelta(minutes=1)
LEADS_MINUTES = range(STEP_MINUTES, MAX_LEAD_MINUTES + STEP_MINUTES, STEP_MINUTES)
# Rates are rounded down to these values, which bounds the compressed size of a response.
REPORTED_RATES = np.array(
    [
        *(0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5),
        *(9, 11, 13, 16, 20, 25, 30, 40, 50, 65, 80, 100, 150),
    ]
)


def forecast_cell(mosaic: Mosaic, motion: Array, point: GridPoint) -> Field:
    """Return arrays with one row per part and one column per step."""
    scale = mosaic.grid.min_scale
    rows, columns = mosaic.grid.convert_to_positions(
        scale, point.lat - PART_OFFSETS_DEG, point.lon + PART_OFFSETS_DEG
    )
    window = Window.enclose_positions(scale, rows, columns, margin=0)
    fields = [
        decode_field(mosaic.read_codes(window)),
        *extrapolate_window(mosaic, motion, window, LEADS_MINUTES),
    ]
    indexes = np.ix_((rows - window.top).astype(int), (columns - window.left).astype(int))
    stacks = (np.dstack(arrays) for arrays in zip(*fields, strict=True))
    return Field(*(stack[indexes].reshape(-1, len(fields)) for stack in stacks))


def build_parts(forecast: Field, has_precip_type: bool) -> list[NowcastPart]:
    rates = REPORTED_RATES[np.digitize(forecast.rate, REPORTED_RATES) - 1]
    nullable_rates = rates.astype(object)
    nullable_rates[~forecast.is_covered] = None
    precip_types = np.where(forecast.is_snow, "snow", "rain")
    has_types = (rates.max(axis=1) > 0) & has_precip_type
    return [
        NowcastPart(
            rates_mm_per_hour=nullable_rates[index].tolist(),
            precip_types=precip_types[index].tolist() if has_types[index] else None,
        )
        for index in range(len(rates))
    ]
