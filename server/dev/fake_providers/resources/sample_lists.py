"""Sample transmitters and cameras, in each provider's list format."""

from datetime import datetime, timedelta

from dev.fake_providers.alerts.sample_zones import OFFICES_BY_PLACE_ID
from dev.fake_providers.sample_places import SAMPLE_PLACES

Rows = list[dict[str, object]]

IMAGE_AGE = timedelta(minutes=9)

TRANSMITTER_FIELDS = ("callsign", "sitename", "sitestate", "freq", "status", "lat", "lon")
OUTLYING_TRANSMITTERS = [
    ("KEC77", "Saint Joseph", "MO", "162.400", "NORMAL", "39.75", "-94.80"),
    ("KZZ85", "Cameron", "MO", "162.475", "DEGRADED", "39.76", "-94.23"),
    ("WZ2512", "Parker", "KS", "162.525", "OUT OF SERVICE", "38.33", "-94.98"),
]
RIVER_CAMERAS = [
    ("Missouri River at Kansas City", 39.13, -94.56),
    ("Blue River near Stanley", 38.81, -94.68),
    ("Kansas River at De Soto", 38.98, -94.96),
    ("Platte River at Sharps Station", 39.40, -94.73),
    ("Chetco River near Brookings", 42.12, -124.19),
]


def list_transmitters() -> Rows:
    place_transmitters = [
        (
            OFFICES_BY_PLACE_ID[place.id][1],
            place.name,
            place.admin1_code,
            "162.550",
            "NORMAL",
            f"{place.latitude - 0.05:.4f}",
            f"{place.longitude + 0.08:.4f}",
        )
        for place in SAMPLE_PLACES
        if place.id in OFFICES_BY_PLACE_ID
    ]
    rows = [*place_transmitters, *OUTLYING_TRANSMITTERS]
    return [dict(zip(TRANSMITTER_FIELDS, row, strict=True)) for row in rows]


def list_buoy_cameras(now: datetime) -> Rows:
    file_name = f"W55A_{now - IMAGE_AGE:%Y_%m_%d_%H%M}.jpg"
    return [
        {"id": "46027", "name": "St Georges, CA", "lat": 41.84, "lng": -124.38, "img": file_name},
        {"id": "46015", "name": "Port Orford, OR", "lat": 42.75, "lng": -124.84, "img": None},
    ]


def list_river_cameras(now: datetime) -> Rows:
    return [
        {
            "camId": f"River_{index}",
            "camName": name,
            "lat": str(lat),
            "lng": str(lon),
            "hideCam": False,
            "newestImageDT": f"{now - IMAGE_AGE * (index + 1):%Y-%m-%dT%H:%M}:00.000Z",
            "smallDir": f"https://usgs-nims-images.s3.amazonaws.com/720/River_{index}/",
        }
        for index, (name, lat, lon) in enumerate(RIVER_CAMERAS)
    ]


def list_volcano_cameras(now: datetime) -> Rows:
    image_url = "https://volcview.wr.usgs.gov/ashcam-api/images/webcams/spurr/current.jpg"
    return [
        {
            "webcamCode": "spurr",
            "webcamName": "Mount Spurr",
            "latitude": 61.2,
            "longitude": -152.1,
            "faaInd": "N",
            "externalUrl": None,
            "lastImageTimestamp": int((now - IMAGE_AGE).timestamp()),
            "currentImageUrl": image_url,
        }
    ]
