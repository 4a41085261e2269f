from importlib import import_module

import httpx
import pytest

from echotop.core.settings.ai import AiSettings
from echotop.provider_check.command import check_providers
from echotop.providers.imagery.iem import IEM_HOSTS
from tests.support.route_coverage import list_uncalled_endpoints


@pytest.fixture(autouse=True)
def import_metpy():
    """In the decoder thread, the import would hold the GIL during the other checks' timeouts."""
    import_module("metpy.io")


def list_configured_hosts(settings):
    groups = [group for group in settings.model_dump().values() if isinstance(group, dict)]
    urls = [value for group in groups for name, value in group.items() if name.endswith("url")]
    return {httpx.URL(url).host for url in urls}


async def test_check_passes_and_calls_every_configured_host(settings, providers, clock, capsys):
    assert await check_providers(settings, providers, clock) == 0, capsys.readouterr().out

    called_hosts = {request.url.host for request in providers.requests}
    assert called_hosts == list_configured_hosts(settings) | set(IEM_HOSTS)


async def test_check_calls_every_provider_endpoint(settings, providers, clock, fake_provider_app):
    await check_providers(settings, providers, clock)

    assert list_uncalled_endpoints(fake_provider_app, providers.requests) == []


async def test_check_prints_each_failure(settings, providers, clock, capsys):
    providers.stub_response("day1otlk.png", 404)
    providers.stub_response("/PMD/locations/SPD/", 404)
    providers.stub_response("/v1/forecast", html="<html>Moved</html>")

    exit_status = await check_providers(settings, providers, clock)

    lines = capsys.readouterr().out.splitlines()
    assert exit_status == 1
    assert [line.split()[1] for line in lines if line.startswith("FAILED")] == [
        "forecast",
        "aviation/winds-aloft",
        "product/short-range-discussion",
        "product/storm-map-day1",
    ]


async def test_unconfigured_ai_is_warning(settings, providers, clock, capsys):
    providers.inject_fault("error")

    await check_providers(settings.model_copy(update={"ai": AiSettings()}), providers, clock)

    assert "warning ai  Not called" in capsys.readouterr().out
