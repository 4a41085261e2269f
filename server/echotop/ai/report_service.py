from dataclasses import dataclass
from datetime import timedelta

from echotop.ai import repository
from echotop.ai.models import AiReport
from echotop.ai.quotas import build_report_quotas
from echotop.ai.schemas import AiReportRequest
from echotop.ai.service import require_configuration
from echotop.ai.usage import increment_usages
from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.settings.ai import AiSettings

# The privacy policy and the app's report sheet state this period.
REPORT_RETENTION = timedelta(days=30)


@dataclass
class AiReportService:
    database: Database
    clock: Clock
    settings: AiSettings

    async def save_report(self, request: AiReportRequest, address: str) -> None:
        # The API key is the secret of the address digest.
        require_configuration(self.settings)
        now = self.clock()
        await increment_usages(self.database, build_report_quotas(address, self.settings, now), now)
        report = AiReport(
            reported_on=now.date(),
            reason=request.reason,
            question=_replace_nul(request.question),
            answer=_replace_nul(request.answer),
        )
        async with self.database.begin_session() as session:
            session.add(report)

    async def prune_reports(self) -> None:
        async with self.database.begin_session() as session:
            await repository.delete_reports_until(session, self.clock().date() - REPORT_RETENTION)


def _replace_nul(text: str) -> str:
    """PostgreSQL rejects U+0000 in a text column."""
    return text.replace("\0", "\N{REPLACEMENT CHARACTER}")
