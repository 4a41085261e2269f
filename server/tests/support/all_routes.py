"""One valid request for each API route."""

from tests.support.ai_requests import DEVICE_ID, QUESTION, REPORT
from tests.support.api_client import create_api_client
from tests.support.imagery import NCEP_LAYER, build_readiness_url, get_frames, get_tile_url
from tests.support.jobs import run_jobs
from tests.support.nexrad import STORMS_PATH, get_value_tile_url

GRID = "39.1,-94.6"
BBOX = "-96,38,-93,40"
SEARCH_TEXT = "kansas"
STATION_ID = "KMCI"
DEVICE_HEADERS = {"X-Device-Id": DEVICE_ID, "X-Time-Zone": "America/Chicago"}

PATHS = [
    "/health",
    "/privacy",
    "/ai/provider",
    f"/forecast?grid={GRID}",
    f"/air-quality?grid={GRID}",
    f"/places?query={SEARCH_TEXT}",
    f"/alerts?grid={GRID}",
    f"/alerts/map?bbox={BBOX}",
    "/alerts/warnings",
    f"/outlooks?grid={GRID}",
    "/outlooks/map?hazard=severe",
    "/outlooks/cyclones",
    f"/outlooks/storm-reports?bbox={BBOX}",
    f"/nowcast?grid={GRID}",
    "/radar/sites",
    STORMS_PATH,
    "/imagery/layers",
    f"/imagery/layers/{NCEP_LAYER}/frames",
    f"/aviation?ids={STATION_ID}",
    f"/aviation/stations?grid={GRID}",
    f"/aviation/pireps?stationId={STATION_ID}",
    f"/aviation/history?stationId={STATION_ID}",
    f"/aviation/runways?stationId={STATION_ID}",
    f"/aviation/pireps/map?bbox={BBOX}",
    f"/aviation/hazards?bbox={BBOX}",
    f"/aviation/route?ids={STATION_ID},KSTL&altitudeFt=5500",
    f"/aviation/map?bbox={BBOX}",
    f"/observations?stationId={STATION_ID}",
    "/products",
    f"/products/local-discussion?grid={GRID}",
    "/products/national-chart/image",
    f"/resources?grid={GRID}",
]
BODIES_BY_PATH = {
    "/aviation/decode": {"raw": f"METAR {STATION_ID} 141753Z 18010KT"},
    "/ai": {"text": QUESTION},
    "/ai/reports": REPORT,
}


async def build_route_requests(services):
    """Calls the providers, because some paths contain the ID of a frame or a camera."""
    client = create_api_client(services)
    await run_jobs(services, "mosaic.conus")
    resources = (await client.get(f"/resources?grid={GRID}")).json()
    paths = [
        *PATHS,
        await get_tile_url(client),
        await get_value_tile_url(client),
        build_readiness_url([(await get_frames(client))[-1]["id"]]),
        resources["cameras"][0]["thumbnailPath"],
    ]
    return [client.build_request("GET", path) for path in paths] + [
        client.build_request("POST", path, json=body, headers=DEVICE_HEADERS)
        for path, body in BODIES_BY_PATH.items()
    ]


async def call_every_route(services):
    client = create_api_client(services)
    requests = await build_route_requests(services)
    return [(await client.send(request)).raise_for_status() for request in requests]
