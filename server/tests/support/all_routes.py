from tests.support.ai_requests import ask_ai, report_answer
from tests.support.api_client import create_api_client
from tests.support.imagery import NCEP_LAYER, get_tile_url
from tests.support.jobs import run_jobs
from tests.support.nexrad import STORMS_PATH, get_value_tile_url

GRID = "39.1,-94.6"
BBOX = "-96,38,-93,40"
SEARCH_TEXT = "kansas"
STATION_ID = "KMCI"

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
    f"/imagery/layers/{NCEP_LAYER}/readiness?frameId=0&z=7&x=30&y=48&columnCount=1&rowCount=1",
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
]


async def call_every_route(services):
    client = create_api_client(services)
    await run_jobs(services, "mosaic.conus")
    resources = (await client.get(f"/resources?grid={GRID}")).json()
    for path in [*PATHS, await get_tile_url(client), resources["cameras"][0]["thumbnailPath"]]:
        (await client.get(path)).raise_for_status()
    (await client.get(await get_value_tile_url(client))).raise_for_status()
    report = {"raw": f"METAR {STATION_ID} 141753Z 18010KT"}
    (await client.post("/aviation/decode", json=report)).raise_for_status()
    (await ask_ai(client)).raise_for_status()
    (await report_answer(client)).raise_for_status()
