import gzip
import io
from collections.abc import Iterator
from typing import Generic, NamedTuple
from xml.etree import ElementTree

from pydantic import JsonValue

from echotop.core.errors import ProviderError
from echotop.core.provider_http.response import Payload
from echotop.providers.aviation_weather.advisory_payloads import FeatureCollection, GairmetRow
from echotop.providers.aviation_weather.cache_files import FORMAT_ERRORS
from echotop.providers.aviation_weather.client import MAX_ROW_COUNT
from echotop.providers.rows import parse_document, parse_valid_rows


class AdvisoryRows(NamedTuple, Generic[Payload]):
    rows: list[Payload]
    invalid_count: int


def parse_features(body: bytes, feature_type: type[Payload]) -> AdvisoryRows[Payload]:
    features = parse_document(body, FeatureCollection).features
    if len(features) >= MAX_ROW_COUNT:
        raise ProviderError(f"The {feature_type.__name__} list is truncated at {len(features)}")
    return _validate_rows(features, feature_type)


def parse_gairmet_file(body: bytes) -> AdvisoryRows[GairmetRow]:
    try:
        items = list(_read_gairmet_elements(body))
    except FORMAT_ERRORS as error:
        raise ProviderError(f"The G-AIRMET cache file is corrupt: {error}") from error
    # Every forecast cycle has freezing level contours.
    if not items:
        raise ProviderError("The G-AIRMET cache file has no records")
    return _validate_rows(items, GairmetRow)


def _validate_rows(items: list[JsonValue], row_type: type[Payload]) -> AdvisoryRows[Payload]:
    rows = parse_valid_rows(items, row_type)
    return AdvisoryRows(rows, len(items) - len(rows))


def _read_gairmet_elements(body: bytes) -> Iterator[JsonValue]:
    with gzip.open(io.BytesIO(body)) as document:
        for _, element in ElementTree.iterparse(document):
            if element.tag == "GAIRMET":
                yield _convert_gairmet_element(element)
                element.clear()


def _convert_gairmet_element(element: ElementTree.Element) -> JsonValue:
    attributes = {name: value for child in element for name, value in child.attrib.items()}
    return {
        **{child.tag: child.text for child in element},
        **attributes,
        "hazard": attributes.get("type"),
        "min_freezing_level": element.findtext("fzl_altitude/min_ft_msl"),
        "points": [
            [point.findtext("longitude"), point.findtext("latitude")]
            for point in element.iter("point")
        ],
    }
