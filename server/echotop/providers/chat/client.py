"""Client for any OpenAI-compatible chat completions endpoint."""

from dataclasses import dataclass

from pydantic import BaseModel, Field

from echotop.core.errors import ProviderError
from echotop.core.provider_http.client import HttpClientFactory, Provider
from echotop.core.settings.ai import AiSettings

PROVIDER_NAME = "AI provider"


class ContentPart(BaseModel):
    type: str
    text: str = ""


class ChatMessage(BaseModel):
    content: str | list[ContentPart] | None = None
    refusal: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatPayload(BaseModel):
    # A gateway can report a failure with status 200 and no choices.
    choices: list[ChatChoice] = Field(min_length=1)


@dataclass(frozen=True)
class Completion:
    text: str
    is_truncated: bool


class ChatCompletionsClient:
    def __init__(self, create_http: HttpClientFactory, settings: AiSettings) -> None:
        headers = {"Authorization": f"Bearer {settings.api_key.get_secret_value()}"}
        self._http = create_http(Provider(PROVIDER_NAME, headers, settings.max_concurrency))
        self._settings = settings

    async def fetch_completion(self, system_prompt: str, user_text: str) -> Completion:
        body = {
            "model": self._settings.model,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_text},
            ],
            self._settings.token_limit_field: self._settings.max_output_tokens,
        }
        response = await self._http.fetch_response(
            self._settings.base_url, "/chat/completions", json_body=body
        )
        choice = response.parse_json(ChatPayload).choices[0]
        text = _extract_text(choice.message).strip()
        if not text or choice.finish_reason == "error":
            raise ProviderError(
                f"{PROVIDER_NAME} sent no answer; finish_reason is {choice.finish_reason!r}"
            )
        return Completion(text, is_truncated=choice.finish_reason == "length")


def _extract_text(message: ChatMessage) -> str:
    if isinstance(message.content, list):
        return "".join(part.text for part in message.content if part.type == "text")
    return message.content or message.refusal or ""
