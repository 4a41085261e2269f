import pytest

FORECAST_URL = "/forecast?grid=40.7,-74.0"


@pytest.fixture
def context(create_app_context):
    return create_app_context(http_cache_max_bytes=1_000_000)


@pytest.mark.parametrize(("elapsed_seconds", "expected_age"), [(899, "899"), (900, None)])
async def test_response_is_reused_until_max_age(client, clock, elapsed_seconds, expected_age):
    await client.get(FORECAST_URL)
    clock.advance_time(seconds=elapsed_seconds)

    assert (await client.get(FORECAST_URL)).headers.get("Age") == expected_age


@pytest.mark.parametrize("url", ["/health", "/forecast?grid=invalid"])
async def test_response_without_public_max_age_is_not_reused(client, url):
    await client.get(url)

    assert "Age" not in (await client.get(url)).headers


async def test_304_is_not_reused_for_an_unconditional_request(client):
    etag = (await client.get(FORECAST_URL)).headers["ETag"]
    await client.get(FORECAST_URL, headers={"If-None-Match": etag})

    assert (await client.get(FORECAST_URL)).status_code == 200


async def test_gzip_body_is_not_reused_for_a_client_without_gzip(client):
    await client.get(FORECAST_URL)

    response = await client.get(FORECAST_URL, headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


async def test_reused_response_is_logged_with_its_route(client, caplog):
    for _ in range(2):
        await client.get(FORECAST_URL)

    assert caplog.text.count("GET /forecast 200") == 2


async def test_response_larger_than_the_caches_is_served(create_client):
    client = create_client(http_cache_max_bytes=0, memory_cache_max_bytes=0)

    assert (await client.get(FORECAST_URL)).status_code == 200
