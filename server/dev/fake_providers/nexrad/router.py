"""The Level III bucket, and the National Weather Service's list of radar stations."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Response
from fastapi.responses import JSONResponse

from dev.fake_providers.imagery.archive import EPOCH
from dev.fake_providers.nexrad import cells
from dev.fake_providers.nexrad.sweeps import SWEEP_FILES, build_sweep_file
from echotop.core.clock import Clock
from echotop.providers.nexrad.client import FileSeries
from echotop.radar.schemas import RadarSite
from echotop.radar.site_service import SITES

BUCKET_PATH = "/unidata-nexrad-level3.s3.amazonaws.com"
S3_NAMESPACE = "http://s3.amazonaws.com/doc/2006-03-01/"
VOLUME_DURATION = timedelta(minutes=5)
PUBLICATION_DELAY = timedelta(seconds=80)
RETENTION = timedelta(hours=4)
SUPPLEMENTAL_FILE_IDS = ("N0B", "N0G")
# This site reports `Operate` and has sent nothing for OUTAGE_DURATION.
DOWN_SITE_ID = "KTWX"
OUTAGE_DURATION = timedelta(minutes=95)
STORM_FILE_BUILDERS: dict[str, Callable[[RadarSite, datetime, float], bytes]] = {
    "NST": cells.build_track_file,
    "NMD": cells.build_mesocyclone_file,
    "NCR": cells.build_attribute_file,
}
# These files have the volume's start time and appear at its end.
VOLUME_FILE_IDS = ("EET", "DVL", *STORM_FILE_BUILDERS)
SERIES_BY_KEY_PREFIX = {
    series.key_prefix: series
    for site_id in SITES
    for series in (FileSeries(site_id, file_id) for file_id in (*SWEEP_FILES, *STORM_FILE_BUILDERS))
}
KEY_PREFIX_LENGTH = len("EAX_N0B_")
# With one thread, the first frame of a loop does not wait for the others.
BUILD_EXECUTOR = ThreadPoolExecutor(1)


def format_listing(keys: list[str]) -> str:
    contents = "".join(f"<Contents><Key>{key}</Key></Contents>" for key in keys)
    return (
        f'<?xml version="1.0" encoding="UTF-8"?><ListBucketResult xmlns="{S3_NAMESPACE}">'
        f"<KeyCount>{len(keys)}</KeyCount><IsTruncated>false</IsTruncated>{contents}"
        "</ListBucketResult>"
    )


def _get_last_data_time(site_id: str, now: datetime) -> datetime:
    return now - OUTAGE_DURATION if site_id == DOWN_SITE_ID else now


def _list_times_by_key(series: FileSeries | None, now: datetime) -> dict[str, datetime]:
    if series is None:
        return {}
    interval = VOLUME_DURATION / (2 if series.file_id in SUPPLEMENTAL_FILE_IDS else 1)
    end = _get_last_data_time(series.site_id, now) - PUBLICATION_DELAY
    if series.file_id in VOLUME_FILE_IDS:
        end -= VOLUME_DURATION - PUBLICATION_DELAY
    newest_time = end - (end - EPOCH) % interval
    times = [newest_time - index * interval for index in reversed(range(RETENTION // interval))]
    return {series.format_key(time): time for time in times}


@lru_cache(maxsize=512)
def _build_file(series: FileSeries, time: datetime, hours: float) -> bytes:
    site = SITES[series.site_id]
    if build_storm_file := STORM_FILE_BUILDERS.get(series.file_id):
        return build_storm_file(site, time, hours)
    return build_sweep_file(site, series.file_id, time, hours)


def create_nexrad_router(clock: Clock) -> APIRouter:
    router = APIRouter()
    start_time = clock()

    @router.get(f"{BUCKET_PATH}/")
    async def list_keys(
        list_type: Annotated[Literal["2"], Query(alias="list-type")],
        prefix: str,
        start_after: Annotated[str, Query(alias="start-after")] = "",
    ) -> Response:
        all_keys = _list_times_by_key(SERIES_BY_KEY_PREFIX.get(prefix[:KEY_PREFIX_LENGTH]), clock())
        keys = [key for key in all_keys if key.startswith(prefix) and key > start_after]
        return Response(format_listing(keys), media_type="application/xml")

    @router.get(f"{BUCKET_PATH}/{{key}}")
    async def get_file(key: str) -> Response:
        series = SERIES_BY_KEY_PREFIX.get(key[:KEY_PREFIX_LENGTH])
        time = _list_times_by_key(series, clock()).get(key)
        if series is None or time is None:
            return Response("<Error><Code>NoSuchKey</Code></Error>", 404, None, "application/xml")
        hours = (time - start_time) / timedelta(hours=1)
        data = await asyncio.wrap_future(BUILD_EXECUTOR.submit(_build_file, series, time, hours))
        return Response(data, media_type="binary/octet-stream")

    @router.get("/api.weather.gov/radar/stations")
    async def list_stations() -> Response:
        features = [
            {
                "type": "Feature",
                "geometry": {"type": "Point", "coordinates": [site.lon, site.lat]},
                "properties": {
                    "id": site.id,
                    "stationType": "WSR-88D",
                    "latency": {
                        "levelTwoLastReceivedTime": _get_last_data_time(
                            site.id, clock()
                        ).isoformat()
                    },
                    "rda": {"properties": {"status": "Operate"}},
                },
            }
            for site in SITES.values()
        ]
        body = {"type": "FeatureCollection", "features": features}
        return JSONResponse(body, media_type="application/geo+json")

    return router
