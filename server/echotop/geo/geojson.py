from typing import Literal

from pydantic import SerializeAsAny

from echotop.core.schemas import ApiModel


class GeoJsonPolygon(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[list[list[float]]]


class GeoJsonMultiPolygon(ApiModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


# Serialization by runtime type is faster than trying each member of the union.
AreaGeometry = SerializeAsAny[GeoJsonPolygon | GeoJsonMultiPolygon]
