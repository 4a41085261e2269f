import json

from fastapi import APIRouter, Response
from fastapi.responses import JSONResponse

from dev.fake_providers.resources import sample_lists
from dev.fake_providers.resources.camera_images import render_camera_image
from echotop.core.clock import Clock


class JpegResponse(Response):
    media_type = "image/jpeg"


def create_resources_router(clock: Clock) -> APIRouter:
    router = APIRouter()

    @router.get("/www.weather.gov/source/nwr/JS/ccl-data.js")
    async def list_transmitters() -> Response:
        script = f"var cclData = {json.dumps(sample_lists.list_transmitters())};"
        return Response(script, media_type="application/javascript")

    @router.get("/www.ndbc.noaa.gov/buoycams.php")
    async def list_buoy_cameras() -> JSONResponse:
        return JSONResponse(sample_lists.list_buoy_cameras(clock()))

    @router.get("/api.waterdata.usgs.gov/nims/v0/cameras")
    async def list_river_cameras() -> JSONResponse:
        return JSONResponse(sample_lists.list_river_cameras(clock()))

    @router.get("/volcview.wr.usgs.gov/ashcam-api/webcamApi/webcams")
    async def list_volcano_cameras() -> JSONResponse:
        return JSONResponse({"webcams": sample_lists.list_volcano_cameras(clock())})

    @router.get("/www.ndbc.noaa.gov/images/buoycam/{file_stem}.jpg")
    def get_buoy_image(file_stem: str) -> JpegResponse:
        return JpegResponse(render_camera_image("buoy", file_stem.partition("_")[0]))

    @router.get("/usgs-nims-images.s3.amazonaws.com/720/{code}/{file_stem}Z.jpg")
    def get_river_image(code: str) -> JpegResponse:
        return JpegResponse(render_camera_image("river", code))

    @router.get("/volcview.wr.usgs.gov/ashcam-api/images/webcams/{code}/current.jpg")
    def get_volcano_image(code: str) -> JpegResponse:
        return JpegResponse(render_camera_image("volcano", code))

    return router
