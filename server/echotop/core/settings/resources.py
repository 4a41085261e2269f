from pydantic_settings import BaseSettings, SettingsConfigDict


class ResourcesSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="RESOURCES_")

    radio_url: str = "https://www.weather.gov"
    buoy_cameras_url: str = "https://www.ndbc.noaa.gov"
    river_cameras_url: str = "https://api.waterdata.usgs.gov"
    river_images_url: str = "https://usgs-nims-images.s3.amazonaws.com"
    volcano_cameras_url: str = "https://volcview.wr.usgs.gov"
    # The trackers are private sites, whose terms can prohibit links from a commercial app.
    has_flight_links: bool = True
