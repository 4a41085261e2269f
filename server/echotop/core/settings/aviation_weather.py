from pydantic_settings import BaseSettings, SettingsConfigDict


class AviationWeatherSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="AVIATION_WEATHER_")

    url: str = "https://aviationweather.gov"
    # Any 60 seconds span two fixed windows, so API calls use at most 80 of the provider's 100.
    max_api_calls_per_minute: int = 40
