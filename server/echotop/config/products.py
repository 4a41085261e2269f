from pydantic_settings import BaseSettings, SettingsConfigDict


class ProductsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PRODUCTS_")
