from fastapi import APIRouter, Request

from echotop.ai.dependencies import AiReportServiceDep, AiServiceDep, CallerDep
from echotop.ai.schemas import AiAnswer, AiProvider, AiReportReceipt, AiReportRequest, AiRequest
from echotop.core.dependencies import ClientAddressDep

router = APIRouter(tags=["ai"])


@router.post("/ai")
async def ask_ai(
    service: AiServiceDep, caller: CallerDep, request: Request, body: AiRequest
) -> AiAnswer:
    """Relay text to the AI provider. A 503 costs the device no request.

    A 429 has `Retry-After`. Its code is `rate_limited` for the device's own limit, and
    `ai_shared_limit` for that of the client address or the service.
    """
    return await service.fetch_answer(body.text, caller, request.is_disconnected)


@router.get("/ai/provider")
async def get_ai_provider(service: AiServiceDep) -> AiProvider:
    """Name the AI provider, which the app shows before it sends any text."""
    return service.get_provider()


@router.post("/ai/reports")
async def report_ai_answer(
    service: AiReportServiceDep, address: ClientAddressDep, body: AiReportRequest
) -> AiReportReceipt:
    """Store a reported answer for the operator, without the client address or a device ID."""
    await service.save_report(body, address)
    return AiReportReceipt(status="received")
