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
    response = await client.post("/aviation/decode", json={"raw": "X" * 4000})

    assert (response.status_code, response.json()["category"]) == (200, "Unknown")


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
