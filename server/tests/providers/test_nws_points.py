import pytest

from echotop.core.errors import ProviderError


@pytest.fixture
def points_client(services):
    return services.providers.nws


async def test_point_has_office_zones_and_transmitter(points_client):
    point = await points_client.fetch_point(39.1, -94.6)

    assert point.model_dump() == {
        "cwa": "EAX",
        "zone_ids": ["forecast/MOZ049", "county/MOC049", "fire/MOZ049"],
        "radio_call_sign": "KID77",
    }


async def test_point_outside_coverage_is_none(points_client):
    assert await points_client.fetch_point(51.5, -0.1) is None


@pytest.mark.parametrize("status_code", [404, 500])
async def test_error_page_is_not_outside_coverage(points_client, providers, status_code):
    providers.stub_response("/points/", status_code, html="<h1>Error</h1>")

    with pytest.raises(ProviderError):
        await points_client.fetch_point(39.1, -94.6)


async def test_null_and_absent_properties_are_accepted(points_client, providers):
    providers.stub_response("/points/", json={"properties": {"county": None, "nwr": None}})

    point = await points_client.fetch_point(25.8, -80.1)

    assert (point.zone_ids, point.radio_call_sign) == ([], None)


async def test_path_has_at_most_four_decimals_and_no_trailing_zeros(points_client, providers):
    await points_client.fetch_point(40.0, -104.123456)

    assert providers.requests[0].url.path == "/points/40,-104.1235"
