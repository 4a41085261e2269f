"""Sample reports where the sample squall line has passed."""

from datetime import datetime, timedelta

import numpy as np

from dev.fake_providers.imagery.storm import LINE_LATS, LINE_LONS, VELOCITY_DEG_PER_HOUR

# Type, magnitude, unit, city, longitude, latitude and remark.
SAMPLE_REPORTS = [
    ("HAIL", 1.0, "INCH", "Lawrence", -95.25, 38.96, "Quarter size hail covers the ground."),
    ("HAIL", 1.75, "INCH", "Osage City", -95.83, 38.63, "Several windshields are broken."),
    ("FUNNEL CLOUD", None, None, "2 N Reading", -95.96, 38.55, "It lasted about two minutes."),
    ("TSTM WND GST", 68, "MPH", "Topeka", -95.63, 39.07, "Measured at the airport."),
    ("TSTM WND DMG", None, None, "Valley Falls", -95.46, 39.34, "Trees and power lines are down."),
    ("TSTM WND GST", 61, "MPH", "Hiawatha", -95.54, 39.85, None),
    ("FLASH FLOOD", None, None, "Council Grove", -96.49, 38.66, "Water covers the main street."),
    ("RAIN", 2.1, "INCH", "Manhattan", -96.57, 39.18, "Total in 90 minutes."),
    ("HAIL", 0.88, "INCH", "Marion", -97.02, 38.35, None),
]


def build_report_features(now: datetime) -> list[dict[str, object]]:
    return [
        {
            "type": "Feature",
            "geometry": {"type": "Point", "coordinates": [lon, lat]},
            "properties": {
                "valid": f"{now - _compute_age(lon, lat):%Y-%m-%dT%H:%M}:00Z",
                "typetext": type_text,
                "magf": magnitude,
                "unit": unit,
                "city": city,
                "state": "KS",
                "source": "Trained Spotter",
                "remark": remark,
            },
        }
        for type_text, magnitude, unit, city, lon, lat, remark in SAMPLE_REPORTS
    ]


def _compute_age(lon: float, lat: float) -> timedelta:
    distance_deg = float(np.interp(lat, LINE_LATS, LINE_LONS)) - lon
    return timedelta(hours=max(distance_deg, 0) / VELOCITY_DEG_PER_HOUR[0])
