import logging
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from echotop.errors import ApiError

logger = logging.getLogger(__name__)

Job = Callable[[], Awaitable[object]]


class Scheduler:
    """Runs each job once at start-up and then at its interval, on the server's event loop."""

    def __init__(self) -> None:
        self._scheduler = AsyncIOScheduler(timezone=UTC)

    def add_job(self, job: Job, interval: timedelta) -> None:
        self._scheduler.add_job(
            _run_job,
            "interval",
            args=[job],
            name=job.__qualname__,
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )

    async def run_jobs_once(self) -> None:
        for job in self._scheduler.get_jobs():
            await job.func(*job.args)

    def start_jobs(self) -> None:
        self._scheduler.start()

    def stop_jobs(self) -> None:
        self._scheduler.shutdown(wait=False)


async def _run_job(job: Job) -> None:
    try:
        await job()
    except ApiError as error:
        logger.warning("Job %s failed: %s", job.__qualname__, error)
