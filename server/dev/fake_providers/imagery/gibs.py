from datetime import datetime

from fastapi import APIRouter, Response

from dev.fake_providers.imagery.archive import Archive, Schedule, list_layers
from echotop.geo.tiles import TileIndex

SCHEDULE = Schedule(cadence_minutes=10, latency_minutes=20, frame_count=30)


def create_gibs_router(archive: Archive) -> APIRouter:
    router = APIRouter(prefix="/gibs.earthdata.nasa.gov/wmts/epsg3857/best")
    layers = list_layers("gibs")

    @router.get("/1.0.0/{name}/default/{matrix_set}/all/{start}--{end}.xml")
    async def describe_domains(
        name: str, matrix_set: str, start: datetime, end: datetime
    ) -> Response:
        times = [time for time in archive.list_times(SCHEDULE) if start <= time <= end]
        if f"{name}/{matrix_set}" not in layers or not times:
            return Response(status_code=400)
        domain = f"{times[0]:%Y-%m-%dT%H:%M:%SZ}/{times[-1]:%Y-%m-%dT%H:%M:%SZ}/PT10M"
        body = f"<Domains><DimensionDomain><Domain>{domain}</Domain></DimensionDomain></Domains>"
        return Response(body, media_type="text/xml")

    @router.get("/{name}/default/{time}/{matrix_set}/{z}/{y}/{x}.png")
    def get_tile(name: str, time: datetime, matrix_set: str, z: int, y: int, x: int) -> Response:
        layer = layers.get(f"{name}/{matrix_set}")
        if layer is None or z > int(matrix_set[-1]):
            return Response(status_code=400)
        # The provider lists its newest time before the imagery exists.
        if time not in archive.list_times(SCHEDULE)[:-1]:
            return Response(status_code=404)
        return archive.render_response(layer, time, TileIndex(z, x, y).compute_extent_m())

    return router
