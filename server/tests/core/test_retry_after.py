import pytest

FORECAST_URL = "/forecast?grid=40.7,-74.0"
IN_ONE_MINUTE = "Fri, 14 May 2027 18:42:00 GMT"


@pytest.mark.parametrize(
    ("retry_after", "elapsed_seconds", "expected_status"),
    [
        (IN_ONE_MINUTE, 59, 503),
        (IN_ONE_MINUTE, 60, 200),
        ("9" * 30, 3599, 503),
        ("9" * 30, 3600, 200),
        ("soon", 9, 503),
        ("soon", 10, 200),
    ],
)
async def test_retry_after_is_parsed_and_capped_at_one_hour(
    client, providers, clock, retry_after, elapsed_seconds, expected_status
):
    providers.stub_response("/v1/forecast", 429, headers={"Retry-After": retry_after})
    await client.get(FORECAST_URL)
    providers.clear_stubs()
    clock.advance_time(seconds=elapsed_seconds)

    assert (await client.get(FORECAST_URL)).status_code == expected_status
