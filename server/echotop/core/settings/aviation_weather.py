from pydantic_settings import BaseSettings, SettingsConfigDict


class AviationWeatherSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="AVIATION_WEATHER_")

    url: str = "https://aviationweather.gov"
    # Per clock minute. Any 60 seconds span two of those, so at most 80 of the provider's 100
    # requests a minute are API calls, and the rest remain for the cache files.
    max_api_calls_per_minute: int = 40
