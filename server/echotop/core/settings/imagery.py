from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class ImagerySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="IMAGERY_")

    mrms_url: str = "https://noaa-mrms-pds.s3.amazonaws.com"
    ncep_url: str = "https://opengeo.ncep.noaa.gov/geoserver"
    nowcoast_url: str = "https://nowcoast.noaa.gov/geoserver"
    iem_url: str = "https://mesonet.agron.iastate.edu"
    gibs_url: str = "https://gibs.earthdata.nasa.gov/wmts/epsg3857/best"
    # Per provider and process.
    max_concurrency: int = Field(default=12, ge=1)
    tile_cache_max_bytes: int = Field(default=64 * 1024 * 1024, ge=0)
