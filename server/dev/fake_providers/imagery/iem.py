from typing import Literal

from fastapi import APIRouter, Request, Response
from fastapi.responses import PlainTextResponse, RedirectResponse
from pydantic import AwareDatetime

from dev.fake_providers.imagery.archive import Archive, Schedule, list_layers
from echotop.geo.tiles import TileIndex

PUBLIC_PREFIX = "/mesonet.agron.iastate.edu"
REDIRECT_HOST = "iem.weather.im"
SCHEDULE = Schedule(cadence_minutes=5, latency_minutes=1, frame_count=48)


def create_iem_router(archive: Archive) -> APIRouter:
    router = APIRouter()
    layer = list_layers("iem")["USCOMP-N0Q"]

    @router.get(PUBLIC_PREFIX + "/json/{path:path}", include_in_schema=False)
    @router.get(PUBLIC_PREFIX + "/c/{path:path}", include_in_schema=False)
    async def redirect_request(request: Request) -> Response:
        path = request.url.path.removeprefix(PUBLIC_PREFIX)
        url = request.url.replace(scheme="https", netloc=REDIRECT_HOST, path=path)
        return RedirectResponse(url, 301)

    @router.get(f"/{REDIRECT_HOST}/json/radar.py")
    async def list_scans(
        operation: Literal["list"],
        radar: Literal["USCOMP"],
        product: Literal["N0Q"],
        start: AwareDatetime,
        end: AwareDatetime,
    ) -> dict[str, object]:
        times = [time for time in archive.list_times(SCHEDULE) if start <= time < end]
        return {"scans": [{"ts": f"{time:%Y-%m-%dT%H:%MZ}"} for time in times]}

    @router.get(
        "/" + REDIRECT_HOST + "/c/tile.py/1.0.0/ridge::USCOMP-N0Q-{timestamp}/{z}/{x}/{y}.png"
    )
    def get_tile(timestamp: str, z: int, x: int, y: int) -> Response:
        for time in archive.list_times(SCHEDULE):
            if f"{time:%Y%m%d%H%M}" == timestamp:
                return archive.render_response(layer, time, TileIndex(z, x, y).compute_extent_m())
        return PlainTextResponse("No image for this time", 422)

    return router
