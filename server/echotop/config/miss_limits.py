from pydantic import BaseModel, ConfigDict, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class MissLimit(BaseModel):
    """A token bucket for the cache misses of one client address."""

    model_config = ConfigDict(frozen=True)

    name: str
    burst: PositiveInt
    per_hour: PositiveInt


class MissLimitSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="MISS_LIMIT_",
        env_nested_delimiter="__",
        nested_model_default_partial_update=True,
    )

    # 20 places that refresh every 30 minutes need 40 an hour. A day of this limit is half of
    # Open-Meteo's free quota.
    forecast: MissLimit = MissLimit(name="forecast", burst=120, per_hour=60)
    # All clients share fewer than 100 Aviation Weather Center calls a minute.
    aviation: MissLimit = MissLimit(name="aviation", burst=30, per_hour=900)
    # One view of a 12-frame loop is about 250 tiles.
    tiles: MissLimit = MissLimit(name="tiles", burst=5000, per_hour=30_000)
    other: MissLimit = MissLimit(name="other", burst=300, per_hour=300)
