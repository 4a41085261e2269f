from typing import Literal

from pydantic import BaseModel, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

MissLimitName = Literal["forecast", "aviation", "tiles", "other"]


class MissLimit(BaseModel):
    """A token bucket for the provider calls that one client address causes."""

    burst: PositiveInt = 120
    per_hour: PositiveInt = 60


class MissLimitSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="MISS_LIMIT_",
        env_nested_delimiter="__",
        nested_model_default_partial_update=True,
    )

    # Optional, because OPEN_METEO_ADDRESS_SHARE already limits forecasts.
    forecast: MissLimit | None = None
    # All clients share fewer than 100 Aviation Weather Center calls a minute.
    aviation: MissLimit = MissLimit(burst=30, per_hour=900)
    # One view of a 12-frame loop is about 250 tiles.
    tiles: MissLimit = MissLimit(burst=5000, per_hour=30_000)
    other: MissLimit = MissLimit(burst=1500, per_hour=1500)
