import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from urllib.parse import urlsplit

from echotop.ai import repository
from echotop.ai.quotas import DEVICE_DAILY_LIMIT, Caller, build_quotas
from echotop.ai.schemas import AiAnswer, AiProvider
from echotop.ai.usage import decrement_usages, increment_usages
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import ApiError, ProviderBusyError, ProviderError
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


def require_configuration(settings: AiSettings) -> None:
    if not settings.is_configured:
        raise AiNotConfiguredError("AI_BASE_URL, AI_API_KEY and AI_MODEL must all be set")


@dataclass
class AiService:
    database: Database
    client: ChatCompletionsClient
    clock: Clock
    settings: AiSettings

    def get_provider(self) -> AiProvider:
        require_configuration(self.settings)
        name = self.settings.provider_name.strip() or urlsplit(self.settings.base_url).hostname
        if not name:
            raise AiNotConfiguredError("AI_BASE_URL must be an absolute URL")
        return AiProvider(name=name)

    async def fetch_answer(
        self, text: str, caller: Caller, is_disconnected: Callable[[], Awaitable[bool]]
    ) -> AiAnswer:
        require_configuration(self.settings)
        now = self.clock()

        # Incrementing before the call prevents concurrent requests from exceeding a limit.
        usages = await increment_usages(
            self.database, build_quotas(caller, self.settings, now), now
        )
        device_usage = usages[0]
        try:
            completion = await self.client.fetch_completion(SYSTEM_PROMPT, text)
        except ProviderError as error:
            logger.warning("%s", error)
            refunded_usages = [device_usage] if _can_be_billed(error) else usages
            await decrement_usages(self.database, refunded_usages)
            raise
        if await is_disconnected():
            await decrement_usages(self.database, [device_usage])

        return AiAnswer(
            answer=completion.text,
            is_truncated=completion.is_truncated,
            remaining_count=DEVICE_DAILY_LIMIT - device_usage.request_count,
            resets_at=device_usage.resets_at,
        )

    async def prune_usage(self) -> None:
        async with self.database.begin_session() as session:
            await repository.delete_expired_usage(session, self.clock())


def _can_be_billed(error: ProviderError) -> bool:
    """Return False if the provider rejected the request or never received it."""
    is_rejected = isinstance(error, ProviderStatusError) and error.response.status_code < 500
    return not (is_rejected or isinstance(error, ProviderBusyError))
