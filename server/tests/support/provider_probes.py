"""For each provider endpoint, the API requests that depend on it."""

from collections.abc import Callable
from dataclasses import dataclass

from echotop.products.catalog import DEFINITIONS
from tests.support.ai_requests import ask_ai
from tests.support.imagery import (
    GIBS_LAYER,
    IEM_LAYER,
    NCEP_LAYER,
    build_readiness_url,
    get_frames,
    get_tile_url,
)
from tests.support.nexrad import REFLECTIVITY_LAYER, STORMS_PATH, get_value_tile_url

NOWCOAST_LAYER = "nowcoast-infrared-goes"
KANSAS_CITY = "39.1,-94.6"
BBOX = "-96,38,-93,40"


@dataclass(frozen=True)
class Probe:
    job_name_prefix: str
    provider_url_part: str
    # A path, or a function that sends the request with a given client.
    request: str | Callable
    # Checks the body of a route that returns 200 without this provider.
    has_provider_data: Callable | None = None

    async def send_request(self, client):
        is_path = isinstance(self.request, str)
        return await (client.get(self.request) if is_path else self.request(client))

    async def check_availability(self, client):
        response = await self.send_request(client)
        if response.status_code == 200:
            return self.has_provider_data is None or bool(self.has_provider_data(response.json()))
        assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
        return False


def build_probes(job_name_prefix, rows):
    return {name: Probe(job_name_prefix, *row) for name, row in rows.items()}


def build_imagery_probes(layer_id, times_url_part, tile_url_part):
    async def request_tile(client):
        return await client.get(await get_tile_url(client, layer_id))

    rows = {
        f"{layer_id} times": (times_url_part, f"/imagery/layers/{layer_id}/frames"),
        f"{layer_id} tile": (tile_url_part, request_tile),
    }
    return build_probes("imagery", rows)


def build_camera_probes(source_id, grid, list_url_part, image_url_part):
    path = f"/resources?grid={grid}"

    def list_cameras(body):
        return [camera for camera in body["cameras"] if camera["id"].startswith(source_id)]

    async def request_thumbnail(client):
        return await client.get(list_cameras((await client.get(path)).json())[0]["thumbnailPath"])

    rows = {
        f"{source_id} cameras": (list_url_part, path, list_cameras),
        f"{source_id} image": (image_url_part, request_thumbnail),
    }
    return build_probes("resources", rows)


def build_source_row(url_part, source_name, path="/aviation/route?ids=KMKC,KSTL&altitudeFt=5500"):
    def has_source(body):
        return any(item["name"] == source_name and item["fetchedAt"] for item in body["sources"])

    return url_part, path, has_source


async def request_readiness(client):
    return await client.get(build_readiness_url([(await get_frames(client))[-1]["id"]]))


async def request_value_tile(client):
    return await client.get(await get_value_tile_url(client))


ALERT_ROWS = {
    "alert list": ("/alerts/active", f"/alerts?grid={KANSAS_CITY}"),
    "national warnings": ("/alerts/active", "/alerts/warnings"),
    "points": ("/points/", "/alerts?grid=42.3,-83.0"),
    "zones": ("/zones/", f"/alerts/map?bbox={BBOX}", lambda body: body["isComplete"]),
}
AVIATION_ROWS = {
    "METARs": ("metars.cache", "/aviation?ids=KMCI"),
    "TAFs": ("tafs.cache", "/aviation?ids=KMCI", lambda body: body["tafFetchedAt"]),
    "aircraft reports": ("aircraftreports.cache", "/aviation/pireps?stationId=KMCI"),
    "aircraft report map": ("aircraftreports.cache", f"/aviation/pireps/map?bbox={BBOX}"),
    "station map": ("metars.cache", f"/aviation/map?bbox={BBOX}"),
    "stations": ("stations.cache", "/aviation/stations?query=kansas"),
    "METAR history": ("/api/data/metar", "/aviation/history?stationId=KMCI"),
    "observations": ("/api/data/metar", "/observations?stationId=KMCI"),
    "hazard map": build_source_row("/api/data/sigmet", "sigmets", f"/aviation/hazards?bbox={BBOX}"),
    "SIGMETs": build_source_row("/api/data/sigmet", "sigmets"),
    "CWAs": build_source_row("/api/data/cwa", "cwas"),
    "G-AIRMETs": build_source_row("gairmets.cache", "gairmets"),
    "winds aloft": build_source_row("/v1/forecast", "winds"),
    "runways": ("/api/data/airport", "/aviation/runways?stationId=KMCI"),
}
RADAR_ROWS = {
    "radar status": (
        "/radar/stations",
        "/radar/sites",
        lambda body: body["sites"][0]["lastDataAt"],
    ),
    "radar values": ("/EAX_N0B_", request_value_tile),
    "storm listing": ("prefix=EAX_NST_", STORMS_PATH),
    "storm tracks": ("/EAX_NST_", STORMS_PATH),
    "mesocyclones": ("/EAX_NMD_", STORMS_PATH, lambda body: body["isComplete"]),
    "storm attributes": ("/EAX_NCR_", STORMS_PATH, lambda body: body["isComplete"]),
}
OUTLOOK_ROWS = {
    "severe": ("lyr.geojson", "/outlooks/map?hazard=severe"),
    "rainfall": ("wpc_precip_hazards", "/outlooks/map?hazard=rainfall"),
    "cyclones": ("NHC_tropical_weather_summary/MapServer/8/", "/outlooks/cyclones"),
    "storm_reports": ("lsr.geojson", f"/outlooks/storm-reports?bbox={BBOX}"),
}
PRODUCT_ROWS = {
    "mesoscale discussions": ("location=MCD", "/products/mesoscale-discussions"),
    "mesoscale text": ("/products/SWO-MCD", "/products/mesoscale-discussions"),
    "NWS text": ("/products/types/", "/products/short-range-discussion"),
    "storms": ("CurrentStorms.json", "/products/active-storms"),
    "space weather scales": ("noaa-scales.json", "/products/space-weather-scales"),
    "Kp index": ("k-index.json", "/products/kp-index"),
    "space weather text": ("swpc.noaa.gov/text/", "/products/space-weather-forecast"),
    **{
        f"{definition.host} image": (definition.address, f"/products/{definition.id}/image")
        for definition in DEFINITIONS.values()
        if definition.format == "image" and not definition.is_intermittent
    },
}

PROBES = {
    "forecast": Probe("forecast", "/v1/forecast", "/forecast?grid=40.7,-74.0"),
    "air quality": Probe("air quality", "/v1/air-quality", "/air-quality?grid=40.7,-74.0"),
    "geocoding": Probe("places", "/v1/search", "/places?query=harbor"),
    **build_probes("alerts", ALERT_ROWS),
    **build_probes("aviation", AVIATION_ROWS),
    **build_imagery_probes(NCEP_LAYER, "GetCapabilities", "GetMap"),
    **build_imagery_probes(NOWCOAST_LAYER, "GetCapabilities", "GetMap"),
    **build_imagery_probes(IEM_LAYER, "iem.weather.im/json/", "iem.weather.im/c/"),
    **build_imagery_probes(GIBS_LAYER, ".xml", "/6/24/15.png"),
    "readiness": Probe(
        "imagery", "GetMap", request_readiness, lambda body: body["frames"][0]["state"] == "ready"
    ),
    "mosaic listing": Probe("mosaic.guam", "list-type=2", "/nowcast?grid=13.5,144.7"),
    "mosaic file": Probe("mosaic.guam", "/MRMS_PrecipRate", "/nowcast?grid=13.5,144.7"),
    **build_imagery_probes(REFLECTIVITY_LAYER, "prefix=EAX_N0B_", "/EAX_N0B_"),
    **build_probes("radar", RADAR_ROWS),
    **{name: Probe(f"outlooks.{name}", *row) for name, row in OUTLOOK_ROWS.items()},
    "cell outlooks": Probe(
        "outlooks.severe",
        "lyr.geojson",
        f"/outlooks?grid={KANSAS_CITY}",
        lambda body: any(outlook["hazard"] == "severe" for outlook in body["outlooks"]),
    ),
    **build_probes("products", PRODUCT_ROWS),
    "radio": Probe(
        "resources",
        "ccl-data.js",
        f"/resources?grid={KANSAS_CITY}",
        lambda body: "radio" not in body["unavailableSections"],
    ),
    **build_camera_probes("buoy", "42.0,-124.3", "buoycams.php", "/images/buoycam/"),
    **build_camera_probes("river", KANSAS_CITY, "/nims/v0/cameras", "usgs-nims-images"),
    **build_camera_probes("volcano", "61.2,-152.1", "/webcamApi/", "/images/webcams/"),
    "AI": Probe("ai", "/chat/completions", ask_ai),
}
