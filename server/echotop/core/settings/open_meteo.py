from typing import Self

from pydantic import Field, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

FREE_FORECAST_URL = "https://api.open-meteo.com"
FREE_DAILY_QUOTA = 10_000


class OpenMeteoSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="OPEN_METEO_", env_ignore_empty=True)

    forecast_url: str = ""
    geocoding_url: str = ""
    air_quality_url: str = ""
    api_key: SecretStr | None = None
    # The free hosts return 429 for more than 5 pending requests from one address.
    max_concurrency: PositiveInt = 4
    # In the provider's weighted calls. None is unlimited.
    daily_quota: PositiveInt | None = None
    # The fraction of `daily_quota`, or else of FREE_DAILY_QUOTA, that one address can use.
    address_share: float = Field(default=0.5, gt=0, le=1)

    @model_validator(mode="after")
    def apply_plan_defaults(self) -> Self:
        # The free hosts return 303 for a request with a key.
        prefix = "https://customer-" if self.api_key else "https://"
        self.forecast_url = self.forecast_url or f"{prefix}api.open-meteo.com"
        self.geocoding_url = self.geocoding_url or f"{prefix}geocoding-api.open-meteo.com"
        self.air_quality_url = self.air_quality_url or f"{prefix}air-quality-api.open-meteo.com"
        if self.daily_quota is None and self.forecast_url.rstrip("/") == FREE_FORECAST_URL:
            self.daily_quota = FREE_DAILY_QUOTA
        return self
