from datetime import timedelta

import httpx


def build_row(time, body="18010KT 10SM CLR", receipt_delay_minutes=3):
    return {
        "rawOb": f"METAR KMCI {time:%d%H%M}Z {body}",
        "obsTime": int(time.timestamp()),
        "receiptTime": (time + timedelta(minutes=receipt_delay_minutes)).isoformat(),
    }


async def get_reports(client, station_id="KMCI", hours=3):
    params = {"stationId": station_id, "hours": hours}
    return (await client.get("/aviation/history", params=params)).json()["reports"]


async def test_history_is_newest_first(client):
    reports = await get_reports(client)

    times = [report["observedAt"][11:16] for report in reports]
    assert times == ["18:29", "17:53", "16:53", "15:53"]


async def test_status_204_is_an_empty_history(client):
    assert await get_reports(client, "ZZZZ") == []


async def test_correction_replaces_its_original(client, providers, clock):
    time = clock.now - timedelta(hours=1)
    rows = [build_row(time, "COR 18012KT 10SM CLR", receipt_delay_minutes=9), build_row(time)]
    providers.stub_response("/api/data/metar", json=rows)

    assert [report["isCorrection"] for report in await get_reports(client)] == [True]


async def test_reports_of_different_days_with_equal_obs_time_are_kept(client, providers, clock):
    time = clock.now - timedelta(hours=1)
    misdated_text = build_row(time - timedelta(days=1))["rawOb"]
    rows = [build_row(time), build_row(time, receipt_delay_minutes=40) | {"rawOb": misdated_text}]
    providers.stub_response("/api/data/metar", json=rows)

    assert [report["raw"] for report in await get_reports(client)] == [row["rawOb"] for row in rows]


async def test_truncated_result_is_paginated_with_date(services, providers, clock):
    times = [clock.now - timedelta(minutes=5 * index) for index in range(1000)]

    def respond_with_page(request):
        end = request.url.params.get("date", "9999")
        page = [time for time in times if f"{time:%Y-%m-%dT%H:%M:%SZ}" <= end][:400]
        return httpx.Response(200, json=[build_row(time) for time in page])

    providers.stub_handler("/api/data/metar", respond_with_page)

    rows = await services.providers.aviation_weather.fetch_metar_history("KMCI", 72)

    assert [row.obs_time for row in rows] == times[: 72 * 12 + 1]
