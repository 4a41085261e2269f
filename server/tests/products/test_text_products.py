import asyncio

import pytest

NATIONAL_URL = "/products/short-range-discussion"
LOCAL_URL = "/products/local-discussion"


@pytest.mark.parametrize("product_id", ["unknown", "PMD", "x" * 100])
async def test_unknown_product_is_404(client, providers, product_id):
    response = await client.get(f"/products/{product_id}")

    assert (response.status_code, providers.requests) == (404, [])


async def test_product_has_source_and_issue_time(client):
    product = (await client.get(NATIONAL_URL)).json()

    assert product["source"] == "Weather Prediction Center"
    assert product["issuedAt"] == "2027-05-14T18:20:00Z"


async def test_concurrent_requests_make_one_provider_call(client, providers):
    await asyncio.gather(*(client.get(NATIONAL_URL) for _ in range(20)))

    assert providers.count_requests() == 1


async def test_grid_points_of_one_office_share_local_product(client, providers):
    await client.get(f"{LOCAL_URL}?grid=39.1,-94.6")
    await client.get(f"{LOCAL_URL}?grid=39.3,-94.7")

    assert providers.count_requests("/AFD/locations/EAX/") == 1


async def test_local_product_is_not_offered_outside_coverage(client):
    assert (await client.get(f"{LOCAL_URL}?grid=51.5,-0.1")).json()["status"] == "not_offered"


@pytest.mark.parametrize("query", ["", "?grid=39.12,-94.6"])
async def test_local_product_requires_grid_point(client, query):
    response = await client.get(LOCAL_URL + query)

    assert (response.status_code, response.json()["parameter"]) == (422, "grid")


@pytest.mark.parametrize(
    "response_options",
    [{"status_code": 404, "headers": {"Content-Type": "application/problem+json"}}, {"json": {}}],
)
async def test_absent_text_is_not_issued(client, providers, response_options):
    providers.stub_response("/latest", **response_options)

    assert (await client.get(NATIONAL_URL)).json()["status"] == "not_issued"


@pytest.mark.parametrize(
    "product_id",
    ["short-range-discussion", "space-weather-forecast", "kp-index", "active-storms", "ice-chance"],
)
async def test_html_page_with_status_200_is_provider_failure(client, providers, product_id):
    providers.stub_response("", html="<html>Maintenance</html>")

    assert (await client.get(f"/products/{product_id}")).status_code == 503


async def test_oversized_text_is_provider_failure(client, providers):
    providers.stub_response("/latest", json={"productText": "x" * 600_000})

    assert (await client.get(NATIONAL_URL)).status_code == 503


async def test_provider_failure_returns_last_product_with_its_fetch_time(client, providers, clock):
    expected = (await client.get(NATIONAL_URL)).json()
    clock.advance_time(hours=1)
    providers.inject_fault("error")

    assert (await client.get(NATIONAL_URL)).json() == expected
