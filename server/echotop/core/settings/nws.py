from pydantic_settings import BaseSettings, SettingsConfigDict


class NwsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="NWS_")

    url: str = "https://api.weather.gov"
