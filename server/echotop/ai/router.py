from datetime import timedelta
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from fastapi import APIRouter, Depends, Header

from echotop.ai.quotas import Caller
from echotop.ai.schemas import AiAnswer, AiRequest
from echotop.ai.service import AiService
from echotop.client_address import get_client_address
from echotop.context import AppContext
from echotop.errors import InvalidInputError

USAGE_PRUNE_INTERVAL = timedelta(hours=1)

get_time_zone_names = cache(available_timezones)


async def identify_caller(
    device_id: Annotated[UUID, Header(alias="X-Device-Id", description="A random UUID.")],
    time_zone: Annotated[
        str, Header(alias="X-Time-Zone", max_length=64, description="The device's IANA time zone.")
    ],
) -> Caller:
    if time_zone not in get_time_zone_names():
        message = f"X-Time-Zone must be an IANA time zone name, got {time_zone!r}"
        raise InvalidInputError(message, parameter="X-Time-Zone")
    return Caller(device_id, ZoneInfo(time_zone), get_client_address() or "")


def create_ai_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["ai"])
    service = AiService(context)
    context.scheduler.add_job(service.prune_usage, USAGE_PRUNE_INTERVAL)

    @router.post("/ai")
    async def ask_ai(
        body: AiRequest, caller: Annotated[Caller, Depends(identify_caller)]
    ) -> AiAnswer:
        """Relay text to the AI provider. A 429 has `Retry-After`; a 503 is not counted."""
        return await service.fetch_answer(body.text, caller)

    return router
