"""The government camera lists. A row converts to None when its camera must not be shown."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, TypeVar
from urllib.parse import quote

from pydantic import AwareDatetime, BaseModel, Field, JsonValue

from echotop.providers.rows import RowList, parse_document, parse_valid_rows

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

BUOY_SOURCE = "NOAA buoy camera"
RIVER_SOURCE = "USGS river camera"
VOLCANO_SOURCE = "USGS volcano camera"

NON_PUBLIC_WORDS = re.compile(r"\b(test|partner)\b", re.IGNORECASE)
USGS_URL = re.compile(r"https?://[\w.-]+\.usgs\.gov/")


@dataclass(frozen=True)
class Camera:
    code: str
    name: str
    source: str
    lat: float
    lon: float
    captured_at: datetime
    image_url: str
    page_url: str


class BuoyRow(BaseModel):
    id: str
    name: str
    lat: Latitude
    lng: Longitude
    # Such as Z24A_2026_09_26_0010.jpg, with the capture time in UTC.
    img: str | None = None

    def convert_to_camera(self) -> Camera | None:
        file_name = self.img or ""
        time_text = file_name.partition("_")[2]
        try:
            captured_at = datetime.strptime(time_text, "%Y_%m_%d_%H%M.jpg").replace(tzinfo=UTC)
        except ValueError:
            return None
        return Camera(
            code=self.id,
            name=" ".join(self.name.split()),
            source=BUOY_SOURCE,
            lat=self.lat,
            lon=self.lng,
            captured_at=captured_at,
            image_url=f"https://www.ndbc.noaa.gov/images/buoycam/{file_name}",
            page_url=f"https://www.ndbc.noaa.gov/station_page.php?station={quote(self.id)}",
        )


class RiverRow(BaseModel):
    code: str = Field(alias="camId")
    name: str = Field(alias="camName")
    description: str | None = Field(default=None, alias="camDesc")
    lat: Latitude
    lng: Longitude
    is_hidden: bool = Field(default=False, alias="hideCam")
    captured_at: AwareDatetime = Field(alias="newestImageDT")
    image_directory: str = Field(alias="smallDir")

    def convert_to_camera(self) -> Camera | None:
        if self.is_hidden or NON_PUBLIC_WORDS.search(f"{self.name} {self.description}"):
            return None
        file_name = f"{self.code}___{self.captured_at.astimezone(UTC):%Y-%m-%dT%H-%M-%S}Z.jpg"
        return Camera(
            code=self.code,
            name=self.name,
            source=RIVER_SOURCE,
            lat=self.lat,
            lon=self.lng,
            captured_at=self.captured_at,
            image_url=self.image_directory + file_name,
            page_url=f"https://apps.usgs.gov/hivis/camera/{quote(self.code, safe='')}",
        )


class VolcanoRow(BaseModel):
    code: str = Field(alias="webcamCode")
    name: str = Field(alias="webcamName")
    latitude: Latitude
    longitude: Longitude
    faa_indicator: str | None = Field(default=None, alias="faaInd")
    external_url: str | None = Field(default=None, alias="externalUrl")
    captured_at: AwareDatetime = Field(alias="lastImageTimestamp")
    image_url: str = Field(alias="currentImageUrl")

    def convert_to_camera(self) -> Camera | None:
        external_url = self.external_url or ""
        is_third_party = external_url.startswith("http") and not USGS_URL.match(external_url)
        if self.faa_indicator == "Y" or is_third_party or NON_PUBLIC_WORDS.search(self.name):
            return None
        return Camera(
            code=self.code,
            name=self.name,
            source=VOLCANO_SOURCE,
            lat=self.latitude,
            lon=self.longitude,
            captured_at=self.captured_at,
            image_url=self.image_url,
            page_url=external_url if external_url.startswith("https://") else self.image_url,
        )


class VolcanoPayload(BaseModel):
    webcams: list[JsonValue]


CameraRow = TypeVar("CameraRow", BuoyRow, RiverRow, VolcanoRow)


def parse_buoy_cameras(body: bytes) -> list[Camera]:
    return _convert_rows(parse_document(body, RowList).root, BuoyRow)


def parse_river_cameras(body: bytes) -> list[Camera]:
    return _convert_rows(parse_document(body, RowList).root, RiverRow)


def parse_volcano_cameras(body: bytes) -> list[Camera]:
    return _convert_rows(parse_document(body, VolcanoPayload).webcams, VolcanoRow)


def _convert_rows(rows: list[JsonValue], row_type: type[CameraRow]) -> list[Camera]:
    cameras = (row.convert_to_camera() for row in parse_valid_rows(rows, row_type))
    # The providers write an unknown position as (0, 0).
    return [camera for camera in cameras if camera and (camera.lat, camera.lon) != (0, 0)]
