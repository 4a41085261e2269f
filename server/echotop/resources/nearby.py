from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from echotop.geo.geodesy import compute_distance_m
from echotop.geo.grid import GridPoint
from echotop.geo.point_index import PointIndex
from echotop.providers.cameras.payloads import Camera
from echotop.providers.weather_radio.client import Transmitter
from echotop.resources.schemas import NearbyCamera, RadioStation

Site = TypeVar("Site", Transmitter, Camera)

# Transmitter range is about 35 nm over flat terrain, and more from a high site.
MAX_RADIO_DISTANCE_NM = 65
MAX_RADIO_COUNT = 4
MAX_CAMERA_DISTANCE_NM = 86
MAX_CAMERA_COUNT = 12
# Daylight-only cameras publish no image for up to 16 hours.
MAX_CAMERA_IMAGE_AGE = timedelta(hours=24)


class SiteList(Generic[Site]):
    def __init__(self, sites_by_id: Mapping[str, Site]) -> None:
        self.sites_by_id: Mapping[str, Site] = sites_by_id
        self._index = PointIndex(((site.lat, site.lon), key) for key, site in sites_by_id.items())

    def list_ids_near(self, point: GridPoint, radius_nm: float) -> list[str]:
        neighbors = self._index.list_within_radius((point.lat, point.lon), radius_nm)
        return [neighbor.item for neighbor in neighbors]


def list_radio_stations(
    transmitters: SiteList[Transmitter], point: GridPoint, assigned_call_sign: str | None
) -> list[RadioStation]:
    """Return the assigned transmitter, at any distance, and then the nearest ones."""
    call_signs = [
        assigned_call_sign or "",
        *transmitters.list_ids_near(point, MAX_RADIO_DISTANCE_NM),
    ]
    stations = [
        RadioStation(
            **transmitter.model_dump(include={"call_sign", "site_name", "state", "frequency_mhz"}),
            status=transmitter.status,
            distance_m=_measure_distance_m(point, transmitter),
            is_assigned=call_sign == assigned_call_sign,
            page_url=transmitter.page_url,
        )
        for call_sign in dict.fromkeys(call_signs)
        if (transmitter := transmitters.sites_by_id.get(call_sign))
    ]
    return stations[:MAX_RADIO_COUNT]


def list_cameras(
    camera_lists: Iterable[SiteList[Camera]], point: GridPoint, now: datetime
) -> list[NearbyCamera]:
    cameras = [
        _build_camera(camera_id, camera_list.sites_by_id[camera_id], point)
        for camera_list in camera_lists
        for camera_id in camera_list.list_ids_near(point, MAX_CAMERA_DISTANCE_NM)
        if now - camera_list.sites_by_id[camera_id].captured_at <= MAX_CAMERA_IMAGE_AGE
    ]
    return sorted(cameras, key=lambda camera: camera.distance_m)[:MAX_CAMERA_COUNT]


def _build_camera(camera_id: str, camera: Camera, point: GridPoint) -> NearbyCamera:
    version = int(camera.captured_at.timestamp())
    return NearbyCamera(
        id=camera_id,
        name=camera.name,
        source=camera.source,
        distance_m=_measure_distance_m(point, camera),
        captured_at=camera.captured_at,
        thumbnail_path=f"/resources/cameras/{camera_id}/thumbnail?version={version}",
        page_url=camera.page_url,
    )


def _measure_distance_m(point: GridPoint, site: Transmitter | Camera) -> int:
    return round(compute_distance_m((point.lat, point.lon), (site.lat, site.lon)))
