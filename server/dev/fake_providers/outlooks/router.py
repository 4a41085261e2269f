from typing import Literal

from fastapi import APIRouter, HTTPException
from fastapi.responses import JSONResponse

from dev.fake_providers.outlooks import cyclones, risk_areas
from dev.fake_providers.outlooks.storm_reports import build_report_features
from echotop.core.clock import Clock

MAP_HOST = "/mapservices.weather.noaa.gov"
RAINFALL_PATH = f"{MAP_HOST}/vector/rest/services/hazards/wpc_precip_hazards/MapServer"
CYCLONE_PATH = f"{MAP_HOST}/tropical/rest/services/tropical/NHC_tropical_weather_summary/MapServer"


def _create_response(features: list[dict[str, object]]) -> JSONResponse:
    collection = {"type": "FeatureCollection", "features": features}
    return JSONResponse(collection, media_type="application/geo+json")


def create_outlooks_router(clock: Clock) -> APIRouter:
    router = APIRouter()

    @router.get("/www.spc.noaa.gov/products/outlook/{file_stem}.lyr.geojson")
    async def get_severe_outlook(file_stem: str) -> JSONResponse:
        if file_stem not in risk_areas.SEVERE_LABELS:
            raise HTTPException(404)
        return _create_response(risk_areas.build_severe_features(file_stem, clock()))

    @router.get(RAINFALL_PATH + "/{layer_id}/query")
    async def get_rainfall_layer(layer_id: int, where: str, f: Literal["geojson"]) -> JSONResponse:
        return _create_response(risk_areas.build_rainfall_features(layer_id + 1, clock()))

    @router.get(CYCLONE_PATH + "/{layer_id}/query")
    async def get_cyclone_layer(layer_id: int, where: str, f: Literal["geojson"]) -> JSONResponse:
        builders = {5: cyclones.build_point_features, 7: cyclones.build_cone_features}
        return _create_response(builders[layer_id](clock()) if layer_id in builders else [])

    @router.get("/mesonet.agron.iastate.edu/geojson/lsr.geojson")
    async def get_storm_reports() -> JSONResponse:
        return _create_response(build_report_features(clock()))

    return router
