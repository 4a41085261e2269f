import math
from datetime import datetime

from echotop.ai import repository
from echotop.ai.models import AiUsage
from echotop.ai.quotas import Quota
from echotop.core.database import Database
from echotop.core.errors import RateLimitError


class SharedLimitError(RateLimitError):
    """The limit of the client address or of the whole service, not of the device."""

    code = "ai_shared_limit"


async def increment_usages(database: Database, quotas: list[Quota], now: datetime) -> list[AiUsage]:
    """Increment every count, or none: RateLimitError rolls the transaction back."""
    usages = []
    async with database.begin_session() as session:
        for quota in quotas:
            usage = await repository.increment_usage(session, quota, now)
            if usage.request_count > quota.daily_limit:
                error_type = RateLimitError if quota.scope == "device" else SharedLimitError
                raise error_type(
                    f"The {quota.scope} limit of {quota.daily_limit} requests a day is reached",
                    retry_after_seconds=math.ceil((usage.resets_at - now).total_seconds()),
                )
            usages.append(usage)
    return usages


async def decrement_usages(database: Database, usages: list[AiUsage]) -> None:
    async with database.begin_session() as session:
        for usage in usages:
            await repository.decrement_usage(session, usage)
