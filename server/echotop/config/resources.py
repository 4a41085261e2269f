from pydantic_settings import BaseSettings, SettingsConfigDict


class ResourcesSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="RESOURCES_")
