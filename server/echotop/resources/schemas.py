from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.providers.weather_radio.client import RadioStatus

ResourceSection = Literal["radio", "cameras"]


class RadioStation(ApiModel):
    call_sign: str
    site_name: str
    state: str
    frequency_mhz: float
    status: RadioStatus
    distance_m: int = Field(description="From the grid point.")
    is_assigned: bool = Field(description="Whether it broadcasts the grid point's warnings.")
    page_url: str


class FlightLink(ApiModel):
    provider: str
    url: str


class AirportLink(ApiModel):
    provider: str
    url_template: str = Field(description="`{icao}` is a station from `/aviation/stations`.")


class NearbyCamera(ApiModel):
    id: str
    name: str
    source: str
    distance_m: int = Field(description="From the grid point.")
    captured_at: datetime
    thumbnail_path: str
    page_url: str


class Resources(SourcedResponse):
    radio_stations: list[RadioStation]
    flight_links: list[FlightLink]
    airport_link: AirportLink | None
    cameras: list[NearbyCamera]
    faa_camera_url: str | None
    unavailable_sections: list[ResourceSection] = Field(
        description="Sections that can be incomplete because a provider's list is missing or old."
    )
