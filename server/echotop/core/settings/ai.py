from typing import Literal

from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class AiSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="AI_", env_ignore_empty=True)

    # Includes the version path, such as `/v1`.
    base_url: str = ""
    api_key: SecretStr = SecretStr("")
    model: str = ""
    # Shown to users. The default is the host of `base_url`.
    provider_name: str = ""
    # Some providers reject one of the two names.
    token_limit_field: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    max_output_tokens: PositiveInt = 300
    max_concurrency: PositiveInt = 32

    address_daily_limit: PositiveInt = 200
    global_daily_limit: PositiveInt = 2000

    @property
    def is_configured(self) -> bool:
        return bool(self.base_url and self.api_key.get_secret_value() and self.model)
