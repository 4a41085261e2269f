import hashlib
import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from typing import Literal
from uuid import UUID

from echotop.core.clock import compute_next_midnight
from echotop.core.settings.ai import AiSettings

DEVICE_DAILY_LIMIT = 20
REPORT_ADDRESS_DAILY_LIMIT = 20
# With REPORT_RETENTION, this bounds the row count of `ai_report`.
REPORT_GLOBAL_DAILY_LIMIT = 200


@dataclass(frozen=True)
class Caller:
    device_id: UUID
    time_zone: tzinfo
    address: str


@dataclass(frozen=True)
class Quota:
    scope: Literal["device", "address", "global", "report_address", "report_global"]
    subject_digest: str
    daily_limit: int
    next_midnight: datetime

    @property
    def key(self) -> str:
        return f"{self.scope}:{self.subject_digest}"


def build_quotas(caller: Caller, settings: AiSettings, now: datetime) -> list[Quota]:
    """Return the device quota first. Rows are locked in this order, which prevents deadlocks."""
    device_digest = hashlib.sha256(caller.device_id.bytes).hexdigest()
    address_digest = _compute_address_digest(caller.address, settings, now)
    local_midnight = compute_next_midnight(now, caller.time_zone)
    utc_midnight = compute_next_midnight(now, UTC)
    return [
        Quota("device", device_digest, DEVICE_DAILY_LIMIT, local_midnight),
        Quota("address", address_digest, settings.address_daily_limit, utc_midnight),
        Quota("global", "", settings.global_daily_limit, utc_midnight),
    ]


def build_report_quotas(address: str, settings: AiSettings, now: datetime) -> list[Quota]:
    address_digest = _compute_address_digest(address, settings, now)
    utc_midnight = compute_next_midnight(now, UTC)
    return [
        Quota("report_address", address_digest, REPORT_ADDRESS_DAILY_LIMIT, utc_midnight),
        Quota("report_global", "", REPORT_GLOBAL_DAILY_LIMIT, utc_midnight),
    ]


def _compute_address_digest(address: str, settings: AiSettings, now: datetime) -> str:
    # An unkeyed hash of an IPv4 address can be reversed by enumeration. The API key is a secret
    # that all processes share and that the database does not hold.
    secret = settings.api_key.get_secret_value().encode()
    message = f"{now.date()} {address}".encode()
    return hmac.new(secret, message, hashlib.sha256).hexdigest()
