from math import asin, atan2, cos, degrees, radians, sin, sqrt

from echotop.core.units import METERS_PER_NAUTICAL_MILE

LatLon = tuple[float, float]

EARTH_RADIUS_M = 6_371_008.8
EARTH_RADIUS_NM = EARTH_RADIUS_M / METERS_PER_NAUTICAL_MILE
NM_PER_LATITUDE_DEG = 60


def compute_distance_m(origin: LatLon, target: LatLon) -> float:
    origin_lat, target_lat = radians(origin[0]), radians(target[0])
    lat_term = sin((target_lat - origin_lat) / 2) ** 2
    lon_term = cos(origin_lat) * cos(target_lat) * sin(radians(target[1] - origin[1]) / 2) ** 2
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(lat_term + lon_term)))


def compute_distance_nm(origin: LatLon, target: LatLon) -> float:
    return compute_distance_m(origin, target) / METERS_PER_NAUTICAL_MILE


def compute_true_bearing_deg(origin: LatLon, target: LatLon) -> float:
    origin_lat, target_lat = radians(origin[0]), radians(target[0])
    lon_difference = radians(target[1] - origin[1])
    east = sin(lon_difference) * cos(target_lat)
    north = cos(origin_lat) * sin(target_lat)
    north -= sin(origin_lat) * cos(target_lat) * cos(lon_difference)
    return degrees(atan2(east, north)) % 360


def compute_destination(origin: LatLon, bearing_deg: float, distance_nm: float) -> LatLon:
    origin_lat, bearing = radians(origin[0]), radians(bearing_deg)
    arc = distance_nm / EARTH_RADIUS_NM
    sin_lat = sin(origin_lat) * cos(arc) + cos(origin_lat) * sin(arc) * cos(bearing)
    east = sin(bearing) * sin(arc) * cos(origin_lat)
    lon = origin[1] + degrees(atan2(east, cos(arc) - sin(origin_lat) * sin_lat))
    return degrees(asin(max(-1, min(1, sin_lat)))), (lon + 180) % 360 - 180
