from pydantic import Field
from pydantic_settings import BaseSettings

from echotop.core.settings.ai import AiSettings
from echotop.core.settings.aviation_weather import AviationWeatherSettings
from echotop.core.settings.imagery import ImagerySettings
from echotop.core.settings.miss_limits import MissLimitSettings
from echotop.core.settings.nexrad import NexradSettings
from echotop.core.settings.nws import NwsSettings
from echotop.core.settings.open_meteo import OpenMeteoSettings
from echotop.core.settings.products import ProductsSettings
from echotop.core.settings.resources import ResourcesSettings


class Settings(BaseSettings):
    database_url: str
    # Applies to a whole transaction, including the wait for a connection.
    database_timeout_seconds: float = 2
    # The National Weather Service asks for a contact address in the User-Agent header.
    provider_user_agent: str = "Echotop/1.0"
    # Below the app's 10-second timeout, so that the stale fallback is sent in time.
    provider_timeout_seconds: float = 8
    memory_cache_max_bytes: int = 32 * 1024 * 1024

    miss_limits: MissLimitSettings = Field(default_factory=MissLimitSettings)
    open_meteo: OpenMeteoSettings = Field(default_factory=OpenMeteoSettings)
    nws: NwsSettings = Field(default_factory=NwsSettings)
    imagery: ImagerySettings = Field(default_factory=ImagerySettings)
    nexrad: NexradSettings = Field(default_factory=NexradSettings)
    aviation_weather: AviationWeatherSettings = Field(default_factory=AviationWeatherSettings)
    products: ProductsSettings = Field(default_factory=ProductsSettings)
    resources: ResourcesSettings = Field(default_factory=ResourcesSettings)
    ai: AiSettings = Field(default_factory=AiSettings)
