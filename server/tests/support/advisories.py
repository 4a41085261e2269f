import gzip
import json

from echotop.aviation.hazards.gairmets import parse_gairmets
from echotop.aviation.hazards.text_products import parse_cwas, parse_sigmets
from tests.support.fake_clock import START_TIME


def build_box(west, south, east, north):
    return [(west, south), (east, south), (east, north), (west, north), (west, south)]


def build_feature(ring=None, **properties):
    """Return a feature that is valid as a SIGMET and as a CWA."""
    defaults = {
        "hazard": "TURB",
        "validTimeFrom": "2027-05-14T18:00:00.000Z",
        "validTimeTo": "2027-05-14T22:00:00.000Z",
        "rawSigmet": "SIGMET 1",
        "cwaText": "CWA 101",
    }
    return {
        "properties": defaults | properties,
        "geometry": {"type": "Polygon", "coordinates": [ring or build_box(-96, 38, -89, 40)]},
    }


def parse_sigmet_features(*features):
    return parse_sigmets(json.dumps({"features": features}).encode(), START_TIME)


def parse_cwa_features(*features):
    return parse_cwas(json.dumps({"features": features}).encode(), START_TIME)


def build_gairmet(product="ZULU", hazard="ICE", base="null00", top="-1", expire_hour=21):
    points = "".join(
        f"<point><longitude>{lon}</longitude><latitude>{lat}</latitude></point>"
        for lon, lat in build_box(-96, 38, -89, 40)
    )
    return (
        f"<GAIRMET><expire_time>2027-05-14T{expire_hour}:00:00.000Z</expire_time>"
        f"<product>{product}</product><tag>1C</tag>"
        f'<valid_time>2027-05-15T00:00:00.000Z</valid_time><hazard type="{hazard}" severity="MOD"/>'
        f'<altitude min_ft_msl="{base}" max_ft_msl="{top}"/><fzl_altitude>'
        "<min_ft_msl>06000</min_ft_msl><max_ft_msl>09000</max_ft_msl></fzl_altitude>"
        f'<altitude level_ft_msl=""/><area num_points="5">{points}</area></GAIRMET>'
    )


def parse_gairmet_records(*records):
    document = f"<response><data>{''.join(records)}</data></response>"
    return parse_gairmets(gzip.compress(document.encode()), START_TIME)
