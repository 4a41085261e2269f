"""An OpenAI-compatible chat completions endpoint with a few fixed answers."""

from typing import Annotated, Literal

from fastapi import APIRouter, Header
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ConfigDict, Field

from echotop.core.clock import Clock

FAKE_AI_HOST = "ai.example"
FAKE_AI_KEY = "fake-ai-key"
FAKE_AI_MODEL = "sample-tutor"

SAMPLE_NOTICE = "This is a sample answer from the development server."
ANSWERS_BY_KEYWORD = {
    "ceiling": (
        "The ceiling is the lowest layer reported as broken (BKN) or overcast (OVC), or the "
        "vertical visibility (VV) when the sky is hidden. FEW and SCT layers leave at least half "
        "of the sky open, so they don’t count. Add two zeros to the number: BKN045 is 4,500 ft."
    ),
    "wind": (
        "The first three digits of a wind group are the direction that the wind blows from, in "
        "degrees true. The speed in knots follows, and a G introduces the gusts."
    ),
    "radar": (
        "Radar shows how much energy precipitation reflects, in dBZ. About 20 dBZ is light rain, "
        "and more than 50 dBZ is a downpour that may contain hail."
    ),
}


class ChatMessage(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str


class ChatRequest(BaseModel):
    model_config = ConfigDict(extra="forbid")

    model: str
    messages: list[ChatMessage] = Field(min_length=1)
    max_tokens: int | None = None
    max_completion_tokens: int | None = None


def create_ai_router(clock: Clock) -> APIRouter:
    router = APIRouter(prefix=f"/{FAKE_AI_HOST}/v1")

    @router.post("/chat/completions")
    async def create_completion(
        body: ChatRequest, authorization: Annotated[str, Header()] = ""
    ) -> JSONResponse:
        if authorization != f"Bearer {FAKE_AI_KEY}":
            return _create_error_response(401, "invalid_api_key")
        if body.model != FAKE_AI_MODEL:
            return _create_error_response(404, "model_not_found")
        if body.max_tokens and body.max_completion_tokens:
            return _create_error_response(400, "unsupported_parameter")
        message = {"role": "assistant", "content": _select_answer(body.messages[-1].content)}
        return JSONResponse(
            {
                "id": "chatcmpl-sample",
                "object": "chat.completion",
                "created": int(clock().timestamp()),
                "model": body.model,
                "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
            }
        )

    return router


def _select_answer(text: str) -> str:
    for keyword, answer in ANSWERS_BY_KEYWORD.items():
        if keyword in text.lower():
            return f"{answer}\n\n{SAMPLE_NOTICE}"
    return SAMPLE_NOTICE


def _create_error_response(status_code: int, code: str) -> JSONResponse:
    error = {"message": code, "type": "invalid_request_error", "param": None, "code": code}
    return JSONResponse({"error": error}, status_code)
