from echotop.core.scheduler import run_job
from echotop.jobs import list_jobs
from echotop.worker import list_worker_jobs


async def run_jobs(services, name_prefix=""):
    """The worker's jobs are included only if `name_prefix` selects them."""
    jobs = list_jobs(services)
    if name_prefix:
        jobs += list_worker_jobs(services.database, services.providers.mrms, services.clock)
    for job in jobs:
        if job.name.startswith(name_prefix):
            await run_job(job)
