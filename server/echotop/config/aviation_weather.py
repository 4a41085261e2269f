from pydantic_settings import BaseSettings, SettingsConfigDict


class AviationWeatherSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="AVIATION_WEATHER_")
