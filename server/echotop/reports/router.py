from datetime import UTC, datetime

from fastapi import APIRouter
from pydantic import AwareDatetime, Field

from echotop.context import AppContext
from echotop.reports.decoder import decode_report
from echotop.reports.schemas import AviationReport
from echotop.schemas import ApiModel

MAX_REPORT_LENGTH = 4000


class DecodeRequest(ApiModel):
    raw: str = Field(max_length=MAX_REPORT_LENGTH, pattern=r"\S")
    reference_time: AwareDatetime | None = Field(
        default=None,
        ge=datetime(1900, 1, 1, tzinfo=UTC),
        lt=datetime(3000, 1, 1, tzinfo=UTC),
        description="Supplies the month and year. The default is the current time.",
    )


def create_reports_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["reports"])

    @router.post("/aviation/decode")
    async def decode_aviation_report(body: DecodeRequest) -> AviationReport:
        """Decode a METAR, SPECI, TAF, PIREP or AIREP."""
        return decode_report(body.raw, body.reference_time or context.clock())

    return router
