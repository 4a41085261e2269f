"""Joins the three storm files of a volume by cell ID."""

from datetime import datetime, timedelta
from typing import Literal

from echotop.geo.geodesy import compute_distance_nm, compute_true_bearing_deg
from echotop.providers.nexrad.storm_files import CellAttributes, Mesocyclone, TrackedCell
from echotop.radar.schemas import (
    RadarPosition,
    RotationStrength,
    StormCell,
    StormCellHail,
    StormCellMotion,
    StormCellRotation,
    StormTrackPoint,
)

FORECAST_INTERVAL = timedelta(minutes=15)
# The detection algorithm classifies a circulation as a mesocyclone from rank 5.
MESOCYCLONE_RANK = 5
MIN_RANKS: dict[RotationStrength, int] = {
    "strong": 8,
    "moderate": MESOCYCLONE_RANK,
    "weak": 1,
    "none": 0,
}
# The National Weather Service's criterion for a severe thunderstorm.
SEVERE_HAIL_SIZE_IN = 1
SIGNIFICANT_DBZ = 55
SIZE_BOUNDS: dict[str | None, Literal["below", "above"]] = {"<": "below", ">": "above"}


def build_storm_cells(
    volume_time: datetime,
    tracked_cells: list[TrackedCell],
    mesocyclones: list[Mesocyclone],
    attribute_rows: list[CellAttributes],
) -> list[StormCell]:
    attributes_by_id = {row.cell_id: row for row in attribute_rows}
    cells = [
        _build_cell(
            volume_time,
            cell,
            [mesocyclone for mesocyclone in mesocyclones if mesocyclone.cell_id == cell.id],
            attributes_by_id.get(cell.id),
        )
        for cell in tracked_cells
    ]
    tracked_ids = {cell.id for cell in tracked_cells}
    for mesocyclone in mesocyclones:
        if mesocyclone.cell_id not in tracked_ids:
            untracked_cell = TrackedCell(id=mesocyclone.id, position=mesocyclone.position)
            cells.append(_build_cell(volume_time, untracked_cell, [mesocyclone], None))
    return sorted(cells, key=_rank_danger, reverse=True)


def _build_cell(
    volume_time: datetime,
    cell: TrackedCell,
    mesocyclones: list[Mesocyclone],
    attributes: CellAttributes | None,
) -> StormCell:
    has_tornado_signature = _detect_tornado_signature(mesocyclones, attributes)
    rotation = _build_rotation(mesocyclones, attributes)
    hail = _build_hail(attributes) if attributes else None
    return StormCell(
        id=cell.id,
        lat=cell.position[0],
        lon=cell.position[1],
        is_significant=bool(
            has_tornado_signature
            or (rotation and rotation.rank >= MESOCYCLONE_RANK)
            or (hail and hail.size_in >= SEVERE_HAIL_SIZE_IN)
            # Hail is not estimated beyond 230 km.
            or (attributes and not hail and attributes.max_dbz >= SIGNIFICANT_DBZ)
        ),
        motion=_build_motion(cell),
        track=[
            StormTrackPoint(time=volume_time + step * FORECAST_INTERVAL, lat=lat, lon=lon)
            for step, (lat, lon) in enumerate(cell.forecast_positions, start=1)
        ],
        hail=hail,
        rotation=rotation,
        has_tornado_signature=has_tornado_signature,
        max_dbz=attributes.max_dbz if attributes else None,
        top_ft=round(attributes.top_kft * 1000) if attributes else None,
        is_top_lower_bound=bool(attributes and attributes.top_prefix),
    )


def _detect_tornado_signature(
    mesocyclones: list[Mesocyclone], attributes: CellAttributes | None
) -> bool | None:
    """Only `attributes` can exclude a signature: the 2013 Moore mesocyclone has no TVS flag."""
    if any(mesocyclone.has_tornado_signature for mesocyclone in mesocyclones):
        return True
    return attributes.vortex_type != "NONE" if attributes else None


def _build_motion(cell: TrackedCell) -> StormCellMotion | None:
    if cell.from_deg is not None and cell.speed_kt is not None:
        return StormCellMotion(toward_deg=(cell.from_deg + 180) % 360, speed_kt=cell.speed_kt)
    if not cell.forecast_positions:
        return None
    end = cell.forecast_positions[-1]
    hours = len(cell.forecast_positions) * FORECAST_INTERVAL / timedelta(hours=1)
    return StormCellMotion(
        toward_deg=round(compute_true_bearing_deg(cell.position, end)) % 360,
        speed_kt=round(compute_distance_nm(cell.position, end) / hours),
    )


def _build_hail(attributes: CellAttributes) -> StormCellHail | None:
    if attributes.hail_probability_pct is None or attributes.hail_size_in is None:
        return None
    return StormCellHail(
        probability_pct=attributes.hail_probability_pct,
        size_in=attributes.hail_size_in,
        size_bound=SIZE_BOUNDS.get(attributes.hail_size_prefix),
    )


def _build_rotation(
    mesocyclones: list[Mesocyclone], attributes: CellAttributes | None
) -> StormCellRotation | None:
    if not mesocyclones and attributes is None:
        return None
    rank, position = (attributes.rank or 0) if attributes else 0, None
    if mesocyclones:
        strongest = max(mesocyclones, key=lambda item: (item.has_tornado_signature, item.rank))
        rank = max(rank, *(mesocyclone.rank for mesocyclone in mesocyclones))
        position = RadarPosition(lat=strongest.position[0], lon=strongest.position[1])
    strength = next(name for name, min_rank in MIN_RANKS.items() if rank >= min_rank)
    return StormCellRotation(strength=strength, rank=rank, position=position)


def _rank_danger(cell: StormCell) -> tuple[float, ...]:
    rank = cell.rotation.rank if cell.rotation else 0
    return (
        cell.is_significant,
        bool(cell.has_tornado_signature),
        rank if rank >= MESOCYCLONE_RANK else 0,
        cell.hail.size_in if cell.hail else 0,
        cell.max_dbz or 0,
    )
