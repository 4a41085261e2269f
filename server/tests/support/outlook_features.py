from shapely import box
from shapely.geometry import mapping

KANSAS_AND_MISSOURI = box(-100, 37, -90, 41)


def build_collection(*features):
    return {"type": "FeatureCollection", "features": list(features)}


def build_feature(geometry, **properties):
    return {"geometry": geometry and mapping(geometry), "properties": properties}


def build_severe_feature(label="SLGT", area=KANSAS_AND_MISSOURI, **properties):
    times = {"ISSUE": "202705141625", "VALID": "202705141630", "EXPIRE": "202705151200"}
    return build_feature(area, **{"DN": 2, "LABEL": label, **times, **properties})
