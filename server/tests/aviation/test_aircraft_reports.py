import pytest

from echotop.aviation.aircraft_summaries import summarize_aircraft_report
from echotop.providers.aviation_weather.payloads import AircraftReportRow
from tests.support.fake_clock import START_TIME


async def get_reports(client, station_id, radius_nm):
    params = {"stationId": station_id, "radiusNm": radius_nm}
    return (await client.get("/aviation/pireps", params=params)).json()["reports"]


async def test_report_has_distance_bearing_altitude_and_time(client):
    report = (await get_reports(client, "KMCI", 50))[0]

    assert (round(report["distanceNm"]), report["bearingDeg"]) == (20, 239)
    assert (report["altitudeFt"], report["observedAt"]) == (2800, "2027-05-14T18:31:00Z")


async def test_urgent_report_precedes_nearer_reports(client):
    urgent_report, *other_reports = await get_reports(client, "KMCI", 100)

    distances_nm = [report["distanceNm"] for report in other_reports]
    assert urgent_report["isUrgent"]
    assert distances_nm[0] < urgent_report["distanceNm"]
    assert distances_nm == sorted(distances_nm)


@pytest.mark.parametrize(
    ("radius_nm", "expected_types"),
    [(50, ["PIREP"] * 3), (100, ["PIREP"] * 5 + ["AIREP"])],
)
async def test_radius_selects_pireps_and_aireps(client, radius_nm, expected_types):
    reports = await get_reports(client, "KMCI", radius_nm)

    assert [report["type"] for report in reports] == expected_types


@pytest.mark.parametrize("radius_nm", [49, 301])
async def test_radius_outside_its_range_is_rejected(client, radius_nm):
    response = await client.get(f"/aviation/pireps?stationId=KMCI&radiusNm={radius_nm}")

    assert (response.status_code, response.json()["parameter"]) == (422, "radiusNm")


async def test_unknown_station_is_404(client):
    assert (await client.get("/aviation/pireps?stationId=ZZZZ")).status_code == 404


async def test_provider_failure_is_not_an_empty_list(client, providers):
    providers.stub_response("aircraftreports.cache", 500)

    assert (await client.get("/aviation/pireps?stationId=KMCI")).status_code == 503


async def test_map_lists_the_reports_in_bbox_with_hazards_first(client):
    reports = (await client.get("/aviation/pireps/map?bbox=-96,38,-94,40")).json()["reports"]

    assert [report["hasHazard"] for report in reports] == [True, True, True, False, False]


@pytest.mark.parametrize(
    ("fields", "expected_has_hazard"),
    [
        ("/TB LGT CHOP/IC NEG", False),
        ("/TB LGT-MOD", True),
        ("/IC TRACE RIME", True),
        ("/IC NEG BLO 080 LGT RIME 080-100", True),
        ("/WX +TSRA", True),
        ("/WX TSVC", True),
        ("/TB LGT RIME", True),
        ("/RM MTW +/-15KT", True),
        ("/RM LOSS OF 15KT ON FINAL", True),
        ("/RM LLWS -10KT", True),
        ("/WX GR", True),
        ("/WX -PL", True),
        ("/WX -RAPL", True),
        ("/WX SHGRRA", True),
        ("/WX FV02SM VA", True),
        ("/RM FUNNEL CLOUD 5 W", True),
        ("/WX -RA/RM GROUND IN SIGHT", False),
    ],
)
def test_summary_detects_a_hazard(fields, expected_has_hazard):
    row = AircraftReportRow(f"MOD UA /OV MOD/TM 1830/FL050/TP C172{fields}", START_TIME, 37, -121)

    assert summarize_aircraft_report(row, (37, -121)).has_hazard == expected_has_hazard
