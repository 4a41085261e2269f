"""The process that decodes the radar mosaics. Production: `python -m echotop.worker`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress
from datetime import timedelta
from functools import partial

import httpx

from echotop.core.clock import Clock, get_system_time
from echotop.core.database import Database
from echotop.core.middleware.access_log import configure_logging
from echotop.core.provider_http.client import ProviderHttpClient, create_connection_pool
from echotop.core.scheduler import Job, run_job
from echotop.core.settings import Settings
from echotop.imagery.areas import RADAR_AREAS
from echotop.nowcast.publisher import AnalysisPublisher, prune_analyses
from echotop.providers.mrms.client import MrmsClient

# Files are 2 minutes apart. Listing more often shortens the delay of each one.
POLL_INTERVAL = timedelta(seconds=20)


def list_worker_jobs(database: Database, client: MrmsClient, clock: Clock) -> list[Job]:
    jobs = [Job("mosaic.prune", partial(prune_analyses, database, clock), POLL_INTERVAL)]
    for area in RADAR_AREAS:
        publisher = AnalysisPublisher(database, client, clock, area.name)
        jobs.append(Job(f"mosaic.{area.name}", publisher.publish_missing_analyses, POLL_INTERVAL))
    return jobs


@asynccontextmanager
async def open_worker_jobs(
    settings: Settings, provider_transport: httpx.AsyncBaseTransport | None = None
) -> AsyncIterator[list[Job]]:
    database = Database(settings.database_url, settings.database_timeout_seconds)
    async with aclosing(database), create_connection_pool(settings, provider_transport) as pool:
        create_http = partial(
            ProviderHttpClient,
            pool=pool,
            clock=get_system_time,
            timeout_seconds=settings.provider_timeout_seconds,
        )
        client = MrmsClient(create_http, settings.imagery.mrms_url)
        yield list_worker_jobs(database, client, get_system_time)


async def run_cycle(jobs: list[Job]) -> None:
    """Run one job at a time, so that only one domain is in memory."""
    for job in jobs:
        await run_job(job)


async def repeat_cycles(jobs: list[Job]) -> None:
    while True:
        await run_cycle(jobs)
        await asyncio.sleep(POLL_INTERVAL.total_seconds())


async def main() -> None:
    configure_logging()
    async with open_worker_jobs(Settings()) as jobs:
        await repeat_cycles(jobs)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
