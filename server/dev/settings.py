from echotop.config import Settings


def create_fake_provider_settings(database_url: str) -> Settings:
    """Return the settings that the dev server and the tests use with the fake providers."""
    return Settings(database_url=database_url)
