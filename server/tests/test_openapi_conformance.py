"""Generated valid and invalid requests: no 500, and no response outside `openapi.json`."""

import asyncio
from contextlib import AsyncExitStack

import pytest
import schemathesis

from dev.databases import create_temporary_database
from dev.export_openapi import OUTPUT_PATH
from dev.fake_providers.app import create_fake_provider_app
from dev.settings import create_fake_provider_settings
from echotop.imagery.relay.catalog import LAYERS
from echotop.products.catalog import DEFINITIONS
from echotop.services import open_services
from tests.support.all_routes import call_every_route
from tests.support.api_client import bind_services
from tests.support.fake_clock import FakeClock
from tests.support.jobs import run_jobs
from tests.support.mosaics import PRECIPITATION_LAYER
from tests.support.provider_spy import ProviderSpy

CHECK_NAMES = ["status_code_conformance", "content_type_conformance", "response_schema_conformance"]
# Random text almost never passes validation, so most requests draw from these values.
PARAMETER_VALUES = {
    "grid": ["39.1,-94.6", "61.2,-149.9", "0,0", "90,180", "-90,-180"],
    "bbox": ["-96,38,-93,40", "-180,-90,180,90", "170,50,-170,60", "180,0,-180,1", "0,0,0,1"],
    "query": ["harbor", "Kansas City, MO", "64105", " ", ",", "a\0b"],
    "ids": ["KMCI", "kjfk, ZZZZ", "KMKC,KSTL"],
    "altitudeFt": [5500, 45000],
    "stationId": ["KMCI", "ZZZZ"],
    "siteId": ["KEAX", "ktwx"],
    "layerId": [PRECIPITATION_LAYER, *LAYERS, "nexrad-KEAX-velocity-0"],
    "frameId": ["20270514T180000Z"],
    "productId": list(DEFINITIONS),
    "X-Time-Zone": ["America/Chicago", "Pacific/Kiritimati"],
    "z": [1, 10],
    "x": [0, 1],
    "y": [0, 1],
}
CONFIG = {
    "dictionaries": {name: {"values": values} for name, values in PARAMETER_VALUES.items()},
    "parameters": {name: {"dictionary": name, "probability": 0.8} for name in PARAMETER_VALUES},
    "seed": 1,
    "suppress-health-check": ["all"],
    "generation": {"mode": "all", "max-examples": 15, "database": "none", "no-shrink": True},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        **{name: {"enabled": True} for name in CHECK_NAMES},
    },
}

schema = schemathesis.openapi.from_path(OUTPUT_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture(scope="module")
def app():
    with create_temporary_database() as database_url:
        clock = FakeClock()
        providers = ProviderSpy(create_fake_provider_app(clock))
        settings = create_fake_provider_settings(database_url)
        stack = AsyncExitStack()
        with asyncio.Runner() as runner:
            services = runner.run(
                stack.enter_async_context(open_services(settings, providers, clock))
            )
            runner.run(run_jobs(services, "mosaic"))
            yield bind_services(services)
            runner.run(stack.aclose())


@schema.parametrize()
def test_response_conforms_to_schema(case, app):
    case.call_and_validate(app=app, base_url="http://api.test")


async def test_successful_response_of_every_route_conforms_to_schema(services):
    """Generated requests need not reach status 200 on a route with a frame or camera ID."""
    for response in await call_every_route(services):
        operation = schema.find_operation_by_path(response.request.method, response.url.path)
        operation.validate_response(response)
