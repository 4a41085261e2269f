import logging
import math

from echotop.ai.models import AiUsage
from echotop.ai.quotas import DEVICE_DAILY_LIMIT, Caller, build_quotas
from echotop.ai.repository import decrement_usage, delete_expired_usage, increment_usage
from echotop.ai.schemas import AiAnswer
from echotop.context import AppContext
from echotop.errors import ApiError, ProviderError, RateLimitError
from echotop.providers.chat_completions import ChatCompletionsClient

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


class AiService:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._client = ChatCompletionsClient(context)

    async def fetch_answer(self, text: str, caller: Caller) -> AiAnswer:
        if not self._context.settings.ai.is_configured:
            raise AiNotConfiguredError("AI_BASE_URL, AI_API_KEY and AI_MODEL must all be set")

        # Counting first prevents concurrent requests from exceeding a limit.
        usages = await self._count_request(caller)
        try:
            completion = await self._client.fetch_completion(SYSTEM_PROMPT, text)
        except ProviderError as error:
            logger.warning("%s", error)
            await self._refund_request(usages)
            raise

        device_usage = usages[0]
        return AiAnswer(
            answer=completion.text,
            is_truncated=completion.is_truncated,
            remaining_count=DEVICE_DAILY_LIMIT - device_usage.request_count,
            resets_at=device_usage.resets_at,
        )

    async def prune_usage(self) -> None:
        async with self._context.database.begin_session() as session:
            await delete_expired_usage(session, self._context.clock())

    async def _count_request(self, caller: Caller) -> list[AiUsage]:
        """Increment every count, or none: RateLimitError rolls the transaction back."""
        now = self._context.clock()
        usages = []
        async with self._context.database.begin_session() as session:
            for quota in build_quotas(caller, self._context.settings.ai, now):
                usage = await increment_usage(session, quota, now)
                if usage.request_count > quota.daily_limit:
                    raise RateLimitError(
                        f"The {quota.scope} limit of {quota.daily_limit} requests a day is reached",
                        retry_after_seconds=math.ceil((usage.resets_at - now).total_seconds()),
                    )
                usages.append(usage)
        return usages

    async def _refund_request(self, usages: list[AiUsage]) -> None:
        async with self._context.database.begin_session() as session:
            for usage in usages:
                await decrement_usage(session, usage)
