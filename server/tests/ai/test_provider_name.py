import pytest

from echotop.core.settings.ai import AiSettings


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [
        ({"provider_name": "Example AI"}, "Example AI"),
        ({}, "ai.example"),
        ({"provider_name": " "}, "ai.example"),
        ({"base_url": "https://user:secret@ai.example:8443/v1"}, "ai.example"),
    ],
)
async def test_name_is_the_setting_or_the_host(create_client, settings, changes, expected_name):
    client = await create_client(ai=settings.ai.model_copy(update=changes))

    assert (await client.get("/ai/provider")).json() == {"name": expected_name}


async def test_name_is_503_without_configuration(create_client):
    client = await create_client(ai=AiSettings())

    response = await client.get("/ai/provider")

    assert (response.status_code, response.json()["code"]) == (503, "ai_not_configured")
