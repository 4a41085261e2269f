from datetime import datetime, timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, HTTPException, Query, Response

from dev.fake_providers.imagery.archive import Archive, Schedule
from dev.fake_providers.mrms.sample_mosaics import GRIDS_BY_DOMAIN, build_files
from echotop.core.clock import Clock
from echotop.providers.mrms.client import PRECIP_FLAG, PRECIP_RATE

SCHEDULE = Schedule(cadence_minutes=2, latency_minutes=2, frame_count=60)
S3_NAMESPACE = "http://s3.amazonaws.com/doc/2006-03-01/"


def create_mrms_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/noaa-mrms-pds.s3.amazonaws.com")
    archive, start_time = Archive(clock), clock()

    def list_times_by_key(prefix: str) -> dict[str, datetime]:
        return {
            f"{domain}/{name}/{time:%Y%m%d}/MRMS_{name}_{time:%Y%m%d-%H%M%S}.grib2.gz": time
            for domain in GRIDS_BY_DOMAIN
            for name in (PRECIP_FLAG.name, PRECIP_RATE.name)
            if prefix.startswith(f"{domain}/{name}/")
            for time in archive.list_times(SCHEDULE)
        }

    @router.get("/")
    async def list_objects(
        _list_type: Annotated[Literal["2"], Query(alias="list-type")],
        prefix: str,
        start_after: Annotated[str, Query(alias="start-after")] = "",
    ) -> Response:
        contents = "".join(
            f"<Contents><Key>{key}</Key></Contents>"
            for key in list_times_by_key(prefix)
            if key.startswith(prefix) and key > start_after
        )
        body = f'<ListBucketResult xmlns="{S3_NAMESPACE}">{contents}</ListBucketResult>'
        return Response(body, media_type="application/xml")

    @router.get("/{key:path}")
    def get_object(key: str) -> Response:
        time = list_times_by_key(key).get(key)
        if time is None:
            raise HTTPException(404, "NoSuchKey")
        domain, product_name, *_ = key.split("/")
        files = build_files(GRIDS_BY_DOMAIN[domain], time, (time - start_time) / timedelta(hours=1))
        return Response(files[product_name], media_type="application/octet-stream")

    return router
