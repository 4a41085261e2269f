import pytest

RAW = "METAR KMCI 141753Z COR 18005KT 4SM BR OVC008 18/17 A2992"


async def test_decodes_a_report_at_the_current_time(client):
    report = (await client.post("/aviation/decode", json={"raw": RAW})).json()

    assert (report["category"], report["ceilingFt"], report["isCorrection"]) == ("IFR", 800, True)
    assert report["observedAt"] == "2027-05-14T17:53:00Z"


async def test_reference_time_supplies_month_and_year(client):
    body = {"raw": RAW, "referenceTime": "2019-11-15T00:00:00Z"}

    response = await client.post("/aviation/decode", json=body)

    assert response.json()["observedAt"] == "2019-11-14T17:53:00Z"


async def test_accepts_4000_characters(client):
    response = await client.post("/aviation/decode", json={"raw": f"{RAW} ".ljust(4000, "X")})

    assert (response.status_code, response.json()["raw"]) == (200, RAW)


async def test_lists_every_report_and_the_ignored_text(client):
    raw = f"Weather for today\n{RAW}\nKSTL 141751Z 27010KT 10SM CLR 20/10 A3001"

    body = (await client.post("/aviation/decode", json={"raw": raw})).json()

    assert [report["stationIcao"] for report in [body, *body["reports"]]] == [
        "KMCI",
        "KMCI",
        "KSTL",
    ]
    assert body["ignoredTexts"] == ["WEATHER FOR TODAY"]


async def test_returns_validation_errors(client):
    response = await client.post("/aviation/decode", json={"raw": RAW.replace("18/17", "14/18")})

    assert response.json()["validationErrors"] == [
        {
            "code": "dew_point_above_temperature",
            "groupIndexes": [8],
            "message": "The dew point is above the temperature.",
        }
    ]


async def test_text_without_a_report_gets_an_error_that_names_the_accepted_types(client):
    response = await client.post("/aviation/decode", json={"raw": "Lunch is at 1200"})

    [error] = response.json()["validationErrors"]
    assert error["code"] == "no_report_found"
    assert "METAR, SPECI, TAF, PIREP or AIREP" in error["message"]


@pytest.mark.parametrize(
    ("body", "expected_parameter"),
    [
        ({"raw": "X" * 4001}, "raw"),
        ({"raw": " \n"}, "raw"),
        ({}, "raw"),
        ({"raw": RAW, "referenceTime": "2027-05-14T18:00:00"}, "referenceTime"),
        ({"raw": RAW, "referenceTime": "9999-12-31T23:59:00Z"}, "referenceTime"),
    ],
)
async def test_rejects_invalid_input(client, body, expected_parameter):
    response = await client.post("/aviation/decode", json=body)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)
