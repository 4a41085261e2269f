from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class NexradSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="NEXRAD_")

    url: str = "https://unidata-nexrad-level3.s3.amazonaws.com"
    # Holds a 12-frame loop of 30 sites in widespread rain. The minimum holds the largest sweep.
    sweep_cache_max_bytes: int = Field(default=176 * 1024 * 1024, ge=8 * 1024 * 1024)
