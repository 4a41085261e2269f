from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from fastapi import Depends, Header

from echotop.ai.quotas import Caller
from echotop.ai.report_service import AiReportService
from echotop.ai.service import AiService
from echotop.core.dependencies import ClientAddressDep, provide_service
from echotop.core.errors import InvalidInputError

get_time_zone_names = cache(available_timezones)


async def identify_caller(
    address: ClientAddressDep,
    device_id: Annotated[UUID, Header(alias="X-Device-Id", description="A random UUID.")],
    time_zone: Annotated[
        str, Header(alias="X-Time-Zone", max_length=64, description="The device's IANA time zone.")
    ],
) -> Caller:
    if time_zone not in get_time_zone_names():
        message = f"X-Time-Zone must be an IANA time zone name, got {time_zone!r}"
        raise InvalidInputError(message, parameter="X-Time-Zone")
    return Caller(device_id, ZoneInfo(time_zone), address)


AiServiceDep = Annotated[AiService, Depends(provide_service("ai"))]
AiReportServiceDep = Annotated[AiReportService, Depends(provide_service("ai_reports"))]
CallerDep = Annotated[Caller, Depends(identify_caller)]
