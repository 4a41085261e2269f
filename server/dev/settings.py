from pydantic import SecretStr

from dev.fake_providers.ai.router import FAKE_AI_HOST, FAKE_AI_KEY, FAKE_AI_MODEL
from echotop.core.settings import Settings
from echotop.core.settings.ai import AiSettings


def create_fake_provider_settings(database_url: str) -> Settings:
    """Return the settings that the dev server and the tests use with the fake providers."""
    ai_settings = AiSettings(
        base_url=f"https://{FAKE_AI_HOST}/v1", api_key=SecretStr(FAKE_AI_KEY), model=FAKE_AI_MODEL
    )
    # Bundlers and browsers on the same machine can stall a process beyond the default timeout.
    return Settings(database_url=database_url, database_timeout_seconds=20, ai=ai_settings)
