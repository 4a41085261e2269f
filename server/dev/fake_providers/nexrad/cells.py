"""The cells of the sample storm, and the three files that describe them."""

from collections.abc import Sequence
from datetime import datetime
from math import atan2, degrees, hypot
from struct import pack
from typing import NamedTuple

import numpy as np

from dev.fake_providers.imagery.storm import (
    HAIL_CORE_LON_LATS,
    LEADING_CELL_LON_LAT,
    VELOCITY_DEG_PER_HOUR,
    compute_storm_offset,
)
from dev.fake_providers.nexrad.encoding import (
    FileHeader,
    encode_features,
    encode_offset,
    encode_packet,
    encode_text,
)
from echotop.providers.nexrad import storm_files
from echotop.radar.schemas import RadarSite

KM_PER_NAUTICAL_MILE = 1.852
MAX_RANGE_KM = 345
# The direction from which the cells move, and their speed in knots.
MOVEMENT = "247/ 30"
MESOCYCLONE_LON_LAT = (HAIL_CORE_LON_LATS[0][0] + 0.02, HAIL_CORE_LON_LATS[0][1] - 0.08)


class SampleCell(NamedTuple):
    id: str
    lon_lat: tuple[float, float]
    # The columns of the attribute table from TVS to TOP.
    attributes: str
    forecast_count: int = 4


CELLS = [
    SampleCell("K4", HAIL_CORE_LON_LATS[0], "NONE    9   80/100/ 1.75    64  66 21.5  44.2"),
    SampleCell("B7", HAIL_CORE_LON_LATS[1], "NONE    3   50/100/ 1.25    51  61 19.0  39.6"),
    SampleCell("R2", HAIL_CORE_LON_LATS[2], "NONE NONE   40/100/ 1.00    46  59 17.3  37.1", 3),
    SampleCell("D1", LEADING_CELL_LON_LAT, "NONE NONE    0/ 40/<0.50    19  50 12.4  27.8", 2),
    SampleCell("F5", (-94.82, 39.84), "NONE NONE    0/  0/ 0.00     9  46  9.8  22.5", 0),
]


def compute_offset_km(
    site: RadarSite, lon_lat: tuple[float, float], hours: float, lead_hours: float = 0
) -> tuple[float, float]:
    """Return the distance east and north of `site`."""
    lead_offset = np.multiply(VELOCITY_DEG_PER_HOUR, lead_hours)
    lon, lat = np.add(lon_lat, compute_storm_offset(hours) + lead_offset)
    azimuth_deg, _, distance_m = storm_files.WGS84.inv(site.lon, site.lat, lon, lat)
    azimuth = np.radians(azimuth_deg)
    return distance_m / 1000 * np.sin(azimuth), distance_m / 1000 * np.cos(azimuth)


def build_track_file(
    site: RadarSite, time: datetime, hours: float, cells: Sequence[SampleCell] = CELLS
) -> bytes:
    symbols, lines = b"", []
    for cell in _filter_in_range(cells, site, hours):
        start, *forecasts = (
            encode_offset(*compute_offset_km(site, cell.lon_lat, hours, step / 4))
            for step in range(cell.forecast_count + 1)
        )
        symbols += encode_packet(2, start + b'" ') + encode_packet(15, start + cell.id.encode())
        if forecasts:
            markers = b"".join(encode_packet(2, offset + b"# ") for offset in forecasts)
            symbols += encode_packet(24, markers + encode_packet(6, b"".join([start, *forecasts])))
        position = _format_position(site, cell.lon_lat, hours)
        lines.append(f"  {cell.id}     {position}   {_format_movement(cell)}")
    header = FileHeader(site, "NST", storm_files.TRACK_PRODUCT_CODE, time)
    return encode_features(header, symbols, table_lines=lines)


def build_mesocyclone_file(site: RadarSite, time: datetime, hours: float) -> bytes:
    header = FileHeader(site, "NMD", storm_files.MESOCYCLONE_PRODUCT_CODE, time)
    if not _filter_in_range(CELLS[:1], site, hours):
        return encode_features(header)
    offset = encode_offset(*compute_offset_km(site, MESOCYCLONE_LON_LAT, hours))
    symbols = encode_packet(20, offset + pack(">2H", 9, 10)) + encode_text("318 ", offset)
    position = _format_position(site, MESOCYCLONE_LON_LAT, hours)
    line = f" 318  {position}  9  K4  58   96  < 4   >24   62       6     61  N  {MOVEMENT}  6120"
    return encode_features(header, symbols, table_lines=[line])


def build_attribute_file(
    site: RadarSite, time: datetime, hours: float, cells: Sequence[SampleCell] = CELLS
) -> bytes:
    lines = [
        f"    {cell.id}  {_format_position(site, cell.lon_lat, hours)} {cell.attributes}"
        f"  {_format_movement(cell)}"
        for cell in _filter_in_range(cells, site, hours)
    ]
    header = FileHeader(site, "NCR", storm_files.ATTRIBUTE_PRODUCT_CODE, time)
    return encode_features(header, graphic_lines=lines)


def _filter_in_range(
    cells: Sequence[SampleCell], site: RadarSite, hours: float
) -> list[SampleCell]:
    return [
        cell
        for cell in cells
        if hypot(*compute_offset_km(site, cell.lon_lat, hours)) < MAX_RANGE_KM
    ]


def _format_position(site: RadarSite, lon_lat: tuple[float, float], hours: float) -> str:
    east_km, north_km = compute_offset_km(site, lon_lat, hours)
    range_nm = hypot(east_km, north_km) / KM_PER_NAUTICAL_MILE
    return f"{degrees(atan2(east_km, north_km)) % 360:3.0f}/{range_nm:3.0f}"


def _format_movement(cell: SampleCell) -> str:
    return MOVEMENT if cell.forecast_count else "  NEW  "
