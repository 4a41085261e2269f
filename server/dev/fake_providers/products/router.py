import mimetypes
from datetime import timedelta
from email.utils import format_datetime

from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse

from dev.fake_providers.products import sample_json, sample_texts
from dev.fake_providers.products.sample_images import CHARTS, render_chart
from dev.fake_providers.products.seasons import is_product_in_season
from echotop.core.clock import Clock

DEFAULT_IMAGE_AGE = timedelta(minutes=12)
IMAGE_AGES_BY_HOST = {
    "www.spc.noaa.gov": timedelta(minutes=47),
    "www.wpc.ncep.noaa.gov": timedelta(minutes=135),
    "www.cpc.ncep.noaa.gov": timedelta(hours=15),
    "droughtmonitor.unl.edu": timedelta(hours=51),
}


def create_products_router(clock: Clock) -> APIRouter:
    router = APIRouter()

    @router.get("/api.weather.gov/products/types/{type_code}/locations/{location_code}/latest")
    async def get_latest_product(type_code: str, location_code: str) -> JSONResponse:
        address = f"{type_code}/{location_code}"
        if address not in sample_texts.NWS_PRODUCTS or not is_product_in_season(address, clock()):
            raise HTTPException(404, headers={"Content-Type": "application/problem+json"})
        product = sample_texts.build_nws_product(address, clock())
        return JSONResponse(product, media_type="application/ld+json")

    @router.get("/api.weather.gov/products")
    async def list_products(type: str, location: str) -> JSONResponse:
        issued_at = sample_texts.get_issue_time(clock())
        reference = {"id": f"{type}-{location}", "issuanceTime": issued_at.isoformat()}
        return JSONResponse({"@graph": [reference]}, media_type="application/ld+json")

    @router.get("/api.weather.gov/products/{type_code}-{location_code}")
    async def get_product(type_code: str, location_code: str) -> JSONResponse:
        return await get_latest_product(type_code, location_code)

    @router.get("/services.swpc.noaa.gov/text/{product_name}.txt")
    async def get_space_weather_text(product_name: str) -> PlainTextResponse:
        if product_name not in sample_texts.SWPC_PRODUCTS:
            raise HTTPException(404)
        return PlainTextResponse(sample_texts.build_swpc_text(product_name, clock()))

    @router.get("/services.swpc.noaa.gov/products/noaa-planetary-k-index.json")
    async def get_kp_index() -> JSONResponse:
        return JSONResponse(sample_json.build_kp_rows(clock()))

    @router.get("/services.swpc.noaa.gov/products/noaa-scales.json")
    async def get_scales() -> JSONResponse:
        return JSONResponse(sample_json.build_scales(clock()))

    @router.get("/www.nhc.noaa.gov/CurrentStorms.json")
    async def get_active_storms() -> JSONResponse:
        return JSONResponse(sample_json.build_active_storms(clock()))

    def get_chart(request: Request) -> Response:
        address = request.scope["path"].removeprefix("/")
        if not is_product_in_season(address, clock()):
            raise HTTPException(404)
        age = IMAGE_AGES_BY_HOST.get(address.partition("/")[0], DEFAULT_IMAGE_AGE)
        return Response(
            render_chart(address),
            media_type=mimetypes.guess_type(address)[0],
            headers={"Last-Modified": format_datetime(clock() - age, usegmt=True)},
        )

    for address in CHARTS:
        router.add_route(f"/{address}", get_chart)
    return router
