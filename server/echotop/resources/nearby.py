"""Selects the transmitters and cameras near a grid point."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from echotop.geodesy import compute_distance_m
from echotop.grid import GridPoint
from echotop.providers.camera_payloads import Camera
from echotop.providers.weather_radio import Transmitter
from echotop.resources.schemas import NearbyCamera, RadioStation

# A transmitter reaches about 65 km over level ground, and farther from a mountain.
MAX_RADIO_DISTANCE_M = 120_000
MAX_RADIO_COUNT = 4
MAX_CAMERA_DISTANCE_M = 160_000
MAX_CAMERA_COUNT = 12
# Many cameras work only in daylight, so a shorter limit would hide them every night.
MAX_CAMERA_IMAGE_AGE = timedelta(hours=24)


def list_radio_stations(
    transmitters: list[Transmitter], point: GridPoint, assigned_call_sign: str | None
) -> list[RadioStation]:
    """Return the assigned transmitter, at any distance, and then the nearest ones."""
    stations = []
    for transmitter in transmitters:
        distance_m = _measure_distance_m(point, transmitter)
        is_assigned = transmitter.call_sign == assigned_call_sign
        if is_assigned or distance_m <= MAX_RADIO_DISTANCE_M:
            stations.append(
                RadioStation(
                    call_sign=transmitter.call_sign,
                    site_name=transmitter.site_name,
                    state=transmitter.state,
                    frequency_mhz=transmitter.frequency_mhz,
                    status=transmitter.status,
                    distance_m=distance_m,
                    is_assigned=is_assigned,
                    page_url=transmitter.page_url,
                )
            )
    stations.sort(key=lambda station: (not station.is_assigned, station.distance_m))
    return stations[:MAX_RADIO_COUNT]


def list_cameras(
    cameras_by_id: Mapping[str, Camera], point: GridPoint, now: datetime
) -> list[NearbyCamera]:
    cameras = []
    for camera_id, camera in cameras_by_id.items():
        distance_m = _measure_distance_m(point, camera)
        if distance_m <= MAX_CAMERA_DISTANCE_M and now - camera.captured_at <= MAX_CAMERA_IMAGE_AGE:
            version = int(camera.captured_at.timestamp())
            cameras.append(
                NearbyCamera(
                    id=camera_id,
                    name=camera.name,
                    source=camera.source,
                    distance_m=distance_m,
                    captured_at=camera.captured_at,
                    thumbnail_path=f"/resources/cameras/{camera_id}/thumbnail?version={version}",
                    page_url=camera.page_url,
                )
            )
    return sorted(cameras, key=lambda camera: camera.distance_m)[:MAX_CAMERA_COUNT]


def _measure_distance_m(point: GridPoint, site: Transmitter | Camera) -> int:
    return round(compute_distance_m((point.lat, point.lon), (site.lat, site.lon)))
