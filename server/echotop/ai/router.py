from fastapi import APIRouter, Request

from echotop.ai.dependencies import AiServiceDep, CallerDep
from echotop.ai.schemas import AiAnswer, AiRequest

router = APIRouter(tags=["ai"])


@router.post("/ai")
async def ask_ai(
    service: AiServiceDep, caller: CallerDep, request: Request, body: AiRequest
) -> AiAnswer:
    """Relay text to the AI provider. A 429 has `Retry-After`; a 503 costs the device no request."""
    return await service.fetch_answer(body.text, caller, request.is_disconnected)
