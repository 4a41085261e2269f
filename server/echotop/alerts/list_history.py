"""Compares each list with the previous ones, to detect an empty, truncated or outdated copy."""

import logging
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from echotop.alerts.list_parser import parse_alert_list
from echotop.alerts.messages import AlertList, AlertMessage, sort_messages
from echotop.core.errors import ProviderError

logger = logging.getLogger(__name__)

MIN_TIME = datetime.min.replace(tzinfo=UTC)
# A cancelled alert leaves the list without a message, so a smaller net loss is normal.
MIN_SUSPECT_LOSS_COUNT = 5
# From this fraction of omitted alerts, the list can also lack new ones.
MIN_TRUNCATED_FRACTION = 0.1
# An omission that lasts this long is accepted as a cancellation.
SUSPECT_RETENTION = timedelta(minutes=15)
# The same for a severe alert in a normal list: one faulty poll must not end a tornado warning.
SEVERE_RETENTION = timedelta(minutes=2)


class Omission(NamedTuple):
    retained_until: datetime
    is_suspect: bool


class AlertListHistory:
    def __init__(self) -> None:
        self._previous = AlertList([], [], set(), updated_at=MIN_TIME, defect=None)
        self._omissions_by_id: dict[str, Omission] = {}
        self._previous_superseded_ids: frozenset[str] = frozenset()
        self._latest_provider_time = MIN_TIME

    def add_body(self, body: bytes, fetched_at: datetime) -> AlertList:
        """Return the alerts of `body`, plus the earlier alerts that a suspect body omits."""
        parsed = parse_alert_list(body, fetched_at)
        superseded_ids = parsed.superseded_ids | self._previous_superseded_ids
        listed = [message for message in parsed.messages if message.alert.id not in superseded_ids]
        new_messages = _exclude_messages(listed, _get_ids(self._previous.messages), fetched_at)

        is_outdated = (parsed.updated_at or fetched_at) < self._latest_provider_time
        if is_outdated and not new_messages:
            raise ProviderError("The alert list is older than the previous one, which is kept")
        is_empty = not (parsed.messages or parsed.dropped_messages or parsed.superseded_ids)

        omitted = _exclude_messages(
            self._previous.messages, _get_ids(listed) | superseded_ids, fetched_at
        )
        is_suspect = is_outdated or is_empty or self._is_loss_suspect(omitted, new_messages)
        if not is_suspect:
            omitted = _exclude_reissued(omitted, new_messages)
        self._omissions_by_id = self._track_omissions(omitted, fetched_at, is_suspect=is_suspect)
        retained = [message for message in omitted if message.alert.id in self._omissions_by_id]
        suspect_ids = {key for key, item in self._omissions_by_id.items() if item.is_suspect}

        defect = None
        if is_outdated:
            defect = "the list is older than the previous one"
        elif is_empty:
            defect = "the list is empty"
        elif suspect_ids and len(suspect_ids) >= MIN_TRUNCATED_FRACTION * len(listed):
            defect = f"the list omits {len(suspect_ids)} unexpired alerts"
        if defect:
            logger.warning("All alert checks are incomplete: %s", defect)

        # Without the provider's time, only a new alert shows that the list is not frozen.
        is_changed = bool(new_messages) or self._previous.updated_at == MIN_TIME
        updated_at = parsed.updated_at or (fetched_at if is_changed else self._previous.updated_at)
        messages = sort_messages(_exclude_replaced(listed, retained) + retained)
        self._previous = AlertList(
            messages, parsed.dropped_messages, suspect_ids, updated_at, defect
        )
        self._previous_superseded_ids = parsed.superseded_ids
        self._latest_provider_time = max(self._latest_provider_time, parsed.updated_at or MIN_TIME)
        return self._previous

    def _is_loss_suspect(
        self, omitted: list[AlertMessage], new_messages: list[AlertMessage]
    ) -> bool:
        lost_count = len(_get_ids(omitted) - self._omissions_by_id.keys())
        # Some offices reissue dozens of alerts without references to the earlier messages.
        added_count = sum(not message.alert.replaced_ids for message in new_messages)
        return lost_count - added_count >= MIN_SUSPECT_LOSS_COUNT

    def _track_omissions(
        self, omitted: list[AlertMessage], now: datetime, *, is_suspect: bool
    ) -> dict[str, Omission]:
        """Return the omission of each alert that is retained, by its ID."""
        retention = SUSPECT_RETENTION if is_suspect else SEVERE_RETENTION
        omission = Omission(now + retention, is_suspect)
        new_omissions = {
            message.alert.id: omission for message in omitted if is_suspect or message.is_severe
        }
        omitted_ids = _get_ids(omitted)
        return {
            alert_id: item
            for alert_id, item in (new_omissions | self._omissions_by_id).items()
            if alert_id in omitted_ids and now < item.retained_until
        }


def _get_ids(messages: list[AlertMessage]) -> set[str]:
    return {message.alert.id for message in messages}


def _exclude_messages(
    messages: list[AlertMessage], excluded_ids: set[str], now: datetime
) -> list[AlertMessage]:
    """Return `messages` without `excluded_ids` and without those that have expired at `now`."""
    return [
        message
        for message in messages
        if message.alert.id not in excluded_ids and message.alert.expires > now
    ]


def _exclude_reissued(
    messages: list[AlertMessage], new_messages: list[AlertMessage]
) -> list[AlertMessage]:
    """Return `messages` without those whose event and area one of `new_messages` has."""
    new_keys = {(item.alert.event, item.area, item.zone_ids) for item in new_messages}
    return [
        item for item in messages if (item.alert.event, item.area, item.zone_ids) not in new_keys
    ]


def _exclude_replaced(
    messages: list[AlertMessage], updates: list[AlertMessage]
) -> list[AlertMessage]:
    replaced_ids = {alert_id for update in updates for alert_id in update.alert.replaced_ids}
    return [message for message in messages if message.alert.id not in replaced_ids]
