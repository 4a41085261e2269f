"""Prints the reported answers as JSON Lines: `python -m echotop.ai.export_reports`."""

import asyncio
import json
from contextlib import aclosing

from echotop.ai import repository
from echotop.core.database import Database
from echotop.core.settings import Settings


async def print_reports(settings: Settings) -> None:
    database = Database(settings.database_url, settings.database_timeout_seconds)
    async with aclosing(database), database.begin_session() as session:
        reports = await repository.list_reports(session)
    for report in reports:
        # ASCII output escapes every control character, so a terminal interprets none.
        print(json.dumps(report.model_dump(mode="json"), ensure_ascii=True, sort_keys=True))


if __name__ == "__main__":
    asyncio.run(print_reports(Settings()))
