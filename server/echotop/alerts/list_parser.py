import logging
from collections.abc import Iterator
from datetime import datetime, timedelta
from hashlib import sha256

from echotop.alerts import parameters
from echotop.alerts.messages import AlertMessage, ParsedList, sort_messages
from echotop.alerts.schemas import Alert
from echotop.alerts.zone_bounds import list_bounded_county_ids, list_county_ids
from echotop.core.errors import ProviderError
from echotop.geo.areas import build_outline, parse_area
from echotop.providers.nws.alert_payloads import AlertFeature, AlertListPayload, AlertProperties
from echotop.providers.nws.client import NWS_SOURCE
from echotop.providers.nws.point_payloads import parse_zone_id
from echotop.providers.rows import parse_document

logger = logging.getLogger(__name__)

ParsedFeature = tuple[AlertProperties, AlertMessage]

# Each poll renews it, so an alert without an end time stays active while it is listed.
FALLBACK_LIFETIME = timedelta(hours=1)
# The same for an open-ended hazard whose message is renewed late.
MIN_OPEN_END_LIFETIME = timedelta(minutes=10)
# Cancelled and upgraded.
ENDING_VTEC_ACTIONS = {"CAN", "UPG"}


def parse_alert_list(body: bytes, fetched_at: datetime) -> ParsedList:
    payload = parse_document(body, AlertListPayload)
    parsed_features = list(_parse_features(payload.features, fetched_at))
    if payload.features and not any(properties.event for properties, _ in parsed_features):
        raise ProviderError(f"All {len(payload.features)} alerts from {NWS_SOURCE} are malformed")
    actual_features = [feature for feature in parsed_features if feature[0].status == "Actual"]
    superseded_ids = _list_superseded_ids(actual_features)
    messages_by_id = {
        message.alert.id: message
        for properties, message in actual_features
        if not _is_ending_message(properties) and message.alert.id not in superseded_ids
    }
    messages = sort_messages(list(messages_by_id.values()))
    dropped_messages = [message for message in messages if not message.is_readable]
    for message in dropped_messages:
        logger.warning("Dropped alert %s: its event or area is unreadable", message.alert.id)
    # A time in the future would make every later list appear outdated.
    is_update_time_valid = payload.updated is not None and payload.updated <= fetched_at
    return ParsedList(
        messages=[message for message in messages if message.is_readable],
        dropped_messages=dropped_messages,
        superseded_ids=superseded_ids,
        updated_at=payload.updated if is_update_time_valid else None,
    )


def _parse_features(items: list[object], fetched_at: datetime) -> Iterator[ParsedFeature]:
    for index, item in enumerate(items):
        try:
            feature = AlertFeature.model_validate(item)
            yield feature.properties, _convert_feature(feature, fetched_at)
        except ValueError as error:
            logger.warning("Dropped the malformed alert at index %d: %s", index, error)


def _list_superseded_ids(parsed_features: list[ParsedFeature]) -> frozenset[str]:
    return frozenset(
        replaced_id
        for properties, message in parsed_features
        if message.is_readable or _is_ending_message(properties)
        for replaced_id in message.alert.replaced_ids
        if replaced_id != message.alert.id
    )


def _is_ending_message(properties: AlertProperties) -> bool:
    # The action is the second field of a code such as /O.CAN.KEAX.SV.W.0042.…/.
    actions = {code.partition(".")[2][:3] for code in properties.parameters.get("VTEC", [])}
    return properties.message_type == "Cancel" or (bool(actions) and actions <= ENDING_VTEC_ACTIONS)


def _convert_feature(feature: AlertFeature, fetched_at: datetime) -> AlertMessage:
    properties = feature.properties
    area = parse_area(feature.geometry)
    effective = properties.effective or fetched_at
    alert = Alert(
        id=properties.id or sha256(feature.model_dump_json().encode()).hexdigest(),
        replaced_ids=_list_replaced_ids(properties),
        event=properties.event,
        severity=properties.severity,
        is_immediate=properties.urgency == "Immediate",
        headline=properties.headline or properties.event,
        subject=parameters.parse_subject(properties.parameters, properties.event),
        description=_remove_product_code(properties),
        instruction=properties.instruction or None,
        area_description=properties.area_desc or None,
        issuer=properties.sender_name or None,
        effective=effective,
        onset=properties.onset or effective,
        expires=_compute_expiry(properties, fetched_at),
        is_until_further_notice=_is_until_further_notice(properties),
        damage_threat=parameters.parse_damage_threat(properties.parameters),
        tornado_detection=parameters.parse_tornado_detection(properties.parameters),
        hail_size_in=parameters.parse_hail_size_in(properties.parameters),
        wind_gust_kt=parameters.parse_wind_gust_kt(properties.parameters),
        motion=parameters.parse_motion(properties.parameters),
        polygon=build_outline(area) if area else None,
    )
    if area:
        return AlertMessage(alert, area, zone_ids=(), county_ids=frozenset())
    county_ids = list_bounded_county_ids(properties.same_codes)
    return AlertMessage(alert, None, _list_zone_ids(properties), county_ids)


def _list_replaced_ids(properties: AlertProperties) -> list[str]:
    """`references` omits a message whose `expires` has passed, although its hazard continues."""
    reference_ids = [reference.identifier for reference in properties.references]
    return reference_ids or parameters.list_expired_reference_ids(properties.parameters)


def _is_until_further_notice(properties: AlertProperties) -> bool:
    has_open_end = properties.expires is None or parameters.has_open_end(properties.parameters)
    return properties.ends is None and has_open_end


def _compute_expiry(properties: AlertProperties, fetched_at: datetime) -> datetime:
    # The provider's `expires` is the message expiry, often hours before the hazard ends.
    expires = properties.ends or properties.expires or fetched_at + FALLBACK_LIFETIME
    if _is_until_further_notice(properties):
        return max(expires, fetched_at + MIN_OPEN_END_LIFETIME)
    return expires


def _list_zone_ids(properties: AlertProperties) -> tuple[str, ...]:
    """A message from a civil authority can name its counties by SAME code only."""
    zone_ids = set(filter(None, map(parse_zone_id, properties.affected_zones)))
    county_ids = {zone_id for code in properties.same_codes for zone_id in list_county_ids(code)}
    return tuple(sorted(zone_ids or county_ids))


def _remove_product_code(properties: AlertProperties) -> str:
    """Some descriptions start with a routing code such as SVREAX."""
    first_paragraph, _, remainder = properties.description.partition("\n\n")
    is_code = first_paragraph in properties.parameters.get("AWIPSidentifier", [])
    return remainder if is_code else properties.description
