import logging
import math
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from echotop.ai import repository
from echotop.ai.models import AiUsage
from echotop.ai.quotas import DEVICE_DAILY_LIMIT, Caller, build_quotas
from echotop.ai.schemas import AiAnswer
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import ApiError, ProviderBusyError, ProviderError, RateLimitError
from echotop.core.provider_http.response import ProviderStatusError
from echotop.core.settings.ai import AiSettings
from echotop.providers.chat.client import ChatCompletionsClient

logger = logging.getLogger(__name__)

SYSTEM_PROMPT = (
    "You are a study aid in a weather and aviation app. Answer in at most 120 words of plain text, "
    "without Markdown, in the language of the question. Say so when you are not sure. You have no "
    "current weather data. Do not advise on whether a real flight or trip is safe; refer such "
    "questions to official sources."
)


class AiNotConfiguredError(ApiError):
    status_code = 503
    code = "ai_not_configured"


@dataclass
class AiService:
    database: Database
    client: ChatCompletionsClient
    clock: Clock
    settings: AiSettings

    async def fetch_answer(
        self, text: str, caller: Caller, is_disconnected: Callable[[], Awaitable[bool]]
    ) -> AiAnswer:
        if not self.settings.is_configured:
            raise AiNotConfiguredError("AI_BASE_URL, AI_API_KEY and AI_MODEL must all be set")

        # Incrementing before the call prevents concurrent requests from exceeding a limit.
        usages = await self._increment_usages(caller)
        device_usage = usages[0]
        try:
            completion = await self.client.fetch_completion(SYSTEM_PROMPT, text)
        except ProviderError as error:
            logger.warning("%s", error)
            await self._decrement_usages([device_usage] if _can_be_billed(error) else usages)
            raise
        if await is_disconnected():
            await self._decrement_usages([device_usage])

        return AiAnswer(
            answer=completion.text,
            is_truncated=completion.is_truncated,
            remaining_count=DEVICE_DAILY_LIMIT - device_usage.request_count,
            resets_at=device_usage.resets_at,
        )

    async def prune_usage(self) -> None:
        async with self.database.begin_session() as session:
            await repository.delete_expired_usage(session, self.clock())

    async def _increment_usages(self, caller: Caller) -> list[AiUsage]:
        """Increment every count, or none: RateLimitError rolls the transaction back."""
        now = self.clock()
        usages = []
        async with self.database.begin_session() as session:
            for quota in build_quotas(caller, self.settings, now):
                usage = await repository.increment_usage(session, quota, now)
                if usage.request_count > quota.daily_limit:
                    raise RateLimitError(
                        f"The {quota.scope} limit of {quota.daily_limit} requests a day is reached",
                        retry_after_seconds=math.ceil((usage.resets_at - now).total_seconds()),
                    )
                usages.append(usage)
        return usages

    async def _decrement_usages(self, usages: list[AiUsage]) -> None:
        async with self.database.begin_session() as session:
            for usage in usages:
                await repository.decrement_usage(session, usage)


def _can_be_billed(error: ProviderError) -> bool:
    """Return False if the provider rejected the request or never received it."""
    is_rejected = isinstance(error, ProviderStatusError) and error.response.status_code < 500
    return not (is_rejected or isinstance(error, ProviderBusyError))
