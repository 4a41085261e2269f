import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from echotop.core.errors import ApiError

logger = logging.getLogger(__name__)


class Job(NamedTuple):
    name: str
    operation: Callable[[], Awaitable[object]]
    interval: timedelta


async def run_job(job: Job) -> None:
    try:
        await job.operation()
    except ApiError as error:
        logger.warning("Job %s failed: %s", job.name, error)


@contextmanager
def schedule_jobs(jobs: list[Job]) -> Iterator[None]:
    """Run each job on the event loop, immediately and then at its `interval`."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    now = datetime.now(UTC)
    for job in jobs:
        seconds = job.interval.total_seconds()
        scheduler.add_job(
            run_job, "interval", [job], name=job.name, seconds=seconds, next_run_time=now
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
