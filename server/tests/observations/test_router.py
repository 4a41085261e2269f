import pytest

HISTORY_PATH = "/api/data/metar"


async def request_series(client, station_id="KMCI", hours=24):
    return await client.get("/observations", params={"stationId": station_id, "hours": hours})


async def test_returns_the_requested_span(client):
    series = (await request_series(client, " kmci", 6)).json()

    assert series["stationId"] == "KMCI"
    assert (series["from"], series["to"]) == ("2027-05-14T12:41:00Z", "2027-05-14T18:41:00Z")
    assert series["rows"][0]["time"] == "2027-05-14T12:53:00Z"


async def test_summary_counts_each_field(client):
    summary = (await request_series(client)).json()["summary"]

    assert [tuple(item.values()) for item in summary] == [
        ("temperature", 24, 1, 0),
        ("dew_point", 23, 0, 2),
        ("wind", 25, 0, 0),
        ("visibility", 25, 0, 0),
        ("altimeter", 24, 0, 1),
    ]


@pytest.mark.parametrize("minute", [4, 8, 9, 53])
async def test_sample_station_has_one_missed_report(client, clock, minute):
    clock.now = clock.now.replace(minute=minute)

    reports = (await request_series(client, hours=48)).json()["reports"]

    assert [report["raw"] for report in reports].count(None) == 1


async def test_unknown_station_has_no_reports(client):
    series = (await request_series(client, "ZZZZ")).json()

    assert (series["reports"], series["rows"]) == ([], [])


async def test_one_provider_call_serves_every_span(client, providers):
    for hours in (6, 24, 72):
        await request_series(client, hours=hours)

    assert providers.count_requests(HISTORY_PATH) == 1


async def test_series_is_refreshed_after_five_minutes(client, clock):
    await request_series(client)
    clock.advance_time(minutes=5)

    assert (await request_series(client)).json()["fetchedAt"] == "2027-05-14T18:46:00Z"


async def test_provider_outage_is_not_counted_as_missed_reports(client, providers, clock):
    expected = (await request_series(client)).json()
    providers.inject_fault("error")
    clock.advance_time(hours=3)

    assert (await request_series(client)).json() == expected


async def test_provider_failure_without_cache_is_503(client, providers):
    providers.inject_fault("error")

    assert (await request_series(client)).status_code == 503


@pytest.mark.parametrize(
    ("station_id", "hours", "expected_parameter"),
    [
        ("KMCI", 5, "hours"),
        ("KMCI", 73, "hours"),
        ("MCI", 24, "stationId"),
        ("KMCI,KSTL", 24, "stationId"),
    ],
)
async def test_rejects_invalid_input(client, station_id, hours, expected_parameter):
    response = await request_series(client, station_id, hours)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)
