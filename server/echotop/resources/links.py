"""Links to provider pages. The only location in a link is the grid point or an airport."""

from echotop.geo.grid import GridPoint
from echotop.resources.schemas import AirportLink, FlightLink

FLIGHT_MAP_ZOOM = 9
# The latitude limit of Web Mercator.
MAX_FLIGHT_MAP_LAT = 85
FAA_MAP_MARGIN_DEG = 1.5

AIRPORT_LINK = AirportLink(
    provider="FlightAware", url_template="https://www.flightaware.com/live/airport/{icao}"
)


def list_area_flight_links(point: GridPoint) -> list[FlightLink]:
    if abs(point.lat) > MAX_FLIGHT_MAP_LAT:
        return []
    lat, lon = point.key.split(",")
    return [
        FlightLink(
            provider="adsb.fi",
            url=f"https://globe.adsb.fi/?lat={lat}&lon={lon}&zoom={FLIGHT_MAP_ZOOM}&hideSideBar",
        ),
        FlightLink(
            provider="Flightradar24",
            url=f"https://www.flightradar24.com/{point.key}/{FLIGHT_MAP_ZOOM}",
        ),
    ]


def build_faa_camera_url(point: GridPoint) -> str:
    bounds = (
        max(point.lon - FAA_MAP_MARGIN_DEG, -180),
        point.lat - FAA_MAP_MARGIN_DEG,
        min(point.lon + FAA_MAP_MARGIN_DEG, 180),
        point.lat + FAA_MAP_MARGIN_DEG,
    )
    return "https://weathercams.faa.gov/map/" + ",".join(f"{bound:z.1f}" for bound in bounds)
