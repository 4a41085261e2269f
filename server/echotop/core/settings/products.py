from typing import Literal

from pydantic_settings import BaseSettings, SettingsConfigDict

ProductHost = Literal["awc", "cpc", "drought_monitor", "nhc", "nwc", "spc", "star", "swpc", "wpc"]


class ProductsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PRODUCTS_")

    awc_url: str = "https://aviationweather.gov"
    cpc_url: str = "https://www.cpc.ncep.noaa.gov"
    drought_monitor_url: str = "https://droughtmonitor.unl.edu"
    nhc_url: str = "https://www.nhc.noaa.gov"
    nwc_url: str = "https://www.weather.gov"
    spc_url: str = "https://www.spc.noaa.gov"
    star_url: str = "https://cdn.star.nesdis.noaa.gov"
    swpc_url: str = "https://services.swpc.noaa.gov"
    wpc_url: str = "https://www.wpc.ncep.noaa.gov"
    map_services_url: str = "https://mapservices.weather.noaa.gov"

    def get_base_url(self, host: ProductHost) -> str:
        base_url: str = getattr(self, f"{host}_url")
        return base_url
