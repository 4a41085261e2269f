"""A new route or provider endpoint must be added to the lists that other tests iterate over."""

import pytest

from tests.support.all_routes import build_route_requests
from tests.support.api_client import get_app
from tests.support.jobs import run_jobs
from tests.support.provider_probes import PROBES
from tests.support.route_coverage import list_uncalled_endpoints, list_uncalled_routes

ROUTES_WITHOUT_PROVIDER = {
    "/health",
    "/imagery/layers",
    "/aviation/decode",
    "/products",
    "/ai/provider",
    "/ai/reports",
    "/privacy",
}
# Only a job reads it. `test_failed_zone_list_is_logged` injects its faults.
ENDPOINTS_WITHOUT_ROUTE = {"/api.weather.gov/zones"}


@pytest.fixture
async def probe_responses(services, client):
    responses = []
    for probe in PROBES.values():
        await run_jobs(services, probe.job_name_prefix)
        responses.append(await probe.send_request(client))
    return responses


async def test_every_route_has_a_request_in_all_routes(services):
    paths = [request.url.path for request in await build_route_requests(services)]

    assert list_uncalled_routes(get_app(), paths) == []


def test_every_route_with_a_provider_has_a_probe(probe_responses):
    paths = [response.url.path for response in probe_responses]

    assert set(list_uncalled_routes(get_app(), paths)) == ROUTES_WITHOUT_PROVIDER


@pytest.mark.usefixtures("probe_responses")
def test_every_provider_endpoint_has_a_probe(providers, fake_provider_app):
    probed_requests = [
        request
        for request in providers.requests
        if any(probe.provider_url_part in str(request.url) for probe in PROBES.values())
    ]

    uncalled_endpoints = list_uncalled_endpoints(fake_provider_app, probed_requests)

    assert set(uncalled_endpoints) == ENDPOINTS_WITHOUT_ROUTE
