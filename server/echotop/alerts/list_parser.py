import logging
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from pydantic import ValidationError

from echotop.alerts.messages import AlertList, AlertMessage
from echotop.alerts.schemas import Alert
from echotop.alerts.zone_regions import convert_same_code
from echotop.core.errors import ProviderError
from echotop.core.feeds.shrink_guard import ShrinkGuard
from echotop.geo.areas import build_outline, parse_area
from echotop.providers.nws.alert_payloads import (
    AlertFeature,
    AlertListPayload,
    AlertProperties,
    AlertSeverity,
)
from echotop.providers.nws.client import NWS_SOURCE
from echotop.providers.nws.point_payloads import parse_zone_id

logger = logging.getLogger(__name__)

ParsedFeature = tuple[AlertProperties, AlertMessage]

LIST_POLL_INTERVAL = timedelta(minutes=1)
# Each poll renews it, so an alert without an end time stays active while it is listed.
FALLBACK_LIFETIME = timedelta(hours=1)
# Cancelled and upgraded.
ENDING_VTEC_ACTIONS = {"CAN", "UPG"}
SEVERITY_RANKS = {severity: rank for rank, severity in enumerate(AlertSeverity)}


class AlertListParser:
    def __init__(self) -> None:
        self._shrink_guard = ShrinkGuard("nws_alerts", LIST_POLL_INTERVAL)
        self._latest_updated_at = datetime.min.replace(tzinfo=UTC)

    def parse_body(self, body: bytes, fetched_at: datetime) -> AlertList:
        """Reject an outdated copy from the provider's cache, which lacks the newest warnings."""
        alert_list = parse_alert_list(body, fetched_at)
        if alert_list.updated_at < self._latest_updated_at:
            raise ProviderError(
                f"{NWS_SOURCE} sent the alert list of {alert_list.updated_at.isoformat()}"
                f" after that of {self._latest_updated_at.isoformat()}"
            )
        self._shrink_guard.check_item_count(len(alert_list.messages), fetched_at)
        self._latest_updated_at = alert_list.updated_at
        return alert_list


def parse_alert_list(body: bytes, fetched_at: datetime) -> AlertList:
    try:
        payload = AlertListPayload.model_validate_json(body)
    except ValidationError as error:
        raise ProviderError(f"{NWS_SOURCE} sent a body that is not an alert list") from error
    parsed_features = list(_parse_features(payload.features, fetched_at))
    if payload.features and not any(properties.event for properties, _ in parsed_features):
        raise ProviderError(f"All {len(payload.features)} alerts from {NWS_SOURCE} are malformed")
    messages = _filter_current_messages(parsed_features)
    messages.sort(key=lambda message: (SEVERITY_RANKS[message.alert.severity], message.alert.onset))
    dropped_messages = [message for message in messages if not message.is_readable]
    for message in dropped_messages:
        logger.warning("Dropped alert %s: its event or area is unreadable", message.alert.id)
    return AlertList(
        messages=[message for message in messages if message.is_readable],
        dropped_messages=dropped_messages,
        updated_at=min(payload.updated or fetched_at, fetched_at),
    )


def _parse_features(items: list[object], fetched_at: datetime) -> Iterator[ParsedFeature]:
    for index, item in enumerate(items):
        try:
            feature = AlertFeature.model_validate(item)
            yield feature.properties, _convert_feature(feature, fetched_at)
        except ValueError as error:
            logger.warning("Dropped the malformed alert at index %d: %s", index, error)


def _filter_current_messages(parsed_features: list[ParsedFeature]) -> list[AlertMessage]:
    messages_by_id: dict[str, AlertMessage] = {}
    superseded_ids: set[str] = set()
    for properties, message in parsed_features:
        if properties.status != "Actual":
            continue
        is_ending = _is_ending_message(properties)
        if message.is_readable or is_ending:
            superseded_ids |= set(message.alert.replaced_ids) - {message.alert.id}
        if not is_ending:
            messages_by_id[message.alert.id] = message
    return [
        message for message in messages_by_id.values() if message.alert.id not in superseded_ids
    ]


def _is_ending_message(properties: AlertProperties) -> bool:
    # The action is the second field of a code such as /O.CAN.KEAX.SV.W.0042.…/.
    actions = {code.partition(".")[2][:3] for code in properties.parameters.get("VTEC", [])}
    return properties.message_type == "Cancel" or (bool(actions) and actions <= ENDING_VTEC_ACTIONS)


def _convert_feature(feature: AlertFeature, fetched_at: datetime) -> AlertMessage:
    properties = feature.properties
    # The provider's `expires` is the message expiry, often hours before the hazard ends.
    expires = properties.ends or properties.expires or fetched_at + FALLBACK_LIFETIME
    area = parse_area(feature.geometry)
    effective = properties.effective or fetched_at
    alert = Alert(
        id=properties.id or sha256(feature.model_dump_json().encode()).hexdigest(),
        replaced_ids=[reference.identifier for reference in properties.references],
        event=properties.event,
        severity=properties.severity,
        is_immediate=properties.urgency == "Immediate",
        headline=properties.headline or properties.event,
        description=_remove_product_code(properties),
        instruction=properties.instruction or None,
        area_description=properties.area_desc or None,
        issuer=properties.sender_name or None,
        effective=effective,
        onset=properties.onset or effective,
        expires=expires,
        polygon=build_outline(area) if area else None,
    )
    return AlertMessage(alert, area, zone_ids=() if area else _list_zone_ids(properties))


def _list_zone_ids(properties: AlertProperties) -> tuple[str, ...]:
    """A message from a civil authority can name its counties by SAME code only."""
    zone_ids = set(filter(None, map(parse_zone_id, properties.affected_zones)))
    county_ids = set(filter(None, map(convert_same_code, properties.same_codes)))
    return tuple(sorted(zone_ids or county_ids))


def _remove_product_code(properties: AlertProperties) -> str:
    """Some descriptions start with a routing code such as SVREAX."""
    first_paragraph, _, remainder = properties.description.partition("\n\n")
    is_code = first_paragraph in properties.parameters.get("AWIPSidentifier", [])
    return remainder if is_code else properties.description
