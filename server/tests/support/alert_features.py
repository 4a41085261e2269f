from datetime import timedelta

from shapely import box
from shapely.geometry import mapping

from tests.support.fake_clock import START_TIME

# The fake provider's forecast zone around the grid point 39.1,-94.6.
KANSAS_CITY_ZONE = "forecast/MOZ049"
KANSAS_CITY_AREA = box(-94.8, 38.9, -94.4, 39.3)
JACKSON_COUNTY = {"SAME": ["029095"]}
PROBLEM_HEADERS = {"Content-Type": "application/problem+json"}


def format_time(**offset):
    return (START_TIME + timedelta(**offset)).isoformat()


def build_feature(alert_id="a", area=KANSAS_CITY_AREA, zone_ids=(), **properties):
    return {
        "geometry": mapping(area) if area else None,
        "properties": {
            "id": alert_id,
            "event": "Tornado Warning",
            "status": "Actual",
            "messageType": "Alert",
            "severity": "Extreme",
            "effective": format_time(minutes=-10),
            "expires": format_time(days=60),
            "affectedZones": [f"https://api.weather.gov/zones/{zone_id}" for zone_id in zone_ids],
            **properties,
        },
    }


def build_expired_references(*alert_ids):
    references = [f"w-nws.webmaster@noaa.gov,{alert_id},{format_time()}" for alert_id in alert_ids]
    return {"expiredReferences": [" ".join(references)]}


def build_vtec(*actions):
    return {
        "VTEC": [f"/O.{action}.KEAX.TO.W.0007.000000T0000Z-270514T2000Z/" for action in actions]
    }


def build_zone_feature(*zone_ids, **properties):
    return build_feature(area=None, zone_ids=zone_ids, **properties)
