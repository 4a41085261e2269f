from pydantic_settings import BaseSettings, SettingsConfigDict


class ImagerySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="IMAGERY_")
