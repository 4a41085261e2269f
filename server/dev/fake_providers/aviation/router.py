import gzip
from datetime import datetime, timedelta
from itertools import takewhile
from typing import Literal

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from dev.fake_providers.aviation.advisories import build_cwas, build_sigmets
from dev.fake_providers.aviation.airports import build_airport
from dev.fake_providers.aviation.cache_files import FILE_BUILDERS, format_instant
from dev.fake_providers.aviation.metars import generate_metars
from dev.fake_providers.aviation.sample_stations import SAMPLE_STATIONS, SampleStation
from echotop.core.clock import Clock

MAX_ROW_COUNT = 400
RECEIPT_DELAY = timedelta(minutes=3)


def create_aviation_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/aviationweather.gov")

    @router.get("/data/cache/{file_name}")
    async def get_cache_file(file_name: str) -> Response:
        if file_name not in FILE_BUILDERS:
            return Response(status_code=404)
        text = FILE_BUILDERS[file_name](clock())
        return Response(gzip.compress(text.encode()), media_type="application/octet-stream")

    @router.get("/api/data/metar")
    async def get_metars(
        ids: str = "", format: str = "raw", hours: float = 1.5, date: datetime | None = None
    ) -> Response:
        now = clock()
        end_time = date or now
        start_time = end_time - timedelta(hours=hours)
        rows: list[dict[str, object]] = [
            {
                "icaoId": station.icao,
                "receiptTime": format_instant(min(now, metar.time + RECEIPT_DELAY)),
                "obsTime": int(metar.time.timestamp()),
                "metarType": metar.text.split()[0],
                "rawOb": metar.text,
                "name": f"{station.name}, {station.state}, {station.country}",
            }
            for station in _find_stations(ids)
            for metar in takewhile(
                lambda row: row.time >= start_time, generate_metars(station, now)
            )
            if metar.time <= end_time
        ]
        return _create_response(rows, ids, format)

    @router.get("/api/data/airport")
    async def get_airports(ids: str = "", format: str = "decoded") -> Response:
        return _create_response(list(map(build_airport, _find_stations(ids))), ids, format)

    @router.get("/api/data/sigmet")
    async def get_sigmets(format: Literal["geojson"]) -> JSONResponse:
        return JSONResponse(build_sigmets(clock()))

    @router.get("/api/data/cwa")
    async def get_cwas(format: Literal["geojson"]) -> JSONResponse:
        return JSONResponse(build_cwas(clock()))

    return router


def _find_stations(ids: str) -> list[SampleStation]:
    return [SAMPLE_STATIONS[icao] for icao in ids.upper().split(",") if icao in SAMPLE_STATIONS]


def _create_response(rows: list[dict[str, object]], ids: str, output_format: str) -> Response:
    if not ids:
        return JSONResponse({"status": "error", "error": "Must specify station IDs"}, 400)
    if not rows:
        return Response(status_code=204)
    if output_format != "json":
        lines = [str(row.get("rawOb", row["name"])) for row in rows]
        return Response("\n".join(lines), media_type="text/plain")
    return JSONResponse(rows[:MAX_ROW_COUNT])
