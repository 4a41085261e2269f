from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class OpenMeteoSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="OPEN_METEO_")

    forecast_url: str = "https://api.open-meteo.com"
    geocoding_url: str = "https://geocoding-api.open-meteo.com"
    api_key: SecretStr | None = None
    # The free hosts answer 429 to more than 5 pending requests from one address.
    max_concurrency: int = 4
