from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.fake_providers.alerts.sample_zones import OFFICES_BY_PLACE_ID, find_nearest_zone
from echotop.clock import Clock


class GeoJsonResponse(JSONResponse):
    media_type = "application/geo+json"


def create_alerts_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix="/api.weather.gov")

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
