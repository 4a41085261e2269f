from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.core.feeds.polled_feed import Data, FeedSnapshot
from echotop.geo.grid import GridPoint
from echotop.providers.cameras.payloads import Camera
from echotop.providers.nws.point_payloads import NwsPoint
from echotop.providers.weather_radio.client import Transmitter
from echotop.resources import links, nearby
from echotop.resources.schemas import RadioStation, Resources, ResourceSection

RESOURCES_SOURCE = "NOAA, USGS and linked providers"
MAX_LIST_AGE = timedelta(hours=6)


@dataclass(frozen=True)
class ResourceInputs:
    """A snapshot is None when its list has never loaded."""

    point: GridPoint
    nws_point: NwsPoint | None
    radio: FeedSnapshot[nearby.SiteList[Transmitter]] | None
    cameras: list[FeedSnapshot[nearby.SiteList[Camera]] | None]


def build_resources(inputs: ResourceInputs, now: datetime, *, has_flight_links: bool) -> Resources:
    camera_lists = [snapshot.data for snapshot in inputs.cameras if snapshot]
    fetch_times = [snapshot.fetched_at for snapshot in (inputs.radio, *inputs.cameras) if snapshot]
    radio_stations = _list_radio_stations(inputs, now)
    # A nearby transmitter identifies a US location when the point lookup fails.
    is_us_location = inputs.nws_point is not None or bool(radio_stations)
    return Resources(
        source=RESOURCES_SOURCE,
        fetched_at=min((time for time in fetch_times if now - time <= MAX_LIST_AGE), default=now),
        radio_stations=radio_stations,
        flight_links=links.list_area_flight_links(inputs.point) if has_flight_links else [],
        airport_link=links.AIRPORT_LINK if has_flight_links else None,
        cameras=nearby.list_cameras(camera_lists, inputs.point, now),
        faa_camera_url=links.build_faa_camera_url(inputs.point) if is_us_location else None,
        unavailable_sections=_list_unavailable_sections(inputs, now),
    )


def _list_radio_stations(inputs: ResourceInputs, now: datetime) -> list[RadioStation]:
    if inputs.radio is None:
        return []
    assigned_call_sign = inputs.nws_point.radio_call_sign if inputs.nws_point else None
    stations = nearby.list_radio_stations(inputs.radio.data, inputs.point, assigned_call_sign)
    if _is_current(inputs.radio, now):
        return stations
    # Frequencies rarely change, but the `status` of a stale list is unreliable.
    return [station.model_copy(update={"status": "unknown"}) for station in stations]


def _list_unavailable_sections(inputs: ResourceInputs, now: datetime) -> list[ResourceSection]:
    availability: dict[ResourceSection, bool] = {
        "radio": _is_current(inputs.radio, now),
        "cameras": all(_is_current(snapshot, now) for snapshot in inputs.cameras),
    }
    return [section for section, is_available in availability.items() if not is_available]


def _is_current(snapshot: FeedSnapshot[Data] | None, now: datetime) -> bool:
    return snapshot is not None and now - snapshot.fetched_at <= MAX_LIST_AGE
