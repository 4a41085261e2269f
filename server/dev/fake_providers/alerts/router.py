from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

from dev.fake_providers.alerts.sample_alerts import SAMPLE_ALERTS, build_alert_feature
from dev.fake_providers.alerts.sample_zones import (
    OFFICES_BY_PLACE_ID,
    SAMPLE_ZONES,
    find_nearest_zone,
)
from echotop.core.clock import Clock

ZONES_BY_URL = {
    zone.build_url(zone_type): zone
    for zone in SAMPLE_ZONES
    for zone_type in ("forecast", "county", "fire")
}


class GeoJsonResponse(JSONResponse):
    media_type = "application/geo+json"


def create_alerts_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/api.weather.gov")
    start_time = clock()

    @router.get("/alerts/active")
    async def list_active_alerts(request: Request) -> JSONResponse:
        if dict(request.query_params) not in ({}, {"status": "actual"}):
            return _create_problem_response(400, "BadRequest")
        now = clock()
        features = [
            build_alert_feature(sample, now, start_time)
            for sample in SAMPLE_ALERTS
            if sample.place.is_scenario_in_season(now)
        ]
        return GeoJsonResponse(
            {"type": "FeatureCollection", "features": features, "updated": now.isoformat()}
        )

    @router.get("/zones")
    async def list_zones() -> JSONResponse:
        features = [{"id": url, "type": "Feature", "geometry": None} for url in ZONES_BY_URL]
        return GeoJsonResponse({"type": "FeatureCollection", "features": features})

    @router.get("/zones/{zone_type}/{code}")
    async def get_zone(zone_type: str, code: str) -> JSONResponse:
        zone = ZONES_BY_URL.get(f"https://api.weather.gov/zones/{zone_type}/{code}")
        if zone is None:
            return _create_problem_response(404, "NotFound")
        geometry = {"type": "Polygon", "coordinates": [zone.build_ring()]}
        return GeoJsonResponse(
            {"type": "Feature", "geometry": geometry, "properties": {"id": code}}
        )

    @router.get("/points/{lat},{lon}")
    async def get_point(lat: float, lon: float) -> JSONResponse:
        zone = find_nearest_zone(lat, lon)
        if zone is None:
            return _create_problem_response(404, "InvalidPoint")
        office, transmitter = OFFICES_BY_PLACE_ID[zone.place.id]
        properties = {
            "cwa": office,
            "type": "land",
            "forecastZone": zone.build_url("forecast"),
            "county": zone.build_url("county"),
            "fireWeatherZone": zone.build_url("fire"),
            "timeZone": zone.place.timezone,
            "relativeLocation": {"properties": {"city": zone.place.name, "state": zone.state}},
            "nwr": {"transmitter": transmitter, "sameCode": f"{zone.place.id:03}{zone.number:03}"},
        }
        return GeoJsonResponse({"type": "Feature", "properties": properties})

    return router


def _create_problem_response(status: int, problem: str) -> JSONResponse:
    body = {"type": f"https://api.weather.gov/problems/{problem}", "status": status}
    return JSONResponse(body, status, media_type="application/problem+json")
