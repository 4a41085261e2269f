import httpx

from echotop.config.ai import AiSettings
from echotop.provider_check.command import check_providers


def list_configured_hosts(settings):
    groups = [group for group in settings.model_dump().values() if isinstance(group, dict)]
    urls = [value for group in groups for name, value in group.items() if name.endswith("url")]
    return {httpx.URL(url).host for url in urls}


async def test_check_passes_and_calls_every_configured_host(context, providers, capsys):
    assert await check_providers(context) == 0, capsys.readouterr().out

    called_hosts = {request.url.host for request in providers.requests}
    assert called_hosts == list_configured_hosts(context.settings)


async def test_check_names_each_failure(context, providers, capsys):
    providers.stub_response("day1otlk.png", 404)
    providers.stub_response("/PMD/locations/SPD/", 404)
    providers.stub_response("/v1/forecast", html="<html>Moved</html>")

    exit_status = await check_providers(context)

    lines = capsys.readouterr().out.splitlines()
    assert exit_status == 1
    assert [line.split()[1] for line in lines if line.startswith("FAILED")] == [
        "forecast",
        "product/short-range-discussion",
        "product/storm-map-day1",
    ]


async def test_unconfigured_ai_is_warning(create_app_context, providers, capsys):
    providers.inject_fault("error")

    await check_providers(create_app_context(ai=AiSettings()))

    assert "warning ai  Not called" in capsys.readouterr().out
