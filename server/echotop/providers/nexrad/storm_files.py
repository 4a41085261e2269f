"""Reads storm tracks (NST), mesocyclones (NMD) and the storm attribute table (NCR)."""

import re
from math import atan2, degrees, hypot
from typing import Any

from pydantic import BaseModel
from pyproj import Geod

from echotop.geo.geodesy import LatLon
from echotop.providers.nexrad.message import Level3File, open_level3_file

WGS84 = Geod(ellps="WGS84")
TRACK_PRODUCT_CODE = 58
MESOCYCLONE_PRODUCT_CODE = 141
ATTRIBUTE_PRODUCT_CODE = 37

# "  S5     216/ 54   315/ 38     206/ 56 ..."
TRACK_ROW = re.compile(
    r"^ +(?P<id>[A-Z]\d) +\d+/ *\d+ +(?P<from_deg>\d+)/ *(?P<speed_kt>\d+) ", re.MULTILINE
)
# " 683  158/ 38  7L C5  45   70    6     8   28       8     47  N  317/ 44  4757"
MESOCYCLONE_ROW = re.compile(
    r"^ *(?P<id>\d+) +\d+/ *\d+ +(?P<rank>\d+)[A-Z]? +(?P<cell_id>\S\S) .* (?P<tvs>[YN]) ",
    re.MULTILINE,
)
ATTRIBUTE_ROW_START = re.compile(r" *[A-Z]\d ")
# "    M0  309/  8 TVS    13   30/ 30/ 0.75    30  65 10.2 >18.1  226/ 16"
ATTRIBUTE_ROW = re.compile(
    r" *(?P<cell_id>[A-Z]\d) +\d+/ *\d+ +(?P<vortex_type>E?TVS|NONE) +(?:(?P<rank>\d+)[A-Z]?|NONE)"
    r" +(?:UNKNOWN|\d+/ *(?P<hail_probability_pct>\d+)/ *(?P<hail_size_prefix>[<>])? *"
    r"(?P<hail_size_in>\d+\.\d+)) +\d+ +(?P<max_dbz>\d+) +[\d.]+"
    r"(?: *(?P<top_prefix>>) *| +)(?P<top_kft>\d+\.\d+)"
)


class TrackedCell(BaseModel):
    id: str
    position: LatLon
    # At intervals of 15 minutes. An uncertain track has fewer than four.
    forecast_positions: list[LatLon] = []
    # None for a new cell, and for a cell beyond the end of the table.
    from_deg: int | None = None
    speed_kt: int | None = None


class TrackFile(BaseModel):
    cells: list[TrackedCell]


class Mesocyclone(BaseModel):
    id: str
    cell_id: str
    position: LatLon
    rank: int
    has_tornado_signature: bool


class MesocycloneFile(BaseModel):
    mesocyclones: list[Mesocyclone]


class CellAttributes(BaseModel):
    cell_id: str
    vortex_type: str
    rank: int | None
    hail_probability_pct: int | None
    hail_size_prefix: str | None
    hail_size_in: float | None
    max_dbz: int
    top_prefix: str | None = None
    top_kft: float


class AttributeFile(BaseModel):
    rows: list[CellAttributes]
    has_invalid_rows: bool = False


def read_track_file(data: bytes) -> TrackFile:
    file = open_level3_file(data, [TRACK_PRODUCT_CODE])
    rows = {row["id"]: row for row in TRACK_ROW.finditer(_join_table_pages(file))}
    cells: list[TrackedCell] = []
    for packet in _list_symbols(file):
        if packet.get("type") == "Storm ID":
            cell = TrackedCell(
                id=packet["id"], position=_locate_offset(file, packet["x"], packet["y"])
            )
            if row := rows.pop(cell.id, None):
                cell.from_deg, cell.speed_kt = int(row["from_deg"]), int(row["speed_kt"])
            cells.append(cell)
        markers = packet.get("markers", [])
        # MetPy replaces a list of one marker with the marker.
        for marker in [markers] if isinstance(markers, dict) else markers:
            if offset_km := marker.get("forecast storm position"):
                cells[-1].forecast_positions.append(_locate_offset(file, *offset_km))
    if rows:
        raise ValueError(f"The cells {sorted(rows)} have a table row and no symbol")
    return TrackFile(cells=cells)


def read_mesocyclone_file(data: bytes) -> MesocycloneFile:
    file = open_level3_file(data, [MESOCYCLONE_PRODUCT_CODE])
    labels = {packet["text"].strip(): packet for packet in _list_symbols(file) if "text" in packet}
    mesocyclones = [
        Mesocyclone(
            id=row["id"],
            cell_id=row["cell_id"],
            position=_locate_offset(file, labels[row["id"]]["x"], labels[row["id"]]["y"]),
            rank=int(row["rank"]),
            has_tornado_signature=row["tvs"] == "Y",
        )
        for row in MESOCYCLONE_ROW.finditer(_join_table_pages(file))
    ]
    if labels and not mesocyclones:
        raise ValueError(f"None of {len(labels)} mesocyclones has a readable table row")
    return MesocycloneFile(mesocyclones=mesocyclones)


def read_attribute_file(data: bytes) -> AttributeFile:
    file = open_level3_file(data, [ATTRIBUTE_PRODUCT_CODE])
    lines = [packet.get("text", "") for page in getattr(file, "graph_pages", []) for packet in page]
    matches = [ATTRIBUTE_ROW.match(line) for line in lines if ATTRIBUTE_ROW_START.match(line)]
    return AttributeFile(
        rows=[CellAttributes.model_validate(match.groupdict()) for match in matches if match],
        has_invalid_rows=not all(matches),
    )


def _list_symbols(file: Level3File) -> list[dict[str, Any]]:
    """A file without features has no symbology block."""
    return [packet for layer in getattr(file, "sym_block", []) for packet in layer]


def _join_table_pages(file: Level3File) -> str:
    return "\n".join(getattr(file, "tab_pages", []))


def _locate_offset(file: Level3File, east_km: float, north_km: float) -> LatLon:
    azimuth_deg, distance_m = degrees(atan2(east_km, north_km)), 1000 * hypot(east_km, north_km)
    lon, lat, _ = WGS84.fwd(file.lon, file.lat, azimuth_deg, distance_m)
    return round(lat, 4), round(lon, 4)
